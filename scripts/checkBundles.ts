/** Exports the iOS and Android bundles, fails if one holds dev or test code, and prints their sizes. */
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist/phone";
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|bench|scripts)\/|^\/?src\/.*(\/testing\/|\.test\.)/;

interface ExportMetadata {
  readonly fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8")) as Content;
}

function formatTotalSize(paths: readonly string[]): string {
  const byteCount = [...new Set(paths)].reduce(
    (sum, path) => sum + statSync(join(OUTPUT_DIRECTORY, path)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(
  "npx",
  ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  { stdio: ["ignore", "ignore", "inherit"] },
);

for (const [platform, { bundle, assets }] of Object.entries(
  readJson<ExportMetadata>("metadata.json").fileMetadata,
)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list src/app/App.tsx, so its paths cannot be checked.`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(", ")}.`);
  const assetSize = formatTotalSize(assets.map(({ path }) => path));
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of Hermes bytecode, ${assetSize} of assets, no dev code`,
  );
}

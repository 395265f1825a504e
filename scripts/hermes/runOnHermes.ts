import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const execFileAsync = promisify(execFile);

const PROJECT_DIRECTORY = join(__dirname, "project");
const MAX_OUTPUT_BYTES = 2 ** 30;
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: "linux64-bin/hermes",
  darwin: "osx-bin/hermes",
  win32: "win64-bin/hermes.exe",
};

async function bundleProgram(programPath: string, bundlePath: string): Promise<void> {
  const options = ["--platform", "ios", "--dev", "false", "--minify", "false"];
  const paths = [
    "--entry-file",
    join(PROJECT_DIRECTORY, "index.js"),
    "--bundle-output",
    bundlePath,
  ];
  const command = [require.resolve("expo/bin/cli"), "export:embed", ...options, ...paths];
  await execFileAsync(process.execPath, command, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      HERMES_PROGRAM_PATH: programPath,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}

async function executeScript(scriptPath: string): Promise<string> {
  const binary = HERMES_BINARIES[process.platform];
  if (!binary) throw new Error(`hermes-engine-cli has no binary for ${process.platform}.`);
  const { stdout } = await execFileAsync(
    require.resolve(`hermes-engine-cli/${binary}`),
    ["-O", "-w", "-Xmicrotask-queue", scriptPath],
    { maxBuffer: MAX_OUTPUT_BYTES },
  );
  return stdout;
}

/**
 * Bundles the module at `programPath` with Metro, calls its exported `run(input)` on the Hermes VM
 * and returns the result. `input` and the result travel as JSON, because the VM cannot read files.
 * Its timers fire in the order in which they were set, whatever their delay.
 */
export async function runOnHermes<Result>(
  programPath: string,
  input: unknown = null,
): Promise<Result> {
  const outputDirectory = await mkdtemp(join(tmpdir(), "stillpage-hermes-"));
  try {
    const bundlePath = join(outputDirectory, "bundle.js");
    await bundleProgram(programPath, bundlePath);
    const bundle = await readFile(bundlePath, "utf8");
    await writeFile(bundlePath, `var hermesInput = ${JSON.stringify(input)};\n${bundle}`);
    const logLines = (await executeScript(bundlePath)).trimEnd().split("\n");
    const lastLine = logLines.pop() ?? "";
    for (const line of logLines) console.error(line);
    if (!/^\{("result"|"error"|\})/.test(lastLine)) {
      throw new Error(`run() of ${programPath} never settled on Hermes. ${lastLine}`);
    }
    const { result, error }: { result: Result; error?: string } = JSON.parse(lastLine);
    if (error !== undefined) throw new Error(`run() of ${programPath} threw on Hermes: ${error}`);
    return result;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** Runs `expo prebuild` on a temporary copy of the project and checks the native configuration. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

const PROJECT_ROOT = path.resolve(__dirname, "..");
const COPIED_PATHS = ["package.json", "app.config.ts", "assets/images", "plugins", "modules"];

/** INTERNET serves the development build, and VIBRATE the haptics. */
const EXPECTED_PERMISSIONS = ["android.permission.INTERNET", "android.permission.VIBRATE"];

function runTool(directory: string, toolName: string, toolArguments: string[]): string {
  return execFileSync(path.join(PROJECT_ROOT, "node_modules/.bin", toolName), toolArguments, {
    cwd: directory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function readText(directory: string, relativePath: string): string {
  return readFileSync(path.join(directory, relativePath), "utf8");
}

async function checkAndroid(directory: string): Promise<void> {
  const { Manifest } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(directory, "android/app/src/main/AndroidManifest.xml"),
  );
  const application = Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$["android:allowBackup"], "false", "allowBackup must be false.");
  assert.equal(application.service, undefined, "The manifest must declare no service.");

  const permissions = (manifest.manifest["uses-permission"] ?? []).map(({ $ }) => $);
  const requestedNames = permissions
    .filter((permission) => permission["tools:node"] !== "remove")
    .map((permission) => permission["android:name"]);
  assert.deepEqual(requestedNames.sort(), EXPECTED_PERMISSIONS);
  for (const access of ["READ", "WRITE"]) {
    // expo-file-system's own manifest adds these unless the app's manifest removes them.
    const name = `android.permission.${access}_EXTERNAL_STORAGE`;
    const permission = permissions.find((candidate) => candidate["android:name"] === name);
    assert.equal(permission?.["tools:node"], "remove", `${name} must be blocked.`);
  }

  const intentData = (Manifest.getMainActivityOrThrow(manifest)["intent-filter"] ?? [])
    .flatMap(({ data }) => data ?? [])
    .map(({ $ }) => `${$["android:scheme"]} ${$["android:mimeType"]}`);
  assert.ok(intentData.includes("content application/epub+zip"), "EPUB files must open the app.");

  assert.match(
    readText(directory, "android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=64$/m,
  );
}

function checkIos(directory: string): void {
  assert.doesNotMatch(readText(directory, "ios/Stillpage/Stillpage.entitlements"), /<key>/);

  const infoPlist = readText(directory, "ios/Stillpage/Info.plist");
  assert.doesNotMatch(infoPlist, /UIBackgroundModes|UIFileSharingEnabled/);
  assert.match(infoPlist, /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
  assert.match(infoPlist, /<string>org\.idpf\.epub-container<\/string>/);
  // The development client adds the local network string, and removes it from release builds.
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.sort(), [
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
  ]);

  const resolveArguments = ["resolve", "--platform", "apple", "--json"];
  const linkedModules = runTool(directory, "expo-modules-autolinking", resolveArguments);
  assert.match(linkedModules, /BackupExclusionModule/, "BackupExclusionModule must be linked.");
}

async function checkPrebuild(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), "stillpage-prebuild-"));
  try {
    for (const copiedPath of COPIED_PATHS) {
      cpSync(path.join(PROJECT_ROOT, copiedPath), path.join(directory, copiedPath), {
        recursive: true,
      });
    }
    symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(directory, "node_modules"));
    runTool(directory, "expo", ["prebuild", "--no-install"]);
    await checkAndroid(directory);
    checkIos(directory);
    console.log("The Android and iOS prebuild output is as expected.");
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void checkPrebuild();

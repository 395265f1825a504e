// Imports and encodes files on the Hermes VM and in Node, and requires identical results.
// Usage: npm run test:hermes [-- FILE...]   Without arguments, it builds a file for every importer.
import { deepStrictEqual, strictEqual } from "node:assert";
import { readdir, readFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";

import { loadCMap } from "../loadCMap";
import { createTestCases, type TestCase } from "./createTestCases";
import { run, type ImportOutcome } from "./importFiles";
import { toPortableFile, type PortableFile } from "./portableFiles";
import { runOnHermes } from "./runOnHermes";

const MAX_MESSAGE_LENGTH = 2000;

async function readTestCase(filePath: string): Promise<TestCase> {
  return { fileName: basename(filePath), bytes: await readFile(filePath) };
}

async function readCMaps(): Promise<PortableFile[]> {
  const fileNames = await readdir(dirname(require.resolve("pdfjs-dist/cmaps/H.bcmap")));
  const names = fileNames
    .filter((name) => name.endsWith(".bcmap"))
    .map((name) => basename(name, ".bcmap"));
  return Promise.all(
    names.map(async (name) => toPortableFile({ fileName: name, bytes: await loadCMap(name) })),
  );
}

function assertOutcome(
  testCase: TestCase,
  hermes: ImportOutcome | undefined,
  node: ImportOutcome | undefined,
): void {
  if (!hermes || !node) throw new Error("An engine returned no outcome.");
  if ("failureReason" in hermes) {
    const isExpected = testCase.expectedText === undefined && "failureReason" in node;
    if (!isExpected)
      throw new Error(`Hermes failed with ${hermes.failureReason}: ${hermes.message}`);
    strictEqual(hermes.failureReason, node.failureReason);
    if (testCase.expectedFailure) strictEqual(hermes.failureReason, testCase.expectedFailure);
    return;
  }
  strictEqual(testCase.expectedFailure, undefined);
  // Node's outcome goes through JSON too, which drops undefined properties.
  deepStrictEqual(hermes, JSON.parse(JSON.stringify(node)));
  if (testCase.expectedText) strictEqual(hermes.source.blocks.at(-1)?.text, testCase.expectedText);
}

async function main(filePaths: readonly string[]): Promise<void> {
  const testCases = await (filePaths.length > 0
    ? Promise.all(filePaths.map(readTestCase))
    : createTestCases());
  const input = { files: testCases.map(toPortableFile), cMaps: await readCMaps() };
  const [hermesOutcomes, nodeOutcomes] = await Promise.all([
    runOnHermes<ImportOutcome[]>(join(__dirname, "importFiles.ts"), input),
    run(input),
  ]);
  let failedCount = 0;
  testCases.forEach((testCase, index) => {
    try {
      assertOutcome(testCase, hermesOutcomes[index], nodeOutcomes[index]);
      console.log(`PASS ${testCase.fileName}`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAIL ${testCase.fileName}\n${String(error).slice(0, MAX_MESSAGE_LENGTH)}`);
    }
  });
  console.log(`Hermes: ${testCases.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

void main(process.argv.slice(2));

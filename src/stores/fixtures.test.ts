// The fixtures were written by released versions. Never regenerate them: add a directory instead.
import { readFileSync } from "node:fs";
import path from "node:path";

import { getRangeText } from "@/domain/document";
import { FORMAT_VERSION } from "@/domain/storage/storedFormat";

import { createFakeFile } from "../../dev/fakes/fakeFileExchange";
import type { Stores } from "./createStores";
import { launchStores } from "./testing/launchStores";

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

function readFixture(version: number, fileName: string) {
  return readFileSync(path.join(__dirname, `fixtures/version-${version}`, fileName), "utf8");
}

function launchStorageFixture(version: number) {
  const { values, files } = JSON.parse(readFixture(version, "storage.json"));
  return launchStores({
    values: new Map(Object.entries(values)),
    files: new Map(Object.entries(files)),
  });
}

async function expectSampleData(stores: Stores) {
  expect(stores.getLibrary()).toMatchObject({
    documents: [{ title: "Cell notes", wordCount: 24 }],
    preferences: { font: "dyslexic", wpm: 300, reminderTime: "18:30" },
    readingTests: [{ correct: 3 }],
  });
  const documentId = stores.getLibrary().documents[0]!.id;
  expect(await stores.loadStudy(documentId)).toMatchObject({
    highlights: [{ documentId, startWord: 1, endWord: 10, tag: "definition" }],
    cards: [{ question: "What is osmosis?", dueAt: "2027-03-02", reps: 1 }],
    sessions: [{ documentId, recallSentence: "Water moves by itself." }],
    exam: { examDate: "2027-03-11" },
  });
  expect(await stores.loadProgress(documentId)).toMatchObject({
    progressWord: 16,
    readRanges: [{ start: 0, end: 16 }],
  });
  const text = await stores.openDocumentText(documentId);
  expect(text.index.chapters.map(({ title }) => title)).toEqual(["Cells", "Größe"]);
  expect(getRangeText(await text.loadPage(0), { start: 1, end: 10 })).toBe(
    "Osmosis is the movement of water across a membrane.",
  );
}

describe.each(VERSIONS)("version %i", (version) => {
  it("opens the stored documents", async () => {
    await expectSampleData((await launchStorageFixture(version)).stores);
  });

  it("opens the stored entitlement", async () => {
    const { stores } = await launchStorageFixture(version);

    expect(stores.getEntitlement().trialStartedAt).toEqual(expect.any(Number));
  });

  it("restores the backup", async () => {
    const { stores } = await launchStores();

    await stores.restoreBackup(createFakeFile("backup", readFixture(version, "backup.stillpage")));

    await expectSampleData(stores);
  });
});

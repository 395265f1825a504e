import { str as computeChecksum } from "crc-32";
import fc from "fast-check";

import { AbortError } from "@/domain/createYieldPoint";
import { createTestSource } from "@/domain/document/testing/createTestDocument";
import { recordPurchase } from "@/domain/entitlement";

import { createFakeFile } from "../../dev/fakes/fakeFileExchange";
import { launchStores } from "./testing/launchStores";
import { addStudiedDocument, createSampleBackup, readUserData } from "./testing/sampleData";

type Launch = Awaited<ReturnType<typeof launchStores>>;

async function saveBackupFile({ stores, services }: Launch) {
  await stores.saveBackup();
  return createFakeFile("backup", services.sharing.textFiles.at(-1)!.text);
}

/** Replaces text in a backup and corrects its checksum, so that only validation can refuse it. */
function editBackup(backupText: string, pattern: string | RegExp, replacement: string) {
  const lines = backupText.replace(pattern, replacement).trimEnd().split("\n").slice(0, -1);
  const checksum = lines.reduce((seed, line) => computeChecksum(line, seed), 0);
  return [...lines, JSON.stringify({ checksum })].join("\n");
}

describe("a backup", () => {
  it("restores the same data on another phone", async () => {
    const source = await launchStores();
    await addStudiedDocument(source.stores, { wordCount: 12_000, cardCount: 300 });
    await source.stores.addDocument(createTestSource(["細胞は生命の単位です。 𝛑 “שלום”\u2028end"]));
    source.stores.updatePreferences({ theme: "sepia", reminderTime: "07:30" });
    const target = await launchStores();
    await addStudiedDocument(target.stores, { title: "Replaced" });

    await target.stores.restoreBackup(await saveBackupFile(source));

    const relaunch = await launchStores(target.disk);
    expect(await readUserData(relaunch.stores)).toEqual(await readUserData(source.stores));
  });

  it("is summarised without a write", async () => {
    const { stores, services, faults } = await launchStores();
    const file = createFakeFile("backup", await createSampleBackup(["Law", "Art"]));

    const summary = await stores.inspectBackup(file);

    expect(summary).toEqual({
      createdAt: services.clock.now(),
      documentCount: 2,
      highlightCount: 4,
    });
    expect(faults.writeCount).toBe(0);
  });

  it("keeps a document that is imported while it is restored", async () => {
    const { stores, services } = await launchStores();
    jest
      .spyOn(services.documentFiles, "writeText")
      .mockImplementationOnce(
        async () => void (await addStudiedDocument(stores, { title: "Law" })),
      );

    await stores.restoreBackup(createFakeFile("backup", await createSampleBackup(["Biology"])));

    expect(stores.getLibrary().documents.map(({ title }) => title)).toEqual(["Biology", "Law"]);
  });

  it("holds no entitlement", async () => {
    const { stores, services } = await launchStores();
    stores.updateEntitlement((entitlement) => recordPurchase(entitlement, "secret-token"));

    await stores.saveBackup();

    expect(services.sharing.textFiles[0]!.text).not.toMatch(/secret-token|purchase|trial/i);
  });

  it("holds no original file", async () => {
    const launch = await launchStores();
    const original = { fileName: "notes.pdf", bytes: new Uint8Array(10) };
    await launch.stores.addDocument(createTestSource(["A text."]), { original });

    await launch.stores.restoreBackup(await saveBackupFile(launch));

    expect(launch.stores.getLibrary().documents[0]?.originalFileName).toBeNull();
  });

  it("keeps the free tier's chosen document chosen", async () => {
    const launch = await launchStores();
    await addStudiedDocument(launch.stores);
    const freeDocumentId = await addStudiedDocument(launch.stores);
    launch.stores.updateEntitlement((entitlement) => ({ ...entitlement, freeDocumentId }));

    await launch.stores.restoreBackup(await saveBackupFile(launch));

    const restoredId = launch.stores.getLibrary().documents[1]!.id;
    expect(launch.stores.getEntitlement().freeDocumentId).toBe(restoredId);
  });

  it("names a document whose text is missing and keeps its cards", async () => {
    const launch = await launchStores();
    const documentId = await addStudiedDocument(launch.stores, { title: "Law" });
    launch.disk.files.delete(`${documentId}/chunk-0.json`);

    expect(await launch.stores.saveBackup()).toEqual(["Law"]);
    await launch.stores.restoreBackup(await saveBackupFile(launch));

    const study = await launch.stores.loadStudy(launch.stores.getLibrary().documents[0]!.id);
    expect(study.cards).toHaveLength(2);
  });

  it("is not saved without a study that cannot be read", async () => {
    const firstLaunch = await launchStores();
    await addStudiedDocument(firstLaunch.stores, { title: "Law" });
    const { stores, services, faults } = await launchStores(firstLaunch.disk);
    faults.failingReadKey = "study";

    await expect(stores.saveBackup()).rejects.toMatchObject({ title: "Law" });
    expect(services.sharing.textFiles).toEqual([]);
  });
});

describe("a refused restore", () => {
  let backupText: string;

  beforeAll(async () => {
    backupText = await createSampleBackup(["Law", "Art"]);
  });

  /** Returns the error of restoring `content`, after checking that storage is unchanged. */
  async function getRestoreError(content: string | Uint8Array) {
    const { stores, disk } = await launchStores();
    await addStudiedDocument(stores);
    const entriesBefore = [...disk.values, ...disk.files];

    const error = await stores.restoreBackup(createFakeFile("backup", content)).catch((e) => e);

    expect([...disk.values, ...disk.files]).toEqual(entriesBefore);
    return error;
  }

  it.each([
    { name: "an empty file", content: "" },
    { name: "prose", content: "Chapter one\nIt was late.\n" },
    { name: "other JSON", content: '{"version":1}\n' },
    { name: "binary data", content: new Uint8Array(5000).fill(0xff) },
  ])("reports $name as not a backup", async ({ content }) => {
    expect(await getRestoreError(content)).toMatchObject({ reason: "notBackup" });
  });

  it("reports a newer version", async () => {
    const error = await getRestoreError(backupText.replace('"version":1', '"version":2'));

    expect(error).toMatchObject({ reason: "newerVersion" });
  });

  it("reports a file cut after any line as damaged", async () => {
    const lines = backupText.trimEnd().split("\n");
    for (let lineCount = 1; lineCount < lines.length; lineCount += 1) {
      const error = await getRestoreError(lines.slice(0, lineCount).join("\n"));
      expect(error).toMatchObject({ reason: "damaged" });
    }
  });

  it("reports a file with data after its end as damaged", async () => {
    expect(await getRestoreError(backupText + backupText)).toMatchObject({ reason: "damaged" });
  });

  it("notices any flipped bit", async () => {
    const bytes = new TextEncoder().encode(backupText);
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(7), async (index, bit) => {
      const error = await getRestoreError(bytes.with(index, bytes[index]! ^ (1 << bit)));
      expect(error).toMatchObject({ name: "BackupError" });
    });
    await fc.assert(property, { seed: 1 });
  });

  it("accepts an edit that keeps the file valid", async () => {
    const { stores } = await launchStores();

    await stores.restoreBackup(createFakeFile("backup", editBackup(backupText, "Law", "Tort")));

    expect(stores.getLibrary().documents[0]?.title).toBe("Tort");
  });

  it.each([
    { name: "an impossible date", pattern: '"dueAt":"2027-03-01"', text: '"dueAt":"2027-02-30"' },
    { name: "a position past the end", pattern: '"progressWord":10', text: '"progressWord":21' },
    { name: "a card without a highlight", pattern: '"id":"highlight-0"', text: '"id":"x"' },
    { name: "a wrong word count", pattern: '"wordCount":20', text: '"wordCount":21' },
    { name: "an invalid chunk", pattern: /"chunkJson":.*/, text: '"chunkJson":"{}"}' },
    { name: "several starters", pattern: /"isStarter":false/g, text: '"isStarter":true' },
  ])("reports $name as damaged despite a correct checksum", async ({ pattern, text }) => {
    const error = await getRestoreError(editBackup(backupText, pattern, text));

    expect(error).toMatchObject({ reason: "damaged" });
  });

  it("changes nothing when it is cancelled after the first document", async () => {
    const { stores, disk } = await launchStores();
    const controller = new AbortController();

    const result = stores.restoreBackup(createFakeFile("backup", backupText), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(AbortError);
    expect([...disk.values.keys(), ...disk.files.keys()]).toEqual([]);
  });
});

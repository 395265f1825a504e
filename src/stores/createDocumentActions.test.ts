import { AbortError } from "@/domain/createYieldPoint";
import { createTestSource } from "@/domain/document/testing/createTestDocument";
import { recordPurchase } from "@/domain/entitlement";
import { INITIAL_LIBRARY } from "@/domain/library/library";

import { launchStores } from "./testing/launchStores";
import { addStudiedDocument } from "./testing/sampleData";

const source = createTestSource(["Copyright notice.", "The body starts here."], {
  bodyStartBlockIndex: 1,
});

describe("addDocument", () => {
  it("starts the position at the body", async () => {
    const { stores } = await launchStores();

    const { id } = await stores.addDocument(source);

    expect(await stores.loadProgress(id)).toMatchObject({ progressWord: 2, readRanges: [] });
  });

  it("remembers the starter after it is deleted", async () => {
    const { stores } = await launchStores();

    await stores.deleteDocument((await stores.addDocument(source, { isStarter: true })).id);

    expect(stores.getLibrary()).toMatchObject({ documents: [], hasAddedStarter: true });
  });

  it("adds one starter when two are requested at once", async () => {
    const { stores } = await launchStores();

    await Promise.all([1, 2].map(() => stores.addDocument(source, { isStarter: true })));

    expect(stores.getLibrary().documents).toHaveLength(1);
  });

  it("leaves nothing behind when it is cancelled after the last file", async () => {
    const { stores, services, disk } = await launchStores();
    const controller = new AbortController();
    jest
      .spyOn(services.documentFiles, "writeBytes")
      .mockImplementation(async () => controller.abort());
    const original = { fileName: "notes.txt", bytes: new Uint8Array(1) };

    const result = stores.addDocument(source, { original, signal: controller.signal });

    await expect(result).rejects.toThrow(AbortError);
    expect([...disk.files.keys(), ...disk.values.keys()]).toEqual([]);
  });

  it("keeps both of two concurrent imports and a preference changed meanwhile", async () => {
    const { stores, disk } = await launchStores();

    const imports = [stores.addDocument(source), stores.addDocument(source)];
    stores.updatePreferences({ wpm: 410 });
    await Promise.all([...imports, stores.flush()]);

    const library = (await launchStores(disk)).stores.getLibrary();
    expect(library.documents).toHaveLength(2);
    expect(library.preferences.wpm).toBe(410);
  });

  it("is not mistaken for an orphan while it runs", async () => {
    const firstLaunch = await launchStores();
    await addStudiedDocument(firstLaunch.stores);
    const { stores, services } = await launchStores(firstLaunch.disk);
    jest.spyOn(services.documentFiles, "writeBytes").mockImplementation(stores.removeOrphans);

    const original = { fileName: "notes.txt", bytes: new Uint8Array(1) };
    const { id } = await stores.addDocument(source, { original });

    expect((await stores.openDocumentText(id)).index.wordCount).toBe(6);
  });
});

it("stores a new title", async () => {
  const { stores, disk } = await launchStores();

  stores.renameDocument(await addStudiedDocument(stores), "Cells");
  await stores.flush();

  expect((await launchStores(disk)).stores.getLibrary().documents[0]?.title).toBe("Cells");
});

it("shares the original file under its own name", async () => {
  const { stores, services } = await launchStores();
  const original = { fileName: "notes.txt", bytes: new Uint8Array(1) };
  const { id } = await stores.addDocument(source, { original });

  await stores.shareOriginalFile(id);

  expect(services.sharing.documentFiles).toMatchObject([{ documentId: id, fileName: "notes.txt" }]);
});

it("shares an original that has no extension under its title and format", async () => {
  const { stores, services } = await launchStores();
  const original = { fileName: "1000000042", bytes: new Uint8Array(1) };
  const { id } = await stores.addDocument(
    { ...source, title: "Cells", format: "pdf" },
    { original },
  );

  await stores.shareOriginalFile(id);

  expect(services.sharing.documentFiles).toMatchObject([{ fileName: "Cells.pdf" }]);
});

it("deletes a document on a full disk by deleting its original first", async () => {
  const { stores, services, disk, faults } = await launchStores();
  const original = { fileName: "notes.txt", bytes: new Uint8Array(1) };
  const { id } = await stores.addDocument(source, { original });
  const { setMany } = services.keyValueStorage;
  jest.spyOn(services.keyValueStorage, "setMany").mockImplementation((entries) => {
    faults.isDiskFull = disk.files.has(`${id}/original`);
    return setMany(entries);
  });

  await stores.deleteDocument(id);

  expect((await launchStores(disk)).stores.getLibrary().documents).toEqual([]);
});

it("does not repair a document from a source with another word count", async () => {
  const { stores, disk } = await launchStores();
  const metadata = await stores.addDocument(source);
  disk.files.clear();

  const isRepaired = await stores.repairDocument(metadata, createTestSource(["Two words."]), {});

  expect({ isRepaired, fileCount: disk.files.size }).toEqual({ isRepaired: false, fileCount: 0 });
});

it("opens a text on a retry after its file was unreadable", async () => {
  const { stores, faults } = await launchStores();
  const { id } = await stores.addDocument(source);
  faults.areFilesMissing = true;
  await expect(stores.openDocumentText(id)).rejects.toThrow("missing");

  faults.areFilesMissing = false;

  expect((await stores.openDocumentText(id)).index.wordCount).toBe(6);
});

describe("deleteAllData", () => {
  it("leaves no file and no trace of a document in either slot", async () => {
    const { stores, disk } = await launchStores();
    await addStudiedDocument(stores, { title: "Private notes" });

    await stores.deleteAllData();

    expect(stores.getLibrary()).toEqual(INITIAL_LIBRARY);
    expect(disk.files.size).toBe(0);
    expect([...disk.values].join()).not.toMatch(/Private notes|Osmosis|documents\//);
  });

  it("cancels the reminder and clears the cache", async () => {
    const { stores, services } = await launchStores();
    services.reminders.scheduledTime = "18:00";
    const clearCache = jest.spyOn(services.documentFiles, "clearCache");

    await stores.deleteAllData();

    expect(services.reminders.scheduledTime).toBeNull();
    expect(clearCache).toHaveBeenCalledTimes(1);
  });

  it("keeps the entitlement", async () => {
    const { stores, disk } = await launchStores();
    stores.updateEntitlement((entitlement) => recordPurchase(entitlement, "token"));

    await stores.deleteAllData();

    expect((await launchStores(disk)).stores.getEntitlement().purchased).toBe(true);
  });
});

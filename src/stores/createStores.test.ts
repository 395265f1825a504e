import { getTier, startTrial } from "@/domain/entitlement";
import { INITIAL_LIBRARY } from "@/domain/library/library";
import { recordGrade } from "@/domain/study";
import { TODAY } from "@/domain/study/testing/builders";
import type { Session } from "@/domain/study/types";

import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createStores, type Stores } from "./createStores";
import { launchStores } from "./testing/launchStores";
import { addStudiedDocument, readUserData } from "./testing/sampleData";

async function launchWithDocument() {
  const launch = await launchStores();
  return { ...launch, documentId: await addStudiedDocument(launch.stores) };
}

describe("loading", () => {
  it("starts a fresh install empty and writes nothing", async () => {
    const { stores, status, faults } = await launchStores();

    expect(status).toBe("ready");
    expect(stores.getLibrary()).toEqual(INITIAL_LIBRARY);
    expect(faults.writeCount).toBe(0);
  });

  it("writes nothing after a failed read and succeeds on a retry", async () => {
    const services = createFakeServices((await launchWithDocument()).disk);
    const stores = createStores(services);
    services.storageFaults.failingReadKey = "library";

    expect(await stores.load()).toBe("failed");
    expect(() => stores.updatePreferences({ wpm: 300 })).toThrow("before load()");
    await stores.removeOrphans();
    expect(services.storageFaults.writeCount).toBe(0);

    services.storageFaults.failingReadKey = null;
    expect(await stores.load()).toBe("ready");
    expect(stores.getLibrary().documents).toHaveLength(1);
  });

  it("reports a newer format version and writes nothing", async () => {
    const { disk } = await launchWithDocument();
    disk.values.set("library/a/header", JSON.stringify({ version: 2 }));

    const { status, faults } = await launchStores(disk);

    expect(status).toBe("newerVersion");
    expect(faults.writeCount).toBe(0);
  });

  it("keeps the text files on a launch that finds no stored state", async () => {
    const { disk } = await launchWithDocument();
    const fileCount = disk.files.size;
    disk.values.clear();

    await launchStores(disk);

    expect(disk.files.size).toBe(fileCount);
  });

  it.each(["a", "b"])("keeps an import when library slot %s is truncated", async (slot) => {
    const { stores, disk } = await launchWithDocument();
    await addStudiedDocument(stores);
    disk.values.set(`library/${slot}/0`, "{");

    expect((await launchStores(disk)).stores.getLibrary().documents).toHaveLength(2);
  });
});

describe("the values of a document", () => {
  it("applies updates made before the load in order, after it", async () => {
    const { disk, documentId } = await launchWithDocument();
    const { stores } = await launchStores(disk);

    stores.updateProgress(documentId, (p) => ({ ...p, progressWord: p.progressWord - 7 }));
    stores.updateProgress(documentId, (p) => ({ ...p, progressWord: p.progressWord * 2 }));

    expect((await stores.loadProgress(documentId)).progressWord).toBe(6);
  });

  it("holds an update back while the read fails and applies it after a retry", async () => {
    const { disk, documentId } = await launchWithDocument();
    const { stores, faults } = await launchStores(disk);
    faults.failingReadKey = "study";

    stores.updateStudy(documentId, (study) => recordGrade(study, "card-0", "good", TODAY));
    await expect(stores.loadStudy(documentId)).rejects.toThrow("Cannot load the study");
    expect(faults.writeCount).toBe(0);

    faults.failingReadKey = null;
    expect((await stores.loadStudy(documentId)).cards.map(({ reps }) => reps)).toEqual([1, 0]);
  });

  it("writes once for a burst of updates", async () => {
    const { stores, faults, documentId } = await launchWithDocument();
    faults.writeCount = 0;

    for (const progressWord of [11, 12, 13]) {
      stores.updateProgress(documentId, (progress) => ({ ...progress, progressWord }));
    }
    await stores.flush();

    // The old header's removal, the chunk and the new header.
    expect(faults.writeCount).toBe(3);
  });

  it("ignores an update that arrives after the document was deleted", async () => {
    const { stores, disk, documentId } = await launchWithDocument();
    await stores.deleteDocument(documentId);

    stores.updateProgress(documentId, (progress) => ({ ...progress, progressWord: 3 }));
    await stores.flush();

    expect([...disk.values.keys()].filter((key) => key.includes(documentId))).toEqual([]);
  });

  it.each([
    { checkpointSessionId: "open", expected: { endedAt: 5000, wordsRead: 8 } },
    { checkpointSessionId: "earlier", expected: { endedAt: 1000, wordsRead: 0 } },
  ])("closes the session of a killed app with $expected", async (testCase) => {
    const { stores, disk, documentId } = await launchWithDocument();
    const session: Session = {
      id: "open",
      documentId,
      mode: "spot",
      startedAt: 1000,
      endedAt: null,
      wordsRead: 0,
      wpm: 250,
      breathingMin: 0,
      noiseOn: false,
      recallSentence: null,
    };
    const checkpoint = { sessionId: testCase.checkpointSessionId, savedAt: 5000, wordsRead: 8 };
    stores.updateStudy(documentId, (study) => ({ ...study, sessions: [session] }));
    stores.updateProgress(documentId, (progress) => ({
      ...progress,
      sessionCheckpoint: checkpoint,
    }));
    await stores.flush();

    const study = await (await launchStores(disk)).stores.loadStudy(documentId);

    expect(study.sessions).toEqual([{ ...session, ...testCase.expected }]);
  });
});

describe("a failed write", () => {
  async function failPreferenceWrite() {
    const launch = await launchWithDocument();
    launch.faults.isDiskFull = true;
    launch.stores.updatePreferences({ wpm: 400 });
    await launch.stores.flush();
    return launch;
  }

  it("is reported while the change stays in memory", async () => {
    const { stores } = await failPreferenceWrite();

    expect(stores.state.writeQueue.hasFailedWrite.getState()).toBe(true);
    expect(stores.getLibrary().preferences.wpm).toBe(400);
  });

  it("is retried when the app returns to the foreground", async () => {
    const { stores, services, disk, faults } = await failPreferenceWrite();
    stores.startMonitoring();
    faults.isDiskFull = false;

    services.appLifecycle.setForeground(true);
    await new Promise(setImmediate);

    expect(stores.state.writeQueue.hasFailedWrite.getState()).toBe(false);
    expect((await launchStores(disk)).stores.getLibrary().preferences.wpm).toBe(400);
  });
});

describe("a value that the next launch could not load", () => {
  it.each<[string, (stores: Stores, documentId: string) => void]>([
    ["wpm", (stores) => stores.updatePreferences({ wpm: NaN })],
    [
      "progressWord",
      (stores, id) => stores.updateProgress(id, (progress) => ({ ...progress, progressWord: 1.5 })),
    ],
    [
      "dueAt",
      (stores, id) =>
        stores.updateStudy(id, (study) => ({
          ...study,
          cards: study.cards.map((card, index) => (index === 1 ? { ...card, dueAt: "" } : card)),
        })),
    ],
  ])("is refused for its invalid %s, and the rest stays readable", async (fieldName, update) => {
    const { stores, disk, documentId } = await launchWithDocument();
    const expectedData = await readUserData(stores);

    expect(() => update(stores, documentId)).toThrow(fieldName);
    await stores.flush();

    expect(await readUserData((await launchStores(disk)).stores)).toEqual(expectedData);
  });
});

it("keeps a trial ended that it has seen expire, after a relaunch with an earlier clock", async () => {
  const { stores, services, disk } = await launchStores();
  stores.startMonitoring();
  stores.updateEntitlement((entitlement) => startTrial(entitlement, services.clock.now()));
  services.clock.advanceDays(8);
  await stores.flush();

  const relaunch = await launchStores(disk);

  expect(getTier(relaunch.stores.getEntitlement(), relaunch.services.clock.now())).toBe(
    "trialEnded",
  );
});

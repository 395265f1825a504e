import { createProse, createTestSource } from "@/domain/document/testing/createTestDocument";
import { addHighlight, recordGrade } from "@/domain/study";
import { TODAY } from "@/domain/study/testing/builders";

import type { WriteFaultKind } from "../../dev/fakes/addStorageFaults";
import type { FakeDisk } from "../../dev/fakes/createFakeServices";
import { createFakeFile } from "../../dev/fakes/fakeFileExchange";
import type { Stores } from "./createStores";
import { launchStores } from "./testing/launchStores";
import { addStudiedDocument, createSampleBackup, readUserData } from "./testing/sampleData";

type Action = (stores: Stores) => Promise<unknown>;

const FAULT_KINDS: WriteFaultKind[] = ["reject", "rejectAfterWrite", "kill", "killMidWrite"];

// Ids are random, and the states of separate runs are compared.
jest.mock("@/domain/createId", () => ({ createId: () => `id${mockIdCount++}` }));
let mockIdCount = 0;
let initialDisk: FakeDisk;
let backupText: string;
let documentId: string;

beforeAll(async () => {
  const { stores, disk } = await launchStores();
  documentId = await addStudiedDocument(stores, { title: "Biology", cardCount: 250 });
  await addStudiedDocument(stores, { title: "History" });
  initialDisk = disk;
  backupText = await createSampleBackup(["Chemistry", "Law"]);
});

const ACTIONS: Record<string, Action> = {
  import: (stores) =>
    stores.addDocument(
      createTestSource(["Preface.", createProse(5000)], { bodyStartBlockIndex: 1 }),
      {
        original: { fileName: "notes.txt", bytes: new Uint8Array(100) },
      },
    ),
  highlight: async (stores) =>
    stores.updateStudy(documentId, (study) => {
      const text = "A cell is the smallest unit of life.";
      const highlight = { ...study.highlights[0]!, id: "new", startWord: 12, endWord: 20, text };
      return addHighlight(study, highlight, { today: TODAY, languageCode: "en" }).study;
    }),
  grade: async (stores) =>
    stores.updateStudy(documentId, (study) => recordGrade(study, "card-220", "good", TODAY)),
  position: async (stores) =>
    stores.updateProgress(documentId, (progress) => ({ ...progress, progressWord: 15 })),
  delete: (stores) => stores.deleteDocument(documentId),
  deleteAll: (stores) => stores.deleteAllData(),
  restore: (stores) => stores.restoreBackup(createFakeFile("backup", backupText)),
};

function launchCopy() {
  mockIdCount = 1000;
  return launchStores({ values: new Map(initialDisk.values), files: new Map(initialDisk.files) });
}

async function runAction(action: Action, fault?: { writeOffset: number; kind: WriteFaultKind }) {
  const { stores, disk, faults } = await launchCopy();
  const firstWriteIndex = faults.writeCount;
  if (fault) {
    faults.writeFault = { writeIndex: firstWriteIndex + fault.writeOffset, kind: fault.kind };
  }
  const [result] = await Promise.allSettled([action(stores)]);
  const isSaved = (await stores.flush()) && result.status === "fulfilled";
  const writeCount = faults.writeCount - firstWriteIndex;
  return { stores, disk, isSaved, writeCount };
}

function findOrphans(stores: Stores, disk: FakeDisk) {
  const ids = stores.getLibrary().documents.map(({ id }) => id);
  const keys = [...disk.values.keys()].filter((key) => key.startsWith("documents/"));
  return [...keys, ...disk.files.keys()].filter(
    (path) => !ids.some((id) => path.includes(`${id}/`)),
  );
}

describe.each(Object.entries(ACTIONS))("%s", (_, action) => {
  let dataBefore: unknown;
  let dataAfter: unknown;
  let writeCount: number;

  beforeAll(async () => {
    dataBefore = await readUserData((await launchCopy()).stores);
    const run = await runAction(action);
    dataAfter = await readUserData(run.stores);
    writeCount = run.writeCount;
  });

  it("writes and changes the data", () => {
    expect(writeCount).toBeGreaterThanOrEqual(3);
    expect(dataAfter).not.toEqual(dataBefore);
  });

  it.each(FAULT_KINDS)("relaunches as reported after a %s at each write", async (kind) => {
    for (let writeOffset = 0; writeOffset < writeCount; writeOffset += 1) {
      const { disk, isSaved } = await runAction(action, { writeOffset, kind });

      const { stores, status } = await launchStores(disk);

      expect({ writeOffset, status, data: await readUserData(stores) }).toEqual({
        writeOffset,
        status: "ready",
        data: isSaved ? dataAfter : dataBefore,
      });
      expect(findOrphans(stores, disk)).toEqual([]);
    }
  });

  it("keeps memory and storage equal after one rejected write and a retry", async () => {
    for (let writeOffset = 0; writeOffset < writeCount; writeOffset += 1) {
      const { stores, disk } = await runAction(action, { writeOffset, kind: "reject" });
      await stores.flush();

      const relaunch = await launchStores(disk);

      expect(await readUserData(relaunch.stores)).toEqual(await readUserData(stores));
    }
  });

  it("leaves the stored data as it was on a full disk", async () => {
    const { stores, disk, faults } = await launchCopy();
    faults.isDiskFull = true;

    await Promise.allSettled([action(stores)]);
    await stores.flush();

    expect(findOrphans(stores, disk)).toEqual([]);
    expect(await readUserData((await launchStores(disk)).stores)).toEqual(dataBefore);
  });
});

import { recordGrade } from "@/domain/study";
import { TODAY } from "@/domain/study/testing/builders";

import { createFakeServices, type FakeDisk } from "../../dev/fakes/createFakeServices";
import { createFakeFile } from "../../dev/fakes/fakeFileExchange";
import { createStores, type Stores } from "./createStores";
import { launchStores } from "./testing/launchStores";
import { addStudiedDocument } from "./testing/sampleData";

const MAX_VALUE_BYTES = 512 * 1024;

function getLargestValueBytes(disk: FakeDisk) {
  return Math.max(...[...disk.values.values()].map((value) => Buffer.byteLength(value)));
}

async function countHighlights(stores: Stores) {
  const studies = await Promise.all(
    stores.getLibrary().documents.map(({ id }) => stores.loadStudy(id)),
  );
  return studies.reduce((count, { highlights }) => count + highlights.length, 0);
}

describe("20,000 highlights in 100 documents", () => {
  let launch: Awaited<ReturnType<typeof launchStores>>;

  beforeAll(async () => {
    launch = await launchStores();
    for (let index = 0; index < 100; index += 1) {
      await addStudiedDocument(launch.stores, { cardCount: 200 });
    }
  });

  it("are stored within Android's limits", async () => {
    expect(await launch.stores.flush()).toBe(true);
    expect(getLargestValueBytes(launch.disk)).toBeLessThan(MAX_VALUE_BYTES);
    expect(await countHighlights((await launchStores(launch.disk)).stores)).toBe(20_000);
  });

  it("are not read at start-up", async () => {
    const services = createFakeServices(launch.disk);
    services.storageFaults.failingReadKey = "documents/";

    expect(await createStores(services).load()).toBe("ready");
  });

  it("enter the store in one change", async () => {
    const { stores } = await launchStores(launch.disk);
    const listener = jest.fn();
    stores.state.study.state.subscribe(listener);

    await countHighlights(stores);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("are restored over themselves within Android's limits", async () => {
    await launch.stores.saveBackup();
    const file = createFakeFile("backup", launch.services.sharing.textFiles[0]!.text);

    await launch.stores.restoreBackup(file);

    expect(await countHighlights((await launchStores(launch.disk)).stores)).toBe(20_000);
  });
});

it("writes under 3% of a study with 10,000 cards for one grade", async () => {
  const { stores, services, disk } = await launchStores();
  const documentId = await addStudiedDocument(stores, { cardCount: 10_000 });
  const setMany = jest.spyOn(services.keyValueStorage, "setMany");

  stores.updateStudy(documentId, (study) => recordGrade(study, "card-5000", "good", TODAY));
  await stores.flush();

  const study = stores.getStudy(documentId);
  expect(setMany.mock.calls.join().length).toBeLessThan(0.03 * JSON.stringify(study).length);
  expect(getLargestValueBytes(disk)).toBeLessThan(MAX_VALUE_BYTES);
  expect(await (await launchStores(disk)).stores.loadStudy(documentId)).toEqual(study);
});

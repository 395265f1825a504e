import { createFakeServices, type FakeDisk } from "../../../dev/fakes/createFakeServices";
import { createStores } from "../createStores";

/** Loads new stores on fake services. Pass the `disk` of an earlier launch to relaunch. */
export async function launchStores(disk?: FakeDisk) {
  const services = createFakeServices(disk);
  const stores = createStores(services);
  const status = await stores.load();
  await stores.removeOrphans();
  return { services, stores, status, disk: services.disk, faults: services.storageFaults };
}

import { createDeviceServices } from "@/services/createDeviceServices";

import type { DevEnvironment } from "../DevEnvironment";
import { addStorageFaults } from "../fakes/addStorageFaults";
import { createFakeClock } from "../fakes/createFakeClock";
import { createFakeStore } from "../fakes/createFakeStore";

/** The phone's own services, with a fake `Store`, a settable clock and storage faults. */
export function createEnvironment(): DevEnvironment {
  const deviceServices = createDeviceServices();
  return {
    services: {
      ...deviceServices,
      ...addStorageFaults(deviceServices),
      clock: createFakeClock(deviceServices.clock),
      billingStore: createFakeStore(),
    },
    scenarioName: null,
    hasMenu: true,
  };
}

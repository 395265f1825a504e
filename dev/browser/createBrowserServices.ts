import { createDeviceClock } from "@/services/createDeviceClock";

import { addStorageFaults } from "../fakes/addStorageFaults";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "../fakes/createFakeAppLifecycle";
import { createFakeClock } from "../fakes/createFakeClock";
import { createFakeReminders } from "../fakes/createFakeReminders";
import { createFakeSpeech } from "../fakes/createFakeSpeech";
import { createFakeStore } from "../fakes/createFakeStore";
import { createFakeSystemFont } from "../fakes/createFakeSystemFont";
import { createFakeIncomingFiles } from "../fakes/fakeFileExchange";
import type { ControllableServices } from "../fakes/types";
import { createBrowserFilePicker, createBrowserSharing } from "./browserFileExchange";
import { createBrowserDocumentFiles, createBrowserKeyValueStorage } from "./browserStorage";
import { createBrowserNoiseOutput } from "./createBrowserNoiseOutput";
import { loadCMap } from "./loadCMap";

export interface BrowserServices extends ControllableServices {
  readonly appLifecycle: FakeAppLifecycle;
}

/** Data survives a reload; the clock offset and the other controls do not. */
export function createBrowserServices(): BrowserServices {
  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener("visibilitychange", () => appLifecycle.setForeground(!document.hidden));

  return {
    ...addStorageFaults({
      keyValueStorage: createBrowserKeyValueStorage(),
      documentFiles: createBrowserDocumentFiles(),
    }),
    clock: createFakeClock(createDeviceClock()),
    appLifecycle,
    filePicker: createBrowserFilePicker(),
    incomingFiles: createFakeIncomingFiles(),
    sharing: createBrowserSharing(),
    speech: createFakeSpeech(),
    noiseOutput: createBrowserNoiseOutput(),
    reminders: createFakeReminders(),
    billingStore: createFakeStore(),
    systemFont: createFakeSystemFont(),
    loadCMap,
  };
}

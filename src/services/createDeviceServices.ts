import { createDeviceAudioServices } from "./audio/createDeviceAudioServices";
import { createDeviceAppLifecycle } from "./createDeviceAppLifecycle";
import { createDeviceBillingStore } from "./createDeviceBillingStore";
import { createDeviceClock } from "./createDeviceClock";
import { createDeviceKeyValueStorage } from "./createDeviceKeyValueStorage";
import { createDeviceReminders } from "./createDeviceReminders";
import { createDeviceSystemFont } from "./createDeviceSystemFont";
import { createDeviceDocumentFiles } from "./files/createDeviceDocumentFiles";
import { createDeviceFilePicker } from "./files/createDeviceFilePicker";
import { createDeviceIncomingFiles } from "./files/createDeviceIncomingFiles";
import { createDeviceSharing } from "./files/createDeviceSharing";
import { loadCMap } from "./loadCMap";
import type { Services } from "./types";

export function createDeviceServices(): Services {
  return {
    ...createDeviceAudioServices(),
    clock: createDeviceClock(),
    appLifecycle: createDeviceAppLifecycle(),
    keyValueStorage: createDeviceKeyValueStorage(),
    documentFiles: createDeviceDocumentFiles(),
    filePicker: createDeviceFilePicker(),
    incomingFiles: createDeviceIncomingFiles(),
    sharing: createDeviceSharing(),
    reminders: createDeviceReminders(),
    billingStore: createDeviceBillingStore(),
    systemFont: createDeviceSystemFont(),
    loadCMap,
  };
}

import { addStorageFaults } from "./addStorageFaults";
import { createFakeAppLifecycle, type FakeAppLifecycle } from "./createFakeAppLifecycle";
import { createFakeClock } from "./createFakeClock";
import { createFakeNoiseOutput, type FakeNoiseOutput } from "./createFakeNoiseOutput";
import { createFakeReminders } from "./createFakeReminders";
import { createFakeSpeech } from "./createFakeSpeech";
import { createFakeStore } from "./createFakeStore";
import { createFakeSystemFont } from "./createFakeSystemFont";
import {
  createFakeFilePicker,
  createFakeIncomingFiles,
  createFakeSharing,
  type FakeFilePicker,
  type FakeSharing,
} from "./fakeFileExchange";
import { createMemoryDocumentFiles, createMemoryKeyValueStorage } from "./memoryStorage";
import type { ControllableServices } from "./types";

/** What survives a relaunch. Tests may inspect it or damage it. */
export interface FakeDisk {
  readonly values: Map<string, string>;
  /** Keyed by `<documentId>/<fileName>`. */
  readonly files: Map<string, string | Uint8Array>;
}

export interface FakeServices extends ControllableServices {
  readonly disk: FakeDisk;
  readonly appLifecycle: FakeAppLifecycle;
  readonly filePicker: FakeFilePicker;
  readonly sharing: FakeSharing;
  readonly noiseOutput: FakeNoiseOutput;
}

/** In-memory services for Jest. Pass the `disk` of earlier services to simulate a relaunch. */
export function createFakeServices(
  disk: FakeDisk = { values: new Map(), files: new Map() },
): FakeServices {
  const storageServices = addStorageFaults({
    keyValueStorage: createMemoryKeyValueStorage(disk.values),
    documentFiles: createMemoryDocumentFiles(disk.files),
  });
  return {
    ...storageServices,
    disk,
    clock: createFakeClock(),
    appLifecycle: createFakeAppLifecycle(),
    filePicker: createFakeFilePicker(),
    incomingFiles: createFakeIncomingFiles(),
    sharing: createFakeSharing(storageServices.documentFiles),
    speech: createFakeSpeech(),
    noiseOutput: createFakeNoiseOutput(),
    reminders: createFakeReminders(),
    billingStore: createFakeStore(),
    systemFont: createFakeSystemFont(),
    loadCMap: (name) => Promise.reject(new Error(`The fake services have no CMap "${name}".`)),
  };
}

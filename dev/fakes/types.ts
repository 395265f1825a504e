import type { Services } from "@/services/types";

import type { StorageFaults } from "./addStorageFaults";
import type { FakeClock } from "./createFakeClock";
import type { FakeReminders } from "./createFakeReminders";
import type { FakeSpeech } from "./createFakeSpeech";
import type { FakeStore } from "./createFakeStore";
import type { FakeSystemFont } from "./createFakeSystemFont";
import type { FakeIncomingFiles } from "./fakeFileExchange";

/** The controls that the Jest fakes and the browser preview have in common. */
export interface ControllableServices extends Services {
  readonly clock: FakeClock;
  readonly billingStore: FakeStore;
  readonly reminders: FakeReminders;
  readonly systemFont: FakeSystemFont;
  readonly incomingFiles: FakeIncomingFiles;
  readonly speech: FakeSpeech;
  readonly storageFaults: StorageFaults;
}

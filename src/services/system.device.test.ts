import { AppState, Dimensions, Platform } from "react-native";

import { createDeviceAppLifecycle } from "./createDeviceAppLifecycle";
import { createDeviceBillingStore } from "./createDeviceBillingStore";
import { createDeviceClock } from "./createDeviceClock";
import { createDeviceKeyValueStorage } from "./createDeviceKeyValueStorage";
import { createDeviceSystemFont } from "./createDeviceSystemFont";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

afterEach(() => jest.useRealTimers());

it("notifies at the start of each minute until unsubscribed", () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 2, 1, 23, 59, 45) });
  const clock = createDeviceClock();
  const tickTimes: number[] = [];
  const unsubscribe = clock.subscribe(() => tickTimes.push(clock.now()));

  jest.advanceTimersByTime(90_000);
  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual([Date.UTC(2027, 2, 2, 0, 0), Date.UTC(2027, 2, 2, 0, 1)]);
});

it("returns stored values in the order of the keys, with null for a missing one", async () => {
  const storage = createDeviceKeyValueStorage();
  await storage.setMany([
    ["a", "1"],
    ["b", "2"],
    ["c", "3"],
  ]);
  await storage.removeMany(["b"]);

  expect(await storage.getMany(["c", "b", "a"])).toEqual(["3", null, "1"]);
  expect(await storage.getAllKeys()).toEqual(["a", "c"]);
});

describe("the app lifecycle", () => {
  function subscribe() {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const events: boolean[] = [];
    createDeviceAppLifecycle().subscribe((isForeground) => events.push(isForeground));
    return { events, handlers: Object.fromEntries(addEventListener.mock.calls) };
  }

  it("treats every state but active as the background", () => {
    const { events, handlers } = subscribe();

    for (const state of ["inactive", "background", "active"] as const) handlers.change!(state);

    expect(events).toEqual([false, false, true]);
  });

  it("follows the window focus only on Android", () => {
    const { events, handlers } = subscribe();

    handlers.blur?.("active");
    handlers.focus?.("active");

    expect(events).toEqual(Platform.OS === "android" ? [false, true] : []);
  });
});

it("reports a change of the system's text size", () => {
  const systemFont = createDeviceSystemFont();
  const scales: number[] = [];
  systemFont.subscribe(() => scales.push(systemFont.getScale()));

  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1.5 } });

  expect(scales).toEqual([1.5]);
});

it.each(["getProduct", "buy", "restore"] as const)(
  "answers %s with unavailable",
  async (method) => {
    expect(await createDeviceBillingStore()[method]()).toEqual({ status: "unavailable" });
  },
);

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createDeviceReminders } from "./createDeviceReminders";

/** The state of the phone behind the expo-notifications double. */
const createPhone = () => ({
  granted: false,
  canAskAgain: true,
  promptAnswer: true,
  promptCount: 0,
  channelImportance: null as number | null,
  scheduled: [] as Notifications.NotificationRequestInput[],
  lastResponse: null as object | null,
  tapListeners: new Set<() => void>(),
});
let mockPhone = createPhone();

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  getPermissionsAsync: async () => mockPhone,
  async requestPermissionsAsync() {
    mockPhone.promptCount += 1;
    mockPhone.granted = mockPhone.promptAnswer;
    mockPhone.canAskAgain = false;
  },
  // Android ignores the importance of a channel that already exists.
  async setNotificationChannelAsync(_: string, { importance }: { importance: number }) {
    mockPhone.channelImportance ??= importance;
  },
  getNotificationChannelAsync: async () =>
    mockPhone.channelImportance === null ? null : { importance: mockPhone.channelImportance },
  scheduleNotificationAsync: async (request: never) => mockPhone.scheduled.push(request),
  async cancelScheduledNotificationAsync(identifier: string) {
    mockPhone.scheduled = mockPhone.scheduled.filter((other) => other.identifier !== identifier);
  },
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse: () => (mockPhone.lastResponse = null),
  addNotificationResponseReceivedListener(listener: () => void) {
    mockPhone.tapListeners.add(listener);
    return { remove: () => mockPhone.tapListeners.delete(listener) };
  },
}));

const CONTENT = { title: "Title", body: "Body", channelName: "Daily reminder" };
const reminders = createDeviceReminders();

beforeEach(() => {
  mockPhone = createPhone();
});

describe("permission", () => {
  it("is read without a prompt", async () => {
    expect(await reminders.getPermission()).toBe("denied");
    expect(mockPhone.promptCount).toBe(0);
  });

  it.each([
    { promptAnswer: true, expected: "granted" },
    { promptAnswer: false, expected: "denied" },
  ])("is $expected after one prompt, however often it is requested", async (testCase) => {
    mockPhone.promptAnswer = testCase.promptAnswer;

    await reminders.requestPermission(CONTENT);

    expect(await reminders.requestPermission(CONTENT)).toBe(testCase.expected);
    expect(mockPhone.promptCount).toBe(1);
  });

  it("needs a channel only on Android", async () => {
    await reminders.requestPermission(CONTENT);

    expect(mockPhone.channelImportance !== null).toBe(Platform.OS === "android");
  });

  it("is denied on Android when only the channel is blocked", async () => {
    mockPhone.granted = true;
    mockPhone.channelImportance = Notifications.AndroidImportance.NONE;

    expect(await reminders.getPermission()).toBe(Platform.OS === "android" ? "denied" : "granted");
  });
});

describe("the schedule", () => {
  it("holds one daily reminder at the latest time", async () => {
    mockPhone.granted = true;

    await reminders.schedule("18:00", CONTENT);
    await reminders.schedule("07:05", CONTENT);

    expect(mockPhone.scheduled).toMatchObject([
      {
        content: { title: "Title", body: "Body" },
        trigger: { type: "daily", hour: 7, minute: 5, channelId: "reminders" },
      },
    ]);
  });

  it("stays empty without permission", async () => {
    await reminders.schedule("18:00", CONTENT);

    expect(mockPhone.scheduled).toEqual([]);
  });

  it("is empty after cancelling", async () => {
    mockPhone.granted = true;
    await reminders.schedule("18:00", CONTENT);

    await reminders.cancel();

    expect(mockPhone.scheduled).toEqual([]);
  });
});

describe("taps", () => {
  function tapReminder() {
    mockPhone.lastResponse = {};
    mockPhone.tapListeners.forEach((listener) => listener());
  }

  it("reports the tap that launched the app once", () => {
    const listener = jest.fn();
    tapReminder();

    reminders.subscribeToTaps(listener)();
    reminders.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("reports the tap of each day", () => {
    const listener = jest.fn();
    reminders.subscribeToTaps(listener);

    tapReminder();
    tapReminder();

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

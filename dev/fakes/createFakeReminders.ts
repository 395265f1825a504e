import type { ReminderPermission, Reminders } from "@/services/types";

import { createLaunchEmitter } from "./createEmitter";

export interface FakeReminders extends Reminders {
  /** Starts as "granted". */
  permission: ReminderPermission;
  scheduledTime: string | null;
  readonly calls: (keyof Reminders)[];
  simulateTap(): void;
}

export function createFakeReminders(): FakeReminders {
  const taps = createLaunchEmitter();
  const reminders: FakeReminders = {
    permission: "granted",
    scheduledTime: null,
    calls: [],
    simulateTap: taps.emit,
    subscribeToTaps: taps.subscribe,
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.calls.push("requestPermission");
      return reminders.permission;
    },
    async schedule(timeOfDay) {
      reminders.calls.push("schedule");
      if (reminders.permission === "granted") reminders.scheduledTime = timeOfDay;
    },
    async cancel() {
      reminders.calls.push("cancel");
      reminders.scheduledTime = null;
    },
    async openSystemSettings() {
      reminders.calls.push("openSystemSettings");
    },
  };
  return reminders;
}

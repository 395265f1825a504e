import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { parseTimeOfDay } from "@/domain/calendar/timeOfDay";

import type { ReminderContent, ReminderPermission, Reminders } from "./types";

const REMINDER_ID = "daily-reminder";
const CHANNEL_ID = "reminders";

async function createChannel({ channelName }: ReminderContent): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<ReminderPermission> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted && !(await isChannelBlocked()) ? "granted" : "denied";
}

function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}

/** Sets no notification handler, so a reminder is never shown over the open app. */
export function createDeviceReminders(): Reminders {
  return {
    getPermission,
    cancel: cancelReminder,
    openSystemSettings: () => Linking.openSettings(),
    async requestPermission(content) {
      await createChannel(content);
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) {
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        });
      }
      return getPermission();
    },
    async schedule(timeOfDay, content) {
      if ((await getPermission()) !== "granted") return;
      await createChannel(content);
      await cancelReminder();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title: content.title, body: content.body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          ...parseTimeOfDay(timeOfDay),
        },
      });
    },
    subscribeToTaps(listener) {
      function handleTap(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}

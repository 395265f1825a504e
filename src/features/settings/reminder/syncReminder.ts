import { i18n } from "@/i18n";
import type { ReminderContent } from "@/services/types";
import type { Stores } from "@/stores";

/** The text is fixed when the reminder is scheduled, so it holds no due count. */
export function getReminderContent(): ReminderContent {
  return {
    title: i18n.t("settings.reminder.notification.title"),
    body: i18n.t("settings.reminder.notification.body"),
    channelName: i18n.t("settings.reminder.notification.channelName"),
  };
}

/** Makes the phone's schedule match the stored time and the current permission. */
export async function syncReminder(stores: Stores): Promise<void> {
  const { reminders } = stores.services;
  const permission = await reminders.getPermission();
  const { reminderTime } = stores.getLibrary().preferences;
  if (reminderTime === null || permission === "denied") await reminders.cancel();
  else await reminders.schedule(reminderTime, getReminderContent());
}

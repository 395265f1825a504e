import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/shared";
import type { ReminderPermission } from "@/services/types";
import { usePreference, useStores } from "@/stores";

import { getReminderContent, syncReminder } from "./syncReminder";
import { useForegroundEffect } from "./useForegroundEffect";

const DEFAULT_REMINDER_TIME = "18:00";

interface ReminderSetting {
  /** Null while reminders are switched off or denied. */
  readonly activeTime: string | null;
  /** The user asked for reminders, and the phone does not allow them. */
  readonly isDenied: boolean;
  readonly setEnabled: (isEnabled: boolean) => void;
  readonly setTime: (timeOfDay: string) => void;
}

/** A denied reminder keeps its stored time, so that it resumes once the phone allows it. */
export function useReminderSetting(): ReminderSetting {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const stores = useStores();
  const { reminders } = stores.services;
  const reminderTime = usePreference("reminderTime");
  const [permission, setPermission] = useState<ReminderPermission | null>(null);

  // The phone reports no event when the permission is revoked.
  useForegroundEffect(async () => setPermission(await reminders.getPermission()));

  async function storeTime(nextTime: string | null): Promise<void> {
    stores.updatePreferences({ reminderTime: nextTime });
    try {
      await syncReminder(stores);
    } catch (error) {
      stores.updatePreferences({ reminderTime });
      throw error;
    }
  }

  async function enableReminder(): Promise<void> {
    setPermission(await reminders.requestPermission(getReminderContent()));
    await storeTime(reminderTime ?? DEFAULT_REMINDER_TIME);
  }

  function reportFailure(): void {
    showToast({ message: t("settings.reminder.failed") });
  }

  const isDenied = reminderTime !== null && permission === "denied";
  return {
    activeTime: isDenied ? null : reminderTime,
    isDenied,
    setEnabled: (isEnabled) =>
      void (isEnabled ? enableReminder() : storeTime(null)).catch(reportFailure),
    setTime: (timeOfDay) => void storeTime(timeOfDay).catch(reportFailure),
  };
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet, Switch } from "@/components/primitives";
import { Banner, ListGroup, ListRow, SectionLabel, useShowToast } from "@/components/shared";
import { parseTimeOfDay } from "@/domain/calendar/timeOfDay";
import { useServices } from "@/stores";
import { spacing } from "@/theme";

import { formatTimeOfDay } from "./formatTimeOfDay";
import { ReminderTimeForm } from "./ReminderTimeForm";
import { useReminderSetting } from "./useReminderSetting";

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { reminders } = useServices();
  const { activeTime, isDenied, setEnabled, setTime } = useReminderSetting();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  function openSystemSettings(): void {
    reminders
      .openSystemSettings()
      .catch(() => showToast({ message: t("settings.reminder.openSettingsFailed") }));
  }

  function saveTime(timeOfDay: string): void {
    setIsTimeSheetOpen(false);
    setTime(timeOfDay);
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t("settings.reminder.title")}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="notifications-outline"
          title={t("settings.reminder.daily")}
          trailing={
            <Switch
              label={t("settings.reminder.daily")}
              isOn={activeTime !== null}
              onChange={setEnabled}
            />
          }
        />
        {activeTime !== null && (
          <ListRow
            icon="time-outline"
            title={t("settings.reminder.time")}
            value={formatTimeOfDay(parseTimeOfDay(activeTime))}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isDenied && (
        <Banner
          icon="notifications-off-outline"
          message={t("settings.reminder.denied")}
          action={{ label: t("settings.reminder.openSettings"), onPress: openSystemSettings }}
        />
      )}
      {activeTime !== null && (
        <Sheet
          isOpen={isTimeSheetOpen}
          onClose={() => setIsTimeSheetOpen(false)}
          label={t("settings.reminder.timeTitle")}
        >
          <ReminderTimeForm initialTime={activeTime} onSave={saveTime} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });

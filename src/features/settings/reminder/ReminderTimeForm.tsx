import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Text } from "@/components/primitives";
import { StepperRow } from "@/components/shared";
import { parseTimeOfDay, serializeTimeOfDay } from "@/domain/calendar/timeOfDay";
import { spacing } from "@/theme";

import { formatTimeOfDay } from "./formatTimeOfDay";

const FIELD_RANGES = {
  hour: { min: 0, max: 23, step: 1 },
  minute: { min: 0, max: 55, step: 5 },
} as const;

interface ReminderTimeFormProps {
  readonly initialTime: string;
  readonly onSave: (timeOfDay: string) => void;
}

export function ReminderTimeForm({ initialTime, onSave }: ReminderTimeFormProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(() => parseTimeOfDay(initialTime));

  return (
    <>
      <Text role="heading" variant="heading">
        {t("settings.reminder.timeTitle")}
      </Text>
      <View style={styles.preview}>
        <Text variant="title" color="primary" isCentered>
          {formatTimeOfDay(time)}
        </Text>
        <Text variant="secondary" color="textSecondary" isCentered>
          {t("settings.reminder.timeNote")}
        </Text>
      </View>
      {(["hour", "minute"] as const).map((field) => (
        <StepperRow
          key={field}
          title={t(`settings.reminder.${field}`)}
          label={t(`settings.reminder.${field}`)}
          value={time[field]}
          range={FIELD_RANGES[field]}
          formatValue={(value) => String(value).padStart(2, "0")}
          onChange={(value) => setTime({ ...time, [field]: value })}
        />
      ))}
      <Button label={t("common.save")} onPress={() => onSave(serializeTimeOfDay(time))} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
});

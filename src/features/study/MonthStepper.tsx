import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "@/components/primitives";
import type { CalendarDate } from "@/domain/calendar/calendarDate";
import { formatCalendarDate } from "@/i18n/formatCalendarDate";

interface MonthStepperProps {
  /** Any day of the month that is shown. */
  readonly date: CalendarDate;
  readonly pageIndex: number;
  readonly pageCount: number;
  readonly onChange: (pageIndex: number) => void;
}

export function MonthStepper({
  date,
  pageIndex,
  pageCount,
  onChange,
}: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        iconSize={20}
        label={t("study.calendar.previousMonth")}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="smallLabel" aria-live="polite" isCentered style={styles.month}>
        {formatCalendarDate(date, t("study.calendar.monthFormat"))}
      </Text>
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        label={t("study.calendar.nextMonth")}
        isDisabled={pageIndex >= pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
});

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Text, useAnnouncement } from "@/components/primitives";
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
  const [hasStepped, setHasStepped] = useState(false);
  const monthName = formatCalendarDate(date, t("study.calendar.monthFormat"));
  useAnnouncement(hasStepped ? monthName : null);

  function stepMonth(offset: number): void {
    setHasStepped(true);
    onChange(pageIndex + offset);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        iconSize={20}
        label={t("study.calendar.previousMonth")}
        isDisabled={pageIndex === 0}
        onPress={() => stepMonth(-1)}
      />
      <Text variant="smallLabel" isCentered style={styles.month}>
        {monthName}
      </Text>
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        label={t("study.calendar.nextMonth")}
        isDisabled={pageIndex >= pageCount - 1}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
});

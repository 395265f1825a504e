import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives";
import { addCalendarDays, type CalendarDate } from "@/domain/calendar/calendarDate";
import { type CalendarPage, countMonthsBetween, getPlanDayKind } from "@/domain/plan";
import type { Exam } from "@/domain/study/types";
import { formatCalendarDate } from "@/i18n/formatCalendarDate";
import { useToday } from "@/stores";
import { spacing } from "@/theme";

import { CalendarDay } from "./CalendarDay";

const ANY_MONDAY = "2024-01-01";
const WEEKDAY_DATES = [0, 1, 2, 3, 4, 5, 6].map((offset) => addCalendarDays(ANY_MONDAY, offset));

interface CalendarGridProps {
  readonly page: CalendarPage;
  readonly exam: Exam | null;
  /** Makes the days buttons. */
  readonly onSelect?: (date: CalendarDate) => void;
}

export const CalendarGrid = memo(function CalendarGrid({
  page,
  exam,
  onSelect,
}: CalendarGridProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const spansMonths = countMonthsBetween(page.firstDate, page.lastDate) > 0;
  const calendarText = t("study.calendar", { returnObjects: true });

  function renderDay(date: CalendarDate | null, dayIndex: number): ReactNode {
    if (date === null) return <View key={dayIndex} style={styles.cell} />;
    const kind = exam && getPlanDayKind(exam, date, today);
    const labelParts = [
      formatCalendarDate(date, calendarText.dayFormat),
      date === today && calendarText.today,
      kind && calendarText.kinds[kind],
    ];
    const startsMonth = spansMonths && date.endsWith("-01");
    return (
      <CalendarDay
        key={dayIndex}
        date={date}
        kind={kind}
        today={today}
        label={labelParts.filter(Boolean).join(", ")}
        monthName={startsMonth ? formatCalendarDate(date, calendarText.shortMonthFormat) : null}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_DATES.map((date) => (
          <Text key={date} variant="caption" color="textSecondary" isCentered style={styles.cell}>
            {formatCalendarDate(date, calendarText.weekdayFormat)}
          </Text>
        ))}
      </View>
      {page.weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", paddingBottom: spacing.sm },
  week: { flexDirection: "row" },
  cell: { flex: 1 },
});

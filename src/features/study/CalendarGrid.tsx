import type { ReactNode } from "react";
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

export function CalendarGrid({ page, exam, onSelect }: CalendarGridProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const spansMonths = countMonthsBetween(page.firstDate, page.lastDate) > 0;
  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_DATES.map((date) => (
          <Text key={date} variant="caption" color="textSecondary" isCentered style={styles.cell}>
            {formatCalendarDate(date, t("study.calendar.weekdayFormat"))}
          </Text>
        ))}
      </View>
      {page.weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} style={styles.cell} />
            ) : (
              <CalendarDay
                key={dayIndex}
                date={date}
                kind={exam && getPlanDayKind(exam, date, today)}
                today={today}
                showsMonth={spansMonths && date.endsWith("-01")}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", paddingBottom: spacing.sm },
  week: { flexDirection: "row" },
  cell: { flex: 1 },
});

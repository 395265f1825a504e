import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Surface, Text } from "@/components/primitives";
import {
  type CalendarPage,
  countMonthsBetween,
  countPlanPages,
  type DailyPlan,
  getPlanPage,
} from "@/domain/plan";
import type { Exam } from "@/domain/study/types";
import { formatCalendarDate } from "@/i18n/formatCalendarDate";
import { useToday } from "@/stores";
import { spacing } from "@/theme";

import { CalendarGrid } from "./CalendarGrid";
import { MonthStepper } from "./MonthStepper";
import { PlanLegend } from "./PlanLegend";

interface PlanCalendarProps {
  readonly exam: Exam;
  readonly plan: DailyPlan;
}

export function PlanCalendar({ exam, plan }: PlanCalendarProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const pageCount = countPlanPages(today, exam.examDate);
  // The plan loses pages as days pass.
  const pageIndex = Math.min(chosenPageIndex, pageCount - 1);
  const page = useMemo(
    () => getPlanPage(today, exam.examDate, pageIndex),
    [today, exam.examDate, pageIndex],
  );

  function describeMonths({ firstDate, lastDate }: CalendarPage): string {
    const first = formatCalendarDate(firstDate, t("study.calendar.monthNameFormat"));
    const last = formatCalendarDate(lastDate, t("study.calendar.monthNameFormat"));
    const isOneMonth = countMonthsBetween(firstDate, lastDate) === 0;
    return isOneMonth ? first : t("study.calendar.monthSpan", { first, last });
  }

  return (
    <Surface style={styles.surface}>
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {t("study.plan.title")}
        </Text>
        {pageCount === 1 && (
          <Text variant="secondary" color="textSecondary">
            {describeMonths(page)}
          </Text>
        )}
      </View>
      <View>
        {pageCount > 1 && (
          <MonthStepper
            date={page.firstDate}
            pageIndex={pageIndex}
            pageCount={pageCount}
            onChange={setChosenPageIndex}
          />
        )}
        <CalendarGrid page={page} exam={exam} />
      </View>
      <PlanLegend plan={plan} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});

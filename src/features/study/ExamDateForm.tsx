import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, ErrorText, playHaptic, Text } from "@/components/primitives";
import type { CalendarDate } from "@/domain/calendar/calendarDate";
import {
  countMonthsBetween,
  createExam,
  getDailyPlan,
  getMonthPage,
  isValidExamDate,
} from "@/domain/plan";
import type { Progress } from "@/domain/progress/types";
import type { Exam } from "@/domain/study/types";
import { useToday } from "@/stores";
import { sizes, spacing } from "@/theme";

import { CalendarGrid } from "./CalendarGrid";
import { MonthStepper } from "./MonthStepper";
import { PlanLegend } from "./PlanLegend";

const MONTH_COUNT = 60;
const MAX_WEEK_COUNT = 6;
const WEEKDAY_ROW_HEIGHT = 24;
const MIN_TALL_SCREEN_HEIGHT = 640;

interface ExamDateFormProps {
  readonly exam: Exam | null;
  readonly wordCount: number;
  readonly progress: Progress;
  /** Null clears the date. */
  readonly onSave: (examDate: CalendarDate | null) => void;
}

/** A month calendar that previews the plan for the chosen day. */
export function ExamDateForm({ exam, wordCount, progress, onSave }: ExamDateFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { width, height } = useWindowDimensions();
  const initialDate = exam && isValidExamDate(exam.examDate, today) ? exam.examDate : null;
  const [examDate, setExamDate] = useState(initialDate);
  const [monthOffset, setMonthOffset] = useState(countMonthsBetween(today, initialDate ?? today));
  const page = getMonthPage(today, monthOffset);

  function getPreviewExam(): Exam | null {
    if (examDate === null || !isValidExamDate(examDate, today)) return null;
    return examDate === exam?.examDate ? exam : createExam(examDate, today, exam?.range);
  }

  function selectDate(date: CalendarDate): void {
    playHaptic();
    setExamDate(date);
  }

  function renderPreview(previewExam: Exam | null): ReactNode {
    if (previewExam && previewExam.examDate > today) {
      return <PlanLegend plan={getDailyPlan({ exam: previewExam, wordCount, progress, today })} />;
    }
    if (examDate !== null && !previewExam) {
      return <ErrorText>{t("study.datePicker.pastDate")}</ErrorText>;
    }
    return (
      <Text variant="secondary" color="textSecondary">
        {t(`study.datePicker.${previewExam ? "examToday" : "hint"}`)}
      </Text>
    );
  }

  const previewExam = getPreviewExam();
  const isLandscape = width > height;
  const title = <Text variant="heading">{t("study.datePicker.title")}</Text>;
  return (
    <View style={[styles.form, isLandscape && styles.landscapeForm]}>
      {!isLandscape && title}
      <View style={[styles.calendar, !isLandscape && styles.portraitCalendar]}>
        <MonthStepper
          date={page.firstDate}
          pageIndex={monthOffset}
          pageCount={MONTH_COUNT}
          onChange={setMonthOffset}
        />
        <View style={height >= MIN_TALL_SCREEN_HEIGHT && styles.fixedHeightGrid}>
          <CalendarGrid page={page} exam={previewExam} onSelect={selectDate} />
        </View>
      </View>
      <View style={[styles.form, isLandscape && styles.sideColumn]}>
        {isLandscape && title}
        <View style={styles.preview}>{renderPreview(previewExam)}</View>
        <View style={styles.actions}>
          {exam && (
            <Button
              label={t("study.exam.clear")}
              variant="neutral"
              onPress={() => onSave(null)}
              style={styles.action}
            />
          )}
          <Button
            label={t("common.save")}
            isDisabled={!previewExam}
            onPress={() => onSave(examDate)}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  landscapeForm: { flexDirection: "row", gap: spacing.xl },
  sideColumn: { flex: 1 },
  calendar: { minWidth: 7 * sizes.touchTarget },
  // On a 320-point screen the seven touch targets reach into the sheet's margins.
  portraitCalendar: { alignSelf: "center", width: "100%" },
  // The sheet keeps its height from month to month, so the arrows stay under the finger.
  fixedHeightGrid: { minHeight: WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget },
  preview: { minHeight: sizes.touchTarget },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "40%" },
});

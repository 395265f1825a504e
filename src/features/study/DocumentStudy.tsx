import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet, Surface } from "@/components/primitives";
import { useShowToast } from "@/components/shared";
import type { CalendarDate } from "@/domain/calendar/calendarDate";
import type { DocumentMetadata } from "@/domain/library/types";
import { getDailyPlan } from "@/domain/plan";
import { areReviewsSuspended } from "@/domain/scheduling";
import { clearExam, restoreExam, setExamDate } from "@/domain/study";
import { StudyLoadState } from "@/features/highlights";
import { useBodyStartWordIndex } from "@/features/progress";
import { useProgress, useStores, useStudy, useToday } from "@/stores";
import { spacing } from "@/theme";

import { ExamDateForm } from "./ExamDateForm";
import { ExamHeader } from "./ExamHeader";
import { PlanCalendar } from "./PlanCalendar";
import { ReadingTile } from "./ReadingTile";
import { ReviewTile } from "./ReviewTile";
import { StudyLinks } from "./StudyLinks";

interface DocumentStudyProps {
  readonly metadata: DocumentMetadata;
  readonly onExamChange: () => void;
}

export function DocumentStudy({ metadata, onExamChange }: DocumentStudyProps): ReactNode {
  const { id: documentId, wordCount } = metadata;
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const study = useStudy(documentId);
  const progress = useProgress(documentId);
  const bodyStartWordIndex = useBodyStartWordIndex(metadata);
  const today = useToday();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);

  if (!study || !progress) return <StudyLoadState documentId={documentId} />;

  const { exam } = study;
  const plan = getDailyPlan({ exam, wordCount, progress, today, bodyStartWordIndex });
  const comingExam = areReviewsSuspended(exam, today) ? null : exam;

  function saveExamDate(examDate: CalendarDate | null): void {
    setIsDatePickerOpen(false);
    onExamChange();
    stores.updateStudy(documentId, (state) =>
      examDate === null ? clearExam(state, today) : setExamDate(state, examDate, today),
    );
    if (examDate !== null || !exam) return;
    const undoClearing = (): void =>
      stores.updateStudy(documentId, (state) => restoreExam(state, exam, today));
    showToast({
      message: t("study.exam.cleared"),
      actions: [{ label: t("common.undo"), onPress: undoClearing }],
    });
  }

  return (
    <>
      <Surface style={styles.summary}>
        <ExamHeader
          exam={exam}
          plan={plan}
          onPickDate={() => setIsDatePickerOpen(true)}
          onClearDate={() => saveExamDate(null)}
        />
        <View style={styles.tiles}>
          <ReadingTile documentId={documentId} plan={plan} />
          <ReviewTile documentId={documentId} study={study} plan={plan} />
        </View>
      </Surface>
      {comingExam && <PlanCalendar key={comingExam.examDate} exam={comingExam} plan={plan} />}
      <StudyLinks documentId={documentId} study={study} />
      <Sheet
        isOpen={isDatePickerOpen}
        onClose={() => setIsDatePickerOpen(false)}
        label={t("study.datePicker.title")}
      >
        <ExamDateForm exam={exam} wordCount={wordCount} progress={progress} onSave={saveExamDate} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
});

import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Sheet, Surface } from "@/components/primitives";
import { ListGroup, ListRow, useShowToast } from "@/components/shared";
import type { CalendarDate } from "@/domain/calendar/calendarDate";
import type { DocumentMetadata } from "@/domain/library/types";
import { getDailyPlan } from "@/domain/plan";
import { areReviewsSuspended } from "@/domain/scheduling";
import { clearExam, setExamDate } from "@/domain/study";
import { StudyLoadState } from "@/features/highlights";
import { formatNumber } from "@/i18n/format";
import { useDocumentText, useProgress, useStores, useStudy, useToday } from "@/stores";
import { spacing } from "@/theme";

import { ChapterRangeRow } from "./ChapterRangeRow";
import { ExamDateForm } from "./ExamDateForm";
import { ExamHeader } from "./ExamHeader";
import { PlanCalendar } from "./PlanCalendar";
import { ReadingTile } from "./ReadingTile";
import { ReviewTile } from "./ReviewTile";

interface DocumentStudyProps {
  readonly metadata: DocumentMetadata;
  readonly onExamChange: () => void;
}

export function DocumentStudy({ metadata, onExamChange }: DocumentStudyProps): ReactNode {
  const { id: documentId, wordCount } = metadata;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const showToast = useShowToast();
  const study = useStudy(documentId);
  const progress = useProgress(documentId);
  const textState = useDocumentText(documentId);
  const today = useToday();
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);

  if (!study || !progress) return <StudyLoadState documentId={documentId} />;

  const { exam } = study;
  const plan = getDailyPlan({ exam, wordCount, progress, today });
  const comingExam = areReviewsSuspended(exam, today) ? null : exam;
  const index = textState.status === "ready" ? textState.text.index : null;

  function saveExamDate(examDate: CalendarDate | null): void {
    setIsDatePickerOpen(false);
    onExamChange();
    stores.updateStudy(documentId, (state) =>
      examDate === null ? clearExam(state, today) : setExamDate(state, examDate, today),
    );
    if (examDate === null) showToast({ message: t("study.exam.cleared") });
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
      <ListGroup>
        {exam && index && index.chapters.length > 1 && (
          <ChapterRangeRow documentId={documentId} index={index} range={exam.range} />
        )}
        <ListRow
          icon="color-wand-outline"
          title={t("common.highlights")}
          value={formatNumber(study.highlights.length)}
          onPress={() => navigation.navigate("Highlights", { documentId })}
        />
        {study.cards.length > 0 && (
          <ListRow
            icon="albums-outline"
            title={t("review.practiseAll")}
            value={t("study.cards.total", { count: study.cards.length })}
            onPress={() => navigation.navigate("Review", { documentId, isPractice: true })}
          />
        )}
      </ListGroup>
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

import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, type ScrollView, StyleSheet } from "react-native";

import { Button, IconButton, playHaptic, ProgressBar } from "@/components/primitives";
import { Screen, ScreenHeader } from "@/components/shared";
import { replaceBlanks } from "@/domain/cards/cloze";
import type { Card, Study } from "@/domain/study/types";
import { spacing } from "@/theme";

import { GradeButtons } from "./GradeButtons";
import { GRADE_BUTTON_HEIGHT } from "./gradeStyle";
import { NothingDue } from "./NothingDue";
import { ReviewCard } from "./ReviewCard";
import { RoundSummary } from "./RoundSummary";
import { useReviewSession } from "./useReviewSession";

interface ReviewFlowProps {
  readonly documentId: string;
  readonly study: Study;
  readonly isPractice: boolean;
  readonly onPractise: () => void;
}

export function ReviewFlow({
  documentId,
  study,
  isPractice,
  onPractise,
}: ReviewFlowProps): ReactNode {
  const { t } = useTranslation();
  const session = useReviewSession(documentId, study, isPractice);
  const { round, currentCard, completedCount, gradeCount } = session;
  const [revealedCardId, setRevealedCardId] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  const highlight = study.highlights.find(({ id }) => id === currentCard?.highlightId);
  const isRevealed = currentCard?.id === revealedCardId;
  const total = round.cardIds.length;
  const spokenQuestion =
    currentCard && replaceBlanks(currentCard.question, t("review.spokenBlank"));

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    if (spokenQuestion) AccessibilityInfo.announceForAccessibility(spokenQuestion);
  }, [spokenQuestion, gradeCount]);

  function revealAnswer(card: Card): void {
    setRevealedCardId(card.id);
    AccessibilityInfo.announceForAccessibility(card.answer);
  }

  const title = currentCard
    ? t(`review.${isPractice ? "practicePosition" : "position"}`, {
        position: completedCount + 1,
        total,
      })
    : t(`review.${isPractice ? "practiceTitle" : "title"}`);

  const undoButton = total > 0 && (
    <IconButton
      icon="arrow-undo-outline"
      label={t("review.undoGrade")}
      isDisabled={gradeCount === 0}
      onPress={() => {
        setRevealedCardId(null);
        session.undoGrade();
      }}
    />
  );

  const header = (
    <>
      <ScreenHeader title={title} leading="close" trailing={undoButton} />
      {currentCard && <ProgressBar fraction={completedCount / total} style={styles.progress} />}
    </>
  );

  if (!currentCard || !highlight) {
    return (
      <Screen header={header}>
        {gradeCount === 0 ? (
          <NothingDue study={study} onPractise={onPractise} />
        ) : (
          <RoundSummary study={study} session={session} isPractice={isPractice} />
        )}
      </Screen>
    );
  }

  const footer = isRevealed ? (
    <GradeButtons
      card={currentCard}
      exam={study.exam}
      isPractice={isPractice}
      onGrade={(grade) => {
        playHaptic();
        setRevealedCardId(null);
        session.submitGrade(currentCard, grade);
      }}
    />
  ) : (
    <Button
      label={t("review.showAnswer")}
      onPress={() => revealAnswer(currentCard)}
      style={styles.revealButton}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} contentStyle={styles.content}>
      <ReviewCard
        card={currentCard}
        highlight={highlight}
        spokenQuestion={spokenQuestion}
        isRevealed={isRevealed}
        onAnswerLayout={(y) => scrollRef.current?.scrollTo({ y, animated: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  content: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT },
});

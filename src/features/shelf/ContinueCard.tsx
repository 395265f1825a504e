import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, ProgressBar, Surface, Text } from "@/components/primitives";
import { Cover, useIsShortWindow } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { getDailyPlan } from "@/domain/plan";
import { countDueCards } from "@/domain/scheduling";
import { getContinueWordIndex } from "@/domain/shelf/startWordIndex";
import { useBodyStartWordIndex } from "@/features/progress";
import { useStartSession } from "@/features/session";
import { formatMinutes, joinDetails } from "@/i18n/format";
import { usePreference, useProgress, useStudy, useToday } from "@/stores";
import { spacing, useTheme } from "@/theme";

import { useDocumentSummary } from "./useDocumentSummary";

/** Below this width, divided by the font scale, the cover and the icon would wrap the text. */
const MIN_WIDTH_FOR_PICTURES = 350;

/** The latest document, with one tap back into it. */
export function ContinueCard({ metadata }: { readonly metadata: DocumentMetadata }): ReactNode {
  const { id, title, wordCount, lastReadAt } = metadata;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const hasPictures = useWindowDimensions().width / fontScale >= MIN_WIDTH_FOR_PICTURES;
  const wpm = usePreference("wpm");
  const today = useToday();
  const study = useStudy(id);
  const progress = useProgress(id);
  const bodyStartWordIndex = useBodyStartWordIndex(metadata);
  const { status, details, timeLeft } = useDocumentSummary(metadata);
  const { continueReading, openSessionSetup } = useStartSession();
  const plan = study && progress && getDailyPlan({ exam: study.exam, wordCount, progress, today });
  // Reading is the card's only action while today's amount is open, and then gives way to reviews.
  const hasReviewAction = plan && plan.status !== "noExam" && plan.status !== "reading";
  const dueCardCount = study && hasReviewAction ? countDueCards(study, today) : 0;
  // An exam on the whole document can still ask for the front matter of a finished one.
  const isFinished = status?.isFinished && plan?.status !== "reading";
  const icon = isFinished ? "refresh" : "play";
  const isRow = useIsShortWindow();

  function getOverline(): string {
    if (isFinished) return t("shelf.continue.finishedOverline");
    if (plan?.status === "todayDone") return t("shelf.continue.todayDoneOverline");
    return t(lastReadAt === null ? "shelf.continue.newOverline" : "shelf.continue.resumeOverline");
  }

  function getDeadline(): string | null {
    const count = plan?.daysUntilExam ?? null;
    if (count === null || count < 0) return isFinished ? null : timeLeft;
    return count === 0 ? t("shelf.examToday") : t("shelf.examIn", { count });
  }

  function getButtonLabel(): string {
    if (isFinished) return t("shelf.continue.readAgain");
    if (plan?.status === "reading") {
      return t("shelf.continue.resumeToday", {
        duration: formatMinutes(plan.remainingTodayWordCount / wpm),
      });
    }
    return t(lastReadAt === null ? "shelf.continue.start" : "shelf.continue.resume");
  }

  function openDocument(): void {
    const wordIndex =
      plan && progress && getContinueWordIndex(wordCount, progress, plan, bodyStartWordIndex);
    // The first session goes through setup, where the user meets the three modes.
    if (lastReadAt === null || isFinished) openSessionSetup(id, wordIndex);
    else continueReading(id, wordIndex);
  }

  return (
    <Surface style={styles.card}>
      <View style={styles.heading}>
        {hasPictures && <Cover documentId={id} title={title} width={68} />}
        <View style={styles.text}>
          <Text variant="overline" color="textSecondary">
            {getOverline()}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails([...details, getDeadline()])}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={status?.fraction ?? 0} />
      <View style={[styles.actions, isRow && styles.row]}>
        {dueCardCount > 0 && (
          <Button
            label={t("shelf.continue.review", { count: dueCardCount })}
            onPress={() => navigation.navigate("Review", { documentId: id })}
            style={isRow && styles.rowAction}
          />
        )}
        <Button
          label={getButtonLabel()}
          icon={hasPictures ? icon : undefined}
          variant={dueCardCount > 0 ? "secondary" : "primary"}
          onPress={openDocument}
          style={isRow && styles.rowAction}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1, gap: 2 },
  actions: { gap: spacing.sm },
  row: { flexDirection: "row" },
  rowAction: { flex: 1 },
});

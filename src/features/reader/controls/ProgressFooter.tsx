import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ProgressBar, Text } from "@/components/primitives";
import { findSourcePage } from "@/domain/document";
import { getDailyPlan } from "@/domain/plan";
import { getTargetProgress } from "@/domain/session";
import { formatMinutes, joinDetails } from "@/i18n/format";
import { usePreference, useProgress, useStudy, useToday } from "@/stores";
import { spacing, useTheme } from "@/theme";

import { useIsCompactHeight } from "../layoutHooks";
import type { ReadingSession } from "../session/ReadingSession";
import { FadingView } from "./FadingView";

interface ProgressFooterProps {
  readonly session: ReadingSession;
  readonly areLabelsVisible: boolean;
  /** False in Page mode, which names the source page itself. */
  readonly hasSourcePage: boolean;
}

/** Shows the saved progress towards the target, so it changes every few seconds and not per word. */
export function ProgressFooter({
  session,
  areLabelsVisible,
  hasSourcePage,
}: ProgressFooterProps): ReactNode {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const { isLargeText } = useTheme();
  const wpm = usePreference("wpm");
  const today = useToday();
  const progress = useProgress(session.documentId);
  const exam = useStudy(session.documentId)?.exam ?? null;
  const target = useStore(session.store, (state) => state.target);
  if (!progress) return null;

  const { index } = session.player.text;
  const plan = getDailyPlan({ exam, wordCount: index.wordCount, progress, today });
  const { readWordCount, totalWordCount } = getTargetProgress(target, progress.progressWord, plan);
  const sourcePage = hasSourcePage && !isLargeText && findSourcePage(index, progress.progressWord);
  const counts = { read: readWordCount, count: totalWordCount };
  const duration = formatMinutes((totalWordCount - readWordCount) / wpm);

  return (
    <View style={[styles.footer, isCompactHeight && styles.shortFooter]}>
      <ProgressBar fraction={readWordCount / totalWordCount} />
      <FadingView isVisible={areLabelsVisible}>
        <View style={styles.labels}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.count}>
            {isLargeText
              ? t("reader.progress.short", counts)
              : t(`reader.progress.${target.kind}`, {
                  wordCount: t("reader.progress.wordCount", counts),
                })}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails([
              ...(sourcePage ? [t("reader.progress.sourcePage", { label: sourcePage.label })] : []),
              t("reader.progress.timeLeft", { duration }),
            ])}
          </Text>
        </View>
      </FadingView>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  shortFooter: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  labels: { flexDirection: "row", gap: spacing.md },
  count: { flex: 1 },
});

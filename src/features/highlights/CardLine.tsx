import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { countDaysBetween } from "@/domain/calendar/calendarDate";
import { abbreviateQuestion } from "@/domain/cards/cloze";
import { areReviewsSuspended } from "@/domain/scheduling";
import type { Card, Exam } from "@/domain/study/types";
import { useToday } from "@/stores";
import { spacing, useTheme } from "@/theme";

import { useOpenCardEditor } from "./CardEditorProvider";

const MAX_QUESTION_LENGTH = 32;

interface CardLineProps {
  readonly documentId: string;
  readonly card: Card;
  readonly exam: Exam | null;
}

/** A card's question and due date. Pressing it opens the editor. */
export function CardLine({ documentId, card, exam }: CardLineProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const today = useToday();
  const openCardEditor = useOpenCardEditor();

  function describeStatus(): string {
    if (areReviewsSuspended(exam, today)) return t("highlights.cardStatus.suspended");
    if (card.state === "done") return t("highlights.cardStatus.done");
    if (card.dueAt <= today) return t("highlights.cardStatus.due");
    return t("highlights.cardStatus.dueIn", { count: countDaysBetween(today, card.dueAt) });
  }

  const status = describeStatus();
  return (
    <Touchable
      aria-label={t("highlights.row.editCardLabel", { question: card.question, status })}
      onPress={() => openCardEditor(documentId, card)}
      style={styles.line}
    >
      <Icon name="albums-outline" size={16} color={colors.textSecondary} />
      <View style={[styles.details, !isLargeText && styles.detailsRow]}>
        <Text variant="secondary" color="textSecondary" style={!isLargeText && styles.question}>
          {abbreviateQuestion(card.question, MAX_QUESTION_LENGTH)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {status}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1, columnGap: spacing.md },
  detailsRow: { flexDirection: "row", alignItems: "center" },
  question: { flex: 1 },
});

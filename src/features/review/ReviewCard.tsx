import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, Divider, Surface } from "@/components/primitives";
import { useIsShortWindow } from "@/components/shared";
import { getHighlightRange } from "@/domain/study";
import type { Card, Highlight } from "@/domain/study/types";
import { ExcerptText, TagBadge, useOpenCardEditor } from "@/features/highlights";
import { radii, shadows, spacing, useTheme } from "@/theme";

/** Longer questions are set in the reading size, and shorter answers as a heading. */
const MAX_HEADING_LENGTH = 90;
const MAX_TERM_ANSWER_LENGTH = 30;
/** The screen height that a typical card and the controls around it need. */
const MIN_SCREEN_HEIGHT = 620;

interface ReviewCardProps {
  readonly card: Card;
  readonly highlight: Highlight;
  readonly spokenQuestion: string | undefined;
  readonly isRevealed: boolean;
  /** Reports the answer's offset below the question, so that it can be scrolled into view. */
  readonly onAnswerLayout: (y: number) => void;
}

export function ReviewCard({
  card,
  highlight,
  spokenQuestion,
  isRevealed,
  onAnswerLayout,
}: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCardEditor = useOpenCardEditor();
  const { documentId } = highlight;
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const isShortWindow = useIsShortWindow();
  const isShortQuestion = card.question.length <= MAX_HEADING_LENGTH;
  // A fixed offset, since a centred question would jump when the answer appears.
  const spareHeight = isShortQuestion && !isLargeText ? Math.max(0, height - MIN_SCREEN_HEIGHT) : 0;
  const isTermAnswer = card.answer.length <= MAX_TERM_ANSWER_LENGTH;
  const links = (
    <View style={[styles.row, isShortWindow && styles.inlineLinks]}>
      <Button
        label={t("highlights.seeInText")}
        variant="plain"
        size="link"
        onPress={() =>
          navigation.navigate("Reread", { documentId, range: getHighlightRange(highlight) })
        }
      />
      <Button
        label={t("common.edit")}
        variant="plain"
        size="link"
        onPress={() => openCardEditor(documentId, card)}
        style={styles.lastLink}
      />
    </View>
  );

  return (
    <Surface style={[styles.card, isShortWindow && styles.shortCard]}>
      <View style={styles.row}>
        <View>
          <TagBadge tag={highlight.tag} />
        </View>
        {isShortWindow && links}
      </View>
      <View style={[!isShortWindow && styles.content, { marginTop: spareHeight / 2 }]}>
        <ExcerptText
          role="heading"
          aria-label={spokenQuestion}
          variant={isShortQuestion ? "heading" : "reading"}
        >
          {card.question}
        </ExcerptText>
        {isRevealed && (
          <View
            onLayout={({ nativeEvent }) => onAnswerLayout(nativeEvent.layout.y)}
            style={isShortWindow ? styles.shortAnswer : styles.answer}
          >
            <Divider />
            <ExcerptText
              variant={isTermAnswer ? "heading" : "reading"}
              color={isTermAnswer ? "primary" : "text"}
            >
              {card.answer}
            </ExcerptText>
          </View>
        )}
      </View>
      {!isShortWindow && links}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.card,
  },
  content: { flexGrow: 1, paddingVertical: spacing.lg },
  answer: { gap: spacing.screen, paddingTop: spacing.screen },
  shortCard: { paddingTop: spacing.xs },
  shortAnswer: { gap: spacing.sm, paddingTop: spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  inlineLinks: { columnGap: spacing.sm },
  lastLink: { justifyContent: "flex-end" },
});

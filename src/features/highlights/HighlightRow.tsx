import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Icon, Surface, Text, Touchable } from "@/components/primitives";
import type { HighlightWithCard } from "@/domain/study";
import type { Exam } from "@/domain/study/types";
import { spacing, useTheme } from "@/theme";

import { CardLine } from "./CardLine";
import { ExcerptText } from "./ExcerptText";
import { TagBadge } from "./TagBadge";

const MAX_EXCERPT_LINE_COUNT = 12;

interface HighlightRowProps {
  readonly entry: HighlightWithCard;
  readonly exam: Exam | null;
  readonly chapterTitle: string | null;
  readonly onOpen: () => void;
  readonly onReread: () => void;
  readonly onUnderstood: () => void;
}

export function HighlightRow({
  entry: { highlight, card },
  exam,
  chapterTitle,
  onOpen,
  onReread,
  onUnderstood,
}: HighlightRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const isUnclear = highlight.tag === "unclear";
  const labelParts = [t(`highlights.tags.${highlight.tag}`), chapterTitle, highlight.text];
  return (
    <Surface style={card && styles.surfaceWithCard}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(", ")}
        accessibilityHint={t("highlights.row.openHint")}
        onPress={onOpen}
        style={styles.excerpt}
      >
        <View style={styles.header}>
          <View style={styles.badge}>
            <TagBadge tag={highlight.tag} />
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.chapter}>
            {isLargeText ? null : chapterTitle}
          </Text>
          <Icon name="ellipsis-horizontal" size={16} color={colors.textSecondary} />
        </View>
        {isLargeText && chapterTitle !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {chapterTitle}
          </Text>
        )}
        <ExcerptText numberOfLines={MAX_EXCERPT_LINE_COUNT}>{highlight.text}</ExcerptText>
      </Touchable>
      {card && <CardLine documentId={highlight.documentId} card={card} exam={exam} />}
      {!card && !isUnclear && (
        <Text variant="secondary" color="textSecondary" style={styles.footer}>
          {t("highlights.row.noCard")}
        </Text>
      )}
      {isUnclear && (
        <View style={[styles.footer, !isLargeText && styles.actionRow]}>
          <Button
            label={t("highlights.row.reread")}
            variant="secondary"
            size="compact"
            onPress={onReread}
            style={styles.action}
          />
          <Button
            label={t("highlights.row.understood")}
            variant="plain"
            size="compact"
            onPress={onUnderstood}
            style={styles.action}
          />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surfaceWithCard: { paddingBottom: spacing.xs },
  excerpt: { gap: 10 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  badge: { flexShrink: 1 },
  chapter: { flex: 1, textAlign: "right" },
  footer: { gap: spacing.sm, marginTop: spacing.md },
  actionRow: { flexDirection: "row" },
  action: { flexGrow: 1 },
});

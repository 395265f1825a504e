import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, ProgressBar, Text, Touchable } from "@/components/primitives";
import type { Chapter } from "@/domain/document";
import { formatMinutes, joinDetails } from "@/i18n/format";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

const MAX_INDENT_DEPTH = 3;

interface ChapterRowProps {
  readonly chapter: Chapter;
  /** 0 for a top-level chapter. */
  readonly depth: number;
  readonly readFraction: number;
  readonly unreadMinuteCount: number;
  readonly isCurrent: boolean;
  readonly onSelect: (wordIndex: number) => void;
  readonly onReadChange: (chapter: Chapter, isRead: boolean) => void;
}

export const ChapterRow = memo(function ChapterRow({
  chapter,
  depth,
  readFraction,
  unreadMinuteCount,
  isCurrent,
  onSelect,
  onReadChange,
}: ChapterRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isRead = readFraction === 1;
  const isStarted = readFraction > 0 && !isRead;
  const percent = Math.max(1, Math.floor(readFraction * 100));
  const duration = formatMinutes(unreadMinuteCount);
  const status = isStarted ? t("page.contents.started", { percent, duration }) : duration;
  const details = joinDetails([
    ...(isCurrent ? [t("page.contents.current")] : []),
    isRead ? t("page.contents.read") : status,
  ]);

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={`${chapter.title}, ${details}`}
        onPress={() => onSelect(chapter.startWordIndex)}
        style={[styles.link, { marginStart: Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg }]}
      >
        <Text variant={depth === 0 ? "rowTitle" : "body"} numberOfLines={3}>
          {chapter.title}
        </Text>
        <Text variant="secondary" color={isCurrent ? "primary" : "textSecondary"}>
          {details}
        </Text>
        {isStarted && (
          <ProgressBar
            fraction={readFraction}
            style={[styles.progress, isCurrent && styles.currentProgress]}
          />
        )}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isRead}
        aria-label={t("page.contents.readToggle", { title: chapter.title })}
        onPress={() => onReadChange(chapter, !isRead)}
        style={styles.toggle}
      >
        <Icon
          name={isRead ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isRead ? colors.primary : colors.textSecondary}
        />
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.button,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  link: { flex: 1, paddingVertical: 10 },
  progress: { marginTop: spacing.xs },
  currentProgress: { backgroundColor: colors.surface },
  toggle: { alignItems: "center", justifyContent: "center" },
}));

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import { useIsShortWindow } from "@/components/shared";
import type { HighlightTag } from "@/domain/study/types";
import { radii, spacing, useTheme } from "@/theme";

import { TAG_ICONS } from "./tagIcons";

const MAX_NARROW_SCREEN_WIDTH = 359;

interface TagTileProps {
  readonly tag: HighlightTag;
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

export function TagTile({ tag, isCurrent, onPress }: TagTileProps): ReactNode {
  const { t } = useTranslation();
  const { tones, isLargeText } = useTheme();
  const isNarrow = useWindowDimensions().width <= MAX_NARROW_SCREEN_WIDTH;
  const isShortWindow = useIsShortWindow();
  const { fill, text } = tones[tag];
  const label = t(`highlights.tags.${tag}`);
  const detail = t(`highlights.tagSheet.${tag === "unclear" ? "savedToReread" : "makesCard"}`);
  return (
    <Touchable
      aria-label={isCurrent ? t("highlights.tagSheet.currentTag", { label }) : label}
      accessibilityHint={detail}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: fill, borderColor: isCurrent ? text : fill },
        isNarrow && styles.narrowTile,
        (isLargeText || isShortWindow) && styles.contentSizedTile,
      ]}
    >
      <View style={styles.title}>
        <Icon name={isCurrent ? "checkmark-circle" : TAG_ICONS[tag]} size={18} color={text} />
        <Text variant={isNarrow ? "smallLabel" : "label"} style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
      {/* Four stacked tiles with two large lines each would cover the selection. */}
      {!isLargeText && (
        <Text variant="caption" style={{ color: text }}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  narrowTile: { paddingHorizontal: spacing.sm },
  // As many tiles share a row as their labels allow.
  contentSizedTile: { flexBasis: "auto" },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flexShrink: 1 },
});

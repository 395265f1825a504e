import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import type { HighlightTag } from "@/domain/study/types";
import { radii, spacing, useTheme } from "@/theme";

import { TAG_ICONS } from "./tagIcons";

const MIN_TILE_WIDTH = 132;

interface TagTileProps {
  readonly tag: HighlightTag;
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

export function TagTile({ tag, isCurrent, onPress }: TagTileProps): ReactNode {
  const { t } = useTranslation();
  const { tones, isLargeText } = useTheme();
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
        isLargeText && styles.fullWidth,
      ]}
    >
      <View style={styles.title}>
        <Icon name={isCurrent ? "checkmark-circle" : TAG_ICONS[tag]} size={18} color={text} />
        <Text variant="label" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
      <Text variant="caption" style={{ color: text }}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minWidth: MIN_TILE_WIDTH,
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  fullWidth: { flexBasis: "100%" },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flexShrink: 1 },
});

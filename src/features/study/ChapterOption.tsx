import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon, Text, Touchable } from "@/components/primitives";
import { createStylesHook, spacing, useTheme } from "@/theme";

const MAX_INDENT_DEPTH = 2;

interface ChapterOptionProps {
  readonly title: string;
  /** 0 for an outermost chapter. */
  readonly depth: number;
  readonly isIncluded: boolean;
  readonly onPress: () => void;
}

export function ChapterOption({
  title,
  depth,
  isIncluded,
  onPress,
}: ChapterOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const indent = Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg;
  return (
    <Touchable
      aria-label={isIncluded ? t("study.chapters.included", { title }) : title}
      onPress={onPress}
      style={[styles.option, isIncluded && styles.includedOption]}
    >
      <Icon
        name={isIncluded ? "checkmark-circle" : "ellipse-outline"}
        color={isIncluded ? colors.primary : colors.textSecondary}
      />
      <Text numberOfLines={3} style={[styles.title, { marginStart: indent }]}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  includedOption: { backgroundColor: colors.primaryTint },
  title: { flex: 1 },
}));

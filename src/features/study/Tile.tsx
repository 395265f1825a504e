import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { formatNumber } from "@/i18n/format";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

/** The screen width that each digit of the title size needs, with two tiles side by side. */
const SCREEN_WIDTH_PER_DIGIT = 65;

interface TileProps {
  /** Null shows a check mark. */
  readonly amount: number | null;
  readonly label: string;
  readonly details: readonly string[];
  /** Sits at the foot of the tile. */
  readonly children: ReactNode;
}

export function Tile({ amount, label, details, children }: TileProps): ReactNode {
  const { colors, typography, isLargeText } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fitsTitleSize = String(amount).length * SCREEN_WIDTH_PER_DIGIT <= width;
  return (
    <View style={[styles.tile, isLargeText && styles.fullWidth]}>
      <View accessible>
        <View style={[styles.amount, { minHeight: typography.title.lineHeight }]}>
          {amount === null ? (
            <Icon name="checkmark-circle" size={30} color={colors.primary} />
          ) : (
            <Text variant={fitsTitleSize ? "title" : "heading"}>{formatNumber(amount)}</Text>
          )}
        </View>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  fullWidth: { flexBasis: "100%" },
  amount: { justifyContent: "center" },
  footer: { gap: spacing.sm },
}));

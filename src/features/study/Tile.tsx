import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import { formatNumber } from "@/i18n/format";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

/** Numbers from here on are too wide for the title size on a narrow phone. */
const MIN_WIDE_AMOUNT = 10_000;

interface TileProps {
  /** Null shows a check mark. */
  readonly amount: number | null;
  readonly label: string;
  readonly detail: string;
  /** Sits at the foot of the tile. */
  readonly children: ReactNode;
}

export function Tile({ amount, label, detail, children }: TileProps): ReactNode {
  const { colors, typography, isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, isLargeText && styles.fullWidth]}>
      <View accessible>
        <View style={[styles.amount, { minHeight: typography.title.lineHeight }]}>
          {amount === null ? (
            <Icon name="checkmark-circle" size={30} color={colors.primary} />
          ) : (
            <Text variant={amount < MIN_WIDE_AMOUNT ? "title" : "heading"}>
              {formatNumber(amount)}
            </Text>
          )}
        </View>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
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

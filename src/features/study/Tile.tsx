import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Button, type ButtonProps, Icon, Text } from "@/components/primitives";
import { useIsShortWindow } from "@/components/shared";
import { formatNumber } from "@/i18n/format";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

/** The screen width that each digit of the title size needs, with two tiles side by side. */
const SCREEN_WIDTH_PER_DIGIT = 65;

interface TileProps {
  /** Null shows a check mark. */
  readonly amount: number | null;
  readonly label: string;
  readonly details: readonly string[];
  readonly action: Omit<ButtonProps, "size" | "style">;
  /** Shown above the button. */
  readonly children?: ReactNode;
}

export function Tile({ amount, label, details, action, children }: TileProps): ReactNode {
  const { colors, typography, isLargeText } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // In landscape, a button below the text would be under the tab bar.
  const isRow = useIsShortWindow();
  const fitsTitleSize = String(amount).length * SCREEN_WIDTH_PER_DIGIT <= width;
  return (
    <View style={[styles.tile, isRow && styles.row, isLargeText && styles.fullWidth]}>
      <View accessible style={isRow && styles.column}>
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
      <View style={[styles.footer, isRow && styles.column]}>
        {children}
        <Button {...action} size="compact" style={styles.button} />
      </View>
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
  row: { flexDirection: "row" },
  column: { flex: 1 },
  fullWidth: { flexBasis: "100%" },
  amount: { justifyContent: "center" },
  footer: { justifyContent: "center", gap: spacing.sm },
  button: { paddingHorizontal: 0 },
}));

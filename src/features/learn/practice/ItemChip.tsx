import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName, Text } from "@/components/primitives";
import { type Colors, radii, sizes, spacing, useTheme } from "@/theme";

type ChipState = "idle" | "active" | "done";

const STATE_COLORS: Record<ChipState, { fill: keyof Colors; text: keyof Colors }> = {
  idle: { fill: "fill", text: "text" },
  active: { fill: "primary", text: "onPrimary" },
  done: { fill: "primaryTint", text: "primary" },
};

interface ItemChipProps {
  readonly label: string;
  readonly state: ChipState;
  readonly icon?: IconName;
}

export function ItemChip({ label, state, icon }: ItemChipProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = STATE_COLORS[state];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={16} color={colors[text]} />}
      <Text variant="smallLabel" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Lays out chips in rows that wrap. */
export function ChipRow({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type Colors, radii, sizes, spacing, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "neutral" | "plain" | "destructive";

const VARIANT_COLORS: Record<ButtonVariant, { fill?: keyof Colors; text: keyof Colors }> = {
  primary: { fill: "primary", text: "onPrimary" },
  secondary: { fill: "primaryTint", text: "primary" },
  neutral: { fill: "fill", text: "text" },
  plain: { text: "primary" },
  destructive: { fill: "error", text: "onError" },
};

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  /** `regular` is 52 points high; `compact` and the smaller-lettered `pill` and `link` are 44. */
  readonly size?: "regular" | "compact" | "pill" | "link";
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  readonly accessibilityLabel?: string;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = VARIANT_COLORS[variant];
  const isSmall = size === "pill" || size === "link";
  const iconSize = isSmall ? 16 : 20;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={colors[text]} />}
      <Text variant={isSmall ? "smallLabel" : "label"} color={text} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={colors[text]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md },
  pill: { paddingHorizontal: spacing.lg, borderRadius: radii.round },
  link: { gap: spacing.xs },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
});

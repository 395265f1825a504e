import type { ReactNode, Ref } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type Colors, createStylesHook, type TextVariant } from "@/theme";

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: keyof Colors;
  readonly isCentered?: boolean;
  readonly ref?: Ref<NativeText>;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...textProps
}: TextProps): ReactNode {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      // The theme has already applied the system's font scale.
      allowFontScaling={false}
      style={[variantStyles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const useVariantStyles = createStylesHook(({ typography }) => typography);

const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({ centered: { textAlign: "center" } });

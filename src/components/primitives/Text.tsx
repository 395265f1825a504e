import type { ReactNode, Ref } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type Colors, type TextVariant, useTheme } from "@/theme";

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
  const { colors, typography } = useTheme();
  return (
    <NativeText
      // The theme has already applied the system's font scale.
      allowFontScaling={false}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}

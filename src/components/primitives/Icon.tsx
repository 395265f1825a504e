import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { useTheme } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  /** Defaults to the theme's text colour. */
  readonly color?: string;
}

/**
 * Decorative: the control around it carries the accessible label. It draws the glyph directly,
 * because `useAppFonts` has loaded the font that `Ionicons` would check for in each instance.
 */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, { fontSize: size, color: color ?? colors.text }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: Ionicons.getFontFamily() } });

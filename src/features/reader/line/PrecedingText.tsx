import type { ReactNode } from "react";
import { type StyleProp, Text, type TextStyle } from "react-native";

import { useTheme } from "@/theme";

import { getDirectionStyle } from "../text";

interface PrecedingTextProps {
  readonly text: string;
  readonly style: StyleProp<TextStyle>;
}

/** The dimmed prose that leads up to what is being read. */
export function PrecedingText({ text, style }: PrecedingTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      testID="preceding-text"
      style={[style, getDirectionStyle(text), { color: colors.textSecondary }]}
    >
      {text}
    </Text>
  );
}

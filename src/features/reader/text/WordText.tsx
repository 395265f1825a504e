import { memo, type ReactNode } from "react";
import { Text, type TextStyle } from "react-native";

import type { WordSurface } from "./WordSurface";

interface WordTextProps {
  readonly text: string;
  readonly wordIndex: number;
  readonly style: TextStyle;
  readonly backgroundColor: string | undefined;
  readonly surface: WordSurface;
  readonly onPress: ((wordIndex: number) => void) | undefined;
}

/** One word as a top-level `Text`, which unlike a nested one has a box of its own on a phone. */
export const WordText = memo(function WordText({
  text,
  wordIndex,
  style,
  backgroundColor,
  surface,
  onPress,
}: WordTextProps): ReactNode {
  return (
    <Text
      ref={(view) => surface.setWordView(wordIndex, view)}
      testID={`word-${wordIndex}`}
      allowFontScaling={false}
      onPress={onPress && (() => onPress(wordIndex))}
      style={backgroundColor === undefined ? style : [style, { backgroundColor }]}
    >
      {text}
    </Text>
  );
});

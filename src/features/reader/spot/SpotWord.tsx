import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";

import { getWord } from "@/domain/document";
import { getRequiredWidthEm, isInRepeatBlank, PIVOT_POSITION, splitAtPivot } from "@/domain/pacing";
import { useTheme } from "@/theme";

import type { Player } from "../playback/Player";
import { useWordClock } from "../playback/useWordClock";
import type { ReadingTextStyle } from "../text";

/** A word that does not fit at this size is cut off with an ellipsis. */
const MIN_FONT_SIZE = 11;

interface SpotWordProps {
  readonly player: Player;
  /** Null while speech drives the position. */
  readonly wpm: number | null;
  readonly textStyle: ReadingTextStyle;
  /** The width to fit the word into, in em of `textStyle`. */
  readonly widthEm: number;
}

/** The only component that renders when the word changes in Spot. */
export function SpotWord({ player, wpm, textStyle, widthEm }: SpotWordProps): ReactNode {
  const { colors } = useTheme();
  const { page, wordIndex } = useStore(player.store);
  const { clock, word } = useWordClock(player, wpm);
  const blankStyle = useAnimatedStyle(() => ({
    opacity: isInRepeatBlank(clock.get(), word.get()) ? 0 : 1,
  }));

  const { text } = getWord(page, wordIndex);
  const split = splitAtPivot(text);
  const requiredWidthEm = getRequiredWidthEm(split ?? { prefix: "", pivot: text, suffix: "" });
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    textStyle.fontSize * Math.min(1, widthEm / requiredWidthEm),
  );
  const textProps = { numberOfLines: 1, allowFontScaling: false };
  const fittedStyle = { ...textStyle, fontSize };

  return (
    <Animated.View
      accessible
      role="group"
      aria-label={text}
      testID={`spot-word-${wordIndex}`}
      style={[styles.pivotRow, blankStyle]}
    >
      {split ? (
        <>
          <Text {...textProps} style={[fittedStyle, styles.prefix]}>
            {split.prefix}
          </Text>
          <Text {...textProps} style={[fittedStyle, { color: colors.pivot }]}>
            {split.pivot}
          </Text>
          <Text {...textProps} style={[fittedStyle, styles.suffix]}>
            {split.suffix}
          </Text>
        </>
      ) : (
        <Text {...textProps} style={[fittedStyle, styles.wholeWord]}>
          {text}
        </Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The row extends past the left edge so that its middle is the pivot position. Its two sides are
  // equally wide, which centres the pivot letter, or a whole word, there without measuring it.
  pivotRow: { flexDirection: "row", marginLeft: `${(2 * PIVOT_POSITION - 1) * 100}%` },
  prefix: { flex: 1, textAlign: "right" },
  suffix: { flex: 1, textAlign: "left" },
  wholeWord: { flex: 1, textAlign: "center" },
});

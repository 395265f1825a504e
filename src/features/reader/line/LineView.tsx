import { type ReactNode, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";

import { getTextDirection } from "@/domain/document";
import { sizes, spacing, useTheme } from "@/theme";

import { HighlightSentenceButton } from "../controls/HighlightSentenceButton";
import { useFontWidthScale, useIsShortWindow, useMeasuredSize } from "../layoutHooks";
import type { PlayedViewProps } from "../playback/PlayedViewProps";
import { useReadingTextStyle } from "../text";
import { LinePart } from "./LinePart";
import { createPartFinder, getPrecedingText } from "./lineText";

const LINE_FONT_SCALE = 1.45;
const PRECEDING_FONT_SCALE = 0.95;
/** The share of the height above the current sentence, which always starts at the same point. */
const PRECEDING_HEIGHT_FRACTION = 0.3;

export function LineView({ player, wpm, onWordPress, onHighlight }: PlayedViewProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = useReadingTextStyle(LINE_FONT_SCALE);
  const precedingStyle = useReadingTextStyle(PRECEDING_FONT_SCALE);
  const fontWidthScale = useFontWidthScale();
  const gap = useIsShortWindow() ? spacing.xs : spacing.lg;
  const [{ width, height }, handleLayout] = useMeasuredSize();

  const precedingRowCount = Math.min(
    Math.max(1, Math.floor((height * PRECEDING_HEIGHT_FRACTION) / precedingStyle.lineHeight)),
    // The current sentence keeps at least one row.
    Math.max(0, Math.floor((height - gap - textStyle.lineHeight) / precedingStyle.lineHeight)),
  );
  const precedingHeight = precedingRowCount * precedingStyle.lineHeight;
  const rowCount = Math.floor((height - precedingHeight - gap) / textStyle.lineHeight);
  const rowWidthEm = width / (textStyle.fontSize * fontWidthScale);

  const page = useStore(player.store, (state) => state.page);
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const findPart = useMemo(
    () => createPartFinder({ rowWidthEm, rowCount }),
    [rowWidthEm, rowCount],
  );
  const part = useStore(player.store, (state) => findPart(state.page, state.wordIndex));
  const precedingText = getPrecedingText(player.text, page, part.start);
  const writingDirection = getTextDirection(precedingText);

  return (
    <View style={styles.container}>
      <View onLayout={handleLayout} style={[styles.text, { gap }]}>
        <View style={[styles.preceding, { height: precedingHeight }]}>
          <Text
            allowFontScaling={false}
            testID="line-preceding"
            style={[
              precedingStyle,
              styles.precedingText,
              { color: colors.textSecondary, writingDirection },
            ]}
          >
            {precedingText}
          </Text>
        </View>
        <LinePart
          player={player}
          wpm={wpm}
          page={page}
          range={part}
          textStyle={textStyle}
          onWordPress={onWordPress}
        />
      </View>
      <View style={styles.action}>
        {!isPlaying && <HighlightSentenceButton onPress={onHighlight} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.xl },
  text: { flex: 1, overflow: "hidden" },
  // A long sentence overflows at the top, so that its last rows stay visible.
  preceding: { overflow: "hidden" },
  precedingText: { position: "absolute", left: 0, right: 0, bottom: 0 },
  action: { minHeight: sizes.touchTarget },
});

import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { spacing } from "@/theme";

import { FadingView } from "../controls/FadingView";
import { HighlightSentenceButton } from "../controls/HighlightSentenceButton";
import {
  useFontWidthScale,
  useIsCompactHeight,
  useIsLandscapePhone,
  useMeasuredSize,
} from "../layoutHooks";
import type { PlayedViewProps } from "../playback/PlayedViewProps";
import { useReadingTextStyle } from "../text";
import { LinePart } from "./LinePart";
import { createPartFinder, getPrecedingText } from "./lineText";
import { PrecedingText } from "./PrecedingText";

const LINE_FONT_SCALE = 1.45;
/** The largest sizes are reduced until a row is this wide, so that a long word is not broken. */
const MIN_ROW_WIDTH_EM = 7;
const PRECEDING_SIZE_RATIO = 0.66;
/** The share of the height above the current sentence, which always starts at the same point. */
const PRECEDING_HEIGHT_FRACTION = 0.25;
/** The height of "Back to where I was" at the largest text size. */
const RETURN_OFFER_HEIGHT = 56;

interface LineViewProps extends PlayedViewProps {
  /** True while "Back to where I was" is offered, which floats over the preceding text. */
  readonly hasReturnOffer: boolean;
}

export function LineView({
  documentId,
  player,
  wpm,
  hasReturnOffer,
  onWordPress,
  onHighlight,
}: LineViewProps): ReactNode {
  const fontWidthScale = useFontWidthScale();
  const isLandscapePhone = useIsLandscapePhone();
  const gap = useIsCompactHeight() ? spacing.xs : spacing.lg;
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const maxScale = width / (MIN_ROW_WIDTH_EM * fontWidthScale * useReadingTextStyle().fontSize);
  const scale = Math.min(LINE_FONT_SCALE, maxScale);
  const textStyle = useReadingTextStyle(scale);
  const precedingStyle = useReadingTextStyle(scale * PRECEDING_SIZE_RATIO);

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
  const coveredRowCount =
    hasReturnOffer && !isPlaying && !isLandscapePhone
      ? Math.ceil(RETURN_OFFER_HEIGHT / precedingStyle.lineHeight)
      : 0;
  const coveredHeight = Math.min(precedingHeight, coveredRowCount * precedingStyle.lineHeight);

  return (
    <View style={styles.container}>
      <View onLayout={handleLayout} style={[styles.text, { gap }]}>
        <View
          style={[
            styles.preceding,
            { marginTop: coveredHeight, height: precedingHeight - coveredHeight },
          ]}
        >
          <PrecedingText text={precedingText} style={[precedingStyle, styles.precedingText]} />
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
      <FadingView isVisible={!isPlaying}>
        <HighlightSentenceButton documentId={documentId} player={player} onPress={onHighlight} />
      </FadingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  text: { flex: 1, overflow: "hidden" },
  // A long sentence overflows at the top, so that its last rows stay visible.
  preceding: { overflow: "hidden" },
  precedingText: { position: "absolute", left: 0, right: 0, bottom: 0 },
});

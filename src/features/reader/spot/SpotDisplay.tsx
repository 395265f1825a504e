import type { ReactNode } from "react";
import { View } from "react-native";

import { PIVOT_POSITION } from "@/domain/pacing";
import { createStylesHook, spacing } from "@/theme";

import {
  LEFT_TO_RIGHT_STYLE,
  useFontWidthScale,
  useIsCompactHeight,
  useMeasuredSize,
} from "../layoutHooks";
import type { Player } from "../playback/Player";
import { useReadingTextStyle } from "../text";
import { SpotWord } from "./SpotWord";

const SPOT_FONT_SCALE = 2.3;
const COMPACT_MAX_FONT_SIZE = 44;
const MAX_FONT_SIZE = 80;
const LINE_HEIGHT_EM = 1.7;
const TICK_WIDTH = 2;

interface SpotDisplayProps {
  readonly player: Player;
  /** Null while speech drives the position. */
  readonly wpm: number | null;
}

/** The current word between two guides whose ticks mark the pivot. */
export function SpotDisplay({ player, wpm }: SpotDisplayProps): ReactNode {
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const fontWidthScale = useFontWidthScale();
  const readingStyle = useReadingTextStyle(SPOT_FONT_SCALE);
  const [{ width }, handleLayout] = useMeasuredSize();

  const maxFontSize = isCompactHeight ? COMPACT_MAX_FONT_SIZE : MAX_FONT_SIZE;
  const fontSize = Math.min(readingStyle.fontSize, maxFontSize);
  const textStyle = { ...readingStyle, fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
  const tick = <View style={[styles.tick, isCompactHeight && styles.shortTick]} />;

  return (
    <View onLayout={handleLayout} style={[styles.guides, !isCompactHeight && styles.roomyGuides]}>
      {tick}
      <SpotWord
        player={player}
        wpm={wpm}
        textStyle={textStyle}
        widthEm={width / (fontSize * fontWidthScale)}
      />
      {tick}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  guides: {
    ...LEFT_TO_RIGHT_STYLE,
    overflow: "hidden",
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  roomyGuides: { gap: spacing.md },
  tick: {
    left: `${PIVOT_POSITION * 100}%`,
    width: TICK_WIDTH,
    height: 14,
    marginLeft: -TICK_WIDTH / 2,
    backgroundColor: colors.pivot,
  },
  shortTick: { height: spacing.sm },
}));

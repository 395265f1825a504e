import type { ReactNode } from "react";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";
import { useStore } from "zustand";

import { getPointerBox, getWordFraction, type WordBox } from "@/domain/pacing";
import { createStylesHook } from "@/theme";

import type { Player } from "../playback/Player";
import { useWordClock } from "../playback/useWordClock";

/** The pointer is scaled from this width, since a transform needs no layout pass. */
const BASE_WIDTH = 64;
const THICKNESS = 4;
/** From the middle of a row down to the pointer. */
const OFFSET_EM = 0.58;

export interface PartLayout {
  readonly startWordIndex: number;
  readonly boxes: readonly WordBox[];
}

interface LinePointerProps {
  readonly player: Player;
  readonly wpm: number | null;
  readonly layout: SharedValue<PartLayout>;
  readonly fontSize: number;
}

/** The only component that renders when the word changes within a sentence in Line. */
export function LinePointer({ player, wpm, layout, fontSize }: LinePointerProps): ReactNode {
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const wordIndex = useStore(player.store, (state) => state.wordIndex);
  const { clock, word } = useWordClock(player, wpm);

  const positionStyle = useAnimatedStyle(() => {
    const { startWordIndex, boxes } = layout.get();
    const offset = word.get().wordIndex - startWordIndex;
    const wordBox = boxes[offset];
    if (!wordBox) return { opacity: 0, transform: [] };

    const fraction = isReducedMotion ? 0 : getWordFraction(clock.get(), word.get());
    const box = getPointerBox(wordBox, boxes[offset + 1] ?? null, fraction);
    const offsetY = Math.min(box.height / 2 + fontSize * OFFSET_EM, box.height - THICKNESS);
    return {
      opacity: 1,
      transform: [
        { translateX: box.x + (box.width - BASE_WIDTH) / 2 },
        { translateY: box.y + offsetY },
        { scaleX: box.width / BASE_WIDTH },
      ],
    };
  });

  return (
    <Animated.View testID={`line-pointer-${wordIndex}`} style={[styles.pointer, positionStyle]} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pointer: {
    position: "absolute",
    top: 0,
    left: 0,
    width: BASE_WIDTH,
    height: THICKNESS,
    borderRadius: THICKNESS / 2,
    backgroundColor: colors.primary,
  },
}));

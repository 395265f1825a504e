import { type ReactNode, useEffect, useMemo, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { getSentenceRange, joinWords } from "@/domain/document";
import { useTheme } from "@/theme";

import { useMeasuredSize } from "../layoutHooks";
import type { Player } from "../playback/Player";
import { getWords } from "../playback/playerState";
import { useReadingTextStyle, WordRow, type WordRowHandle } from "../text";

interface SpotSentenceProps {
  readonly player: Player;
  /** Rounded down to whole lines, so that none is cut. */
  readonly maxHeight: number;
  readonly onWordPress: (wordIndex: number) => void;
}

/** The paused word in its sentence. A long sentence scrolls to keep that word in view. */
export function SpotSentence({ player, maxHeight, onWordPress }: SpotSentenceProps): ReactNode {
  const { colors } = useTheme();
  const { page, wordIndex } = useStore(player.store);
  const readingStyle = useReadingTextStyle();
  const [size, handleLayout] = useMeasuredSize();
  const scrollRef = useRef<ScrollView>(null);
  const rowRef = useRef<WordRowHandle>(null);

  const maxLineCount = Math.max(1, Math.floor(maxHeight / readingStyle.lineHeight));
  const { start, end } = getSentenceRange(page, wordIndex);
  const words = useMemo(() => getWords(page, { start, end }), [page, start, end]);
  const textStyle = useMemo(
    () => ({ ...readingStyle, color: colors.textSecondary }),
    [readingStyle, colors],
  );

  useEffect(() => {
    const box = rowRef.current?.measureWords()[wordIndex - start];
    if (!box?.height) return;
    const rowsAbove = Math.floor((size.height / box.height - 1) / 2);
    scrollRef.current?.scrollTo({
      y: Math.max(0, box.y - rowsAbove * box.height),
      animated: false,
    });
  }, [wordIndex, start, size, textStyle]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="spot-sentence"
      onLayout={handleLayout}
      style={{ maxHeight: maxLineCount * readingStyle.lineHeight }}
    >
      <View accessible role="group" aria-label={joinWords(words)}>
        <View aria-hidden>
          <WordRow
            ref={rowRef}
            words={words}
            startWordIndex={start}
            textStyle={textStyle}
            isCentered
            markedWordIndex={wordIndex}
            onWordPress={onWordPress}
          />
        </View>
      </View>
    </ScrollView>
  );
}

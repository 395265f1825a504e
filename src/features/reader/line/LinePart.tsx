import { type ReactNode, useLayoutEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { joinWords, type Page, type WordRange } from "@/domain/document";

import { LEFT_TO_RIGHT_STYLE, useMeasuredSize } from "../layoutHooks";
import type { Player } from "../playback/Player";
import { getWords } from "../playback/playerState";
import { type ReadingTextStyle, WordRow, type WordRowHandle } from "../text";
import { LinePointer, type PartLayout } from "./LinePointer";

interface LinePartProps {
  readonly player: Player;
  readonly wpm: number | null;
  readonly page: Page;
  readonly range: WordRange;
  readonly textStyle: ReadingTextStyle;
  readonly onWordPress: (wordIndex: number) => void;
}

/** A sentence, or the part of one that fits, with the pointer beneath its words. */
export function LinePart({
  player,
  wpm,
  page,
  range,
  textStyle,
  onWordPress,
}: LinePartProps): ReactNode {
  const words = useMemo(() => getWords(page, range), [page, range]);
  const rowRef = useRef<WordRowHandle>(null);
  const layout = useSharedValue<PartLayout>({ startWordIndex: range.start, boxes: [] });
  const [size, handleLayout] = useMeasuredSize();

  useLayoutEffect(() => {
    layout.set({ startWordIndex: range.start, boxes: rowRef.current?.measureWords() ?? [] });
  }, [layout, range, textStyle, size]);

  return (
    <View
      accessible
      role="group"
      aria-label={joinWords(words)}
      testID="line-sentence"
      onLayout={handleLayout}
    >
      <View aria-hidden>
        <WordRow
          ref={rowRef}
          words={words}
          startWordIndex={range.start}
          textStyle={textStyle}
          onWordPress={onWordPress}
        />
      </View>
      <View style={styles.overlay}>
        <LinePointer player={player} wpm={wpm} layout={layout} fontSize={textStyle.fontSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...LEFT_TO_RIGHT_STYLE, position: "absolute", inset: 0, pointerEvents: "none" },
});

import {
  memo,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import {
  getTextDirection,
  joinWords,
  type TextDirection,
  type Word,
  type WordRange,
} from "@/domain/document";
import type { WordBox } from "@/domain/pacing";
import { useTheme } from "@/theme";

import { type DirectionRun, splitDirectionRuns } from "./directionRuns";
import type { ReadingTextStyle } from "./readingTypography";
import { getWordGap, getWordStyles, isReversed } from "./wordStyles";
import { type WordMark, WordSurface, WordSurfaceContext } from "./WordSurface";
import { WordText } from "./WordText";

export interface WordRowHandle {
  /** Returns the box of each word without the space after it, relative to the row. */
  measureWords(): WordBox[];
}

interface WordRowProps {
  readonly words: readonly Word[];
  readonly startWordIndex: number;
  /** Keep its identity stable, or every word renders again. */
  readonly textStyle: ReadingTextStyle;
  /** Defaults to the direction of the first letter. */
  readonly direction?: TextDirection;
  readonly isCentered?: boolean;
  /** Indentation of every line but the first. */
  readonly hangingIndent?: number;
  readonly markedWordIndex?: number;
  readonly onWordPress?: (wordIndex: number) => void;
  readonly ref?: Ref<WordRowHandle>;
}

/** Wrapping text in which each word is a view that can be measured and marked. */
export const WordRow = memo(function WordRow({
  words,
  startWordIndex,
  textStyle,
  direction,
  isCentered = false,
  hangingIndent,
  markedWordIndex,
  onWordPress,
  ref,
}: WordRowProps): ReactNode {
  const { colors } = useTheme();
  const [ownSurface] = useState(() => new WordSurface());
  const surface = useContext(WordSurfaceContext) ?? ownSurface;
  const rowRange = { start: startWordIndex, end: startWordIndex + words.length };
  const marks = useMarks(surface, rowRange);
  const { rowDirection, runs } = useMemo(() => {
    const rowDirection = direction ?? getTextDirection(joinWords(words));
    return { rowDirection, runs: splitDirectionRuns(words, rowDirection) };
  }, [direction, words]);
  const rowStyles = getWordStyles(textStyle, rowDirection);

  function findMark(wordIndex: number): Omit<WordMark, "range"> | undefined {
    if (wordIndex === markedWordIndex) return { color: colors.primaryTint };
    return marks.find(({ range }) => wordIndex >= range.start && wordIndex < range.end);
  }

  function getSpacing(run: DirectionRun, offset: number): "joined" | "spaced" | "spacedOutside" {
    // An opposite run supplies the space after its last word, on the other side.
    const endsOppositeRun = run.direction !== rowDirection && offset === run.end - 1;
    if (endsOppositeRun || words[offset]?.separator === "") return "joined";
    const mark = findMark(startWordIndex + offset);
    if (!mark || mark.coversTrailingSpace) return "spaced";
    return mark.color === findMark(startWordIndex + offset + 1)?.color ? "spaced" : "spacedOutside";
  }

  function renderWords(run: DirectionRun): ReactNode[] {
    const wordStyles = getWordStyles(textStyle, run.direction);
    return words.slice(run.start, run.end).flatMap((word, index) => {
      const wordIndex = startWordIndex + run.start + index;
      const wordText = (
        <WordText
          key={wordIndex}
          text={word.text}
          wordIndex={wordIndex}
          style={wordStyles[getSpacing(run, run.start + index)]}
          backgroundColor={findMark(wordIndex)?.color}
          surface={surface}
          onPress={onWordPress}
        />
      );
      if (!word.separator.includes("\n")) return wordText;
      return [wordText, <View key={`break-${wordIndex}`} style={styles.lineBreak} />];
    });
  }

  useImperativeHandle(ref, () => ({
    measureWords: () =>
      runs.flatMap((run) =>
        surface
          .measureRange({ start: startWordIndex + run.start, end: startWordIndex + run.end })
          .map((box, index) => {
            if (getSpacing(run, run.start + index) !== "spaced") return box;
            const gap = getWordGap(textStyle);
            const x = run.direction === "rtl" ? box.x + gap : box.x;
            return { ...box, x, width: box.width - gap };
          }),
      ),
  }));

  const leadingSide = isReversed(rowDirection) ? "End" : "Start";
  const row = (
    <View
      style={[
        rowStyles.row,
        isCentered && styles.centered,
        hangingIndent !== undefined && { [`padding${leadingSide}`]: hangingIndent },
      ]}
    >
      {hangingIndent !== undefined && <View style={{ [`margin${leadingSide}`]: -hangingIndent }} />}
      {runs.flatMap((run) =>
        run.direction === rowDirection ? (
          renderWords(run)
        ) : (
          <View key={`run-${run.start}`} style={rowStyles.oppositeRun}>
            {renderWords(run)}
          </View>
        ),
      )}
    </View>
  );
  if (surface !== ownSurface) return row;
  const { setOriginView } = ownSurface;
  return (
    <View ref={setOriginView} collapsable={false}>
      {row}
    </View>
  );
});

/** Returns the marks that overlap `rowRange`, the topmost first. */
function useMarks(surface: WordSurface, rowRange: WordRange): WordMark[] {
  return useStore(
    surface.markStore,
    useShallow(({ marks, dragMark }) =>
      (dragMark ? [...marks, dragMark] : marks)
        .filter(({ range }) => range.start < rowRange.end && range.end > rowRange.start)
        .reverse(),
    ),
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center" },
  lineBreak: { width: "100%" },
});

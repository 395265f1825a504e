import type { Page, PageBlock, Word } from "../document/types";
import { isPlayedBlock } from "./playbackGap";

/** Four frames at 60 Hz. */
export const MIN_WORD_DURATION_MS = 67;

const MS_PER_MINUTE = 60_000;
const WEIGHTS = { plain: 1, clauseEnd: 1.5, sentenceEnd: 2, blockEnd: 2.5 } as const;
const DIFFICULT_WORD_EXTRA_WEIGHT = 0.3;
const LONG_WORD_OR_NUMBER = /[\p{L}\p{M}]{9}|\d/u;
const CLAUSE_END = /[,;:—–，、；：،؛]["'”’»)\]」』）]*$/u;

export function isClauseEnd(word: Word): boolean {
  return CLAUSE_END.test(word.text) || word.separator.includes("\n");
}

/**
 * Returns the duration of each word of `page`, by its offset in the page. The played words average
 * exactly `wpm`. Words that playback passes over get the mean, for a user who starts inside them.
 */
export function getWordDurationsMs(page: Page, wpm: number): readonly number[] {
  const meanDurationMs = MS_PER_MINUTE / wpm;
  const playedWeights = page.blocks.filter(isPlayedBlock).flatMap(getBlockWeights);
  const meanWeight = playedWeights.reduce((sum, weight) => sum + weight, 0) / playedWeights.length;
  const minWeight = playedWeights.reduce((min, weight) => Math.min(min, weight), Infinity);
  const shortestDurationMs = (meanDurationMs * minWeight) / meanWeight;
  // Scaling every deviation from the mean by one factor leaves the mean unchanged.
  const deviationScale =
    shortestDurationMs < MIN_WORD_DURATION_MS
      ? (meanDurationMs - MIN_WORD_DURATION_MS) / (meanDurationMs - shortestDurationMs)
      : 1;

  return page.blocks.flatMap((block) =>
    isPlayedBlock(block)
      ? getBlockWeights(block).map(
          (weight) => meanDurationMs * (1 + (weight / meanWeight - 1) * deviationScale),
        )
      : block.words.map(() => meanDurationMs),
  );
}

function getBlockWeights({ words }: PageBlock): number[] {
  return words.map((word, offset) => {
    const pauseWeight = offset === words.length - 1 ? WEIGHTS.blockEnd : getPauseWeight(word);
    return pauseWeight + (LONG_WORD_OR_NUMBER.test(word.text) ? DIFFICULT_WORD_EXTRA_WEIGHT : 0);
  });
}

function getPauseWeight(word: Word): number {
  if (word.isSentenceEnd) return WEIGHTS.sentenceEnd;
  return isClauseEnd(word) ? WEIGHTS.clauseEnd : WEIGHTS.plain;
}

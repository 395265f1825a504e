import { countWordsInRanges, findFirstUnreadIndex } from "../progress";
import type { Progress } from "../progress/types";

export interface ReadingStatus {
  readonly fraction: number;
  /** Rounded down, so that 100 means finished. */
  readonly percent: number;
  readonly minutesLeft: number;
  readonly isFinished: boolean;
}

/** A document opens at `bodyStartWordIndex`, so the front matter before it need not be read. */
export function isDocumentFinished(
  wordCount: number,
  { readRanges }: Progress,
  bodyStartWordIndex: number,
): boolean {
  return findFirstUnreadIndex(readRanges, { start: bodyStartWordIndex, end: wordCount }) === null;
}

export function getReadingStatus(
  wordCount: number,
  progress: Progress,
  wpm: number,
  bodyStartWordIndex = 0,
): ReadingStatus {
  const isFinished = isDocumentFinished(wordCount, progress, bodyStartWordIndex);
  const readWordCount = isFinished ? wordCount : countWordsInRanges(progress.readRanges);
  return {
    fraction: readWordCount / wordCount,
    percent: Math.floor((readWordCount * 100) / wordCount),
    minutesLeft: (wordCount - readWordCount) / wpm,
    isFinished,
  };
}

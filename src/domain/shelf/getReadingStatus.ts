import { countWordsInRanges } from "../progress";
import type { Progress } from "../progress/types";

export interface ReadingStatus {
  readonly fraction: number;
  /** Rounded down, so that 100 means that every word was read. */
  readonly percent: number;
  readonly minutesLeft: number;
  readonly isFinished: boolean;
}

export function getReadingStatus(
  wordCount: number,
  progress: Progress,
  wpm: number,
): ReadingStatus {
  const readWordCount = countWordsInRanges(progress.readRanges);
  return {
    fraction: readWordCount / wordCount,
    percent: Math.floor((readWordCount * 100) / wordCount),
    minutesLeft: (wordCount - readWordCount) / wpm,
    isFinished: readWordCount >= wordCount,
  };
}

import type { ReadingMode } from "../library/types";

export const TEST_WPM = 250;
const SLOWER_WPM = 200;

export interface ModeSuggestion {
  readonly mode: ReadingMode;
  /** Null for Page, which has no set pace. */
  readonly wpm: number | null;
}

export function suggestMode(correctCount: number, isLineUnlocked: boolean): ModeSuggestion {
  if (correctCount >= 3) return { mode: "spot", wpm: TEST_WPM };
  if (correctCount < 2) return { mode: "page", wpm: null };
  return isLineUnlocked ? { mode: "line", wpm: TEST_WPM } : { mode: "spot", wpm: SLOWER_WPM };
}

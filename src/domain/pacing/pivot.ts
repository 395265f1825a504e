import { collectGraphemes } from "unicode-segmenter/grapheme";

import { estimateWidthEm } from "./estimateWidthEm";

export interface PivotSplit {
  readonly prefix: string;
  readonly pivot: string;
  readonly suffix: string;
}

/** Hebrew to Arabic, the Indic and South-East Asian scripts, Hangul, and Chinese and Japanese. */
const CENTERED_SCRIPT =
  /[\u0590-\u11ff\u1780-\u17ff\u2e80-\ud7af\uf900-\ufaff\ufb1d-\ufdff\ufe70-\ufefc\uff00-\uffef\u{20000}-\u{3ffff}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
/** The longest word, in graphemes, whose pivot is at each offset. */
const MAX_LENGTH_BY_PIVOT_OFFSET = [1, 5, 9, 13, Infinity];

/** Returns null for a word that is centred whole, because its script joins or has no pivot. */
export function splitAtPivot(text: string): PivotSplit | null {
  if (CENTERED_SCRIPT.test(text)) return null;

  const graphemes = collectGraphemes(text);
  const isLetter = (grapheme: string): boolean => LETTER_OR_DIGIT.test(grapheme);
  const firstLetterIndex = Math.max(0, graphemes.findIndex(isLetter));
  const length = graphemes.findLastIndex(isLetter) + 1 - firstLetterIndex;
  const pivotIndex =
    firstLetterIndex + MAX_LENGTH_BY_PIVOT_OFFSET.findIndex((maxLength) => length <= maxLength);
  return {
    prefix: graphemes.slice(0, pivotIndex).join(""),
    pivot: graphemes[pivotIndex] ?? "",
    suffix: graphemes.slice(pivotIndex + 1).join(""),
  };
}

/** The pivot's distance from the left edge, as a fraction of the display's width. */
export const PIVOT_POSITION = 0.37;

/** Returns the display width, in em, that `split` needs with its pivot at `PIVOT_POSITION`. */
export function getRequiredWidthEm({ prefix, pivot, suffix }: PivotSplit): number {
  const halfPivotEm = estimateWidthEm(pivot) / 2;
  return Math.max(
    (estimateWidthEm(prefix) + halfPivotEm) / PIVOT_POSITION,
    (estimateWidthEm(suffix) + halfPivotEm) / (1 - PIVOT_POSITION),
  );
}

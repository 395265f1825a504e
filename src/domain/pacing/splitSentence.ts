import type { Word, WordRange } from "../document/types";
import { estimateWidthEm } from "./estimateWidthEm";
import { isClauseEnd } from "./wordDurations";

export interface TextArea {
  readonly rowWidthEm: number;
  readonly rowCount: number;
}

const SPACE_WIDTH_EM = 0.3;

/**
 * Splits the `words` of a sentence into parts that each fit `area`, as ranges of offsets. A part
 * ends at its last clause boundary when that leaves it at least half full.
 */
export function splitSentence(words: readonly Word[], area: TextArea): readonly WordRange[] {
  const parts: WordRange[] = [];
  for (let start = 0; start < words.length;) {
    const fittingWords = words.slice(start, findFittingEnd(words, start, area));
    const clauseWordCount = fittingWords.findLastIndex(isClauseEnd) + 1;
    const isLastPart = start + fittingWords.length === words.length;
    const endsAtClause = !isLastPart && clauseWordCount >= fittingWords.length / 2;
    const end = start + (endsAtClause ? clauseWordCount : fittingWords.length);
    parts.push({ start, end });
    start = end;
  }
  return parts;
}

/** Wraps words from `start` until `area` is full. At least one word always fits. */
function findFittingEnd(words: readonly Word[], start: number, area: TextArea): number {
  let rowCount = 1;
  let usedWidthEm = 0;
  for (const [offset, word] of words.slice(start).entries()) {
    const widthEm = estimateWidthEm(word.text) + (word.separator ? SPACE_WIDTH_EM : 0);
    if (offset > 0 && usedWidthEm + widthEm > area.rowWidthEm) {
      rowCount += 1;
      usedWidthEm = 0;
    }
    // A word that is wider than a row breaks onto further rows.
    rowCount += Math.max(0, Math.ceil(widthEm / area.rowWidthEm) - 1);
    if (offset > 0 && rowCount > area.rowCount) return start + offset;
    usedWidthEm = word.separator.includes("\n") ? Infinity : usedWidthEm + widthEm;
  }
  return words.length;
}

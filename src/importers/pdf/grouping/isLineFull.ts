import { UNSPACED_CHARACTER } from "../../lines/characters";
import { endsSentence } from "../characters";
import { getSizeRatio, getWidth, MAX_LABEL_WIDTH, sharesColumn } from "../geometry";
import type { Line } from "../types";

// Distances are in multiples of the font size.
const MIN_SPARE_WIDTH = 1.5;
const MAX_COLUMN_STEP = 3;
const MIN_WIDE_COLUMN_WIDTH = 32;

const MAX_SIZE_RATIO = 1.4;

/** This many lines on either side show where a column ends. */
const WINDOW_LINE_COUNT = 5;

function findColumnNeighbors(lines: readonly Line[], index: number, line: Line): Line[] {
  const neighbors = [line];
  for (let step = -1; step <= 1; step += 2) {
    let previous = line;
    for (let distance = 1; distance <= WINDOW_LINE_COUNT; distance += 1) {
      const other = lines[index + step * distance];
      if (
        !other ||
        !sharesColumn(line, other) ||
        getSizeRatio(line.fontSize, other.fontSize) > MAX_SIZE_RATIO
      )
        break;
      if (Math.abs(other.baseline - previous.baseline) > line.fontSize * MAX_COLUMN_STEP) break;
      neighbors.push(other);
      previous = other;
    }
  }
  return neighbors;
}

/** Among short, complete sentences the longest one says nothing about the column. */
function areSeparateSentences(lines: readonly Line[], columnLeft: number): boolean {
  return lines.every(({ text, left }) => endsSentence(text) && Math.abs(left - columnLeft) < 1);
}

function estimateFirstWordWidth(line: Line): number {
  if (UNSPACED_CHARACTER.test(line.text.charAt(0))) return line.fontSize;
  return (getWidth(line) * `${line.text} `.indexOf(" ")) / line.text.length;
}

/** True when `lines[index]` wrapped, because the next line's first word did not fit its column. */
export function isLineFull(lines: readonly Line[], index: number): boolean {
  const line = lines[index];
  if (!line) return false;
  const neighbors = findColumnNeighbors(lines, index, line);
  const isLabel = neighbors.length === 1 && getWidth(line) < line.fontSize * MAX_LABEL_WIDTH;
  if (isLabel) return false;
  const columnRight = neighbors.reduce((maxRight, { right }) => Math.max(maxRight, right), 0);
  const isNarrow = columnRight - line.left < line.fontSize * MIN_WIDE_COLUMN_WIDTH;
  if (isNarrow && areSeparateSentences(neighbors, line.left)) return false;
  const spareWidth = columnRight - line.right - line.fontSize * MIN_SPARE_WIDTH;
  if (spareWidth <= 0) return true;
  // The first word of the next page is not known here, so a word of average width stands in.
  const next = lines[index + 1];
  return spareWidth < (next ? estimateFirstWordWidth(next) : line.fontSize * 2.5);
}

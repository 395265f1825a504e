import { countWords } from "./characters";
import { getCenter, getWidth } from "./geometry";
import { findListMarker, hasDotLeader } from "./linePatterns";
import type { Cell, Line } from "./types";

// Distances are in multiples of the font size.
const ALIGNMENT_TOLERANCE = 0.2;
const MAX_ROW_DISTANCE = 6;
const MIN_OBVIOUS_GAP = 2;

/** A second cell of this many words is a definition or a list item, which reads as prose. */
const MIN_PROSE_WORD_COUNT = 6;
const NEIGHBOR_OFFSETS = [-1, 1, -2, 2, -3, 3];

function getGaps({ cells, fontSize }: Line): number[] {
  return cells.slice(1).map((cell, index) => (cell.left - (cells[index]?.right ?? 0)) / fontSize);
}

function hasTabularCells(line: Line): boolean {
  const [first, second] = line.cells;
  if (!first || !second) return false;
  if (line.cells.length > 2) return true;
  const isLabel =
    first.text.endsWith(":") || findListMarker(line.text)?.length === first.text.length + 1;
  return !isLabel && countWords(second.text) < MIN_PROSE_WORD_COUNT;
}

/** Loosely justified prose has a gap after every word, all of the same width. */
function isLooselyJustified(line: Line): boolean {
  const gaps = getGaps(line);
  const isMostlyWords =
    line.cells.filter(({ text }) => /\d/.test(text)).length < line.cells.length / 2;
  return isMostlyWords && Math.max(...gaps) < MIN_OBVIOUS_GAP;
}

function countAlignedCells(line: Line, other: Line): number {
  const tolerance = line.fontSize * ALIGNMENT_TOLERANCE;
  const isAligned = (cell: Cell, otherCell: Cell): boolean =>
    Math.abs(cell.left - otherCell.left) < tolerance ||
    Math.abs(getCenter(cell) - getCenter(otherCell)) < tolerance ||
    (Math.abs(cell.right - otherCell.right) < tolerance &&
      getWidth(cell) < line.fontSize * 6 &&
      /\d/.test(cell.text));
  const otherCells = other.cells.slice(1);
  return line.cells
    .slice(1)
    .filter((cell) => otherCells.some((otherCell) => isAligned(cell, otherCell))).length;
}

/** True when `lines[index]` is a contents entry, or has cells that line up with a nearby row's. */
export function isTableRow(lines: readonly Line[], index: number): boolean {
  const line = lines[index];
  if (!line) return false;
  if (hasDotLeader(line.text)) return true;
  if (!hasTabularCells(line)) return false;
  const cellCount = line.cells.length;
  const minAlignedCount = isLooselyJustified(line) ? Math.max(2, cellCount - 1) : 1;
  return NEIGHBOR_OFFSETS.some((offset) => {
    const other = lines[index + offset];
    if (!other || Math.abs(other.baseline - line.baseline) > line.fontSize * MAX_ROW_DISTANCE)
      return false;
    const alignedCount = countAlignedCells(line, other);
    return (
      alignedCount >= Math.max(minAlignedCount, (Math.min(cellCount, other.cells.length) - 1) / 2)
    );
  });
}

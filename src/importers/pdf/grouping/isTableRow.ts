import { countWords } from "../../countWords";
import { getCenter, getWidth } from "../geometry";
import type { Cell, Line } from "../types";
import { continuesSentence } from "./continuesParagraph";
import { findListMarker } from "./linePatterns";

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
  const [first, second, third] = line.cells;
  if (!first || !second) return false;
  const marker = findListMarker(line.text);
  if (third) {
    const isBulletedDefinition =
      marker?.isUnambiguous &&
      line.cells.length === 3 &&
      countWords(third.text) >= MIN_PROSE_WORD_COUNT;
    return !isBulletedDefinition;
  }
  const isListMarker = marker?.length === first.text.length + 1;
  const isSectionNumber =
    /^(?:\d+|[A-Z])(?:\.\d+)*\.?$/.test(first.text) &&
    second.left - first.right < line.fontSize * MIN_OBVIOUS_GAP;
  const isLabel = first.text.endsWith(":") || isListMarker || isSectionNumber;
  return !isLabel && countWords(second.text) < MIN_PROSE_WORD_COUNT;
}

/** Loosely justified prose and OCR layers have gaps between words that pass for narrow gutters. */
function isLooselyJustified(line: Line): boolean {
  const gaps = getGaps(line);
  const isMostlyWords =
    line.cells.filter(({ text }) => /\d/.test(text)).length < line.cells.length / 2;
  const minGap = Math.min(...gaps);
  const isEven =
    gaps.length >= 3 && gaps.filter((gap) => gap - minGap < 0.05).length > gaps.length / 2;
  const isNarrow = gaps.filter((gap) => gap >= MIN_OBVIOUS_GAP).length < gaps.length / 2;
  return isMostlyWords && (isEven || isNarrow);
}

/** True for a gap that no word space explains, unless it follows a term or a list marker. */
export function hasGutter(line: Line): boolean {
  return (
    hasTabularCells(line) &&
    !isLooselyJustified(line) &&
    Math.max(...getGaps(line)) >= MIN_OBVIOUS_GAP
  );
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

/** True when `line` ends flush with the prose above it, and a sentence runs into or out of it. */
function isMidParagraph(previous: Line | undefined, line: Line, next: Line | undefined): boolean {
  const maxOffset = line.fontSize / 2;
  if (previous?.cells.length !== 1 || Math.abs(previous.right - line.right) >= maxOffset)
    return false;
  const isNextFlush =
    next !== undefined &&
    Math.abs(next.left - line.left) < maxOffset &&
    Math.abs(next.right - line.right) < maxOffset;
  return (
    continuesSentence(previous, line) ||
    (isNextFlush && !hasGutter(next) && continuesSentence(line, next))
  );
}

/**
 * True when `lines[index]` has cells that match those of a nearby line, or of `previousRow`: the
 * first line of the row directly before it, which is further up when its cells wrap.
 */
export function isTableRow(lines: readonly Line[], index: number, previousRow?: Line): boolean {
  const line = lines[index];
  if (!line || !hasTabularCells(line)) return false;
  if (isMidParagraph(lines[index - 1], line, lines[index + 1])) return false;
  const gapCount = line.cells.length - 1;
  if (previousRow && countAlignedCells(line, previousRow) >= Math.max(2, gapCount - 1)) return true;
  const isLoose = isLooselyJustified(line);
  return NEIGHBOR_OFFSETS.some((offset) => {
    const other = lines[index + offset];
    if (!other || Math.abs(other.baseline - line.baseline) > line.fontSize * MAX_ROW_DISTANCE)
      return false;
    const alignedCount = countAlignedCells(line, other);
    if (isLoose) return alignedCount >= Math.max(2, gapCount);
    // A header is often centred over cells that are not.
    return (
      alignedCount >= 1 || (gapCount >= 2 && other.cells.length >= 3 && !isLooselyJustified(other))
    );
  });
}

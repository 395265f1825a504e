import { estimateWidthEm } from "@/domain/pacing";

import type { Span } from "./splitSpans";

/** Bounds the share of spare width that a column of long text takes from the others. */
const MAX_DEMAND_WORD_COUNT = 12;
/** `estimateWidthEm` is an upper bound, and a rare broken word is better than losing the grid. */
const TYPICAL_WIDTH_FRACTION = 0.88;

interface TableMetrics {
  readonly tableWidth: number;
  readonly emWidth: number;
  /** Horizontal space of a cell that its text cannot use. */
  readonly cellPadding: number;
}

/**
 * Gives each column the width of its longest word and shares the rest by amount of text. Returns
 * null when the columns cannot stand side by side without breaking words.
 */
export function getColumnWidths(
  rows: readonly (readonly Span[])[],
  { tableWidth, emWidth, cellPadding }: TableMetrics,
): number[] | null {
  const columnCount = Math.max(...rows.map((cells) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, columnIndex) => {
    const cellWords = rows.map((cells) => cells[columnIndex]?.words ?? []);
    const wordWidths = cellWords
      .flat()
      .map((word) => estimateWidthEm(word.text) * TYPICAL_WIDTH_FRACTION * emWidth);
    const wordCount = Math.max(1, ...cellWords.map((words) => words.length));
    return {
      minWidth: Math.max(0, ...wordWidths) + cellPadding,
      demand: Math.min(wordCount, MAX_DEMAND_WORD_COUNT),
    };
  });

  const spareWidth = columns.reduce((width, column) => width - column.minWidth, tableWidth);
  if (spareWidth < 0) return null;
  const totalDemand = columns.reduce((sum, column) => sum + column.demand, 0);
  return columns.map((column) => column.minWidth + (spareWidth * column.demand) / totalDemand);
}

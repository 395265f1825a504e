import { joinWords, type PageBlock } from "@/domain/document";
import { estimateWidthEm } from "@/domain/pacing";

import { type Span, splitSpans } from "./splitSpans";

/** Bounds the share of spare width that a column of long text takes from the others. */
const MAX_DEMAND_WORD_COUNT = 12;
/** `estimateWidthEm` is an upper bound, and a rare broken word is better than losing the grid. */
const TYPICAL_WIDTH_FRACTION = 0.88;
/** Wrapped columns are multiples of this width, so that the cells of successive lines align. */
const WRAPPED_STEP_PERCENTAGE = 25;
/** The width that each word adds to a wrapped column, so that long text gets a wide one. */
const WRAPPED_WORD_WIDTH_EM = 2;

interface TableMetrics {
  readonly tableWidth: number;
  readonly emWidth: number;
  /** Horizontal space of a cell that its text cannot use. */
  readonly cellPadding: number;
}

interface TableLayout {
  /** True when each row takes several lines of cells. */
  readonly isWrapped: boolean;
  /** The width of each column, as a percentage of the table's. */
  readonly columnPercentages: readonly number[];
}

/**
 * Gives each column the width of its longest word and shares the rest by amount of text. Columns
 * that cannot stand side by side without breaking words wrap onto several lines.
 */
export function getTableLayout(
  rows: readonly (readonly Span[])[],
  { tableWidth, emWidth, cellPadding }: TableMetrics,
): TableLayout {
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
  if (spareWidth < 0) {
    const columnPercentages = columns.map(({ minWidth, demand }) => {
      const width = Math.max(minWidth, demand * WRAPPED_WORD_WIDTH_EM * emWidth);
      const stepCount = Math.ceil(((width / tableWidth) * 100) / WRAPPED_STEP_PERCENTAGE);
      return Math.min(100, stepCount * WRAPPED_STEP_PERCENTAGE);
    });
    return { isWrapped: true, columnPercentages };
  }
  const totalDemand = columns.reduce((sum, column) => sum + column.demand, 0);
  const columnPercentages = columns.map(
    ({ minWidth, demand }) => ((minWidth + (spareWidth * demand) / totalDemand) / tableWidth) * 100,
  );
  return { isWrapped: false, columnPercentages };
}

/**
 * Returns the text of `header` above each cell of `row`. A row with another number of cells gets no
 * labels, because a merged or missing cell would put its values under the wrong ones.
 */
export function getCellLabels(row: PageBlock, header: PageBlock): string[] {
  if (row.startWordIndex === header.startWordIndex || row.isContinuation) return [];
  const labels = splitSpans(header, "\t").map(({ words }) => joinWords(words));
  return labels.length === splitSpans(row, "\t").length ? labels : [];
}

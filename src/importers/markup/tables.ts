import { getText, type MarkupElement } from "./tree";

const MAX_DATA_CELL_LENGTH = 1500;

/** Whether a row only positions running text, which then reads better as ordinary blocks. */
export function isLayoutRow(cells: readonly MarkupElement[]): boolean {
  if (cells.length <= 1) return true;
  return cells.some((cell) => getText(cell, MAX_DATA_CELL_LENGTH).length > MAX_DATA_CELL_LENGTH);
}

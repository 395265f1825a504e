import type { Box, LineGroup } from "../types";
import { continuesSentence } from "./continuesParagraph";
import { isWrappedProse } from "./createGroupJoiner";
import { getLastLine } from "./lineGroups";

/** Longer text beside other text is a column of the page, not a cell. */
const MAX_CELL_LINE_COUNT = 8;

/** A header is at most this many times its font size above its table. */
const MAX_HEADER_STEP = 4;

function getBox(groups: readonly LineGroup[]): Box {
  const lines = groups.flatMap((group) => group.lines);
  return {
    left: Math.min(...lines.map(({ left }) => left)),
    right: Math.max(...lines.map(({ right }) => right)),
    top: Math.min(...lines.map(({ baseline, fontSize }) => baseline - fontSize)),
    bottom: Math.max(...lines.map(({ baseline }) => baseline)),
  };
}

function canBeCell({ kind, lines }: LineGroup): boolean {
  return (
    kind !== "figure" &&
    kind !== "note" &&
    kind !== "listItem" &&
    lines.length <= MAX_CELL_LINE_COUNT
  );
}

function isBeside(row: readonly LineGroup[], group: LineGroup): boolean {
  const previous = row[row.length - 1];
  if (!previous || group.lines[0].left < getLastLine(previous).right) return false;
  if (!canBeCell(previous) || !canBeCell(group)) return false;
  if (
    isWrappedProse(previous) &&
    previous.isLastLineFull &&
    continuesSentence(getLastLine(previous), group.lines[0])
  )
    return false;
  const rowBox = getBox(row);
  const box = getBox([group]);
  return box.left >= rowBox.right && box.top < rowBox.bottom && box.bottom > rowBox.top;
}

function isTabular(row: readonly LineGroup[] | undefined): boolean {
  return row !== undefined && (row.length > 1 || row[0]?.kind === "tableRow");
}

function isHeader({ kind, lines }: LineGroup, nextRow: readonly LineGroup[] | undefined): boolean {
  const [line] = lines;
  if (
    kind === "listItem" ||
    lines.length > 1 ||
    line.cells.length < 2 ||
    !nextRow ||
    !isTabular(nextRow)
  )
    return false;
  const step = (getBox(nextRow).top - line.baseline) / line.fontSize;
  return step > 0 && step < MAX_HEADER_STEP && !/^[\dA-Z.]+$/.test(line.cells[0]?.text ?? "");
}

/** Makes table rows of cells that wrap, which the content stream draws one whole cell at a time. */
export function mergeTableCells(groups: readonly LineGroup[]): LineGroup[] {
  const rows: [LineGroup, ...LineGroup[]][] = [];
  for (const group of groups) {
    const row = rows[rows.length - 1];
    if (row && isBeside(row, group)) row.push(group);
    else rows.push([group]);
  }
  return rows.flatMap((row, index): LineGroup[] => {
    const [first, ...others] = row;
    // Two blocks side by side, with no row near them, are the ends of two short columns.
    const isInTable = row.length > 2 || isTabular(rows[index - 1]) || isTabular(rows[index + 1]);
    const isRow = row.length > 1 ? isInTable : isHeader(first, rows[index + 1]);
    if (!isRow) return row;
    return [
      {
        ...first,
        kind: "tableRow",
        lines: [...first.lines, ...others.flatMap(({ lines }) => lines)],
      },
    ];
  });
}

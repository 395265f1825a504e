import type { Line } from "../types";
import { createLineFromCells } from "./createLine";

const MIN_NUMBERED_LINE_COUNT = 15;

/** Removes the count that manuscripts and court papers print in the margin beside every line. */
export function removeLineNumbers(lines: readonly Line[]): readonly Line[] {
  const numberedLines = lines.filter(
    ({ cells }) => cells.length <= 3 && /^\d{1,4}$/.test(cells[0]?.text ?? ""),
  );
  if (numberedLines.length < Math.max(MIN_NUMBERED_LINE_COUNT, lines.length * 0.4)) return lines;
  const numbers = numberedLines.map(({ text }) => parseInt(text, 10));
  const stepCount = numbers.filter((number, index) => number - 1 === numbers[index - 1]).length;
  // The rows of a numbered table have further cells, where prose has one.
  const tabularCount = numberedLines.filter(({ cells }) => cells.length === 3).length;
  if (stepCount < numbers.length * 0.9 || tabularCount > numbers.length / 4) return lines;
  const numbered = new Set(numberedLines);
  return lines.flatMap((line) => {
    if (!numbered.has(line)) return [line];
    return line.cells.length > 1 ? [createLineFromCells(line.cells.slice(1), line)] : [];
  });
}

import { endsSentence } from "../characters";
import { sharesColumn } from "../geometry";
import type { Line } from "../types";
import { createLineFromCells } from "./createLine";

const MIN_NUMBERED_LINE_COUNT = 15;

/** Fewer numbers suffice when this many interrupt a sentence, as those of a list or a table do not. */
const MIN_INTERRUPTION_COUNT = 2;
const MIN_PROSE_LINE_LENGTH = 45;

/** Every line is numbered, or every fifth. */
const NUMBER_STEPS = [1, 5];

function countsUp(numberedLines: readonly Line[], minShare: number): boolean {
  const numbers = numberedLines.map(({ text }) => parseInt(text, 10));
  const countSteps = (step: number): number =>
    numbers.filter((number, index) => number - step === numbers[index - 1]).length;
  return NUMBER_STEPS.some((step) => countSteps(step) >= (numbers.length - 1) * minShare);
}

/** Returns the lines that start with a number in the leftmost column of numbers. */
function findNumberedLines(lines: readonly Line[]): Line[] {
  const candidates = lines.filter(({ cells }) => /^\d{1,4}$/.test(cells[0]?.text ?? ""));
  const [leftmost] = [...candidates].sort((first, second) => first.left - second.left);
  const column = leftmost?.cells[0];
  return candidates.filter(({ cells: [cell] }) => cell && column && sharesColumn(cell, column));
}

/** True when the text after the number of `line` goes on with the sentence in `previous`. */
function interruptsSentence(
  previous: Line | undefined,
  { cells: [, cell], isMonospace }: Line,
): boolean {
  const previousCell = previous?.cells[previous.cells.length - 1];
  if (!cell || !previousCell || isMonospace || cell.left > previousCell.left + 1) return false;
  const { text } = previousCell;
  return text.length >= MIN_PROSE_LINE_LENGTH && !endsSentence(text) && /^\p{Ll}/u.test(cell.text);
}

/** Removes the count that manuscripts and court papers print in the margin beside their lines. */
export function removeLineNumbers(lines: readonly Line[]): readonly Line[] {
  const numberedLines = findNumberedLines(lines);
  if (numberedLines.length < MIN_INTERRUPTION_COUNT) return lines;
  // The rows of a numbered table have further cells, where prose has one.
  const tabularCount = numberedLines.filter(({ cells }) => cells.length > 2).length;
  if (tabularCount > numberedLines.length / 4) return lines;

  const numbered = new Set(numberedLines);
  const loneNumberCount = numberedLines.filter(({ cells }) => cells.length === 1).length;
  const isDense =
    numberedLines.length >= Math.max(MIN_NUMBERED_LINE_COUNT, lines.length * 0.4) ||
    loneNumberCount >= MIN_NUMBERED_LINE_COUNT;
  const interruptionCount = lines.filter(
    (line, index) => numbered.has(line) && interruptsSentence(lines[index - 1], line),
  ).length;
  const areLineNumbers =
    interruptionCount >= MIN_INTERRUPTION_COUNT
      ? countsUp(numberedLines, 0.5)
      : isDense && countsUp(numberedLines, 0.9);
  if (!areLineNumbers) return lines;
  return lines.flatMap((line) => {
    if (!numbered.has(line)) return [line];
    return line.cells.length > 1 ? [createLineFromCells(line.cells.slice(1), line)] : [];
  });
}

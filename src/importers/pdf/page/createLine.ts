import { RTL_LETTER } from "../characters";
import { isSameSize } from "../geometry";
import type { Cell, Line, Span } from "../types";
import { formatExponents } from "./formatExponents";
import { joinSpanTexts } from "./joinSpanTexts";

// Distances are in multiples of the font size.

const MIN_CELL_GAP = 0.9;

const MAX_STACKED_OFFSET = 0.6;
const MAX_OVERPRINT_OFFSET = 0.12;
const MIN_STACKED_WORD_SHIFT = 0.8;

const LETTER = /\p{L}/u;

/** Letters and signs that old symbol fonts draw as a bullet. */
const SYMBOL_FONT_BULLET = /^[!"§¨Øüùlnqv]$/;

/** Sorts by position, unless the only steps back are to stacked accents and indices. */
function sortSpans(spans: readonly Span[], isRtlPage: boolean): readonly Span[] {
  const isInOrder = spans.every((span, index) => {
    const previousLeft = spans[index - 1]?.left ?? -Infinity;
    const isStacked =
      !isRtlPage &&
      span.right > previousLeft + 1 &&
      previousLeft - span.left <= span.fontSize * MAX_STACKED_OFFSET;
    return span.left >= previousLeft || isStacked;
  });
  return isInOrder ? spans : [...spans].sort((first, second) => first.left - second.left);
}

/** Reverses each run of spans that reads against the page's direction. */
function orderBidirectionally(spans: readonly Span[], isRtlPage: boolean): readonly Span[] {
  if (!spans.some(({ text }) => RTL_LETTER.test(text)))
    return isRtlPage ? [...spans].reverse() : spans;
  const isOpposed = ({ text }: Span): boolean =>
    RTL_LETTER.test(text) ? !isRtlPage : isRtlPage && /[A-Za-z0-9]/.test(text);
  const ordered: Span[] = [];
  let runStartIndex = 0;
  for (const span of spans) {
    if (isOpposed(span)) ordered.splice(runStartIndex, 0, span);
    else runStartIndex = ordered.push(span);
  }
  return ordered;
}

/** True when `span` repeats `previous` almost in place, which imitates a bold font or a shadow. */
function isOverprint(previous: Span, span: Span): boolean {
  const maxOffset = span.fontSize * MAX_OVERPRINT_OFFSET;
  return (
    Math.abs(span.left - previous.left) < maxOffset &&
    Math.abs(span.baseline - previous.baseline) < maxOffset * 2 &&
    span.text.trim() === previous.text.trim()
  );
}

/** True for the two lines of a table cell, set above and below the baseline of its neighbours. */
function areStackedWords(previous: Span | undefined, span: Span, main: Span): boolean {
  return (
    previous !== undefined &&
    Math.abs(span.baseline - previous.baseline) >= main.fontSize * MIN_STACKED_WORD_SHIFT &&
    isSameSize(span.fontSize, main.fontSize) &&
    isSameSize(previous.fontSize, main.fontSize)
  );
}

function tidyText(text: string): string {
  return (text.includes("  ") ? text.replace(/ {2,}/g, " ") : text).trim();
}

/** Right-to-left text draws "(" with the glyph of ")", and some producers report the glyph. */
function unmirrorBrackets(text: string): string {
  if (!RTL_LETTER.test(text)) return text;
  return text
    .replace(/(^| )\)(?=[^\s.,:;،])/g, "$1(")
    .replace(/(?<=[^\s(])\((?=$|[\s.,:;،])/g, ")");
}

function createCells(spans: readonly Span[], main: Span): Cell[] {
  const cells: { text: string; left: number; right: number }[] = [];
  let previous: Span | undefined;
  const texts = formatExponents(spans, main);
  spans.forEach((span, index) => {
    if (previous && isOverprint(previous, span)) return;
    const text = texts[index] ?? "";
    const cell = cells[cells.length - 1];
    const gap = cell
      ? (Math.max(span.left, cell.left) - Math.min(span.right, cell.right)) / main.fontSize
      : Infinity;
    if (cell && gap < MIN_CELL_GAP) {
      cell.text = areStackedWords(previous, span, main)
        ? `${cell.text} ${text}`
        : joinSpanTexts(cell.text, text, gap);
      cell.left = Math.min(cell.left, span.left);
      cell.right = Math.max(cell.right, span.right);
    } else {
      cells.push({ text, left: span.left, right: span.right });
    }
    previous = span;
  });
  for (const cell of cells) cell.text = unmirrorBrackets(tidyText(cell.text));
  const [firstCell] = cells;
  if (firstCell && cells.length === 2 && SYMBOL_FONT_BULLET.test(firstCell.text))
    firstCell.text = "•";
  return cells;
}

/** Prose says more about a line's size than inline code does, and code more than symbols. */
function getRank({ text, isMonospace }: Span): number {
  if (!LETTER.test(text)) return 0;
  return isMonospace ? 1 : 2;
}

/** Numbers, symbols and bullets are often set in another font than the words around them. */
function isIncidental({ text }: Span): boolean {
  return text.trim().length <= 2;
}

/** Returns the span that sets the line's size: the largest with letters, and then the longest. */
function findMainSpan(spans: readonly Span[]): Span {
  return spans.reduce((main, span) => {
    const rankDifference = getRank(span) - getRank(main);
    if (rankDifference !== 0) return rankDifference > 0 ? span : main;
    if (!isSameSize(span.fontSize, main.fontSize))
      return span.fontSize > main.fontSize ? span : main;
    return span.text.length > main.text.length ? span : main;
  });
}

/** Creates a line from `cells`, with the typography of `style`. */
export function createLineFromCells(
  cells: readonly Cell[],
  style: Omit<Line, "text" | "cells" | "left" | "right">,
): Line {
  let left = Infinity;
  let right = -Infinity;
  for (const cell of cells) {
    left = Math.min(left, cell.left);
    right = Math.max(right, cell.right);
  }
  const { pageIndex, baseline, fontSize, isBold, startsBold, isMonospace } = style;
  const text = cells.map((cell) => cell.text).join(" ");
  return {
    text,
    left,
    right,
    baseline,
    fontSize,
    isBold,
    startsBold,
    isMonospace,
    pageIndex,
    cells,
  };
}

/** Joins the spans of one baseline, of which there is at least one, in reading order. */
export function createLine(spans: readonly Span[], pageIndex: number, isRtlPage: boolean): Line {
  const main = findMainSpan(spans);
  const orderedSpans =
    spans.length === 1 ? spans : orderBidirectionally(sortSpans(spans, isRtlPage), isRtlPage);

  return createLineFromCells(createCells(orderedSpans, main), {
    pageIndex,
    baseline: main.baseline,
    fontSize: main.fontSize,
    isBold: main.isBold && spans.every((span) => span.isBold || isIncidental(span)),
    startsBold: orderedSpans[0]?.isBold === true,
    isMonospace:
      spans.some((span) => span.isMonospace) &&
      spans.every((span) => span.isMonospace || (span !== main && isIncidental(span))),
  });
}

import { addToTally, findMode } from "../tally";
import type { Extent, Span } from "../types";

// In multiples of the font size of the body text.
const MAX_NOTE_SIZE = 0.95;
const MIN_NOTE_GAP = 0.5;
const MAX_BASELINE_SHIFT = 0.6;

const WORD = /\p{L}{2}/u;
const NOTE_NUMBER = /^\d{1,3} ?$/;

function isSmallAndBeside(span: Span, extent: Extent, fontSize: number): boolean {
  const gap = Math.max(span.left - extent.right, extent.left - span.right);
  return span.fontSize <= fontSize * MAX_NOTE_SIZE && gap >= fontSize * MIN_NOTE_GAP;
}

/** True when `span` is the raised number that opens the text in `next`. */
function isNoteNumber(span: Span, next: Span | undefined): boolean {
  return (
    next !== undefined &&
    next.fontSize > span.fontSize &&
    next.baseline > span.baseline &&
    Math.abs(next.left - span.right) < next.fontSize * MIN_NOTE_GAP &&
    NOTE_NUMBER.test(span.text)
  );
}

/** A numbered note can be pushed away from its line by the notes above it. */
function couldStartNote(span: Span, index: number, spans: readonly Span[]): boolean {
  const previous = spans[index - 1];
  if (!previous) return false;
  if (span.left - previous.right >= span.fontSize && isNoteNumber(span, spans[index + 1]))
    return true;
  return (
    isSmallAndBeside(span, previous, previous.fontSize) &&
    Math.abs(span.baseline - previous.baseline) <= previous.fontSize * MAX_BASELINE_SHIFT &&
    WORD.test(span.text)
  );
}

function measureBodyText(spans: readonly Span[]): Extent & { fontSize: number } {
  const sizeTally = new Map<number, number>();
  for (const { fontSize, text } of spans) addToTally(sizeTally, fontSize, text.length);
  const body = { fontSize: findMode(sizeTally) ?? 0, left: Infinity, right: -Infinity };
  // The top line can be a running header that extends over the margin.
  const topBaseline = spans.reduce((top, { baseline }) => Math.min(top, baseline), Infinity);
  for (const { fontSize, baseline, left, right } of spans) {
    if (fontSize !== body.fontSize || baseline - topBaseline < fontSize * MAX_BASELINE_SHIFT)
      continue;
    body.left = Math.min(body.left, left);
    body.right = Math.max(body.right, right);
  }
  return body;
}

/** TeX draws a margin note right after the line beside it. This moves such notes to the page's end. */
export function deferMarginNotes(spans: readonly Span[]): readonly Span[] {
  if (!spans.some(couldStartNote)) return spans;
  const body = measureBodyText(spans);
  const bodySpans: Span[] = [];
  const noteSpans: Span[] = [];
  let isInNote = false;
  spans.forEach((span, index) => {
    isInNote =
      isSmallAndBeside(span, body, body.fontSize) &&
      (isInNote || couldStartNote(span, index, spans));
    (isInNote ? noteSpans : bodySpans).push(span);
  });
  return bodySpans.concat(noteSpans);
}

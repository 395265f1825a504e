import { addToTally, findMode } from "../tally";
import type { Extent, Span } from "../types";

// In multiples of the font size of the body text.
const MAX_NOTE_SIZE = 0.95;
const MIN_NOTE_GAP = 0.5;
const MAX_BASELINE_SHIFT = 0.6;

const WORD = /\p{L}{2}/u;

function isSmallAndBeside(span: Span, extent: Extent, fontSize: number): boolean {
  const gap = Math.max(span.left - extent.right, extent.left - span.right);
  return span.fontSize <= fontSize * MAX_NOTE_SIZE && gap >= fontSize * MIN_NOTE_GAP;
}

function couldStartNote(span: Span, previous: Span | undefined): boolean {
  return (
    previous !== undefined &&
    isSmallAndBeside(span, previous, previous.fontSize) &&
    Math.abs(span.baseline - previous.baseline) <= previous.fontSize * MAX_BASELINE_SHIFT
  );
}

function measureBodyText(spans: readonly Span[]): Extent & { fontSize: number } {
  const sizeTally = new Map<number, number>();
  for (const { fontSize, text } of spans) addToTally(sizeTally, fontSize, text.length);
  const body = { fontSize: findMode(sizeTally) ?? 0, left: Infinity, right: -Infinity };
  for (const { fontSize, left, right } of spans) {
    if (fontSize !== body.fontSize) continue;
    body.left = Math.min(body.left, left);
    body.right = Math.max(body.right, right);
  }
  return body;
}

/** TeX draws a margin note right after the line beside it. This moves such notes to the page's end. */
export function deferMarginNotes(spans: readonly Span[]): readonly Span[] {
  if (!spans.some((span, index) => couldStartNote(span, spans[index - 1]))) return spans;
  const body = measureBodyText(spans);
  const bodySpans: Span[] = [];
  const noteSpans: Span[] = [];
  let isInNote = false;
  spans.forEach((span, index) => {
    isInNote =
      isSmallAndBeside(span, body, body.fontSize) &&
      (isInNote || (couldStartNote(span, spans[index - 1]) && WORD.test(span.text)));
    (isInNote ? noteSpans : bodySpans).push(span);
  });
  return bodySpans.concat(noteSpans);
}

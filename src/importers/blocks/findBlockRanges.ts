import type { BlockStyle } from "./BlockList";
import { findSplitOffset } from "./splitLongText";

const MAX_VERSE_LINE_LENGTH = 100;
const MIN_WRAPPED_LINE_LENGTH = 58;
const VERSE: BlockStyle = { kind: "verse" };

interface BlockRange {
  readonly start: number;
  readonly end: number;
  readonly style: BlockStyle;
}

/** Divides the raw `text` of one source block at its line breaks, and where it is too long. */
export function findBlockRanges(style: BlockStyle, text: string): BlockRange[] {
  const isProse = style.kind === "paragraph" || style.kind === "quotation";
  const hasLineBreak = isProse && text.trim().includes("\n");
  const ranges = hasLineBreak ? splitAtLines(style, text) : [{ start: 0, end: text.length, style }];
  return ranges.flatMap((range) => splitLongRange(range, text));
}

/** Short lines are verse. Long lines are paragraphs, unless a converter broke them mid-sentence. */
function splitAtLines(style: BlockStyle, text: string): BlockRange[] {
  const lines = text.split("\n");
  const isWrapped = (index: number): boolean =>
    (lines[index]?.trim().length ?? 0) >= MIN_WRAPPED_LINE_LENGTH &&
    /^\s*\p{Ll}/u.test(lines[index + 1] ?? "");
  const isVerse = lines.every(
    (line, index) => line.trim().length <= MAX_VERSE_LINE_LENGTH && !isWrapped(index),
  );
  if (isVerse) return [{ start: 0, end: text.length, style: VERSE }];

  const ranges: BlockRange[] = [];
  let start = 0;
  let end = 0;
  lines.forEach((line, index) => {
    end = Math.min(text.length, end + line.length + 1);
    if (isWrapped(index)) return;
    ranges.push({ start, end, style });
    start = end;
  });
  return ranges;
}

function splitLongRange(range: BlockRange, text: string): BlockRange[] {
  const ranges: BlockRange[] = [];
  const boundedText = text.slice(0, range.end);
  for (let { start } = range; ;) {
    const end = findSplitOffset(boundedText, start);
    ranges.push({ start, end, style: range.style });
    if (end === range.end) return ranges;
    start = end;
  }
}

import { endsMidSentence } from "../characters";
import { getWidth, isSameSize, MIN_INDENT } from "../geometry";
import type { Line, LineGroup } from "../types";
import { getLastLine } from "./lineGroups";

// Distances are in multiples of the font size.
const MAX_FLUSH_OFFSET = 0.2;
const MIN_RAGGED_OFFSET = 0.1;
const MIN_PROSE_WIDTH = 25;

const RECENT_LINE_COUNT = 3;
const MIN_NEARLY_FULL_SHARE = 0.8;
const MAX_DISPLACED_PITCH_RATIO = 1.4;

const WORD_ENDING = /\p{L},?$/u;
const INNER_SENTENCE_END = /\p{Ll}[.!?] \p{Lu}/u;

/** Most words of up to three letters, such as articles and prepositions, cannot end a list item. */
const SHORT_WORD_ENDING = /(?: |\. \p{Lu})\p{Ll}{1,3}$/u;
const OPENING_QUOTE = /^[“„«‘]/;

export function isFlushRight(previous: Line, line: Line): boolean {
  return Math.abs(line.right - previous.right) < line.fontSize * MAX_FLUSH_OFFSET;
}

function isProseWidth(line: Line): boolean {
  return getWidth(line) >= line.fontSize * MIN_PROSE_WIDTH;
}

/** True when the last line of `group` is about as long as the one before it. */
function isNearlyFull(group: LineGroup): boolean {
  const earlier = group.lines[group.lines.length - 2];
  return (
    earlier !== undefined &&
    isProseWidth(earlier) &&
    getWidth(getLastLine(group)) >= getWidth(earlier) * MIN_NEARLY_FULL_SHARE
  );
}

/** Justified lines start at one of two positions, and right-aligned lines at any. */
export function continuesRightAlignedText(group: LineGroup, line: Line): boolean {
  const lines = [...group.lines.slice(-RECENT_LINE_COUNT), line];
  if (!isNearlyFull(group) || !lines.every((other) => isFlushRight(other, line))) return false;
  const minOffset = line.fontSize * MIN_RAGGED_OFFSET;
  const distinctLines = lines.filter(({ left }, index) =>
    lines.slice(0, index).every((other) => Math.abs(other.left - left) > minOffset),
  );
  return distinctLines.length > 2;
}

/** True when prose stops a word or two early in mid-sentence, as text pasted with its breaks does. */
export function isWrappedByHand(group: LineGroup): boolean {
  const ending = getLastLine(group).text.slice(-6);
  if (!isNearlyFull(group) || !WORD_ENDING.test(ending)) return false;
  return (
    SHORT_WORD_ENDING.test(ending) ||
    group.lines.slice(-RECENT_LINE_COUNT).some(({ text }) => INNER_SENTENCE_END.test(text))
  );
}

/** True when a tall symbol or the frame of a link has pushed `line` down in mid-sentence. */
export function isDisplacedLine(group: LineGroup, line: Line, pitchRatio: number): boolean {
  const previous = getLastLine(group);
  if (pitchRatio >= MAX_DISPLACED_PITCH_RATIO || !group.isLastLineFull) return false;
  if (!isProseWidth(previous) || !isSameSize(previous.fontSize, line.fontSize)) return false;
  const indent = (line.left - previous.left) / line.fontSize;
  const isHanging = group.kind === "listItem" && group.lines.length === 1;
  if (isHanging)
    return indent >= MIN_INDENT && (endsMidSentence(previous.text) || previous.text.endsWith(","));
  const isMidSentence =
    SHORT_WORD_ENDING.test(previous.text) ||
    (endsMidSentence(previous.text) && OPENING_QUOTE.test(line.text));
  return isMidSentence && Math.abs(indent) < MIN_INDENT;
}

import { MAX_BLOCK_LENGTH } from "../blocks/splitLongText";
import { forEachInBatches, type ParseContext } from "../parseContext";
import { isChapterLabel, isRuleLine } from "./headings";
import { endsSentence, getInitialCase, type Line } from "./lines";
import { parseListItem } from "./listItems";

const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 200;
/** Verse lines are shorter than this, so a longer line without a full stop was wrapped. */
const MIN_PROSE_WIDTH = 58;
const MIN_WRAPPED_LINE_SHARE = 0.1;
const MAX_SAMPLED_LINE_COUNT = 2000;
/** Text from a PDF has proportional letters, so its full lines differ in length. */
const FULL_LINE_RATIO = 0.8;
const MAX_STANZA_LOOKAHEAD = 12;
const UNSPACED_CHARACTER = /[\u2e80-\u9fff\uff00-\uffef]/;
const ATTACHED_DASH = /[^\s-](-{1,2}|—)$/;

/** Joins the lines that a hard wrap broke, so that each result is a paragraph or a real line. */
export async function unwrapLines(lines: readonly Line[], context: ParseContext): Promise<Line[]> {
  const wrapWidth = estimateWrapWidth(lines);
  const unwrappedLines: Line[] = [];
  let isInStanza = false;
  await forEachInBatches(lines, context, (line, index) => {
    if (index === 0 || line.precedingBlankCount > 0) isInStanza = isStanza(lines, index, wrapWidth);
    const previousLine = lines[index - 1];
    if (isInStanza && previousLine) isInStanza = !continuesInLowerCase(previousLine, line);
    const paragraph = unwrappedLines.at(-1);
    const isContinuation =
      paragraph &&
      previousLine &&
      !isInStanza &&
      (paragraph.text.length < MAX_BLOCK_LENGTH / 2 || !endsSentence(previousLine.text)) &&
      paragraph.text.length < MAX_BLOCK_LENGTH &&
      isWrappedBreak(previousLine, line, wrapWidth);
    if (!isContinuation) {
      unwrappedLines.push(line);
      return;
    }
    unwrappedLines[unwrappedLines.length - 1] = {
      ...paragraph,
      text: paragraph.text + getJoiner(previousLine.text, line.text) + line.text,
      width: paragraph.width + line.width,
    };
  });
  return unwrappedLines;
}

/** Returns the column at which the text is wrapped, or Infinity when it is not. */
function estimateWrapWidth(lines: readonly Line[]): number {
  const step = Math.ceil(lines.length / MAX_SAMPLED_LINE_COUNT);
  const widths: number[] = [];
  for (let index = 0; index < lines.length; index += step) {
    const line = lines[index];
    const nextLine = lines[index + 1];
    if (line && nextLine && breaksMidSentence(line, nextLine)) widths.push(line.width);
  }
  if (widths.length < (lines.length / step) * MIN_WRAPPED_LINE_SHARE) return Infinity;
  return widths.sort((a, b) => a - b)[Math.floor(widths.length * 0.75)] ?? Infinity;
}

function breaksMidSentence(line: Line, nextLine: Line): boolean {
  if (nextLine.precedingBlankCount > 0 || endsSentence(line.text)) return false;
  if (line.width < MIN_WRAP_WIDTH || line.width > MAX_WRAP_WIDTH) return false;
  const initialCase = getInitialCase(nextLine.text);
  const isProse = initialCase === null ? line.width >= MIN_PROSE_WIDTH : initialCase === "lower";
  return isProse && !parseListItem(nextLine.text);
}

function continuesInLowerCase(line: Line, nextLine: Line): boolean {
  return getInitialCase(nextLine.text) === "lower" && breaksMidSentence(line, nextLine);
}

function isWrappedBreak(line: Line, nextLine: Line, wrapWidth: number): boolean {
  if (nextLine.precedingBlankCount > 0 || isRuleLine(line.text) || isRuleLine(nextLine.text)) {
    return false;
  }
  if (line.text.includes("\t") && nextLine.text.includes("\t")) return false;
  if (parseListItem(nextLine.text)) return false;
  if (continuesInLowerCase(line, nextLine)) return true;
  const startsParagraph =
    nextLine.indentWidth > line.indentWidth
      ? !parseListItem(line.text)
      : isChapterLabel(nextLine.text);
  if (startsParagraph && (endsSentence(line.text) || /[:：]$/.test(line.text))) return false;
  return isFullLine(line, nextLine, wrapWidth) && line.width <= wrapWidth * 1.5;
}

/** Whether the first word of `nextLine` would not have fitted on `line`. */
function isFullLine(line: Line, nextLine: Line, wrapWidth: number): boolean {
  const spaceIndex = nextLine.text.indexOf(" ");
  const wordWidth = spaceIndex < 0 ? nextLine.text.length : spaceIndex;
  const isUnspaced = UNSPACED_CHARACTER.test(nextLine.text.charAt(0));
  const filledWidth = line.width + (isUnspaced ? 2 : Math.min(wordWidth, 20) + 1);
  return filledWidth >= wrapWidth * FULL_LINE_RATIO;
}

/** Whether the lines from `start` to the next blank line are capitalised, and ragged or indented. */
function isStanza(lines: readonly Line[], start: number, wrapWidth: number): boolean {
  let isSetAsVerse = false;
  for (let index = start; index < start + MAX_STANZA_LOOKAHEAD; index += 1) {
    const line = lines[index];
    const nextLine = lines[index + 1];
    if (!line || getInitialCase(line.text) !== "upper") return false;
    if (!nextLine || nextLine.precedingBlankCount > 0) return isSetAsVerse;
    isSetAsVerse ||= nextLine.indentWidth > 0 || !isFullLine(line, nextLine, wrapWidth);
  }
  return isSetAsVerse;
}

function getJoiner(text: string, nextText: string): string {
  const isUnspaced =
    UNSPACED_CHARACTER.test(text.slice(-1)) || UNSPACED_CHARACTER.test(nextText.charAt(0));
  return isUnspaced || ATTACHED_DASH.test(text.slice(-3)) ? "" : " ";
}

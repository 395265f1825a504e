import { MAX_BLOCK_LENGTH } from "../blocks/splitLongText";
import { UNSPACED_CHARACTER } from "../lines/characters";
import { createLineJoiner, type LineJoiner } from "../lines/createLineJoiner";
import { forEachInBatches, type ParseContext } from "../parseContext";
import { isChapterLabel, isRuleLine } from "./headings";
import { endsSentence, getInitialCase, type Line } from "./lines";

const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 200;
/** Verse lines are shorter than this, so a longer line without a full stop was wrapped. */
const MIN_PROSE_WIDTH = 58;
const MIN_WRAPPED_LINE_SHARE = 0.1;
const MAX_SAMPLED_LINE_COUNT = 2000;
/** Text from a PDF has proportional letters, so its full lines differ in length. */
const FULL_LINE_RATIO = 0.8;
const MAX_STANZA_LOOKAHEAD = 12;
const VOCABULARY_BATCH_SIZE = 256;
const MIN_PUNCTUATED_LINE_SHARE = 0.25;
const PUNCTUATION = /[.,!?，。、،।]/;

type LinePair = readonly [Line, Line];

/** Joins the lines that a hard wrap broke, so that each result is a paragraph or a real line. */
export async function unwrapLines(
  lines: readonly Line[],
  context: ParseContext,
): Promise<readonly Line[]> {
  const samples = sampleLinePairs(lines);
  // Jotted notes have lower-case lines without full stops too, but no punctuation inside them.
  const punctuatedCount = samples.filter((pair) => pair.some(isPunctuated)).length;
  if (punctuatedCount <= samples.length * MIN_PUNCTUATED_LINE_SHARE) return lines;

  const wrapWidth = estimateWrapWidth(samples);
  const joiner = await prepareLineJoiner(lines, context);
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
      hasRoom(paragraph, previousLine) &&
      !startsListItem(line, previousLine, paragraph) &&
      isWrappedBreak(previousLine, line, wrapWidth);
    if (!isContinuation) {
      unwrappedLines.push(line);
      return;
    }
    const { trimCount, separator } = joiner.getJoint(previousLine.text, line.text);
    const start = trimCount > 0 ? paragraph.text.slice(0, -trimCount) : paragraph.text;
    unwrappedLines[unwrappedLines.length - 1] = {
      ...paragraph,
      text: start + separator + line.text,
      width: paragraph.width + line.width,
    };
  });
  return unwrappedLines;
}

function sampleLinePairs(lines: readonly Line[]): LinePair[] {
  const step = Math.ceil(lines.length / MAX_SAMPLED_LINE_COUNT);
  const pairs: LinePair[] = [];
  for (let index = 0; index < lines.length; index += step) {
    const [line, nextLine] = lines.slice(index, index + 2);
    if (line && nextLine) pairs.push([line, nextLine]);
  }
  return pairs;
}

function isPunctuated({ text }: Line): boolean {
  return PUNCTUATION.test(text.slice(0, MAX_WRAP_WIDTH));
}

/** Returns the column at which the text is wrapped, or Infinity when it is not. */
function estimateWrapWidth(samples: readonly LinePair[]): number {
  const widths = samples.filter((pair) => breaksMidSentence(...pair)).map(([line]) => line.width);
  if (widths.length < samples.length * MIN_WRAPPED_LINE_SHARE) return Infinity;
  return widths.sort((a, b) => a - b)[Math.floor(widths.length * 0.75)] ?? Infinity;
}

/** Collecting the vocabulary is slow, and only a hyphen at the end of a line needs it. */
async function prepareLineJoiner(
  lines: readonly Line[],
  context: ParseContext,
): Promise<LineJoiner> {
  const joiner = createLineJoiner();
  let hasEndHyphen = false;
  await forEachInBatches(lines, context, ({ text }) => {
    hasEndHyphen ||= text.endsWith("-") && !text.endsWith("--");
  });
  for (let start = 0; hasEndHyphen && start < lines.length; start += VOCABULARY_BATCH_SIZE) {
    const batch = lines.slice(start, start + VOCABULARY_BATCH_SIZE);
    joiner.addLines(batch.filter(({ width }) => width <= MAX_WRAP_WIDTH));
    await context.yieldPoint();
  }
  return joiner;
}

/** A paragraph that grows too long for one block ends at a sentence end where it can. */
function hasRoom(paragraph: Line, lastLine: Line): boolean {
  const { length } = paragraph.text;
  return (
    length < MAX_BLOCK_LENGTH / 2 || (length < MAX_BLOCK_LENGTH && !endsSentence(lastLine.text))
  );
}

/** A wrap can also put the "12." of "…in chapter 12. Then…" at the start of a line. */
function startsListItem(line: Line, previousLine: Line, paragraph: Line): boolean {
  if (!line.listItem) return false;
  const isMidSentence = !paragraph.listItem && /[\p{L},]$/u.test(previousLine.text.slice(-1));
  return !isMidSentence || !/^(?!1\D)\d/.test(line.text);
}

function breaksMidSentence(line: Line, nextLine: Line): boolean {
  if (nextLine.precedingBlankCount > 0 || endsSentence(line.text)) return false;
  if (line.width < MIN_WRAP_WIDTH || line.width > MAX_WRAP_WIDTH) return false;
  const initialCase = getInitialCase(nextLine.text);
  const isProse = initialCase === null ? line.width >= MIN_PROSE_WIDTH : initialCase === "lower";
  return isProse && !nextLine.listItem;
}

function continuesInLowerCase(line: Line, nextLine: Line): boolean {
  return getInitialCase(nextLine.text) === "lower" && breaksMidSentence(line, nextLine);
}

function isWrappedBreak(line: Line, nextLine: Line, wrapWidth: number): boolean {
  if (nextLine.precedingBlankCount > 0 || isRuleLine(line.text) || isRuleLine(nextLine.text)) {
    return false;
  }
  if (line.text.includes("\t") && nextLine.text.includes("\t")) return false;
  if (continuesInLowerCase(line, nextLine)) return true;
  const startsParagraph =
    nextLine.indentWidth > line.indentWidth ? !line.listItem : isChapterLabel(nextLine.text);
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

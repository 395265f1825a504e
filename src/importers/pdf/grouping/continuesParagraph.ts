import { startsLowercase } from "../../lines/characters";
import { endsMidSentence, endsSentence } from "../characters";
import {
  getCenter,
  getSizeRatio,
  getWidth,
  isNextLine,
  MAX_LABEL_WIDTH,
  MIN_INDENT,
} from "../geometry";
import type { BodyStyle, Line, LineGroup } from "../types";
import {
  continuesRightAlignedText,
  isDisplacedLine,
  isFlushRight,
  isWrappedByHand,
} from "./irregularWraps";
import { getLastLine } from "./lineGroups";
import { findListMarker, isCaption } from "./linePatterns";

// Steps between baselines, in multiples of the font size. The parts of a fraction or of a large
// bracket lie between the two.
const MIN_FORMULA_STEP = -1.5;
const MIN_LINE_STEP = 0.8;
const MIN_PARAGRAPH_SPACING = 0.16;

// Widths are in multiples of the font size too.
const MAX_FORMULA_GAP = 2;
const MAX_ALIGNMENT_OFFSET = 0.03;
const MAX_OUTDENT = 5;

// The limits are looser where a sentence evidently goes on.
const MAX_PITCH_RATIO = 1.2;
const MAX_MID_SENTENCE_PITCH_RATIO = 1.9;
const MAX_SIZE_RATIO = 1.12;
const MAX_MID_SENTENCE_SIZE_RATIO = 1.25;

/** True when the sentence of `previous` evidently goes on in `line`. */
export function continuesSentence(previous: Line, line: Line): boolean {
  return startsLowercase(line.text) && !endsSentence(previous.text);
}

function getIndent(previous: Line, line: Line): number {
  return (line.left - previous.left) / line.fontSize;
}

function isCentered(previous: Line, line: Line): boolean {
  return Math.abs(getCenter(line) - getCenter(previous)) < line.fontSize * 0.2;
}

function startsListItem(group: LineGroup, line: Line): boolean {
  const marker = findListMarker(line.text);
  if (!marker) return false;
  if (marker.isUnambiguous || !group.isLastLineFull) return true;
  if (group.kind === "listItem")
    return (
      getIndent(group.lines[0], line) < MIN_INDENT ||
      (endsSentence(getLastLine(group).text) && line.cells.length > 1)
    );
  const { text } = getLastLine(group);
  const isHanging =
    group.lines.length === 1 &&
    getIndent(group.lines[0], line) >= MIN_INDENT &&
    !text.endsWith(":");
  return !isHanging && (endsSentence(text) || /(?:;|[;,] (?:and|or))$/.test(text));
}

/** True when `line` puts a new term in front of the column in which `previous` was set. */
function startsGlossaryEntry(previous: Line, line: Line): boolean {
  const [, definition] = line.cells;
  const column = previous.cells[1] ?? previous;
  return (
    definition !== undefined &&
    line.cells.length === 2 &&
    Math.abs(definition.left - column.left) < 1
  );
}

/** True for one bold line that is too short to have wrapped, or that a new sentence follows. */
function isBoldLabel({ lines }: LineGroup, next: Line): boolean {
  const [line] = lines;
  if (lines.length > 1 || !line.isBold || next.isBold) return false;
  const startsSentence = !next.startsBold && /^\p{Lu}/u.test(next.text);
  return startsSentence || getWidth(line) < line.fontSize * MAX_LABEL_WIDTH;
}

/** True when a bold title ends at `line`, or one begins there. */
function crossesBoldTitle(group: LineGroup, line: Line): boolean {
  const previous = getLastLine(group);
  const isNextTerm = line.startsBold && !previous.isBold && group.lines[0].startsBold;
  if (isNextTerm && endsSentence(previous.text)) return true;
  if (previous.isBold === line.isBold) return false;
  if (line.isBold) return endsSentence(previous.text) || getIndent(previous, line) < -MAX_OUTDENT;
  return !group.isLastLineFull && group.lines[0].isBold;
}

function matchesIndentation(group: LineGroup, line: Line): boolean {
  const previous = getLastLine(group);
  // A first line may be indented or, in a list or a bibliography, outdented.
  if (group.lines.length === 1 || Math.abs(getIndent(previous, line)) < MIN_INDENT) return true;
  if (isFlushRight(previous, line) && endsMidSentence(previous.text)) return true;
  if (continuesRightAlignedText(group, line)) return true;
  return isCentered(previous, line) && !endsSentence(previous.text);
}

/** True when the sentence that `line` starts wraps to `next`, which is further to the left. */
function isIndentedFirstLine(
  previous: Line,
  line: Line,
  next: Line | undefined,
  body: BodyStyle,
): boolean {
  if (!next || !isNextLine(line, next, body) || isCentered(line, next)) return false;
  // Right-aligned lines start anywhere, whereas indented text has only two starting positions.
  const isAligned = [line, next].some(
    (other) => Math.abs(getIndent(previous, other)) < MAX_ALIGNMENT_OFFSET,
  );
  if (!isAligned) return false;
  const indent = getIndent(next, line);
  const isWrapped = continuesSentence(line, next) || endsMidSentence(line.text);
  return indent >= MIN_INDENT && indent <= MAX_OUTDENT && isWrapped && !findListMarker(next.text);
}

/** True when `line` is further below `group` than its last two lines and the body's are apart. */
function followsParagraphSpacing(group: LineGroup, line: Line, body: BodyStyle): boolean {
  const previous = getLastLine(group);
  const earlier = group.lines[group.lines.length - 2] ?? previous;
  const pitch = Math.max(previous.baseline - earlier.baseline, body.getLinePitch(line.fontSize));
  return line.baseline - previous.baseline - pitch >= line.fontSize * MIN_PARAGRAPH_SPACING;
}

/** Titles are broken by hand, well before the end of the column. */
function continuesTitle(previous: Line, line: Line, body: BodyStyle): boolean {
  const isTitle = line.fontSize >= body.minHeadingSize || (previous.isBold && line.isBold);
  const isAligned = getIndent(previous, line) > -MIN_INDENT || isCentered(previous, line);
  return isTitle && isAligned && !/^\d+\.\d/.test(line.text);
}

/** True when `line` belongs to `group`, the text directly before it on the same page. */
export function continuesParagraph(
  group: LineGroup,
  line: Line,
  next: Line | undefined,
  body: BodyStyle,
): boolean {
  const previous = getLastLine(group);
  const fontSize = Math.max(line.fontSize, previous.fontSize);
  const step = line.baseline - previous.baseline;
  if (step < fontSize * MIN_FORMULA_STEP || startsListItem(group, line)) return false;
  if (step < fontSize * MIN_LINE_STEP) {
    return (
      line.left - previous.right < fontSize * MAX_FORMULA_GAP && line.right > group.lines[0].left
    );
  }
  if (line.left > previous.right || startsGlossaryEntry(previous, line)) return false;
  if (isBoldLabel(group, line)) return false;

  const pitchRatio = step / body.getLinePitch(fontSize);
  const sizeRatio = getSizeRatio(line.fontSize, previous.fontSize);
  const isMidSentence = continuesSentence(previous, line);
  if (pitchRatio > MAX_PITCH_RATIO && isDisplacedLine(group, line, pitchRatio)) return true;
  if (isMidSentence && group.isLastLineFull && sizeRatio < MAX_MID_SENTENCE_SIZE_RATIO) {
    // A formula can push lines apart, but a gap under a caption is where the interrupted text resumes.
    const isStrict = getIndent(previous, line) >= MIN_INDENT || isCaption(group.lines[0].text);
    return pitchRatio < (isStrict ? MAX_PITCH_RATIO : MAX_MID_SENTENCE_PITCH_RATIO);
  }
  if (pitchRatio > MAX_PITCH_RATIO || sizeRatio > MAX_SIZE_RATIO) return false;
  if (crossesBoldTitle(group, line) || !matchesIndentation(group, line)) return false;
  if (endsSentence(previous.text)) {
    if (!group.isLastLineFull || isCaption(line.text)) return false;
    if (continuesRightAlignedText(group, line)) return true;
    return (
      !isIndentedFirstLine(previous, line, next, body) &&
      !followsParagraphSpacing(group, line, body)
    );
  }
  if (group.isLastLineFull || isMidSentence || continuesTitle(previous, line, body)) return true;
  return isWrappedByHand(group);
}

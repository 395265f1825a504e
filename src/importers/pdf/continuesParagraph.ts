import { endsSentence, startsLowercase, UNSPACED_CHARACTER } from "./characters";
import { getCenter, getLastLine, getWidth, isSameSize, sharesColumn } from "./geometry";
import { findListMarker, isCaption } from "./linePatterns";
import type { BodyStyle, Line, LineGroup } from "./types";

// Distances are in multiples of the font size.
const MIN_INDENT = 0.6;
const MIN_SPARE_WIDTH = 1.5;
const MAX_COLUMN_STEP = 3;

// Line distances are in multiples of the usual pitch.
const MAX_PITCH_RATIO = 1.2;
const MAX_MID_SENTENCE_PITCH_RATIO = 1.9;

/** Lines on either side that are taken to show where the column ends. */
const COLUMN_WINDOW = 5;

/** Returns where the column of `lines[index]` ends, judged by the lines directly around it. */
export function findColumnRight(lines: readonly Line[], index: number): number {
  const line = lines[index];
  if (!line) return 0;
  let columnRight = line.right;
  for (let step = -1; step <= 1; step += 2) {
    let previous = line;
    for (let distance = 1; distance <= COLUMN_WINDOW; distance += 1) {
      const other = lines[index + step * distance];
      if (!other || !sharesColumn(line, other) || !isSameSize(line.fontSize, other.fontSize)) break;
      if (Math.abs(other.baseline - previous.baseline) > line.fontSize * MAX_COLUMN_STEP) break;
      columnRight = Math.max(columnRight, other.right);
      previous = other;
    }
  }
  return columnRight;
}

/** True when the first word of `next` would not have fitted after `line`. */
export function isLineFull(line: Line, columnRight: number, next: Line | undefined): boolean {
  const spareWidth = columnRight - line.right - line.fontSize * MIN_SPARE_WIDTH;
  if (spareWidth <= 0) return true;
  if (!next || UNSPACED_CHARACTER.test(next.text.charAt(0))) return spareWidth < line.fontSize;
  const firstWordLength = `${next.text} `.indexOf(" ");
  return spareWidth < (getWidth(next) * firstWordLength) / next.text.length;
}

/** True when the sentence of `previous` evidently goes on in `line`. */
export function continuesSentence(previous: Line, line: Line): boolean {
  return startsLowercase(line.text) && !endsSentence(previous.text);
}

function startsListItem(group: LineGroup, line: Line): boolean {
  const marker = findListMarker(line.text);
  if (!marker) return false;
  if (marker.isUnambiguous) return true;
  const { text } = getLastLine(group);
  const isSibling =
    group.kind === "listItem" && line.left < group.lines[0].left + line.fontSize * MIN_INDENT;
  return (
    isSibling || !group.isLastLineFull || endsSentence(text) || /(?:;|[;,] (?:and|or))$/.test(text)
  );
}

/** True when the start of `line` fits the indentation of the paragraph so far. */
function matchesIndentation(group: LineGroup, line: Line): boolean {
  const previous = getLastLine(group);
  const indent = (line.left - previous.left) / line.fontSize;
  if (Math.abs(indent) < MIN_INDENT) return true;
  const isCentered = Math.abs(getCenter(line) - getCenter(previous)) < line.fontSize * 0.2;
  if (isCentered && !endsSentence(previous.text)) return true;
  if (group.lines.length > 1) return false;
  // The second line may be outdented after a first-line indent, or indented when it hangs.
  return (
    indent < 0 ||
    group.kind === "listItem" ||
    previous.cells.length > 1 ||
    !endsSentence(previous.text)
  );
}

/** True when `line` belongs to `group`, the text directly before it on the same page. */
export function continuesParagraph(group: LineGroup, line: Line, body: BodyStyle): boolean {
  const previous = getLastLine(group);
  const step = line.baseline - previous.baseline;
  const fontSize = Math.max(line.fontSize, previous.fontSize);
  if (step < -fontSize * 1.5 || startsListItem(group, line)) return false;
  // The parts of a fraction or of a large bracket are less than a line apart.
  if (step < fontSize * 0.8)
    return line.left - previous.right < fontSize * 2 && line.right > group.lines[0].left;
  if (line.left > previous.right) return false;

  const pitchRatio = step / body.getLinePitch(fontSize);
  const sizeRatio = fontSize / Math.min(line.fontSize, previous.fontSize);
  if (group.isLastLineFull && continuesSentence(previous, line) && sizeRatio < 1.25) {
    const isHangingEntry = line.cells.length > 1 && line.left < previous.left - fontSize * 3;
    const isIndented = line.left > previous.left + fontSize * MIN_INDENT;
    return (
      !isHangingEntry && pitchRatio < (isIndented ? MAX_PITCH_RATIO : MAX_MID_SENTENCE_PITCH_RATIO)
    );
  }
  if (pitchRatio > MAX_PITCH_RATIO || sizeRatio > 1.12) return false;
  if (
    previous.isBold !== line.isBold &&
    (previous.isBold
      ? group.lines.length === 1 && !group.isLastLineFull
      : endsSentence(previous.text))
  )
    return false;
  if (isCaption(line.text) && endsSentence(previous.text)) return false;
  if (!matchesIndentation(group, line)) return false;
  const isDisplayText = fontSize > body.fontSize * 1.15 || (previous.isBold && line.isBold);
  return (
    group.isLastLineFull ||
    continuesSentence(previous, line) ||
    (isDisplayText && !endsSentence(previous.text))
  );
}

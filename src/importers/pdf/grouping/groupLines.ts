import { endsSentence } from "../characters";
import { getWidth, isNextLine, isWithinPitch } from "../geometry";
import type { BodyStyle, GroupKind, Line, LineGroup } from "../types";
import { continuesParagraph } from "./continuesParagraph";
import { findVerseLines } from "./findVerseLines";
import { isHeading } from "./isHeading";
import { isLineFull } from "./isLineFull";
import { isTableRow } from "./isTableRow";
import { getLastLine, isOverlong } from "./lineGroups";
import { findListMarker, hasDotLeader, isFigureCaption } from "./linePatterns";

/** A listing goes on after a blank line or two, which is this many times its font size. */
const MAX_CODE_STEP = 3.2;

/** Returns the kind of group that `lines[index]` would start. */
function classifyLine(
  lines: readonly Line[],
  index: number,
  line: Line,
  previousGroup: LineGroup | undefined,
  body: BodyStyle,
): GroupKind {
  if (hasDotLeader(line.text)) return "tableRow";
  if (line.isMonospace && !body.isMonospace) return "preformatted";
  const previousRow = previousGroup?.kind === "tableRow" ? previousGroup.lines[0] : undefined;
  if (isTableRow(lines, index, previousRow)) return "tableRow";
  if (isFigureCaption(line.text)) return "figure";
  return findListMarker(line.text) ? "listItem" : "paragraph";
}

/** True when `line` is a further line of a cell in the row, or the next cell after such a line. */
function continuesTableRow(
  group: LineGroup,
  line: Line,
  kind: GroupKind,
  body: BodyStyle,
): boolean {
  const [firstLine] = group.lines;
  const [firstCell, secondCell] = firstLine.cells;
  const previous = getLastLine(group);
  if (!firstCell || !secondCell || hasDotLeader(previous.text)) return false;
  const isInRow =
    line.left >= firstCell.right && line.baseline > firstLine.baseline - line.fontSize;
  if (!isInRow || !isWithinPitch(previous, line, body)) return false;
  return kind !== "tableRow" || line.baseline <= previous.baseline;
}

/** True when `line` ends an entry of a table of contents that `group` began. */
function endsContentsEntry(group: LineGroup, line: Line, body: BodyStyle): boolean {
  const previous = getLastLine(group);
  const isWrapped =
    group.lines.length <= 2 &&
    getWidth(previous) > getWidth(line) * 0.75 &&
    !/\d$/.test(previous.text);
  return hasDotLeader(line.text) && isWrapped && isWithinPitch(previous, line, body);
}

/** True when the fixed-pitch `line` is a long identifier or address inside the prose of `group`. */
function isInlineCode(group: LineGroup, line: Line, body: BodyStyle): boolean {
  const previous = getLastLine(group);
  const isInSentence =
    !endsSentence(previous.text) ||
    /https?:$/.test(previous.text) ||
    (endsSentence(line.text) && !previous.text.endsWith(":"));
  const isHangingWord = group.lines.length === 1 && /^\p{L}+[.,;]?$/u.test(line.text);
  const isAligned = line.left <= previous.left + 1 || isHangingWord;
  return group.isLastLineFull && isNextLine(previous, line, body) && isInSentence && isAligned;
}

function continuesGroup(
  group: LineGroup,
  line: Line,
  next: Line | undefined,
  kind: GroupKind,
  body: BodyStyle,
): boolean {
  if (isOverlong(group)) return false;
  if (group.kind === "tableRow") return continuesTableRow(group, line, kind, body);
  if (group.kind === "preformatted") {
    const step = (line.baseline - getLastLine(group).baseline) / line.fontSize;
    return kind === "preformatted" && step > 0 && step < MAX_CODE_STEP;
  }
  if (group.kind === "verse" || kind === "verse")
    return group.kind === kind && isNextLine(getLastLine(group), line, body);
  if (kind === "tableRow") return endsContentsEntry(group, line, body);
  if (kind === "preformatted") return isInlineCode(group, line, body);
  return continuesParagraph(group, line, next, body);
}

/** Groups the body lines of one page, which are in reading order, into classified blocks. */
export function groupLines(lines: readonly Line[], body: BodyStyle): LineGroup[] {
  const groups: LineGroup[] = [];
  const verseLines = findVerseLines(lines, body);
  let group: LineGroup | undefined;
  lines.forEach((line, index) => {
    const kind = verseLines.has(line) ? "verse" : classifyLine(lines, index, line, group, body);
    if (group && continuesGroup(group, line, lines[index + 1], kind, body)) {
      group.lines.push(line);
      if (kind === "tableRow") group.kind = kind;
    } else {
      group = { kind, lines: [line], isLastLineFull: false };
      groups.push(group);
    }
    group.isLastLineFull = isLineFull(lines, index);
  });
  for (const candidate of groups) {
    const isProse = candidate.kind === "paragraph" || candidate.kind === "listItem";
    if (isProse && isHeading(candidate, body)) candidate.kind = "heading";
  }
  return groups;
}

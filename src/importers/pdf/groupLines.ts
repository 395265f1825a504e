import { countWords, endsSentence, startsLowercase } from "./characters";
import { continuesParagraph, findColumnRight, isLineFull } from "./continuesParagraph";
import { getLastLine, isSameSize } from "./geometry";
import { isTableRow } from "./isTableRow";
import { findListMarker, hasDotLeader, isCaption, isFigureCaption } from "./linePatterns";
import type { BodyStyle, GroupKind, Line, LineGroup } from "./types";

const MIN_HEADING_SIZE_RATIO = 1.14;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_HEADING_WORD_COUNT = 20;

/** A listing goes on after a blank line or two, which is this many times its font size. */
const MAX_CODE_STEP = 3.2;

function getOpeningKind(line: Line, isRow: boolean, body: BodyStyle): GroupKind {
  if (line.isMonospace && !body.isMonospace && !hasDotLeader(line.text)) return "preformatted";
  if (isRow) return "tableRow";
  if (isFigureCaption(line.text)) return "figure";
  return findListMarker(line.text) ? "listItem" : "paragraph";
}

/** True when `line` is a further line of a cell in the row, or the next cell after such a line. */
function continuesTableRow(group: LineGroup, line: Line, isRow: boolean, body: BodyStyle): boolean {
  const [firstLine] = group.lines;
  const secondCell = firstLine.cells[1];
  if (!secondCell || line.left < (firstLine.cells[0]?.right ?? 0) || hasDotLeader(firstLine.text))
    return false;
  const step = line.baseline - getLastLine(group).baseline;
  if (
    step > body.getLinePitch(line.fontSize) * 1.1 ||
    line.baseline < firstLine.baseline - line.fontSize
  )
    return false;
  return !isRow || step <= 0;
}

function continuesGroup(group: LineGroup, line: Line, kind: GroupKind, body: BodyStyle): boolean {
  const previous = getLastLine(group);
  if (group.kind === "tableRow") return continuesTableRow(group, line, kind === "tableRow", body);
  if (group.kind === "preformatted") {
    const step = (line.baseline - previous.baseline) / line.fontSize;
    return kind === "preformatted" && step > 0 && step < MAX_CODE_STEP;
  }
  if (kind === "tableRow") return false;
  // A long identifier or address can fill a line of prose.
  const isInlineCode =
    group.isLastLineFull &&
    line.left <= previous.left + 1 &&
    !previous.text.endsWith(":") &&
    line.baseline - previous.baseline < body.getLinePitch(previous.fontSize) * 1.1;
  if (kind === "preformatted")
    return (
      isInlineCode &&
      line.baseline > previous.baseline &&
      (!endsSentence(previous.text) || endsSentence(line.text))
    );
  return continuesParagraph(group, line, body);
}

function isHeading({ lines }: LineGroup, body: BodyStyle): boolean {
  const [{ fontSize }] = lines;
  if (lines.length > MAX_HEADING_LINE_COUNT) return false;
  const isLarge = lines.every((line) => line.fontSize >= body.fontSize * MIN_HEADING_SIZE_RATIO);
  const isBold =
    !body.isBold &&
    lines.every((line) => line.isBold) &&
    (fontSize > body.fontSize || isSameSize(fontSize, body.fontSize));
  if (!isLarge && !isBold) return false;
  const text = lines.map((line) => line.text).join(" ");
  if (countWords(text) > MAX_HEADING_WORD_COUNT || isCaption(text)) return false;
  if (findListMarker(text)?.ordinal === null) return false;
  const hasWord =
    /\p{L}{3}|[\u3040-\u9fff]/u.test(text) ||
    (fontSize >= body.fontSize * 1.5 && /^(?:\d+|[IVX]+)\.?$/.test(text));
  return (
    hasWord &&
    !/[,;]$/.test(text) &&
    (isLarge
      ? !(text.endsWith(".") && countWords(text) > 8)
      : !text.endsWith(".") && !startsLowercase(text))
  );
}

/** Groups the body lines of one page, which are in reading order, into classified blocks. */
export function groupLines(lines: readonly Line[], body: BodyStyle): LineGroup[] {
  const groups: LineGroup[] = [];
  let group: LineGroup | undefined;
  lines.forEach((line, index) => {
    const kind = getOpeningKind(line, isTableRow(lines, index), body);
    if (group && continuesGroup(group, line, kind, body)) {
      group.lines.push(line);
    } else {
      group = { kind, lines: [line], isLastLineFull: false };
      groups.push(group);
    }
    group.isLastLineFull = isLineFull(line, findColumnRight(lines, index), lines[index + 1]);
  });
  for (const candidate of groups) {
    const isProse = candidate.kind === "paragraph" || candidate.kind === "listItem";
    if (isProse && isHeading(candidate, body)) candidate.kind = "heading";
  }
  return groups;
}

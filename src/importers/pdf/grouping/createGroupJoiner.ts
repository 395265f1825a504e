import { countWords } from "../../countWords";
import { endsSentence } from "../characters";
import { getSizeRatio, getWidth, isSameSize, MAX_LABEL_WIDTH, MIN_INDENT } from "../geometry";
import type { BodyStyle, Line, LineGroup } from "../types";
import { continuesSentence } from "./continuesParagraph";
import { isWrappedByHand } from "./irregularWraps";
import { hasGutter } from "./isTableRow";
import { getLastLine, isOverlong } from "./lineGroups";
import { isCaption } from "./linePatterns";

/** A paragraph resumes at most this many pages and groups later, after figures and tables. */
const MAX_PAGE_DISTANCE = 3;
const MAX_SKIPPED_GROUP_COUNT = 150;
const MAX_OPEN_PARAGRAPH_COUNT = 4;

// Distances are in multiples of the font size.
const MIN_SINGLE_LINE_WIDTH = 17;

const MIN_STRAY_LINE_DISTANCE = 2.5;
const MAX_MID_SENTENCE_SIZE_RATIO = 1.14;

/** A paragraph that may go on, and the groups that have come after it. */
interface OpenParagraph {
  readonly group: LineGroup;
  readonly skippedGroups: LineGroup[];
}

function isProse({ kind, lines: [line] }: LineGroup): boolean {
  const isLoose = kind === "paragraph" || kind === "listItem";
  return isLoose && !isCaption(line.text) && !hasGutter(line);
}

function isWide(line: Line, minWidth: number): boolean {
  return getWidth(line) >= line.fontSize * minWidth;
}

export function isWrappedProse(group: LineGroup): boolean {
  return isProse(group) && group.lines.length > 1 && isWide(group.lines[0], MAX_LABEL_WIDTH);
}

function isIndented({ lines: [first, second] }: LineGroup): boolean {
  return second !== undefined && first.left - second.left > first.fontSize * MIN_INDENT;
}

function canStayOpen(group: LineGroup): boolean {
  const line = getLastLine(group);
  const isUnfinished = group.isLastLineFull || !endsSentence(line.text);
  return isProse(group) && isUnfinished && isWide(line, MAX_LABEL_WIDTH) && !isOverlong(group);
}

function startsNewColumn(previous: Line, line: Line): boolean {
  const isBeside =
    line.left > previous.right && line.baseline <= previous.baseline + previous.fontSize;
  return line.pageIndex > previous.pageIndex || isBeside;
}

/** True for what may float between two parts of a paragraph that is set in `fontSize`. */
function isFloat(group: LineGroup, fontSize: number): boolean {
  if (["heading", "preformatted", "verse"].includes(group.kind)) return false;
  return !isProse(group) || !isSameSize(group.lines[0].fontSize, fontSize);
}

/** True for a single line well below or above a page's text: a header that never repeats. */
function isStrayLine({ kind, lines }: LineGroup, previous: Line, next: Line): boolean {
  const [{ pageIndex, baseline }] = lines;
  const distance =
    pageIndex === previous.pageIndex ? baseline - previous.baseline : next.baseline - baseline;
  return (
    kind !== "preformatted" &&
    lines.length === 1 &&
    distance > next.fontSize * MIN_STRAY_LINE_DISTANCE
  );
}

function isTitleOf(group: LineGroup | undefined, line: Line): boolean {
  if (group?.kind !== "heading") return false;
  const { pageIndex, baseline } = getLastLine(group);
  const step = (line.baseline - baseline) / line.fontSize;
  return pageIndex === line.pageIndex && step > 0 && step <= MIN_STRAY_LINE_DISTANCE;
}

/** True when `next` follows a break of column or page, or a figure or table with a caption. */
function followsInterruption({ group, skippedGroups }: OpenParagraph, next: LineGroup): boolean {
  const previous = getLastLine(group);
  const [line] = next.lines;
  const isLabel = next.lines.length === 1 && countWords(line.text) < 4 && !endsSentence(line.text);
  if (skippedGroups.length > 0 && (isLabel || !group.isLastLineFull)) return false;
  if (isTitleOf(skippedGroups[skippedGroups.length - 1], line)) return false;
  const skipsCaption = skippedGroups.some(({ lines }) => isCaption(lines[0].text));
  const skipsOnlyStrayLines =
    line.pageIndex > previous.pageIndex &&
    skippedGroups.length <= 2 &&
    skippedGroups.every((skipped) => isStrayLine(skipped, previous, line));
  if ((skipsCaption || skipsOnlyStrayLines) && continuesSentence(previous, line)) return true;
  const skipsOnlyFloats = skippedGroups.every((skipped) => isFloat(skipped, previous.fontSize));
  return skipsOnlyFloats && (skipsCaption || startsNewColumn(previous, line));
}

function resumesParagraph(open: OpenParagraph, next: LineGroup): boolean {
  if (next.kind !== "paragraph" || !isProse(next) || !followsInterruption(open, next)) return false;
  const { group, skippedGroups } = open;
  const previous = getLastLine(group);
  const [line] = next.lines;
  if (continuesSentence(previous, line)) {
    return getSizeRatio(line.fontSize, previous.fontSize) <= MAX_MID_SENTENCE_SIZE_RATIO;
  }
  // A single line before a table row is another row of that table.
  if (group.lines.length === 1 && skippedGroups[0]?.kind === "tableRow") return false;
  const isWrapped =
    (group.isLastLineFull || isWrappedByHand(group)) &&
    (group.lines.length > 1 || isWide(previous, MIN_SINGLE_LINE_WIDTH));
  const isSameStyle =
    isSameSize(line.fontSize, previous.fontSize) && line.isBold === previous.isBold;
  if (!isWrapped || !isSameStyle || isIndented(next)) return false;
  if (!endsSentence(previous.text)) {
    return isWrappedProse(next) || endsSentence(getLastLine(next).text);
  }
  // After a full stop, only the missing indent shows that the paragraph goes on.
  return skippedGroups.length === 0 && isIndented(group) && isWrappedProse(next);
}

function isStillOpen(
  { group, skippedGroups }: OpenParagraph,
  next: LineGroup,
  body: BodyStyle,
): boolean {
  const { pageIndex, fontSize } = getLastLine(group);
  const [line] = next.lines;
  const isLaterBodyText = line.pageIndex > pageIndex && isSameSize(line.fontSize, body.fontSize);
  if (isWrappedProse(next) && (isSameSize(line.fontSize, fontSize) || isLaterBodyText))
    return false;
  return (
    line.pageIndex - pageIndex < MAX_PAGE_DISTANCE && skippedGroups.length < MAX_SKIPPED_GROUP_COUNT
  );
}

function continuesListing(previous: LineGroup, next: LineGroup): boolean {
  const areListings = previous.kind === "preformatted" && next.kind === "preformatted";
  return (
    areListings &&
    !isOverlong(previous) &&
    next.lines[0].pageIndex > getLastLine(previous).pageIndex
  );
}

export interface GroupJoiner {
  /** The groups so far. A float that interrupts a paragraph comes after the whole paragraph. */
  readonly groups: readonly LineGroup[];
  addGroup(group: LineGroup): void;
}

/** Collects groups in reading order and rejoins paragraphs that a column or a page has split. */
export function createGroupJoiner(body: BodyStyle): GroupJoiner {
  const groups: LineGroup[] = [];
  let openParagraphs: OpenParagraph[] = [];

  function findResumedGroup(next: LineGroup): LineGroup | undefined {
    const previous = groups[groups.length - 1];
    if (previous && continuesListing(previous, next)) return previous;
    const candidates = openParagraphs
      .filter((open) => resumesParagraph(open, next))
      .map(({ group }) => group);
    return candidates.findLast(isWrappedProse) ?? candidates[0];
  }

  function addGroup(next: LineGroup): void {
    const resumed = findResumedGroup(next);
    if (resumed) {
      resumed.lines.push(...next.lines);
      resumed.isLastLineFull = next.isLastLineFull;
      // A side note that goes on in the next column leaves the body's paragraph open.
      openParagraphs = openParagraphs.filter(
        (open) =>
          open.group !== resumed &&
          isStillOpen(open, resumed, body) &&
          getLastLine(open.group).fontSize > next.lines[0].fontSize,
      );
    } else {
      groups.push(next);
      openParagraphs = openParagraphs.filter((open) => isStillOpen(open, next, body));
      for (const open of openParagraphs) open.skippedGroups.push(next);
    }
    const group = resumed ?? next;
    if (!canStayOpen(group)) return;
    openParagraphs = [
      ...openParagraphs.slice(0, MAX_OPEN_PARAGRAPH_COUNT - 1),
      { group, skippedGroups: [] },
    ];
  }

  return { groups, addGroup };
}

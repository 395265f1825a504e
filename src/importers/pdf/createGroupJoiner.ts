import { countWords, endsSentence, startsLowercase } from "./characters";
import { continuesSentence } from "./continuesParagraph";
import { getLastLine, getWidth, isSameSize } from "./geometry";
import { isCaption } from "./linePatterns";
import type { Line, LineGroup } from "./types";

/** A paragraph resumes at most this many pages later, after pages of figures. */
const MAX_PAGE_DISTANCE = 3;

/** A narrower line, in multiples of its font size, is a label rather than wrapped prose. */
const MIN_PROSE_WIDTH = 10;

/** A paragraph that may go on, and the groups that have come after it. */
interface OpenParagraph {
  readonly group: LineGroup;
  readonly skippedGroups: LineGroup[];
}

function isProse({ kind, lines }: LineGroup): boolean {
  return (kind === "paragraph" || kind === "listItem") && !isCaption(lines[0].text);
}

function startsNewColumn(previous: Line, line: Line): boolean {
  const isBeside =
    line.left > previous.right && line.baseline <= previous.baseline + previous.fontSize;
  return line.pageIndex > previous.pageIndex || isBeside;
}

function isIndented({ lines: [first, second] }: LineGroup): boolean {
  return second !== undefined && first.left - second.left > first.fontSize * 0.6;
}

function canStayOpen(group: LineGroup): boolean {
  const line = getLastLine(group);
  return (
    isProse(group) &&
    getWidth(line) >= line.fontSize * MIN_PROSE_WIDTH &&
    (group.isLastLineFull || !endsSentence(line.text))
  );
}

/** True for what floats between two parts of a paragraph set in `fontSize`. */
function isFloat({ kind, lines }: LineGroup, fontSize: number): boolean {
  if (kind === "heading") return false;
  return (
    kind === "figure" ||
    kind === "tableRow" ||
    isCaption(lines[0].text) ||
    (kind !== "preformatted" && !isSameSize(lines[0].fontSize, fontSize))
  );
}

function resumesParagraph({ group, skippedGroups }: OpenParagraph, next: LineGroup): boolean {
  const previous = getLastLine(group);
  const [line] = next.lines;
  if (next.kind !== "paragraph" || !isProse(next)) return false;
  const sizeRatio = line.fontSize / previous.fontSize;
  const isMidSentence = continuesSentence(previous, line);
  if (
    isMidSentence
      ? sizeRatio < 0.88 || sizeRatio > 1.14
      : !isSameSize(line.fontSize, previous.fontSize)
  )
    return false;
  if (
    skippedGroups.length > 0 &&
    next.lines.length === 1 &&
    countWords(line.text) < 4 &&
    !endsSentence(line.text)
  )
    return false;

  const skipsCaption = skippedGroups.some(({ lines }) => isCaption(lines[0].text));
  const skipsOnlyFloats = skippedGroups.every((skipped) => isFloat(skipped, previous.fontSize));
  if (!skipsCaption && !(skipsOnlyFloats && startsNewColumn(previous, line))) return false;
  if (isMidSentence) return group.isLastLineFull || skippedGroups.length === 0;
  if (
    !group.isLastLineFull ||
    !skipsOnlyFloats ||
    isIndented(next) ||
    line.isBold !== previous.isBold
  )
    return false;
  if (!endsSentence(previous.text) || startsLowercase(line.text))
    return line.cells.length !== 2 || startsLowercase(line.text) === false;
  // After a full stop, only the missing indent shows that the paragraph goes on.
  return skippedGroups.length === 0 && isIndented(group) && next.lines.length > 1;
}

function continuesListing(previous: LineGroup | undefined, next: LineGroup): previous is LineGroup {
  return (
    previous?.kind === "preformatted" &&
    next.kind === "preformatted" &&
    next.lines[0].pageIndex > getLastLine(previous).pageIndex
  );
}

export interface GroupJoiner {
  /** The groups so far. A float that interrupts a paragraph comes after the whole paragraph. */
  readonly groups: readonly LineGroup[];
  addGroup(group: LineGroup): void;
}

/** Collects groups in reading order and rejoins paragraphs that a column or a page has split. */
export function createGroupJoiner(): GroupJoiner {
  const groups: LineGroup[] = [];
  let openParagraphs: OpenParagraph[] = [];

  function isStillOpen({ group, skippedGroups }: OpenParagraph, next: LineGroup): boolean {
    const { pageIndex, fontSize } = getLastLine(group);
    const isOtherProse =
      isProse(next) &&
      next.lines.length > 1 &&
      isSameSize(next.lines[0].fontSize, fontSize) &&
      canStayOpen({ ...next, lines: [next.lines[0]], isLastLineFull: true });
    return (
      !isOtherProse &&
      next.lines[0].pageIndex - pageIndex < MAX_PAGE_DISTANCE &&
      skippedGroups.length < 150
    );
  }

  function addGroup(next: LineGroup): void {
    const previous = groups[groups.length - 1];
    const resumed = continuesListing(previous, next)
      ? previous
      : openParagraphs.find((open) => resumesParagraph(open, next))?.group;
    if (resumed) {
      resumed.lines.push(...next.lines);
      resumed.isLastLineFull = next.isLastLineFull;
      openParagraphs = [];
    } else {
      groups.push(next);
      openParagraphs = openParagraphs.filter((open) => isStillOpen(open, next)).slice(0, 3);
      for (const open of openParagraphs) open.skippedGroups.push(next);
    }
    const current = resumed ?? next;
    if (canStayOpen(current)) openParagraphs.push({ group: current, skippedGroups: [] });
  }

  return { groups, addGroup };
}

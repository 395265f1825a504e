import type { SourceBlock, SourcePageStart } from "@/domain/document/source";

import type { LineJoiner } from "../lines/createLineJoiner";
import { normalizeCharacters, normalizeText } from "../normalizeText";
import { getWidth, sharesColumn } from "./geometry";
import { DOT_LEADER, findListMarker, hasDotLeader } from "./grouping/linePatterns";
import type { Cell, Line, LineGroup } from "./types";

const MAX_LIST_LEVEL = 4;
const MAX_CODE_INDENT = 40;

// A nested list is indented by this many times the font size; further right is another column.
const MIN_LIST_INDENT = 0.8;
const MAX_LIST_INDENT = 12;

/** A step of this many times the font size between lines of code is a blank line. */
const MIN_BLANK_LINE_STEP = 1.9;

/** The dots that fill a table cell up to the next one. */
const CELL_LEADER = /(?<=[^. ]) \.(?: ?\.)+$/;

function joinLines(lines: readonly Pick<Line, "text">[], joiner: LineJoiner): string[] {
  return lines.map(({ text }, index) => {
    const next = lines[index + 1]?.text;
    if (next === undefined) return normalizeText(text);
    const { trimCount, separator } = joiner.getJoint(text, next);
    return normalizeText(text.slice(0, text.length - trimCount)) + separator;
  });
}

function formatCode(lines: readonly Line[]): string[] {
  const leftByPage = new Map<number, number>();
  for (const { pageIndex, left } of lines) {
    leftByPage.set(pageIndex, Math.min(left, leftByPage.get(pageIndex) ?? left));
  }
  return lines.map((line, index) => {
    let position = leftByPage.get(line.pageIndex) ?? line.left;
    const characterWidth =
      line.cells.reduce((width, cell) => width + getWidth(cell), 0) / line.text.length ||
      line.fontSize;
    const paddedCells = line.cells.map(({ text, left, right }) => {
      const spaceCount = Math.round((left - position) / characterWidth);
      position = right;
      return " ".repeat(Math.min(MAX_CODE_INDENT, Math.max(0, spaceCount))) + text;
    });
    const next = lines[index + 1];
    const isBeforeBlank =
      next && next.baseline - line.baseline > line.fontSize * MIN_BLANK_LINE_STEP;
    return (
      normalizeCharacters(paddedCells.join("")) + (next ? (isBeforeBlank ? "\n\n" : "\n") : "")
    );
  });
}

function formatTableRow(lines: readonly Line[], joiner: LineJoiner): string {
  if (lines.some(({ text }) => hasDotLeader(text))) {
    return joinLines(lines, joiner).join("").replace(DOT_LEADER, "\t").trim();
  }
  const columns: [Cell, ...Cell[]][] = [];
  for (const line of lines) {
    for (const cell of line.cells) {
      const column =
        line === lines[0] ? undefined : columns.find(([first]) => sharesColumn(first, cell));
      if (column) column.push(cell);
      else columns.push([cell]);
    }
  }
  return columns
    .map((cells) => joinLines(cells, joiner).join("").replace(CELL_LEADER, ""))
    .join("\t");
}

/** Returns the text of each line with its separator or, for a table row, the whole text. */
function formatGroup(
  { kind, lines }: LineGroup,
  markerLength: number,
  joiner: LineJoiner,
): string[] {
  if (kind === "preformatted") return formatCode(lines);
  if (kind === "verse")
    return lines.map(({ text }, index) => normalizeText(text) + (lines[index + 1] ? "\n" : ""));
  if (kind === "tableRow") return [formatTableRow(lines, joiner)];
  const [firstLine, ...otherLines] = lines;
  return joinLines([{ text: firstLine.text.slice(markerLength) }, ...otherLines], joiner);
}

interface BlockWriterOptions {
  readonly joiner: LineJoiner;
  readonly getPageLabel: (pageIndex: number) => string;
  readonly getHeadingLevel: (group: LineGroup) => number;
}

/** Returns a function that turns each group of a document, in order, into its block. */
export function createBlockWriter({
  joiner,
  getPageLabel,
  getHeadingLevel,
}: BlockWriterOptions): (group: LineGroup) => SourceBlock {
  let lastPageIndex = -1;
  let listLefts: number[] = [];

  function getListLevel({ left, fontSize }: Line): number {
    listLefts = listLefts.filter(
      (outerLeft) =>
        outerLeft < left - fontSize * MIN_LIST_INDENT &&
        outerLeft > left - fontSize * MAX_LIST_INDENT,
    );
    return Math.min(MAX_LIST_LEVEL, listLefts.push(left));
  }

  function findPageStarts(lines: readonly Line[], pieces: readonly string[]): SourcePageStart[] {
    const starts: SourcePageStart[] = [];
    let offset = 0;
    pieces.forEach((piece, index) => {
      const pageIndex = lines[index]?.pageIndex ?? lastPageIndex;
      if (pageIndex > lastPageIndex) starts.push({ label: getPageLabel(pageIndex), offset });
      lastPageIndex = Math.max(lastPageIndex, pageIndex);
      offset += piece.length;
    });
    return starts;
  }

  return (group) => {
    const { kind, lines } = group;
    const marker = kind === "listItem" ? findListMarker(lines[0].text) : null;
    const pieces = formatGroup(group, marker?.length ?? 0, joiner);
    const text = pieces.join("");
    const sourcePageStarts = findPageStarts(lines, pieces);
    if (kind === "heading" || kind === "paragraph") listLefts = [];
    return {
      kind,
      text,
      ...(kind === "heading" && { level: getHeadingLevel(group) }),
      ...(kind === "listItem" && { level: getListLevel(lines[0]) }),
      ...(marker?.ordinal && { marker: marker.ordinal }),
      ...(kind === "figure" && text !== "" && { isCaptioned: true }),
      ...(sourcePageStarts.length > 0 && { sourcePageStarts }),
    };
  };
}

import { toSuperscript } from "../../scriptCharacters";
import type { BodyStyle, Line, PageLayout } from "../types";

/** Headers and footers are looked for in this many rows from each edge of a page. */
const MAX_ROW_COUNT = 4;

/** A row is set apart when the next one is this many line pitches away. */
const MIN_SEPARATION = 1.35;

const NUMBER = String.raw`(\d{1,6}|[ivxlc]{1,7})`;
const BARE_PAGE_NUMBER = new RegExp(
  String.raw`^(?:(?:page|p\.|seite|página|pagina|strona|стр\.|страница) ?)?[-–—[(]? ?${NUMBER} ?[-–—\])]?(?: ?(?:/|of|von|de|sur|из) ?\d+)?$`,
  "i",
);

export type Edge = "top" | "bottom";

/** The lines on one baseline near the top or the bottom of a page. */
export interface MarginRow {
  readonly pageIndex: number;
  readonly lines: readonly Line[];
  /** Distance of the baseline from the edge, in points. */
  readonly inset: number;
  readonly insetShare: number;
  readonly fontSize: number;
  readonly text: string;
  readonly cellTexts: readonly string[];
  /** `text` without its numbers and spaces. */
  readonly pattern: string;
  /** The numbers at either end of the row or in a cell of their own. */
  readonly pageNumbers: readonly number[];
  readonly isBarePageNumber: boolean;
  /** True when a gap wider than the line spacing lies between the row and the page's centre. */
  readonly isSetApart: boolean;
  /** True for what could be a heading or a footnote, whose numbers also count up. */
  readonly resemblesContent: boolean;
}

function findPageNumbers(text: string, cellTexts: readonly string[]): number[] {
  const numbers = [
    /^\d{1,6}(?![\d.,)])/.exec(text)?.[0],
    /(?:^|[^\d.,])(\d{1,6})(?: ?(?:\/|of) ?\d+)?$/.exec(text)?.[1],
    ...cellTexts.map((cellText) => BARE_PAGE_NUMBER.exec(cellText)?.[1]),
  ];
  return [...new Set(numbers.map(Number))].filter(Number.isInteger);
}

function isFootnote(text: string, page: PageLayout): boolean {
  if (/^[⁰¹²³⁴-⁹]/.test(text)) return true;
  const marker = /^\d{1,3}(?=\D)/.exec(text)?.[0];
  return (
    marker !== undefined && page.lines.some((line) => line.text.includes(toSuperscript(marker)))
  );
}

function groupByBaseline(lines: readonly Line[]): [Line, ...Line[]][] {
  const rows: [Line, ...Line[]][] = [];
  for (const line of lines) {
    const row = rows[rows.length - 1];
    if (row && Math.abs(line.baseline - row[0].baseline) < line.fontSize / 2) row.push(line);
    else if (rows.length > MAX_ROW_COUNT) break;
    else rows.push([line]);
  }
  return rows;
}

/** Returns the rows nearest to `edge`, outermost first. */
export function findMarginRows(page: PageLayout, edge: Edge, body: BodyStyle): MarginRow[] {
  const getInset = ({ baseline }: Line): number =>
    edge === "top" ? baseline : page.height - baseline;
  const rows = groupByBaseline(
    [...page.lines].sort((first, second) => getInset(first) - getInset(second)),
  );
  const linePitch = body.getLinePitch(body.fontSize);
  // Double spacing leaves no room for a proportionally larger gap.
  const minSeparation = Math.max(
    linePitch * 1.1,
    Math.min(linePitch, body.fontSize * 1.5) * MIN_SEPARATION,
  );
  return rows.slice(0, MAX_ROW_COUNT).map((lines, index) => {
    const inset = getInset(lines[0]);
    const innerLine = rows[index + 1]?.[0];
    const cells = lines
      .flatMap((line) => line.cells)
      .sort((first, second) => first.left - second.left);
    const cellTexts = cells.map((cell) => cell.text);
    const text = cellTexts.join(" ");
    const fontSize = Math.max(...lines.map((line) => line.fontSize));
    const isEmphasized =
      fontSize >= body.minHeadingSize || (lines[0].isBold && fontSize >= body.fontSize);
    return {
      pageIndex: page.pageIndex,
      lines,
      inset,
      insetShare: inset / page.height,
      fontSize,
      text,
      cellTexts,
      pattern: text.replace(/[\d ]+/g, ""),
      pageNumbers: findPageNumbers(text, cellTexts),
      isBarePageNumber: BARE_PAGE_NUMBER.test(text),
      isSetApart: !innerLine || getInset(innerLine) - inset >= minSeparation,
      resemblesContent:
        edge === "top" ? isEmphasized && cells.length === 1 : isFootnote(text, page),
    };
  });
}

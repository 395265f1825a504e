import { findMarginRows, type Edge, type MarginRow } from "./marginRows";
import { addToTally, findMode } from "./tally";
import type { BodyStyle, Line, PageLayout } from "./types";

/** Headers alternate between left and right pages, so a repeat can be two pages away. */
const NEIGHBOR_OFFSETS = [-2, -1, 1, 2];

/** Rows whose insets differ by less than this many points are in the same position. */
const INSET_TOLERANCE = 4;

/** Body text does not reach into this share of the page's height at either edge. */
const OUTER_MARGIN_SHARE = 0.07;
const MAX_INSET_SHARE = 0.3;

/** The margin rows of every page at one edge, by page index. */
type RowsByPage = readonly (readonly MarginRow[])[];

function findNeighbors(row: MarginRow, rowsByPage: RowsByPage): MarginRow[] {
  // Scanned pages shift by about a line.
  const tolerance = row.fontSize * 1.2;
  return NEIGHBOR_OFFSETS.flatMap((offset) => rowsByPage[row.pageIndex + offset] ?? []).filter(
    (neighbor) => Math.abs(neighbor.inset - row.inset) < tolerance,
  );
}

function continuesNumbering(row: MarginRow, neighbor: MarginRow): boolean {
  const pageDistance = neighbor.pageIndex - row.pageIndex;
  return row.pageNumbers.some((number) => neighbor.pageNumbers.includes(number + pageDistance));
}

function isRepeated(row: MarginRow, rowsByPage: RowsByPage): boolean {
  return findNeighbors(row, rowsByPage).some((neighbor) => {
    if (row.text === neighbor.text) return true;
    if (row.resemblesContent) return false;
    return (
      (row.pattern.length >= 8 && row.pattern === neighbor.pattern) ||
      continuesNumbering(row, neighbor)
    );
  });
}

/** Counts the rows within `INSET_TOLERANCE` of an inset. */
function createInsetCounter(rows: readonly MarginRow[]): (inset: number) => number {
  const tally = new Map<number, number>();
  for (const { inset } of rows) addToTally(tally, Math.round(inset / INSET_TOLERANCE));
  return (inset) => {
    const bucket = Math.round(inset / INSET_TOLERANCE);
    return (tally.get(bucket - 1) ?? 0) + (tally.get(bucket) ?? 0) + (tally.get(bucket + 1) ?? 0);
  };
}

/**
 * Returns a test for headers or footers. They are recognised by position: where most rows repeat
 * or count pages, the others are headers too, such as the title of a one-page section.
 */
function createRunningRowTest(
  rowsByPage: RowsByPage,
  repeatedRows: ReadonlySet<MarginRow>,
  body: BodyStyle,
): (row: MarginRow) => boolean {
  const countRows = createInsetCounter(rowsByPage.flat());
  const countRepeatedRows = createInsetCounter([...repeatedRows]);
  const rowCountsByText = new Map<string, number>();
  repeatedRows.forEach(({ text }) => addToTally(rowCountsByText, text));
  const pageCount = rowsByPage.length;
  return (row) => {
    if (row.insetShare > MAX_INSET_SHARE) return false;
    const isLarge = row.fontSize > body.fontSize * 1.25;
    // A slide's title repeats on its continuation slides, but only a header is on most pages.
    if (isLarge)
      return (
        (rowCountsByText.get(row.text) ?? 0) >= Math.max(3, pageCount * 0.6) ||
        (row.isBarePageNumber && repeatedRows.has(row))
      );
    if (row.isBarePageNumber && (row.isSetApart || repeatedRows.has(row))) return true;
    const repeatedCount = countRepeatedRows(row.inset);
    const isCommonPosition = repeatedCount >= pageCount * 0.25 || row.insetShare < 0.12;
    const isRunningPosition = isCommonPosition && repeatedCount >= countRows(row.inset) / 2;
    if (repeatedRows.has(row))
      return isRunningPosition || (row.isSetApart && row.insetShare < OUTER_MARGIN_SHARE);
    return isRunningPosition && repeatedCount >= 3 && row.isSetApart && !row.resemblesContent;
  };
}

/** Returns the running rows at the start of `rows`, which must end at a gap or in the margin. */
function takeRunningRows(
  rows: readonly MarginRow[],
  isRunning: (row: MarginRow) => boolean,
): MarginRow[] {
  const firstBodyIndex = rows.findIndex((row) => !isRunning(row));
  const candidates = firstBodyIndex < 0 ? rows : rows.slice(0, firstBodyIndex);
  const lastIndex = candidates.findLastIndex(
    (row) => row.isSetApart || row.isBarePageNumber || row.insetShare < OUTER_MARGIN_SHARE,
  );
  return candidates.slice(0, lastIndex + 1);
}

async function findRunningRows(
  pages: readonly PageLayout[],
  edge: Edge,
  body: BodyStyle,
  yieldIfDue: () => Promise<void>,
): Promise<MarginRow[]> {
  const rowsByPage: MarginRow[][] = [];
  for (const page of pages) {
    rowsByPage.push(findMarginRows(page, edge, body));
    await yieldIfDue();
  }
  const repeatedRows = new Set<MarginRow>();
  for (const rows of rowsByPage) {
    for (const row of rows) if (isRepeated(row, rowsByPage)) repeatedRows.add(row);
    await yieldIfDue();
  }
  const isRunning = createRunningRowTest(rowsByPage, repeatedRows, body);
  await yieldIfDue();
  return rowsByPage.flatMap((rows) => takeRunningRows(rows, isRunning));
}

/** Returns the number printed on the first page, when most pages agree on one numbering. */
function findFirstPageNumber(rows: readonly MarginRow[], pageCount: number): number {
  const tally = new Map<number, number>();
  for (const { pageNumbers, pageIndex } of rows) {
    for (const number of pageNumbers) addToTally(tally, number - pageIndex);
  }
  const firstNumber = findMode(tally) ?? 1;
  return (tally.get(firstNumber) ?? 0) >= Math.max(2, pageCount / 2) ? firstNumber : 1;
}

export interface PagesWithoutRunningLines {
  readonly pages: PageLayout[];
  /** Zero or less when front matter precedes the page that is numbered 1. */
  readonly firstPageNumber: number;
}

/** Removes running headers, footers and page numbers. `pages` holds every page of the file. */
export async function removeRunningLines(
  pages: readonly PageLayout[],
  body: BodyStyle,
  yieldIfDue: () => Promise<void>,
): Promise<PagesWithoutRunningLines> {
  const headerRows = await findRunningRows(pages, "top", body, yieldIfDue);
  const footerRows = await findRunningRows(pages, "bottom", body, yieldIfDue);
  const rows = headerRows.concat(footerRows);
  const runningLines = new Set<Line>(rows.flatMap(({ lines }) => lines));
  const bodyPages: PageLayout[] = [];
  for (const page of pages) {
    bodyPages.push({ ...page, lines: page.lines.filter((line) => !runningLines.has(line)) });
    await yieldIfDue();
  }
  return { pages: bodyPages, firstPageNumber: findFirstPageNumber(rows, pages.length) };
}

import { forEachInBatches, type ParseContext } from "../../parseContext";
import { addToTally, findMode } from "../tally";
import type { BodyStyle, Line, PageLayout } from "../types";
import { findMarginRows, type Edge, type MarginRow } from "./marginRows";

/** Headers alternate between left and right pages, so a repeat can be two pages away. */
const NEIGHBOR_OFFSETS = [-2, -1, 1, 2];

/** Rows whose insets differ by less than this many points are in the same position. */
const INSET_TOLERANCE = 4;

// Distances from the edge, as shares of the page's height. A browser prints its date and address
// within the first, and body text does not reach into the second.
const PRINT_STAMP_SHARE = 0.035;
const OUTER_MARGIN_SHARE = 0.07;
const MARGIN_SHARE = 0.125;
const MAX_INSET_SHARE = 0.3;

const MAX_RUNNING_SIZE_RATIO = 1.25;
const MIN_TITLE_LENGTH = 8;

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

/** True for a header of two titles, of which the chapter's stays while the section's changes. */
function sharesTitle(row: MarginRow, neighbor: MarginRow): boolean {
  return (
    row.isSetApart &&
    row.insetShare < MARGIN_SHARE &&
    row.cellTexts.length === 2 &&
    row.cellTexts.some(
      (text, index) => text.length >= MIN_TITLE_LENGTH && text === neighbor.cellTexts[index],
    )
  );
}

function isRepeated(row: MarginRow, rowsByPage: RowsByPage): boolean {
  return findNeighbors(row, rowsByPage).some((neighbor) => {
    if (row.text === neighbor.text) return true;
    if (row.resemblesContent) return false;
    return (
      (row.pattern.length >= 8 && row.pattern === neighbor.pattern) ||
      sharesTitle(row, neighbor) ||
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
 * "running": a header or footer if a gap or the margin confirms it. "constant": one that is on most
 * pages, which needs no gap.
 */
type RowClass = "body" | "running" | "constant";

/**
 * Headers and footers are recognised by position: where most rows repeat or count pages, the others
 * are headers too, such as the title of a one-page section.
 */
function createRowClassifier(
  rowsByPage: RowsByPage,
  repeatedRows: ReadonlySet<MarginRow>,
  body: BodyStyle,
): (row: MarginRow) => RowClass {
  const countRows = createInsetCounter(rowsByPage.flat());
  const countRepeatedRows = createInsetCounter([...repeatedRows]);
  const rowCountsByText = new Map<string, number>();
  repeatedRows.forEach(({ text }) => addToTally(rowCountsByText, text));
  const rowCountsByPattern = new Map<string, number>();
  repeatedRows.forEach(({ pattern }) => addToTally(rowCountsByPattern, pattern));
  const pageCount = rowsByPage.length;

  // A slide's title repeats on its continuation slides, but only a header is on most pages.
  function isLargeRowRunning(row: MarginRow): boolean {
    if (row.isBarePageNumber) return repeatedRows.has(row);
    // A header with the page number in a cell of its own may be on every second page.
    if (row.pageNumbers.length > 0 && !row.resemblesContent && repeatedRows.has(row)) {
      if ((rowCountsByPattern.get(row.pattern) ?? 0) >= Math.max(3, pageCount * 0.3)) return true;
    }
    return (rowCountsByText.get(row.text) ?? 0) >= Math.max(3, pageCount * 0.6);
  }

  function isRunning(row: MarginRow): boolean {
    if (row.fontSize > body.fontSize * MAX_RUNNING_SIZE_RATIO) return isLargeRowRunning(row);
    const isRepeatedRow = repeatedRows.has(row);
    if (row.isBarePageNumber && (row.isSetApart || isRepeatedRow)) return true;
    // In a paper of two pages, the header is often only on the second.
    const isOwnNumber = row.pageIndex > 0 && row.pageNumbers.includes(row.pageIndex + 1);
    if (
      isOwnNumber &&
      row.isSetApart &&
      !row.resemblesContent &&
      row.insetShare < OUTER_MARGIN_SHARE
    )
      return true;
    const isAtEdge = row.insetShare < (isRepeatedRow ? OUTER_MARGIN_SHARE : PRINT_STAMP_SHARE);
    if (
      isAtEdge &&
      row.isSetApart &&
      (isRepeatedRow || (pageCount === 1 && row.fontSize < body.fontSize))
    )
      return true;

    const repeatedCount = countRepeatedRows(row.inset);
    const isCommonPosition = repeatedCount >= pageCount / 4 || row.insetShare < MARGIN_SHARE;
    if (!isCommonPosition || repeatedCount < countRows(row.inset) / 2) return false;
    return isRepeatedRow || (repeatedCount >= 3 && row.isSetApart && !row.resemblesContent);
  }

  return (row) => {
    if (row.insetShare > MAX_INSET_SHARE || !isRunning(row)) return "body";
    const isOnMostPages = repeatedRows.has(row) && countRepeatedRows(row.inset) >= pageCount * 0.6;
    return isOnMostPages && row.insetShare < MARGIN_SHARE ? "constant" : "running";
  };
}

/** Returns the running rows at the start of `rows`, up to the last one that is confirmed. */
function takeRunningRows(
  rows: readonly MarginRow[],
  classifyRow: (row: MarginRow) => RowClass,
): MarginRow[] {
  const classes = rows.map(classifyRow);
  const hasBodyRow = classes.includes("body");
  const candidates = hasBodyRow ? rows.slice(0, classes.indexOf("body")) : rows;
  // Where every row repeats, the page is a duplicate and repetition proves nothing.
  const isConfirmed = (row: MarginRow, index: number): boolean =>
    row.isSetApart ||
    row.isBarePageNumber ||
    row.insetShare < OUTER_MARGIN_SHARE ||
    (hasBodyRow && classes[index] === "constant");
  return candidates.slice(0, candidates.findLastIndex(isConfirmed) + 1);
}

async function findRunningRows(
  pages: readonly PageLayout[],
  edge: Edge,
  body: BodyStyle,
  context: ParseContext,
): Promise<MarginRow[]> {
  const rowsByPage: MarginRow[][] = [];
  await forEachInBatches(pages, context, (page) =>
    rowsByPage.push(findMarginRows(page, edge, body)),
  );
  const repeatedRows = new Set<MarginRow>();
  await forEachInBatches(rowsByPage, context, (rows) => {
    for (const row of rows) if (isRepeated(row, rowsByPage)) repeatedRows.add(row);
  });
  const classifyRow = createRowClassifier(rowsByPage, repeatedRows, body);
  const runningRows: MarginRow[] = [];
  await forEachInBatches(rowsByPage, context, (rows) =>
    runningRows.push(...takeRunningRows(rows, classifyRow)),
  );
  return runningRows;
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

interface PagesWithoutRunningLines {
  readonly pages: PageLayout[];
  /** Zero or less when front matter precedes the page that is numbered 1. */
  readonly firstPageNumber: number;
}

/** Removes running headers, footers and page numbers. `pages` holds every page of the file. */
export async function removeRunningLines(
  pages: readonly PageLayout[],
  body: BodyStyle,
  context: ParseContext,
): Promise<PagesWithoutRunningLines> {
  const headerRows = await findRunningRows(pages, "top", body, context);
  const footerRows = await findRunningRows(pages, "bottom", body, context);
  const rows = headerRows.concat(footerRows);
  const runningLines = new Set<Line>(rows.flatMap(({ lines }) => lines));
  const bodyPages: PageLayout[] = [];
  await forEachInBatches(pages, context, (page) => {
    bodyPages.push({ ...page, lines: page.lines.filter((line) => !runningLines.has(line)) });
  });
  return { pages: bodyPages, firstPageNumber: findFirstPageNumber(rows, pages.length) };
}

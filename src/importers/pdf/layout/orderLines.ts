import { countWords } from "../../countWords";
import { getWidth, sharesColumn } from "../geometry";
import { createLineFromCells } from "../page/createLine";
import type { Line } from "../types";

/** A page with more regions is a chart or a form, for which stream order is as good as any. */
const MAX_REGION_COUNT = 120;
const MIN_COLUMN_LINE_COUNT = 6;
const MIN_COLUMN_WORD_COUNT = 4;

/** A larger step down, in multiples of the font size, may skip over other text. */
const MAX_REGION_STEP = 3;

/** The parts of a formula step up by less than a line. */
const MIN_REGION_STEP = -0.9;

/** Consecutive lines that flow down one column. */
interface Region {
  readonly lines: Line[];
  left: number;
  right: number;
  readonly top: number;
  bottom: number;
}

/** True for two runs of prose of about the same width, side by side. */
function spansTwoColumns({ cells }: Line): boolean {
  const [first, second] = cells;
  if (cells.length !== 2 || !first || !second) return false;
  const widthRatio = getWidth(first) / getWidth(second);
  const wordCount = Math.min(countWords(first.text), countWords(second.text));
  return wordCount >= MIN_COLUMN_WORD_COUNT && widthRatio > 0.8 && widthRatio < 1.25;
}

/** Separates two columns that the content stream draws row by row. */
function splitInterleavedColumns(lines: readonly Line[]): readonly Line[] {
  const rows = lines.filter((line) => line.cells.length === 2 && spansTwoColumns(line));
  const [firstRow] = rows;
  const lastRow = rows[rows.length - 1];
  if (!firstRow || !lastRow || rows.length < Math.max(MIN_COLUMN_LINE_COUNT, lines.length * 0.4))
    return lines;
  const gutterLeft = Math.max(...rows.map(({ cells }) => cells[0]?.right ?? 0));
  const gutterRight = Math.min(...rows.map(({ cells }) => cells[1]?.left ?? 0));
  if (gutterLeft >= gutterRight) return lines;

  const gutter = (gutterLeft + gutterRight) / 2;
  const result: Line[] = [];
  let secondColumn: Line[] = [];
  for (const line of lines) {
    const firstCells = line.cells.filter(({ right }) => right <= gutter);
    const secondCells = line.cells.filter(({ left }) => left > gutter);
    if (firstCells.length + secondCells.length < line.cells.length) {
      result.push(...secondColumn, line);
      secondColumn = [];
      continue;
    }
    if (firstCells.length > 0) result.push(createLineFromCells(firstCells, line));
    if (secondCells.length > 0) secondColumn.push(createLineFromCells(secondCells, line));
  }
  return result.concat(secondColumn);
}

function findRegions(lines: readonly Line[]): Region[] {
  const regions: Region[] = [];
  let region: Region | undefined;
  for (const line of lines) {
    const step = region ? (line.baseline - region.bottom) / line.fontSize : Infinity;
    if (region && step > MIN_REGION_STEP && step < MAX_REGION_STEP && sharesColumn(region, line)) {
      region.lines.push(line);
      region.left = Math.min(region.left, line.left);
      region.right = Math.max(region.right, line.right);
      region.bottom = Math.max(region.bottom, line.baseline);
    } else {
      const { left, right, baseline } = line;
      region = { lines: [line], left, right, top: baseline, bottom: baseline };
      regions.push(region);
    }
  }
  return regions;
}

/** True when the layout leaves no doubt that `region` is read before `other`. */
function mustPrecede(region: Region, other: Region): boolean {
  if (sharesColumn(region, other)) return region.bottom < other.top;
  const areColumns = Math.min(region.lines.length, other.lines.length) >= MIN_COLUMN_LINE_COUNT;
  const widthRatio = getWidth(region) / getWidth(other);
  const isBeside = region.top < other.bottom && other.top < region.bottom;
  return (
    areColumns && isBeside && region.right <= other.left && widthRatio > 0.8 && widthRatio < 1.25
  );
}

/**
 * Returns the lines of a page in reading order. Stream order is usually right, and sorting by
 * position breaks narrow columns, so a region moves only ahead of one that it must precede.
 */
export function orderLines(streamLines: readonly Line[]): readonly Line[] {
  const lines = splitInterleavedColumns(streamLines);
  const regions = findRegions(lines);
  if (regions.length > MAX_REGION_COUNT) return lines;
  const visitedRegions = new Set<Region>();
  const orderedRegions: Region[] = [];
  const visitRegion = (region: Region): void => {
    if (visitedRegions.has(region)) return;
    visitedRegions.add(region);
    regions.filter((other) => mustPrecede(other, region)).forEach(visitRegion);
    orderedRegions.push(region);
  };
  regions.forEach(visitRegion);
  return orderedRegions.flatMap((region) => region.lines);
}

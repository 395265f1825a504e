import type { BodyStyle, Extent, Line } from "./types";

/** A smaller shift of a line's start, in multiples of the font size, is not an indent. */
export const MIN_INDENT = 0.6;

/** A narrower line, in multiples of the font size, is a label rather than wrapped prose. */
export const MAX_LABEL_WIDTH = 10;

/** Font sizes within this ratio count as equal. */
const SAME_SIZE_RATIO = 1.07;

export function getWidth({ left, right }: Extent): number {
  return right - left;
}

export function getCenter({ left, right }: Extent): number {
  return (left + right) / 2;
}

/** True when at least half of the narrower extent lies within the other. */
export function sharesColumn(first: Extent, second: Extent): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return overlap >= Math.min(getWidth(first), getWidth(second)) / 2;
}

/** Returns the larger size divided by the smaller. */
export function getSizeRatio(firstSize: number, secondSize: number): number {
  return firstSize > secondSize ? firstSize / secondSize : secondSize / firstSize;
}

export function isSameSize(firstSize: number, secondSize: number): boolean {
  return getSizeRatio(firstSize, secondSize) <= SAME_SIZE_RATIO;
}

/** True when `line` is no further below `previous` than the lines of a paragraph are. */
export function isWithinPitch(previous: Line, line: Line, body: BodyStyle): boolean {
  return line.baseline - previous.baseline <= body.getLinePitch(previous.fontSize) * 1.1;
}

export function isNextLine(previous: Line, line: Line, body: BodyStyle): boolean {
  return line.baseline > previous.baseline && isWithinPitch(previous, line, body);
}

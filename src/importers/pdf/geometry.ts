import type { Extent, Line, LineGroup } from "./types";

/** Font sizes within this ratio count as equal; OCR layers vary by about a tenth. */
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

export function isSameSize(firstSize: number, secondSize: number): boolean {
  return firstSize <= secondSize * SAME_SIZE_RATIO && secondSize <= firstSize * SAME_SIZE_RATIO;
}

export function getLastLine({ lines }: LineGroup): Line {
  return lines[lines.length - 1] ?? lines[0];
}

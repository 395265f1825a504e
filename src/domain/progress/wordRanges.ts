import type { WordRange } from "../document/types";

// Every `ranges` parameter and result in this module is sorted, disjoint and non-adjacent.

export function addRange(ranges: readonly WordRange[], range: WordRange): readonly WordRange[] {
  if (range.end <= range.start) return ranges;
  const touchingRanges = ranges.filter(
    ({ start, end }) => end >= range.start && start <= range.end,
  );
  const mergedRange = {
    start: Math.min(range.start, touchingRanges[0]?.start ?? range.start),
    end: Math.max(range.end, touchingRanges.at(-1)?.end ?? range.end),
  };
  return [
    ...ranges.filter(({ end }) => end < range.start),
    mergedRange,
    ...ranges.filter(({ start }) => start > range.end),
  ];
}

export function removeRange(ranges: readonly WordRange[], range: WordRange): readonly WordRange[] {
  if (range.end <= range.start) return ranges;
  return ranges
    .flatMap(({ start, end }) => [
      { start, end: Math.min(end, range.start) },
      { start: Math.max(start, range.end), end },
    ])
    .filter(({ start, end }) => end > start);
}

/** Counts the words of `ranges`, or only those that also lie in `within`. */
export function countWordsInRanges(
  ranges: readonly WordRange[],
  within: WordRange = { start: 0, end: Infinity },
): number {
  return ranges.reduce(
    (wordCount, { start, end }) =>
      wordCount + Math.max(0, Math.min(end, within.end) - Math.max(start, within.start)),
    0,
  );
}

/** Returns null when `ranges` cover all of `within`. */
export function findFirstUnreadIndex(
  ranges: readonly WordRange[],
  within: WordRange,
): number | null {
  const coveringRange = ranges.find(
    ({ start, end }) => start <= within.start && within.start < end,
  );
  const wordIndex = coveringRange?.end ?? within.start;
  return wordIndex < within.end ? wordIndex : null;
}

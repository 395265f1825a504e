import fc from "fast-check";

import type { WordRange } from "../document/types";
import { addRange, countWordsInRanges, findFirstUnreadIndex, removeRange } from "./wordRanges";

const rangeArbitrary = fc
  .tuple(fc.nat(40), fc.nat(10))
  .map(([start, length]) => ({ start, end: start + length }));
const editsArbitrary = fc.array(fc.record({ isAdd: fc.boolean(), range: rangeArbitrary }));

function listIndexes({ start, end }: WordRange) {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** Applies `edits` both to ranges and to a set of word indexes, which is the model. */
function applyEdits(edits: { isAdd: boolean; range: WordRange }[]) {
  let ranges: readonly WordRange[] = [];
  const model = new Set<number>();
  for (const { isAdd, range } of edits) {
    ranges = isAdd ? addRange(ranges, range) : removeRange(ranges, range);
    for (const index of listIndexes(range)) model[isAdd ? "add" : "delete"](index);
  }
  return { ranges, model };
}

it("covers exactly the words that were added and not removed", () => {
  const property = fc.property(editsArbitrary, (edits) => {
    const { ranges, model } = applyEdits(edits);
    expect(ranges.flatMap(listIndexes)).toEqual([...model].sort((a, b) => a - b));
  });
  fc.assert(property, { seed: 1 });
});

it("keeps ranges non-empty, sorted and non-adjacent", () => {
  const property = fc.property(editsArbitrary, (edits) => {
    const bounds = applyEdits(edits).ranges.flatMap(({ start, end }) => [start, end]);
    expect(bounds).toEqual([...new Set(bounds)].sort((a, b) => a - b));
  });
  fc.assert(property, { seed: 2 });
});

it("counts the words within a range", () => {
  const property = fc.property(editsArbitrary, rangeArbitrary, (edits, within) => {
    const { ranges, model } = applyEdits(edits);
    const expectedCount = listIndexes(within).filter((index) => model.has(index)).length;
    expect(countWordsInRanges(ranges, within)).toBe(expectedCount);
  });
  fc.assert(property, { seed: 3 });
});

it("finds the first unread word within a range, or null", () => {
  const property = fc.property(editsArbitrary, rangeArbitrary, (edits, within) => {
    const { ranges, model } = applyEdits(edits);
    const expectedIndex = listIndexes(within).find((index) => !model.has(index)) ?? null;
    expect(findFirstUnreadIndex(ranges, within)).toBe(expectedIndex);
  });
  fc.assert(property, { seed: 4 });
});

import { getUngroupedIndexes, validateChunk } from "./chunking";

it("lists the items that no chunk holds", () => {
  expect(getUngroupedIndexes(4, [{ name: "Bones", itemIndexes: [0, 2] }])).toEqual([1, 3]);
});

it.each([
  ["Bones", [0], 6, "tooFewItems"],
  ["Bones", [0], 1, null],
  ["Bones", [0, 1, 2, 3, 4], 6, null],
  ["Bones", [0, 1, 2, 3, 4, 5], 6, "tooManyItems"],
  [" ", [0, 1], 6, "missingName"],
])("validates %j with %j of %i ungrouped items", (name, itemIndexes, ungroupedCount, expected) => {
  expect(validateChunk({ name, itemIndexes }, ungroupedCount)).toBe(expected);
});

import { findWordIndexOfPageLabel, getPageLabelBounds } from "./pageLabels";
import { createProse, createTestDocument } from "./testing/createTestDocument";

async function createIndex(labels: string[]) {
  const { text } = await createTestDocument(Array(9).fill(createProse(100)));
  const sourcePages = labels.map((label, index) => ({ label, startWordIndex: index * 10 }));
  return { ...text.index, sourcePages };
}

it.each([
  ["1", 10],
  [" IV ", 0],
  ["02", 20],
  ["3", 30],
  ["6", null],
  ["0", null],
  ["x", null],
  ["", null],
])("resolves %j among the source pages iv, 1, 2 and 5 to word %p", async (label, expected) => {
  const index = await createIndex(["iv", "1", "2", "5"]);

  expect(findWordIndexOfPageLabel(index, label)).toBe(expected);
});

it.each([
  ["2", 300],
  ["0", null],
  ["4", null],
  ["1.5", null],
])("resolves %j among the app's three pages to word %p", async (label, expected) => {
  expect(findWordIndexOfPageLabel(await createIndex([]), label)).toBe(expected);
});

it("gives the bounds of the source pages, or else of the app's pages", async () => {
  expect(getPageLabelBounds(await createIndex(["iv", "5"]))).toEqual({ first: "iv", last: "5" });
  expect(getPageLabelBounds(await createIndex([]))).toEqual({ first: "1", last: "3" });
});

import { getTextDirection } from "./direction";
import {
  findBlock,
  findChapterIndex,
  findPageIndex,
  findSourcePage,
  getChapterRange,
  getRangeText,
  getSectionRange,
  getSentenceRange,
  getWord,
} from "./lookups";
import { createTestDocument } from "./testing/createTestDocument";
import type { DocumentIndex } from "./types";

const index: DocumentIndex = {
  wordCount: 900,
  languageCode: "en",
  bodyStartWordIndex: 0,
  chapters: [
    { title: "One", level: 1, startWordIndex: 0 },
    { title: "Two", level: 1, startWordIndex: 600 },
  ],
  pageStartWordIndexes: [0, 300, 600],
  chunkStartPageIndexes: [0],
  sourcePages: [{ label: "iv", startWordIndex: 10 }],
};

async function createPage() {
  const { pages } = await createTestDocument([
    "One two. Three—four five.",
    { kind: "figure", text: "A cell" },
    { kind: "verse", text: "Six\nseven" },
    "细胞很小。",
  ]);
  return pages[0]!;
}

it.each([
  [-1, 0],
  [299, 0],
  [300, 1],
  [900, 2],
])("finds word %i on page %i", (wordIndex, expected) => {
  expect(findPageIndex(index, wordIndex)).toBe(expected);
});

it("ends the last chapter at the end of the document", () => {
  expect(getChapterRange(index, findChapterIndex(index, 600))).toEqual({ start: 600, end: 900 });
});

it("includes sub-chapters in a section, up to the next chapter of its level", () => {
  const chapters = [1, 2, 3, 1].map((level, i) => ({ title: "", level, startWordIndex: i * 100 }));

  expect(getSectionRange({ ...index, chapters }, 0)).toEqual({ start: 0, end: 300 });
});

it("finds no source page before the first label", () => {
  expect([9, 10].map((i) => findSourcePage(index, i)?.label)).toEqual([undefined, "iv"]);
});

it("finds the block after a figure that shares its word index", async () => {
  expect(findBlock(await createPage(), 5).kind).toBe("verse");
});

it.each([-1, 9])("rejects word %i, which is not on the page", async (wordIndex) => {
  const page = await createPage();

  expect(() => getWord(page, wordIndex)).toThrow(RangeError);
});

it.each([2, 3, 4])("finds the sentence around word %i", async (wordIndex) => {
  expect(getSentenceRange(await createPage(), wordIndex)).toEqual({ start: 2, end: 5 });
});

it("joins a range across blocks without adding spaces after a dash or in Chinese", async () => {
  expect(getRangeText(await createPage(), { start: 2, end: 9 })).toBe(
    "Three—four five. Six seven 细胞很小。",
  );
});

it.each([
  ["Hello שלום", "ltr"],
  ["12. «مرحبا» world", "rtl"],
  ["١٢ abc", "ltr"],
  ["123", "ltr"],
])("reads the direction of %s as %s", (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

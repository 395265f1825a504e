import { getMainChapterRange } from "./getMainChapterRange";

function createOutline(levels: number[], wordsPerEntry: number) {
  return {
    wordCount: levels.length * wordsPerEntry,
    chapters: levels.map((level, i) => ({ title: "", level, startWordIndex: i * wordsPerEntry })),
  };
}

it("includes the short sections of a textbook chapter", () => {
  const outline = createOutline([1, 2, 2, 1, 2, 2], 200);

  expect(getMainChapterRange(outline, 250)).toEqual({ start: 0, end: 600 });
});

it("separates the long chapters of one part", () => {
  const outline = createOutline([1, 2, 2, 1, 2, 2], 2000);

  expect(getMainChapterRange(outline, 2500)).toEqual({ start: 2000, end: 4000 });
});

it("treats a deck of slides as one chapter", () => {
  const outline = createOutline([1, 1, 1, 1], 30);

  expect(getMainChapterRange(outline, 45)).toEqual({ start: 0, end: 120 });
});

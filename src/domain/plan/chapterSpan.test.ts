import {
  findClosingChapterIndex,
  getChapterSpan,
  getSpanRange,
  moveSpanBoundary,
} from "./chapterSpan";

/** Five chapters of 100 words; the third and fourth are sections of the second. */
const INDEX = {
  wordCount: 500,
  chapters: [1, 1, 2, 2, 1].map((level, index) => ({ level, startWordIndex: index * 100 })),
};

it.each([
  [{ first: 0, last: 4 }, null],
  [
    { first: 1, last: 2 },
    { start: 100, end: 300 },
  ],
])("converts between the span %j and the range %j", (span, range) => {
  expect(getSpanRange(INDEX, span)).toEqual(range);
  expect(getChapterSpan(INDEX, range)).toEqual(span);
});

it.each([
  [{ first: 0, last: 3 }, 1],
  [{ first: 0, last: 2 }, 2],
  [{ first: 2, last: 3 }, 3],
])("names the end of the span %j after chapter %i", (span, expectedIndex) => {
  expect(findClosingChapterIndex(INDEX, span)).toBe(expectedIndex);
});

it("includes the sections of the last chapter", () => {
  expect(moveSpanBoundary(INDEX, { first: 0, last: 4 }, "last", 1)).toEqual({ first: 0, last: 3 });
});

it.each([
  ["first", 4],
  ["last", 0],
])("moves the other end along when %s crosses it", (boundary, chapterIndex) => {
  expect(moveSpanBoundary(INDEX, { first: 2, last: 3 }, boundary, chapterIndex)).toEqual({
    first: chapterIndex,
    last: chapterIndex,
  });
});

import { EMPTY_PROGRESS } from "../progress/types";
import { getReadingStatus } from "./getReadingStatus";
import { sortByRecentUse } from "./sortByRecentUse";
import { getContinueWordIndex, getResumeWordIndex } from "./startWordIndex";
import { filterByTitle } from "./title";

describe("getReadingStatus", () => {
  it("does not count a jump as reading", () => {
    expect(getReadingStatus(1000, { ...EMPTY_PROGRESS, progressWord: 900 }, 250).percent).toBe(0);
  });

  it("stays below 100% while a word is unread", () => {
    const progress = { ...EMPTY_PROGRESS, readRanges: [{ start: 0, end: 999 }] };
    expect(getReadingStatus(1000, progress, 250)).toMatchObject({ percent: 99, isFinished: false });
  });

  it.each([
    ["from the body's start", 100, { percent: 100, isFinished: true }],
    ["from one word after the body's start", 101, { percent: 89, isFinished: false }],
  ])("with unread front matter, and the text read %s", (_, start, expected) => {
    const progress = { ...EMPTY_PROGRESS, readRanges: [{ start, end: 1000 }] };
    expect(getReadingStatus(1000, progress, 250, 100)).toMatchObject(expected);
  });

  it("estimates the time left from the unread words and the wpm", () => {
    const progress = { ...EMPTY_PROGRESS, readRanges: [{ start: 0, end: 500 }] };
    expect(getReadingStatus(1000, progress, 100).minutesLeft).toBe(5);
  });
});

describe("getContinueWordIndex", () => {
  const plan = { status: "reading", range: { start: 200, end: 600 }, firstUnreadWordIndex: 250 };

  it.each([
    ["inside the exam's chapters", 400, 400],
    ["before them", 199, 250],
    ["after them", 600, 250],
  ])("with a position %s and today's amount open", (_, progressWord, expected) => {
    expect(getContinueWordIndex(1000, { progressWord }, plan)).toBe(expected);
  });

  it("keeps a position outside the exam's chapters once today's amount is done", () => {
    expect(
      getContinueWordIndex(1000, { progressWord: 700 }, { ...plan, status: "todayDone" }),
    ).toBe(700);
  });
});

describe("getResumeWordIndex", () => {
  it.each([
    ["keeps a position before the last word", 998, 1000, 998],
    ["moves from the last word to the first unread word", 999, 250, 250],
    ["moves from the last word of a finished text to its start", 999, 1000, 0],
  ])("%s", (_, progressWord, end, expected) => {
    expect(getResumeWordIndex(1000, { progressWord, readRanges: [{ start: 0, end }] })).toBe(
      expected,
    );
  });

  it.each([
    ["the body's first unread word", 400, 400],
    ["the start of a finished body", 1000, 100],
  ])("passes over unread front matter to %s", (_, end, expected) => {
    const progress = { progressWord: 999, readRanges: [{ start: 100, end }] };
    expect(getResumeWordIndex(1000, progress, 100)).toBe(expected);
  });
});

describe("sortByRecentUse", () => {
  it("orders by the last session, or by the import where there was none", () => {
    const documents = [
      { id: "readLast", createdAt: 1, lastReadAt: 9 },
      { id: "readFirst", createdAt: 2, lastReadAt: 3 },
      { id: "unread", createdAt: 5, lastReadAt: null },
    ];
    expect(sortByRecentUse(documents).map(({ id }) => id)).toEqual([
      "readLast",
      "unread",
      "readFirst",
    ]);
  });
});

describe("filterByTitle", () => {
  const documents = [{ title: "La Révolution française" }, { title: "Cell biology" }];

  it("ignores case and accents", () => {
    expect(filterByTitle(documents, "REVOLUTION")).toEqual([documents[0]]);
  });

  it("matches words in any order", () => {
    expect(filterByTitle(documents, "bio cell ")).toEqual([documents[1]]);
  });
});

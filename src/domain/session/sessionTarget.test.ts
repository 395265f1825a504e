import { getSessionTarget, getTargetProgress } from "./sessionTarget";

const WHOLE_TEXT = { start: 0, end: 20_000 };
const INPUT = {
  index: {
    wordCount: WHOLE_TEXT.end,
    chapters: [0, 3, 1000, 19_000].map((startWordIndex) => ({
      title: "",
      level: 1,
      startWordIndex,
    })),
  },
  wordIndex: 100,
  wpm: 250,
  plan: { range: WHOLE_TEXT, remainingTodayWordCount: 0 },
  readRanges: [],
};

describe("without a quota", () => {
  it.each([
    ["the chapter's end when it is nearer", 100, "chapterEnd", 1000],
    ["ten minutes when the chapter is long", 1000, "time", 3500],
    ["the end of the text in the last chapter", 19_500, "textEnd", 20_000],
    ["the following chapter's end from a part title", 0, "chapterEnd", 1000],
    ["ten minutes when only a few sentences of the chapter are left", 950, "time", 3450],
  ])("is %s", (_, wordIndex, kind, end) => {
    expect(getSessionTarget({ ...INPUT, wordIndex })).toEqual({
      kind,
      range: { start: wordIndex, end },
    });
  });

  it("lies past the short sections of a chapter", () => {
    const chapters = [1, 2, 2, 1].map((level, i) => ({
      title: "",
      level,
      startWordIndex: i * 300,
    }));

    const target = getSessionTarget({ ...INPUT, index: { wordCount: 1200, chapters } });

    expect(target).toEqual({ kind: "chapterEnd", range: { start: 100, end: 900 } });
  });
});

describe("with 1,250 words of the quota left", () => {
  const plan = { range: WHOLE_TEXT, remainingTodayWordCount: 1250 };

  it("lies that many words ahead, past the chapter's end", () => {
    expect(getSessionTarget({ ...INPUT, plan })).toEqual({
      kind: "quota",
      range: { start: 100, end: 1350 },
    });
  });

  it("does not count words that were already read", () => {
    const readRanges = [
      { start: 0, end: 200 },
      { start: 500, end: 800 },
    ];

    expect(getSessionTarget({ ...INPUT, plan, readRanges }).range.end).toBe(1750);
  });

  it("counts only words of the exam's chapters", () => {
    const examPlan = { ...plan, range: { start: 1000, end: 19_000 } };

    expect(getSessionTarget({ ...INPUT, plan: examPlan }).range.end).toBe(2250);
  });

  it.each([18_500, 19_500])(
    "falls back when the exam's chapters end too soon after %i",
    (start) => {
      const examPlan = { ...plan, range: { start: 0, end: 19_000 } };

      expect(getSessionTarget({ ...INPUT, plan: examPlan, wordIndex: start }).kind).not.toBe(
        "quota",
      );
    },
  );
});

describe("getTargetProgress", () => {
  const range = { start: 100, end: 600 };
  const plan = { quotaWordCount: 1250, readTodayWordCount: 780 };

  it.each([
    ["today's words for a quota", "quota", 300, 780, 1250],
    ["the distance moved for a chapter", "chapterEnd", 300, 200, 500],
    ["nothing after a step back past the start", "chapterEnd", 90, 0, 500],
    ["no more than the total", "time", 700, 500, 500],
  ] as const)("counts %s", (_, kind, wordIndex, readWordCount, totalWordCount) => {
    expect(getTargetProgress({ kind, range }, wordIndex, plan)).toEqual({
      readWordCount,
      totalWordCount,
    });
  });
});

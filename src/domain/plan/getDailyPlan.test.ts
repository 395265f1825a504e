import fc from "fast-check";

import { addCalendarDays } from "../calendar/calendarDate";
import { findFirstUnreadIndex, markRangeRead, markRangeUnread } from "../progress";
import { EMPTY_PROGRESS } from "../progress/types";
import { TODAY } from "../study/testing/builders";
import { createExam, getDailyPlan, getPlanDayKind } from ".";

const getDate = (dayOffset) => addCalendarDays(TODAY, dayOffset);
const EXAM = createExam(getDate(10), TODAY);
const readWords = (start, end) => markRangeRead(EMPTY_PROGRESS, { start, end }, TODAY);
const getPlan = (input = {}) =>
  getDailyPlan({ exam: EXAM, wordCount: 10_000, progress: EMPTY_PROGRESS, today: TODAY, ...input });

it.each([
  [1, 0, 1, 0],
  [2, 0, 2, 0],
  [3, 1, 2, 10_000],
  [10, 8, 2, 1_250],
  [13, 10, 3, 1_000],
  [30, 24, 6, 417],
])(
  "plans an exam in %d days as %d reading days and %d review days of %d words",
  (days, readingDayCount, reviewDayCount, quotaWordCount) => {
    expect(getPlan({ exam: createExam(getDate(days), TODAY) })).toMatchObject({
      daysUntilExam: days,
      readingDayCount,
      reviewDayCount,
      quotaWordCount,
    });
  },
);

it.each([
  ["noExam", { exam: null }],
  ["reading", { progress: readWords(0, 1_249) }],
  ["todayDone", { progress: readWords(0, 1_250) }],
  ["allRead", { progress: readWords(0, 10_000) }],
  ["reviewOnly", { today: getDate(8) }],
  ["examToday", { today: getDate(10) }],
  ["examPassed", { today: getDate(11) }],
])("reports the status %s", (status, input) => {
  expect(getPlan(input).status).toBe(status);
});

it("rejects a past exam date", () => {
  expect(() => createExam(getDate(-1), TODAY)).toThrow(RangeError);
});

it("holds the quota still while the user reads", () => {
  expect(getPlan({ progress: readWords(0, 780) })).toMatchObject({
    quotaWordCount: 1_250,
    readTodayWordCount: 780,
    remainingTodayWordCount: 470,
  });
});

it("spreads a missed day over the remaining days", () => {
  expect(getPlan({ today: getDate(1) }).quotaWordCount).toBe(1_429);
});

it("keeps the promised review-only days as the exam nears", () => {
  const exam = createExam(getDate(30), TODAY);
  expect(getPlan({ exam, today: getDate(23) }).reviewDayCount).toBe(6);
});

it("counts only the words inside the exam's range", () => {
  const exam = { ...EXAM, range: { start: 2_000, end: 6_000 } };
  expect(getPlan({ exam, progress: readWords(0, 2_100) })).toMatchObject({
    quotaWordCount: 500,
    readTodayWordCount: 100,
    unreadWordCount: 3_900,
    firstUnreadWordIndex: 2_100,
  });
});

it("adds a chapter that is marked unread to today's amount", () => {
  const today = getDate(7);
  const progress = markRangeUnread(readWords(0, 10_000), { start: 0, end: 900 }, today);
  expect(getPlan({ progress, today }).remainingTodayWordCount).toBe(900);
});

it.each([
  [-1, null],
  [0, "reading"],
  [7, "reading"],
  [8, "reviewOnly"],
  [9, "reviewOnly"],
  [10, "exam"],
  [11, null],
])("marks day %d of a ten-day plan as %s", (dayOffset, kind) => {
  expect(getPlanDayKind(EXAM, getDate(dayOffset), TODAY)).toBe(kind);
});

describe("a student who reads each day's amount", () => {
  const runArbitrary = fc.record({
    wordCount: fc.integer({ min: 1, max: 200_000 }),
    rangePercents: fc.option(fc.tuple(fc.nat(49), fc.integer({ min: 50, max: 100 }))),
    daysUntilExam: fc.integer({ min: 3, max: 365 }),
    examMove: fc.option(fc.record({ onDay: fc.nat(60), offset: fc.integer({ min: 3, max: 90 }) })),
    missedDays: fc.array(fc.nat(40), { maxLength: 15 }),
    jumpPercents: fc.array(fc.nat(99), { minLength: 1, maxLength: 20 }),
  });

  /** Reads from `jumpIndex`, which may lie in read text or outside the exam, then tops up. */
  function readDailyAmount(input, jumpIndex) {
    let { progress } = input;
    let start = jumpIndex;
    for (let plan = getDailyPlan(input); plan.remainingTodayWordCount > 0;) {
      const end = Math.min(input.wordCount, start + plan.remainingTodayWordCount);
      progress = markRangeRead(progress, { start, end }, input.today);
      plan = getDailyPlan({ ...input, progress });
      start = findFirstUnreadIndex(progress.readRanges, plan.range);
    }
    return progress;
  }

  function simulateReading(run) {
    const { wordCount, rangePercents, examMove, missedDays, jumpPercents } = run;
    const toIndex = (percent) => Math.floor((wordCount * percent) / 100);
    const range = rangePercents && {
      start: toIndex(rangePercents[0]),
      end: Math.min(wordCount, toIndex(rangePercents[1]) + 1),
    };
    let exam = createExam(getDate(run.daysUntilExam), TODAY, range);
    let progress = EMPTY_PROGRESS;
    for (let day = 0; getDate(day) < exam.reviewStartDate; day += 1) {
      const today = getDate(day);
      if (examMove?.onDay === day) exam = createExam(getDate(day + examMove.offset), today, range);
      if (missedDays.includes(day) && getDate(day + 1) < exam.reviewStartDate) continue;
      const jumpIndex = toIndex(jumpPercents[day % jumpPercents.length]);
      progress = readDailyAmount({ exam, wordCount, progress, today }, jumpIndex);
    }
    return getDailyPlan({ exam, wordCount, progress, today: exam.reviewStartDate });
  }

  it("finishes before the review-only days, with any jumps, missed days and a moved exam", () => {
    fc.assert(
      fc.property(runArbitrary, (run) => {
        expect(simulateReading(run).unreadWordCount).toBe(0);
      }),
      { seed: 20270301, numRuns: 60 },
    );
  });
});

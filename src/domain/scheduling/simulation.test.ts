import fc from "fast-check";

import { addCalendarDays } from "../calendar/calendarDate";
import { clearExam, recordGrade, setExamDate } from "../study";
import { buildCard, TODAY } from "../study/testing/builders";
import { EMPTY_STUDY } from "../study/types";
import { getDueCards, GRADES } from ".";

const OPTIONS = { seed: 20270301, numRuns: 60 };
const DATES = Array.from({ length: 800 }, (_, offset) => addCalendarDays(TODAY, offset));

const rarely = (arbitrary, weight) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight }, { arbitrary, weight: 1 });

const dayArbitrary = fc.record({
  isMissed: rarely(fc.constant(true), 3),
  addsCard: rarely(fc.constant(true), 8),
  /** Days from this day to the new exam date; null clears it. */
  examOffset: rarely(fc.option(fc.oneof(fc.nat(12), fc.nat(365))), 30),
  /** Given in turn to the due cards, so some cards are graded twice and others not at all. */
  grades: fc.array(fc.constantFrom(...GRADES), { maxLength: 8, size: "max" }),
});

const runArbitrary = fc.record({
  firstExamOffset: fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 365 })),
  days: fc.array(dayArbitrary, { minLength: 1, maxLength: 365, size: "max" }),
});

/** Yields the study at the start of each day and after each action. */
function* simulate({ firstExamOffset, days }) {
  let study = setExamDate({ ...EMPTY_STUDY, cards: [buildCard()] }, DATES[firstExamOffset], TODAY);
  for (const [dayIndex, day] of days.entries()) {
    const today = DATES[dayIndex];
    yield { study, today };
    if (day.isMissed) continue;
    if (day.addsCard) {
      study = { ...study, cards: [...study.cards, buildCard({ id: today, dueAt: today })] };
      yield { study, today };
    }
    for (const grade of day.grades) {
      const [card] = getDueCards(study, today);
      if (!card) break;
      study = recordGrade(study, card.id, grade, today);
      yield { study, today, graded: { cardId: card.id, grade } };
    }
    if (day.examOffset === null) study = clearExam(study, today);
    else if (day.examOffset !== undefined) {
      study = setExamDate(study, DATES[dayIndex + day.examOffset], today);
    }
    yield { study, today };
  }
}

function expectInEveryRun(findViolations) {
  fc.assert(
    fc.property(runArbitrary, (run) => {
      expect(findViolations([...simulate(run)])).toEqual([]);
    }),
    OPTIONS,
  );
}

it("never has a card due on or after a future exam", () => {
  expectInEveryRun((steps) =>
    steps.flatMap(({ study: { cards, exam }, today }) =>
      exam && exam.examDate > today ? cards.filter((card) => card.dueAt >= exam.examDate) : [],
    ),
  );
});

it("never leaves a card due today after Hard or Good, even when the exam then moves", () => {
  expectInEveryRun((steps) =>
    steps.flatMap(({ study, today }) =>
      getDueCards(study, today).filter(
        (card) => card.lastReviewedAt === today && card.state !== "learning",
      ),
    ),
  );
});

it("keeps a card due after Again, and only after Again", () => {
  expectInEveryRun((steps) =>
    steps.filter(({ study, today, graded }) => {
      const isDue = getDueCards(study, today).some(({ id }) => id === graded?.cardId);
      return graded && isDue !== (graded.grade === "again");
    }),
  );
});

it("has every card due or already reviewed on the last review-only day", () => {
  let checkedCount = 0;
  expectInEveryRun((steps) =>
    steps.flatMap(({ study, today }) => {
      if (study.exam?.examDate !== DATES[DATES.indexOf(today) + 1]) return [];
      checkedCount += 1;
      const dueCards = getDueCards(study, today);
      return study.cards.filter(
        (card) => !dueCards.includes(card) && card.lastReviewedAt !== today,
      );
    }),
  );
  expect(checkedCount).toBeGreaterThan(OPTIONS.numRuns);
});

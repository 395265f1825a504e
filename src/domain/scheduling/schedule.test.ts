import { buildCard, TODAY } from "../study/testing/builders";
import { gradeCard, rescheduleCard } from "./schedule";

const NO_EXAM = { today: TODAY, examDate: null };
const reviewed = (changes) =>
  buildCard({ state: "review", reps: 2, lastReviewedAt: "2027-02-23", ...changes });

describe("gradeCard without an exam", () => {
  it.each([
    { reps: 0, intervalDays: 0, ease: 2.5, grade: "good", expected: 1 },
    { reps: 1, intervalDays: 1, ease: 2.5, grade: "good", expected: 6 },
    { reps: 2, intervalDays: 6, ease: 2.5, grade: "good", expected: 15 },
    { reps: 3, intervalDays: 15, ease: 2.5, grade: "good", expected: 37 },
    { reps: 3, intervalDays: 50, ease: 2.3, grade: "good", expected: 115 },
    { reps: 0, intervalDays: 0, ease: 2.5, grade: "hard", expected: 1 },
    { reps: 2, intervalDays: 6, ease: 2.5, grade: "hard", expected: 7 },
  ])("$grade after $intervalDays days gives $expected", ({ grade, expected, ...schedule }) => {
    expect(gradeCard(buildCard(schedule), grade, NO_EXAM).intervalDays).toBe(expected);
  });

  it.each([
    [2.5, "again", 2.3],
    [2.5, "hard", 2.35],
    [2.3, "good", 2.35],
    [2.5, "good", 2.5],
    [1.4, "again", 1.3],
  ])("changes an ease of %d with %s to %d", (ease, grade, expected) => {
    expect(gradeCard(buildCard({ ease }), grade, NO_EXAM).ease).toBe(expected);
  });

  it("resets a card graded Again and leaves it due", () => {
    expect(gradeCard(reviewed({ intervalDays: 15 }), "again", NO_EXAM)).toMatchObject({
      reps: 0,
      intervalDays: 0,
      state: "learning",
      dueAt: TODAY,
    });
  });

  it("counts an overdue card's interval from today", () => {
    const card = reviewed({ intervalDays: 6, dueAt: "2027-02-01" });
    expect(gradeCard(card, "good", NO_EXAM).dueAt).toBe("2027-03-16");
  });
});

describe("gradeCard with an exam", () => {
  it.each([
    ["2027-06-01", 15, "2027-03-16"],
    ["2027-03-11", 3, "2027-03-04"],
    ["2027-03-10", 2, "2027-03-03"],
    ["2027-03-03", 1, "2027-03-02"],
  ])("stores the interval capped for an exam on %s", (examDate, intervalDays, dueAt) => {
    const card = gradeCard(reviewed({ intervalDays: 6 }), "good", { today: TODAY, examDate });
    expect(card).toMatchObject({ intervalDays, dueAt, state: "review" });
  });

  it.each([
    ["good", "done"],
    ["hard", "done"],
    ["again", "learning"],
  ])("makes a card graded %s on the day before the exam %s", (grade, state) => {
    const card = gradeCard(buildCard(), grade, { today: TODAY, examDate: "2027-03-02" });
    expect(card).toMatchObject({ state, dueAt: TODAY });
  });
});

describe("rescheduleCard", () => {
  it("counts the capped interval from the last review", () => {
    const card = reviewed({ intervalDays: 37, lastReviewedAt: "2027-02-28" });
    expect(rescheduleCard(card, { today: TODAY, examDate: "2027-03-11" }).dueAt).toBe("2027-03-03");
  });

  it("makes a card due today when its capped interval has passed", () => {
    const card = reviewed({ intervalDays: 37 });
    expect(rescheduleCard(card, { today: TODAY, examDate: "2027-03-11" }).dueAt).toBe(TODAY);
  });

  it("leaves an unreviewed card due", () => {
    const card = buildCard({ dueAt: "2027-02-20" });
    expect(rescheduleCard(card, { today: TODAY, examDate: "2027-03-11" })).toEqual(card);
  });

  it.each([["2027-03-20"], [null]])("reopens a done card when the exam becomes %s", (examDate) => {
    const card = reviewed({ state: "done", intervalDays: 1, lastReviewedAt: TODAY });
    expect(rescheduleCard(card, { today: TODAY, examDate })).toMatchObject({
      state: "review",
      dueAt: "2027-03-02",
    });
  });

  it.each([
    [TODAY, "done"],
    ["2027-02-28", "review"],
  ])("with the exam tomorrow, makes a card graded on %s %s", (lastReviewedAt, state) => {
    const card = reviewed({ intervalDays: 6, lastReviewedAt });
    expect(rescheduleCard(card, { today: TODAY, examDate: "2027-03-02" })).toMatchObject({
      state,
      dueAt: TODAY,
    });
  });
});

import { createExam } from "../plan";
import { buildCard, buildStudy, TODAY } from "../study/testing/builders";
import { findNextReview, getDueCards } from "./dueCards";

const CARDS = [
  buildCard({ id: "overdue", dueAt: "2027-02-01" }),
  buildCard({ id: "due" }),
  buildCard({ id: "done", state: "done" }),
  buildCard({ id: "last", dueAt: "2027-03-09" }),
  buildCard({ id: "next", dueAt: "2027-03-04" }),
  buildCard({ id: "also next", dueAt: "2027-03-04" }),
];

it("lists overdue cards and those due today, except done ones", () => {
  expect(getDueCards(buildStudy(CARDS), TODAY).map(({ id }) => id)).toEqual(["overdue", "due"]);
});

it.each([TODAY, "2027-02-20"])("has no card due or coming after an exam on %s", (examDate) => {
  const study = buildStudy(CARDS, { exam: createExam(examDate, "2027-02-01") });
  expect(getDueCards(study, TODAY)).toEqual([]);
  expect(findNextReview(study, TODAY)).toBeNull();
});

it("finds the next review day and its number of cards", () => {
  expect(findNextReview(buildStudy(CARDS), TODAY)).toEqual({ date: "2027-03-04", cardCount: 2 });
});

import { buildCard } from "../study/testing/builders";
import { advanceRound, countFirstGrades, createReviewRound } from "./reviewRound";

const createRound = (...ids) => createReviewRound(ids.map((id) => buildCard({ id })));

it("puts overdue cards first, then the lowest ease", () => {
  const round = createReviewRound([
    buildCard({ id: "easy" }),
    buildCard({ id: "difficult", ease: 1.5 }),
    buildCard({ id: "overdue", dueAt: "2027-02-01" }),
  ]);
  expect(round.queue).toEqual(["overdue", "difficult", "easy"]);
});

it("takes at most 20 cards", () => {
  const ids = Array.from({ length: 21 }, (_, index) => String(index));
  expect(createRound(...ids).queue).toHaveLength(20);
});

it.each([
  ["again", ["b", "a"]],
  ["hard", ["b"]],
  ["good", ["b"]],
])("after %s, the queue is %j", (grade, expected) => {
  expect(advanceRound(createRound("a", "b"), "a", grade).queue).toEqual(expected);
});

it("counts only the first grade of each card", () => {
  const round = advanceRound(advanceRound(createRound("a"), "a", "again"), "a", "good");
  expect([countFirstGrades(round, "again"), countFirstGrades(round, "good")]).toEqual([1, 0]);
});

import { countPlanPages, getMonthPage, getPlanPage } from "./calendarPages";

it("lays a month out from Monday, without the days of other months", () => {
  const { weeks } = getMonthPage("2026-12-31", 1);
  expect(weeks[0]).toEqual([null, null, null, null, "2027-01-01", "2027-01-02", "2027-01-03"]);
  expect(weeks.flat().filter(Boolean)).toHaveLength(31);
});

it("shows a short plan across two months on one page", () => {
  const { weeks } = getPlanPage("2027-01-28", "2027-02-07", 0);
  expect(countPlanPages("2027-01-28", "2027-02-07")).toBe(1);
  expect([weeks[0][0], weeks.at(-1)[6]]).toEqual(["2027-01-25", "2027-02-07"]);
});

it("gives a long plan one page a month", () => {
  expect(countPlanPages("2027-11-20", "2028-02-02")).toBe(4);
});

it.each([
  [0, 3],
  [1, 5],
  [3, 1],
])("keeps only the plan's weeks on page %d", (pageIndex, weekCount) => {
  expect(getPlanPage("2027-11-20", "2028-02-02", pageIndex).weeks).toHaveLength(weekCount);
});

import { addCalendarDays, countDaysBetween, toCalendarDate } from "./calendarDate";

it("takes the local date of an instant late in the evening", () => {
  expect(toCalendarDate(new Date(2027, 2, 20, 23, 59))).toBe("2027-03-20");
});

it("adds days across the end of a year", () => {
  expect(addCalendarDays("2027-12-30", 3)).toBe("2028-01-02");
});

it("counts a negative number of days to an earlier date", () => {
  expect(countDaysBetween("2027-03-20", "2027-03-10")).toBe(-10);
});

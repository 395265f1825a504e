import { formatMinutes, formatNumber } from "./format";

it.each([
  [0.1, "1 min"],
  [40, "40 min"],
  [59.6, "1 h"],
  [190, "3 h 10 min"],
  [700, "12 h"],
])("formats %d minutes as %s", (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});

it("groups thousands", () => {
  expect(formatNumber(1250)).toBe("1,250");
});

import { getDayStartRanges, markRangeRead, markRangeUnread } from "./readProgress";
import { EMPTY_PROGRESS } from "./types";

const MONDAY = "2027-03-01";
const TUESDAY = "2027-03-02";
const mondayProgress = markRangeRead(EMPTY_PROGRESS, { start: 0, end: 100 }, MONDAY);

it("holds the day-start ranges still while the user reads", () => {
  const morning = markRangeRead(mondayProgress, { start: 100, end: 150 }, TUESDAY);
  const evening = markRangeRead(morning, { start: 150, end: 200 }, TUESDAY);

  expect(getDayStartRanges(evening, TUESDAY)).toEqual([{ start: 0, end: 100 }]);
  expect(evening.readRanges).toEqual([{ start: 0, end: 200 }]);
});

it("starts a new day with everything read before it", () => {
  expect(getDayStartRanges(mondayProgress, TUESDAY)).toEqual([{ start: 0, end: 100 }]);
});

it("treats a range marked unread as unread since the start of the day", () => {
  const progress = markRangeUnread(mondayProgress, { start: 40, end: 100 }, TUESDAY);

  expect(progress.readRanges).toEqual([{ start: 0, end: 40 }]);
  expect(getDayStartRanges(progress, TUESDAY)).toEqual([{ start: 0, end: 40 }]);
});

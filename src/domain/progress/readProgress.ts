import type { CalendarDate } from "../calendar/calendarDate";
import type { WordRange } from "../document/types";
import type { Progress } from "./types";
import { addRange, removeRange } from "./wordRanges";

/** The ranges that had been read when `today` began. */
export function getDayStartRanges(progress: Progress, today: CalendarDate): readonly WordRange[] {
  return progress.dayStart?.date === today ? progress.dayStart.readRanges : progress.readRanges;
}

export function markRangeRead(progress: Progress, range: WordRange, today: CalendarDate): Progress {
  return {
    ...progress,
    readRanges: addRange(progress.readRanges, range),
    dayStart: { date: today, readRanges: getDayStartRanges(progress, today) },
  };
}

/** Also removes `range` from the day-start ranges, so that reading it again counts for today. */
export function markRangeUnread(
  progress: Progress,
  range: WordRange,
  today: CalendarDate,
): Progress {
  return {
    ...progress,
    readRanges: removeRange(progress.readRanges, range),
    dayStart: { date: today, readRanges: removeRange(getDayStartRanges(progress, today), range) },
  };
}

import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A local calendar date as `yyyy-MM-dd`. String order is date order. */
export type CalendarDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export function toCalendarDate(instant: Timestamp | Date): CalendarDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";

import { type CalendarDate, countDaysBetween, toCalendarDate } from "../calendar/calendarDate";

const DAYS_PER_WEEK = 7;
const MONDAY = 1;
/** A plan of up to this many days fits six rows, wherever its weeks begin. */
const MAX_SINGLE_PAGE_DAYS = 35;

export interface CalendarPage {
  /** The first and last month that the page is titled after, each as one of its days. */
  readonly firstDate: CalendarDate;
  readonly lastDate: CalendarDate;
  /** Monday to Sunday; null for a day that belongs to another page. */
  readonly weeks: readonly (readonly (CalendarDate | null)[])[];
}

export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarMonths(parseISO(endDate), parseISO(startDate));
}

/** Returns the whole month that lies `monthOffset` months after the month of `date`. */
export function getMonthPage(date: CalendarDate, monthOffset: number): CalendarPage {
  const monthStart = addMonths(startOfMonth(parseISO(date)), monthOffset);
  const firstDate = toCalendarDate(monthStart);
  const lastDate = toCalendarDate(endOfMonth(monthStart));
  const weeks = listWeeks(firstDate, lastDate).map((week) =>
    week.map((day) => (day >= firstDate && day <= lastDate ? day : null)),
  );
  return { firstDate, lastDate, weeks };
}

/** A short plan is one page even when it crosses a month's end; a longer one has a page a month. */
export function countPlanPages(today: CalendarDate, examDate: CalendarDate): number {
  const isShort = countDaysBetween(today, examDate) <= MAX_SINGLE_PAGE_DAYS;
  return isShort ? 1 : countMonthsBetween(today, examDate) + 1;
}

/** Leaves out the weeks before `today` and after `examDate`. */
export function getPlanPage(
  today: CalendarDate,
  examDate: CalendarDate,
  pageIndex: number,
): CalendarPage {
  if (countPlanPages(today, examDate) === 1) {
    return { firstDate: today, lastDate: examDate, weeks: listWeeks(today, examDate) };
  }
  const page = getMonthPage(today, pageIndex);
  const weeks = page.weeks.filter((week) =>
    week.some((day) => day !== null && day >= today && day <= examDate),
  );
  return { ...page, weeks };
}

function listWeeks(firstDate: CalendarDate, lastDate: CalendarDate): CalendarDate[][] {
  const interval = { start: parseISO(firstDate), end: parseISO(lastDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: MONDAY }).map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      toCalendarDate(addDays(weekStart, dayIndex)),
    ),
  );
}

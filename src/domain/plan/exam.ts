import { addCalendarDays, type CalendarDate, countDaysBetween } from "../calendar/calendarDate";
import type { WordRange } from "../document/types";
import type { Exam } from "../study/types";

const MIN_REVIEW_DAYS = 2;
const REVIEW_DAY_FRACTION = 0.2;

export type PlanDayKind = "reading" | "reviewOnly" | "exam";

export function isValidExamDate(examDate: CalendarDate, today: CalendarDate): boolean {
  return examDate >= today;
}

/** Fixes the review-only days now; recomputed daily, they would shrink as the exam nears. */
export function createExam(
  examDate: CalendarDate,
  today: CalendarDate,
  range: WordRange | null = null,
): Exam {
  if (!isValidExamDate(examDate, today)) {
    throw new RangeError(`examDate ${examDate} is before today, ${today}.`);
  }
  const daysUntilExam = countDaysBetween(today, examDate);
  const reviewDays = Math.max(MIN_REVIEW_DAYS, Math.round(daysUntilExam * REVIEW_DAY_FRACTION));
  return { examDate, reviewStartDate: addCalendarDays(examDate, -reviewDays), range };
}

/** Returns null for a `date` before `today` or after the exam. */
export function getPlanDayKind(
  exam: Exam,
  date: CalendarDate,
  today: CalendarDate,
): PlanDayKind | null {
  if (date === exam.examDate) return "exam";
  if (date < today || date > exam.examDate) return null;
  return date < exam.reviewStartDate ? "reading" : "reviewOnly";
}

import type { CalendarDate } from "../calendar/calendarDate";
import type { Card, Exam, Study } from "../study/types";

/** From the exam day on, no card is due until the exam date is moved or cleared. */
export function areReviewsSuspended(exam: Exam | null, today: CalendarDate): boolean {
  return exam !== null && exam.examDate <= today;
}

export function getDueCards(study: Study, today: CalendarDate): Card[] {
  if (areReviewsSuspended(study.exam, today)) return [];
  return study.cards.filter((card) => card.state !== "done" && card.dueAt <= today);
}

export function countDueCards(study: Study, today: CalendarDate): number {
  return getDueCards(study, today).length;
}

/** Returns the first date after `today` on which cards come due, or null when none is scheduled. */
export function findNextReview(
  study: Study,
  today: CalendarDate,
): { readonly date: CalendarDate; readonly cardCount: number } | null {
  if (areReviewsSuspended(study.exam, today)) return null;
  const dueDates = study.cards.map((card) => card.dueAt).filter((dueAt) => dueAt > today);
  if (dueDates.length === 0) return null;
  const date = dueDates.reduce((earliest, dueAt) => (dueAt < earliest ? dueAt : earliest));
  return { date, cardCount: dueDates.filter((dueAt) => dueAt === date).length };
}

import type { CalendarDate } from "../calendar/calendarDate";
import type { WordRange } from "../document/types";
import { createExam } from "../plan";
import { areReviewsSuspended, rescheduleCard } from "../scheduling";
import type { Exam, Study } from "./types";

/** Sets or moves the exam and reschedules the cards. Throws when `examDate` is before `today`. */
export function setExamDate(study: Study, examDate: CalendarDate, today: CalendarDate): Study {
  if (study.exam?.examDate === examDate) return study;
  return replaceExam(study, createExam(examDate, today, study.exam?.range), today);
}

export function clearExam(study: Study, today: CalendarDate): Study {
  return study.exam ? replaceExam(study, null, today) : study;
}

/** Undoes `clearExam`, with the chapters and review-only days that `exam` had. */
export function restoreExam(study: Study, exam: Exam, today: CalendarDate): Study {
  return areReviewsSuspended(exam, today) ? { ...study, exam } : replaceExam(study, exam, today);
}

/** Limits the exam to `range`; null is the whole document. */
export function setExamRange(study: Study, range: WordRange | null): Study {
  return study.exam ? { ...study, exam: { ...study.exam, range } } : study;
}

function replaceExam(study: Study, exam: Exam | null, today: CalendarDate): Study {
  const context = { today, examDate: exam?.examDate ?? null };
  return { ...study, exam, cards: study.cards.map((card) => rescheduleCard(card, context)) };
}

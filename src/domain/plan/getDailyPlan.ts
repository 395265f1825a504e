import { type CalendarDate, countDaysBetween } from "../calendar/calendarDate";
import type { WordRange } from "../document/types";
import { countWordsInRanges, findFirstUnreadIndex, getDayStartRanges } from "../progress";
import type { Progress } from "../progress/types";
import type { Exam } from "../study/types";

type PlanStatus =
  "noExam" | "reading" | "todayDone" | "allRead" | "reviewOnly" | "examToday" | "examPassed";

export interface DailyPlanInput {
  readonly exam: Exam | null;
  readonly wordCount: number;
  readonly progress: Progress;
  readonly today: CalendarDate;
  /** Without an exam, the front matter before this word is left out. */
  readonly bodyStartWordIndex?: number;
}

/** Every word count refers to the words inside `range`. */
export interface DailyPlan {
  readonly status: PlanStatus;
  /** The words that the exam covers; the document's body when there is no exam. */
  readonly range: WordRange;
  /** Constant throughout the day; 0 unless today is a reading day. */
  readonly quotaWordCount: number;
  readonly readTodayWordCount: number;
  /** Positive only when `status` is "reading". */
  readonly remainingTodayWordCount: number;
  readonly unreadWordCount: number;
  readonly firstUnreadWordIndex: number | null;
  /** Counts today and not the exam day; negative after the exam. */
  readonly daysUntilExam: number | null;
  /** Reading days left, today included. */
  readonly readingDayCount: number;
  /** Review-only days left. */
  readonly reviewDayCount: number;
}

export function getDailyPlan(input: DailyPlanInput): DailyPlan {
  const { exam, wordCount, progress, today, bodyStartWordIndex = 0 } = input;
  const range = exam?.range ?? { start: exam ? 0 : bodyStartWordIndex, end: wordCount };
  const countUnreadWords = (readRanges: readonly WordRange[]): number =>
    range.end - range.start - countWordsInRanges(readRanges, range);
  const unreadWordCount = countUnreadWords(progress.readRanges);
  const dayStartUnreadWordCount = countUnreadWords(getDayStartRanges(progress, today));
  const readTodayWordCount = Math.max(0, dayStartUnreadWordCount - unreadWordCount);

  const daysUntilExam = exam && countDaysBetween(today, exam.examDate);
  const readingDayCount = exam ? Math.max(0, countDaysBetween(today, exam.reviewStartDate)) : 0;
  const quotaWordCount =
    readingDayCount > 0 ? Math.ceil(dayStartUnreadWordCount / readingDayCount) : 0;

  const amounts = {
    range,
    quotaWordCount,
    readTodayWordCount,
    remainingTodayWordCount: Math.max(0, quotaWordCount - readTodayWordCount),
    unreadWordCount,
    firstUnreadWordIndex: findFirstUnreadIndex(progress.readRanges, range),
    daysUntilExam,
    readingDayCount,
    reviewDayCount: Math.max(0, (daysUntilExam ?? 0) - readingDayCount),
  };
  return { ...amounts, status: getPlanStatus(amounts) };
}

function getPlanStatus(plan: Omit<DailyPlan, "status">): PlanStatus {
  if (plan.daysUntilExam === null) return "noExam";
  if (plan.daysUntilExam < 0) return "examPassed";
  if (plan.daysUntilExam === 0) return "examToday";
  if (plan.readingDayCount === 0) return "reviewOnly";
  if (plan.unreadWordCount === 0) return "allRead";
  return plan.remainingTodayWordCount > 0 ? "reading" : "todayDone";
}

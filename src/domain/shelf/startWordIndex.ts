import type { DailyPlan } from "../plan";
import { findFirstUnreadIndex } from "../progress";
import type { Progress } from "../progress/types";

/** The resume position, or from the end of the text, the first unread word or else the start. */
export function getResumeWordIndex(
  wordCount: number,
  { progressWord, readRanges }: Pick<Progress, "progressWord" | "readRanges">,
): number {
  if (progressWord < wordCount - 1) return progressWord;
  return findFirstUnreadIndex(readRanges, { start: 0, end: wordCount }) ?? 0;
}

/** As `getResumeWordIndex`, but inside the exam's chapters while today's amount is open. */
export function getContinueWordIndex(
  wordCount: number,
  progress: Pick<Progress, "progressWord" | "readRanges">,
  plan: Pick<DailyPlan, "status" | "range" | "firstUnreadWordIndex">,
): number {
  const wordIndex = getResumeWordIndex(wordCount, progress);
  const isOutsideExam =
    plan.status === "reading" && (wordIndex < plan.range.start || wordIndex >= plan.range.end);
  return isOutsideExam ? (plan.firstUnreadWordIndex ?? wordIndex) : wordIndex;
}

import type { DailyPlan } from "../plan";
import { findFirstUnreadIndex } from "../progress";
import type { Progress } from "../progress/types";

/** The resume position, or from the end of the text, the body's first unread word or its start. */
export function getResumeWordIndex(
  wordCount: number,
  { progressWord, readRanges }: Pick<Progress, "progressWord" | "readRanges">,
  bodyStartWordIndex = 0,
): number {
  if (progressWord < wordCount - 1) return progressWord;
  const body = { start: bodyStartWordIndex, end: wordCount };
  return findFirstUnreadIndex(readRanges, body) ?? body.start;
}

/** As `getResumeWordIndex`, but inside the exam's chapters while today's amount is open. */
export function getContinueWordIndex(
  wordCount: number,
  progress: Pick<Progress, "progressWord" | "readRanges">,
  plan: Pick<DailyPlan, "status" | "range" | "firstUnreadWordIndex">,
  bodyStartWordIndex = 0,
): number {
  // An exam on the whole document includes its front matter.
  const firstWordIndex = plan.status === "reading" ? 0 : bodyStartWordIndex;
  const wordIndex = getResumeWordIndex(wordCount, progress, firstWordIndex);
  const isOutsideExam =
    plan.status === "reading" && (wordIndex < plan.range.start || wordIndex >= plan.range.end);
  return isOutsideExam ? (plan.firstUnreadWordIndex ?? wordIndex) : wordIndex;
}

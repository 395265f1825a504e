import type { DailyPlan } from "../plan";
import type { Progress } from "../progress/types";

/**
 * The resume position, unless reading on from it would be useless: at the end of the text, or
 * outside the exam's chapters while today's amount is open.
 */
export function getContinueWordIndex(
  wordCount: number,
  { progressWord }: Pick<Progress, "progressWord">,
  plan: Pick<DailyPlan, "status" | "range" | "firstUnreadWordIndex">,
): number {
  const isAtEnd = progressWord >= wordCount - 1;
  const isOutsideExam =
    plan.status === "reading" &&
    (progressWord < plan.range.start || progressWord >= plan.range.end);
  return isAtEnd || isOutsideExam ? (plan.firstUnreadWordIndex ?? 0) : progressWord;
}

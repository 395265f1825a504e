import { getMainChapterRange } from "../document/getMainChapterRange";
import type { DocumentIndex, WordRange } from "../document/types";
import type { DailyPlan } from "../plan";
import { removeRange } from "../progress";

export interface SessionTarget {
  readonly kind: "quota" | "chapterEnd" | "textEnd" | "time";
  /** From the position at which the target was set to the word index that reaches it. */
  readonly range: WordRange;
}

interface SessionTargetInput {
  readonly index: Pick<DocumentIndex, "wordCount" | "chapters">;
  readonly wordIndex: number;
  readonly wpm: number;
  readonly plan: Pick<DailyPlan, "range" | "remainingTodayWordCount">;
  readonly readRanges: readonly WordRange[];
}

const TARGET_MINUTES = 10;
/** A nearer chapter end, such as that of a title page, is not worth a pause. */
const MIN_CHAPTER_TARGET_WORD_COUNT = 100;

/** Today's quota where reading on can meet it; else the chapter's end or ten minutes of reading. */
export function getSessionTarget(input: SessionTargetInput): SessionTarget {
  const { index, wordIndex: start, wpm } = input;
  const quotaEnd = findQuotaEnd(input);
  if (quotaEnd !== null) return { kind: "quota", range: { start, end: quotaEnd } };

  const timeEnd = start + TARGET_MINUTES * wpm;
  const { end } = getMainChapterRange(index, start + MIN_CHAPTER_TARGET_WORD_COUNT);
  if (timeEnd < end) return { kind: "time", range: { start, end: timeEnd } };
  return { kind: end < index.wordCount ? "chapterEnd" : "textEnd", range: { start, end } };
}

/** Returns null when no quota is left, or too few unread words of the exam follow `wordIndex`. */
function findQuotaEnd({ wordIndex, plan, readRanges }: SessionTargetInput): number | null {
  let remainingWordCount = plan.remainingTodayWordCount;
  if (remainingWordCount === 0) return null;

  const followingRange = { start: Math.max(wordIndex, plan.range.start), end: plan.range.end };
  const unreadRanges = readRanges.reduce<readonly WordRange[]>(removeRange, [followingRange]);
  for (const { start, end } of unreadRanges) {
    if (end - start >= remainingWordCount) return start + remainingWordCount;
    remainingWordCount -= end - start;
  }
  return null;
}

/** A quota counts today's new words from every session; other targets count the distance moved. */
export function getTargetProgress(
  { kind, range }: SessionTarget,
  wordIndex: number,
  plan: Pick<DailyPlan, "quotaWordCount" | "readTodayWordCount">,
): { readonly readWordCount: number; readonly totalWordCount: number } {
  const isQuota = kind === "quota" && plan.quotaWordCount > 0;
  const totalWordCount = isQuota ? plan.quotaWordCount : range.end - range.start;
  const readWordCount = isQuota ? plan.readTodayWordCount : wordIndex - range.start;
  return { readWordCount: Math.max(0, Math.min(readWordCount, totalWordCount)), totalWordCount };
}

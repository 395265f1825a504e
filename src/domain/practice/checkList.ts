import { normalizeAnswer } from "./normalizeAnswer";

/** `misplaced` is an item that the user recalled, but at another position or in another group. */
type RecallStatus = "correct" | "misplaced" | "missed";

export interface RecallTarget {
  readonly item: string;
  /** Targets with the same `groupIndex` may be answered in any order. */
  readonly groupIndex?: number;
}

export interface ItemResult {
  readonly status: RecallStatus;
  /** The wrong answer that was given for a `missed` item; empty when there was none. */
  readonly wrongAnswer: string;
}

/** Checks `answers[i]` against `targets[i]`. Each answer counts for at most one target. */
export function checkList(
  targets: readonly RecallTarget[],
  answers: readonly string[],
): ItemResult[] {
  const unusedAnswers = new Map(answers.map((answer, index) => [index, normalizeAnswer(answer)]));

  function takeAnswer(item: string, isEligible: (answerIndex: number) => boolean): boolean {
    const expected = normalizeAnswer(item);
    const match = [...unusedAnswers].find(([index, key]) => key === expected && isEligible(index));
    return match !== undefined && unusedAnswers.delete(match[0]);
  }

  function isSameGroup(firstIndex: number, secondIndex: number): boolean {
    const groupIndex = targets[firstIndex]?.groupIndex;
    if (groupIndex === undefined) return firstIndex === secondIndex;
    return groupIndex === targets[secondIndex]?.groupIndex;
  }

  const correctFlags = targets.map(({ item }, index) =>
    takeAnswer(item, (answerIndex) => isSameGroup(index, answerIndex)),
  );
  const statuses = targets.map(({ item }, index): RecallStatus => {
    if (correctFlags[index]) return "correct";
    return takeAnswer(item, () => true) ? "misplaced" : "missed";
  });

  return statuses.map((status, index) => {
    const answerIndex = [...unusedAnswers.keys()].find((other) => isSameGroup(index, other));
    if (status !== "missed" || answerIndex === undefined) return { status, wrongAnswer: "" };
    unusedAnswers.delete(answerIndex);
    return { status, wrongAnswer: answers[answerIndex]?.trim() ?? "" };
  });
}

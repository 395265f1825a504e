import type { Card } from "../study/types";
import type { Grade } from "./schedule";

const MAX_ROUND_SIZE = 20;

export interface ReviewRound {
  readonly cardIds: readonly string[];
  /** The cards still to be answered; the first is the current card. */
  readonly queue: readonly string[];
  readonly firstGradeByCardId: Readonly<Record<string, Grade>>;
}

/** Takes the most overdue of `cards` first, and the lowest ease among those due on the same day. */
export function createReviewRound(cards: readonly Card[]): ReviewRound {
  const cardIds = [...cards]
    .sort(compareByPriority)
    .slice(0, MAX_ROUND_SIZE)
    .map((card) => card.id);
  return { cardIds, queue: cardIds, firstGradeByCardId: {} };
}

/** A card graded Again returns at the end of the queue. */
export function advanceRound(round: ReviewRound, cardId: string, grade: Grade): ReviewRound {
  const otherCardIds = round.queue.filter((id) => id !== cardId);
  return {
    ...round,
    queue: grade === "again" ? [...otherCardIds, cardId] : otherCardIds,
    firstGradeByCardId: { [cardId]: grade, ...round.firstGradeByCardId },
  };
}

export function countFirstGrades(round: ReviewRound, grade: Grade): number {
  return Object.values(round.firstGradeByCardId).filter((first) => first === grade).length;
}

function compareByPriority(left: Card, right: Card): number {
  if (left.dueAt !== right.dueAt) return left.dueAt < right.dueAt ? -1 : 1;
  return left.ease - right.ease;
}

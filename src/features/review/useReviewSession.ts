import { useState } from "react";

import {
  advanceRound,
  createReviewRound,
  getDueCards,
  type Grade,
  type ReviewRound,
} from "@/domain/scheduling";
import { recordGrade, restoreCard } from "@/domain/study";
import type { Card, Study } from "@/domain/study/types";
import { useStores, useToday } from "@/stores";

interface UndoEntry {
  readonly round: ReviewRound;
  readonly card: Card;
}

export interface ReviewSession {
  readonly round: ReviewRound;
  /** Undefined when the round is over. */
  readonly currentCard: Card | undefined;
  /** The cards of the round that need no further answer. */
  readonly completedCount: number;
  /** The grades given and not undone, over all rounds. */
  readonly gradeCount: number;
  /** The cards left for further rounds. */
  readonly remainingCount: number;
  submitGrade(card: Card, grade: Grade): void;
  undoGrade(): void;
  startNextRound(): void;
}

/** Runs rounds over the due cards, or over all cards without storing anything when `isPractice`. */
export function useReviewSession(
  documentId: string,
  study: Study,
  isPractice: boolean,
): ReviewSession {
  const stores = useStores();
  const today = useToday();
  const [undoStack, setUndoStack] = useState<readonly UndoEntry[]>([]);

  const gradedCardIds = new Set(undoStack.map(({ card }) => card.id));
  const eligibleCards = isPractice ? study.cards : getDueCards(study, today);
  const [round, setRound] = useState(() => createReviewRound(eligibleCards));

  // A queued card drops out when its highlight is removed or the exam day begins.
  const cardById = new Map(eligibleCards.map((card) => [card.id, card]));
  const queuedCards = round.queue.flatMap((cardId) => cardById.get(cardId) ?? []);
  const remainingCards = eligibleCards.filter(({ id }) => !(isPractice && gradedCardIds.has(id)));

  return {
    round,
    currentCard: queuedCards[0],
    completedCount: round.cardIds.length - queuedCards.length,
    gradeCount: undoStack.length,
    remainingCount: remainingCards.length,
    submitGrade(card, grade) {
      if (!isPractice) {
        stores.updateStudy(documentId, (state) => recordGrade(state, card.id, grade, today));
      }
      setUndoStack([...undoStack, { round, card }]);
      setRound(advanceRound(round, card.id, grade));
    },
    undoGrade() {
      const entry = undoStack.at(-1);
      if (!entry) return;
      if (!isPractice) {
        stores.updateStudy(documentId, (state) => restoreCard(state, entry.card, today));
      }
      setUndoStack(undoStack.slice(0, -1));
      setRound(entry.round);
    },
    startNextRound: () => setRound(createReviewRound(remainingCards)),
  };
}

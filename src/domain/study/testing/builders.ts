import type { Card, Highlight, Study } from "../types";
import { EMPTY_STUDY } from "../types";

export const TODAY = "2027-03-01";

export function buildHighlight(changes: Partial<Highlight> = {}): Highlight {
  return {
    id: "highlight",
    documentId: "document",
    startWord: 10,
    endWord: 19,
    text: "Osmosis is the movement of water across a membrane.",
    sentenceText: null,
    tag: "definition",
    createdAt: 0,
    ...changes,
  };
}

export function buildCard(changes: Partial<Card> = {}): Card {
  return {
    id: "card",
    highlightId: "highlight",
    question: "What is osmosis?",
    answer: "The movement of water across a membrane.",
    dueAt: TODAY,
    intervalDays: 0,
    ease: 2.5,
    reps: 0,
    state: "new",
    lastReviewedAt: null,
    isEdited: false,
    ...changes,
  };
}

export function buildStudy(cards: Card[], changes: Partial<Study> = {}): Study {
  const highlights = cards.map((card) => buildHighlight({ id: card.highlightId }));
  return { ...EMPTY_STUDY, highlights, cards, ...changes };
}

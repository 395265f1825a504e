import type { CalendarDate, Timestamp } from "../calendar/calendarDate";
import type { WordRange } from "../document/types";
import type { BreathingMinutes, ReadingMode } from "../library/types";

export const HIGHLIGHT_TAGS = ["definition", "date", "keypoint", "unclear"] as const;
export type HighlightTag = (typeof HIGHLIGHT_TAGS)[number];

export const CARD_STATES = ["new", "learning", "review", "done"] as const;
type CardState = (typeof CARD_STATES)[number];

export interface Highlight {
  readonly id: string;
  readonly documentId: string;
  readonly startWord: number;
  /** Exclusive. */
  readonly endWord: number;
  readonly text: string;
  /** The whole sentences around `text`; null when `text` already consists of whole sentences. */
  readonly sentenceText: string | null;
  readonly tag: HighlightTag;
  readonly createdAt: Timestamp;
}

export interface Card {
  readonly id: string;
  readonly highlightId: string;
  readonly question: string;
  readonly answer: string;
  readonly dueAt: CalendarDate;
  readonly intervalDays: number;
  readonly ease: number;
  readonly reps: number;
  readonly state: CardState;
  readonly lastReviewedAt: CalendarDate | null;
  readonly isEdited: boolean;
}

export interface Session {
  readonly id: string;
  readonly documentId: string;
  readonly mode: ReadingMode;
  readonly startedAt: Timestamp;
  /** Null while the session is running. */
  readonly endedAt: Timestamp | null;
  readonly wordsRead: number;
  readonly wpm: number | null;
  readonly breathingMin: 0 | BreathingMinutes;
  readonly noiseOn: boolean;
  readonly recallSentence: string | null;
}

export interface Exam {
  readonly examDate: CalendarDate;
  /** First review-only day, fixed when `examDate` is set. */
  readonly reviewStartDate: CalendarDate;
  /** The words of the chapters that the exam covers; null for the whole document. */
  readonly range: WordRange | null;
}

/** Everything that is stored about studying one document. */
export interface Study {
  readonly highlights: readonly Highlight[];
  readonly cards: readonly Card[];
  readonly sessions: readonly Session[];
  readonly exam: Exam | null;
}

export const EMPTY_STUDY: Study = { highlights: [], cards: [], sessions: [], exam: null };

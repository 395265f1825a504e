import type { CalendarDate, Timestamp } from "../calendar/calendarDate";
import type { WordRange } from "../document/types";

/** The last save of a running session, which closes that session if the app is killed. */
export interface SessionCheckpoint {
  readonly sessionId: string;
  readonly savedAt: Timestamp;
  readonly wordsRead: number;
}

export interface Progress {
  /** The resume position, the same in every mode. */
  readonly progressWord: number;
  /** Sorted, disjoint and non-adjacent. */
  readonly readRanges: readonly WordRange[];
  /** `readRanges` as they were before their first change on `date`. */
  readonly dayStart: {
    readonly date: CalendarDate;
    readonly readRanges: readonly WordRange[];
  } | null;
  readonly sessionCheckpoint: SessionCheckpoint | null;
}

export const EMPTY_PROGRESS: Progress = {
  progressWord: 0,
  readRanges: [],
  dayStart: null,
  sessionCheckpoint: null,
};

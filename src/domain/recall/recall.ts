import { millisecondsInMinute } from "date-fns/constants";

import type { Study } from "../study/types";

export const MAX_RECALL_LENGTH = 200;

interface SessionSummary {
  readonly wordCount: number;
  /** At least 1. */
  readonly minuteCount: number;
  readonly cardCount: number;
}

export function setRecallSentence(study: Study, sessionId: string, sentence: string): Study {
  const recallSentence = sentence.trim().replace(/\s+/g, " ");
  const sessions = study.sessions.map((session) =>
    session.id === sessionId ? { ...session, recallSentence } : session,
  );
  return { ...study, sessions };
}

/** Null when the session is unknown or still running. */
export function summarizeSession(study: Study, sessionId: string): SessionSummary | null {
  const session = study.sessions.find(({ id }) => id === sessionId);
  if (!session || session.endedAt === null) return null;
  const { startedAt, endedAt, wordsRead } = session;
  const newHighlights = study.highlights.filter(
    ({ createdAt }) => createdAt >= startedAt && createdAt <= endedAt,
  );
  return {
    wordCount: wordsRead,
    minuteCount: Math.max(1, Math.round((endedAt - startedAt) / millisecondsInMinute)),
    cardCount: newHighlights.filter(({ tag }) => tag !== "unclear").length,
  };
}

import type { SessionCheckpoint } from "../progress/types";
import type { Session, Study } from "../study/types";

export type SessionSettings = Pick<Session, "mode" | "wpm" | "noiseOn">;

export type NewSession = Omit<Session, "endedAt" | "wordsRead" | "recallSentence">;

/** Adds a running session, and closes any that a killed app left open at `lastCheckpoint`. */
export function startSession(
  study: Study,
  session: NewSession,
  lastCheckpoint: SessionCheckpoint | null,
): Study {
  const closedSessions = study.sessions.map((stored) => closeAtCheckpoint(stored, lastCheckpoint));
  return {
    ...study,
    sessions: [
      ...closedSessions,
      { ...session, endedAt: null, wordsRead: 0, recallSentence: null },
    ],
  };
}

/** Closes the session of `checkpoint`, with the `settings` that it ended in. */
export function closeSession(
  study: Study,
  checkpoint: SessionCheckpoint,
  settings: SessionSettings,
): Study {
  return {
    ...study,
    sessions: study.sessions.map((session) =>
      session.id === checkpoint.sessionId
        ? { ...closeAtCheckpoint(session, checkpoint), ...settings }
        : session,
    ),
  };
}

function closeAtCheckpoint(session: Session, checkpoint: SessionCheckpoint | null): Session {
  if (session.endedAt !== null) return session;
  if (checkpoint?.sessionId !== session.id) return { ...session, endedAt: session.startedAt };
  return {
    ...session,
    // The phone's clock can be set back during a session.
    endedAt: Math.max(session.startedAt, checkpoint.savedAt),
    wordsRead: checkpoint.wordsRead,
  };
}

import type { SessionCheckpoint } from "../progress/types";
import type { Session, Study } from "../study/types";

export type SessionSettings = Pick<Session, "mode" | "wpm" | "noiseOn">;

export type NewSession = Omit<Session, "endedAt" | "wordsRead" | "recallSentence">;

export function startSession(study: Study, newSession: NewSession): Study {
  const session = { ...newSession, endedAt: null, wordsRead: 0, recallSentence: null };
  return { ...study, sessions: [...study.sessions, session] };
}

/** Closes the session of `checkpoint`, with the `settings` that it ended in. */
export function closeSession(
  study: Study,
  { sessionId, savedAt, wordsRead }: SessionCheckpoint,
  settings: SessionSettings,
): Study {
  const sessions = study.sessions.map((session) =>
    session.id === sessionId
      ? // The phone's clock can be set back during a session.
        { ...session, ...settings, wordsRead, endedAt: Math.max(session.startedAt, savedAt) }
      : session,
  );
  return { ...study, sessions };
}

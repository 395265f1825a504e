import type { Session, Study } from "../study/types";
import type { SessionCheckpoint } from "./types";

/** Ends each session that a killed app left open: at `checkpoint`, or at its start without one. */
export function closeInterruptedSessions(
  study: Study,
  checkpoint: SessionCheckpoint | null,
): Study {
  const sessions = study.sessions.map((session): Session => {
    if (session.endedAt !== null) return session;
    if (session.id !== checkpoint?.sessionId) return { ...session, endedAt: session.startedAt };
    return { ...session, endedAt: checkpoint.savedAt, wordsRead: checkpoint.wordsRead };
  });
  return { ...study, sessions };
}

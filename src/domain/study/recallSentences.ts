import type { Timestamp } from "../calendar/calendarDate";
import type { Study } from "./types";

export interface RecallSentence {
  readonly sessionId: string;
  readonly writtenAt: Timestamp;
  readonly text: string;
}

/** Returns the newest first. */
export function listRecallSentences(study: Study): RecallSentence[] {
  return study.sessions
    .flatMap(({ id, startedAt, endedAt, recallSentence }) =>
      recallSentence
        ? [{ sessionId: id, writtenAt: endedAt ?? startedAt, text: recallSentence }]
        : [],
    )
    .sort((left, right) => right.writtenAt - left.writtenAt);
}

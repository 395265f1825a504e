import { EMPTY_STUDY } from "../study/types";
import { closeSession, type NewSession, startSession } from "./sessionRecords";

const SETTINGS = { mode: "spot", wpm: 250, noiseOn: false } as const;
const FIRST: NewSession = {
  ...SETTINGS,
  id: "a",
  documentId: "d",
  startedAt: 100,
  breathingMin: 1,
};
const SECOND: NewSession = { ...FIRST, id: "b", startedAt: 900 };
const CHECKPOINT = { sessionId: "a", savedAt: 500, wordsRead: 42 };
const RUNNING_STUDY = startSession(EMPTY_STUDY, FIRST);

it("stores a session as running when it starts", () => {
  expect(RUNNING_STUDY.sessions).toEqual([
    { ...FIRST, endedAt: null, wordsRead: 0, recallSentence: null },
  ]);
});

it("closes a session with its last checkpoint and settings", () => {
  const settings = { mode: "page", wpm: null, noiseOn: true } as const;

  expect(closeSession(RUNNING_STUDY, CHECKPOINT, settings).sessions[0]).toMatchObject({
    ...settings,
    endedAt: 500,
    wordsRead: 42,
  });
});

it("never ends a session before its start when the clock was set back", () => {
  const study = closeSession(RUNNING_STUDY, { ...CHECKPOINT, savedAt: 1 }, SETTINGS);

  expect(study.sessions[0]?.endedAt).toBe(100);
});

it("leaves other sessions as they are", () => {
  const study = closeSession(startSession(RUNNING_STUDY, SECOND), CHECKPOINT, SETTINGS);

  expect(study.sessions[1]).toMatchObject({ id: "b", endedAt: null });
});

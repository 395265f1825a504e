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
const RUNNING_STUDY = startSession(EMPTY_STUDY, FIRST, null);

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

it("closes a session that a killed app left open at its last save", () => {
  const study = startSession(RUNNING_STUDY, SECOND, CHECKPOINT);

  expect(study.sessions).toMatchObject([{ endedAt: 500, wordsRead: 42 }, { endedAt: null }]);
});

it("closes a session that was never saved at its start", () => {
  const study = startSession(RUNNING_STUDY, SECOND, { ...CHECKPOINT, sessionId: "older" });

  expect(study.sessions[0]).toMatchObject({ endedAt: 100, wordsRead: 0 });
});

it("leaves a closed session as it is when the next one starts", () => {
  const closedStudy = closeSession(RUNNING_STUDY, CHECKPOINT, SETTINGS);

  const study = startSession(closedStudy, SECOND, { ...CHECKPOINT, savedAt: 800 });

  expect(study.sessions[0]).toBe(closedStudy.sessions[0]);
});

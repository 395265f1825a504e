import { createPassage } from "@/domain/speech/testing/createPassage";

import { createFakeSpeech } from "../../../dev/fakes/createFakeSpeech";
import { createNarrator } from "./createNarrator";

const WORD_MS = 60_000 / 175;
const passage = createPassage("Cells divide very often. Some never do.", 10);

function setUp(languageCode = "en") {
  const speech = createFakeSpeech();
  const wordIndexes: number[] = [];
  const listener = {
    onWord: (wordIndex: number) => wordIndexes.push(wordIndex),
    onDone: jest.fn(),
    onFailure: jest.fn(),
    onInterruption: jest.fn(),
  };
  return { speech, wordIndexes, listener, narrator: createNarrator(speech, languageCode) };
}

beforeEach(() => jest.useFakeTimers());

it("speaks one sentence an utterance and reports each word once", async () => {
  const { speech, narrator, listener, wordIndexes } = setUp();

  narrator.play(passage, listener);
  await jest.runAllTimersAsync();

  expect(speech.requests.map(({ text }) => text)).toEqual([
    "Cells divide very often.",
    "Some never do.",
  ]);
  expect(wordIndexes).toEqual([10, 11, 12, 13, 14, 15, 16]);
  expect(listener.onDone).toHaveBeenCalledTimes(1);
});

it("advances by sentence when the engine has no word events", async () => {
  const { speech, narrator, listener, wordIndexes } = setUp();
  speech.engine = "noWordEvents";

  narrator.play(passage, listener);
  await jest.runAllTimersAsync();

  expect(wordIndexes).toEqual([10, 14]);
  expect(listener.onDone).toHaveBeenCalledTimes(1);
});

it("ignores word events that repeat or go back", async () => {
  const { speech, narrator, listener, wordIndexes } = setUp();
  const speak = jest.spyOn(speech, "speak").mockImplementation(() => undefined);

  narrator.play(passage, listener);
  await jest.runAllTimersAsync();
  for (const charIndex of [6, 8, 0, 13]) speak.mock.calls[0]![1].onBoundary(charIndex);

  expect(wordIndexes).toEqual([10, 11, 12]);
});

it("passes over punctuation without sending it to the engine", async () => {
  const { speech, narrator, listener } = setUp();

  narrator.play(createPassage("* * *"), listener);
  await jest.runAllTimersAsync();

  expect(speech.requests).toEqual([]);
  expect(listener.onDone).toHaveBeenCalledTimes(1);
});

it("speaks with a voice of the document's language", async () => {
  const { speech, narrator, listener } = setUp("de");

  narrator.play(passage, listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(speech.requests[0]!.voice.languageTag).toBe("de-DE");
});

it("continues from the current word, once, after several speed steps", async () => {
  const { speech, narrator, listener } = setUp();
  narrator.play(passage, listener);
  await jest.advanceTimersByTimeAsync(WORD_MS + 10);

  for (const speed of [1.1, 1.2, 1.3]) narrator.setSpeed(speed);
  await jest.runAllTimersAsync();

  expect(speech.requests.map(({ text, speed }) => [text, speed])).toEqual([
    ["Cells divide very often.", 1],
    ["very often.", 1.3],
    ["Some never do.", 1.3],
  ]);
});

it("does not speak when it is stopped while the voices load", async () => {
  const { speech, narrator, listener } = setUp();

  narrator.play(passage, listener);
  narrator.stop();
  await jest.runAllTimersAsync();

  expect(speech.requests).toEqual([]);
});

it("does not restart for a speed change that precedes a stop", async () => {
  const { speech, narrator, listener } = setUp();
  narrator.play(passage, listener);
  await jest.advanceTimersByTimeAsync(10);

  narrator.setSpeed(2);
  narrator.stop();
  await jest.runAllTimersAsync();

  expect(speech.requests).toHaveLength(1);
});

it("reports nothing more of a passage that was replaced", async () => {
  const { narrator, listener, wordIndexes } = setUp();
  narrator.play(passage, listener);
  await jest.advanceTimersByTimeAsync(10);

  narrator.play(createPassage("* * *", 50), listener);
  await jest.runAllTimersAsync();

  expect(wordIndexes).toEqual([10, 50]);
  expect(listener.onDone).toHaveBeenCalledTimes(1);
});

it("reports an interruption and does not finish the passage", async () => {
  const { speech, narrator, listener } = setUp();
  narrator.play(passage, listener);
  await jest.advanceTimersByTimeAsync(10);

  speech.interrupt();
  await jest.runAllTimersAsync();

  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  expect(listener.onDone).not.toHaveBeenCalled();
});

it.each([
  ["noEngine", "en", { voices: [] }],
  ["noVoice", "ja", {}],
  ["engineError", "en", { engine: "silent" }],
])("reports the failure %s", async (expectedFailure, languageCode, overrides) => {
  const { speech, narrator, listener } = setUp(languageCode);
  Object.assign(speech, overrides);

  narrator.play(passage, listener);
  await jest.runAllTimersAsync();

  expect(listener.onFailure.mock.calls).toEqual([[expectedFailure]]);
  expect(listener.onDone).not.toHaveBeenCalled();
});

it("finds a voice that was installed after a failure", async () => {
  const { speech, narrator, listener } = setUp("ja");
  narrator.play(passage, listener);
  await jest.runAllTimersAsync();

  speech.voices = [{ identifier: "kyoko", languageTag: "ja-JP", isEnhanced: false }];
  narrator.play(passage, listener);
  await jest.runAllTimersAsync();

  expect(listener.onDone).toHaveBeenCalledTimes(1);
});

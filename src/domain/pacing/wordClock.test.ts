import { buildPage } from "./testing/buildPage";
import { getWordFraction, INITIAL_WORD_CLOCK, isInRepeatBlank, stepWordClock } from "./wordClock";
import { getWordDurationsMs } from "./wordDurations";

const PARAGRAPH = "When water crosses the membrane, the cell swells. It costs no energy at all.";
const PAGE = buildPage(Array(40).fill(PARAGRAPH));
const EASE_IN_WORD_COUNT = 28;

/** Plays `durationsMs` frame by frame and returns the time at which each word was committed. */
function simulatePlayback({
  durationsMs,
  getFrameMs = (_frameIndex: number) => 1000 / 60,
  getCommitLatencyMs = (_stepId: number) => 0,
}) {
  const commitTimesMs = [0];
  let clock = INITIAL_WORD_CLOCK;
  let commitDueMs = Infinity;
  for (let frameIndex = 0, nowMs = 0; commitTimesMs.length <= durationsMs.length; frameIndex++) {
    const stepId = commitTimesMs.length - 1;
    const frameMs = getFrameMs(frameIndex);
    nowMs += frameMs;
    clock = stepWordClock(clock, { stepId, durationMs: durationsMs[stepId] }, frameMs);
    if (clock.isFinished) commitDueMs = Math.min(commitDueMs, nowMs + getCommitLatencyMs(stepId));
    if (nowMs >= commitDueMs) {
      commitTimesMs.push(nowMs);
      commitDueMs = Infinity;
    }
  }
  return commitTimesMs;
}

function getVisibleTimesMs(commitTimesMs: number[]) {
  return commitTimesMs.slice(1).map((timeMs, offset) => timeMs - commitTimesMs[offset]!);
}

describe.each([30, 60, 120])("at %i Hz", (refreshRate) => {
  it.each([100, 250, 600])("plays at %i wpm after the ease-in", (wpm) => {
    const commitTimesMs = simulatePlayback({
      durationsMs: getWordDurationsMs(PAGE, wpm),
      getFrameMs: () => 1000 / refreshRate,
      getCommitLatencyMs: () => 10,
    }).slice(EASE_IN_WORD_COUNT);

    const minutes = (commitTimesMs.at(-1)! - commitTimesMs[0]!) / 60_000;
    expect(Math.abs((commitTimesMs.length - 1) / minutes / wpm - 1)).toBeLessThan(0.002);
  });
});

describe.each([60, 120])("with stalls at %i Hz", (refreshRate) => {
  const frameMs = 1000 / refreshRate;
  const durationsMs = Array(200).fill(100);

  it("shortens no word by more than three frames after a frame of 800 ms", () => {
    const commitTimesMs = simulatePlayback({
      durationsMs,
      getFrameMs: (frameIndex) => (frameIndex % 97 === 96 ? 800 : frameMs),
    });

    expect(Math.min(...getVisibleTimesMs(commitTimesMs))).toBeGreaterThan(100 - 34 - frameMs);
  });

  it("gives a word its whole duration when it is committed 800 ms late", () => {
    const commitTimesMs = simulatePlayback({
      durationsMs,
      getFrameMs: () => frameMs,
      getCommitLatencyMs: (stepId) => (stepId === 49 ? 800 : 0),
    });

    expect(getVisibleTimesMs(commitTimesMs)[50]).toBeGreaterThanOrEqual(100);
  });
});

it("starts slowly and reaches the set speed after two seconds", () => {
  const visibleTimesMs = getVisibleTimesMs(
    simulatePlayback({ durationsMs: Array(20).fill(200), getFrameMs: () => 1 }),
  );

  expect(visibleTimesMs[0]).toBeGreaterThan(300);
  expect(visibleTimesMs[10]).toBeCloseTo(200, -1);
});

it("restarts the word's time after a seek", () => {
  const clock = { ...INITIAL_WORD_CLOCK, stepId: 1, elapsedMs: 150 };

  expect(stepWordClock(clock, { stepId: 2, durationMs: 200 }, 16).elapsedMs).toBe(0);
});

it.each([
  ["a word that is a quarter played", { stepId: 1, elapsedMs: 50 }, 0.25],
  ["a finished word", { stepId: 1, elapsedMs: 5, isFinished: true }, 1],
  ["a word that the clock has not reached", { stepId: 0, elapsedMs: 50 }, 0],
])("reports the fraction of %s", (_, clock, expectedFraction) => {
  const word = { stepId: 1, durationMs: 200 };

  expect(getWordFraction({ ...INITIAL_WORD_CLOCK, ...clock }, word)).toBe(expectedFraction);
});

it.each([
  [240, 59, true],
  [240, 60, false],
  [67, 0, true],
  [67, 17, false],
])("blanks a repeated word of %i ms after %i ms: %s", (durationMs, sinceChangeMs, expected) => {
  const clock = { ...INITIAL_WORD_CLOCK, stepId: 1, sinceChangeMs };

  expect(isInRepeatBlank(clock, { stepId: 1, durationMs, isRepeat: true })).toBe(expected);
});

it("does not blank a word that differs from the previous one", () => {
  const clock = { ...INITIAL_WORD_CLOCK, stepId: 1 };

  expect(isInRepeatBlank(clock, { stepId: 1, durationMs: 240 })).toBe(false);
});

import {
  getDifferences,
  getRootMeanSquare,
  measurePeriodicity,
  measureSpectralSlope,
} from "../../src/domain/noise/testing/signalAnalysis";
import { getAudioContextStates, readAudioOutput, recordAudioOutput } from "../support/audio";
import { expect, openScenario, readStoredState, tapButton, test } from "../support/test";

const FADE_IN_SECONDS = 2;
/** More than twice the four seconds that are queued, so a looped queue would show as a period. */
const ANALYSED_SECONDS = 9;
const WINDOW_LENGTH = 256;

function getLowestWindowLevel(samples: Float64Array) {
  const windowCount = Math.floor(samples.length / WINDOW_LENGTH);
  const levels = Array.from({ length: windowCount }, (_, index) =>
    getRootMeanSquare(samples.subarray(index * WINDOW_LENGTH, (index + 1) * WINDOW_LENGTH)),
  );
  return Math.min(...levels);
}

test("check 8: noise plays with no repeating period, and ending the session stops it", async ({
  page,
}) => {
  await recordAudioOutput(page);
  await openScenario(page, "audio-setup");
  await page.getByRole("switch", { name: "Breathe first" }).tap();
  await page.getByRole("switch", { name: "Pink noise" }).tap();
  await tapButton(page, "Start");

  const { samples, sampleRate } = await readAudioOutput(page, FADE_IN_SECONDS + ANALYSED_SECONDS);
  const noise = samples.slice(FADE_IN_SECONDS * sampleRate);
  const steps = getDifferences(noise);
  const stepLevel = getRootMeanSquare(steps);
  expect(getRootMeanSquare(noise), "audible").toBeGreaterThan(0.01);
  expect(getRootMeanSquare(noise), "quiet").toBeLessThan(0.03);
  expect(measurePeriodicity(noise), "no period").toBeLessThan(0.05);
  expect(Math.abs(measureSpectralSlope(noise, sampleRate) + 3), "pink").toBeLessThan(0.5);
  expect(getLowestWindowLevel(steps), "no gap").toBeGreaterThan(stepLevel / 2);
  // A step changes two uniform terms, so it is at most 3.5 times the RMS step.
  expect(steps.filter((step) => Math.abs(step) > 3.6 * stepLevel).length, "no click").toBe(0);

  await tapButton(page, "End the session");

  await expect.poll(() => getAudioContextStates(page)).toEqual(["closed"]);
  const lastSteps = getDifferences((await readAudioOutput(page)).samples.slice(-WINDOW_LENGTH));
  expect(getRootMeanSquare(lastSteps), "faded out").toBeLessThan(stepLevel / 2);
  await expect
    .poll(async () => (await readStoredState(page)).documents[0]!.study.sessions)
    .toMatchObject([{ breathingMin: 0, noiseOn: true, endedAt: expect.any(Number) }]);
});

import { createHash } from "node:crypto";

import { createPinkNoiseGenerator } from "./createPinkNoiseGenerator";
import {
  getRootMeanSquare,
  measurePeriodicity,
  measureSpectralSlope,
} from "./testing/signalAnalysis";

const SAMPLE_COUNT = 2 ** 18;

/** A seeded replacement for Math.random, long enough for SAMPLE_COUNT samples. */
function createSeededRandom(seed = "seed") {
  const bytes = createHash("shake128", { outputLength: 12 * SAMPLE_COUNT })
    .update(seed)
    .digest();
  let index = 0;
  return () => bytes.readUInt32LE(4 * index++) / 2 ** 32;
}

function generateSamples(getRandomNumber = createSeededRandom(), sampleCount = SAMPLE_COUNT) {
  const samples = new Float32Array(sampleCount);
  createPinkNoiseGenerator(getRandomNumber).fillBuffer(samples);
  return samples;
}

describe("spectrum", () => {
  it.each([44_100, 48_000, 96_000])(
    "falls by 3 ± 0.5 dB an octave from 100 Hz to 8 kHz at %i Hz",
    (sampleRate) => {
      const slope = measureSpectralSlope(generateSamples(), sampleRate);

      expect(Math.abs(slope + 3)).toBeLessThan(0.5);
    },
  );

  it("measures white noise as flat, as a control", () => {
    const getRandomNumber = createSeededRandom();
    const whiteNoise = Float32Array.from({ length: SAMPLE_COUNT }, () => getRandomNumber() - 0.5);

    expect(Math.abs(measureSpectralSlope(whiteNoise, 48_000))).toBeLessThan(0.2);
  });
});

describe("amplitude", () => {
  it.each([
    [0, -1],
    [1 - Number.EPSILON, 1],
  ])("does not exceed full scale when every random number is %d", (randomNumber, extreme) => {
    expect(new Set(generateSamples(() => randomNumber, 10_000))).toEqual(new Set([extreme]));
  });

  it("has an RMS level of about 0.16 and no clipped sample", () => {
    const samples = generateSamples();

    expect(getRootMeanSquare(samples)).toBeCloseTo(0.16, 1);
    expect(samples.every((sample) => Math.abs(sample) < 1)).toBe(true);
  });
});

describe("period", () => {
  it("does not repeat at any lag", () => {
    expect(measurePeriodicity(generateSamples())).toBeLessThan(0.05);
  });

  it("detects a looped half-second buffer, as a control", () => {
    const loop = generateSamples(createSeededRandom(), 24_000);
    const samples = Float32Array.from({ length: 96_000 }, (_, index) => loop[index % loop.length]!);

    expect(measurePeriodicity(samples)).toBeGreaterThan(0.95);
  });
});

it("produces the same stream however it is divided into buffers", () => {
  const generator = createPinkNoiseGenerator(createSeededRandom());
  const joinedSamples = [1, 0, 127, 4096, 5000, 333].flatMap((length) => {
    const buffer = new Float32Array(length);
    generator.fillBuffer(buffer);
    return [...buffer];
  });

  expect(joinedSamples).toEqual([...generateSamples(createSeededRandom(), joinedSamples.length)]);
});

/** The slowest row changes about 12 times a second at 48 kHz, just below the audible range. */
const ROW_COUNT = 12;
const COUNTER_MASK = 2 ** ROW_COUNT - 1;
/** The rows and one white-noise term, which fills in the highest octave. */
const TERM_COUNT = ROW_COUNT + 1;

export interface PinkNoiseGenerator {
  /** Overwrites `samples` with the next samples of the stream, each between -1 and 1. */
  fillBuffer(samples: Float32Array): void;
}

/**
 * Voss-McCartney pink noise: the sum of rows of random values, in which row `n` is redrawn once in
 * 2^(n + 1) samples. `getRandomNumber` returns uniform values in [0, 1), as `Math.random` does.
 */
export function createPinkNoiseGenerator(getRandomNumber: () => number): PinkNoiseGenerator {
  const rows = Float64Array.from({ length: ROW_COUNT }, () => getRandomNumber());
  let rowSum = rows.reduce((sum, value) => sum + value, 0);
  let counter = 0;

  return {
    fillBuffer(samples) {
      const sampleCount = samples.length;
      for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
        counter = (counter + 1) & COUNTER_MASK;
        if (counter !== 0) {
          // The number of trailing zero bits selects the one row that is due.
          const rowIndex = 31 - Math.clz32(counter & -counter);
          const value = getRandomNumber();
          rowSum += value - (rows[rowIndex] ?? 0);
          rows[rowIndex] = value;
        }
        samples[sampleIndex] = (rowSum + getRandomNumber()) * (2 / TERM_COUNT) - 1;
      }
    },
  };
}

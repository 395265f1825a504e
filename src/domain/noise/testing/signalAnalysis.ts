type Signal = ArrayLike<number>;

const FRAME_LENGTH = 4096;
const BANDS_PER_OCTAVE = 3;

/** In-place radix-2 FFT; the length of both arrays is a power of two. */
function transformInPlace(real: Float64Array, imaginary: Float64Array): void {
  const { length } = real;
  for (let index = 1, reversedIndex = 0; index < length; index++) {
    let bit = length >> 1;
    for (; reversedIndex & bit; bit >>= 1) reversedIndex ^= bit;
    reversedIndex ^= bit;
    if (index >= reversedIndex) continue;
    for (const part of [real, imaginary]) {
      [part[index], part[reversedIndex]] = [part[reversedIndex]!, part[index]!];
    }
  }
  for (let half = 1; half < length; half *= 2) {
    for (let offset = 0; offset < half; offset++) {
      const cosine = Math.cos((-Math.PI * offset) / half);
      const sine = Math.sin((-Math.PI * offset) / half);
      for (let even = offset; even < length; even += 2 * half) {
        const odd = even + half;
        const oddReal = real[odd]! * cosine - imaginary[odd]! * sine;
        const oddImaginary = real[odd]! * sine + imaginary[odd]! * cosine;
        real[odd] = real[even]! - oddReal;
        imaginary[odd] = imaginary[even]! - oddImaginary;
        real[even]! += oddReal;
        imaginary[even]! += oddImaginary;
      }
    }
  }
}

/** Returns the squared magnitude of each FFT bin of `signal`, zero-padded to `length`. */
function getPowerSpectrum(signal: Signal, length: number): Float64Array {
  const real = new Float64Array(length);
  const imaginary = new Float64Array(length);
  real.set(signal);
  transformInPlace(real, imaginary);
  return real.map((value, bin) => value ** 2 + imaginary[bin]! ** 2);
}

function getMean(values: Float64Array | number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

/** Welch's estimate with a Hann window, up to a constant factor. */
function estimateSpectralDensity(signal: Signal): Float64Array {
  const window = Float64Array.from(
    { length: FRAME_LENGTH },
    (_, index) => Math.sin((Math.PI * index) / FRAME_LENGTH) ** 2,
  );
  const density = new Float64Array(FRAME_LENGTH);
  for (let start = 0; start + FRAME_LENGTH <= signal.length; start += FRAME_LENGTH) {
    const frame = window.map((weight, index) => weight * signal[start + index]!);
    getPowerSpectrum(frame, FRAME_LENGTH).forEach((power, bin) => (density[bin]! += power));
  }
  return density;
}

/** Returns the least-squares slope, in dB per octave, of third-octave bands from 100 Hz to 8 kHz. */
export function measureSpectralSlope(signal: Signal, sampleRate: number): number {
  const density = estimateSpectralDensity(signal);
  const getBin = (octave: number) => Math.round((100 * 2 ** octave * FRAME_LENGTH) / sampleRate);
  const bandCount = Math.round(Math.log2(8000 / 100) * BANDS_PER_OCTAVE);
  const octaves = Array.from({ length: bandCount }, (_, band) => band / BANDS_PER_OCTAVE);
  const levelsDb = octaves.map((octave) => {
    const band = density.subarray(getBin(octave), getBin(octave + 1 / BANDS_PER_OCTAVE));
    return 10 * Math.log10(getMean(band));
  });
  const deviations = octaves.map((octave) => octave - getMean(octaves));
  const covariance = getMean(deviations.map((deviation, band) => deviation * levelsDb[band]!));
  return covariance / getMean(deviations.map((deviation) => deviation ** 2));
}

export function getDifferences(signal: Signal): Float64Array {
  return Float64Array.from(
    { length: signal.length - 1 },
    (_, index) => signal[index + 1]! - signal[index]!,
  );
}

export function getRootMeanSquare(signal: Signal): number {
  return Math.sqrt(getMean(Float64Array.from(signal, (value) => value ** 2)));
}

/**
 * Returns the largest autocorrelation at any lag from 256 samples to half the length of `signal`:
 * about 1 for a looped signal and about 0 otherwise. Differencing first removes the long-range
 * correlation that pink noise has by nature.
 */
export function measurePeriodicity(signal: Signal): number {
  const differences = getDifferences(signal);
  const paddedLength = 2 ** Math.ceil(Math.log2(1.5 * differences.length));
  // The power spectrum is real and symmetric, so its forward transform is the autocorrelation.
  const correlations = getPowerSpectrum(differences, paddedLength);
  transformInPlace(correlations, new Float64Array(paddedLength));
  let peak = 0;
  for (let lag = 256; lag <= differences.length / 2; lag++) {
    const overlapShare = 1 - lag / differences.length;
    peak = Math.max(peak, Math.abs(correlations[lag]! / correlations[0]!) / overlapShare);
  }
  return peak;
}

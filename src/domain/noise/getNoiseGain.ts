/** Below unity, because Android moves the noise to the loudspeaker when headphones are unplugged. */
const MAX_GAIN = 0.8;
/** About -8 dB. */
const DUCKING_FACTOR = 0.4;

/** Converts `volume` (0 to 1) to a linear gain. Squaring makes equal steps sound about equal. */
export function getNoiseGain(volume: number, isDucked: boolean): number {
  return MAX_GAIN * volume ** 2 * (isDucked ? DUCKING_FACTOR : 1);
}

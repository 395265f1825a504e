/** The approximate pace of a voice at its normal speed. */
const NORMAL_SPEECH_WPM = 175;
const MIN_SPEED = 0.6;
const MAX_SPEED = 2;

/** The pace above which speech gets no faster. */
export const MAX_SPEECH_WPM = MAX_SPEED * NORMAL_SPEECH_WPM;

/** Converts the reading pace `wpm` to a multiple of the voice's normal speed. */
export function getSpeechSpeed(wpm: number): number {
  return Math.min(MAX_SPEED, Math.max(MIN_SPEED, wpm / NORMAL_SPEECH_WPM));
}

export const BREATH_PHASES = ["inhale", "topUp", "exhale"] as const;
export type BreathPhase = (typeof BREATH_PHASES)[number];

/** The duration of each phase in milliseconds. */
export type BreathingPattern = Readonly<Record<BreathPhase, number>>;

/** Returns `durationsMs`, or throws a RangeError when the exhale does not outlast both inhales. */
export function createBreathingPattern(durationsMs: BreathingPattern): BreathingPattern {
  for (const phase of BREATH_PHASES) {
    if (!Number.isFinite(durationsMs[phase]) || durationsMs[phase] <= 0) {
      throw new RangeError(`${phase} must be a positive duration, got ${durationsMs[phase]} ms`);
    }
  }
  const { inhale, topUp, exhale } = durationsMs;
  if (exhale <= inhale + topUp) {
    throw new RangeError(
      `exhale (${exhale} ms) must be longer than inhale plus topUp (${inhale + topUp} ms)`,
    );
  }
  return durationsMs;
}

export const BREATHING_PATTERN = createBreathingPattern({
  inhale: 2000,
  topUp: 1000,
  exhale: 6000,
});

import { BREATHING_PATTERN, type BreathPhase } from "./pattern";

/** "rest" fills the time that is left after the last whole cycle. */
export type BreathingPhase = BreathPhase | "rest";

export interface BreathingState {
  readonly phase: BreathingPhase;
  /** How full the lungs are, from 0 to 1. */
  readonly fullness: number;
}

const { inhale: INHALE_MS, topUp: TOP_UP_MS, exhale: EXHALE_MS } = BREATHING_PATTERN;
const CYCLE_MS = INHALE_MS + TOP_UP_MS + EXHALE_MS;
const FULLNESS_AFTER_INHALE = 0.75;

function interpolateEased(from: number, to: number, progress: number): number {
  "worklet";
  return from + ((to - from) * (1 - Math.cos(Math.PI * progress))) / 2;
}

/** Returns the state `elapsedMs` into an exercise that lasts `durationMs`. */
export function getBreathingState(elapsedMs: number, durationMs: number): BreathingState {
  "worklet";
  if (elapsedMs >= durationMs - (durationMs % CYCLE_MS)) return { phase: "rest", fullness: 0 };

  const inhaleElapsedMs = elapsedMs % CYCLE_MS;
  if (inhaleElapsedMs < INHALE_MS) {
    const fullness = interpolateEased(0, FULLNESS_AFTER_INHALE, inhaleElapsedMs / INHALE_MS);
    return { phase: "inhale", fullness };
  }
  const topUpElapsedMs = inhaleElapsedMs - INHALE_MS;
  if (topUpElapsedMs < TOP_UP_MS) {
    const fullness = interpolateEased(FULLNESS_AFTER_INHALE, 1, topUpElapsedMs / TOP_UP_MS);
    return { phase: "topUp", fullness };
  }
  const exhaleElapsedMs = topUpElapsedMs - TOP_UP_MS;
  return { phase: "exhale", fullness: interpolateEased(1, 0, exhaleElapsedMs / EXHALE_MS) };
}

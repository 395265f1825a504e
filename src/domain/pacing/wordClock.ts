import { MIN_WORD_DURATION_MS } from "./wordDurations";

/** The word that is on screen, as written by the component that committed it. */
export interface CommittedWord {
  /** Changes with every word change and seek, also when the word index repeats. */
  readonly stepId: number;
  readonly durationMs: number;
  /** True when the previous word has the same text. */
  readonly isRepeat?: boolean;
}

export interface WordClock {
  /** The step that is being timed; null before the first frame. */
  readonly stepId: number | null;
  /** True from the end of that step until the next one is committed. */
  readonly isFinished: boolean;
  /** Time counted towards the word, or towards the next word once `isFinished`. */
  readonly elapsedMs: number;
  /** Frame time since `stepId` or `isFinished` last changed. */
  readonly sinceChangeMs: number;
  /** Frame time since playback started. */
  readonly playedMs: number;
}

export const INITIAL_WORD_CLOCK: WordClock = {
  stepId: null,
  isFinished: false,
  elapsedMs: 0,
  sinceChangeMs: 0,
  playedMs: 0,
};

const EASE_IN_DURATION_MS = 2000;
const EASE_IN_START_SPEED = 0.6;
const MAX_FRAME_MS = 100;
/** One frame at 30 Hz. A larger remainder comes from a stall and must not shorten the next word. */
const MAX_CARRY_MS = 34;

/**
 * Advances `clock` by one frame of `frameMs`. It finishes only the committed word and then waits for
 * the next commit, so a blocked JavaScript thread delays words but never skips them.
 */
export function stepWordClock(clock: WordClock, word: CommittedWord, frameMs: number): WordClock {
  "worklet";
  const deltaMs = Math.min(frameMs, MAX_FRAME_MS);
  const playedMs = clock.playedMs + deltaMs;
  const easeInFraction = Math.min(1, playedMs / EASE_IN_DURATION_MS);
  const speed = EASE_IN_START_SPEED + (1 - EASE_IN_START_SPEED) * easeInFraction;
  let { isFinished } = clock;
  let elapsedMs = clock.elapsedMs + deltaMs * speed;
  let sinceChangeMs = clock.sinceChangeMs + deltaMs;

  if (word.stepId !== clock.stepId) {
    // The ordinary latency of a commit counts towards the word; a seek or a stall does not.
    const maxLatencyMs = Math.max(MIN_WORD_DURATION_MS, word.durationMs / 2);
    if (!isFinished || sinceChangeMs > maxLatencyMs) elapsedMs = 0;
    isFinished = false;
    sinceChangeMs = 0;
  }
  if (!isFinished && elapsedMs >= word.durationMs) {
    elapsedMs = Math.min(elapsedMs - word.durationMs, MAX_CARRY_MS);
    isFinished = true;
    sinceChangeMs = 0;
  }
  return { stepId: word.stepId, isFinished, elapsedMs, sinceChangeMs, playedMs };
}

/** Returns how much of `word` has been played, from 0 to 1. */
export function getWordFraction(clock: WordClock, word: CommittedWord): number {
  "worklet";
  if (clock.stepId !== word.stepId) return 0;
  return clock.isFinished ? 1 : Math.min(1, clock.elapsedMs / word.durationMs);
}

const MAX_BLANK_MS = 60;
const MAX_BLANK_FRACTION = 0.25;

/** True during the blank that starts a repeated word, without which the repeat would be unseen. */
export function isInRepeatBlank(clock: WordClock, word: CommittedWord): boolean {
  "worklet";
  if (!word.isRepeat || clock.stepId !== word.stepId || clock.isFinished) return false;
  return clock.sinceChangeMs < Math.min(MAX_BLANK_MS, word.durationMs * MAX_BLANK_FRACTION);
}

import { getInitial } from "./initials";

export type CueLevel = "word" | "initial" | "blank";

/** For each round, the cue level of the words at even and at odd indexes. */
const ROUND_LEVELS: readonly (readonly [CueLevel, CueLevel])[] = [
  ["word", "word"],
  ["word", "initial"],
  ["initial", "initial"],
  ["initial", "blank"],
  ["blank", "blank"],
];

export const FADING_ROUND_COUNT = ROUND_LEVELS.length;

export interface FadingState {
  readonly roundIndex: number;
  /** Words that the user revealed in this attempt at the round. */
  readonly revealedIndexes: readonly number[];
}

export const INITIAL_FADING_STATE: FadingState = { roundIndex: 0, revealedIndexes: [] };

export function getCueLevel(state: FadingState, wordIndex: number): CueLevel {
  if (state.revealedIndexes.includes(wordIndex)) return "word";
  return ROUND_LEVELS[state.roundIndex]?.[wordIndex % 2] ?? "blank";
}

export function getCueText(word: string, level: CueLevel): string {
  if (level === "word") return word;
  return level === "initial" ? getInitial(word) : "";
}

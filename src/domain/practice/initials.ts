import { splitGraphemes } from "unicode-segmenter/grapheme";

import { normalizeAnswer, splitIntoTerms } from "./normalizeAnswer";

/** The first grapheme of `text` that is not punctuation, in its original case. */
export function getInitial(text: string): string {
  return [...splitGraphemes(text)].find((grapheme) => normalizeAnswer(grapheme) !== "") ?? "";
}

export interface PhraseMatch {
  /** The word or letter of the phrase that stands for each item, up to the first mismatch. */
  readonly cues: readonly string[];
  /** The first word or letter that fits no item; null when all of them fit. */
  readonly mismatch: string | null;
}

/**
 * Matches `phrase` against the initials of `items`. A single word that spells all the initials is
 * an acronym, with one letter for each item; anything else is an acrostic, with one word for each.
 */
export function matchPhrase(items: readonly string[], phrase: string): PhraseMatch {
  const initials = items.map(getInitial);
  if (normalizeAnswer(phrase) === normalizeAnswer(initials.join(""))) {
    return { cues: initials.map((initial) => initial.toUpperCase()), mismatch: null };
  }

  const words = phrase.split(/\s+/).filter((word) => splitIntoTerms(word).length > 0);
  const mismatchIndex = words.findIndex(
    (word, index) => normalizeAnswer(getInitial(word)) !== normalizeAnswer(initials[index] ?? ""),
  );
  if (mismatchIndex === -1) return { cues: words, mismatch: null };
  return { cues: words.slice(0, mismatchIndex), mismatch: words[mismatchIndex] ?? null };
}

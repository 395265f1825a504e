import { findLastIndexAtOrBefore } from "../document/findLastIndexAtOrBefore";
import type { WordRange } from "../document/types";
import type { SpeechPassage } from "./types";

/** In UTF-16 units; a quarter of the length at which Android rejects an utterance. */
const MAX_UTTERANCE_LENGTH = 1000;

export interface Utterance {
  readonly text: string;
  readonly range: WordRange;
  /** The offset into `text` of each word of `range`. */
  readonly wordOffsets: readonly number[];
}

/** Returns the words of `passage` from `startWordIndex` to the sentence end or the length limit. */
export function createUtterance(passage: SpeechPassage, startWordIndex: number): Utterance {
  const wordOffsets: number[] = [];
  let text = "";
  for (const word of passage.words.slice(startWordIndex - passage.startWordIndex)) {
    if (wordOffsets.length > 0 && text.length + word.text.length > MAX_UTTERANCE_LENGTH) break;
    wordOffsets.push(text.length);
    text += word.text + word.separator;
    if (word.isSentenceEnd) break;
  }
  return {
    text: text.trimEnd().slice(0, MAX_UTTERANCE_LENGTH),
    range: { start: startWordIndex, end: startWordIndex + wordOffsets.length },
    wordOffsets,
  };
}

/** False for punctuation alone, such as a scene break, for which an engine may never start. */
export function isPronounceable(utterance: Utterance): boolean {
  return /[\p{L}\p{N}]/u.test(utterance.text);
}

/** Returns the document index of the word that contains the offset `charIndex`. */
export function findSpokenWordIndex(utterance: Utterance, charIndex: number): number {
  const index = findLastIndexAtOrBefore(utterance.wordOffsets, charIndex, (offset) => offset);
  return utterance.range.start + Math.max(0, index);
}

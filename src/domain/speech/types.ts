import type { Word } from "../document/types";

export interface Voice {
  readonly identifier: string;
  /** BCP 47 tag, such as "en-GB". */
  readonly languageTag: string;
  readonly isEnhanced: boolean;
}

/** Consecutive words of a document that are spoken without a stop. */
export interface SpeechPassage {
  readonly startWordIndex: number;
  readonly words: readonly Word[];
}

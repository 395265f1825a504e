import {
  findBlock,
  getSentenceRange,
  type Page,
  type Word,
  type WordRange,
} from "@/domain/document";
import { findGapAround, type PlaybackGap } from "@/domain/pacing";
import type { SpeechPassage } from "@/domain/speech/types";

/** Why playback cannot simply continue with the current word. */
export type PlayerStop =
  | { readonly kind: "gap"; readonly gap: PlaybackGap }
  | { readonly kind: "target" }
  | { readonly kind: "textEnd" }
  | { readonly kind: "loadError"; readonly retry: () => void };

export interface PlayerState {
  /** Always holds `wordIndex`. */
  readonly page: Page;
  readonly wordIndex: number;
  /** Counts word changes and seeks, so that a clock's late report can be recognised. */
  readonly stepId: number;
  /** Where Page mode scrolls to. Replaced by every seek, page change and gap. */
  readonly anchor: { readonly wordIndex: number; readonly endWordIndex?: number };
  /** What speech says. Replaced by every seek, start of playback and new sentence. */
  readonly passage: SpeechPassage;
  readonly isPlaying: boolean;
  /** True while playback is about to start by itself. A pause, a move or a stop cancels it. */
  readonly isLeadIn: boolean;
  readonly stop: PlayerStop | null;
}

export function getWords(page: Page, range: WordRange): readonly Word[] {
  const { words, startWordIndex } = findBlock(page, range.start);
  return words.slice(range.start - startWordIndex, range.end - startWordIndex);
}

/** Returns the words from `wordIndex` to the end of its sentence. */
export function getPassage(page: Page, wordIndex: number): SpeechPassage {
  const { end } = getSentenceRange(page, wordIndex);
  return { startWordIndex: wordIndex, words: getWords(page, { start: wordIndex, end }) };
}

/** Returns the stop for a position inside a table or code, which is shown and not played. */
export function findStopAround(page: Page, wordIndex: number): PlayerStop | null {
  const gap = findGapAround(page, wordIndex);
  return gap && { kind: "gap", gap };
}

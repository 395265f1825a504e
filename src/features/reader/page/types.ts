import type { WordRange } from "@/domain/document";
import type { HighlightTag } from "@/domain/study/types";

/** A request to show a word. Each new object scrolls to it, even with the same `wordIndex`. */
export interface PageAnchor {
  readonly wordIndex: number;
  /** Exclusive end of a search match or a highlight, which is then marked whole. */
  readonly endWordIndex?: number;
}

/** The part of a highlight that lies on one page. */
export interface PageHighlight {
  readonly id: string;
  readonly tag: HighlightTag;
  readonly range: WordRange;
}

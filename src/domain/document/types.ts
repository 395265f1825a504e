import type { BlockKind } from "./source";

/** Word indexes from `start` up to, but not including, `end`. */
export interface WordRange {
  readonly start: number;
  readonly end: number;
}

export interface Word {
  readonly text: string;
  /** Whitespace after the word: empty inside Chinese and Japanese text and after an em dash. */
  readonly separator: string;
  /** Always true for the last word of a block, so a sentence never crosses a block or a page. */
  readonly isSentenceEnd: boolean;
}

/** A block of the source, or the part of it that lies on one page. */
export interface PageBlock {
  readonly kind: BlockKind;
  readonly startWordIndex: number;
  /** Empty for a `figure`, which takes no word index. */
  readonly words: readonly Word[];
  readonly level?: number;
  readonly marker?: string;
  /** Caption or alt text of a `figure`. */
  readonly figureText?: string;
  readonly isCaptioned?: boolean;
  /** Label of the source page that a `figure` is on. */
  readonly sourcePageLabel?: string;
  /** Whitespace before the first word: the indentation of code, or a tab for each empty cell. */
  readonly indent?: string;
  /** True when the block began on the previous page. */
  readonly isContinuation?: boolean;
}

/** About 300 words of whole blocks; never empty. */
export interface Page {
  readonly pageIndex: number;
  readonly range: WordRange;
  readonly blocks: readonly PageBlock[];
}

export interface Chapter {
  readonly title: string;
  readonly level: number;
  readonly startWordIndex: number;
}

export interface SourcePage {
  readonly label: string;
  readonly startWordIndex: number;
}

export interface DocumentIndex {
  readonly wordCount: number;
  readonly languageCode: string | null;
  readonly bodyStartWordIndex: number;
  /** Never empty, in ascending order; the first starts at word 0. */
  readonly chapters: readonly Chapter[];
  readonly pageStartWordIndexes: readonly number[];
  readonly chunkStartPageIndexes: readonly number[];
  readonly sourcePages: readonly SourcePage[];
}

/** The words that match a query, with the text around them in the same block. */
export interface SearchMatch {
  readonly range: WordRange;
  readonly before: string;
  readonly text: string;
  readonly after: string;
}

export interface SearchOptions {
  /** Called with each batch of matches, in document order. */
  readonly onMatches: (matches: readonly SearchMatch[]) => void;
  readonly signal?: AbortSignal;
}

/** An open document. It keeps only the most recently used chunks in memory. */
export interface DocumentText {
  readonly index: DocumentIndex;
  /** Rejects when the chunk file is missing or damaged. */
  loadPage(pageIndex: number): Promise<Page>;
  getCachedPage(pageIndex: number): Page | undefined;
  /** Ignores case, accents and punctuation between words. Rejects with `AbortError` on abort. */
  search(query: string, options: SearchOptions): Promise<void>;
}

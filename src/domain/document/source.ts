export const DOCUMENT_FORMATS = ["pdf", "epub", "fb2", "mobi", "docx", "txt", "paste"] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

export const BLOCK_KINDS = [
  "heading",
  "paragraph",
  "listItem",
  "quotation",
  "verse",
  "tableRow",
  "preformatted",
  "note",
  "figure",
] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

/** The start of a page of the source file, at a UTF-16 `offset` into a block's text. */
export interface SourcePageStart {
  readonly label: string;
  readonly offset: number;
}

export interface SourceBlock {
  readonly kind: BlockKind;
  /**
   * NFC text with single spaces. "\n" separates the lines of `verse` and `preformatted` (which also
   * keeps its indentation), and "\t" the cells of a `tableRow`. Only a `figure` may be empty: its
   * text is the caption or the alt text.
   */
  readonly text: string;
  /** Depth of a `heading` or `listItem`, from 1. */
  readonly level?: number;
  /** Number of an ordered `listItem`, such as "3."; a bullet is drawn when it is absent. */
  readonly marker?: string;
  /** True for a `figure` whose text is a caption, as opposed to alt text. */
  readonly isCaptioned?: boolean;
  readonly sourcePageStarts?: readonly SourcePageStart[];
}

export interface SourceChapter {
  readonly title: string;
  /** Depth in the table of contents, from 1. */
  readonly level: number;
  readonly startBlockIndex: number;
}

/** The format-independent result of an import, before tokenisation. */
export interface SourceDocument {
  readonly title: string;
  readonly format: DocumentFormat;
  /** ISO 639-1 code without a region, such as "en". */
  readonly languageCode: string | null;
  readonly blocks: readonly SourceBlock[];
  /** In ascending `startBlockIndex` order; empty when the file has no chapters. */
  readonly chapters: readonly SourceChapter[];
  /** First block after the front matter, where the file marks it; otherwise 0. */
  readonly bodyStartBlockIndex: number;
  /** Number of PDF pages that hold only a scan; 0 for other formats. */
  readonly textlessPageCount: number;
  /** Number of parts that the file lists but whose text could not be read. */
  readonly missingPartCount?: number;
}

import type { DocumentFormat, SourceDocument } from "@/domain/document/source";

export interface ImportProgress {
  readonly unit: "page" | "chapter" | "percent";
  readonly completedCount: number;
  readonly totalCount: number;
}

export interface ImportOptions {
  /** Returns the packed pdf.js CMap called `name`, such as "UniJIS-UTF16-H". */
  readonly loadCMap: (name: string) => Promise<Uint8Array>;
  readonly onProgress?: (progress: ImportProgress) => void;
  readonly signal?: AbortSignal;
}

/**
 * What a format's parser returns. `importDocument` replaces a missing or junk `title`, and reduces
 * `languageCode`, which may be any language tag here, to ISO 639-1.
 */
export type ParsedDocument = Omit<SourceDocument, "title" | "format"> & {
  readonly title: string | null;
};

export interface ParsedFile {
  readonly format: DocumentFormat;
  readonly parsed: ParsedDocument;
}

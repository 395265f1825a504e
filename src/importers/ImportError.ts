const CODE_BY_REASON = {
  damaged: "unreadable",
  drm: "unreadable",
  password: "unreadable",
  encoding: "unreadable",
  unsupportedFormat: "unreadable",
  characterMap: "unreadable",
  scanned: "no-text",
  empty: "no-text",
  fileSize: "too-large",
  unpackedSize: "too-large",
  nestingDepth: "too-large",
  wordCount: "too-large",
} as const;

export type ImportFailureReason = keyof typeof CODE_BY_REASON;

/** The only error that an import rejects with, apart from `AbortError`. */
export class ImportError extends Error {
  override readonly name = "ImportError";
  readonly code: (typeof CODE_BY_REASON)[ImportFailureReason];
  readonly reason: ImportFailureReason;

  constructor(reason: ImportFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
    this.code = CODE_BY_REASON[reason];
  }
}

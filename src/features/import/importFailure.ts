import { WordLimitError } from "@/domain/document";
import { ImportError, type ImportFailureReason } from "@/importers";
import { FileTooLargeError } from "@/services/FileTooLargeError";

export interface ImportFailure {
  readonly code: ImportError["code"] | "storage";
  readonly reason: ImportFailureReason | "inaccessible" | "storage";
}

/** Classifies an error from reading a file's bytes. */
export function getReadFailure(error: unknown): ImportFailure {
  return error instanceof FileTooLargeError
    ? { code: "too-large", reason: "fileSize" }
    : { code: "unreadable", reason: "inaccessible" };
}

/** Classifies an error from parsing and storing. Parsers throw only `ImportError`. */
export function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof ImportError) return { code: error.code, reason: error.reason };
  if (error instanceof WordLimitError) return { code: "too-large", reason: "wordCount" };
  return { code: "storage", reason: "storage" };
}

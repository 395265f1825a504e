import { AbortError } from "@/domain/createYieldPoint";
import type { DocumentFormat, SourceDocument } from "@/domain/document/source";

import { ImportError } from "./ImportError";
import { loadLanguageChooser } from "./lazyModules";
import type { ParsedDocument } from "./types";

/** Adds what every format gets in the same way, and refuses a document with nothing to read. */
export function completeDocument(
  parsed: ParsedDocument,
  format: DocumentFormat,
  title: string,
): SourceDocument {
  if (parsed.blocks.every((block) => block.kind === "figure")) {
    const reason = parsed.blocks.length > 0 ? "scanned" : "empty";
    throw new ImportError(reason, `The ${format} document has no text block.`);
  }
  const { chooseLanguageCode } = loadLanguageChooser();
  const languageCode = chooseLanguageCode(parsed.languageCode, parsed.blocks);
  return { ...parsed, format, title, languageCode };
}

/** Parsers and their libraries throw arbitrary errors on malformed input. */
export function toImportFailure(error: unknown): ImportError | AbortError {
  if (error instanceof ImportError || error instanceof AbortError) return error;
  return new ImportError("damaged", `Parsing failed: ${String(error)}`, { cause: error });
}

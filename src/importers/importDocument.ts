import type { SourceDocument } from "@/domain/document/source";

import { chooseTitle } from "./chooseTitle";
import { completeDocument, toImportFailure } from "./completeDocument";
import { detectContainer } from "./detectContainer";
import { ImportError } from "./ImportError";
import {
  loadArchiveParser,
  loadMobiParser,
  loadPdfParser,
  loadTextFileParser,
} from "./lazyModules";
import { MAX_FILE_BYTES } from "./limits";
import { createParseContext } from "./parseContext";
import type { ImportOptions, ParsedFile } from "./types";

/** Parses a file of any supported format. Rejects only with `ImportError` or `AbortError`. */
export async function importDocument(
  bytes: Uint8Array,
  fileName: string,
  options: ImportOptions,
): Promise<SourceDocument> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ImportError("fileSize", `bytes.length ${bytes.length} exceeds ${MAX_FILE_BYTES}.`);
  }
  try {
    const { format, parsed } = await parseFile(bytes, fileName, options);
    return completeDocument(parsed, format, chooseTitle(parsed.title, fileName));
  } catch (error) {
    throw toImportFailure(error);
  }
}

async function parseFile(
  bytes: Uint8Array,
  fileName: string,
  options: ImportOptions,
): Promise<ParsedFile> {
  const context = createParseContext(options);
  await context.yieldPoint();
  switch (detectContainer(bytes, fileName)) {
    case "pdf":
      return { format: "pdf", parsed: await loadPdfParser().parsePdf(bytes, options) };
    case "zip":
      return loadArchiveParser().parseArchive(bytes, context);
    case "palmDatabase":
      return { format: "mobi", parsed: await loadMobiParser().parseMobi(bytes, context) };
    case "text":
      return loadTextFileParser().parseTextFile(bytes, fileName, context);
  }
}

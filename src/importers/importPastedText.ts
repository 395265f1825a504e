import type { SourceDocument } from "@/domain/document/source";

import { completeDocument, toImportFailure } from "./completeDocument";
import { ImportError } from "./ImportError";
import { loadPastedTextParser } from "./lazyModules";
import { MAX_FILE_BYTES } from "./limits";
import { normalizeText } from "./normalizeText";
import { createParseContext } from "./parseContext";
import type { ImportOptions, ParsedDocument } from "./types";

const MAX_DERIVED_TITLE_LENGTH = 48;

/** Imports `text` as plain text or Markdown. A blank `title` becomes the text's first words. */
export async function importPastedText(
  title: string,
  text: string,
  options: Pick<ImportOptions, "signal"> = {},
): Promise<SourceDocument> {
  if (text.length > MAX_FILE_BYTES) {
    throw new ImportError("fileSize", `text.length ${text.length} exceeds ${MAX_FILE_BYTES}.`);
  }
  try {
    const parsed = await loadPastedTextParser().parsePastedText(text, createParseContext(options));
    return completeDocument(parsed, "paste", normalizeText(title) || deriveTitle(parsed));
  } catch (error) {
    throw toImportFailure(error);
  }
}

function deriveTitle({ blocks }: ParsedDocument): string {
  const firstText = blocks.find((block) => block.text !== "")?.text ?? "";
  const [firstLine = ""] = firstText.split(/[\n\t]/, 1);
  const characters = Array.from(firstLine.trim());
  if (characters.length <= MAX_DERIVED_TITLE_LENGTH) return characters.join("");
  const prefix = characters.slice(0, MAX_DERIVED_TITLE_LENGTH + 1).join("");
  return `${prefix.replace(/[,;:.]? \S*$/, "")}…`;
}

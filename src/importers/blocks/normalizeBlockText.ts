import type { BlockKind } from "@/domain/document/source";

import { normalizeCharacters, normalizeText } from "../normalizeText";

const TAB_AS_SPACES = "    ";

/** Normalises `rawText`, keeping the separators that are significant in a block of `kind`. */
export function normalizeBlockText(kind: BlockKind, rawText: string): string {
  switch (kind) {
    case "verse":
      return rawText.split("\n").map(normalizeText).filter(Boolean).join("\n");
    case "tableRow":
      // Leading empty cells stay, so that the other cells keep their columns.
      return rawText.split("\t").map(normalizeText).join("\t").trimEnd();
    case "preformatted":
      return normalizeCharacters(rawText)
        .split(/\r\n?|\n/)
        .map((line) => line.replace(/\t/g, TAB_AS_SPACES).replace(/\s/g, " ").trimEnd())
        .join("\n")
        .replace(/^\n+/, "")
        .trimEnd();
    default:
      return normalizeText(rawText);
  }
}

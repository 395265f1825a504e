import type { SourceDocument } from "@/domain/document/source";

import { importDocument } from "../importDocument";
import type { ImportOptions } from "../types";
import { toBytes } from "./bytes";

export async function importFixture(
  content: string | Uint8Array | Promise<Uint8Array>,
  fileName: string,
  options: Partial<ImportOptions> = {},
): Promise<SourceDocument> {
  const loadCMap = (name: string) => Promise.reject(new Error(`Unexpected CMap "${name}".`));
  const bytes = typeof content === "string" ? toBytes(content) : await content;
  return importDocument(bytes, fileName, { loadCMap, ...options });
}

/** Writes each block as "kind: text", with its level and marker, for compact expectations. */
export function describeBlocks({ blocks }: SourceDocument): string[] {
  return blocks.map(({ kind, level = "", marker, text, isCaptioned }) => {
    const label = isCaptioned ? "caption" : `${kind}${level}`;
    return `${label}: ${marker ? `${marker} ` : ""}${text}`;
  });
}

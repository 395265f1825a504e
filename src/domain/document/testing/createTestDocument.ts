import { createDocumentText } from "../createDocumentText";
import { encodeDocument } from "../encodeDocument";
import type { SourceBlock, SourceDocument } from "../source";
import type { DocumentText, Page } from "../types";

/** A string stands for a paragraph. */
type TestBlock = string | SourceBlock;

export function createTestSource(
  blocks: readonly TestBlock[],
  overrides: Partial<SourceDocument> = {},
): SourceDocument {
  return {
    title: "Test document",
    format: "paste",
    languageCode: "en",
    blocks: blocks.map((block) =>
      typeof block === "string" ? { kind: "paragraph", text: block } : block,
    ),
    chapters: [],
    bodyStartBlockIndex: 0,
    textlessPageCount: 0,
    ...overrides,
  };
}

/** Encodes `blocks` into chunks held in memory and opens them. */
export async function createTestDocument(
  blocks: readonly TestBlock[],
  overrides: Partial<SourceDocument> = {},
): Promise<{ text: DocumentText; chunks: string[]; pages: Page[] }> {
  const chunks: string[] = [];
  const index = await encodeDocument(createTestSource(blocks, overrides), {
    writeChunk: async (chunkIndex, json) => {
      chunks[chunkIndex] = json;
    },
  });
  const text = createDocumentText(index, async (chunkIndex) => chunks[chunkIndex]!);
  const pages = await Promise.all(index.pageStartWordIndexes.map((_, i) => text.loadPage(i)));
  return { text, chunks, pages };
}

/** Returns `wordCount` distinct words in sentences of ten: "W0 w1 … w9. W10 …". */
export function createProse(wordCount: number, firstNumber = 0): string {
  return Array.from({ length: wordCount }, (_, index) => {
    const isLast = index % 10 === 9 || index === wordCount - 1;
    return `${index % 10 === 0 ? "W" : "w"}${firstNumber + index}${isLast ? "." : ""}`;
  }).join(" ");
}

import starter from "@assets/content/starter.json";

import {
  createDocumentText,
  type DocumentText,
  encodeDocument,
  type SourceDocument,
} from "../document";

/** The passage of the reading test, which is also the first document on the Shelf. */
export function createStarterDocument(): SourceDocument {
  return {
    title: starter.title,
    format: "txt",
    languageCode: "en",
    blocks: starter.paragraphs.map((text) => ({ kind: "paragraph", text })),
    chapters: [],
    bodyStartBlockIndex: 0,
    textlessPageCount: 0,
  };
}

/** Opens the passage from memory, so that the test still works after its document is deleted. */
export async function openStarterText(): Promise<DocumentText> {
  const chunks: string[] = [];
  const index = await encodeDocument(createStarterDocument(), {
    writeChunk: async (chunkIndex, json) => {
      chunks[chunkIndex] = json;
    },
  });
  return createDocumentText(index, async (chunkIndex) => chunks[chunkIndex] ?? "");
}

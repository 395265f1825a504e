import starter from "@assets/content/starter.json";

import type { SourceDocument } from "../document/source";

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

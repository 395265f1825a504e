import { createDocumentText, parseIndex } from "@/domain/document";
import type { DocumentText } from "@/domain/document/types";
import type { DocumentFiles } from "@/services/types";

import { getChunkFileName, INDEX_FILE_NAME } from "./documentFileNames";

/** Keeps the latest opened document, so that the screens of one session share its chunks. */
export interface DocumentTextCache {
  /** Rejects when the index file is missing or damaged; the next call reads it again. */
  open(documentId: string): Promise<DocumentText>;
  getOpenText(documentId: string): DocumentText | undefined;
}

interface CacheEntry {
  readonly documentId: string;
  readonly promise: Promise<DocumentText>;
  text?: DocumentText;
}

export function createDocumentTextCache(documentFiles: DocumentFiles): DocumentTextCache {
  let latestEntry: CacheEntry | null = null;

  async function readDocumentText(documentId: string): Promise<DocumentText> {
    const index = parseIndex(await documentFiles.readText(documentId, INDEX_FILE_NAME));
    return createDocumentText(index, (chunkIndex) =>
      documentFiles.readText(documentId, getChunkFileName(chunkIndex)),
    );
  }

  return {
    async open(documentId) {
      if (latestEntry?.documentId !== documentId) {
        latestEntry = { documentId, promise: readDocumentText(documentId) };
      }
      const entry = latestEntry;
      try {
        entry.text = await entry.promise;
        return entry.text;
      } catch (error) {
        if (latestEntry === entry) latestEntry = null;
        throw error;
      }
    },
    getOpenText: (documentId) =>
      latestEntry?.documentId === documentId ? latestEntry.text : undefined,
  };
}

import { AbortError } from "@/domain/createYieldPoint";
import { encodeDocument, serializeIndex } from "@/domain/document";
import type { SourceDocument } from "@/domain/document/source";
import {
  appendDocument,
  findDocument,
  INITIAL_LIBRARY,
  patchDocument,
  removeDocument,
} from "@/domain/library/library";
import type { DocumentMetadata } from "@/domain/library/types";
import { EMPTY_PROGRESS } from "@/domain/progress/types";
import type { Services } from "@/services/types";

import type { DocumentStaging } from "./createDocumentStaging";
import type { StateStores } from "./createStateStores";
import { getChunkFileName, INDEX_FILE_NAME, ORIGINAL_FILE_NAME } from "./documentFileNames";

interface AddDocumentOptions {
  /** The imported file, kept so that the user can open it in another app. */
  readonly original?: { readonly fileName: string; readonly bytes: Uint8Array };
  readonly fingerprint?: string;
  readonly isStarter?: boolean;
  readonly signal?: AbortSignal;
}

/** An action that rejects has changed nothing. */
export interface DocumentActions {
  /** Rejects with `WordLimitError`, `AbortError` or the error of a failed write. */
  addDocument(source: SourceDocument, options?: AddDocumentOptions): Promise<DocumentMetadata>;
  renameDocument(documentId: string, title: string): void;
  deleteDocument(documentId: string): Promise<void>;
  /** Rejects when the document's `originalFileName` is null or the file is missing. */
  shareOriginalFile(documentId: string): Promise<void>;
  /** Resets everything except the entitlement. */
  deleteAllData(): Promise<void>;
}

export function createDocumentActions(
  { clock, documentFiles, reminders, sharing }: Services,
  { library, progress }: StateStores,
  staging: DocumentStaging,
): DocumentActions {
  async function writeDocument(
    id: string,
    source: SourceDocument,
    { original, fingerprint, isStarter = false, signal }: AddDocumentOptions,
  ): Promise<DocumentMetadata> {
    const index = await encodeDocument(source, {
      signal,
      writeChunk: (chunkIndex, json) =>
        documentFiles.writeText(id, getChunkFileName(chunkIndex), json),
    });
    await documentFiles.writeText(id, INDEX_FILE_NAME, serializeIndex(index));
    if (original) await documentFiles.writeBytes(id, ORIGINAL_FILE_NAME, original.bytes);
    if (index.bodyStartWordIndex > 0) {
      await progress.create(id, { ...EMPTY_PROGRESS, progressWord: index.bodyStartWordIndex });
    }
    return {
      id,
      title: source.title,
      format: source.format,
      wordCount: index.wordCount,
      languageCode: index.languageCode,
      createdAt: clock.now(),
      lastReadAt: null,
      isStarter,
      fingerprint: fingerprint ?? null,
      originalFileName: original?.fileName ?? null,
    };
  }

  return {
    addDocument: (source, options = {}) =>
      staging.stage(async (createDocumentId) => {
        const metadata = await writeDocument(createDocumentId(), source, options);
        if (options.signal?.aborted) throw new AbortError();
        await library.commit((state) => appendDocument(state, metadata));
        return metadata;
      }),
    renameDocument(documentId, title) {
      library.update((state) => patchDocument(state, documentId, { title }));
    },
    async deleteDocument(documentId) {
      await library.commit((state) => removeDocument(state, documentId));
      await staging.removeDocumentData([documentId]);
    },
    async shareOriginalFile(documentId) {
      const fileName = findDocument(library.state.getState(), documentId)?.originalFileName;
      if (!fileName) throw new Error(`Document "${documentId}" has no original file.`);
      await sharing.shareDocumentFile({ documentId, storedFileName: ORIGINAL_FILE_NAME, fileName });
    },
    async deleteAllData() {
      const documentIds = library.state.getState().documents.map(({ id }) => id);
      await library.commit(() => INITIAL_LIBRARY);
      await staging.removeDocumentData(documentIds);
      // The next launch repeats each of these, so a failure here does not fail the deletion.
      await Promise.allSettled([
        staging.removeOrphans(),
        documentFiles.clearCache(),
        reminders.cancel(),
      ]);
    },
  };
}

import { AbortError } from "@/domain/createYieldPoint";
import { encodeDocument, serializeIndex } from "@/domain/document";
import type { SourceDocument } from "@/domain/document/source";
import type { DocumentIndex } from "@/domain/document/types";
import {
  appendDocument,
  findDocument,
  INITIAL_LIBRARY,
  patchDocument,
  removeDocument,
} from "@/domain/library/library";
import type { DocumentMetadata, Library } from "@/domain/library/types";
import { EMPTY_PROGRESS } from "@/domain/progress/types";
import type { Services } from "@/services/types";

import type { DocumentStaging } from "./createDocumentStaging";
import type { StateStores } from "./createStateStores";
import { getChunkFileName, INDEX_FILE_NAME, ORIGINAL_FILE_NAME } from "./documentFileNames";
import type { Updater } from "./persistence/createPersistedStore";
import { readTextFiles } from "./readTextFiles";

const FILE_EXTENSION = /\.[a-z][a-z0-9]{1,7}$/i;

interface AddDocumentOptions {
  /** The imported file, kept so that the user can open it in another app. */
  readonly original?: { readonly fileName: string; readonly bytes: Uint8Array };
  readonly fingerprint?: string;
  readonly isStarter?: boolean;
  readonly signal?: AbortSignal;
}

/** An action that rejects has changed nothing, but a deletion may have removed original files. */
export interface DocumentActions {
  /** Rejects with `WordLimitError`, `AbortError` or the error of a failed write. */
  addDocument(source: SourceDocument, options?: AddDocumentOptions): Promise<DocumentMetadata>;
  /** Resolves with false when a text file of the document is missing or damaged. */
  hasIntactText(metadata: DocumentMetadata): Promise<boolean>;
  /**
   * Writes the files of an existing document again, keeping its study and progress. Resolves with
   * false and writes nothing when `source` has another word count, which would move the highlights.
   */
  repairDocument(
    metadata: DocumentMetadata,
    source: SourceDocument,
    options: Pick<AddDocumentOptions, "original" | "signal">,
  ): Promise<boolean>;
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
  async function writeFiles(
    id: string,
    source: SourceDocument,
    { original, signal }: AddDocumentOptions,
  ): Promise<DocumentIndex> {
    const index = await encodeDocument(source, {
      signal,
      writeChunk: (chunkIndex, json) =>
        documentFiles.writeText(id, getChunkFileName(chunkIndex), json),
    });
    await documentFiles.writeText(id, INDEX_FILE_NAME, serializeIndex(index));
    if (original) await documentFiles.writeBytes(id, ORIGINAL_FILE_NAME, original.bytes);
    return index;
  }

  async function writeDocument(
    id: string,
    source: SourceDocument,
    options: AddDocumentOptions,
  ): Promise<DocumentMetadata> {
    const { original, fingerprint, isStarter = false } = options;
    const index = await writeFiles(id, source, options);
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

  async function commitDeletion(
    documentIds: readonly string[],
    updater: Updater<Library>,
  ): Promise<void> {
    try {
      await library.commit(updater);
    } catch {
      // A full disk refuses even the smaller library, so the files that the documents can be read
      // without are deleted first.
      await Promise.allSettled([
        documentFiles.clearCache(),
        ...documentIds.map((id) => documentFiles.deleteFile(id, ORIGINAL_FILE_NAME)),
      ]);
      await library.commit(updater);
    }
    await staging.removeDocumentData(documentIds);
  }

  return {
    addDocument: (source, options = {}) =>
      staging.stage(async (createDocumentId) => {
        const metadata = await writeDocument(createDocumentId(), source, options);
        if (options.signal?.aborted) throw new AbortError();
        await library.commit((state) => appendDocument(state, metadata));
        return metadata;
      }),
    hasIntactText: async (metadata) => (await readTextFiles(documentFiles, metadata)) !== null,
    async repairDocument({ id, wordCount }, source, options) {
      const { original, signal } = options;
      const index = await encodeDocument(source, { signal, writeChunk: async () => undefined });
      if (index.wordCount !== wordCount) return false;
      await writeFiles(id, source, options);
      if (original) {
        library.update((state) =>
          patchDocument(state, id, { originalFileName: original.fileName }),
        );
      }
      return true;
    },
    renameDocument(documentId, title) {
      library.update((state) => patchDocument(state, documentId, { title }));
    },
    deleteDocument: (documentId) =>
      commitDeletion([documentId], (state) => removeDocument(state, documentId)),
    async shareOriginalFile(documentId) {
      const metadata = findDocument(library.state.getState(), documentId);
      if (!metadata?.originalFileName) {
        throw new Error(`Document "${documentId}" has no original file.`);
      }
      // Viewers are offered by extension, and Android's "Open with" often names a file by a row id.
      const fileName = FILE_EXTENSION.test(metadata.originalFileName)
        ? metadata.originalFileName
        : `${metadata.title}.${metadata.format}`;
      await sharing.shareDocumentFile({ documentId, storedFileName: ORIGINAL_FILE_NAME, fileName });
    },
    async deleteAllData() {
      const documentIds = library.state.getState().documents.map(({ id }) => id);
      await commitDeletion(documentIds, () => INITIAL_LIBRARY);
      // The next launch repeats each of these, so a failure here does not fail the deletion.
      await Promise.allSettled([
        staging.removeOrphans(),
        documentFiles.clearCache(),
        reminders.cancel(),
      ]);
    },
  };
}

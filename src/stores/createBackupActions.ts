import { parseBackup } from "@/domain/backup/parseBackup";
import { reassignDocumentId } from "@/domain/backup/reassignDocumentId";
import { serializeBackup } from "@/domain/backup/serializeBackup";
import type { BackupDocument } from "@/domain/backup/types";
import { assertConsistentDocument, assertConsistentLibrary } from "@/domain/backup/validation";
import { type Timestamp, toCalendarDate } from "@/domain/calendar/calendarDate";
import { AbortError, createYieldPoint } from "@/domain/createYieldPoint";
import type { DocumentMetadata } from "@/domain/library/types";
import type { ExternalFile, Services } from "@/services/types";

import type { DocumentStaging } from "./createDocumentStaging";
import type { StateStores } from "./createStateStores";
import { getChunkFileName, INDEX_FILE_NAME } from "./documentFileNames";
import { readTextFiles } from "./readTextFiles";

export interface BackupOptions {
  readonly signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1, after each document. */
  readonly onProgress?: (fraction: number) => void;
}

export interface BackupSummary {
  readonly createdAt: Timestamp;
  readonly documentCount: number;
  readonly highlightCount: number;
}

export class UnreadableDocumentError extends Error {
  override readonly name = "UnreadableDocumentError";
  readonly title: string;

  constructor({ id, title }: DocumentMetadata, options: ErrorOptions) {
    super(`The study or progress of document "${id}" cannot be read.`, options);
    this.title = title;
  }
}

export interface BackupActions {
  /**
   * Opens the share sheet with a backup file. Resolves with the titles of the documents whose text
   * was unreadable and is left out. Rejects with `UnreadableDocumentError` rather than omit a study.
   */
  saveBackup(options?: BackupOptions): Promise<readonly string[]>;
  /** Validates all of `file` and changes nothing. Rejects with `BackupError` for bad content. */
  inspectBackup(file: ExternalFile, options?: BackupOptions): Promise<BackupSummary>;
  /** Replaces everything except the entitlement. When it rejects, nothing has changed. */
  restoreBackup(file: ExternalFile, options?: BackupOptions): Promise<void>;
}

export function createBackupActions(
  { clock, documentFiles, sharing }: Services,
  { library, entitlement, study, progress }: StateStores,
  staging: DocumentStaging,
): BackupActions {
  // Applies the checks of a restore, so that a backup which was saved can also be restored.
  async function readDocument(metadata: DocumentMetadata): Promise<BackupDocument> {
    try {
      const backupDocument = {
        metadata,
        study: await study.load(metadata.id),
        progress: await progress.load(metadata.id),
        text: await readTextFiles(documentFiles, metadata),
      };
      assertConsistentDocument(backupDocument);
      return backupDocument;
    } catch (cause) {
      throw new UnreadableDocumentError(metadata, { cause });
    }
  }

  async function writeDocument(
    backupDocument: BackupDocument,
    signal?: AbortSignal,
  ): Promise<void> {
    const { metadata, text } = backupDocument;
    if (text) {
      const yieldIfBusy = createYieldPoint(signal);
      for (const [chunkIndex, chunkJson] of text.chunkJsons.entries()) {
        await documentFiles.writeText(metadata.id, getChunkFileName(chunkIndex), chunkJson);
        await yieldIfBusy();
      }
      await documentFiles.writeText(metadata.id, INDEX_FILE_NAME, text.indexJson);
    }
    await study.create(metadata.id, backupDocument.study);
    await progress.create(metadata.id, backupDocument.progress);
  }

  return {
    async saveBackup({ signal, onProgress } = {}) {
      const manifest = { createdAt: clock.now(), library: library.state.getState() };
      assertConsistentLibrary(manifest.library);
      const { documents } = manifest.library;
      const titlesWithoutText: string[] = [];

      async function* readDocuments(): AsyncGenerator<BackupDocument> {
        for (const [documentIndex, metadata] of documents.entries()) {
          const backupDocument = await readDocument(metadata);
          if (!backupDocument.text) titlesWithoutText.push(metadata.title);
          yield backupDocument;
          if (signal?.aborted) throw new AbortError();
          onProgress?.((documentIndex + 1) / documents.length);
        }
      }

      await sharing.shareTextFile({
        fileName: `Stillpage backup ${toCalendarDate(manifest.createdAt)}.stillpage`,
        mimeType: "application/octet-stream",
        content: serializeBackup(manifest, readDocuments()),
      });
      return titlesWithoutText;
    },

    async inspectBackup(file, { signal, onProgress } = {}) {
      let documentCount = 0;
      let highlightCount = 0;
      const { createdAt } = await parseBackup(file.readParts(), {
        signal,
        async onDocument(backupDocument, totalCount) {
          documentCount += 1;
          highlightCount += backupDocument.study.highlights.length;
          onProgress?.(documentCount / totalCount);
        },
      });
      return { createdAt, documentCount, highlightCount };
    },

    async restoreBackup(file, { signal, onProgress } = {}) {
      const replacedIds = library.state.getState().documents.map(({ id }) => id);
      const restoredByBackupId = new Map<string, DocumentMetadata>();

      await staging.stage(async (createDocumentId) => {
        const manifest = await parseBackup(file.readParts(), {
          signal,
          async onDocument(backupDocument, totalCount) {
            const restoredDocument = reassignDocumentId(backupDocument, createDocumentId());
            await writeDocument(restoredDocument, signal);
            restoredByBackupId.set(backupDocument.metadata.id, restoredDocument.metadata);
            onProgress?.(restoredByBackupId.size / totalCount);
          },
        });
        await library.commit(({ documents }) => ({
          ...manifest.library,
          documents: [
            ...restoredByBackupId.values(),
            // "Open with" can add a document while the restore runs.
            ...documents.filter(({ id, isStarter }) => !isStarter && !replacedIds.includes(id)),
          ],
        }));
      });

      // The free tier's chosen document stays chosen under its new id.
      entitlement.update((state) => {
        const freeDocument = restoredByBackupId.get(state.freeDocumentId ?? "");
        return freeDocument ? { ...state, freeDocumentId: freeDocument.id } : state;
      });
      await staging.removeDocumentData(replacedIds);
    },
  };
}

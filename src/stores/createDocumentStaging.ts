import { createId } from "@/domain/createId";
import type { Services } from "@/services/types";

import type { StateStores } from "./createStateStores";
import { parseDocumentId } from "./persistence/storageKeys";

/**
 * The library decides which documents exist. Data is written under a new id before the library
 * lists it and removed after the library has dropped it, so an interruption leaves only orphans.
 */
export interface DocumentStaging {
  /**
   * Runs `task`, which writes under ids from `createDocumentId` and then commits the library.
   * Afterwards removes the data of each of those ids that the library does not list.
   */
  stage<Result>(task: (createDocumentId: () => string) => Promise<Result>): Promise<Result>;
  /** Never rejects: what it fails to remove is an orphan for the next launch. */
  removeDocumentData(documentIds: readonly string[]): Promise<void>;
  /** Removes the stored data of every id that is neither in the library nor staged. */
  removeOrphans(): Promise<void>;
}

export function createDocumentStaging(
  { keyValueStorage, documentFiles }: Services,
  { library, study, progress, writeQueue }: StateStores,
): DocumentStaging {
  const stagedIds = new Set<string>();

  function selectOrphanIds(documentIds: readonly string[]): Set<string> {
    const listedIds = new Set(library.state.getState().documents.map(({ id }) => id));
    return new Set(documentIds.filter((id) => !listedIds.has(id) && !stagedIds.has(id)));
  }

  async function removeDocumentData(documentIds: readonly string[]): Promise<void> {
    const orphanIds = selectOrphanIds(documentIds);
    if (orphanIds.size === 0) return;
    study.evictRemovedDocuments();
    progress.evictRemovedDocuments();
    await Promise.allSettled([
      ...[...orphanIds].map((id) => documentFiles.deleteDocument(id)),
      writeQueue.run(async () => {
        const keys = await keyValueStorage.getAllKeys();
        const orphanKeys = keys.filter((key) => orphanIds.has(parseDocumentId(key) ?? ""));
        if (orphanKeys.length > 0) await keyValueStorage.removeMany(orphanKeys);
      }),
    ]);
    // The freed space may let a failed write succeed.
    await writeQueue.flush();
  }

  return {
    removeDocumentData,
    async stage(task) {
      const taskIds: string[] = [];
      try {
        return await task(() => {
          const documentId = createId();
          taskIds.push(documentId);
          stagedIds.add(documentId);
          return documentId;
        });
      } finally {
        for (const documentId of taskIds) stagedIds.delete(documentId);
        await removeDocumentData(taskIds);
      }
    },
    async removeOrphans() {
      const keys = await keyValueStorage.getAllKeys();
      const directoryIds = await documentFiles.listDocumentIds();
      const keyIds = keys.flatMap((key) => parseDocumentId(key) ?? []);
      await removeDocumentData([...directoryIds, ...keyIds]);
    },
  };
}

import { createStore, del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

import type { DocumentFiles, KeyValueStorage } from "@/services/types";

import { getDirectoryNames } from "../fakes/memoryStorage";

const valueStore = createStore("stillpage-values", "values");
const fileStore = createStore("stillpage-files", "files");

export function createBrowserKeyValueStorage(): KeyValueStorage {
  return {
    getAllKeys: () => keys<string>(valueStore),
    async getMany(valueKeys) {
      const values = await getMany<string | undefined>([...valueKeys], valueStore);
      return values.map((value) => value ?? null);
    },
    setMany: (entries) =>
      setMany(
        entries.map(([key, value]) => [key, value]),
        valueStore,
      ),
    removeMany: (valueKeys) => delMany([...valueKeys], valueStore),
  };
}

export async function readBrowserFile<Content extends string | Uint8Array<ArrayBuffer>>(
  documentId: string,
  fileName: string,
): Promise<Content> {
  const content = await get<Content>(`${documentId}/${fileName}`, fileStore);
  if (content === undefined) throw new Error(`File "${documentId}/${fileName}" is missing.`);
  return content;
}

export function createBrowserDocumentFiles(): DocumentFiles {
  return {
    listDocumentIds: async () => getDirectoryNames(await keys<string>(fileStore)),
    readText: readBrowserFile<string>,
    writeText: (documentId, fileName, text) => set(`${documentId}/${fileName}`, text, fileStore),
    writeBytes: (documentId, fileName, bytes) => set(`${documentId}/${fileName}`, bytes, fileStore),
    deleteFile: (documentId, fileName) => del(`${documentId}/${fileName}`, fileStore),
    async deleteDocument(documentId) {
      const paths = await keys<string>(fileStore);
      const documentPaths = paths.filter((path) => path.startsWith(`${documentId}/`));
      await delMany(documentPaths, fileStore);
    },
    // The browser's picker and downloads leave no copies.
    clearCache: async () => undefined,
  };
}

import { Directory, type File } from "expo-file-system";

import type { DocumentFiles } from "../types";
import {
  deleteCachedCopies,
  deleteIfExists,
  getDocumentFile,
  getTextsDirectory,
} from "./directories";
import { excludeFromBackup } from "./excludeFromBackup";
import { writeParts } from "./writeParts";

export function createDeviceDocumentFiles(): DocumentFiles {
  let isTextsDirectoryReady = false;

  async function createFile(documentId: string, fileName: string): Promise<File> {
    if (!isTextsDirectoryReady) {
      const directory = getTextsDirectory();
      directory.create({ intermediates: true, idempotent: true });
      await excludeFromBackup(directory.uri);
      isTextsDirectoryReady = true;
    }
    const file = getDocumentFile(documentId, fileName);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    async listDocumentIds() {
      const directory = getTextsDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    readText: async (documentId, fileName) => getDocumentFile(documentId, fileName).text(),
    async writeText(documentId, fileName, text) {
      const file = await createFile(documentId, fileName);
      file.write(text);
    },
    async writeBytes(documentId, fileName, bytes) {
      await writeParts(await createFile(documentId, fileName), [bytes]);
    },
    async deleteFile(documentId, fileName) {
      deleteIfExists(getDocumentFile(documentId, fileName));
    },
    async deleteDocument(documentId) {
      deleteIfExists(new Directory(getTextsDirectory(), documentId));
    },
    clearCache: async () => deleteCachedCopies(),
  };
}

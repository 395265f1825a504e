import { Directory, type File } from "expo-file-system";

import { createYieldPoint } from "@/domain/createYieldPoint";

import type { DocumentFiles } from "../types";
import {
  deleteCachedCopies,
  deleteIfExists,
  getDocumentFile,
  getTextsDirectory,
} from "./directories";
import { excludeFromBackup } from "./excludeFromBackup";

/** `File.write` blocks JavaScript, so a large file is written in parts of this size. */
const WRITE_BYTE_COUNT = 256 * 1024;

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
      const file = await createFile(documentId, fileName);
      const yieldIfBusy = createYieldPoint();
      for (let offset = 0; offset < bytes.length; offset += WRITE_BYTE_COUNT) {
        file.write(bytes.slice(offset, offset + WRITE_BYTE_COUNT), { append: true });
        await yieldIfBusy();
      }
    },
    async deleteDocument(documentId) {
      deleteIfExists(new Directory(getTextsDirectory(), documentId));
    },
    clearCache: async () => deleteCachedCopies(),
  };
}

import type { DocumentFiles, KeyValueStorage } from "@/services/types";

/** Android writes a larger value but cannot read it back. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
/** The size that plugins/withAsyncStorageSize.js gives Android's database. */
const MAX_DATABASE_BYTES = 64 * 1024 * 1024;

/** Round-trips through UTF-8 as native storage does, which damages half a surrogate pair. */
function encodeValue(value: string): { text: string; byteCount: number } {
  const bytes = new TextEncoder().encode(value);
  return { text: new TextDecoder().decode(bytes), byteCount: bytes.length };
}

/** Enforces the size limits of AsyncStorage on Android. */
export function createMemoryKeyValueStorage(values: Map<string, string>): KeyValueStorage {
  const byteCounts = new Map<string, number>();
  let totalByteCount = 0;

  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) =>
      keys.map((key) => {
        if ((byteCounts.get(key) ?? 0) > MAX_READABLE_VALUE_BYTES) {
          throw new Error(`The value of "${key}" exceeds ${MAX_READABLE_VALUE_BYTES} bytes.`);
        }
        return values.get(key) ?? null;
      }),
    async setMany(entries) {
      for (const [key, value] of entries) {
        const { text, byteCount } = encodeValue(value);
        const nextTotal = totalByteCount - (byteCounts.get(key) ?? 0) + byteCount;
        if (nextTotal > MAX_DATABASE_BYTES) {
          throw new Error(`Writing "${key}" would exceed ${MAX_DATABASE_BYTES} bytes.`);
        }
        totalByteCount = nextTotal;
        byteCounts.set(key, byteCount);
        values.set(key, text);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        totalByteCount -= byteCounts.get(key) ?? 0;
        byteCounts.delete(key);
        values.delete(key);
      }
    },
  };
}

/** The keys of `files` are `<documentId>/<fileName>`. */
export function createMemoryDocumentFiles(files: Map<string, string | Uint8Array>): DocumentFiles {
  return {
    listDocumentIds: async () => getDirectoryNames([...files.keys()]),
    async readText(documentId, fileName) {
      const content = files.get(`${documentId}/${fileName}`);
      if (content === undefined) throw new Error(`File "${documentId}/${fileName}" is missing.`);
      return typeof content === "string" ? content : new TextDecoder().decode(content);
    },
    writeText: async (documentId, fileName, text) =>
      void files.set(`${documentId}/${fileName}`, text),
    writeBytes: async (documentId, fileName, bytes) =>
      void files.set(`${documentId}/${fileName}`, bytes),
    deleteFile: async (documentId, fileName) => void files.delete(`${documentId}/${fileName}`),
    async deleteDocument(documentId) {
      for (const path of [...files.keys()]) {
        if (path.startsWith(`${documentId}/`)) files.delete(path);
      }
    },
    clearCache: async () => undefined,
  };
}

export function getDirectoryNames(paths: readonly string[]): string[] {
  return [...new Set(paths.map((path) => path.slice(0, path.indexOf("/"))))];
}

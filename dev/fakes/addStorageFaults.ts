import type { DocumentFiles, KeyValueStorage } from "@/services/types";

/**
 * - `reject`: the write changes nothing and rejects; later writes succeed.
 * - `rejectAfterWrite`: the write takes effect but still rejects; later writes succeed.
 * - `kill`: the process dies before the write, so it and every later write reject.
 * - `killMidWrite`: as `kill`, but the first half of the value is stored.
 */
export type WriteFaultKind = "reject" | "rejectAfterWrite" | "kill" | "killMidWrite";

export interface StorageFaults {
  /** Storing values and files rejects; deleting still works. */
  isDiskFull: boolean;
  /** Reading a key that contains this text rejects; "" matches every key. */
  failingReadKey: string | null;
  /** Reading any document file rejects. */
  areFilesMissing: boolean;
  /** Strikes the write during which `writeCount` equals `writeIndex`. */
  writeFault: { readonly writeIndex: number; readonly kind: WriteFaultKind } | null;
  /** Counts each stored key, stored file and deletion. */
  writeCount: number;
}

interface StorageServices {
  readonly keyValueStorage: KeyValueStorage;
  readonly documentFiles: DocumentFiles;
}

export const NO_STORAGE_FAULTS = {
  isDiskFull: false,
  failingReadKey: null,
  areFilesMissing: false,
  writeFault: null,
} as const;

/** Wraps storage services so that the returned `storageFaults` object controls their failures. */
export function addStorageFaults({
  keyValueStorage,
  documentFiles,
}: StorageServices): StorageServices & { readonly storageFaults: StorageFaults } {
  const faults: StorageFaults = { ...NO_STORAGE_FAULTS, writeCount: 0 };

  /** `write` stores the given fraction of its content. */
  async function runWrite(write: (fraction: number) => Promise<void>): Promise<void> {
    const writeIndex = faults.writeCount++;
    const fault = faults.writeFault;
    if (!fault || writeIndex < fault.writeIndex) return write(1);
    if (writeIndex === fault.writeIndex) {
      if (fault.kind === "rejectAfterWrite") await write(1);
      if (fault.kind === "killMidWrite") await write(0.5);
    } else if (fault.kind === "reject" || fault.kind === "rejectAfterWrite") {
      return write(1);
    }
    throw new Error(`Injected fault: ${fault.kind} at write ${fault.writeIndex}.`);
  }

  async function store<Content extends string | Uint8Array>(
    content: Content,
    write: (content: Content) => Promise<void>,
  ): Promise<void> {
    if (faults.isDiskFull) throw new Error("Injected fault: no space left on device.");
    await runWrite((fraction) => write(content.slice(0, content.length * fraction) as Content));
  }

  return {
    storageFaults: faults,
    keyValueStorage: {
      getAllKeys: keyValueStorage.getAllKeys,
      async getMany(keys) {
        const { failingReadKey } = faults;
        if (failingReadKey !== null && keys.some((key) => key.includes(failingReadKey))) {
          throw new Error(`Injected fault: cannot read ${keys.join(", ")}.`);
        }
        return keyValueStorage.getMany(keys);
      },
      // One key at a time, because iOS does not write several keys as a transaction.
      async setMany(entries) {
        for (const [key, value] of entries) {
          await store(value, (text) => keyValueStorage.setMany([[key, text]]));
        }
      },
      removeMany: (keys) =>
        runWrite((fraction) => keyValueStorage.removeMany(keys.slice(0, keys.length * fraction))),
    },
    documentFiles: {
      ...documentFiles,
      async readText(documentId, fileName) {
        if (faults.areFilesMissing) throw new Error(`Injected fault: "${fileName}" is missing.`);
        return documentFiles.readText(documentId, fileName);
      },
      writeText: (documentId, fileName, text) =>
        store(text, (content) => documentFiles.writeText(documentId, fileName, content)),
      writeBytes: (documentId, fileName, bytes) =>
        store(bytes, (content) => documentFiles.writeBytes(documentId, fileName, content)),
      deleteFile: (documentId, fileName) =>
        runWrite(() => documentFiles.deleteFile(documentId, fileName)),
      deleteDocument: (documentId) => runWrite(() => documentFiles.deleteDocument(documentId)),
    },
  };
}

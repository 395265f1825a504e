import { File, FileMode } from "expo-file-system";

import { FileTooLargeError } from "../FileTooLargeError";
import type { ExternalFile } from "../types";
import { createTransferPath, deleteIfExists } from "./directories";

const READ_BYTE_COUNT = 256 * 1024;

interface ExternalFileSource {
  readonly uri: string;
  readonly name: string;
  /** Providers report an unknown size as 0 or not at all. */
  readonly reportedSize: number | undefined;
  /** True when the system copied the file for the app, which then has to delete it. */
  readonly isAppCopy: boolean;
}

interface DeviceExternalFile extends ExternalFile {
  /** Starts the copy into the cache before the first read, which reports a failure. */
  startCopy(): void;
}

/** Reads through a cached copy, because a `content://` URI has no reliable size or file handle. */
export function createExternalFile(source: ExternalFileSource): DeviceExternalFile {
  const size = source.reportedSize || null;
  let cachedFile: File | null = null;
  let pendingCopy: Promise<File> | null = null;

  async function copyToCache(): Promise<File> {
    cachedFile = createTransferPath("content");
    const sourceFile = new File(source.uri);
    await (source.isAppCopy ? sourceFile.move(cachedFile) : sourceFile.copy(cachedFile));
    return cachedFile;
  }

  function getCachedCopy(): Promise<File> {
    return (pendingCopy ??= copyToCache());
  }

  async function deleteCopies(): Promise<void> {
    await Promise.allSettled([pendingCopy]);
    if (source.isAppCopy) deleteIfExists(new File(source.uri));
    if (cachedFile) deleteIfExists(cachedFile.parentDirectory);
  }

  return {
    name: source.name,
    size,
    startCopy: () => void Promise.allSettled([getCachedCopy()]),
    async readBytes(maxByteCount = Infinity) {
      if (size !== null && size > maxByteCount) throw new FileTooLargeError(size, maxByteCount);
      const file = await getCachedCopy();
      if (file.size > maxByteCount) throw new FileTooLargeError(file.size, maxByteCount);
      return file.bytes();
    },
    async *readParts() {
      const file = await getCachedCopy();
      const byteCount = file.size;
      const handle = file.open(FileMode.ReadOnly);
      try {
        for (let offset = 0; offset < byteCount; offset += READ_BYTE_COUNT) {
          yield handle.readBytes(Math.min(READ_BYTE_COUNT, byteCount - offset));
        }
      } finally {
        handle.close();
      }
    },
    // The next launch clears the cache, so a failed deletion needs no handling.
    release: () => deleteCopies().catch(() => undefined),
  };
}

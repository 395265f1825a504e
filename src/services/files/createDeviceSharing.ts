import type { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createYieldPoint } from "@/domain/createYieldPoint";

import type { SharedTextFile, Sharing } from "../types";
import { createTransferPath, deleteIfExists, getDocumentFile } from "./directories";

async function writeContent(file: File, content: SharedTextFile["content"]): Promise<void> {
  const yieldIfBusy = createYieldPoint();
  file.create();
  for await (const part of typeof content === "string" ? [content] : content) {
    file.write(part, { append: true });
    await yieldIfBusy();
  }
}

/** A shared file stays in the cache until the next launch: the receiver may read it later. */
export function createDeviceSharing(): Sharing {
  return {
    async shareTextFile({ fileName, mimeType, content }) {
      const file = createTransferPath(fileName);
      try {
        await writeContent(file, content);
      } catch (error) {
        deleteIfExists(file);
        throw error;
      }
      await shareAsync(file.uri, { mimeType });
    },
    async shareDocumentFile({ documentId, storedFileName, fileName }) {
      const file = createTransferPath(fileName);
      await getDocumentFile(documentId, storedFileName).copy(file);
      await shareAsync(file.uri);
    },
  };
}

import { shareAsync } from "expo-sharing";

import type { Sharing } from "../types";
import { createTransferPath, deleteIfExists, getDocumentFile } from "./directories";
import { writeParts } from "./writeParts";

/** A shared file stays in the cache until the next launch: the receiver may read it later. */
export function createDeviceSharing(): Sharing {
  return {
    async shareTextFile({ fileName, mimeType, content }) {
      const file = createTransferPath(fileName);
      try {
        file.create();
        await writeParts(file, typeof content === "string" ? [content] : content);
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

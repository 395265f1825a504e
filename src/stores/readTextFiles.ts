import type { BackupText } from "@/domain/backup/types";
import { validateText } from "@/domain/backup/validation";
import { parseIndex } from "@/domain/document";
import type { DocumentMetadata } from "@/domain/library/types";
import type { DocumentFiles } from "@/services/types";

import { getChunkFileName, INDEX_FILE_NAME } from "./documentFileNames";

/** Reads a document's index and all of its chunks. Resolves with null when one is missing or damaged. */
export async function readTextFiles(
  documentFiles: DocumentFiles,
  { id, wordCount }: DocumentMetadata,
): Promise<BackupText | null> {
  try {
    const indexJson = await documentFiles.readText(id, INDEX_FILE_NAME);
    const chunkJsons: string[] = [];
    for (const chunkIndex of parseIndex(indexJson).chunkStartPageIndexes.keys()) {
      chunkJsons.push(await documentFiles.readText(id, getChunkFileName(chunkIndex)));
    }
    await validateText({ indexJson, chunkJsons }, wordCount);
    return { indexJson, chunkJsons };
  } catch {
    return null;
  }
}

import { str as computeChecksum } from "crc-32";

import { FORMAT_VERSION } from "../storage/storedFormat";
import { BACKUP_FORMAT_NAME, type BackupDocument, type BackupManifest } from "./types";

/**
 * Yields the lines of a backup file, which docs/storage-formats.md describes.
 * `documents` must be in the order of `manifest.library.documents`.
 */
export async function* serializeBackup(
  { createdAt, library }: BackupManifest,
  documents: AsyncIterable<BackupDocument>,
): AsyncGenerator<string> {
  let checksum = 0;
  function serializeLine(record: object): string {
    const json = JSON.stringify(record);
    checksum = computeChecksum(json, checksum);
    return `${json}\n`;
  }

  yield serializeLine({ format: BACKUP_FORMAT_NAME, version: FORMAT_VERSION, createdAt });
  yield serializeLine({ library });
  for await (const { study, progress, text } of documents) {
    const chunkJsons = text?.chunkJsons ?? [];
    const indexJson = text?.indexJson ?? null;
    yield serializeLine({ study, progress, indexJson, chunkCount: chunkJsons.length });
    for (const chunkJson of chunkJsons) yield serializeLine({ chunkJson });
  }
  yield serializeLine({ checksum });
}

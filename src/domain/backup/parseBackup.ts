import { utf8toString } from "@exodus/bytes/utf8.js";
import { str as computeChecksum } from "crc-32";
import { z } from "zod";

import { createYieldPoint } from "../createYieldPoint";
import type { DocumentMetadata } from "../library/types";
import { LIBRARY_FORMAT, PROGRESS_FORMAT, STUDY_FORMAT } from "../storage/formats";
import { FORMAT_VERSION, parseStoredValue } from "../storage/storedFormat";
import { BackupError, type BackupFailureReason } from "./BackupError";
import { createLineReader, type LineReader } from "./createLineReader";
import { BACKUP_FORMAT_NAME, type BackupDocument, type BackupManifest } from "./types";
import { assertConsistentDocument, assertConsistentLibrary, validateText } from "./validation";

/** Keeps the refusal of an unrelated file quick, however large it is. */
const MAX_HEADER_BYTES = 1024;
/** The size of Android's whole database, which no single value can exceed. */
const MAX_RECORD_BYTES = 64 * 1024 * 1024;

const headerSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().positive(),
});
const createdAtSchema = z.number().min(0).max(Date.UTC(9999, 0));
const libraryRecordSchema = z.object({ library: z.unknown() });
const documentRecordSchema = z.object({
  study: z.unknown(),
  progress: z.unknown(),
  indexJson: z.string().nullable(),
  chunkCount: z.int().nonnegative(),
});
const chunkRecordSchema = z.object({ chunkJson: z.string() });
const endRecordSchema = z.object({ checksum: z.int() });

interface ParseBackupOptions {
  /** Receives each validated document. The file as a whole is valid only once parsing resolves. */
  readonly onDocument: (backupDocument: BackupDocument, documentCount: number) => Promise<void>;
  readonly signal?: AbortSignal;
}

/**
 * Validates a backup file in one pass, holding one document in memory. Rejects with `BackupError`
 * for bad content, and passes on `AbortError` and the errors of `parts` and `onDocument`.
 */
export async function parseBackup(
  parts: AsyncIterable<Uint8Array>,
  options: ParseBackupOptions,
): Promise<BackupManifest> {
  const lineReader = createLineReader(parts);
  try {
    return await parseRecords(lineReader, options);
  } finally {
    await lineReader.close();
  }
}

async function parseRecords(
  lineReader: LineReader,
  { onDocument, signal }: ParseBackupOptions,
): Promise<BackupManifest> {
  const yieldIfBusy = createYieldPoint(signal);
  let checksum = 0;

  async function readRecord<Record>(
    schema: z.ZodType<Record>,
    reason: BackupFailureReason = "damaged",
    maxByteCount = MAX_RECORD_BYTES,
  ): Promise<Record> {
    await yieldIfBusy();
    const line = await lineReader.readLine(maxByteCount);
    if (!line) throw new BackupError(reason, `A line is missing or over ${maxByteCount} bytes.`);
    return runValidation(reason, () => {
      const json = utf8toString(line);
      checksum = computeChecksum(json, checksum);
      return schema.parse(JSON.parse(json));
    });
  }

  async function readDocument(
    metadata: DocumentMetadata,
    version: number,
  ): Promise<BackupDocument> {
    const { study, progress, indexJson, chunkCount } = await readRecord(documentRecordSchema);
    const chunkJsons: string[] = [];
    while (chunkJsons.length < chunkCount) {
      chunkJsons.push((await readRecord(chunkRecordSchema)).chunkJson);
    }
    return runValidation("damaged", async () => {
      const backupDocument = {
        metadata,
        study: parseStoredValue(STUDY_FORMAT, study, version),
        progress: parseStoredValue(PROGRESS_FORMAT, progress, version),
        text: indexJson === null ? null : { indexJson, chunkJsons },
      };
      assertConsistentDocument(backupDocument);
      if (backupDocument.text) await validateText(backupDocument.text, metadata.wordCount);
      return backupDocument;
    });
  }

  const header = await readRecord(headerSchema, "notBackup", MAX_HEADER_BYTES);
  if (header.version > FORMAT_VERSION) {
    throw new BackupError("newerVersion", `Version ${header.version} exceeds ${FORMAT_VERSION}.`);
  }
  const libraryRecord = await readRecord(libraryRecordSchema);
  const manifest = await runValidation("damaged", () => {
    const library = parseStoredValue(LIBRARY_FORMAT, libraryRecord.library, header.version);
    assertConsistentLibrary(library);
    return { createdAt: createdAtSchema.parse(header.createdAt), library };
  });

  const { documents } = manifest.library;
  for (const metadata of documents) {
    await onDocument(await readDocument(metadata, header.version), documents.length);
  }

  const actualChecksum = checksum;
  const endRecord = await readRecord(endRecordSchema);
  if (endRecord.checksum !== actualChecksum) {
    throw new BackupError("damaged", `Checksum ${actualChecksum}; expected ${endRecord.checksum}.`);
  }
  if (!(await lineReader.isAtEnd())) {
    throw new BackupError("damaged", "The file continues after its checksum record.");
  }
  return manifest;
}

async function runValidation<Result>(
  reason: BackupFailureReason,
  validate: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await validate();
  } catch (cause) {
    throw new BackupError(reason, "A record of the backup file is invalid.", { cause });
  }
}

import type { DocumentMetadata } from "@/domain/library/types";
import { importDocument, type ImportProgress, MAX_FILE_BYTES } from "@/importers";
import type { ExternalFile } from "@/services/types";
import type { Stores } from "@/stores";

import { computeFingerprint } from "./computeFingerprint";
import { getImportFailure, getReadFailure, type ImportFailure } from "./importFailure";

export type ImportStep = "opening" | ImportProgress | "saving";

export type ImportOutcome =
  | {
      readonly kind: "added";
      readonly metadata: DocumentMetadata;
      readonly textlessPageCount: number;
    }
  | { readonly kind: "duplicate"; readonly metadata: DocumentMetadata }
  | { readonly kind: "failed"; readonly failure: ImportFailure }
  | { readonly kind: "cancelled" };

interface ImportFileOptions {
  readonly stores: Stores;
  readonly signal: AbortSignal;
  readonly onStep: (step: ImportStep) => void;
  /** Resolves to whether the user's tier has room for another document. */
  readonly requestRoom: () => Promise<boolean>;
}

/** Reads, parses and stores `file`, then releases it. Only the outcome "added" changes anything. */
export async function importFile(
  file: ExternalFile,
  options: ImportFileOptions,
): Promise<ImportOutcome> {
  let bytes: Uint8Array;
  try {
    bytes = await file.readBytes(MAX_FILE_BYTES);
  } catch (error) {
    return { kind: "failed", failure: getReadFailure(error) };
  } finally {
    await file.release();
  }

  try {
    return await importBytes(bytes, file.name, options);
  } catch (error) {
    return options.signal.aborted
      ? { kind: "cancelled" }
      : { kind: "failed", failure: getImportFailure(error) };
  }
}

async function importBytes(
  bytes: Uint8Array,
  fileName: string,
  { stores, signal, onStep, requestRoom }: ImportFileOptions,
): Promise<ImportOutcome> {
  const fingerprint = await computeFingerprint(bytes, signal);
  const duplicate = stores
    .getLibrary()
    .documents.find((metadata) => metadata.fingerprint === fingerprint);
  if (duplicate) return { kind: "duplicate", metadata: duplicate };
  if (!(await requestRoom())) return { kind: "cancelled" };

  const source = await importDocument(bytes, fileName, {
    loadCMap: stores.services.loadCMap,
    onProgress: onStep,
    signal,
  });
  onStep("saving");
  const metadata = await stores.addDocument(source, {
    original: { fileName, bytes },
    fingerprint,
    signal,
  });
  return { kind: "added", metadata, textlessPageCount: source.textlessPageCount };
}

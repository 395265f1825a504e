import { AbortError } from "@/domain/createYieldPoint";
import type { SourceDocument } from "@/domain/document";
import type { DocumentMetadata } from "@/domain/library/types";
import { importDocument, type ImportProgress, MAX_FILE_BYTES } from "@/importers";
import type { ExternalFile } from "@/services/types";
import type { Stores } from "@/stores";

import { computeFingerprint } from "./computeFingerprint";
import { getImportFailure, getReadFailure, type ImportFailure } from "./importFailure";

export type ImportStep = "opening" | ImportProgress | "saving";

export type ImportOmissions = Pick<SourceDocument, "textlessPageCount" | "missingPartCount">;

export type ImportOutcome =
  | {
      readonly kind: "added";
      readonly metadata: DocumentMetadata;
      readonly omissions: ImportOmissions;
    }
  | { readonly kind: "duplicate"; readonly metadata: DocumentMetadata }
  | { readonly kind: "failed"; readonly failure: ImportFailure }
  | { readonly kind: "cancelled" };

const CANCELLED: ImportOutcome = { kind: "cancelled" };

interface ImportFileOptions {
  readonly stores: Stores;
  readonly signal: AbortSignal;
  readonly onStep: (step: ImportStep) => void;
  /** Resolves with whether the user's tier allows another document, after any upgrade prompt. */
  readonly requestAccess: () => Promise<boolean>;
}

/** Reads, parses and stores `file`, then releases it. Only the outcome "added" changes anything. */
export async function importFile(
  file: ExternalFile,
  options: ImportFileOptions,
): Promise<ImportOutcome> {
  const { signal } = options;
  let bytes: Uint8Array;
  try {
    // A read from a cloud provider can take minutes and has no cancellation of its own.
    bytes = await Promise.race([file.readBytes(MAX_FILE_BYTES), rejectOnAbort(signal)]);
  } catch (error) {
    return signal.aborted ? CANCELLED : { kind: "failed", failure: getReadFailure(error) };
  } finally {
    void file.release();
  }

  try {
    return await importBytes(bytes, file.name, options);
  } catch (error) {
    return signal.aborted ? CANCELLED : { kind: "failed", failure: getImportFailure(error) };
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) =>
    signal.addEventListener("abort", () => reject(new AbortError())),
  );
}

async function importBytes(
  bytes: Uint8Array,
  fileName: string,
  { stores, signal, onStep, requestAccess }: ImportFileOptions,
): Promise<ImportOutcome> {
  const fingerprint = await computeFingerprint(bytes, signal);
  const existing = stores
    .getLibrary()
    .documents.findLast((metadata) => metadata.fingerprint === fingerprint);
  if (existing && (await stores.hasIntactText(existing))) {
    return { kind: "duplicate", metadata: existing };
  }
  if (!existing && !(await requestAccess())) return CANCELLED;

  const source = await importDocument(bytes, fileName, {
    loadCMap: stores.services.loadCMap,
    onProgress: onStep,
    signal,
  });
  const { textlessPageCount, missingPartCount } = source;
  const omissions = { textlessPageCount, missingPartCount };
  const options = { original: { fileName, bytes }, fingerprint, signal };
  onStep("saving");
  if (existing) {
    // The file brings back a lost text, so that its highlights and cards stay usable.
    if (await stores.repairDocument(existing, source, options)) {
      return { kind: "added", metadata: existing, omissions };
    }
    if (!(await requestAccess())) return CANCELLED;
  }
  return { kind: "added", metadata: await stores.addDocument(source, options), omissions };
}

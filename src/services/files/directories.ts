import { Directory, File, Paths } from "expo-file-system";

import { createId } from "@/domain/createId";

import { sanitizeFileName } from "./sanitizeFileName";

// Paths are rebuilt on each use, because the iOS container moves when the app is updated.

export function getTextsDirectory(): Directory {
  return new Directory(Paths.document, "texts");
}

export function getDocumentFile(documentId: string, fileName: string): File {
  return new File(getTextsDirectory(), documentId, fileName);
}

function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, "transfers");
}

/** Creates a new cache directory and returns the path of `fileName` in it. */
export function createTransferPath(fileName: string): File {
  const directory = new Directory(getTransferDirectory(), createId());
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, sanitizeFileName(fileName));
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteCachedCopies(): void {
  deleteIfExists(getTransferDirectory());
  deleteIfExists(new Directory(Paths.cache, "DocumentPicker"));
}

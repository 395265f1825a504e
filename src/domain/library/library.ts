import { DEFAULT_PREFERENCES } from "./preferences";
import type { DocumentMetadata, Library } from "./types";

export const INITIAL_LIBRARY: Library = {
  documents: [],
  preferences: DEFAULT_PREFERENCES,
  readingTests: [],
  readLessonIds: [],
  hasCompletedOnboarding: false,
  hasAddedStarter: false,
};

export function findDocument(library: Library, documentId: string): DocumentMetadata | undefined {
  return library.documents.find(({ id }) => id === documentId);
}

/** Ignores a second starter, which would make every backup invalid. */
export function appendDocument(library: Library, metadata: DocumentMetadata): Library {
  if (metadata.isStarter && library.documents.some(({ isStarter }) => isStarter)) return library;
  return {
    ...library,
    documents: [...library.documents, metadata],
    hasAddedStarter: library.hasAddedStarter || metadata.isStarter,
  };
}

export function patchDocument(
  library: Library,
  documentId: string,
  patch: Partial<Pick<DocumentMetadata, "title" | "lastReadAt" | "originalFileName">>,
): Library {
  const documents = library.documents.map((metadata) =>
    metadata.id === documentId ? { ...metadata, ...patch } : metadata,
  );
  return { ...library, documents };
}

export function removeDocument(library: Library, documentId: string): Library {
  return { ...library, documents: library.documents.filter(({ id }) => id !== documentId) };
}

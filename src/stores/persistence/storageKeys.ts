export function getDocumentValueName(documentId: string, valueName: string): string {
  return `documents/${documentId}/${valueName}`;
}

/** Returns null for a key that belongs to no document. */
export function parseDocumentId(key: string): string | null {
  return /^documents\/([^/]+)\//.exec(key)?.[1] ?? null;
}

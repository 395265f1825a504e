import type { DocumentMetadata } from "../library/types";

function getLastUsedAt({ lastReadAt, createdAt }: DocumentMetadata): number {
  return lastReadAt ?? createdAt;
}

/** The most recently read or added document comes first; on a tie, the one that was added later. */
export function sortByRecentUse(documents: readonly DocumentMetadata[]): DocumentMetadata[] {
  return documents
    .map((metadata, index) => ({ metadata, index }))
    .sort((a, b) => getLastUsedAt(b.metadata) - getLastUsedAt(a.metadata) || b.index - a.index)
    .map(({ metadata }) => metadata);
}

import type { BackupDocument } from "./types";

/** Returns the document as it is restored: under `documentId`, and without an original file. */
export function reassignDocumentId(
  backupDocument: BackupDocument,
  documentId: string,
): BackupDocument {
  const { metadata, study } = backupDocument;
  return {
    ...backupDocument,
    metadata: { ...metadata, id: documentId, originalFileName: null },
    study: {
      ...study,
      highlights: study.highlights.map((highlight) => ({ ...highlight, documentId })),
      sessions: study.sessions.map((session) => ({ ...session, documentId })),
    },
  };
}

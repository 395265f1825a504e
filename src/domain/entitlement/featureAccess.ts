import type { CalendarDate, Timestamp } from "../calendar/calendarDate";
import type { DocumentMetadata } from "../library/types";
import { hasFullAccess } from "./tier";
import type { Entitlement } from "./types";

const FREE_DOCUMENT_LIMIT = 1;

export type FeatureRequest =
  | { readonly feature: "addDocument" }
  | { readonly feature: "lineMode" }
  | { readonly feature: "speech" }
  | { readonly feature: "readDocument"; readonly documentId: string };

interface AccessContext {
  readonly entitlement: Entitlement;
  readonly documents: readonly Pick<DocumentMetadata, "id" | "isStarter">[];
  readonly now: Timestamp;
}

/** The free tier's limits. A feature that is not a `FeatureRequest` is free. */
export function canUseFeature(
  request: FeatureRequest,
  { entitlement, documents, now }: AccessContext,
): boolean {
  if (hasFullAccess(entitlement, now)) return true;
  const ownDocuments = documents.filter(({ isStarter }) => !isStarter);
  switch (request.feature) {
    case "lineMode":
    case "speech":
      return false;
    case "addDocument":
      return ownDocuments.length < FREE_DOCUMENT_LIMIT;
    case "readDocument":
      return (
        ownDocuments.length <= FREE_DOCUMENT_LIMIT ||
        request.documentId === entitlement.freeDocumentId ||
        documents.some(({ id, isStarter }) => isStarter && id === request.documentId)
      );
  }
}

interface FreeDocumentStatus {
  readonly isFinished: boolean;
  readonly examDate: CalendarDate | null;
}

/**
 * Whether the user may choose which document stays readable in the free tier.
 * `currentChoice` is null when no document was chosen or the chosen one was deleted.
 */
export function canChooseFreeDocument(
  currentChoice: FreeDocumentStatus | null,
  today: CalendarDate,
): boolean {
  if (currentChoice === null || currentChoice.isFinished) return true;
  return currentChoice.examDate !== null && currentChoice.examDate < today;
}

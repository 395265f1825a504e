import type { DocumentMetadata } from "@/domain/library/types";
import { sortDocumentsByUrgency } from "@/domain/study";
import { useAllStudies, useLibrary, useToday } from "@/stores";

export function useDocumentsByUrgency(): DocumentMetadata[] {
  const documents = useLibrary((library) => library.documents);
  return sortDocumentsByUrgency(documents, useAllStudies(), useToday());
}

import { countDueCards } from "@/domain/scheduling";
import { useAllStudies, useToday } from "@/stores";

/** The returned function gives 0 for a document whose study has not loaded. */
export function useGetDueCount(): (documentId: string) => number {
  const studies = useAllStudies();
  const today = useToday();
  return (documentId) => {
    const study = studies[documentId];
    return study ? countDueCards(study, today) : 0;
  };
}

import { useMemo } from "react";

import { countDueCards } from "@/domain/scheduling";
import { useAllStudies, useToday } from "@/stores";

/** The cards due today in all documents. */
export function useDueCardCount(): number {
  const studies = useAllStudies();
  const today = useToday();
  return useMemo(
    () =>
      Object.values(studies).reduce(
        (total, study) => total + (study ? countDueCards(study, today) : 0),
        0,
      ),
    [studies, today],
  );
}

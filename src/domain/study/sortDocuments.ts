import type { CalendarDate } from "../calendar/calendarDate";
import type { DocumentMetadata } from "../library/types";
import type { Study } from "./types";

/** Puts the nearest coming exam first, then the most recently read or added document. */
export function sortDocumentsByUrgency(
  documents: readonly DocumentMetadata[],
  studies: Readonly<Partial<Record<string, Study>>>,
  today: CalendarDate,
): DocumentMetadata[] {
  function getComingExamDate({ id }: DocumentMetadata): CalendarDate | null {
    const examDate = studies[id]?.exam?.examDate;
    return examDate !== undefined && examDate >= today ? examDate : null;
  }

  return [...documents].sort((left, right) => {
    const leftDate = getComingExamDate(left);
    const rightDate = getComingExamDate(right);
    if (leftDate === rightDate) {
      return (right.lastReadAt ?? right.createdAt) - (left.lastReadAt ?? left.createdAt);
    }
    return rightDate === null || (leftDate !== null && leftDate < rightDate) ? -1 : 1;
  });
}

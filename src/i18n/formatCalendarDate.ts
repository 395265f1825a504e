import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Formats a local `yyyy-MM-dd` date with a date-fns `pattern`, which belongs in the strings. */
export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

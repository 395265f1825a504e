import type { TimeOfDay } from "@/domain/calendar/timeOfDay";

/** Follows the phone's locale, such as "6:30 PM" or "18:30". */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  // In UTC every time of day exists, also when daylight saving begins.
  const format = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
    minute: "2-digit",
    timeZone: "UTC",
  });
  return format.format(Date.UTC(2000, 0, 1, hour, minute));
}

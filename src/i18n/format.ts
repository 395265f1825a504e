import { i18n } from "./index";

const MINUTES_PER_HOUR = 60;
const MIN_HOURS_WITHOUT_MINUTES = 10;

const numberFormat = new Intl.NumberFormat(i18n.language);

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats an estimate such as "40 min" or "3 h 10 min". The shortest is "1 min". */
export function formatMinutes(minuteCount: number): string {
  const totalMinutes = Math.max(1, Math.round(minuteCount));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return i18n.t("common.duration.minutes", { minutes });
  if (minutes === 0 || hours >= MIN_HOURS_WITHOUT_MINUTES) {
    return i18n.t("common.duration.hours", { hours: Math.round(totalMinutes / MINUTES_PER_HOUR) });
  }
  return i18n.t("common.duration.hoursAndMinutes", { hours, minutes });
}

export function joinDetails(details: readonly (string | null)[]): string {
  return details.filter((detail) => detail !== null).join(" · ");
}

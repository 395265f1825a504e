import { useTranslation } from "react-i18next";

import { countDaysBetween } from "@/domain/calendar/calendarDate";
import { areReviewsSuspended, findNextReview } from "@/domain/scheduling";
import type { Study } from "@/domain/study/types";
import { formatCalendarDate } from "@/i18n/formatCalendarDate";
import { useToday } from "@/stores";

/** Says when reviews go on, for a `study` that has no card due. */
export function useNextReviewMessage(study: Study): string {
  const { t } = useTranslation();
  const today = useToday();
  if (study.cards.length === 0) return t("review.noCards.message");
  if (areReviewsSuspended(study.exam, today)) return t("review.nextReview.suspended");
  const nextReview = findNextReview(study, today);
  if (!nextReview) return t("review.nextReview.examReady");
  const { date, cardCount: count } = nextReview;
  if (countDaysBetween(today, date) === 1) return t("review.nextReview.tomorrow", { count });
  return t("review.nextReview.later", {
    count,
    date: formatCalendarDate(date, t("review.nextReview.dateFormat")),
  });
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { countDaysBetween } from "@/domain/calendar/calendarDate";
import type { DailyPlan } from "@/domain/plan";
import { countDueCards, findNextReview } from "@/domain/scheduling";
import type { Study } from "@/domain/study/types";
import { formatMinutes } from "@/i18n/format";
import { useToday } from "@/stores";

import { Tile } from "./Tile";

const CARDS_PER_MINUTE = 4;

interface ReviewTileProps {
  readonly documentId: string;
  readonly study: Study;
  readonly plan: DailyPlan;
}

export function ReviewTile({ documentId, study, plan }: ReviewTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dueCount = countDueCards(study, today);

  function getDetail(): string {
    if (study.cards.length === 0) return t("study.cards.none");
    if (dueCount > 0) {
      return t("study.duration", { duration: formatMinutes(dueCount / CARDS_PER_MINUTE) });
    }
    const nextReview = findNextReview(study, today);
    return nextReview
      ? t("study.cards.next", { count: countDaysBetween(today, nextReview.date) })
      : t("study.cards.noneScheduled");
  }

  // One button on the panel is the main action: the exam date, then reading, then reviewing.
  const isMainAction = dueCount > 0 && plan.status !== "noExam" && plan.status !== "reading";
  return (
    <Tile
      amount={dueCount}
      label={t("study.cards.due", { count: dueCount })}
      details={[getDetail()]}
      action={{
        label: t("study.cards.review"),
        variant: isMainAction ? "primary" : "secondary",
        onPress: () => navigation.navigate("Review", { documentId }),
      }}
    />
  );
}

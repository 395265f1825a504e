import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar, Text } from "@/components/primitives";
import { WORDS_PER_PAGE } from "@/domain/document";
import type { DailyPlan } from "@/domain/plan";
import { useFeatureAccess } from "@/features/entitlement";
import { useStartSession } from "@/features/session";
import { formatMinutes } from "@/i18n/format";
import { usePreference } from "@/stores";

import { Tile } from "./Tile";

type TileText = Omit<ComponentProps<typeof Tile>, "action"> & { readonly action: string };

interface ReadingTileProps {
  readonly documentId: string;
  readonly plan: DailyPlan;
}

export function ReadingTile({ documentId, plan }: ReadingTileProps): ReactNode {
  const { t } = useTranslation();
  const wpm = usePreference("wpm");
  const { continueReading } = useStartSession();
  const isLocked = !useFeatureAccess().canUse({ feature: "readDocument", documentId });
  const { status, quotaWordCount, readTodayWordCount, unreadWordCount } = plan;

  function describeAmount(kind: "today" | "unread", count: number): TileText {
    const pages = t("study.reading.pages", { count: Math.ceil(count / WORDS_PER_PAGE) });
    return {
      amount: count,
      label: t(`study.reading.${kind}`, { count }),
      details: [pages, t("study.duration", { duration: formatMinutes(count / wpm) })],
      action: t("study.reading.read"),
    };
  }

  function getTileText(): TileText {
    if (status === "reading") return describeAmount("today", quotaWordCount);
    if (status === "todayDone") {
      return {
        amount: null,
        label: t("study.reading.todayDone"),
        details: [t("study.reading.todayDoneDetail", { count: readTodayWordCount })],
        action: t("study.reading.readMore"),
      };
    }
    if (unreadWordCount > 0) return describeAmount("unread", unreadWordCount);
    return {
      amount: null,
      label: t("study.reading.allRead"),
      details: [t(`study.reading.${status === "noExam" ? "allRead" : "examRead"}Detail`)],
      action: t("study.reading.readAgain"),
    };
  }

  function startReading(): void {
    // Without an exam no word is more urgent than another, so reading resumes where it stopped.
    const resumes = status === "noExam" && unreadWordCount > 0;
    const startWordIndex = plan.firstUnreadWordIndex ?? plan.range.start;
    continueReading(documentId, resumes ? undefined : startWordIndex);
  }

  const { action, ...tileText } = getTileText();
  return (
    <Tile
      {...tileText}
      action={{
        label: action,
        accessibilityLabel: isLocked ? t("common.lockedLabel", { label: action }) : action,
        icon: isLocked ? "lock-closed" : undefined,
        variant: status === "reading" ? "primary" : "secondary",
        onPress: startReading,
      }}
    >
      {status === "reading" && readTodayWordCount > 0 && (
        <>
          <ProgressBar fraction={readTodayWordCount / quotaWordCount} />
          <Text variant="caption" color="textSecondary">
            {t("study.reading.progress", { read: readTodayWordCount, quota: quotaWordCount })}
          </Text>
        </>
      )}
    </Tile>
  );
}

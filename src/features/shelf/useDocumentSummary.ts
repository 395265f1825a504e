import { useTranslation } from "react-i18next";

import type { DocumentMetadata } from "@/domain/library/types";
import { getReadingStatus, type ReadingStatus } from "@/domain/shelf/getReadingStatus";
import { formatMinutes } from "@/i18n/format";
import { useDocumentLoadError, usePreference, useProgress } from "@/stores";

interface DocumentSummary {
  /** Null until the progress has loaded. */
  readonly status: ReadingStatus | null;
  /** The format and, once known, the percentage read. */
  readonly details: readonly string[];
  readonly timeLeft: string | null;
}

export function useDocumentSummary({
  id,
  format,
  wordCount,
  isStarter,
}: DocumentMetadata): DocumentSummary {
  const { t } = useTranslation();
  const progress = useProgress(id);
  const loadError = useDocumentLoadError(id);
  const wpm = usePreference("wpm");
  const formatLabel = isStarter ? t("shelf.starter") : t(`common.formats.${format}`);
  if (!progress) {
    return {
      status: null,
      details: loadError ? [formatLabel, t("shelf.progressUnreadable")] : [formatLabel],
      timeLeft: null,
    };
  }
  const status = getReadingStatus(wordCount, progress, wpm);
  return {
    status,
    details: [formatLabel, t("shelf.percent", { percent: status.percent })],
    timeLeft: status.isFinished
      ? t("shelf.finished")
      : t("shelf.timeLeft", { duration: formatMinutes(status.minutesLeft) }),
  };
}

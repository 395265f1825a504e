import { useTranslation } from "react-i18next";

import type { DocumentMetadata } from "@/domain/library/types";
import { getReadingStatus, type ReadingStatus } from "@/domain/shelf/getReadingStatus";
import { useBodyStartWordIndex } from "@/features/progress";
import { formatMinutes } from "@/i18n/format";
import { useDocumentLoadError, usePreference, useProgress } from "@/stores";

interface DocumentSummary {
  /** Null until the progress has loaded. */
  readonly status: ReadingStatus | null;
  /** The format and, once known, the percentage read. */
  readonly details: readonly string[];
  readonly timeLeft: string | null;
}

export function useDocumentSummary(metadata: DocumentMetadata): DocumentSummary {
  const { id, format, wordCount, isStarter } = metadata;
  const { t } = useTranslation();
  const progress = useProgress(id);
  const bodyStartWordIndex = useBodyStartWordIndex(metadata);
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
  const status = getReadingStatus(wordCount, progress, wpm, bodyStartWordIndex);
  return {
    status,
    details: [formatLabel, t("shelf.percent", { percent: status.percent })],
    timeLeft: status.isFinished
      ? t("shelf.finished")
      : t("shelf.timeLeft", { duration: formatMinutes(status.minutesLeft) }),
  };
}

import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconCircle, ProgressBar, Sheet, Text } from "@/components/primitives";
import { Message } from "@/components/shared";

import type { ImportStep } from "./importFile";
import type { ImportState } from "./useFileImport";

/** The part of the bar that parsing fills; storing takes the rest. */
const PARSING_FRACTION = 0.9;

function getStepProgress(step: ImportStep, t: TFunction): { label: string; fraction: number } {
  if (step === "opening") return { label: t("import.progress.opening"), fraction: 0 };
  if (step === "saving") return { label: t("import.progress.saving"), fraction: PARSING_FRACTION };
  const { unit, completedCount, totalCount } = step;
  const fraction = completedCount / totalCount;
  const label =
    unit === "percent"
      ? t("import.progress.percent", { percent: Math.round(fraction * 100) })
      : t(`import.progress.${unit}`, { completedCount, totalCount });
  return { label, fraction: fraction * PARSING_FRACTION };
}

/** Only Cancel closes it, so that a stray tap does not lose a long import. */
export function ImportProgressSheet({ state }: { readonly state: ImportState }): ReactNode {
  const { t } = useTranslation();
  const isRunning = state.status === "running";
  const { label, fraction } = getStepProgress(isRunning ? state.step : "opening", t);
  return (
    <Sheet
      isOpen={isRunning}
      isDraggable={false}
      onClose={() => undefined}
      label={t("import.progress.title")}
    >
      {isRunning && (
        <Message
          picture={<IconCircle icon="document-text-outline" />}
          title={t("import.progress.title")}
          message={state.fileName}
        >
          <ProgressBar fraction={fraction} label={t("import.progress.title")} />
          <Text variant="secondary" color="textSecondary" isCentered>
            {label}
          </Text>
          <Button label={t("common.cancel")} variant="plain" onPress={state.cancel} />
        </Message>
      )}
    </Sheet>
  );
}

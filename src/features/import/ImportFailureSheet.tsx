import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconCircle, type IconName, Sheet } from "@/components/primitives";
import { Message } from "@/components/shared";
import { MAX_WORD_COUNT } from "@/domain/document";
import { MAX_FILE_BYTES } from "@/importers";

import type { ImportFailure } from "./importFailure";
import type { ImportState } from "./useFileImport";

const LIMITS = { maxMegabytes: MAX_FILE_BYTES / 1024 ** 2, maxWordCount: MAX_WORD_COUNT };

const ICONS: Record<ImportFailure["code"], IconName> = {
  unreadable: "alert-circle-outline",
  "no-text": "scan-outline",
  "too-large": "expand-outline",
  storage: "phone-portrait-outline",
};

interface ImportFailureSheetProps {
  readonly state: ImportState;
  readonly onClose: () => void;
  readonly onPickFile: () => void;
  readonly onPaste: () => void;
}

export function ImportFailureSheet({
  state,
  onClose,
  onPickFile,
  onPaste,
}: ImportFailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasFailed = state.status === "failed";
  const title = hasFailed ? t(`import.failureTitles.${state.failure.code}`) : "";

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={hasFailed} onClose={onClose} label={title}>
      {hasFailed && (
        <Message
          picture={<IconCircle icon={ICONS[state.failure.code]} tone="unclear" />}
          title={title}
          message={t(`import.failureMessages.${state.failure.reason}`, {
            fileName: state.fileName,
            ...LIMITS,
          })}
        >
          {state.failure.code === "storage" ? (
            <Button label={t("common.close")} onPress={onClose} />
          ) : (
            <>
              <Button label={t("import.chooseAnother")} onPress={() => closeAndRun(onPickFile)} />
              <Button
                label={t("import.pasteInstead")}
                variant="plain"
                onPress={() => closeAndRun(onPaste)}
              />
            </>
          )}
        </Message>
      )}
    </Sheet>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { useShowDialog } from "@/components/shared";
import { canChooseFreeDocument } from "@/domain/entitlement";
import type { DocumentMetadata } from "@/domain/library/types";
import { countWordsInRanges } from "@/domain/progress";
import { useEntitlement, useLibrary, useProgress, useStores, useStudy, useToday } from "@/stores";

interface FreeDocumentButtonProps {
  readonly documentId: string;
}

/** Offers to make `documentId` the readable one, unless an earlier choice still holds. */
export function FreeDocumentButton({ documentId }: FreeDocumentButtonProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const showDialog = useShowDialog();
  const { freeDocumentId } = useEntitlement();
  const currentChoice = useLibrary(({ documents }) =>
    documents.find(({ id }) => id === freeDocumentId),
  );

  async function chooseDocument(): Promise<void> {
    const isConfirmed = await showDialog({
      title: t("entitlement.choice.title"),
      message: t("entitlement.trialEnd.chooseNote"),
      confirmLabel: t("entitlement.choice.confirm"),
    });
    if (isConfirmed)
      stores.updateEntitlement((entitlement) => ({ ...entitlement, freeDocumentId: documentId }));
  }

  const button = (
    <Button
      label={t("entitlement.chooseThisDocument")}
      variant="secondary"
      onPress={chooseDocument}
    />
  );
  return currentChoice ? (
    <ReleasedChoiceGate currentChoice={currentChoice}>{button}</ReleasedChoiceGate>
  ) : (
    button
  );
}

interface ReleasedChoiceGateProps {
  readonly currentChoice: DocumentMetadata;
  readonly children: ReactNode;
}

function ReleasedChoiceGate({ currentChoice, children }: ReleasedChoiceGateProps): ReactNode {
  const today = useToday();
  const study = useStudy(currentChoice.id);
  const progress = useProgress(currentChoice.id);
  if (!study || !progress) return null;
  const isFinished = countWordsInRanges(progress.readRanges) >= currentChoice.wordCount;
  return canChooseFreeDocument({ isFinished, examDate: study.exam?.examDate ?? null }, today)
    ? children
    : null;
}

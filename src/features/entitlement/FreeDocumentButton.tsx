import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/primitives";
import { useShowDialog } from "@/components/shared";
import { canChooseFreeDocument } from "@/domain/entitlement";
import type { DocumentMetadata } from "@/domain/library/types";
import { isDocumentFinished } from "@/domain/shelf/getReadingStatus";
import { useBodyStartWordIndex } from "@/features/progress";
import { useEntitlement, useLibrary, useProgress, useStores, useStudy, useToday } from "@/stores";

interface FreeDocumentButtonProps extends Pick<ButtonProps, "style"> {
  readonly documentId: string;
}

/** Offers to make `documentId` the readable one, unless an earlier choice still holds. */
export function FreeDocumentButton({ documentId, style }: FreeDocumentButtonProps): ReactNode {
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
      style={style}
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
  const bodyStartWordIndex = useBodyStartWordIndex(currentChoice);
  if (!study || !progress) return null;
  const isFinished = isDocumentFinished(currentChoice.wordCount, progress, bodyStartWordIndex);
  return canChooseFreeDocument({ isFinished, examDate: study.exam?.examDate ?? null }, today)
    ? children
    : null;
}

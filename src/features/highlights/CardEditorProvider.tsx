import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/primitives";
import { useConfirmDiscard } from "@/components/shared";
import type { CardContent } from "@/domain/cards/types";
import { editCard } from "@/domain/study";
import type { Card } from "@/domain/study/types";
import { useStores } from "@/stores";

import { CardForm } from "./CardForm";

type OpenCardEditor = (documentId: string, card: Card) => void;

const CardEditorContext = createContext<OpenCardEditor | null>(null);

/** The editor lives above the screens because a toast's Edit can outlast the screen behind it. */
export function CardEditorProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const confirmDiscard = useConfirmDiscard();
  const [target, setTarget] = useState<{ documentId: string; card: Card } | null>(null);
  const hasChangesRef = useRef(false);

  const openCardEditor = useCallback<OpenCardEditor>((documentId, card) => {
    hasChangesRef.current = false;
    setTarget({ documentId, card });
  }, []);

  async function requestClose(): Promise<void> {
    if (!hasChangesRef.current || (await confirmDiscard())) setTarget(null);
  }

  function saveCard(documentId: string, cardId: string, content: CardContent): void {
    stores.updateStudy(documentId, (study) => editCard(study, cardId, content));
    setTarget(null);
  }

  return (
    <CardEditorContext value={openCardEditor}>
      {children}
      <Sheet
        isOpen={target !== null}
        onClose={requestClose}
        label={t("highlights.editor.title")}
        isDraggable={false}
      >
        {target && (
          <CardForm
            initialContent={target.card}
            onChange={(hasChanges) => {
              hasChangesRef.current = hasChanges;
            }}
            onSave={(content) => saveCard(target.documentId, target.card.id, content)}
            onCancel={requestClose}
          />
        )}
      </Sheet>
    </CardEditorContext>
  );
}

export function useOpenCardEditor(): OpenCardEditor {
  const openCardEditor = useContext(CardEditorContext);
  if (!openCardEditor) {
    throw new Error("useOpenCardEditor must be called inside CardEditorProvider.");
  }
  return openCardEditor;
}

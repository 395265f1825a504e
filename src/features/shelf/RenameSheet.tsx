import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet, Text, TextField } from "@/components/primitives";
import { ButtonPair, useConfirmDiscard } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { MAX_TITLE_LENGTH } from "@/domain/shelf/title";
import { useStores } from "@/stores";

interface RenameSheetProps {
  /** Null while the sheet is closed. */
  readonly metadata: DocumentMetadata | null;
  readonly onClose: () => void;
}

export function RenameSheet({ metadata, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const isEditedRef = useRef(false);

  function closeSheet(): void {
    isEditedRef.current = false;
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!isEditedRef.current || (await confirmDiscard())) closeSheet();
  }

  return (
    <Sheet
      isOpen={metadata !== null}
      isDraggable={false}
      onClose={requestClose}
      label={t("shelf.menu.rename")}
    >
      {metadata && (
        <RenameForm
          metadata={metadata}
          onEdit={(title) => (isEditedRef.current = title !== metadata.title)}
          onDone={closeSheet}
        />
      )}
    </Sheet>
  );
}

interface RenameFormProps {
  readonly metadata: DocumentMetadata;
  readonly onEdit: (title: string) => void;
  readonly onDone: () => void;
}

function RenameForm({ metadata, onEdit, onDone }: RenameFormProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const [title, setTitle] = useState(metadata.title);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedTitle = title.trim();

  function saveTitle(): void {
    setHasSubmitted(true);
    if (trimmedTitle === "") return;
    stores.renameDocument(metadata.id, trimmedTitle);
    onDone();
  }

  return (
    <>
      <Text variant="heading">{t("shelf.menu.rename")}</Text>
      <TextField
        label={t("shelf.rename.label")}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        errorMessage={hasSubmitted && trimmedTitle === "" ? t("shelf.rename.empty") : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(nextTitle) => {
          setTitle(nextTitle);
          onEdit(nextTitle);
        }}
        onSubmitEditing={saveTitle}
      />
      <ButtonPair
        main={{ label: t("common.save"), onPress: saveTitle }}
        alternative={{ label: t("common.cancel"), onPress: onDone }}
      />
    </>
  );
}

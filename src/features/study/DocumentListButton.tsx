import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives";
import { ListSheet } from "@/components/shared";

import { DocumentList } from "./DocumentList";

export function DocumentListButton({
  documents,
  onSelect,
}: ComponentProps<typeof DocumentList>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("study.documents.showAll");
  return (
    <>
      <IconButton icon="list-outline" label={title} onPress={() => setIsOpen(true)} />
      <ListSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <DocumentList
          documents={documents}
          onSelect={(documentId) => {
            setIsOpen(false);
            onSelect(documentId);
          }}
        />
      </ListSheet>
    </>
  );
}

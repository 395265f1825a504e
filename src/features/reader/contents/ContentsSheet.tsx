import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListSheet } from "@/components/shared";
import type { DocumentText } from "@/domain/document";

import { ChapterList } from "./ChapterList";
import { GoToPageForm } from "./GoToPageForm";

interface ContentsSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly documentId: string;
  readonly text: DocumentText;
  readonly currentWordIndex: number;
  /** Called after `onClose`. */
  readonly onSelect: (wordIndex: number) => void;
}

export function ContentsSheet({
  isOpen,
  onClose,
  documentId,
  text: { index },
  currentWordIndex,
  onSelect,
}: ContentsSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectWord(wordIndex: number): void {
    onClose();
    onSelect(wordIndex);
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("page.contents.title")}
      header={
        index.pageStartWordIndexes.length > 1 && (
          <GoToPageForm index={index} onSelect={selectWord} />
        )
      }
    >
      <ChapterList
        documentId={documentId}
        index={index}
        currentWordIndex={currentWordIndex}
        onSelect={selectWord}
      />
    </ListSheet>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet, useShowToast } from "@/components/shared";
import { formatAnkiDeck } from "@/domain/export/formatAnkiDeck";
import { formatMarkdownNotes } from "@/domain/export/formatMarkdownNotes";
import type { StudyNotes } from "@/domain/export/types";
import type { SharedTextFile } from "@/services/types";
import { useServices } from "@/stores";

interface ExportSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly notes: StudyNotes;
}

export function ExportSheet({ isOpen, onClose, notes }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();
  const { title } = notes;
  const cardCount = notes.entries.filter(({ card }) => card !== null).length;

  function shareFile(file: SharedTextFile): void {
    sharing.shareTextFile(file).catch(() => showToast({ message: t("highlights.export.failed") }));
  }

  const markdownItem = {
    icon: "document-text-outline",
    title: t("highlights.export.markdown"),
    subtitle: t("highlights.export.markdownDetail"),
    onPress: () =>
      shareFile({
        fileName: t("highlights.export.markdownFileName", { title }),
        mimeType: "text/markdown",
        content: formatMarkdownNotes(notes, {
          ...t("highlights.tags", { returnObjects: true }),
          question: t("highlights.editor.question"),
          answer: t("highlights.editor.answer"),
          recall: t("highlights.row.recall"),
        }),
      }),
  } as const;

  const ankiItem = {
    icon: "albums-outline",
    title: t("highlights.export.anki"),
    subtitle: t("highlights.export.ankiDetail", { count: cardCount }),
    onPress: () =>
      shareFile({
        fileName: t("highlights.export.ankiFileName", { title }),
        mimeType: "text/plain",
        content: formatAnkiDeck(notes),
      }),
  } as const;

  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("highlights.export.title")}
      items={cardCount > 0 ? [markdownItem, ankiItem] : [markdownItem]}
    />
  );
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconButton } from "@/components/primitives";
import {
  EmptyState,
  MenuSheet,
  OpenBookIllustration,
  Screen,
  TabHeader,
} from "@/components/shared";
import { useFeatureAccess } from "@/features/entitlement";
import { useImportActions } from "@/features/import";
import { useLibrary } from "@/stores";

import { DocumentList } from "./DocumentList";

export function ShelfScreen(): ReactNode {
  const { t } = useTranslation();
  const documents = useLibrary((library) => library.documents);
  const { pickFile, openPasteScreen } = useImportActions();
  const { requireFeature } = useFeatureAccess();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const isEmpty = documents.length === 0;

  function openAddMenu(): void {
    requireFeature({ feature: "addDocument" }, () => setIsAddMenuOpen(true));
  }

  const addButton = (
    <IconButton icon="add" iconSize={30} label={t("shelf.add")} onPress={openAddMenu} />
  );
  return (
    <Screen
      header={<TabHeader title={t("app.tabs.Shelf")} actions={addButton} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          picture={<OpenBookIllustration />}
          title={t("shelf.empty.title")}
          message={t("shelf.empty.message")}
        >
          <Button label={t("import.importFile")} icon="document-outline" onPress={pickFile} />
          <Button
            label={t("import.pasteText")}
            icon="clipboard-outline"
            variant="secondary"
            onPress={openPasteScreen}
          />
        </EmptyState>
      ) : (
        <DocumentList documents={documents} onAdd={openAddMenu} />
      )}
      <MenuSheet
        isOpen={isAddMenuOpen}
        onClose={() => setIsAddMenuOpen(false)}
        title={t("shelf.add")}
        items={[
          {
            icon: "document-outline",
            title: t("import.importFile"),
            subtitle: t("shelf.importHint"),
            onPress: pickFile,
          },
          {
            icon: "clipboard-outline",
            title: t("import.pasteText"),
            subtitle: t("shelf.pasteHint"),
            onPress: openPasteScreen,
          },
        ]}
      />
    </Screen>
  );
}

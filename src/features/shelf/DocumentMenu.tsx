import { useNavigation } from "@react-navigation/native";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";

import { RenameSheet } from "./RenameSheet";
import { useDeleteDocument } from "./useDeleteDocument";

interface DocumentMenuProps {
  /** Null while the menu is closed. */
  readonly metadata: DocumentMetadata | null;
  readonly onClose: () => void;
}

export function DocumentMenu({ metadata, onClose }: DocumentMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDocument = useDeleteDocument();
  const [renamedDocument, setRenamedDocument] = useState<DocumentMetadata | null>(null);

  function getItems(target: DocumentMetadata): ComponentProps<typeof MenuSheet>["items"] {
    const params = { documentId: target.id };
    return [
      {
        icon: "bookmarks-outline",
        title: t("common.highlights"),
        onPress: () => navigation.navigate("Highlights", params),
      },
      {
        icon: "calendar-outline",
        title: t("shelf.menu.plan"),
        onPress: () => navigation.navigate("Tabs", { screen: "Study", params }),
      },
      {
        icon: "pencil-outline",
        title: t("shelf.menu.rename"),
        onPress: () => setRenamedDocument(target),
      },
      {
        icon: "trash-outline",
        title: t("common.delete"),
        isDestructive: true,
        onPress: () => deleteDocument(target),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={metadata !== null}
        onClose={onClose}
        title={metadata?.title ?? ""}
        items={metadata ? getItems(metadata) : []}
      />
      <RenameSheet metadata={renamedDocument} onClose={() => setRenamedDocument(null)} />
    </>
  );
}

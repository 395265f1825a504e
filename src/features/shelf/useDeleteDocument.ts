import { useTranslation } from "react-i18next";

import { useShowDialog, useShowToast } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { useStores } from "@/stores";

/** Returns a function that deletes a document once the user has confirmed. It never rejects. */
export function useDeleteDocument(): (metadata: DocumentMetadata) => Promise<void> {
  const { t } = useTranslation();
  const stores = useStores();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  return async ({ id, title }) => {
    const isConfirmed = await showDialog({
      icon: "trash-outline",
      title: t("shelf.delete.title", { title }),
      message: t("shelf.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await stores.deleteDocument(id).catch(() => showToast({ message: t("shelf.delete.failed") }));
  };
}

import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/shared";
import { useDocument, useStores } from "@/stores";

/** Returns the action that hands the imported file to another app; undefined when none is kept. */
export function useOpenOriginal(documentId: string): (() => void) | undefined {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const hasOriginal = Boolean(useDocument(documentId)?.originalFileName);
  const openOriginal = useCallback(() => {
    stores
      .shareOriginalFile(documentId)
      .catch(() => showToast({ message: t("reader.menu.openOriginalFailed") }));
  }, [stores, documentId, showToast, t]);
  return hasOriginal ? openOriginal : undefined;
}

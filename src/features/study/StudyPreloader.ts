import { useEffect } from "react";

import { useStores } from "@/stores";

import { useDocumentsByUrgency } from "./useDocumentsByUrgency";

/** Loads the progress of the document that Study opens on, so that the tab needs no skeleton. */
export function StudyPreloader(): null {
  const stores = useStores();
  const documentId = useDocumentsByUrgency()[0]?.id;
  useEffect(() => {
    // Study shows a failed load itself.
    if (documentId !== undefined) stores.loadProgress(documentId).catch(() => undefined);
  }, [stores, documentId]);
  return null;
}

import { useEffect } from "react";

import { createStarterDocument } from "@/domain/readingTest/starterDocument";
import { useStores } from "@/stores";

/** Puts the starter passage on the Shelf, unless it has been there before. */
export function useStarterDocument(): void {
  const stores = useStores();
  useEffect(() => {
    if (stores.getLibrary().hasAddedStarter) return;
    // A failed write changes nothing, so the next launch tries again.
    stores.addDocument(createStarterDocument(), { isStarter: true }).catch(() => undefined);
  }, [stores]);
}

import { useEffect, useState } from "react";

import type { DocumentMetadata } from "@/domain/library/types";
import { countWordsInRanges } from "@/domain/progress";
import { useProgress, useStores } from "@/stores";

/**
 * Returns where the front matter ends, or 0 unless the last word is read and an earlier one is
 * not. The value is in the index file, which is too large to read for every document.
 */
export function useBodyStartWordIndex({
  id,
  wordCount,
}: Pick<DocumentMetadata, "id" | "wordCount">): number {
  const stores = useStores();
  const readRanges = useProgress(id)?.readRanges ?? [];
  const isRequired =
    readRanges.at(-1)?.end === wordCount && countWordsInRanges(readRanges) < wordCount;
  const [bodyStart, setBodyStart] = useState<{ id: string; wordIndex: number } | null>(null);

  useEffect(() => {
    if (!isRequired) return;
    let isCurrent = true;
    stores.openDocumentText(id).then(
      ({ index }) => isCurrent && setBodyStart({ id, wordIndex: index.bodyStartWordIndex }),
      // The Reader reports a text that cannot be loaded.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [stores, id, isRequired]);

  return isRequired && bodyStart?.id === id ? bodyStart.wordIndex : 0;
}

import { useMemo } from "react";

import type { Page } from "@/domain/document";
import { useStudy } from "@/stores";

import type { PageHighlight } from "./types";

/** Returns the highlights on `page`, the longest first, so that one inside another is drawn on top. */
export function usePageHighlights(documentId: string, page: Page): readonly PageHighlight[] {
  const highlights = useStudy(documentId)?.highlights;
  return useMemo(
    () =>
      (highlights ?? [])
        .filter(
          ({ startWord, endWord }) => startWord < page.range.end && endWord > page.range.start,
        )
        .sort((a, b) => b.endWord - b.startWord - (a.endWord - a.startWord))
        .map(({ id, tag, startWord, endWord }) => ({
          id,
          tag,
          range: {
            start: Math.max(startWord, page.range.start),
            end: Math.min(endWord, page.range.end),
          },
        })),
    [highlights, page],
  );
}

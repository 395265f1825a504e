import { startTransition, useEffect, useState } from "react";

import type { DocumentText, Page } from "@/domain/document";

import { useReadingTextStyle } from "../text";

/** Lets the current page paint, and a run of page turns or Look changes finish, first. */
const MOUNT_DELAY_MS = 150;

/**
 * Returns `page` and, a moment later, its neighbours, in page order. Showing a page that is already
 * mounted takes a third of the time of mounting it.
 */
export function useMountedPages(text: DocumentText, page: Page): readonly Page[] {
  const textStyle = useReadingTextStyle();
  const [mounted, setMounted] = useState({ textStyle, pages: [page] });

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const neighbours = await loadNeighbours(text, page.pageIndex);
      if (isCurrent) startTransition(() => setMounted({ textStyle, pages: [page, ...neighbours] }));
    }, MOUNT_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [page, text, textStyle]);

  // A Look change lays out only the visible page at once.
  const otherPages = mounted.textStyle === textStyle ? mounted.pages : [];
  return [page, ...otherPages.filter(({ pageIndex }) => pageIndex !== page.pageIndex)].sort(
    (a, b) => a.pageIndex - b.pageIndex,
  );
}

/** A neighbour that fails to load is left out; the failure is reported when the user turns to it. */
async function loadNeighbours(text: DocumentText, pageIndex: number): Promise<Page[]> {
  const pageIndexes = [pageIndex - 1, pageIndex + 1].filter(
    (index) => index >= 0 && index < text.index.pageStartWordIndexes.length,
  );
  const results = await Promise.allSettled(pageIndexes.map((index) => text.loadPage(index)));
  return results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
}

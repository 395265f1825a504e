import { useEffect, useState } from "react";

import { type DocumentText, findPageIndex, type PageBlock } from "@/domain/document";

/** Keeps the search within the chunks that the open text caches. */
const MAX_SEARCHED_PAGE_COUNT = 32;

/**
 * Returns the first row of the table that holds `row`, which is the table's first row on its page.
 * The result is null for a null `row`, and until an earlier page has been searched.
 */
export function useTableHeader(text: DocumentText, row: PageBlock | null): PageBlock | null {
  const [loaded, setLoaded] = useState<{ row: PageBlock; header: PageBlock | null } | null>(null);
  const isAtPageStart = row !== null && isPageStart(text, row.startWordIndex);

  useEffect(() => {
    if (!isAtPageStart) return;
    let isCurrent = true;
    loadTableHeader(text, row).then(
      (header) => isCurrent && setLoaded({ row, header }),
      // An unreadable page is reported when the user turns to it.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [isAtPageStart, row, text]);

  if (!isAtPageStart) return row;
  return loaded?.row === row ? loaded.header : null;
}

function isPageStart({ index }: DocumentText, wordIndex: number): boolean {
  return index.pageStartWordIndexes[findPageIndex(index, wordIndex)] === wordIndex;
}

/** Resolves to null when the table begins more than `MAX_SEARCHED_PAGE_COUNT` pages earlier. */
async function loadTableHeader(text: DocumentText, row: PageBlock): Promise<PageBlock | null> {
  const rowPageIndex = findPageIndex(text.index, row.startWordIndex);
  let header = row;
  for (let distance = 0; distance < MAX_SEARCHED_PAGE_COUNT; distance += 1) {
    const { blocks, pageIndex } = await text.loadPage(rowPageIndex - distance);
    const precedingBlocks = blocks.filter((block) => block.startWordIndex <= row.startWordIndex);
    const headerIndex = precedingBlocks.findLastIndex(({ kind }) => kind !== "tableRow") + 1;
    header = precedingBlocks[headerIndex] ?? header;
    if (headerIndex > 0 || pageIndex === 0) return header;
  }
  return null;
}

import type { DocumentIndex } from "./types";

/**
 * Returns the first word of the page named `label`, or null. Labels are those of the source file
 * when it has any, and otherwise the app's own page numbers, from 1.
 */
export function findWordIndexOfPageLabel(index: DocumentIndex, label: string): number | null {
  const query = label.trim().toLowerCase();
  const pageNumber = /^\d+$/.test(query) ? Number(query) : null;
  const { sourcePages } = index;
  if (sourcePages.length === 0) {
    return pageNumber === null ? null : (index.pageStartWordIndexes[pageNumber - 1] ?? null);
  }

  const exact = sourcePages.find((page) => page.label.toLowerCase() === query);
  if (exact || pageNumber === null) return exact?.startWordIndex ?? null;
  // A blank or scanned page has no entry, so its number leads to the next page with text.
  const next = sourcePages.find(
    (page, position) =>
      Number(page.label) >= pageNumber && Number(sourcePages[position - 1]?.label) < pageNumber,
  );
  return next?.startWordIndex ?? null;
}

/** Returns the first and last label that `findWordIndexOfPageLabel` accepts. */
export function getPageLabelBounds(index: DocumentIndex): { first: string; last: string } {
  const { sourcePages, pageStartWordIndexes } = index;
  return {
    first: sourcePages[0]?.label ?? "1",
    last: sourcePages[sourcePages.length - 1]?.label ?? String(pageStartWordIndexes.length),
  };
}

import { formatNumber } from "../../blocks/formatNumber";

/**
 * Labels each page as the file declares, else with the number printed on it. Pages before the one
 * that is numbered 1 get Roman numerals.
 */
export function createPageLabels(
  declaredLabels: readonly string[] | null,
  firstPageNumber: number,
  pageCount: number,
): string[] {
  // Many producers declare 1, 2, 3 and so on, whatever the pages say.
  const isInformative = declaredLabels?.some(
    (label, index) => label !== "" && label !== String(index + 1),
  );
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    if (isInformative) return declaredLabels?.[pageIndex]?.trim() || String(pageIndex + 1);
    const pageNumber = firstPageNumber + pageIndex;
    return pageNumber >= 1 ? String(pageNumber) : formatNumber(pageIndex + 1, "lowerRoman");
  });
}

/** Returns the index of page 1 when Roman-numbered front matter precedes it, and otherwise 0. */
export function findBodyStartPageIndex(labels: readonly string[]): number {
  const lastFrontIndex = labels.findIndex(
    (label, index) => /^[ivxlc]+$/i.test(label) && /^\d+$/.test(labels[index + 1] ?? ""),
  );
  return lastFrontIndex < labels.length / 2 ? lastFrontIndex + 1 : 0;
}

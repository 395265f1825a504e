const ROMAN_NUMERALS = [
  [1000, "m"],
  [900, "cm"],
  [500, "d"],
  [400, "cd"],
  [100, "c"],
  [90, "xc"],
  [50, "l"],
  [40, "xl"],
  [10, "x"],
  [9, "ix"],
  [5, "v"],
  [4, "iv"],
  [1, "i"],
] as const;

function toRoman(number: number): string {
  const numeral = ROMAN_NUMERALS.find(([value]) => value <= number);
  return numeral ? numeral[1] + toRoman(number - numeral[0]) : "";
}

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
    return pageNumber >= 1 ? String(pageNumber) : toRoman(pageIndex + 1);
  });
}

/** Returns the index of page 1 when Roman-numbered front matter precedes it, and otherwise 0. */
export function findBodyStartPageIndex(labels: readonly string[]): number {
  const lastFrontIndex = labels.findIndex(
    (label, index) => /^[ivxlc]+$/i.test(label) && /^\d+$/.test(labels[index + 1] ?? ""),
  );
  return lastFrontIndex < labels.length / 2 ? lastFrontIndex + 1 : 0;
}

import { getSizeRatio } from "../geometry";
import { isCoveredByImages } from "../grouping/figures";
import type { BodyStyle, PageLayout } from "../types";

/** OCR estimates the size of each line by itself, and errs by up to this ratio. */
const MAX_SIZE_ERROR = 1.22;

/** Gives the body size to the lines of an OCR layer that are within the error of its estimate. */
export function levelScannedText(page: PageLayout, { fontSize }: BodyStyle): PageLayout {
  if (!isCoveredByImages(page)) return page;
  const lines = page.lines.map((line) =>
    getSizeRatio(line.fontSize, fontSize) <= MAX_SIZE_ERROR ? { ...line, fontSize } : line,
  );
  return { ...page, lines };
}

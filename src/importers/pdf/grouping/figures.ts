import { getWidth, sharesColumn } from "../geometry";
import { addToTally } from "../tally";
import type { Box, Line, LineGroup, PageLayout } from "../types";

/** A smaller image, in points, is an icon, a rule or a formula. */
const MIN_FIGURE_SIDE = 70;

/** An image that covers this share of its page is a scan or a background. */
const MIN_SCAN_AREA_SHARE = 0.6;

const getArea = (box: Box): number => getWidth(box) * (box.bottom - box.top);
const getPositionKey = ({ left, right, top }: Box): string =>
  [left, right, top].map(Math.round).join();

/** True when images, which a scanner may cut into strips, cover most of `page`. */
export function isCoveredByImages({ images, width, height }: PageLayout): boolean {
  return (
    images.reduce((area, image) => area + getArea(image), 0) >= width * height * MIN_SCAN_AREA_SHARE
  );
}

/** Returns a test for images that are in the same position on most pages, such as a logo. */
export function createDecorationTest(pages: readonly PageLayout[]): (image: Box) => boolean {
  const tally = new Map<string, number>();
  for (const { images } of pages)
    for (const image of images) addToTally(tally, getPositionKey(image));
  return (image) => (tally.get(getPositionKey(image)) ?? 0) >= Math.max(3, pages.length / 2);
}

function createFigureGroup({ left, right, top }: Box, pageIndex: number): LineGroup {
  const line: Line = {
    text: "",
    left,
    right,
    baseline: top,
    fontSize: 0,
    isBold: false,
    startsBold: false,
    isMonospace: false,
    pageIndex,
    cells: [],
  };
  return { kind: "figure", lines: [line], isLastLineFull: false };
}

/** Adds a figure without text for the pictures of a page that has no figure caption. */
export function addUncaptionedFigures(
  groups: readonly LineGroup[],
  page: PageLayout,
  isDecoration: (image: Box) => boolean,
): readonly LineGroup[] {
  if (
    page.images.length === 0 ||
    isCoveredByImages(page) ||
    groups.some(({ kind }) => kind === "figure")
  )
    return groups;
  const figuresByIndex = new Map<number, LineGroup>();
  for (const image of page.images) {
    if (
      Math.min(getWidth(image), image.bottom - image.top) < MIN_FIGURE_SIDE ||
      isDecoration(image)
    )
      continue;
    const index = groups.findIndex(
      ({ lines: [line] }) => line.baseline > image.top && sharesColumn(line, image),
    );
    figuresByIndex.set(index, createFigureGroup(image, page.pageIndex));
  }
  return [
    ...groups.flatMap((group, index) => [figuresByIndex.get(index), group]),
    figuresByIndex.get(-1),
  ].filter((group) => group !== undefined);
}

import type { SourceBlock, SourceChapter } from "@/domain/document/source";

import { createLineJoiner } from "../lines/createLineJoiner";
import { forEachInBatches, type ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import { createBlockWriter } from "./createBlockWriter";
import { findOutlineChapters } from "./findOutlineChapters";
import { collectGroups } from "./grouping/collectGroups";
import { isCoveredByImages } from "./grouping/figures";
import { createHeadingRanker, findHeadingChapters } from "./grouping/headings";
import { measureBodyStyle } from "./layout/measureBodyStyle";
import { createPageLabels, findBodyStartPageIndex } from "./layout/pageLabels";
import { removeRunningLines } from "./layout/removeRunningLines";
import type { LineGroup, OutlineEntry, PageLayout } from "./types";

const MAX_BODY_PAGE_DISTANCE = 2;

interface PdfContent {
  /** Every page of the file, in order. */
  readonly pages: readonly PageLayout[];
  readonly outline: readonly OutlineEntry[];
  readonly declaredLabels: readonly string[] | null;
}

/** Page 1 can be the end of the contents, so a chapter that starts soon after it is preferred. */
function findBodyStart(
  groups: readonly LineGroup[],
  chapters: readonly SourceChapter[],
  bodyStartPageIndex: number,
): number {
  if (bodyStartPageIndex === 0) return 0;
  const getPageDistance = (index: number): number =>
    (groups[index]?.lines[0].pageIndex ?? 0) - bodyStartPageIndex;
  const chapterIndex = chapters
    .map(({ startBlockIndex }) => startBlockIndex)
    .find((index) => getPageDistance(index) >= 0);
  if (chapterIndex !== undefined && getPageDistance(chapterIndex) <= MAX_BODY_PAGE_DISTANCE)
    return chapterIndex;
  return Math.max(
    0,
    groups.findIndex((_, index) => getPageDistance(index) >= 0),
  );
}

/** Rebuilds the blocks and chapters of a document from the positions of its lines. */
export async function analyzeLayout(
  { pages: printedPages, outline, declaredLabels }: PdfContent,
  context: ParseContext,
): Promise<Omit<ParsedDocument, "title" | "languageCode">> {
  const body = measureBodyStyle(printedPages);
  const { pages, firstPageNumber } = await removeRunningLines(printedPages, body, context);
  const groups = await collectGroups(pages, body, context);
  const outlineChapters = await findOutlineChapters(outline, groups, pages, context);

  const joiner = createLineJoiner();
  await forEachInBatches(groups, context, (group) => joiner.addLines(group.lines));
  const labels = createPageLabels(declaredLabels, firstPageNumber, pages.length);
  const writeBlock = createBlockWriter({
    joiner,
    getPageLabel: (pageIndex) => labels[pageIndex] ?? "",
    getHeadingLevel: createHeadingRanker(groups),
  });
  const blocks: SourceBlock[] = [];
  await forEachInBatches(groups, context, (group) => blocks.push(writeBlock(group)));

  const chapters = outlineChapters.length > 0 ? outlineChapters : findHeadingChapters(blocks);
  return {
    blocks,
    chapters,
    bodyStartBlockIndex: findBodyStart(groups, chapters, findBodyStartPageIndex(labels)),
    textlessPageCount: pages.filter((page) => page.lines.length === 0 && isCoveredByImages(page))
      .length,
  };
}

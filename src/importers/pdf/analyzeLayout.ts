import type { SourceBlock } from "@/domain/document/source";

import { forEachInBatches, type ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import { collectGroups } from "./collectGroups";
import { createBlockWriter } from "./createBlockWriter";
import { createLineJoiner } from "./createLineJoiner";
import { isCoveredByImages } from "./figures";
import { findOutlineChapters } from "./findOutlineChapters";
import { createHeadingRanker, findHeadingChapters } from "./headings";
import { measureBodyStyle } from "./measureBodyStyle";
import { createPageLabels, findBodyStartPageIndex } from "./pageLabels";
import { removeRunningLines } from "./removeRunningLines";
import type { OutlineEntry, PageLayout } from "./types";

export interface PdfContent {
  /** Every page of the file, in order. */
  readonly pages: readonly PageLayout[];
  readonly outline: readonly OutlineEntry[];
  readonly declaredLabels: readonly string[] | null;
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

  const bodyStartPageIndex = findBodyStartPageIndex(labels);
  return {
    blocks,
    chapters: outlineChapters.length > 0 ? outlineChapters : findHeadingChapters(blocks),
    bodyStartBlockIndex: Math.max(
      0,
      groups.findIndex(({ lines }) => lines[0].pageIndex >= bodyStartPageIndex),
    ),
    textlessPageCount: pages.filter((page) => page.lines.length === 0 && isCoveredByImages(page))
      .length,
  };
}

import { forEachInBatches, type ParseContext } from "../../parseContext";
import { extractFootnotes } from "../layout/extractFootnotes";
import { levelScannedText } from "../layout/levelScannedText";
import { orderLines } from "../layout/orderLines";
import type { BodyStyle, Box, Line, LineGroup, PageLayout } from "../types";
import { createGroupJoiner } from "./createGroupJoiner";
import { addUncaptionedFigures, createDecorationTest } from "./figures";
import { groupLines } from "./groupLines";
import { joinChapterLabels } from "./headings";
import { getLastLine } from "./lineGroups";
import { foldBareLabels, foldDiagramLabels, mergeFormulaParts } from "./mergeFragmentGroups";
import { mergeTableCells } from "./mergeTableCells";

/** True when `page` is a step of a slide that `nextPage` shows again with more on it. */
function isPartialSlide(page: PageLayout, nextPage: PageLayout | undefined): boolean {
  const { width, height, lines, images } = page;
  if (!nextPage || width <= height || images.length > nextPage.images.length) return false;
  if (lines.length < 2 || lines.length >= nextPage.lines.length) return false;
  const nextTexts = new Set(nextPage.lines.map(({ text }) => text));
  return lines.every(({ text }) => nextTexts.has(text));
}

function findPageGroups(
  lines: readonly Line[],
  page: PageLayout,
  body: BodyStyle,
  isDecoration: (image: Box) => boolean,
): readonly LineGroup[] {
  const textGroups = mergeTableCells(mergeFormulaParts(groupLines(lines, body), body));
  const groups = joinChapterLabels(
    foldBareLabels(foldDiagramLabels(textGroups, page.images, body)),
  );
  return addUncaptionedFigures(groups, page, isDecoration);
}

/** Returns the blocks of `pages` as groups of lines, each followed by its footnotes. */
export async function collectGroups(
  pages: readonly PageLayout[],
  body: BodyStyle,
  context: ParseContext,
): Promise<LineGroup[]> {
  const joiner = createGroupJoiner(body);
  const isDecoration = createDecorationTest(pages);
  const notesByAnchor = new Map<Line, LineGroup[]>();
  let lastNote: LineGroup | undefined;
  for (const page of pages) {
    await context.yieldPoint();
    if (isPartialSlide(page, pages[page.pageIndex + 1])) continue;
    const lines = orderLines(levelScannedText(page, body).lines);
    const { bodyLines, footnotes, continuationLines } = extractFootnotes(
      lines,
      body,
      lastNote ? getLastLine(lastNote) : null,
    );
    const groups = findPageGroups(bodyLines, page, body, isDecoration);
    groups.forEach(joiner.addGroup);
    if (lastNote) lastNote.lines.push(...continuationLines);
    else groupLines(continuationLines, body).forEach(joiner.addGroup);
    for (const { group, anchor } of footnotes) {
      const line = anchor ?? bodyLines[bodyLines.length - 1];
      if (line) notesByAnchor.set(line, [...(notesByAnchor.get(line) ?? []), group]);
    }
    lastNote =
      footnotes[footnotes.length - 1]?.group ??
      (continuationLines.length > 0 ? lastNote : undefined);
  }
  if (notesByAnchor.size === 0) return [...joiner.groups];

  const groups: LineGroup[] = [];
  await forEachInBatches(joiner.groups, context, (group) =>
    groups.push(group, ...group.lines.flatMap((line) => notesByAnchor.get(line) ?? [])),
  );
  return groups;
}

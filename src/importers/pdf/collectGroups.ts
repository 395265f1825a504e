import { createGroupJoiner } from "./createGroupJoiner";
import { extractFootnotes } from "./extractFootnotes";
import { addUncaptionedFigures, createDecorationTest } from "./figures";
import { getLastLine } from "./lineGroups";
import { groupLines } from "./groupLines";
import { joinChapterLabels } from "./headings";
import { levelScannedText } from "./levelScannedText";
import { foldDiagramLabels, mergeFormulaParts } from "./mergeFragmentGroups";
import { orderLines } from "./orderLines";
import { removeLineNumbers } from "./removeLineNumbers";
import type { BodyStyle, Line, LineGroup, PageLayout } from "./types";

/** True when `page` is a step of a slide that `nextPage` shows again with more on it. */
function isPartialSlide(page: PageLayout, nextPage: PageLayout | undefined): boolean {
  if (
    !nextPage ||
    page.width <= page.height ||
    page.lines.length < 2 ||
    page.images.length > nextPage.images.length
  )
    return false;
  return (
    page.lines.length < nextPage.lines.length &&
    page.lines.every(({ text }) => nextPage.lines.some((line) => line.text === text))
  );
}

/** Returns the blocks of `pages` as groups of lines, each followed by its footnotes. */
export async function collectGroups(
  pages: readonly PageLayout[],
  body: BodyStyle,
  yieldIfDue: () => Promise<void>,
): Promise<LineGroup[]> {
  const joiner = createGroupJoiner();
  const isDecoration = createDecorationTest(pages);
  const notesByAnchor = new Map<Line, LineGroup[]>();
  let lastNote: LineGroup | undefined;
  for (const page of pages) {
    await yieldIfDue();
    if (isPartialSlide(page, pages[page.pageIndex + 1])) continue;
    const lines = orderLines(removeLineNumbers(levelScannedText(page, body).lines));
    const { bodyLines, footnotes, continuationLines } = extractFootnotes(
      lines,
      body,
      lastNote ? getLastLine(lastNote) : null,
    );
    const textGroups = foldDiagramLabels(
      mergeFormulaParts(groupLines(bodyLines, body), body),
      body,
    );
    const groups = addUncaptionedFigures(joinChapterLabels(textGroups), page, isDecoration);
    if (lastNote) lastNote.lines.push(...continuationLines);
    groups.concat(lastNote ? [] : groupLines(continuationLines, body)).forEach(joiner.addGroup);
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
  for (const group of joiner.groups) {
    groups.push(group, ...group.lines.flatMap((line) => notesByAnchor.get(line) ?? []));
    await yieldIfDue();
  }
  return groups;
}

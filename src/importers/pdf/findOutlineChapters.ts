import type { SourceChapter } from "@/domain/document/source";

import type { LineGroup, OutlineEntry, PageLayout } from "./types";

/** A heading may be this many characters longer than its bookmark, for a label like "Chapter 3". */
const MAX_LABEL_LENGTH = 14;

/** Destinations are at the top of a heading or, from some producers, just under it. */
const DESTINATION_TOLERANCE = 4;

/** Bookmarks that scanners and converters make for each page or source file. */
const PAGE_BOOKMARK = /^(?:(?:page|slide|seite|folie|scan|image)[ _]?)\d+$|\.(?:pdf|jpe?g|tiff?)$/i;

const toComparable = (text: string): string =>
  text.toLowerCase().replace(/[\s!-/:-@\u2010-\u2027]+/g, "");

function matchesTitle({ kind, lines }: LineGroup, title: string): boolean {
  if (lines.length > 4 || (kind !== "heading" && kind !== "paragraph" && kind !== "listItem"))
    return false;
  const text = toComparable(lines.map((line) => line.text).join(""));
  if (
    text === "" ||
    title === "" ||
    Math.abs(text.length - title.length) > (kind === "heading" ? MAX_LABEL_LENGTH : 5)
  )
    return false;
  return text.endsWith(title) || (text.length > 3 && title.endsWith(text));
}

/** Returns the indexes of the groups that start on each page. */
function indexGroupsByPage(groups: readonly LineGroup[], pageCount: number): number[][] {
  const indexesByPage = Array.from({ length: pageCount }, (): number[] => []);
  groups.forEach(({ kind, lines }, index) => {
    if (kind !== "note") indexesByPage[lines[0].pageIndex]?.push(index);
  });
  return indexesByPage;
}

/**
 * Places each bookmark at the group that spells its title, or else at its destination. A matched
 * group becomes a heading, since some headings differ from the body only in italics or spacing.
 */
export async function findOutlineChapters(
  outline: readonly OutlineEntry[],
  groups: readonly LineGroup[],
  pages: readonly PageLayout[],
  yieldIfDue: () => Promise<void>,
): Promise<SourceChapter[]> {
  const indexesByPage = indexGroupsByPage(groups, pages.length);
  const chapters: SourceChapter[] = [];
  for (const { title, level, pageIndex, y } of outline) {
    if (PAGE_BOOKMARK.test(title)) continue;
    const topY = pages[pageIndex]?.topY ?? null;
    const minBaseline = y === null || topY === null ? -Infinity : topY - y - DESTINATION_TOLERANCE;
    const pageIndexes = indexesByPage[pageIndex] ?? [];
    const indexesBelow = pageIndexes.filter(
      (index) => (groups[index]?.lines[0].baseline ?? 0) >= minBaseline,
    );
    const comparableTitle = toComparable(title);
    const titleIndex = [...indexesBelow, ...pageIndexes].find((index) => {
      const group = groups[index];
      return group !== undefined && matchesTitle(group, comparableTitle);
    });
    const titleGroup = groups[titleIndex ?? -1];
    if (titleGroup) Object.assign(titleGroup, { kind: "heading", outlineLevel: level });
    const startBlockIndex =
      titleIndex ??
      indexesBelow[0] ??
      indexesByPage.find((indexes, index) => index > pageIndex && indexes.length > 0)?.[0];
    if (startBlockIndex !== undefined) chapters.push({ title, level, startBlockIndex });
    await yieldIfDue();
  }
  chapters.sort((first, second) => first.startBlockIndex - second.startBlockIndex);
  const distinctChapters = chapters.filter(
    (chapter, index) => chapter.startBlockIndex !== chapters[index - 1]?.startBlockIndex,
  );
  return distinctChapters.length > 1 ? distinctChapters : [];
}

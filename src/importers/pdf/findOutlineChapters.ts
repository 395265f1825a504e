import type { SourceChapter } from "@/domain/document/source";

import { forEachInBatches, type ParseContext } from "../parseContext";
import { getGroupText } from "./grouping/lineGroups";
import type { LineGroup, OutlineEntry, PageLayout } from "./types";

/** A heading may be this many characters longer than its bookmark, for a label like "Chapter 3". */
const MAX_LABEL_LENGTH = 14;
const MAX_NUMBER_LENGTH = 5;

/** Destinations are at the top of a heading or, from some producers, just under it. */
const DESTINATION_TOLERANCE = 4;

/** Bookmarks that scanners and converters make for each page or source file. */
const PAGE_BOOKMARK = /^(?:(?:page|slide|seite|folie|scan|image)[ _]?)\d+$|\.(?:pdf|jpe?g|tiff?)$/i;

/** Such as "Chapter 3 ", "Appendix B " or "3.1. ". */
const HEADING_LABEL = /^(?:\p{L}+ )?(?:\d+|[IVX]+|[A-Z])(?:\.\d+)*[.:]? /u;

const toComparable = (text: string): string =>
  text.toLowerCase().replace(/[\s!-/:-@\u2010-\u2027]+/g, "");

function spellsTitle(group: LineGroup, title: string): boolean {
  const { kind, lines } = group;
  const isProse = kind === "heading" || kind === "paragraph" || kind === "listItem";
  const text = isProse && lines.length <= 4 ? toComparable(getGroupText(group)) : "";
  const maxDifference = kind === "heading" ? MAX_LABEL_LENGTH : MAX_NUMBER_LENGTH;
  if (text === "" || Math.abs(text.length - title.length) > maxDifference) return false;
  return text.endsWith(title) || (text.length > 3 && title.endsWith(text));
}

/** True for a paragraph whose heading runs into its first line. */
function startsWithTitle({ lines }: LineGroup, title: string): boolean {
  const offset = toComparable(lines[0].text).indexOf(title);
  return offset >= 0 && offset <= MAX_NUMBER_LENGTH;
}

/** Returns the groups that start on each page, without its notes. */
function groupByPage(groups: readonly LineGroup[], pageCount: number): LineGroup[][] {
  const groupsByPage = Array.from({ length: pageCount }, (): LineGroup[] => []);
  for (const group of groups) {
    if (group.kind !== "note") groupsByPage[group.lines[0].pageIndex]?.push(group);
  }
  return groupsByPage;
}

/**
 * Returns the group that spells the bookmark's title, or else the one at its destination. The
 * former becomes a heading, since some headings differ from the body only in italics or spacing.
 */
function resolveBookmark(
  { title, level, pageIndex, y }: OutlineEntry,
  groupsByPage: readonly (readonly LineGroup[])[],
  topY: number | null,
): LineGroup | undefined {
  const minBaseline = y === null || topY === null ? -Infinity : topY - y - DESTINATION_TOLERANCE;
  const pageGroups = groupsByPage[pageIndex] ?? [];
  const groupsBelow = pageGroups.filter(({ lines }) => lines[0].baseline >= minBaseline);
  const comparableTitle = toComparable(title) || title;
  const heading = [...groupsBelow, ...pageGroups].find((group) =>
    spellsTitle(group, comparableTitle),
  );
  if (heading) return Object.assign(heading, { kind: "heading", outlineLevel: level });
  return (
    groupsBelow.find((group) => startsWithTitle(group, comparableTitle)) ??
    groupsBelow[0] ??
    groupsByPage.find((laterGroups, index) => index > pageIndex && laterGroups.length > 0)?.[0]
  );
}

/** Bookmarks often omit the number that the page prints, by which an exam's chapters are set. */
function addHeadingLabel(title: string, group: LineGroup): string {
  const text = group.kind === "heading" ? getGroupText(group) : "";
  const label = HEADING_LABEL.exec(text)?.[0] ?? "";
  return toComparable(text.slice(label.length)) === toComparable(title) ? label + title : title;
}

/** Makes chapters of the bookmarks in `outline`; returns none when fewer than two are usable. */
export async function findOutlineChapters(
  outline: readonly OutlineEntry[],
  groups: readonly LineGroup[],
  pages: readonly PageLayout[],
  context: ParseContext,
): Promise<SourceChapter[]> {
  if (outline.length === 0) return [];
  const groupsByPage = groupByPage(groups, pages.length);
  const entriesByGroup = new Map<LineGroup, OutlineEntry>();
  await forEachInBatches(outline, context, (entry) => {
    if (PAGE_BOOKMARK.test(entry.title)) return;
    const group = resolveBookmark(entry, groupsByPage, pages[entry.pageIndex]?.topY ?? null);
    if (group && !entriesByGroup.has(group)) entriesByGroup.set(group, entry);
  });
  const chapters: SourceChapter[] = [];
  await forEachInBatches(groups, context, (group, startBlockIndex) => {
    const entry = entriesByGroup.get(group);
    if (entry)
      chapters.push({
        title: addHeadingLabel(entry.title, group),
        level: entry.level,
        startBlockIndex,
      });
  });
  return chapters.length > 1 ? chapters : [];
}

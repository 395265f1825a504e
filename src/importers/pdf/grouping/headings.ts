import type { SourceBlock, SourceChapter } from "@/domain/document/source";

import { addToTally } from "../tally";
import type { LineGroup } from "../types";
import { getLastLine } from "./lineGroups";

const MAX_HEADING_LEVEL = 4;
const MAX_CHAPTER_LEVEL = 2;

/** "Chapter 3", "Part II" or a bare number, set on a line of its own above the title. */
const CHAPTER_LABEL = /^(?:\p{L}+ )?(?:\d{1,3}|[IVX]{1,5}|[A-Z])\.?$/u;

const getRoundedSize = (group: LineGroup): number => Math.round(getLastLine(group).fontSize);

/** Joins each chapter label to the title under it. `groups` are those of one page. */
export function joinChapterLabels(groups: readonly LineGroup[]): LineGroup[] {
  const joined: LineGroup[] = [];
  for (const group of groups) {
    const label = joined[joined.length - 1];
    const isTitle =
      group.kind === "heading" &&
      label?.kind === "heading" &&
      label.lines.length === 1 &&
      CHAPTER_LABEL.test(label.lines[0].text) &&
      !/^\d/.test(group.lines[0].text) &&
      (getRoundedSize(group) >= getRoundedSize(label) || /^\d+$/.test(label.lines[0].text));
    if (isTitle) label.lines.push(...group.lines);
    else joined.push(group);
  }
  return joined;
}

/** Ranks headings by font size. A size that is used once, as on a cover, takes no rank of its own. */
export function createHeadingRanker(groups: readonly LineGroup[]): (heading: LineGroup) => number {
  const tally = new Map<number, number>();
  for (const group of groups) {
    if (group.kind === "heading") addToTally(tally, getRoundedSize(group));
  }
  const rankedSizes = [...tally].filter(([, count]) => count > 1).map(([size]) => size);
  return (heading) => {
    if (heading.outlineLevel) return heading.outlineLevel;
    const largerCount = rankedSizes.filter((size) => size > getRoundedSize(heading)).length;
    return Math.min(MAX_HEADING_LEVEL, largerCount + 1);
  };
}

/** Makes chapters of the top two levels of headings, for a file without an outline. */
export function findHeadingChapters(blocks: readonly SourceBlock[]): SourceChapter[] {
  const chapters: SourceChapter[] = [];
  blocks.forEach(({ kind, text, level = 1, sourcePageStarts }, startBlockIndex) => {
    if (kind !== "heading" || level > MAX_CHAPTER_LEVEL) return;
    const previous = blocks[startBlockIndex - 1];
    const isSubtitle =
      previous?.kind === "heading" && previous.level === level && !sourcePageStarts;
    // A slide's title is repeated on its continuation slides.
    const isRepeated = chapters[chapters.length - 1]?.title === text;
    if (!isSubtitle && !isRepeated) chapters.push({ title: text, level, startBlockIndex });
  });
  return chapters.length > 1 ? chapters : [];
}

import type { Chapter } from "./types";

/** These two limits bound the index, which is read whole each time a document opens. */
export const MAX_CHAPTER_COUNT = 2_000;
const MAX_TITLE_LENGTH = 100;

/**
 * Returns chapters that each hold at least one word, the first of which starts at word 0. Text
 * before the first chapter becomes a chapter named `documentTitle`.
 */
export function normalizeChapters(
  chapters: readonly Chapter[],
  documentTitle: string,
  wordCount: number,
): Chapter[] {
  const distinct: Chapter[] = [];
  for (const chapter of chapters) {
    if (chapter.startWordIndex >= wordCount) break;
    const previous = distinct[distinct.length - 1];
    if (previous?.startWordIndex !== chapter.startWordIndex) distinct.push(chapter);
    else if (chapter.level <= previous.level) distinct[distinct.length - 1] = chapter;
  }

  const kept = limitChapterCount(distinct);
  if (kept[0]?.startWordIndex !== 0) {
    kept.unshift({ title: documentTitle, level: kept[0]?.level ?? 1, startWordIndex: 0 });
  }
  return kept.map((chapter) => ({ ...chapter, title: truncateTitle(chapter.title) }));
}

/** Drops the deepest levels, and then all but every nth chapter. Their headings stay in the text. */
function limitChapterCount(chapters: Chapter[]): Chapter[] {
  if (chapters.length <= MAX_CHAPTER_COUNT) return chapters;
  const deepestLevel = chapters.reduce((level, chapter) => Math.max(level, chapter.level), 0);
  const shallower = chapters.filter((chapter) => chapter.level < deepestLevel);
  if (shallower.length > 1) return limitChapterCount(shallower);
  const step = Math.ceil(chapters.length / MAX_CHAPTER_COUNT);
  return chapters.filter((_, index) => index % step === 0);
}

function truncateTitle(title: string): string {
  if (title.length <= MAX_TITLE_LENGTH) return title;
  const prefix = title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, "");
  return `${prefix.trimEnd()}…`;
}

import { findLastIndexAtOrBefore } from "./findLastIndexAtOrBefore";
import type { Chapter, DocumentIndex, WordRange } from "./types";

/** Contents entries that average fewer words are sections or slides, not chapters. */
const MIN_MEAN_WORD_COUNT = 500;

type Outline = Pick<DocumentIndex, "wordCount" | "chapters">;

/**
 * Returns the chapter around `wordIndex` as a reader counts it: with its short sections, and apart
 * from the rest of its part. A text that has only short entries is one chapter.
 */
export function getMainChapterRange(outline: Outline, wordIndex: number): WordRange {
  const starts = listMainChapters(outline).map((chapter) => chapter.startWordIndex);
  const position = findLastIndexAtOrBefore(starts, wordIndex, (start) => start);
  return { start: starts[position] ?? 0, end: starts[position + 1] ?? outline.wordCount };
}

/** Drops the deepest level of the contents until the remaining entries are long enough. */
function listMainChapters({ wordCount, chapters }: Outline): readonly Chapter[] {
  if (wordCount >= chapters.length * MIN_MEAN_WORD_COUNT) return chapters;
  const deepestLevel = Math.max(...chapters.map((chapter) => chapter.level));
  return listMainChapters({
    wordCount,
    chapters: chapters.filter((chapter) => chapter.level < deepestLevel),
  });
}

import { type DocumentIndex, findChapterIndex, getChapterRange, type WordRange } from "../document";

/** Indexes into `DocumentIndex.chapters`; both ends are included. */
export interface ChapterSpan {
  readonly first: number;
  readonly last: number;
}

/** A null `range` is the whole document. */
export function getChapterSpan(index: DocumentIndex, range: WordRange | null): ChapterSpan {
  if (range === null) return { first: 0, last: index.chapters.length - 1 };
  return {
    first: findChapterIndex(index, range.start),
    last: findChapterIndex(index, range.end - 1),
  };
}

/** Returns null when `span` is the whole document. */
export function getSpanRange(index: DocumentIndex, span: ChapterSpan): WordRange | null {
  const { start } = getChapterRange(index, span.first);
  const { end } = getChapterRange(index, span.last);
  return start === 0 && end === index.wordCount ? null : { start, end };
}

/** Moves one end of `span`, and the other too when they would cross. Subchapters stay included. */
export function moveSpanBoundary(
  index: DocumentIndex,
  span: ChapterSpan,
  boundary: keyof ChapterSpan,
  chapterIndex: number,
): ChapterSpan {
  const last = findLastSubchapter(index, chapterIndex);
  return boundary === "first"
    ? { first: chapterIndex, last: span.last < chapterIndex ? last : span.last }
    : { first: Math.min(span.first, chapterIndex), last };
}

function findLastSubchapter({ chapters }: DocumentIndex, chapterIndex: number): number {
  const level = chapters[chapterIndex]?.level ?? 1;
  const nextIndex = chapters.findIndex(
    (chapter, index) => index > chapterIndex && chapter.level <= level,
  );
  return (nextIndex === -1 ? chapters.length : nextIndex) - 1;
}

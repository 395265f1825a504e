import {
  type DocumentIndex,
  findChapterIndex,
  getChapterRange,
  getSectionRange,
  type WordRange,
} from "../document";

/** Indexes into `DocumentIndex.chapters`; both ends are included. */
export interface ChapterSpan {
  readonly first: number;
  readonly last: number;
}

interface OutlineEntry {
  readonly chapterIndex: number;
  readonly title: string;
  /** 0 for an outermost chapter. */
  readonly depth: number;
}

export function listOutlineEntries({ chapters }: DocumentIndex): OutlineEntry[] {
  const topLevel = chapters.reduce((lowest, { level }) => Math.min(lowest, level), Infinity);
  return chapters.map(({ title, level }, chapterIndex) => ({
    chapterIndex,
    title,
    depth: level - topLevel,
  }));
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

/** Returns the outermost chapter that ends `span`: "Chapter 9", not its last section, "Exercises". */
export function findClosingChapterIndex(index: DocumentIndex, span: ChapterSpan): number {
  for (let chapterIndex = span.first; chapterIndex < span.last; chapterIndex += 1) {
    if (findLastSubchapter(index, chapterIndex) === span.last) return chapterIndex;
  }
  return span.last;
}

function findLastSubchapter(index: DocumentIndex, chapterIndex: number): number {
  return findChapterIndex(index, getSectionRange(index, chapterIndex).end - 1);
}

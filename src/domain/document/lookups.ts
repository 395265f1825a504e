import { findLastIndexAtOrBefore } from "./findLastIndexAtOrBefore";
import type { DocumentIndex, Page, PageBlock, SourcePage, Word, WordRange } from "./types";

/** A `wordIndex` outside the document gives the first or the last page. */
export function findPageIndex(index: DocumentIndex, wordIndex: number): number {
  return Math.max(
    0,
    findLastIndexAtOrBefore(index.pageStartWordIndexes, wordIndex, (start) => start),
  );
}

export function getPageRange(index: DocumentIndex, pageIndex: number): WordRange {
  const starts = index.pageStartWordIndexes;
  return {
    start: starts[pageIndex] ?? index.wordCount,
    end: starts[pageIndex + 1] ?? index.wordCount,
  };
}

/** A `wordIndex` outside the document gives the first or the last chapter. */
export function findChapterIndex(index: DocumentIndex, wordIndex: number): number {
  return Math.max(
    0,
    findLastIndexAtOrBefore(index.chapters, wordIndex, (chapter) => chapter.startWordIndex),
  );
}

/** Returns the words up to the next chapter of any level, so chapter ranges never overlap. */
export function getChapterRange(index: DocumentIndex, chapterIndex: number): WordRange {
  return {
    start: index.chapters[chapterIndex]?.startWordIndex ?? index.wordCount,
    end: index.chapters[chapterIndex + 1]?.startWordIndex ?? index.wordCount,
  };
}

/** Returns the words of a chapter together with its sub-chapters. */
export function getSectionRange(index: DocumentIndex, chapterIndex: number): WordRange {
  const level = index.chapters[chapterIndex]?.level ?? 0;
  let lastIndex = chapterIndex;
  while ((index.chapters[lastIndex + 1]?.level ?? 0) > level) lastIndex += 1;
  return {
    start: getChapterRange(index, chapterIndex).start,
    end: getChapterRange(index, lastIndex).end,
  };
}

export function findSourcePage(index: DocumentIndex, wordIndex: number): SourcePage | undefined {
  const { sourcePages } = index;
  return sourcePages[findLastIndexAtOrBefore(sourcePages, wordIndex, (p) => p.startWordIndex)];
}

/** Never returns a figure. Throws when `wordIndex` is outside `page.range`. */
export function findBlock(page: Page, wordIndex: number): PageBlock {
  const blockIndex = findLastIndexAtOrBefore(page.blocks, wordIndex, (b) => b.startWordIndex);
  const block = page.blocks[blockIndex];
  if (!block || wordIndex >= page.range.end) {
    throw new RangeError(`wordIndex ${wordIndex} is not on page ${page.pageIndex}.`);
  }
  return block;
}

/** Throws when `wordIndex` is outside `page.range`. */
export function getWord(page: Page, wordIndex: number): Word {
  const block = findBlock(page, wordIndex);
  const word = block.words[wordIndex - block.startWordIndex];
  if (!word) throw new RangeError(`wordIndex ${wordIndex} is not an integer.`);
  return word;
}

/** Throws when `wordIndex` is outside `page.range`. */
export function getSentenceRange(page: Page, wordIndex: number): WordRange {
  const { words, startWordIndex } = findBlock(page, wordIndex);
  let first = wordIndex - startWordIndex;
  let last = first;
  while (words[first - 1]?.isSentenceEnd === false) first -= 1;
  while (words[last]?.isSentenceEnd === false) last += 1;
  return { start: startWordIndex + first, end: startWordIndex + last + 1 };
}

/** Returns the part of `range` that is on `page` as one line, with single spaces. */
export function getRangeText(page: Page, range: WordRange): string {
  return page.blocks
    .map(({ words, startWordIndex }) =>
      joinWords(
        words.slice(
          Math.max(0, range.start - startWordIndex),
          Math.max(0, range.end - startWordIndex),
        ),
      ),
    )
    .filter((text) => text !== "")
    .join(" ");
}

/** Returns `words` as one line, with single spaces. */
export function joinWords(words: readonly Word[]): string {
  return words
    .map((word) => (word.separator === "" ? word.text : `${word.text} `))
    .join("")
    .trimEnd();
}

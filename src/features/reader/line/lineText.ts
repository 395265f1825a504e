import {
  type DocumentText,
  getRangeText,
  getSentenceRange,
  type Page,
  type WordRange,
} from "@/domain/document";
import { isPlayedBlock, splitSentence, type TextArea } from "@/domain/pacing";

import { getWords } from "../playback/playerState";

/**
 * Returns a function that finds the part of a sentence in which Line shows `wordIndex`. It splits
 * each sentence once and returns the same object for every word of a part, so it suits a selector.
 */
export function createPartFinder(area: TextArea): (page: Page, wordIndex: number) => WordRange {
  let parts: readonly WordRange[] = [];
  return function findPart(page, wordIndex) {
    const part = parts.find(({ start, end }) => start <= wordIndex && wordIndex < end);
    if (part) return part;

    const sentence = getSentenceRange(page, wordIndex);
    parts = splitSentence(getWords(page, sentence), area).map(({ start, end }) => ({
      start: sentence.start + start,
      end: sentence.start + end,
    }));
    return findPart(page, wordIndex);
  };
}

/** Returns the prose that leads up to `wordIndex` from the start of its last sentence. */
export function getPrecedingText(text: DocumentText, page: Page, wordIndex: number): string {
  const previousPage = page.pageIndex > 0 ? text.getCachedPage(page.pageIndex - 1) : undefined;
  for (const candidate of [page, previousPage]) {
    const block = candidate?.blocks.findLast(
      (pageBlock) => pageBlock.startWordIndex < wordIndex && isPlayedBlock(pageBlock),
    );
    if (!candidate || !block) continue;
    const end = Math.min(wordIndex, block.startWordIndex + block.words.length);
    return getRangeText(candidate, { start: getSentenceRange(candidate, end - 1).start, end });
  }
  return "";
}

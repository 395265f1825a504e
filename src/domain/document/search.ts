import { createYieldPoint } from "../createYieldPoint";
import { decodePage, type StoredPage } from "./chunkFormat";
import { findLastIndexAtOrBefore } from "./findLastIndexAtOrBefore";
import { findBlock, getPageRange, getRangeText, getWord } from "./lookups";
import type { DocumentIndex, Page, SearchMatch, SearchOptions, WordRange } from "./types";

/** A search stops after this many matches. */
export const MAX_MATCH_COUNT = 500;
const CONTEXT_WORD_COUNT = { before: 5, after: 12 } as const;

const NON_ASCII = /[\u0080-\uffff]/;
/** Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and the soft hyphen. */
const DIACRITICS = /[\u00ad\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f\u0670]/g;
/** Characters that Unicode does not decompose, and what people type for them. */
const SUBSTITUTIONS: Readonly<Record<string, string>> = {
  "’": "'",
  "‘": "'",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const SUBSTITUTED = new RegExp(`[${Object.keys(SUBSTITUTIONS).join("")}]`, "g");
/** Any run of these between two terms matches any other, so "well known" finds "well-known". */
const TERM_GAP = '[\\s,.;:!?"“”«»()\\u2010-\\u2015…、。，-]+';

/** Reports the matches of `query` in order. A phrase is not matched across a page break. */
export async function searchChunks(
  index: DocumentIndex,
  readStoredPages: (chunkIndex: number) => Promise<readonly StoredPage[]>,
  query: string,
  { onMatches, signal }: SearchOptions,
): Promise<void> {
  const pattern = createPattern(query);
  if (!pattern) return;

  const yieldIfDue = createYieldPoint(signal);
  let matchCount = 0;
  for (const [chunkIndex, startPageIndex] of index.chunkStartPageIndexes.entries()) {
    const storedPages = await readStoredPages(chunkIndex);
    const matches: SearchMatch[] = [];
    for (const [offset, stored] of storedPages.entries()) {
      await yieldIfDue();
      // Only the pages that contain the query are decoded into words.
      if (foldText(getStoredText(stored)).search(pattern) === -1) continue;
      const pageIndex = startPageIndex + offset;
      const page = decodePage(stored, pageIndex, getPageRange(index, pageIndex).start);
      const ranges = findRanges(page, pattern).slice(0, MAX_MATCH_COUNT - matchCount);
      matches.push(...ranges.map((range) => createMatch(page, range)));
      matchCount += ranges.length;
      if (matchCount === MAX_MATCH_COUNT) break;
    }
    if (matches.length > 0) onMatches(matches);
    if (matchCount === MAX_MATCH_COUNT) return;
  }
}

/** Removes the differences of case and accent from `text`. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(DIACRITICS, "")
    .replace(SUBSTITUTED, (character) => SUBSTITUTIONS[character] ?? character);
}

function createPattern(query: string): RegExp | null {
  const terms = foldText(query)
    .split(new RegExp(TERM_GAP))
    .filter((term) => term !== "")
    .map((term) => term.replace(/[$*+[\\\]^{|}]/g, "\\$&"));
  return terms.length > 0 ? new RegExp(terms.join(TERM_GAP), "g") : null;
}

function getStoredText(page: StoredPage): string {
  return page.map((block) => (block.kind === "figure" ? "" : block.text)).join(" ");
}

function findRanges(page: Page, pattern: RegExp): WordRange[] {
  const wordOffsets: number[] = [];
  let foldedText = "";
  for (const block of page.blocks) {
    for (const word of block.words) {
      wordOffsets.push(foldedText.length);
      foldedText += foldText(word.text + word.separator);
    }
    foldedText += " ";
  }

  const findWordIndex = (offset: number): number =>
    page.range.start + findLastIndexAtOrBefore(wordOffsets, offset, (start) => start);
  const ranges: WordRange[] = [];
  for (const match of foldedText.matchAll(pattern)) {
    const start = findWordIndex(match.index);
    if (start === ranges[ranges.length - 1]?.start) continue;
    ranges.push({ start, end: findWordIndex(match.index + match[0].length - 1) + 1 });
  }
  return ranges;
}

function createMatch(page: Page, range: WordRange): SearchMatch {
  const blockStart = findBlock(page, range.start).startWordIndex;
  const lastBlock = findBlock(page, range.end - 1);
  const blockEnd = lastBlock.startWordIndex + lastBlock.words.length;
  const start = Math.max(blockStart, range.start - CONTEXT_WORD_COUNT.before);
  const end = Math.min(blockEnd, range.end + CONTEXT_WORD_COUNT.after);
  const text = getRangeText(page, range);
  const textThroughMatch = getRangeText(page, { start, end: range.end });
  const isMidSentence = start > blockStart && !getWord(page, start - 1).isSentenceEnd;
  return {
    range,
    before: (isMidSentence ? "…" : "") + textThroughMatch.slice(0, -text.length),
    text,
    after:
      getRangeText(page, { start: range.start, end }).slice(text.length) +
      (getWord(page, end - 1).isSentenceEnd ? "" : "…"),
  };
}

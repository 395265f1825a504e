import { createYieldPoint } from "../createYieldPoint";
import {
  countStoredWords,
  encodePage,
  serializeChunk,
  type LabelledFragment,
  type StoredPage,
} from "./chunkFormat";
import { findLastIndexAtOrBefore } from "./findLastIndexAtOrBefore";
import { MAX_WORD_COUNT, WordLimitError } from "./limits";
import { normalizeChapters } from "./normalizeChapters";
import { Paginator } from "./Paginator";
import type { SourceBlock, SourceDocument } from "./source";
import { splitBlock, type Fragment } from "./splitBlock";
import type { Chapter, DocumentIndex, SourcePage } from "./types";

/** About 5,000 English words, or 45 KB. */
const PAGES_PER_CHUNK = 16;

interface EncodeOptions {
  readonly writeChunk: (chunkIndex: number, json: string) => Promise<void>;
  readonly signal?: AbortSignal;
}

interface Outline {
  wordCount: number;
  bodyStartWordIndex: number;
  readonly chapters: Chapter[];
  readonly sourcePages: SourcePage[];
}

/**
 * Tokenises and paginates `source`, writes its chunk files in order and returns their index.
 * Rejects with `WordLimitError`, with `AbortError`, or when `source` has no words.
 */
export async function encodeDocument(
  source: SourceDocument,
  { writeChunk, signal }: EncodeOptions,
): Promise<DocumentIndex> {
  const yieldIfDue = createYieldPoint(signal);
  const outline: Outline = { wordCount: 0, bodyStartWordIndex: 0, chapters: [], sourcePages: [] };
  const pageStartWordIndexes: number[] = [];
  const chunkStartPageIndexes: number[] = [];
  const chunkPages: StoredPage[] = [];
  let pageStartWordIndex = 0;

  async function flushChunk(): Promise<void> {
    const chunkIndex = chunkStartPageIndexes.length;
    chunkStartPageIndexes.push(pageStartWordIndexes.length - chunkPages.length);
    await writeChunk(chunkIndex, serializeChunk(chunkPages.splice(0)));
  }

  for (const fragments of paginate(source, outline)) {
    await yieldIfDue();
    const page = encodePage(fragments);
    pageStartWordIndexes.push(pageStartWordIndex);
    pageStartWordIndex += countStoredWords(page);
    chunkPages.push(page);
    if (chunkPages.length === PAGES_PER_CHUNK) await flushChunk();
  }
  if (chunkPages.length > 0) await flushChunk();

  const { wordCount } = outline;
  if (wordCount === 0) throw new RangeError("source.blocks contains no words.");
  return {
    wordCount,
    languageCode: source.languageCode,
    bodyStartWordIndex: outline.bodyStartWordIndex < wordCount ? outline.bodyStartWordIndex : 0,
    chapters: normalizeChapters(outline.chapters, source.title, wordCount),
    pageStartWordIndexes,
    chunkStartPageIndexes,
    sourcePages: outline.sourcePages.filter((page) => page.startWordIndex < wordCount),
  };
}

/** Yields the fragments of each page, and records word indexes in `outline` as it advances. */
function* paginate(source: SourceDocument, outline: Outline): Generator<LabelledFragment[]> {
  const paginator = new Paginator<LabelledFragment>();
  const topLevel = source.chapters.reduce((level, next) => Math.min(level, next.level), Infinity);

  for (const [blockIndex, block] of source.blocks.entries()) {
    if (blockIndex === source.bodyStartBlockIndex) outline.bodyStartWordIndex = outline.wordCount;

    let chapter = source.chapters[outline.chapters.length];
    while (chapter && chapter.startBlockIndex <= blockIndex) {
      const { title, level } = chapter;
      outline.chapters.push({ title, level, startWordIndex: outline.wordCount });
      paginator.startChapter(level === topLevel);
      chapter = source.chapters[outline.chapters.length];
    }

    for (const fragment of splitBlock(block, source.languageCode)) {
      recordFragment(fragment, outline);
      if (isRepeatedBlankFigure(block, source.blocks[blockIndex - 1])) continue;
      const sourcePageLabel = outline.sourcePages[outline.sourcePages.length - 1]?.label;
      paginator.addFragment({ ...fragment, sourcePageLabel });
      for (const page of paginator.takePages()) yield page;
    }
  }
  paginator.finish();
  for (const page of paginator.takePages()) yield page;
}

function recordFragment(fragment: Fragment, outline: Outline): void {
  const { block, wordOffsets, endOffset, isContinuation } = fragment;
  const minOffset = isContinuation ? (wordOffsets[0] ?? 0) : 0;
  const isBlockEnd = block.kind === "figure" || endOffset === block.text.length;
  for (const { label, offset } of block.sourcePageStarts ?? []) {
    if (offset < minOffset || (offset >= endOffset && !isBlockEnd)) continue;
    // A word that a page break divides belongs to the page on which it starts.
    const earlierWordCount = findLastIndexAtOrBefore(wordOffsets, offset - 1, (start) => start) + 1;
    outline.sourcePages.push({ label, startWordIndex: outline.wordCount + earlierWordCount });
  }
  outline.wordCount += wordOffsets.length;
  if (outline.wordCount > MAX_WORD_COUNT) throw new WordLimitError();
}

/** A run of figures with no text, such as the tiles of one picture, needs only one marker. */
function isRepeatedBlankFigure(block: SourceBlock, previous: SourceBlock | undefined): boolean {
  return block.kind === "figure" && block.text === "" && previous?.kind === "figure";
}

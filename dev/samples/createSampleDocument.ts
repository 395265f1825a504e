import type {
  DocumentFormat,
  SourceBlock,
  SourceChapter,
  SourceDocument,
} from "@/domain/document/source";

import { BIOLOGY_PARAGRAPHS } from "./biologyParagraphs";

const CHAPTER_TITLES = [
  "The plasma membrane",
  "Cell structure",
  "Energy and enzymes",
  "How cells divide",
  "Genes at work",
  "Signals between cells",
];

export interface SampleOptions {
  readonly title?: string;
  readonly format?: DocumentFormat;
  /** Exact, headings included. */
  readonly wordCount?: number;
  readonly chapterCount?: number;
}

function createChapterBlocks(title: string, wordCount: number): SourceBlock[] {
  const headingWords = title.split(" ").slice(0, wordCount);
  const blocks: SourceBlock[] = [{ kind: "heading", level: 1, text: headingWords.join(" ") }];
  let remainingCount = wordCount - headingWords.length;
  while (remainingCount > 0) {
    for (const paragraph of BIOLOGY_PARAGRAPHS) {
      const words = paragraph.split(" ").slice(0, remainingCount);
      if (words.length > 0) blocks.push({ kind: "paragraph", text: words.join(" ") });
      remainingCount -= words.length;
    }
  }
  return blocks;
}

/** Equal chapters, each a heading followed by `BIOLOGY_PARAGRAPHS` in a cycle. */
export function createSampleDocument({
  title = "Biology of the Cell",
  format = "pdf",
  wordCount = 10_000,
  chapterCount = 5,
}: SampleOptions = {}): SourceDocument {
  const blocks: SourceBlock[] = [];
  const chapters: SourceChapter[] = [];
  const getChapterStart = (index: number): number => Math.floor((wordCount * index) / chapterCount);
  for (let index = 0; index < chapterCount; index += 1) {
    const chapterTitle = CHAPTER_TITLES[index] ?? `Chapter ${index + 1}`;
    chapters.push({ title: chapterTitle, level: 1, startBlockIndex: blocks.length });
    for (const block of createChapterBlocks(
      chapterTitle,
      getChapterStart(index + 1) - getChapterStart(index),
    ))
      blocks.push(block);
  }
  return {
    title,
    format,
    languageCode: "en",
    blocks,
    chapters,
    bodyStartBlockIndex: 0,
    textlessPageCount: 0,
  };
}

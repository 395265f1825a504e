import type { SourceBlock, SourceChapter } from "@/domain/document/source";

import type { ParsedDocument } from "../types";

const MAX_CHAPTER_LEVEL = 3;
const GUTENBERG_HEADER_MAX_BLOCK_COUNT = 200;
const GUTENBERG_HEADER_END =
  /^\*{3} ?START OF (THE|THIS) PROJECT GUTENBERG|^\*END\*.*SMALL PRINT/im;

interface DocumentParts {
  readonly blocks: readonly SourceBlock[];
  readonly title?: string;
  readonly languageTag?: string;
  /** The file's own table of contents, in any order. */
  readonly chapters?: readonly SourceChapter[];
  readonly bodyStartBlockIndex?: number;
}

/** Assembles a document, and derives from `blocks` the structure that the file does not declare. */
export function createParsedDocument(parts: DocumentParts): ParsedDocument {
  const { blocks } = parts;
  const bodyStartBlockIndex = Math.max(parts.bodyStartBlockIndex ?? 0, findGutenbergBody(blocks));
  return {
    title: parts.title ?? null,
    languageCode: parts.languageTag ?? null,
    blocks,
    chapters: chooseChapters(blocks, parts.chapters ?? []),
    bodyStartBlockIndex: bodyStartBlockIndex < blocks.length ? bodyStartBlockIndex : 0,
    textlessPageCount: 0,
  };
}

function chooseChapters(
  blocks: readonly SourceBlock[],
  declaredChapters: readonly SourceChapter[],
): SourceChapter[] {
  const chapters = declaredChapters
    .filter(({ title, startBlockIndex }) => title !== "" && startBlockIndex < blocks.length)
    .sort((first, second) => first.startBlockIndex - second.startBlockIndex);
  // Converters write a single "Start" entry when they find no table of contents.
  if (chapters.length > 1) return chapters;
  const headingChapters = findHeadingChapters(blocks);
  return headingChapters.length > 0 ? headingChapters : chapters;
}

/** Levels are ranks, so a book whose chapters are all `h2` has chapters of level 1. */
function findHeadingChapters(blocks: readonly SourceBlock[]): SourceChapter[] {
  const headings: SourceChapter[] = [];
  blocks.forEach(({ kind, text, level = 1 }, startBlockIndex) => {
    if (kind === "heading") headings.push({ title: text, level, startBlockIndex });
  });
  const levels = [...new Set(headings.map(({ level }) => level))].sort((a, b) => a - b);
  return headings
    .map((heading) => ({ ...heading, level: levels.indexOf(heading.level) + 1 }))
    .filter(({ level }) => level <= MAX_CHAPTER_LEVEL);
}

/** Returns the index of the block after Project Gutenberg's licence header, or 0 without one. */
function findGutenbergBody(blocks: readonly SourceBlock[]): number {
  const headerBlocks = blocks.slice(0, GUTENBERG_HEADER_MAX_BLOCK_COUNT);
  return headerBlocks.findIndex(({ text }) => GUTENBERG_HEADER_END.test(text)) + 1;
}

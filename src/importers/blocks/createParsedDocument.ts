import type { SourceBlock, SourceChapter } from "@/domain/document/source";

import type { ParsedDocument } from "../types";
import { findGutenbergBodyStart, mergeGutenbergLicense } from "./gutenberg";

const MAX_CHAPTER_LEVEL = 3;
/** Converters write entries such as "Cover" and "Start" when they find no table of contents. */
const MAX_PLACEHOLDER_CHAPTER_COUNT = 3;
const MAX_TITLE_BLOCK_COUNT = 3;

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
  const declaredChapters = (parts.chapters ?? [])
    .filter(({ title, startBlockIndex }) => title !== "" && startBlockIndex < parts.blocks.length)
    .sort((first, second) => first.startBlockIndex - second.startBlockIndex);
  const blocks = promoteChapterTitles(parts.blocks, declaredChapters);
  const bodyStartBlockIndex = Math.max(
    parts.bodyStartBlockIndex ?? 0,
    findGutenbergBodyStart(blocks),
  );
  return {
    title: parts.title ?? null,
    languageCode: parts.languageTag ?? null,
    blocks,
    chapters: mergeGutenbergLicense(blocks, chooseChapters(blocks, declaredChapters)),
    bodyStartBlockIndex: bodyStartBlockIndex < blocks.length ? bodyStartBlockIndex : 0,
    textlessPageCount: 0,
  };
}

/** Many books set their headings as styled paragraphs, which only the table of contents reveals. */
function promoteChapterTitles(
  blocks: readonly SourceBlock[],
  chapters: readonly SourceChapter[],
): SourceBlock[] {
  const promotedBlocks = [...blocks];
  const toComparable = (text: string): string => text.toLowerCase().replace(/[\s.:—–-]/g, "");
  for (const { title, level, startBlockIndex } of chapters) {
    let remainingTitle = toComparable(title);
    for (let index = startBlockIndex; index < startBlockIndex + MAX_TITLE_BLOCK_COUNT; index += 1) {
      const block = blocks[index];
      if (!block || block.text.length > 2 * title.length) break;
      if (block.kind !== "paragraph" && block.kind !== "verse") break;
      const text = toComparable(block.text);
      if (text === "" || !remainingTitle.startsWith(text)) break;
      promotedBlocks[index] = {
        ...block,
        kind: "heading",
        level,
        text: block.text.replace(/\n/g, " "),
      };
      remainingTitle = remainingTitle.slice(text.length);
    }
  }
  return promotedBlocks;
}

function chooseChapters(
  blocks: readonly SourceBlock[],
  declaredChapters: readonly SourceChapter[],
): readonly SourceChapter[] {
  const declaredCount = declaredChapters.length;
  if (declaredCount > MAX_PLACEHOLDER_CHAPTER_COUNT) return declaredChapters;
  const headingChapters = findHeadingChapters(blocks);
  return headingChapters.length > 2 * declaredCount ? headingChapters : declaredChapters;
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

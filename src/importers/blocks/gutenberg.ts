import type { SourceBlock, SourceChapter } from "@/domain/document/source";

/** Project Gutenberg puts a licence before and after each book, in every format. */
const HEADER_END = /^\*{3} ?START OF (THE|THIS) PROJECT GUTENBERG|^\*END\*.*SMALL PRINT/im;
const FOOTER_START = /^\*{3} ?END OF (THE|THIS) PROJECT GUTENBERG/i;
const SEARCH_BLOCK_COUNT = 200;
const MIN_BODY_PARAGRAPH_LENGTH = 250;
const MAX_TITLE_PAGES_LENGTH = 2000;

/** Returns the index of the heading that follows the licence and the title pages, or 0 in other books. */
export function findGutenbergBodyStart(blocks: readonly SourceBlock[]): number {
  const frontBlocks = blocks.slice(0, SEARCH_BLOCK_COUNT);
  const start = frontBlocks.findIndex(({ text }) => HEADER_END.test(text)) + 1;
  if (start === 0) return 0;
  let bodyStart = start;
  let skippedLength = 0;
  for (const [index, { kind, text }] of frontBlocks.entries()) {
    if (index < start) continue;
    if (kind === "heading" && frontBlocks[index - 1]?.kind !== "heading") bodyStart = index;
    if (kind === "paragraph" && text.length >= MIN_BODY_PARAGRAPH_LENGTH) return bodyStart;
    // Poems and plays have no long paragraph to find.
    if (kind === "paragraph" || kind === "verse") skippedLength += text.length;
    if (skippedLength > MAX_TITLE_PAGES_LENGTH) break;
  }
  return start;
}

/** Makes the closing licence one chapter, which the reader can then leave out of an exam. */
export function mergeGutenbergLicense(
  blocks: readonly SourceBlock[],
  chapters: readonly SourceChapter[],
): readonly SourceChapter[] {
  const searchStart = Math.max(0, blocks.length - SEARCH_BLOCK_COUNT);
  const offset = blocks.slice(searchStart).findIndex(({ text }) => FOOTER_START.test(text));
  if (offset < 0) return chapters;
  const startBlockIndex = searchStart + offset;
  return [
    ...chapters.filter((chapter) => chapter.startBlockIndex < startBlockIndex),
    { title: "Project Gutenberg License", level: 1, startBlockIndex },
  ];
}

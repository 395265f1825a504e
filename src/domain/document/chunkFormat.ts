import { z } from "zod";

import { BLOCK_KINDS } from "./source";
import type { Fragment } from "./splitBlock";
import type { Page, PageBlock, Word } from "./types";

const CHUNK_VERSION = 1;
/** A count is stored as the one character with this code plus the count, so 5 is "5". */
const COUNT_CHARACTER_BASE = 48;

const storedBlockSchema = z.object({
  kind: z.enum(BLOCK_KINDS),
  /** The words with their separators, or a figure's caption. */
  text: z.string(),
  /** Encoded length of each word with its separator. */
  words: z.string(),
  /** Encoded number of words in each sentence. */
  sentences: z.string(),
  indent: z.string().optional(),
  level: z.number().optional(),
  marker: z.string().optional(),
  isCaptioned: z.boolean().optional(),
  isContinuation: z.boolean().optional(),
  sourcePageLabel: z.string().optional(),
});

const chunkSchema = z.object({
  version: z.literal(CHUNK_VERSION),
  pages: z.array(z.array(storedBlockSchema).min(1)).min(1),
});

type StoredBlock = z.infer<typeof storedBlockSchema>;
export type StoredPage = readonly StoredBlock[];

export interface LabelledFragment extends Fragment {
  /** Label of the source page on which the fragment ends. */
  readonly sourcePageLabel: string | undefined;
}

export function serializeChunk(pages: readonly StoredPage[]): string {
  return JSON.stringify({ version: CHUNK_VERSION, pages });
}

/** Returns the pages of a chunk file, still encoded. Throws when `json` is not a chunk. */
export function parseChunk(json: string): readonly StoredPage[] {
  return chunkSchema.parse(JSON.parse(json)).pages;
}

export function countStoredWords(page: StoredPage): number {
  return page.reduce((sum, block) => sum + block.words.length, 0);
}

/** Encodes one page. Consecutive fragments of a block become one stored block. */
export function encodePage(fragments: readonly LabelledFragment[]): StoredPage {
  const blocks: StoredBlock[] = [];
  for (const fragment of fragments) {
    const block = encodeFragment(fragment);
    const previous = blocks[blocks.length - 1];
    if (previous && fragment.isContinuation) {
      previous.text += block.text;
      previous.words += block.words;
      previous.sentences += block.sentences;
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}

export function decodePage(stored: StoredPage, pageIndex: number, startWordIndex: number): Page {
  let wordIndex = startWordIndex;
  const blocks = stored.map((storedBlock) => {
    const block = decodeBlock(storedBlock, wordIndex);
    wordIndex += block.words.length;
    return block;
  });
  return { pageIndex, range: { start: startWordIndex, end: wordIndex }, blocks };
}

function encodeFragment(fragment: LabelledFragment): StoredBlock {
  const { block, wordOffsets, endOffset, sourcePageLabel } = fragment;
  const { kind, text, level, marker, isCaptioned } = block;
  if (kind === "figure") {
    return { kind, text, words: "", sentences: "", isCaptioned, sourcePageLabel };
  }
  const startOffset = wordOffsets[0] ?? endOffset;
  const wordLengths = wordOffsets.map((offset, i) => (wordOffsets[i + 1] ?? endOffset) - offset);
  return {
    kind,
    text: text.slice(startOffset, endOffset),
    words: encodeCounts(wordLengths),
    sentences: encodeCounts(fragment.sentenceWordCounts),
    indent: getIndent(fragment, startOffset) || undefined,
    level,
    marker,
    isContinuation: fragment.isContinuation || undefined,
  };
}

/** Returns the indentation of a code line, or a tab for each table cell before `startOffset`. */
function getIndent({ block, isContinuation }: Fragment, startOffset: number): string {
  if (block.kind === "tableRow") return isContinuation ? "" : block.text.slice(0, startOffset);
  if (block.kind !== "preformatted") return "";
  let indentOffset = startOffset;
  while (/[ \t]/.test(block.text.charAt(indentOffset - 1))) indentOffset -= 1;
  return block.text.slice(indentOffset, startOffset);
}

function decodeBlock(stored: StoredBlock, startWordIndex: number): PageBlock {
  const { text, words: wordLengths, sentences, ...attributes } = stored;
  if (stored.kind === "figure") {
    return { ...attributes, startWordIndex, words: [], figureText: text };
  }

  const words: Word[] = [];
  let offset = 0;
  let sentenceIndex = 0;
  let sentenceEndIndex = decodeCount(sentences, 0);
  for (let index = 0; index < wordLengths.length; index += 1) {
    const span = text.slice(offset, offset + decodeCount(wordLengths, index));
    const wordText = span.trimEnd();
    const isSentenceEnd = index + 1 === sentenceEndIndex || index + 1 === wordLengths.length;
    words.push({ text: wordText, separator: span.slice(wordText.length), isSentenceEnd });
    offset += span.length;
    if (isSentenceEnd) {
      sentenceIndex += 1;
      sentenceEndIndex += decodeCount(sentences, sentenceIndex);
    }
  }
  return { ...attributes, startWordIndex, words };
}

function encodeCounts(counts: readonly number[]): string {
  return String.fromCharCode(...counts.map((count) => COUNT_CHARACTER_BASE + count));
}

function decodeCount(encodedCounts: string, index: number): number {
  return encodedCounts.charCodeAt(index) - COUNT_CHARACTER_BASE;
}

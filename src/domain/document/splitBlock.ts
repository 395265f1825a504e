import type { SourceBlock } from "./source";
import { splitLines, splitSentences } from "./splitSentences";
import { splitCodeWords, splitWords, type Token } from "./splitWords";

/** Whole sentences of one block. A page break never falls inside a fragment. */
export interface Fragment {
  readonly block: SourceBlock;
  readonly isContinuation: boolean;
  /** Offset of each word in `block.text`. */
  readonly wordOffsets: readonly number[];
  /** Offset after the last word's separator. */
  readonly endOffset: number;
  readonly sentenceWordCounts: readonly number[];
}

/** A block of at most this many words stays on one page. */
const MAX_UNBROKEN_WORD_COUNT = 200;
/** A longer block leaves at least this many words on each side of a page break. */
const MIN_FRAGMENT_WORD_COUNT = 40;
/** Characters tokenised in one step, which bounds the time and memory that a huge block takes. */
const WINDOW_LENGTH = 16_000;

/** Tokenises `block` lazily. A figure gives one fragment with no words; a blank block gives none. */
export function* splitBlock(block: SourceBlock, languageCode: string | null): Generator<Fragment> {
  if (block.kind === "figure") {
    yield { block, isContinuation: false, wordOffsets: [], endOffset: 0, sentenceWordCounts: [] };
    return;
  }

  let isContinuation = false;
  let windowOffset = 0;
  while (windowOffset < block.text.length) {
    const text = block.text.slice(windowOffset, windowOffset + WINDOW_LENGTH);
    const { tokens, sentenceWordCounts } = tokenize(text, block, languageCode);
    const isTruncated = windowOffset + text.length < block.text.length;
    // The last sentence may continue after the window, so the next window starts with it.
    if (isTruncated && sentenceWordCounts.length > 1) sentenceWordCounts.pop();

    let tokenIndex = 0;
    for (const group of groupSentences(sentenceWordCounts)) {
      const endIndex = tokenIndex + sumCounts(group);
      const baseOffset = windowOffset;
      yield {
        block,
        isContinuation,
        wordOffsets: tokens.slice(tokenIndex, endIndex).map((token) => baseOffset + token.offset),
        endOffset: baseOffset + (tokens[endIndex]?.offset ?? text.length),
        sentenceWordCounts: group,
      };
      isContinuation = true;
      tokenIndex = endIndex;
    }
    windowOffset += tokens[tokenIndex]?.offset ?? text.length;
  }
}

function tokenize(
  text: string,
  block: SourceBlock,
  languageCode: string | null,
): { tokens: Token[]; sentenceWordCounts: number[] } {
  if (block.kind === "preformatted") {
    const tokens = splitCodeWords(text);
    return { tokens, sentenceWordCounts: splitLines(text, tokens) };
  }
  const tokens = splitWords(text);
  return { tokens, sentenceWordCounts: splitSentences(tokens, languageCode) };
}

function groupSentences(sentenceWordCounts: number[]): number[][] {
  let remainingWordCount = sumCounts(sentenceWordCounts);
  if (remainingWordCount === 0) return [];
  if (remainingWordCount <= MAX_UNBROKEN_WORD_COUNT) return [sentenceWordCounts];

  const groups: number[][] = [];
  let group: number[] = [];
  let groupWordCount = 0;
  for (const wordCount of sentenceWordCounts) {
    if (Math.min(groupWordCount, remainingWordCount) >= MIN_FRAGMENT_WORD_COUNT) {
      groups.push(group);
      group = [];
      groupWordCount = 0;
    }
    group.push(wordCount);
    groupWordCount += wordCount;
    remainingWordCount -= wordCount;
  }
  return [...groups, group];
}

function sumCounts(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

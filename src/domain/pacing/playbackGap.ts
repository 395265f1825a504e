import type { Page, PageBlock, WordRange } from "../document/types";

/** Consecutive blocks of one page that Spot, Line and speech do not play word by word. */
export interface PlaybackGap {
  /** Empty when the gap holds only figures. Playback continues at `range.end`. */
  readonly range: WordRange;
  /** The captioned figures, table rows and code to pause at; empty to pass over the gap. */
  readonly shownBlocks: readonly PageBlock[];
}

export function isPlayedBlock(block: PageBlock): boolean {
  return !isTableOrCode(block) && block.kind !== "figure" && block.kind !== "note";
}

/**
 * Returns the gap that playback meets on moving up to `wordIndex`, or null when it meets a played
 * word. `wordIndex` may be `page.range.end`, where the page's trailing figures are.
 */
export function findGapAt(page: Page, wordIndex: number): PlaybackGap | null {
  const blockIndex = page.blocks.findIndex(
    (block) => block.startWordIndex >= wordIndex || getBlockEnd(block) > wordIndex,
  );
  const block = page.blocks[blockIndex];
  if (!block || isPlayedBlock(block)) return null;

  const followingBlocks = page.blocks.slice(blockIndex);
  const nextPlayedBlock = followingBlocks.find(isPlayedBlock);
  const gapBlocks = nextPlayedBlock
    ? followingBlocks.slice(0, followingBlocks.indexOf(nextPlayedBlock))
    : followingBlocks;
  return {
    range: { start: block.startWordIndex, end: nextPlayedBlock?.startWordIndex ?? page.range.end },
    shownBlocks: gapBlocks.filter((gapBlock) => isTableOrCode(gapBlock) || gapBlock.isCaptioned),
  };
}

/** Returns the gap from the start of the table or code that holds `wordIndex`; otherwise null. */
export function findGapAround(page: Page, wordIndex: number): PlaybackGap | null {
  const precedingBlocks = page.blocks.filter((block) => block.startWordIndex <= wordIndex);
  const firstBlockIndex = precedingBlocks.findLastIndex((block) => !isTableOrCode(block)) + 1;
  const firstBlock = precedingBlocks[firstBlockIndex];
  return firstBlock ? findGapAt(page, firstBlock.startWordIndex) : null;
}

function isTableOrCode(block: PageBlock): boolean {
  return block.kind === "tableRow" || block.kind === "preformatted";
}

function getBlockEnd(block: PageBlock): number {
  return block.startWordIndex + block.words.length;
}

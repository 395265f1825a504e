import { findSplitOffset } from "../blocks/splitLongText";

const MIN_PART_LENGTH = 2000;
const CODE_FENCE = /^ {0,3}(?:```|~~~)/gm;
/** A blank line before a line that continues no list, quotation or indented code. */
const BLOCK_BOUNDARY = /\n\r?\n(?=[^\s>*+\d-])/g;

/** Splits `text` between top-level blocks, because marked cannot yield while it parses. */
export function* splitMarkdown(text: string): Generator<string> {
  let openingFence = "";
  for (let start = 0; start < text.length;) {
    const candidate = openingFence + text.slice(start, findSplitOffset(text, start));
    const part = candidate.slice(0, findBoundary(candidate));
    yield part;
    start += part.length - openingFence.length;
    openingFence = findOpenFence(part);
  }
}

function findBoundary(text: string): number {
  for (const { index } of text.matchAll(BLOCK_BOUNDARY)) {
    const isUsable = index >= MIN_PART_LENGTH && findOpenFence(text.slice(0, index)) === "";
    if (isUsable) return index + 1;
  }
  return text.length;
}

/** Returns the line that reopens the code block in which `text` ends, or "" outside of one. */
function findOpenFence(text: string): string {
  const fences = (text.match(CODE_FENCE) ?? []).map((fence) => `${fence.trim()}\n`);
  return fences.reduce((open, fence) => (open === fence ? "" : open || fence), "");
}

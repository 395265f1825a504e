/** Longer blocks are split, which bounds the time of every later step on one block. */
export const MAX_BLOCK_LENGTH = 16_000;

const SEPARATORS_BY_PREFERENCE = ["\n", ". ", "。", " "];
const LOW_SURROGATE = /[\udc00-\udfff]/;

/** Returns where the block that starts at `start` in `text` ends, at a sentence end if possible. */
export function findSplitOffset(text: string, start: number): number {
  if (text.length - start <= MAX_BLOCK_LENGTH) return text.length;
  const searchStart = start + MAX_BLOCK_LENGTH / 2;
  const end = start + MAX_BLOCK_LENGTH;
  const searchedText = text.slice(searchStart, end);
  for (const separator of SEPARATORS_BY_PREFERENCE) {
    const offset = searchedText.lastIndexOf(separator);
    if (offset >= 0) return searchStart + offset + separator.length;
  }
  return LOW_SURROGATE.test(text.charAt(end)) ? end - 1 : end;
}

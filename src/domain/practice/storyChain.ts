import { splitIntoTerms } from "./normalizeAnswer";

/** Matches text that ends inside a word of a script with cased letters, which uses spaces. */
const INSIDE_WORD_PATTERN = /[\p{Ll}\p{N}]$/u;

/**
 * Counts the leading `items` that `story` mentions in order. A mention starts a word and may have
 * an ending, so "wheels" mentions "wheel" and "heard" does not mention "ear".
 */
export function countLinkedItems(items: readonly string[], story: string): number {
  const text = splitIntoTerms(story).join(" ");
  let searchOffset = 0;
  for (const [itemIndex, item] of items.entries()) {
    const mention = splitIntoTerms(item).join(" ");
    const offset = findMentionOffset(text, mention, searchOffset);
    if (offset === -1) return itemIndex;
    searchOffset = offset + mention.length;
  }
  return items.length;
}

function findMentionOffset(text: string, mention: string, startOffset: number): number {
  let offset = text.indexOf(mention, startOffset);
  while (offset > 0 && INSIDE_WORD_PATTERN.test(text.charAt(offset - 1))) {
    offset = text.indexOf(mention, offset + 1);
  }
  return offset;
}

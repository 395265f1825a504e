/** Counts the words of a text with single spaces. Unlike `split`, it allocates nothing. */
export function countWords(text: string): number {
  let wordCount = 1;
  for (let offset = text.indexOf(" "); offset >= 0; offset = text.indexOf(" ", offset + 1)) {
    wordCount += 1;
  }
  return wordCount;
}

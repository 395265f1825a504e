export const WORDS_PER_PAGE = 300;
export const MAX_WORD_COUNT = 8_000_000;

export class WordLimitError extends Error {
  override readonly name = "WordLimitError";

  constructor() {
    super(`The document has more than MAX_WORD_COUNT (${MAX_WORD_COUNT}) words.`);
  }
}

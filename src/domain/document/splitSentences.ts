import {
  AMBIGUOUS_ABBREVIATIONS,
  DOTTED_ORDINAL_LANGUAGES,
  LEADING_ABBREVIATIONS,
  NUMBERING_ABBREVIATIONS,
  SENTENCE_STARTERS,
} from "./abbreviations";
import type { Token } from "./splitWords";

/** Text without terminators is cut here, so that a sentence always fits on a page. */
export const MAX_SENTENCE_WORD_COUNT = 120;
/** Thai and Lao have no full stop: a space ends a sentence of at least this many units. */
const MIN_THAI_SENTENCE_WORD_COUNT = 8;
/** An unknown word of at most this length before a lower-case word is taken as an abbreviation. */
const MAX_ABBREVIATION_LENGTH = 5;

/** Captures the terminator and the closing marks; a footnote reference may follow. */
const TERMINATOR =
  /([.!?…‼⁇⁈⁉。．！？｡؟۔।॥։።፧။។།\u037e])((?:\s?["'”’“»«›)\]」』）》】_*])*)(?:\[\d+\]|[⁰¹²³⁴-⁹]+)?$/;
const LEADING_PUNCTUATION = /^[\s"'“‘„«»‹([¿¡_*–—―-]+/;
const CLAUSE_END = /[,;:—–、，；：،؛]$/;
const DOTTED_ACRONYM = /^(?:[^\d.]{1,2}\.-?)+[^\d.]$/;
const SECTION_NUMBER = /^(?:\d+(?:\.\d+)*|[IVXLC]+|[a-z])$/;
const ENDS_WITH_THAI = /[\u0e01-\u0edf]$/;
/** Japanese particles that attach a quotation to the rest of its sentence. */
const QUOTATIVE_PARTICLE = /^(?:と|って)/;

/** Returns the number of words in each sentence of `tokens`. */
export function splitSentences(tokens: readonly Token[], languageCode: string | null): number[] {
  const wordCounts: number[] = [];
  let startIndex = 0;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    let wordCount = index + 1 - startIndex;
    if (next && !isSentenceEnd(token, next, wordCount, languageCode)) {
      if (wordCount < MAX_SENTENCE_WORD_COUNT) return;
      wordCount = findClauseWordCount(tokens.slice(startIndex, index + 1));
    }
    wordCounts.push(wordCount);
    startIndex += wordCount;
  });
  return wordCounts;
}

/** Returns the number of words in each line of `text`, which takes the role of a sentence in code. */
export function splitLines(text: string, tokens: readonly Token[]): number[] {
  const wordCounts: number[] = [];
  let wordCount = 0;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    wordCount += 1;
    const isLineEnd = !next || text.slice(token.offset, next.offset).includes("\n");
    if (!isLineEnd && wordCount < MAX_SENTENCE_WORD_COUNT) return;
    wordCounts.push(wordCount);
    wordCount = 0;
  });
  return wordCounts;
}

/** Returns the length of `tokens` up to the last clause boundary in their second half, if any. */
function findClauseWordCount(tokens: readonly Token[]): number {
  for (let wordCount = tokens.length; wordCount > tokens.length / 2; wordCount -= 1) {
    if (CLAUSE_END.test(tokens[wordCount - 1]?.text ?? "")) return wordCount;
  }
  return tokens.length;
}

function isSentenceEnd(
  token: Token,
  next: Token,
  wordCount: number,
  languageCode: string | null,
): boolean {
  const lastCharacter = token.text.charAt(token.text.length - 1);
  // Most words leave here, before any regular expression runs.
  if (lastCharacter >= "a" && lastCharacter <= "z") return false;

  const match = TERMINATOR.exec(token.text);
  if (!match) {
    const isSpaced = next.offset > token.offset + token.text.length;
    return isSpaced && wordCount >= MIN_THAI_SENTENCE_WORD_COUNT && ENDS_WITH_THAI.test(token.text);
  }

  const [, terminator, closingMarks] = match;
  const nextWord = next.text.replace(LEADING_PUNCTUATION, "");
  const stem = token.text.slice(0, match.index).replace(LEADING_PUNCTUATION, "");
  if (closingMarks && QUOTATIVE_PARTICLE.test(nextWord)) return false;
  if (terminator === "…" || stem.endsWith(".")) return startsWithUpperCase(nextWord);
  if (terminator !== "." || closingMarks) return !isLowerCase(nextWord);
  if (wordCount === 1 && SECTION_NUMBER.test(stem)) return false;
  return isFullStop(stem, nextWord, languageCode);
}

/** Decides whether the "." between `stem` and `nextWord` ends a sentence or an abbreviation. */
function isFullStop(stem: string, nextWord: string, languageCode: string | null): boolean {
  const lowerCaseStem = stem.toLowerCase();
  const isInitial = stem.length === 1 && startsWithUpperCase(stem);
  // "MM." stands for Messieurs, but "mm." is a unit at the end of a sentence.
  if (LEADING_ABBREVIATIONS.has(lowerCaseStem) && stem !== "mm") return false;
  if (NUMBERING_ABBREVIATIONS.has(lowerCaseStem) && /^(?:\d|[IVX]{2})/.test(nextWord)) return false;
  if (isInitial || AMBIGUOUS_ABBREVIATIONS.has(lowerCaseStem) || DOTTED_ACRONYM.test(stem)) {
    return SENTENCE_STARTERS.has(nextWord.replace(/,$/, ""));
  }
  // A spaced abbreviation such as "z. B." or "т. е.".
  if (stem.length === 1 && /^\D\.$/.test(nextWord)) return false;
  if (/^\d{1,2}$/.test(stem) && DOTTED_ORDINAL_LANGUAGES.has(languageCode ?? "")) return false;
  return !isLowerCase(nextWord) || stem.length > MAX_ABBREVIATION_LENGTH;
}

function startsWithUpperCase(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toLowerCase();
}

/** False for "mRNA" and "pH", which start sentences without a capital. */
function isLowerCase(word: string): boolean {
  return word.charAt(0) !== word.charAt(0).toUpperCase() && !startsWithUpperCase(word.slice(1));
}

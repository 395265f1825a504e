import { isFunctionWord } from "./englishWords";
import type { CardContent } from "./types";

const BLANK = "____";

const UNSPACED_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]/u;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

/**
 * Chinese and Japanese have no spaces, so a run of katakana or up to four Han characters stands in
 * for a word; hiragana mostly spells grammar.
 */
const UNSPACED_WORD = /[\p{Script=Katakana}ー]+|\p{Script=Han}{1,4}/gu;
const UNSPACED_RUN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]+/gu;
/** A number with separators, or a word with its hyphenated parts. An apostrophe ends a word. */
const SPACED_WORD = /\d+(?:[.,]\d+)+|[\p{L}\p{M}\p{N}]+(?:-[\p{L}\p{M}\p{N}]+)*/gu;
/** An opening adverb such as "Surprisingly," comments on its sentence and is no part of the matter. */
const SENTENCE_ADVERB = /^[A-Z][a-z]{4,}ly, /;
const WEB_OR_EMAIL_ADDRESS = /\b(?:https?:\/\/|www\.)[!-~]+|[\w.+-]{1,64}@[\w.-]+/g;

/** Returns the first of the longest content words, or the best substitute when there is none. */
export function findLongestContentWord(text: string): string {
  const prose = text.replace(SENTENCE_ADVERB, "").replace(WEB_OR_EMAIL_ADDRESS, " ");
  const words = [
    ...(prose.match(UNSPACED_WORD) ?? []),
    ...(prose.replace(UNSPACED_RUN, " ").match(SPACED_WORD) ?? []),
  ];
  const contentWords = words.filter((word) => /\p{L}/u.test(word) && !isFunctionWord(word));
  const candidates = contentWords.length > 0 ? contentWords : words;
  if (candidates.length === 0) return text;
  return candidates.reduce((longest, word) => (word.length > longest.length ? word : longest));
}

/** Counts two Chinese or Japanese characters as one word. */
export function estimateWordCount(text: string): number {
  const unspacedLength = (text.match(UNSPACED_RUN) ?? []).join("").length;
  const spacedWordCount = (text.replace(UNSPACED_RUN, " ").match(/\S+/g) ?? []).length;
  return spacedWordCount + Math.floor(unspacedLength / 2);
}

/** Blanks `answer` in `text` wherever it occurs, and each of `hints`, which would reveal it. */
export function createCloze(
  text: string,
  answer: string,
  hints: readonly string[] = [],
): CardContent {
  const question = [answer, ...hints].reduce(blankOccurrences, text);
  if (WORD_CHARACTER.test(question)) return { question, answer };
  // The answer is the whole text, as in a one-word heading, so its initial is the only cue.
  const [initial = "", ...otherCharacters] = answer;
  const cue = otherCharacters.length > 1 ? initial : "";
  return { question: `${cue}${BLANK}`, answer };
}

/** Matches whole words in any case, and the singular and plural of a word. */
function blankOccurrences(text: string, phrase: string): string {
  if (phrase === "") return text;
  const hasInflection = /[a-z]{3}$/i.test(phrase);
  const stem = hasInflection ? phrase.replace(/(?:ies|es|[sey])$/i, "") : phrase;
  const ending = hasInflection ? getEndingPattern(phrase.slice(stem.length)) : "";
  const pattern = new RegExp(stem.replace(/[.*+?^${}()|[\]\\]/g, "\\$&") + ending, "gi");
  return text.replace(pattern, (match: string, offset: number) => {
    const end = offset + match.length;
    return isWordBoundary(text, offset) && isWordBoundary(text, end) ? BLANK : match;
  });
}

function getEndingPattern(ending: string): string {
  if (/^(?:y|ies)$/i.test(ending)) return "(?:ies|ys|y|ie)";
  return ending.toLowerCase() === "e" ? "es?" : "(?:ses|es|s|e)?";
}

function isWordBoundary(text: string, offset: number): boolean {
  return [text.charAt(offset - 1), text.charAt(offset)].some(
    (character) => !WORD_CHARACTER.test(character) || UNSPACED_CHARACTER.test(character),
  );
}

/** Shortens `question` to about `maxLength` characters at word boundaries, keeping its first blank. */
export function abbreviateQuestion(question: string, maxLength: number): string {
  if (question.length <= maxLength) return question;
  const centeredStart = question.indexOf(BLANK) - Math.floor(maxLength / 2);
  const start = Math.max(0, Math.min(centeredStart, question.length - maxLength));
  const end = start + maxLength;
  const excerpt = question.slice(start, end);
  const withOpening = start > 0 ? excerpt.replace(/^(?:[^\s_]{0,15} )?/, "…") : excerpt;
  return end < question.length ? withOpening.replace(/(?: [^\s_]{0,15})?$/, "…") : withOpening;
}

export function replaceBlanks(question: string, replacement: string): string {
  return question.split(BLANK).join(replacement);
}

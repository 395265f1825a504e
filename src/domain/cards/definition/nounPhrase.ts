import {
  ARTICLES,
  CONJUNCTIONS,
  CONTEXT_DETERMINERS,
  createWordSet,
  isFunctionWord,
  PREPOSITIONS,
} from "../englishWords";
import {
  agreesWithSubject,
  isAdverb,
  isCommonVerb,
  isDependentVerb,
  isFiniteVerb,
  isParticiple,
  isUnambiguousVerb,
} from "./verbs";

const MAX_TERM_WORD_COUNT = 9;
const MAX_SHORT_TERM_WORD_COUNT = 4;
const MIN_DESCRIPTION_WORD_COUNT = 4;

/** Function words that are also parts of terms, as in "free will" and "the generalized other". */
const NOUN_HOMOGRAPHS = createWordSet("will other being might can down up");

/** Phrases that classify a term instead of being one. */
const CLASSIFYING_PHRASES: readonly RegExp[] = [
  // "A second type of delusion".
  /\b(?:types?|kinds?|forms?|examples?|sorts?|categor(?:y|ies)|terms?|names?|words?|hundreds|thousands|millions) (?:of|for)\b/,
  // "Certain rights".
  /^(?:[Cc]ertain|[Dd]ifferent|[Vv]arious) /,
  // "The next stage of the cycle".
  /^(?:[Tt]he|[Aa]n?) (?:first|second|third|fourth|last|final|next|other|related|main|major|similar|important|result|opposite|(?:most|least) \w+)(?: [a-z]+)?(?: (?:of|in) (?:the|this) .+)?$/,
];

/** Words that lead up to a term and are no part of it, as in "measured in terms of decibels". */
const TERM_LEAD_IN =
  /^(?:.*\b(?:terms|means|form|use|process|concept|idea|notion|principle|doctrine|field|set|series|system|policy|practice|consists?|composed|made) )?of /;
const POSSESSIVE_DETERMINER = /^(?:my|your|his|her|its|our|their)$/;

/** Includes a noun that ends the clause, as in "the “halo” effect." */
const LEADING_QUOTATION =
  /^(?:an? |the )?[“"‘][^”"]{1,60}?[”"’](?![a-z])(?:(?<![.,].) [a-z]{6,}(?=[.,]| and ))?/;

/** Passes over the punctuation inside "fight–flight", "U.S. law" and "eye movement (REM) sleep". */
const TEXT_BEFORE_PUNCTUATION =
  /^(?:[^,;:.!?()[\]—–]|[.–](?=[^\s\d[])|(?<=\b(?:[A-Z]|St))\.|\(\w+\)(?= [a-z]+(?:[.,]|$)))*/;

export function splitWords(text: string): string[] {
  return text.split(" ").filter((word) => word !== "");
}

export function stripQuotes(text: string): string {
  return text.replace(/[“”"]/g, "").replace(/^((?:an? |the )?)‘(.*)’$/i, "$1$2");
}

/** True for a short noun phrase that has a meaning without the surrounding text. */
export function isTerm(phrase: string): boolean {
  const words = splitWords(phrase.replace(/\([^()]*\)/g, ""));
  const [firstWord = ""] = words;
  if (words.length > MAX_TERM_WORD_COUNT || /[,;:!?—=]/.test(words.join(" "))) return false;
  if (!words.some((word) => /\p{L}/u.test(word) && !isFunctionWord(word))) return false;
  if (isFunctionWord(firstWord) && !ARTICLES.has(firstWord.toLowerCase())) return false;
  if (ARTICLES.has(words.at(-1) ?? "")) return false;
  return words.slice(1).every((word, index) => canContinueTerm(word, words[index] ?? ""));
}

/** Where no word such as "called" announces a term, only a short phrase is taken for one. */
export function isShortTerm(phrase: string): boolean {
  const wordCount = splitWords(phrase.replace(/^(?:an?|the) | \([^()]*\)/g, "")).length;
  return wordCount <= MAX_SHORT_TERM_WORD_COUNT && isTerm(phrase);
}

export function isAbbreviation(phrase: string): boolean {
  return /^[A-Z][\w-]{1,7}$/.test(phrase);
}

/** True for a subject that describes a thing instead of naming it: "the smallest unit of life". */
export function isDescription(subject: string): boolean {
  const words = splitWords(subject.replace(/\([^()]*\)|\b(?:an?|the)\b/gi, ""));
  const isLong = words.length >= MIN_DESCRIPTION_WORD_COUNT && words.slice(1).some(isFunctionWord);
  return isLong || isClassifyingPhrase(subject);
}

export function isClassifyingPhrase(phrase: string): boolean {
  const firstWord = splitWords(phrase)[0]?.toLowerCase() ?? "";
  return (
    CONTEXT_DETERMINERS.has(firstWord) ||
    CLASSIFYING_PHRASES.some((pattern) => pattern.test(phrase))
  );
}

function canContinueTerm(word: string, previousWord: string): boolean {
  if (ARTICLES.has(word)) return PREPOSITIONS.has(previousWord) || CONJUNCTIONS.has(previousWord);
  if (isNounLike(word)) return true;
  return PREPOSITIONS.has(word) || word === "and" || word === "or" || isAdverb(word);
}

/** A capital inside a sentence marks a name or a numeral, as in "vitamin A" and "meiosis I". */
function isNounLike(word: string): boolean {
  return !isFunctionWord(word) || /^[A-Z]/.test(word) || NOUN_HOMOGRAPHS.has(word);
}

/** Returns the noun phrase that `text` begins with, as a prefix of `text`, or null. */
export function readLeadingTerm(text: string): string | null {
  const quotation = LEADING_QUOTATION.exec(text)?.[0];
  // In "the “powerhouses” of the cell" the quotation marks a nickname.
  if (quotation !== undefined) return text.startsWith(" of ", quotation.length) ? null : quotation;

  const clause = TEXT_BEFORE_PUNCTUATION.exec(text)?.[0] ?? "";
  const words = splitWords(clause).slice(0, 2 * MAX_TERM_WORD_COUNT);
  const endIndex = words.findIndex((_, index) => index > 0 && isTermEnd(words, index));
  const term = (endIndex === -1 ? words : words.slice(0, endIndex)).join(" ");
  return isTerm(term) ? term : null;
}

/** Like `readLeadingTerm`, for a term that the main verb of its sentence follows. */
export function readTermBeforeVerb(text: string): string | null {
  const words = splitWords(text);
  const termWords = splitWords(readLeadingTerm(text) ?? "");
  const verbIndex = termWords.findIndex(
    (_, index) => isFiniteVerb(words, index) || agreesWithSubject(words, index),
  );
  return (verbIndex === -1 ? termWords : termWords.slice(0, verbIndex)).join(" ") || null;
}

function isTermEnd(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  const previousWord = words[index - 1] ?? "";
  const laterWords = words.slice(index + 1);
  if (word === "of") return /^(?:an?|this|that|these|its|their)$/.test(laterWords[0] ?? "");
  if (word === "the") return previousWord !== "of";
  if (word === "and") return !isShortConjunct(laterWords);
  if (isUnambiguousVerb(words, index) || !isNounLike(word)) return true;
  // A participle that opens a phrase of its own, as in "a pigment found in leaves".
  const isModifier = isParticiple(word) || isAdverb(word);
  return isModifier && previousWord !== "of" && isFunctionWord(laterWords[0] ?? "");
}

/** True for the second half of a term such as "checks and balances". */
function isShortConjunct(words: readonly string[]): boolean {
  const [firstWord = ""] = words;
  if (words.length === 1) return !isFunctionWord(firstWord);
  return (
    words.length === 2 &&
    !words.some(isFunctionWord) &&
    !/(?:s|ed)$/.test(firstWord) &&
    !isCommonVerb(firstWord)
  );
}

/** Returns the noun phrase that `text` ends with, or null when its start cannot be told. */
export function readTrailingTerm(text: string): string | null {
  const quotation = /(?:\b(?:an?|the) )?[“"][^“”"]{1,60}[”"]$/.exec(text)?.[0];
  if (quotation !== undefined) return quotation;

  const words = splitWords(text);
  const boundaryIndex = words.findLastIndex(
    (word, index) =>
      (isFunctionWord(word) && word !== "of") ||
      isFiniteVerb(words, index) ||
      isDependentVerb(words, index),
  );
  const boundaryWord = words[boundaryIndex] ?? "";
  if (CONTEXT_DETERMINERS.has(boundaryWord) && !POSSESSIVE_DETERMINER.test(boundaryWord))
    return null;
  const phrase = words.slice(boundaryIndex + Number(!ARTICLES.has(boundaryWord))).join(" ");
  const fullTerm = phrase.replace(TERM_LEAD_IN, "");
  const term = isShortTerm(fullTerm) ? fullTerm : fullTerm.replace(/^.*? of /, "");
  return isShortTerm(term) ? term : null;
}

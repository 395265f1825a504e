import { isCommonEnglishWord } from "./isCommonEnglishWord";
import type { Vocabulary, WordBreak } from "./Vocabulary";

const createWordSet = (words: string): Set<string> => new Set(words.split(" "));

// English elements that take a hyphen. The weak heads also begin words such as "highlight".
const STRONG_HEADS = createWordSet("self well ill one two three third twenty thirty forty fifty");
const WEAK_HEADS = createWordSet("half cross non so all high low long short off user");
const TAILS = createWordSet(
  "based specific related dependent oriented driven level scale free known defined shaped sized " +
    "style friendly",
);

// English elements that take none, although many of them are words too.
const PREFIXES = createWordSet(
  "re de un in im ex en dis mis com con pre pro per sub sup sur for out over under inter trans " +
    "super hyper meta micro counter fore with there where here some any every other",
);
const SUFFIXES = createWordSet(
  "ing ings tion tions sion sions ment ments ness less able ably ally fully ship hood ular ities",
);

/** These identify German, Dutch and the Scandinavian languages, which write compounds as one word. */
const GERMANIC_NEGATIONS = ["nicht", "niet", "inte", "ikke"];

const INFLECTIONS = ["", "s", "d", "ed", "ing", "ly"];

/** Two words with fewer letters between them are likely a closed compound, such as "stopgap". */
const MIN_COMPOUND_LENGTH = 11;

/** True when `isWord` accepts `word` or another form of it, such as its plural. */
function hasInflectedForm(word: string, isWord: (word: string) => boolean): boolean {
  const stem = word.replace(/(?:s|ed|ing|ly|est)$/, "");
  return INFLECTIONS.some((ending) => isWord(stem + ending) || isWord(word + ending));
}

/** Judges a break whose word the text spells neither whole nor with the hyphen. */
export function resemblesCompound(wordBreak: WordBreak, vocabulary: Vocabulary): boolean {
  const { head, tail, isInCompound, isCapitalized } = wordBreak;
  const { words, compoundHeads, compoundTails } = vocabulary;
  const isGermanic = GERMANIC_NEGATIONS.some((word) => words.has(word));
  const isEnglish = words.has("the") && !isGermanic;
  const isWord = (word: string): boolean =>
    words.has(word) || (isEnglish && isCommonEnglishWord(word));
  const isHeadWord = isWord(head) || compoundHeads.has(head);
  const isTailWord = tail.length > 2 && (isWord(tail) || compoundTails.has(tail));
  const isLikelyTailWord = isTailWord || (isEnglish && head.length > 2 && tail.length > 7);
  const hyphenationUse = vocabulary.getHyphenationUse();
  if (SUFFIXES.has(tail)) return false;
  // In a text that splits no words, "to-day" is how the author spells it.
  if (hyphenationUse === "unused" && isHeadWord && isTailWord) return true;
  if (tail.length > 2 ? hasInflectedForm(head + tail, isWord) : isWord(head + tail)) return false;
  if (hyphenationUse === "unused") return true;

  if (PREFIXES.has(head) && !isInCompound) return false;
  if (TAILS.has(tail) && (head.length > 3 || isHeadWord)) return true;
  if (STRONG_HEADS.has(head) && (isTailWord || tail.length > 4)) return true;
  if (WEAK_HEADS.has(head) && isLikelyTailWord) return true;
  // Syllables of up to three letters, such as "car" and "the", are often words by chance.
  const isLongHeadWord = isHeadWord && head.length > 3;
  const isLongTailWord = isTailWord && tail.length > 3;
  if (hyphenationUse === "unknown") return isInCompound || isLongHeadWord || isLongTailWord;

  if (isInCompound) return isHeadWord && (isLikelyTailWord || words.has(tail));
  if (isCapitalized || isGermanic) return false;
  const isParticiple = /[a-z]{4}ed$/.test(tail) || (isLongTailWord && tail.endsWith("ed"));
  if (isParticiple && (isLongHeadWord || (isHeadWord && isTailWord))) return true;
  if (/.{3}(?:ed|ly)$/.test(head) && isHeadWord && isTailWord) return true;
  const isLong = isEnglish && head.length + tail.length >= MIN_COMPOUND_LENGTH;
  return (
    isLongHeadWord &&
    isLongTailWord &&
    (isLong || compoundHeads.has(head) || compoundTails.has(tail))
  );
}

import {
  ARTICLES,
  AUXILIARIES,
  COPULAS,
  createWordSet,
  FUNCTION_ADVERBS,
  isFunctionWord,
  isPluralNoun,
} from "../englishWords";

/** Pattern source for any number of adverbs, each followed by a space. */
export const ADVERBS =
  "(?:(?:\\w+ly|also|often|sometimes|now|then|thus|therefore|together|better|more|most|best|all) )*";

/** Verbs that often follow a term in expository text, in their base form. */
const COMMON_VERBS = createWordSet(`
  act affect aim allow appear apply argue arise assert assume attempt become begin believe bind break
  bring build calculate carry cause combine come compare comprise concern connect consist constitute
  contain control convert cover create deal define denote depend describe detect determine develop
  emphasize enable encompass entail examine exist explain explore express extend find focus follow
  form generate give grow happen help hold identify imply include increase indicate involve keep
  lack lead lie live look maintain make mean measure move occur offer operate perform permit predict
  prevent process produce propose protect provide receive reduce refer reflect regulate relate release rely
  remain represent require respond result say secrete seek send separate serve show signify specify
  stand state store study suggest support surround take tell tend transmit transport travel try use
  view work`);

const IRREGULAR_PAST_FORMS = createWordSet(
  "arose became began brought came gave grew held led made meant sought stood took",
);

/** Words that begin an object or a clause, so that the inflected word before them is a verb. */
const OBJECT_STARTS = createWordSet("how its their whether what");

const PARTICIPLES = createWordSet(
  "broken built chosen drawn driven found given held kept known made seen sent shown taken worn written",
);

export function isParticiple(word: string): boolean {
  return /^[a-z]{2,}[^e]ed$|^used$/.test(word) || PARTICIPLES.has(word);
}

export function isPastForm(word: string): boolean {
  return isParticiple(word) || IRREGULAR_PAST_FORMS.has(word);
}

export function isAdverb(word: string): boolean {
  if (FUNCTION_ADVERBS.has(word)) return true;
  return /^[a-z]{3,}ly$/.test(word) && !/(?:supply|family|assembly|poly|anomaly|fly)$/.test(word);
}

/**
 * Decides whether `words[index]` is a finite verb. Most English verbs are also nouns ("control
 * measures"), so the decision rests on the neighbouring words and on agreement.
 */
export function isFiniteVerb(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  if (isAuxiliary(word)) return words[index + 1] !== "is";
  const previousWord = words.slice(0, index).findLast((candidate) => !isAdverb(candidate));
  const nextWord = words[index + 1];
  if (previousWord === undefined || nextWord === undefined) return false;
  if (isFunctionWord(previousWord) && previousWord !== "I") return false;
  if (isAuxiliary(nextWord) || /^(?:refers?|means|includes?|involves?|occurs?)$/.test(nextWord)) {
    return false;
  }
  if (nextWord === "of") return /^consist(?:s|ed)?$/.test(word);

  const hasObject = ARTICLES.has(nextWord) || OBJECT_STARTS.has(nextWord);
  if (isPastForm(word) && nextWord === "by") return false;
  if (isPastForm(word)) return hasObject || IRREGULAR_PAST_FORMS.has(word) || isCommonVerb(word);
  if (/^[a-z]+s$/.test(word) && !COMMON_VERBS.has(word)) {
    return !isFunctionWord(word) && (isCommonVerb(word) || (hasObject && isPluralNoun(word)));
  }
  const hasPluralSubject = words.slice(0, index).some(isPluralNoun);
  if (isVerbBase(word)) return hasPluralSubject;
  return isPluralNoun(previousWord) && hasObject && !isFunctionWord(word) && !word.endsWith("ing");
}

/** True when `words[index]` is inflected as a verb would be after the word before it. */
export function agreesWithSubject(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  const previousWord = words[index - 1];
  if (previousWord === undefined || index === words.length - 1) return false;
  if (!/^[a-z]+$/.test(word) || isFunctionWord(word) || isFunctionWord(previousWord)) return false;
  if (isPluralNoun(previousWord)) return !isPluralNoun(word) && !word.endsWith("ing");
  // After a singular, a word in -s is the subject's own plural noun when a verb can follow it.
  return isPluralNoun(word) && !agreesWithSubject(words, index + 1);
}

function isAuxiliary(word: string): boolean {
  return COPULAS.has(word) || (AUXILIARIES.has(word) && !/^(?:be|been|being|having)$/.test(word));
}

function isCommonVerb(inflectedWord: string): boolean {
  const baseForms = [
    inflectedWord.replace(/[sd]$/, ""),
    inflectedWord.replace(/e[sd]$/, ""),
    inflectedWord.replace(/ie[sd]$/, "y"),
    inflectedWord.replace(/(.)\1ed$/, "$1"),
  ];
  return baseForms.some(isVerbBase);
}

export function isVerbBase(word: string): boolean {
  return COMMON_VERBS.has(word) || /^[a-z]{3,}(?:ize|yze|yse|ify|ulate|itate|erate)$/.test(word);
}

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

/** Base forms of common verbs that are seldom nouns. */
const UNAMBIGUOUS_VERBS = createWordSet(`
  absorb accept achieve acquire add adopt affect allow alter appear apply argue arise arrange ask
  assert assess assume attach attract avoid become begin believe bind borrow bring build buy
  calculate carry choose collect combine come compare compose comprise connect consider consist
  constitute contain continue contribute convert create decide define deliver denote depend derive
  describe destroy detect determine develop differ discover divide earn eat emerge emphasize
  employ enable encompass encourage engage enhance ensure entail enter establish evaluate examine
  exhibit exist explain explore express extend follow generate get give grow happen identify imply
  impose improve include indicate inhibit introduce investigate involve keep learn let lose
  maintain make manage mean observe obtain occur operate perceive perform possess predict prevent produce
  prohibit promote propose protect provide put raise receive reduce refer reflect relate rely
  remove replace represent require respond restrict retain reveal say secrete seek sell send serve
  signify specify spend suggest surround take teach tell tend transform transmit treat undergo
  understand`);

/** Base forms of common verbs that are also nouns, as in "price controls". */
const AMBIGUOUS_VERBS = createWordSet(`
  act aim attempt break cause change concern control cover deal display draw experience find focus
  form function help hold increase influence lack lead lie limit live look mark measure move offer
  pay permit process record release remain result run separate set shape show split stand start
  state store study support transport travel trigger try turn use view work`);

const IRREGULAR_PAST_FORMS = createWordSet(
  `
  arose ate became began brought came fell flew gave grew held led made meant ran rang sang sat sought
  stood took went`,
);

const IRREGULAR_PARTICIPLES = createWordSet(
  "broken built chosen drawn driven fought found given gone held kept known made seen sent shown taken thought worn written",
);

/** Words that begin an object or a clause, so that the inflected word before them is a verb. */
const OBJECT_STARTS = createWordSet(
  "all each every how its many most some their them these this those what whether",
);

export function isParticiple(word: string): boolean {
  return /^[a-z]{2,}[^e]ed$|^used$/.test(word) || IRREGULAR_PARTICIPLES.has(word);
}

export function isPastForm(word: string): boolean {
  return isParticiple(word) || IRREGULAR_PAST_FORMS.has(word);
}

export function isPastTense(verb: string): boolean {
  return /^(?:was|were|had|did)$/.test(verb) || isPastForm(verb);
}

/** "Butterfly" is a noun, but "briefly", "chiefly" and "stiffly" are adverbs. */
const NOUN_IN_LY = /(?:pply|family|assembly|poly|anomaly|(?<!ie|f)fly)$/;

export function isAdverb(word: string): boolean {
  if (FUNCTION_ADVERBS.has(word)) return true;
  return /^[a-z]{3,}ly$/.test(word) && !NOUN_IN_LY.test(word);
}

/**
 * Decides whether `words[index]` is a finite verb. Most English verbs are also nouns ("control
 * measures"), so the decision rests on the neighbouring words and on agreement.
 */
export function isFiniteVerb(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  if (isAuxiliary(word)) return words[index + 1] !== "is";
  const previousWord = findPreviousNonAdverb(words, index);
  const nextWord = words[index + 1];
  if (previousWord === undefined || nextWord === undefined) return false;
  if (isFunctionWord(previousWord) && previousWord !== "I") return false;
  if (isBeforeMainVerb(words, index)) return false;
  if (nextWord === "of") return /^consist(?:s|ed)?$/.test(word);

  const hasObject = isObjectStart(nextWord);
  if (word === "states") return hasObject || /^(?:that$|[“"])/.test(nextWord);
  if (isPastForm(word) && nextWord === "by") return false;
  if (isPastForm(word)) return hasObject || IRREGULAR_PAST_FORMS.has(word) || isCommonVerb(word);
  if (isVerbBase(word)) return words.slice(0, index).some(isPluralNoun);
  if (/^[a-z]+s$/.test(word) && isCommonVerb(word)) return true;
  return hasObject && agreesWithSubject(words, index);
}

/** True when `words[index]` is a finite verb and cannot be the last noun of a compound. */
export function isUnambiguousVerb(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  const isPossibleNoun = listBaseForms(word).some((base) => AMBIGUOUS_VERBS.has(base));
  return isFiniteVerb(words, index) && (!isPossibleNoun || isObjectStart(words[index + 1] ?? ""));
}

/** True for a verb that the word before it announces, as in "can impose" and "by using". */
export function isDependentVerb(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  const previousWord = findPreviousNonAdverb(words, index) ?? "";
  if (index === words.length - 1) return false;
  if (AUXILIARIES.has(previousWord) && !/^(?:be|ha)/.test(previousWord)) return true;
  if (/^(?:we|you|they|he|she|it|who|which)$/i.test(previousWord)) return true;
  if (word.endsWith("ing")) return isCommonVerb(word) || previousWord === "by";
  if (previousWord === "to") return isVerbBase(word);
  return /^(?:and|that)$/.test(previousWord) && isCommonVerb(word);
}

/** True when `words[index]` is inflected as a verb would be after the word before it. */
export function agreesWithSubject(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  const previousWord = findPreviousNonAdverb(words, index);
  if (previousWord === undefined || index === words.length - 1) return false;
  if (!/^[a-z]+$/.test(word) || isFunctionWord(word) || isAdverb(word)) return false;
  if (isFunctionWord(previousWord) || isParticiple(previousWord)) return false;
  if (/^(?:of|that|which|who)$/.test(words[index + 1] ?? "")) return false;
  if (isPluralNoun(previousWord)) return !isPluralNoun(word) && !word.endsWith("ing");
  // After a singular, a word in -s is the subject's own plural noun when a verb can follow it.
  const hasObject = isObjectStart(words[index + 1] ?? "");
  return isPluralNoun(word) && (hasObject || !agreesWithSubject(words, index + 1));
}

/** True for "controls" in "Price controls are…" and in "Price controls prevent…". */
function isBeforeMainVerb(words: readonly string[], index: number): boolean {
  const word = words[index] ?? "";
  const nextWord = words.slice(index + 1).find((candidate) => !isAdverb(candidate)) ?? "";
  if (isAuxiliary(nextWord)) return true;
  return isOnlyVerb(nextWord) && !isParticiple(nextWord) && !isOnlyVerb(word);
}

function findPreviousNonAdverb(words: readonly string[], index: number): string | undefined {
  return words.slice(0, index).findLast((word) => !isAdverb(word));
}

function isObjectStart(word: string): boolean {
  return ARTICLES.has(word) || OBJECT_STARTS.has(word);
}

export function isAuxiliary(word: string): boolean {
  return COPULAS.has(word) || (AUXILIARIES.has(word) && !/^(?:be|been|being|having)$/.test(word));
}

/** True for any form of a verb that is seldom a noun. */
export function isOnlyVerb(inflectedWord: string): boolean {
  return listBaseForms(inflectedWord).some((base) => UNAMBIGUOUS_VERBS.has(base));
}

export function isCommonVerb(inflectedWord: string): boolean {
  return listBaseForms(inflectedWord).some(isVerbBase);
}

function listBaseForms(inflectedWord: string): string[] {
  return [
    inflectedWord,
    inflectedWord.replace(/[sd]$/, ""),
    inflectedWord.replace(/(?:es|ed|ing)$/, ""),
    inflectedWord.replace(/ing$/, "e"),
    inflectedWord.replace(/ie[sd]$/, "y"),
    inflectedWord.replace(/(.)\1(?:ed|ing)$/, "$1"),
  ];
}

function isVerbBase(word: string): boolean {
  if (UNAMBIGUOUS_VERBS.has(word) || AMBIGUOUS_VERBS.has(word)) return true;
  return /^[a-z]{3,}(?:ize|yze|yse|ify|ulate|itate|erate)$/.test(word);
}

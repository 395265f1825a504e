import { createWordSet, isFunctionWord } from "../englishWords";
import { splitWords } from "./nounPhrase";
import { isAdverb } from "./verbs";

/** Common adjectives that no suffix marks. */
const ADJECTIVES = createWordSet(`
  able bad best better big clear common correct different difficult easy empty essential false fast
  free full good great hard high important large likely long low necessary new old possible rare
  ready same short simple slow small strong sure true unknown weak wrong`);
const ADJECTIVE_SUFFIX = /^[a-z]{3,}(?:[ai]ble|ical|ional|[^t]ial|ous|ive|ful|less)$/;
const DEGREE_ADVERBS = createWordSet(`
  almost especially extremely fairly less more much not quite rather really relatively so too very`);

export function isAdjective(word: string): boolean {
  return ADJECTIVES.has(word) || ADJECTIVE_SUFFIX.test(word);
}

/**
 * True when the `complement` of "is" only rates its subject, as "very low" and "rare in winter" do.
 * "Very large molecules" and "responsible for balance" say what the subject is or does.
 */
export function isEvaluation(complement: string): boolean {
  const words = splitWords(complement.replace(/[;.:—].*/, ""));
  const headIndex = words.findIndex((word) => !isAdverb(word) && !DEGREE_ADVERBS.has(word));
  const [head = "", nextWord] = words.slice(headIndex);
  // "Large molecules", "large and complex molecules", "material that decays".
  const isNounPhrase =
    nextWord !== undefined && (!isFunctionWord(nextWord) || /^(?:and|or|of|that)$/.test(nextWord));
  if (isNounPhrase || isFunctionWord(head)) return false;
  const isGraded = words.slice(0, headIndex).some((word) => DEGREE_ADVERBS.has(word));
  return isGraded || (isAdjective(head) && head !== "responsible");
}

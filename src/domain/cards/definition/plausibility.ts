/** Checks that reject a match whose question would make no sense, so that a cloze is used. */
import { createWordSet, isFunctionWord } from "../englishWords";
import { isAdjective } from "./adjectives";
import { splitWords } from "./nounPhrase";
import type { Definition } from "./types";
import { isAdverb, isParticiple, isPastForm, isPastTense } from "./verbs";

/** Nouns that refer to the surrounding text when they stand alone or after "the". */
const DISCOURSE_NOUNS = createWordSet(`
  alternative answer difference example fact figure goal hint idea issue note point problem purpose
  question reason remember rest result table tip warning`);
const NUMBER_WORD = "(?:[Tt]wo|[Tt]hree|[Ff]our|[Ff]ive|[Ss]ix|[Ss]even|[Ee]ight|[Nn]ine|[Tt]en)";
/** "46 ships", "nearly 100 ships", "five", "an astounding 741 percent"; not "three-fifths rule". */
const QUANTITY = new RegExp(
  `^(?:\\w+ly )?(?:[$£€]|[\\d.,]+ |${NUMBER_WORD}(?: [a-z]+s\\b|$))|\\d (?:percent|[mb]illion)`,
);
/** "The second" and "the earliest" leave out their noun. */
const ELLIPTICAL_PHRASE =
  /^(?:first|second|third|last|former|latter|same|best|\w{3,}iest|various)$/;
const FRAGMENTS: readonly RegExp[] = [
  // Ends in a word that no term ends in.
  / (?:and|or|of|to|alone)$|n['’]t$/,
  // Holds part of a clause, or the number of an exercise.
  /\b(?:we|you)\b|\d\. /,
  // Leaves a parenthesis open.
  /\([^)]*$/,
];

/** "Jane Doe" and "Jan van Doe"; not "the Stamp Act". */
const FULL_NAME = /^(?![Tt]he ).*\p{Lu}\S+ (?:van |von |de )?\p{Lu}\p{Ll}+$/u;
const OCCUPATION =
  "(?:[a-z]+(?:ist|ician|pher)|writer|poet|leader|member|king|queen|governor|president)";
/** "The physician Galen". */
const TITLED_NAME = new RegExp(`\\b${OCCUPATION} [A-Z]`);
const PERSON_DESCRIPTION = new RegExp(
  `^(?:an?|the) (?:(?!that |wh|of )[\\w-]+ ){0,4}(?:${OCCUPATION}|who)\\b`,
);
const LIFE_DATES = /^ \((?:c\. )?\d{4}[–-]\d{4}/;

const YEAR_OR_PRICE = /\b(?:1\d|20)\d\ds?\b|[$£€]\d/;
/** "I" is a pronoun after a comma or a function word, and a numeral in "meiosis I". */
const FIRST_PERSON = /(?:^|, |\b(?:[Aa]nd|[Bb]ut|that|[Aa]s|[Ii]f|[Ww]hen) )I\b|\b[Mm]y /;
/** "He or she" stands for anybody. */
const CHARACTER_PRONOUN = /\b(?:he(?! or )|(?<! or )she) /;
/** A guess, a duty, a denial or a change: "would rise", "has to end", "is not", "has grown". */
const CONTINGENT_PREDICATE =
  /^(?:\w+ly )?(?:(?:could|may|might|must|shall|should|will|would|cannot)\b|\w+ (?:not|never) |ha(?:s|ve) (?:\w+ly |also )*(?:to|been|\w+ed) )/;
/** Laws and doctrines are defined by what they did, as in "The Stamp Act taxed paper." */
const LAW_OR_DOCTRINE =
  /\b(?:Acts?|Amendment|Code|Compromise|Doctrine|Edict|Laws?|Plan|Treaty)\b|[a-z]ism$/;

/** False for a quantity, a person, a fragment, and a phrase such as "the result" or "Table 5". */
export function isPlausibleDefinition(text: string, definition: Definition): boolean {
  const { term, meaning } = definition;
  const bareTerm = term.toLowerCase().replace(/^the | [\d.]+$/g, "");
  return !(
    DISCOURSE_NOUNS.has(bareTerm) ||
    ELLIPTICAL_PHRASE.test(bareTerm) ||
    QUANTITY.test(term) ||
    FRAGMENTS.some((pattern) => pattern.test(term)) ||
    isPerson(text, definition) ||
    /^(?:and|but|or) |^not\.?$/.test(meaning)
  );
}

function isPerson(text: string, { term, meaning }: Definition): boolean {
  if (TITLED_NAME.test(term)) return true;
  const textAfter = text.slice(text.indexOf(term) + term.length);
  return FULL_NAME.test(term) && (PERSON_DESCRIPTION.test(meaning) || LIFE_DATES.test(textAfter));
}

/** True for a single word that describes, as "false" in "…if the condition is false". */
export function isBareModifier(term: string): boolean {
  const words = splitWords(term).filter((word) => !isAdverb(word));
  const [word = ""] = words;
  return words.length === 1 && (isAdjective(word) || isParticiple(word));
}

/**
 * Stricter checks for a term that no word announces: false for a name, for a phrase that holds a
 * past verb ("the room rang"), and for any term of a first-person story.
 */
export function isPlausibleImplicitTerm(text: string, { term }: Definition): boolean {
  const words = splitWords(term.replace(/\([^()]*\)/g, ""));
  const isBeforeNoun = (index: number): boolean =>
    words.slice(index + 1, index + 2).some((word) => !isFunctionWord(word));
  const hasPastVerb = words.some(
    (word, index) => index > 0 && isPastForm(word) && !isBeforeNoun(index),
  );
  const isName = FULL_NAME.test(term) && !/^an? /i.test(term) && !LAW_OR_DOCTRINE.test(term);
  return !hasPastVerb && !isName && !FIRST_PERSON.test(text);
}

/** True when `text` says what always holds of the term, and does not report an event. */
export function isGeneralStatement(text: string, { term, verb, meaning }: Definition): boolean {
  if (LAW_OR_DOCTRINE.test(term)) return true;
  // "If the door opens, the alarm rings" is about one alarm.
  const isParticularCase = /^(?:If|When) /.test(text) && term.startsWith("the ");
  const textWithoutCitations = text.replace(/\([^()]*\)/g, "");
  return !(
    isParticularCase ||
    isPastTense(verb ?? "") ||
    CONTINGENT_PREDICATE.test(meaning) ||
    YEAR_OR_PRICE.test(textWithoutCitations) ||
    CHARACTER_PRONOUN.test(text)
  );
}

import { ARTICLES, AUXILIARIES, isPluralNoun, PREPOSITIONS } from "../englishWords";
import type { CardContent } from "../types";
import { findDefinition } from "./findDefinition";
import { splitWords, stripQuotes } from "./nounPhrase";
import type { Definition } from "./types";
import { isPastTense } from "./verbs";

/** About 250 words. Longer text is a passage, and the patterns take quadratic time on it. */
const MAX_DEFINITION_LENGTH = 1_500;
const LIST_MARKER = /^(?:[•*–-]|\d{1,2}[.)]) /;
/** Latin plurals, "ethics", and two nouns joined by "and". */
const POSSIBLE_PLURAL = /[ais]$| and /;

/** "DNA", "T cell", "Ohm’s", "Keynesian". */
const NAME_SPELLING = /.[A-Z\d]|^.(?:-|$)|['’]s?$|(?:ian|ean|can|ese|ish)$/;
/** Head nouns of a meaning that show its term to be a proper name. */
const NAMED_ENTITY_NOUN =
  /^(?:\S+ ){0,4}?(?:capital of|city|country|continent|island|river|planet|religion|language|god|goddess|king|queen|president|author)\b/;

/** Returns "What is ⟨term⟩?" for English `text`, or null when it defines no term. */
export function createDefinitionQuestion(text: string): CardContent | null {
  if (text.length > MAX_DEFINITION_LENGTH) return null;
  // A comma inside a closing quotation mark belongs to the sentence.
  const plainText = text.replace(LIST_MARKER, "").replace(/,([”"]) /g, "$1, ");
  const definition = findDefinition(plainText);
  if (definition === null) return null;

  const term = stripQuotes(definition.term).replace(/[.,]$/, "");
  const copula = chooseCopula(term, definition);
  const hasSentenceCapital =
    stripQuotes(plainText).startsWith(term) && !isProperName(term, copula, definition.meaning);
  const displayedTerm = hasSentenceCapital ? term.charAt(0).toLowerCase() + term.slice(1) : term;
  const qualifier = definition.qualifier === undefined ? "" : ` (${definition.qualifier})`;
  const question = `What ${copula} ${displayedTerm}${qualifier}?`;

  const pronoun = copula === "are" || copula === "were" ? "They " : "It ";
  const answer = formatSentence((definition.isPredicate ? pronoun : "") + definition.meaning);
  return containsWords(question, answer) ? null : { question, answer };
}

/** Ignores case and punctuation. A `phrase` without words is in every `text`. */
function containsWords(text: string, phrase: string): boolean {
  const normalizeWords = (value: string): string =>
    ` ${value} `.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, " ");
  return normalizeWords(text).includes(normalizeWords(phrase));
}

function chooseCopula(term: string, { verb = "", isPredicate }: Definition): string {
  const isPast = isPastTense(verb);
  const singular = isPast ? "was" : "is";
  const plural = isPast ? "were" : "are";
  const words = splitWords(term);
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  const hasPluralHead = isPluralNoun(
    words.at(prepositionIndex > 0 ? prepositionIndex - 1 : -1) ?? "",
  );
  if (verb === singular) return singular;
  // "Tools and buildings are known as capital" names a plural with a singular.
  if (verb === plural) return hasPluralHead || POSSIBLE_PLURAL.test(term) ? plural : singular;
  if (isPredicate && !isPast && !AUXILIARIES.has(verb))
    return /[^s]s$/.test(verb) ? singular : plural;
  return hasPluralHead ? plural : singular;
}

/** Decides whether the capital that starts a sentence also belongs to `term`. */
function isProperName(term: string, copula: string, meaning: string): boolean {
  const [firstWord = "", ...otherWords] = splitWords(term);
  if (ARTICLES.has(firstWord.toLowerCase())) return false;
  return (
    NAME_SPELLING.test(firstWord) ||
    otherWords.some((word) => /^[A-Z][a-z]/.test(word)) ||
    copula === "was" ||
    meaning.includes(firstWord) ||
    NAMED_ENTITY_NOUN.test(meaning)
  );
}

function formatSentence(phrase: string): string {
  // "pH" and "mRNA" keep their case.
  const text = phrase
    .trim()
    .replace(/[,;:]$/, "")
    .replace(/^[a-z](?=[a-z]*\b)/, (initial) => initial.toUpperCase());
  return /[.!?][”"’)]?$|\. \([^()]*\)$/.test(text) ? text : `${text}.`;
}

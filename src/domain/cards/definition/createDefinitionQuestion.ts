import { ARTICLES, isPluralNoun, PREPOSITIONS } from "../englishWords";
import type { CardContent } from "../types";
import {
  findComplementTerm,
  findExplainedTerm,
  findGlossaryEntry,
  findNamingPhrase,
  findPassiveNaming,
} from "./namedDefinition";
import { splitWords, stripQuotes } from "./nounPhrase";
import { findSubjectDefinition } from "./subjectDefinition";
import type { Definition } from "./types";

const SENTENCE_BREAK = /(?<=[a-z)”]{2}[.!?]) (?=[A-Z“])|; /g;
const LIST_MARKER = /^(?:[•*–-]|\d{1,2}[.)]) /;

/** Head nouns of a meaning that show its term to be a proper name. */
const NAMED_ENTITY_NOUN =
  /^(?:\S+ ){0,4}?(?:capital (?:of|city)|city|country|continent|island|river|planet|religion|language|god|goddess|king|queen|president|author)\b/;

/** Returns "What is ⟨term⟩?" for English `text`, or null when it defines no term. */
export function createDefinitionQuestion(text: string): CardContent | null {
  const plainText = text.replace(LIST_MARKER, "");
  const definition = findDefinition(plainText);
  if (definition === null || !/[\p{L}\p{N}]/u.test(definition.meaning)) return null;

  const term = stripQuotes(definition.term).replace(/[.,]$/, "");
  const startsSentence = stripQuotes(plainText).startsWith(term);
  const displayedTerm =
    startsSentence && !isProperName(term, definition) ? lowerInitial(term) : term;
  const qualifier = definition.qualifier === undefined ? "" : ` (${definition.qualifier})`;
  const question = `What ${chooseCopula(term, definition.copula)} ${displayedTerm}${qualifier}?`;
  const answer = formatAnswer(definition.meaning);
  const revealsAnswer = question.toLowerCase().includes(answer.slice(0, -1).toLowerCase());
  return revealsAnswer ? null : { question, answer };
}

/** Tries the sentence patterns from the most reliable to the least. */
function findDefinition(text: string): Definition | null {
  const subjectDefinition = findSubjectDefinition(text);
  const equation = subjectDefinition?.isEquation ? subjectDefinition : null;
  const [firstSentence = text] = text.split(SENTENCE_BREAK, 1);
  return (
    findGlossaryEntry(text) ??
    (equation && !findPassiveNaming(firstSentence) ? equation : null) ??
    findPassiveNaming(text) ??
    findNamingPhrase(text) ??
    subjectDefinition ??
    findComplementTerm(text) ??
    findLaterEquation(text) ??
    findExplainedTerm(text)
  );
}

function findLaterEquation(text: string): Definition | null {
  for (const match of text.matchAll(SENTENCE_BREAK)) {
    const definition = findSubjectDefinition(text.slice(match.index + match[0].length));
    if (definition?.isEquation) return definition;
  }
  return null;
}

function chooseCopula(term: string, sentenceCopula: string | undefined): string {
  if (sentenceCopula === "is") return "is";
  const words = splitWords(term);
  const prepositionIndex = words.findIndex((word) => PREPOSITIONS.has(word));
  const headNoun = words.at(prepositionIndex > 0 ? prepositionIndex - 1 : -1) ?? "";
  // "These countries were called the third world" names a plural with a singular.
  const isSingular = ARTICLES.has(words[0] ?? "") && !isPluralNoun(headNoun);
  if (sentenceCopula === "are") return isSingular ? "is" : "are";
  if (sentenceCopula === "were") return isSingular ? "was" : "were";
  if (sentenceCopula === "was")
    return isPluralNoun(headNoun) && /^the /i.test(term) ? "were" : "was";
  return isPluralNoun(headNoun) ? "are" : "is";
}

/** Decides whether the capital that starts a sentence also belongs to `term`. */
function isProperName(term: string, { copula, meaning }: Definition): boolean {
  const [firstWord = "", secondWord = ""] = splitWords(term);
  if (ARTICLES.has(firstWord.toLowerCase())) return false;
  return (
    /.[A-Z\d]|^.(?:-|$)|['’]s?$|(?:ian|ean|can|ese|ish)$/.test(firstWord) ||
    (/^(?:[A-Z][a-z]|of$)/.test(secondWord) && /[A-Z]/.test(term.slice(1))) ||
    copula === "was" ||
    meaning.includes(firstWord) ||
    NAMED_ENTITY_NOUN.test(meaning)
  );
}

function lowerInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function formatAnswer(meaning: string): string {
  const text = meaning.trim().replace(/[,;:]$/, "");
  // "pH" and "mRNA" keep their case.
  const capitalized = /^[a-z]+\b(?![A-Z])/.test(text)
    ? text.charAt(0).toUpperCase() + text.slice(1)
    : text;
  return /[.!?][”"’)]?$/.test(capitalized) ? capitalized : `${capitalized}.`;
}

import { AUXILIARIES } from "../englishWords";
import {
  findApposition,
  findComplementTerm,
  findLooselyExplainedTerm,
  findOpeningTerm,
  findTrailingSynonym,
} from "./embeddedDefinition";
import { findGlossaryEntry } from "./glossaryEntry";
import { findNamingPhrase, findPassiveNaming } from "./namedDefinition";
import { findSubjectDefinition, guessSubjectDefinition } from "./subjectDefinition";
import type { Definition } from "./types";

const SENTENCE_BREAK = /(?<=[a-z)”]{2}[.!?]) (?=[A-Z“])|; /g;
const MEANS_PREPOSITION = / (?:through|via|by|(?:means|form|process) of) $/;

/** Tries the sentence patterns from the most reliable to the least. */
export function findDefinition(text: string): Definition | null {
  const subject = findSubjectDefinition(text);
  const [firstSentence = text] = text.split(SENTENCE_BREAK, 1);
  const isPlainEquation = subject?.verbKind === "equating" && !findPassiveNaming(firstSentence);
  const weakDefinition = findOpeningTerm(text) ?? subject;
  return (
    findGlossaryEntry(text) ??
    (isPlainEquation ? subject : null) ??
    findPassiveNaming(text) ??
    findNamingPhrase(text) ??
    (subject?.verbKind === "describing" ? subject : null) ??
    (weakDefinition && preferExplainedTerm(weakDefinition)) ??
    findComplementTerm(text) ??
    findLaterDefinition(text) ??
    findExplainedTerm(text) ??
    guessSubjectDefinition(text)
  );
}

/**
 * Returns the term that an apposition explains, as in "Loudness is measured in decibels, a unit…",
 * unless `fallback` is the subject of an active main verb and that term is not a means.
 */
function preferExplainedTerm(fallback: Definition): Definition {
  const { meaning, verb = "", isPredicate } = fallback;
  const explained = findExplainedTerm(meaning);
  if (!explained || explained.isPredicate) return fallback;
  const isMeans = MEANS_PREPOSITION.test(meaning.slice(0, meaning.indexOf(explained.term)));
  return !isPredicate || AUXILIARIES.has(verb) || isMeans ? explained : fallback;
}

function findExplainedTerm(text: string): Definition | null {
  return findTrailingSynonym(text) ?? findApposition(text) ?? findLooselyExplainedTerm(text);
}

function findLaterDefinition(text: string): Definition | null {
  for (const match of text.matchAll(SENTENCE_BREAK)) {
    const definition = findSubjectDefinition(text.slice(match.index + match[0].length));
    if (definition && definition.verbKind !== "other") return definition;
  }
  return null;
}

import {
  findApposition,
  findComplementTerm,
  findLooselyExplainedTerm,
  findOpeningTerm,
} from "./embeddedDefinition";
import { findGlossaryEntry } from "./glossaryEntry";
import { findAlternativeName, findNamingPhrase, findPassiveNaming } from "./namedDefinition";
import { findSubjectDefinition, guessSubjectDefinition } from "./subjectDefinition";
import type { Definition } from "./types";
import { isPastForm } from "./verbs";

const SENTENCE_BREAK = /(?<=[a-z)”]{2}[.!?]) (?=[A-Z“])|; /;
const CLAUSE_BREAK = new RegExp(
  `${SENTENCE_BREAK.source}|, (?:and|but|while|whereas) | (?=the term )`,
  "g",
);
const MODAL = /^(?:can|could|may|might|must|should|will|would) /;

/** Tries the sentence patterns from the most reliable to the least. */
export function findDefinition(text: string): Definition | null {
  const subject = findSubjectDefinition(text);
  const [firstSentence = text] = text.split(SENTENCE_BREAK, 1);
  const isPlainEquation = subject?.verbKind === "equating" && !findPassiveNaming(firstSentence);
  const fallback = findOpeningTerm(text) ?? subject;
  return (
    findGlossaryEntry(text) ??
    (isPlainEquation ? subject : null) ??
    findPassiveNaming(text) ??
    findNamingPhrase(text) ??
    (subject?.verbKind === "describing" ? subject : null) ??
    (fallback && preferExplainedTerm(text, fallback)) ??
    findComplementTerm(text) ??
    findLaterDefinition(text) ??
    findApposition(text) ??
    findAlternativeName(text) ??
    guessSubjectDefinition(text) ??
    findLooselyExplainedTerm(text)
  );
}

/**
 * Returns the term that the predicate explains, as in "Loudness is measured in decibels, a unit…",
 * or else `fallback`.
 */
function preferExplainedTerm(text: string, fallback: Definition): Definition {
  const predicateIndex = Math.max(0, text.indexOf(fallback.meaning));
  // A sentence about what its subject can do, or once did, seldom defines that subject.
  const isNarrative = MODAL.test(fallback.meaning) || isPastForm(fallback.verb ?? "");
  return (
    findApposition(text, predicateIndex) ??
    (isNarrative ? findLooselyExplainedTerm(text, predicateIndex) : null) ??
    fallback
  );
}

function findLaterDefinition(text: string): Definition | null {
  for (const match of text.matchAll(CLAUSE_BREAK)) {
    const definition = findSubjectDefinition(text.slice(match.index + match[0].length));
    if (definition && definition.verbKind !== "other") return definition;
  }
  return null;
}

import {
  findApposition,
  findComplementTerm,
  findLooselyExplainedTerm,
  findOpeningTerm,
} from "./embeddedDefinition";
import { findGlossaryEntry } from "./glossaryEntry";
import { findNamingPhrase, findPassiveNaming } from "./namedDefinition";
import { isGeneralStatement, isPlausibleDefinition, isPlausibleImplicitTerm } from "./plausibility";
import { findSubjectDefinition, guessSubjectDefinition } from "./subjectDefinition";
import type { Definition } from "./types";
import { isPastTense } from "./verbs";

const SENTENCE_BREAK = /(?<=[a-z)”]{2}[.!?]) (?=[A-Z“])|; /g;
const MODAL = /^(?:can|could|may|might|must|should|will|would) /;

/** Returns the term that `text` defines, or null when no pattern finds a plausible one. */
export function findDefinition(text: string): Definition | null {
  const glossaryEntry = findGlossaryEntry(text);
  if (glossaryEntry) return glossaryEntry;
  const definition = findExplicitDefinition(text) ?? findImplicitDefinition(text);
  return definition && isPlausibleDefinition(text, definition) ? definition : null;
}

/** Finds a term that a word such as "is", "called" or "measures" announces. */
function findExplicitDefinition(text: string): Definition | null {
  const subject = findSubjectDefinition(text);
  const [firstSentence = text] = text.split(SENTENCE_BREAK, 1);
  if (subject?.verbKind === "equating" && !findPassiveNaming(firstSentence)) return subject;
  return (
    findPassiveNaming(text) ??
    findNamingPhrase(text) ??
    (subject?.verbKind === "describing" ? subject : null)
  );
}

/** Finds a term that only its position in the sentence marks. */
function findImplicitDefinition(text: string): Definition | null {
  const definition = findByPosition(text);
  return definition && isPlausibleImplicitTerm(text, definition) ? definition : null;
}

/** Tries the most reliable position first. */
function findByPosition(text: string): Definition | null {
  const topic = findOpeningTerm(text) ?? findSubjectDefinition(text);
  if (topic) return findTermInPredicate(text, topic) ?? keepIfGeneral(text, topic);
  return (
    findComplementTerm(text) ??
    findLaterDefinition(text) ??
    findApposition(text) ??
    keepIfGeneral(text, guessSubjectDefinition(text)) ??
    findLooselyExplainedTerm(text)
  );
}

function keepIfGeneral(text: string, definition: Definition | null): Definition | null {
  return definition && isGeneralStatement(text, definition) ? definition : null;
}

/** Finds "decibels" in "Loudness is measured in decibels, a unit of…", whose `topic` is loudness. */
function findTermInPredicate(text: string, topic: Definition): Definition | null {
  const predicateIndex = Math.max(0, text.indexOf(topic.meaning));
  // A sentence about what its subject can do, or once did, seldom defines that subject.
  const isNarrative = MODAL.test(topic.meaning) || isPastTense(topic.verb ?? "");
  return (
    findApposition(text, predicateIndex) ??
    (isNarrative ? findLooselyExplainedTerm(text, predicateIndex) : null)
  );
}

/** Finds a definition after the first sentence of a longer highlight. */
function findLaterDefinition(text: string): Definition | null {
  for (const match of text.matchAll(SENTENCE_BREAK)) {
    const definition = findSubjectDefinition(text.slice(match.index + match[0].length));
    if (definition && definition.verbKind !== "other") return definition;
  }
  return null;
}

import { findApposition, findComplementTerm, findOpeningTerm } from "./embeddedDefinition";
import { findGlossaryEntry } from "./glossaryEntry";
import { findNamingPhrase, findPassiveNaming } from "./namedDefinition";
import { findSubjectDefinition, guessSubjectDefinition } from "./subjectDefinition";
import type { Definition } from "./types";

const SENTENCE_BREAK = /(?<=[a-z)”]{2}[.!?]) (?=[A-Z“])|; /g;

/** Tries the sentence patterns from the most reliable to the least. */
export function findDefinition(text: string): Definition | null {
  const subject = findSubjectDefinition(text);
  const [firstSentence = text] = text.split(SENTENCE_BREAK, 1);
  const isPlainEquation = subject?.verbKind === "equating" && !findPassiveNaming(firstSentence);
  return (
    findGlossaryEntry(text) ??
    (isPlainEquation ? subject : null) ??
    findPassiveNaming(text) ??
    findNamingPhrase(text) ??
    (subject?.verbKind === "describing" ? subject : null) ??
    findOpeningTerm(text) ??
    subject ??
    findComplementTerm(text) ??
    findLaterDefinition(text) ??
    findApposition(text) ??
    guessSubjectDefinition(text)
  );
}

function findLaterDefinition(text: string): Definition | null {
  for (const match of text.matchAll(SENTENCE_BREAK)) {
    const definition = findSubjectDefinition(text.slice(match.index + match[0].length));
    if (definition && definition.verbKind !== "other") return definition;
  }
  return null;
}

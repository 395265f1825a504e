import { isAbbreviation, isClassifyingPhrase, isTerm, stripQuotes } from "./nounPhrase";
import type { Definition } from "./types";

type QualifiedTerm = Pick<Definition, "term" | "qualifier">;

/** In "cells called guard cells" only the name is the term. */
const NAMED_SUBJECT = /^[^(]* (?:called|termed|named|known as|referred to as) /;
const TERM_LABEL = /^the (?:term|word|phrase|expression|(?:concept|idea|notion) of) (?=\S)/i;
const TRAILING_REMARK = / (?:by definition|such as .+)$/;
/** "An element’s" in "an element’s mass number", and "our" in "our body clock". */
const POSSESSOR = /^(?:(an? [a-z][a-z -]*)['’]s|our|your|one['’]s) (.+)$/i;
const TRAILING_QUALIFIER = /^(.+?) ((?:of (?:an?|any|your)|(?:in|for) (?:an?|the)|or) .+)$/;
/** "Skeletal or striated muscle" is one term. */
const ALTERNATIVE_ADJECTIVES = /^\S+(?:al|ic|ive|ous|ary) or \S+ \S/;

/** Returns the term that `subject` names, or null when it names none. */
export function readSubjectTerm(subject: string): QualifiedTerm | null {
  if (NAMED_SUBJECT.test(subject)) return null;
  const phrase = stripQuotes(subject.replace(TERM_LABEL, "").replace(TRAILING_REMARK, ""));
  const qualifiedTerm = splitQualifier(phrase);
  return isTerm(qualifiedTerm.term) ? qualifiedTerm : null;
}

/** Separates "the pH" from "of a solution", and a term from its abbreviation or synonym. */
function splitQualifier(phrase: string): QualifiedTerm {
  const [, head, parenthesis] = /^(.+?) \(([^()]*)\)$/.exec(phrase) ?? [];
  if (head !== undefined && parenthesis !== undefined) {
    // Any other parenthesis may be an etymology or a gloss, which would reveal the meaning.
    const { term, qualifier } = splitQualifier(head);
    return { term, qualifier: isAbbreviation(parenthesis) ? parenthesis : qualifier };
  }

  const [, possessor, possessedTerm] = POSSESSOR.exec(phrase) ?? [];
  if (possessedTerm !== undefined) {
    return possessor === undefined
      ? { term: possessedTerm }
      : { term: `the ${possessedTerm}`, qualifier: `of ${possessor.toLowerCase()}` };
  }

  const [, term, qualifier] = TRAILING_QUALIFIER.exec(phrase) ?? [];
  const isDivisible =
    isTerm(phrase.replace(/ of (?:any|your) /, " of a ")) &&
    !isClassifyingPhrase(phrase) &&
    !ALTERNATIVE_ADJECTIVES.test(phrase);
  return term !== undefined && isDivisible
    ? { term: term.replace(/ \([^()]*\)$/, ""), qualifier }
    : { term: phrase };
}

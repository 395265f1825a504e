import { joinMeaning } from "./namedDefinition";
import { isClassifyingPhrase, isTerm, readLeadingTerm, readTrailingTerm } from "./nounPhrase";
import type { Definition } from "./types";

const COPULA = / (is|are|was|were) (its |their |that of )?/g;
const EXPLANATION_START = /^(?: \([^()]*\))?(?:, (?:\w+ )?(?:which|where\w*|an?|the|or)\b|:| ?—)/;
const SENTENCE_END = /^(?: \([^()]*\))?\.?$/;
const APPOSITION =
  /(?: \([^()]*\))?(?:, | ?— ?)(?:which (?:is|are|means|refers to) |(?:or|that is,|meaning|defined as) |(?=an? |the ))/g;
const INTRODUCTION_START =
  /^(?:In|On|At|By|For|With|As|When|If|After|Before|During|Although|While|Because|Since) /;
const OPENING_PHRASE = /^(?:In|With|During|Under|Through) ([^,]+), (.+)$/;

/** Opening phrases that set a place, a time or a point of view, and name no term. */
const SETTING =
  /^(?:the |(?:an? )?[A-Z\d])|\b(?:addition|contrast|comparison|general|fact|short|brief|summary|essence|practice|reality|particular|turn|time|terms|words|years|cases?|sense|way|nutshell|\w+(?:ology|ics|istry))$/;

/** Finds a term after the copula, as in "Another kind of bond is the ionic bond, in which…". */
export function findComplementTerm(text: string): Definition | null {
  for (const match of text.matchAll(COPULA)) {
    const [copulaPhrase, verb, possessive] = match;
    const subject = text.slice(0, match.index);
    const rest = text.slice(match.index + copulaPhrase.length);
    const term = readLeadingTerm(rest);
    if (term === null) continue;
    const textAfter = rest.slice(term.length);
    const hasDeterminer = possessive !== undefined || /^(?:an?|the) /.test(term);
    const isDescribed =
      isClassifyingPhrase(subject) || (hasDeterminer && /^(?:The|An?) /.test(subject));
    if (EXPLANATION_START.test(textAfter) || (isDescribed && SENTENCE_END.test(textAfter))) {
      return { term, verb, meaning: joinMeaning(subject, textAfter) ?? text };
    }
  }
  return null;
}

/** Finds a term that an apposition explains, as in "This leads to inflation, a rise in prices." */
export function findApposition(text: string): Definition | null {
  for (const match of text.matchAll(APPOSITION)) {
    const clause = text.slice(0, match.index).split(", ").at(-1) ?? "";
    const term = INTRODUCTION_START.test(clause) ? null : readTrailingTerm(clause);
    if (term !== null) return { term, meaning: text.slice(match.index + match[0].length) };
  }
  return null;
}

/** Finds a term in the opening phrase, as in "In a command economy, the government decides…". */
export function findOpeningTerm(text: string): Definition | null {
  const [, term, meaning] = OPENING_PHRASE.exec(text) ?? [];
  if (term === undefined || meaning === undefined) return null;
  return isTerm(term) && !SETTING.test(term) ? { term, meaning } : null;
}

import { joinMeaning } from "./namedDefinition";
import {
  isClassifyingPhrase,
  isTerm,
  readLeadingTerm,
  readTrailingTerm,
  splitWords,
} from "./nounPhrase";
import type { Definition } from "./types";

const COPULA =
  /[ —](is|are|was|were) (?:considered )?(its |their |that of |the (?:concept|idea|notion) of )?/g;
const EXPLANATION_START = /^(?: \([^()]*\))?(?:, (?:\w+ )?(?:which|where\w*|an?|the|or)\b|:| ?—)/;
const SENTENCE_END = /^(?: \([^()]*\))?\.?$/;
const APPOSITION =
  /(?: \([^()]*\))?(?:, | ?— ?)(?:which (?:is|are|means|refers to) |(?:or|that is,|meaning|defined as) |(?=an? |the ))/g;
/** Less sure than an apposition: a colon may open a list, and a clause may be a passing remark. */
const LOOSE_EXPLANATION = /(?: \([^()]*\))?(?:: |, (?:where|in which|whereby) |, (?=which ))/g;
const LIST_ANNOUNCEMENT = /\b(?:two|three|four|five|six|several|following|follows)\b[^:]*: /;
/** In "the skull, the spine, and the ribs" the second item explains nothing. */
const LIST_REMAINDER = /^(?:(?:an?|the) [\w-]+(?: [\w-]+)?,? )+(?:and|or) (?:an?|the) /;
const TRAILING_SYNONYM = /^((?:[^,]|,(?! or ))+), or ([^,.]{1,40})\.?$/;
const INTRODUCTION_START =
  /^(?:(?:In|On|At|By|For|With|During) (?!.*\b(?:he|she|we|they) )|(?:As|When|If|After|Before|Although|While|Because|Since) )/;
const OPENING_PHRASE = /^(?:In|With|During|Under|Through) ([^,]+), (.+)$/;
const MAX_LIST_ITEM_WORD_COUNT = 3;

/** Opening phrases that set a place, a time or a point of view, and name no term. */
const SETTING =
  /^(?:the |order |(?:an? )?[A-Z\d])|\b(?:addition|contrast|comparison|general|fact|short|brief|summary|essence|practice|reality|particular|turn|time|terms|words|years|cases?|sense|way|nutshell|\w+(?:ology|ics|istry))$/;

/** Finds a term after the copula, as in "Another kind of bond is the ionic bond, in which…". */
export function findComplementTerm(text: string): Definition | null {
  for (const match of text.matchAll(COPULA)) {
    const [copulaPhrase, verb, leadIn] = match;
    const subject = text.slice(0, match.index);
    const rest = text.slice(match.index + copulaPhrase.length);
    const term = readLeadingTerm(rest);
    if (term === null) continue;
    const textAfter = rest.slice(term.length);
    const hasArticle = /^(?:an?|the) /.test(term);
    const isDescribed =
      isClassifyingPhrase(subject) ||
      leadIn !== undefined ||
      (hasArticle && /^(?:The|An?) /.test(subject));
    if (EXPLANATION_START.test(textAfter) || (isDescribed && SENTENCE_END.test(textAfter))) {
      return { term, verb, meaning: joinMeaning(subject, textAfter) ?? text };
    }
  }
  return null;
}

/** Finds a term that an apposition explains, as in "This leads to inflation, a rise in prices." */
export function findApposition(text: string): Definition | null {
  return findTermBefore(APPOSITION, text);
}

/** Finds a term that a colon or a relative clause explains, as in "He studied the engram: the…". */
export function findLooselyExplainedTerm(text: string): Definition | null {
  const definition = LIST_ANNOUNCEMENT.test(text) ? null : findTermBefore(LOOSE_EXPLANATION, text);
  if (!definition?.meaning.startsWith("which ")) return definition;
  return { ...definition, meaning: definition.meaning.slice("which ".length), isPredicate: true };
}

/** Finds a term that ends the sentence as a synonym, as in "…a loss of shape, or denaturation." */
export function findTrailingSynonym(text: string): Definition | null {
  const [, meaning, term] = TRAILING_SYNONYM.exec(text) ?? [];
  if (meaning === undefined || term === undefined || !isTerm(term)) return null;
  return endsWithListItem(meaning) ? null : { term, meaning };
}

/** After "heat, light" an "or" adds an alternative, not a synonym. */
function endsWithListItem(text: string): boolean {
  const items = text.split(", ");
  return items.length > 1 && splitWords(items.at(-1) ?? "").length <= MAX_LIST_ITEM_WORD_COUNT;
}

function findTermBefore(link: RegExp, text: string): Definition | null {
  for (const match of text.matchAll(link)) {
    const clause = text.slice(0, match.index).split(", ").at(-1) ?? "";
    const term = INTRODUCTION_START.test(clause) ? null : readTrailingTerm(clause);
    const meaning = text.slice(match.index + match[0].length);
    const isLastListItem =
      match[0].endsWith(" or ") && endsWithListItem(text.slice(0, match.index));
    if (term !== null && !isLastListItem && !LIST_REMAINDER.test(meaning)) return { term, meaning };
  }
  return null;
}

/** Finds a term in the opening phrase, as in "In a command economy, the government decides…". */
export function findOpeningTerm(text: string): Definition | null {
  const [, term, meaning] = OPENING_PHRASE.exec(text) ?? [];
  if (term === undefined || meaning === undefined) return null;
  return isTerm(term) && !SETTING.test(term) ? { term, meaning } : null;
}

import { APPOSITION_LINK, LOOSE_LINK, readExplanation } from "./explanation";
import { joinMeaning } from "./namedDefinition";
import {
  isAbbreviation,
  isDescription,
  isShortTerm,
  isTerm,
  readLeadingTerm,
  readTrailingTerm,
  splitWords,
} from "./nounPhrase";
import { isBareModifier } from "./plausibility";
import type { Definition } from "./types";
import { ADVERBS, isOnlyVerb } from "./verbs";

/** Captures the copula, if any, and a lead-in such as "its" that announces a term. */
const EQUATING_VERB = new RegExp(
  `[ —](?:(is|are|was|were) ${ADVERBS}(?:considered |(?:described|defined|classified|characterized) as )?` +
    `|${ADVERBS}(?:(?:form|constitute|compose)s?|makes? up) (?=an? |the |its ))` +
    "(its |their |that of |the (?:concept|idea|notion) of )?",
  "g",
);
/** What may follow a term that ends its clause. */
const TERM_END = /^(?: \([^()]*\))?(?:\.?$|,? because |, [a-z]+ed |, (?:\w+ )?which )/;

const APPOSITION = new RegExp(APPOSITION_LINK, "g");
const LOOSE_EXPLANATION = new RegExp(LOOSE_LINK, "g");
/** A parenthesis that restates a term in three or more words, as in "dyspnea (shortness of breath)". */
const GLOSS =
  / \((?!(?:unless|because|if|when|with|in|as|or|and|\w+ly) )((?:[a-z][\w’-]*,? ){2,}[\w-]+)\)/;
/** In "the skull, the spine, and the ribs" the second item explains nothing. */
const LIST_REMAINDER =
  /^(?:an?|the) [\w-]+(?: [\w-]+)?(?:, (?:[\w-]+ ?){1,3})*(?:, (?:and|or)| (?:and|or) (?:an?|the)) /;
/** Captures the text before ", or " and the short phrase after it. */
const SYNONYM = /^((?:[^,]|,(?! or ))+), or ([^,.]{1,40})(?:\.?$|, )/;
/** In "In winter, the lake freezes" the comma opens the main clause, not an apposition. */
const INTRODUCTION_START =
  /^(?:for (?:example|instance)$|(?:In|On|At|By|For|From|To|With|During|According|Following|Despite) (?!.*\b(?:he|she|we|they) )|(?:As|When|If|After|Before|Although|While|Because|Since) )/;
/** "…was proposed by Alfred Wegener" ends with a person, not with a term. */
const AGENT_NAME = / by (?:[A-Z]\S* )*[A-Z][a-z]\S*$/;
/** Captures the noun phrase and the main clause of "In a tribe, elders rule", comma or not. */
const OPENING_PHRASE =
  /^(?:In|With|During|Under|Through) ((?:an? )?[\w-]+(?: [\w-]+)?(?<! of| to| with| for| from| on)(?= (?:an?|the) )|[^,]+(?=,)),? (.+)$/;
const MAX_LIST_ITEM_WORD_COUNT = 3;

/** Opening phrases that name no term. */
const SETTING_PHRASES: readonly RegExp[] = [
  // A place or a time: "In the north", "In Rome", "In 1905".
  /^(?:the |(?:an? )?[A-Z\d])/,
  // A subject: "In geology".
  /(?:ology|ics|istry)$/,
  // An idiom of one word, or one that ends in a noun: "In theory", "In most cases".
  /^(?:order |(?:effect|theory|principle|sum|conclusion|response|return|part)(?:$| to ))/,
  /\b(?:addition|contrast|comparison|general|fact|short|brief|summary|essence|practice|reality|particular|turn|time|terms|words|years|cases?|sense|way|nutshell)(?:$| to | with )/,
];

/** Finds a term after the verb, as in "Another kind of bond is the ionic bond, in which…". */
export function findComplementTerm(text: string): Definition | null {
  for (const match of text.matchAll(EQUATING_VERB)) {
    const [verbPhrase, verb, leadIn] = match;
    const subject = text.slice(0, match.index);
    const rest = text.slice(match.index + verbPhrase.length);
    const term = readLeadingTerm(rest);
    if (term === null || /\b(?:which|who|(?<!, )that|there)$/i.test(subject)) continue;
    if (isBareModifier(term) && !verbPhrase.endsWith(" as ")) continue;
    const textAfter = rest.slice(term.length);
    // Two words, as in "The result is…", describe too little to be an answer.
    const isDescribed =
      leadIn !== undefined || (isDescription(subject) && splitWords(subject).length > 2);
    const isTermOfDescription = isDescribed && isShortTerm(term) && TERM_END.test(textAfter);
    if (isTermOfDescription || (verb !== undefined && readExplanation(textAfter))) {
      return { term, verb, ...(joinMeaning(subject, textAfter) ?? { meaning: text }) };
    }
  }
  return null;
}

/** True when `predicate` only names its subject, as in "…is the cell." and "…is the cell, a unit…". */
export function isTermComplement(predicate: string): boolean {
  const [match] = ` ${predicate}`.matchAll(EQUATING_VERB);
  if (match?.index !== 0) return false;
  const rest = predicate.slice(match[0].length - 1);
  const term = readLeadingTerm(rest);
  if (term === null || !isShortTerm(term) || term.includes(" of ")) return false;
  const textAfter = rest.slice(term.length);
  return TERM_END.test(textAfter) || readExplanation(textAfter) !== null;
}

/** Finds a term that an apposition explains, as in "This leads to inflation, a rise in prices." */
export function findApposition(text: string, startIndex = 0): Definition | null {
  return findSynonym(text, startIndex) ?? findTermBefore(APPOSITION, text, startIndex);
}

/** Finds a term that a colon, a clause or a parenthesis explains: "He studied the engram: the…". */
export function findLooselyExplainedTerm(text: string, startIndex = 0): Definition | null {
  return findTermBefore(LOOSE_EXPLANATION, text, startIndex) ?? findGlossedTerm(text);
}

/** Finds a term that follows its meaning, as in "…a loss of shape, or denaturation." */
function findSynonym(text: string, startIndex: number): Definition | null {
  const [, description, term] = SYNONYM.exec(text.slice(startIndex)) ?? [];
  if (description === undefined || term === undefined) return null;
  const isSynonym = isShortTerm(term) && !isAbbreviation(term) && !endsWithListItem(description);
  return isSynonym ? { term, meaning: text } : null;
}

function findGlossedTerm(text: string): Definition | null {
  const match = GLOSS.exec(text);
  const term = match && readTrailingTerm(text.slice(0, match.index));
  return term && match[1] ? { term, meaning: match[1] } : null;
}

/** After "heat, light" an "or" adds an alternative, not a synonym. */
function endsWithListItem(text: string): boolean {
  const items = text.split(", ");
  return items.length > 1 && splitWords(items.at(-1) ?? "").length <= MAX_LIST_ITEM_WORD_COUNT;
}

function findTermBefore(link: RegExp, text: string, startIndex: number): Definition | null {
  for (const match of text.matchAll(link)) {
    const textBefore = text.slice(0, match.index);
    const clause = textBefore.split(/, |—/).at(-1) ?? "";
    const term =
      INTRODUCTION_START.test(clause) || AGENT_NAME.test(clause) ? null : readTrailingTerm(clause);
    if (term === null || match.index < startIndex) continue;
    // A gerund such as "learning" is a noun.
    if (isBareModifier(term) || (isOnlyVerb(term) && !term.endsWith("ing"))) continue;
    const explanation = readExplanation(text.slice(match.index)) ?? { meaning: text };
    const isListItem =
      LIST_REMAINDER.test(explanation.meaning) ||
      (match[0].endsWith(" or ") && endsWithListItem(textBefore));
    if (!isListItem) return { term, ...explanation };
  }
  return null;
}

/** Finds a term in the opening phrase, as in "In a command economy, the government decides…". */
export function findOpeningTerm(text: string): Definition | null {
  const [, term, meaning] = OPENING_PHRASE.exec(text) ?? [];
  if (term === undefined || meaning === undefined) return null;
  const isSetting = SETTING_PHRASES.some((pattern) => pattern.test(term));
  return isTerm(term) && !isSetting ? { term, meaning } : null;
}

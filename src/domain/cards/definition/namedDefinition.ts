import { isFunctionWord } from "../englishWords";
import {
  isClassifyingPhrase,
  isTerm,
  readLeadingTerm,
  readTrailingTerm,
  splitWords,
} from "./nounPhrase";
import type { Definition } from "./types";

const ADVERBS =
  "(?:(?:\\w+ly|also|often|sometimes|now|then|thus|therefore|together|better|more|most|best|all) )*";
const NAMING_PARTICIPLE =
  "(?:called|termed|named|dubbed|labell?ed|(?:known|referred to)(?: \\w+ly| today)? as)(?:,? simply,?)?";
const PASSIVE_NAMING = new RegExp(
  `\\b(is|are|was|were|became|becomes?|(?:has|have|had|can|may|came to|come to) ${ADVERBS}be(?:en|come)?) ` +
    `(?:what (?:is|are) )?${ADVERBS}(?:${NAMING_PARTICIPLE}|what (?:\\w+ ){1,2}calls?) `,
  "g",
);
const CONTEXT_OBJECT = "(?:this|these|that|those|such|it|them)";
const GENERIC_NOUN =
  "(?:process|phenomenon|effect|idea|concept|tendency|pattern|situation|practice|state|approach|view|ability|relationship|condition|period|behaviou?r)(?:e?s)?";

/** Each pattern ends where the term begins. */
const NAMING_PHRASES: readonly RegExp[] = [
  /\b(?:use[sd]?|coin(?:s|ed)?|introduce[sd]?|by|gave (?:it|them)) the (?:term|word|phrase|name|expression) /g,
  new RegExp(`\\brefer(?:s|red)? to (?:${CONTEXT_OBJECT}\\b[^,.;]{0,60}?) as `, "g"),
  /(?:\b[Ww]e|ists|ers|ians) (?:\w+ )?refer to [^,.;]{1,80}? as /g,
  new RegExp(
    `\\b(?:call(?:s|ed)?|term(?:s|ed)?) ${CONTEXT_OBJECT} (?:(?:[\\w-]+ ){1,4}?(?=(?:an?|the) |[“"])|${GENERIC_NOUN} (?=\\w))?`,
    "g",
  ),
  /\b(?:what|which|that) (?:[\w.]+ ){1,3}(?:call(?:s|ed)?|term(?:s|ed)?|refer(?:s|red)? to as) /g,
  new RegExp(`\\b${NAMING_PARTICIPLE} `, "g"),
  /\bdefine[sd]? (?=[^,.;]{1,50} as )/g,
];

/** Finds a glossary entry: "term: meaning", or the same with a dash or an equals sign. */
export function findGlossaryEntry(text: string): Definition | null {
  const [, label, meaning] = /^((?:[^(]|\([^()]*\)){1,80}?)(?:: | [-–—=] )(.+)$/.exec(text) ?? [];
  if (label === undefined || meaning === undefined) return null;
  const term = label.replace(/ \([^()]*\)$/, "");
  const isHeading = /^(?:definition|note|example|remember|tip|figure|table)(?: [\d.]+)?$/i.test(
    term,
  );
  const isClause = /\b(?:is|are|was|were|has|have|refers?|means (?!of))\b|,/.test(term);
  // A headword in lower case is a term whatever its grammar, as in "all-or-none" or "in vitro".
  const isHeadword = /^[a-z]/.test(term) && splitWords(term).length <= 5;
  return !isHeading && !isClause && (isHeadword || isTerm(term)) ? { term, meaning } : null;
}

/** Finds a term that the main verb names, as in "A group of colluding firms is called a cartel." */
export function findPassiveNaming(text: string): Definition | null {
  for (const match of text.matchAll(PASSIVE_NAMING)) {
    const textBefore = text.slice(0, match.index).trim();
    const rest = text.slice(match.index + match[0].length);
    const term = readLeadingTerm(rest);
    if (term === null || /(?:\b(?:which|that|who)|\([^()]*)$/.test(textBefore)) continue;
    const verb = match[1] ?? "";
    const copula = /^(?:became|had|came)/.test(verb)
      ? "was"
      : /^(?:is|are|was|were)$/.exec(verb)?.[0];
    return { term, copula, meaning: joinMeaning(textBefore, rest.slice(term.length)) };
  }
  return null;
}

/** Finds a term that is named in passing, as in "Plants make food by a process called…". */
export function findNamingPhrase(text: string): Definition | null {
  for (const pattern of NAMING_PHRASES) {
    for (const match of text.matchAll(pattern)) {
      const term = readLeadingTerm(text.slice(match.index + match[0].length));
      if (term !== null) return { term, meaning: text };
    }
  }
  return null;
}

/** Finds a term after the copula, as in "Another kind of bond is the ionic bond, in which…". */
export function findComplementTerm(text: string): Definition | null {
  for (const match of text.matchAll(/ (is|are|was|were) (?:its |their |that of )?/g)) {
    const subject = text.slice(0, match.index);
    const rest = text.slice(match.index + match[0].length);
    const term = readLeadingTerm(rest);
    if (term === null) continue;
    const textAfter = rest.slice(term.length);
    const isExplained =
      /^(?: \([^()]*\))?(?:, (?:\w+ )?(?:which|where\w*|an?|the|or)\b|:| ?—)/.test(textAfter);
    const hasArticle = /^(?:an?|the) /.test(term) || match[0].length > ` ${match[1]} `.length;
    const isDescribed = /^(?:The|An?) /.test(subject) || isClassifyingPhrase(subject);
    if (isExplained || (hasArticle && isDescribed && /^(?: \([^()]*\))?\.?$/.test(textAfter))) {
      return { term, copula: match[1], meaning: joinMeaning(subject, textAfter) };
    }
  }
  return null;
}

/** Finds a term that an aside explains, as in "This leads to inflation, a rise in prices." */
export function findExplainedTerm(text: string): Definition | null {
  const explanation =
    /(?: \([^()]*\))?(?:, | ?— ?)(?:which (?:is|are|means|refers to) |(?:or|that is,|meaning|defined as) |(?=an? |the ))/g;
  for (const match of text.matchAll(explanation)) {
    const clause = text.slice(0, match.index).split(", ").at(-1) ?? "";
    const isIntroduction =
      /^(?:In|On|At|By|For|With|As|When|If|After|Before|During|Although|While|Because|Since) /.test(
        clause,
      );
    const term = isIntroduction ? null : readTrailingTerm(clause);
    if (term !== null) return { term, meaning: text.slice(match.index + match[0].length) };
  }
  return null;
}

/** Joins the description before a name with the explanation after it, without dangling pronouns. */
function joinMeaning(textBefore: string, textAfter: string): string {
  const description = textBefore
    .replace(/(?:^|[,;.—] ?)(?:(?:and|so|then) )?(?:it|this|that|they|these)$/i, "")
    .replace(/[,—]$/, "");
  const explanation = textAfter.replace(/^ \([^()]*\)/, "").replace(/^,? (?:and|but) .*/, "");
  if (splitWords(description).some((word) => !isFunctionWord(word)))
    return description + explanation;
  return explanation.replace(/^[\s,:;.—–]+(?:which (?:is|are) )?/, "");
}

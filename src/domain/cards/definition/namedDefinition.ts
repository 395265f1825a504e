import { isFunctionWord } from "../englishWords";
import { readLeadingTerm, splitWords } from "./nounPhrase";
import type { Definition } from "./types";
import { ADVERBS } from "./verbs";

const NAMING_PARTICIPLE =
  "(?:called|termed|named|dubbed|labell?ed|said to be|(?:known|referred to)(?: \\w+ly| today)? as)" +
  "(?:,? simply)?,?";
const PASSIVE_AUXILIARY =
  "is|are|was|were|became|becomes?|" +
  `(?:has|have|had|can|may|came to|come to) ${ADVERBS}be(?:en|come)?`;
const PASSIVE_NAMING = new RegExp(
  `\\b(${PASSIVE_AUXILIARY}) (?:what (?:is|are) )?${ADVERBS}` +
    `(?:${NAMING_PARTICIPLE}|what (?:\\w+ ){1,2}calls?) `,
  "g",
);
const RELATIVE_PRONOUN_OR_OPEN_PARENTHESIS = /(?:\b(?:which|that|who|what)|\([^()]*)$/;

const DEMONSTRATIVE = "(?:this|these|that|those|such|it|them)";
const GENERIC_NOUN =
  "(?:process|phenomenon|effect|idea|concept|tendency|pattern|situation|practice|state|approach" +
  "|view|ability|relationship|condition|period|behaviou?r)(?:e?s)?";
const EXPERTS = "(?:\\b(?:[Ww]e|[Ss]cholars|[Rr]esearchers|[Ee]xperts)|ists|ians) (?:\\w+ )?";
const CALL = "(?:call(?:s|ed)?|term(?:s|ed))";
const TERM_START = '(?=(?:an?|the) |[“"])';

/** Each pattern ends where the term begins. */
const NAMING_PHRASES: readonly RegExp[] = [
  "\\b(?:use[sd]?|coin(?:s|ed)?|introduce[sd]?|by) the (?:term|word|phrase|name|expression) ",
  `\\brefer(?:s|red)? to ${DEMONSTRATIVE}\\b[^,.;]{0,60}? as `,
  `${EXPERTS}refer to [^,.;]{1,80}? as `,
  `\\b${CALL} ${DEMONSTRATIVE} (?:(?:[\\w-]+ ){1,4}?${TERM_START}|${GENERIC_NOUN} (?=\\w))?`,
  `\\b(?:what|which|that) (?:[\\w.]+ ){1,3}(?:${CALL}|refer(?:s|red)? to as) `,
  `${EXPERTS}call [^.;]{1,150} (?:its |their |${TERM_START})`,
  `^[A-Z][a-z]*[a-rt-z] (?:called|termed) the [^.;]{1,150} ${TERM_START}`,
  `\\b${NAMING_PARTICIPLE} `,
  "\\bdefine[sd]? (?=[^,.;]{1,50} as )",
].map((source) => new RegExp(source, "g"));

const MIN_DESCRIPTION_WORD_COUNT = 3;

/** Finds a term that the main verb names, as in "A group of colluding firms is called a cartel." */
export function findPassiveNaming(text: string): Definition | null {
  for (const match of text.matchAll(PASSIVE_NAMING)) {
    const textBefore = text.slice(0, match.index).trim();
    const rest = text.slice(match.index + match[0].length);
    const term = readLeadingTerm(rest);
    if (term === null || RELATIVE_PRONOUN_OR_OPEN_PARENTHESIS.test(textBefore)) continue;
    const meaning = joinMeaning(textBefore, rest.slice(term.length)) ?? text;
    return { term, meaning, verb: splitWords(match[0])[0] };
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

/**
 * Joins the description before a name with the explanation after it. Returns null when they do not
 * read as a phrase without the name.
 */
export function joinMeaning(textBefore: string, textAfter: string): string | null {
  const description = textBefore
    .replace(/(?:^|[,;.—] ?)(?:(?:and|so|then) )?(?:it|this|that|they|these)$/i, "")
    .replace(/[,—]$/, "");
  const explanation = textAfter.replace(/^ \([^()]*\)/, "").replace(/^,? (?:and|but|or) .*/, "");
  if (/^ \w/.test(explanation)) return null;

  const descriptionWords = splitWords(description);
  const bareExplanation = explanation.replace(/^[\s,:;.—–]+(?:which (?:is|are) )?/, "");
  if (descriptionWords.every(isFunctionWord)) return bareExplanation || null;
  const isTooShort = bareExplanation === "" && descriptionWords.length < MIN_DESCRIPTION_WORD_COUNT;
  return isTooShort ? null : description + explanation;
}

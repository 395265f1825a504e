import { isFunctionWord } from "../englishWords";
import { type Explanation, readApposition, readExplanation } from "./explanation";
import { isClassifyingPhrase, readLeadingTerm, readTermBeforeVerb, splitWords } from "./nounPhrase";
import type { Definition } from "./types";
import { ADVERBS, isFiniteVerb } from "./verbs";

const NAMING_PARTICIPLE =
  "(?:called|termed|named|dubbed|labell?ed|said to be(?: in)?|(?:known|referred to)(?: \\w+ly| today)? as)" +
  "(?:,? simply)?,?(?: its| their)?";
const PASSIVE_AUXILIARY =
  "is|are|was|were|became|becomes?|" +
  `(?:has|have|had|can|may|came to|come to) ${ADVERBS}be(?:en|come)?`;
/** "is called", "came to be known as", "is what we call"; captures the auxiliary. */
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

/** Each pattern ends where the term begins; its group, if any, is the meaning. */
const NAMING_PHRASES: readonly RegExp[] = [
  // "…coined the term X"
  "\\b(?:use[sd]?|coin(?:s|ed)?|introduce[sd]?|by) the (?:term|word|phrase|name|expression) ",
  // "…refer to this habit as X"
  `\\brefer(?:s|red)? to ${DEMONSTRATIVE}\\b[^,.;]{0,60}? as `,
  // "Geologists refer to melted rock as X"
  `${EXPERTS}refer to ([^,.;]{1,120}?) as `,
  // "…call this process X"
  `\\b${CALL} ${DEMONSTRATIVE} (?:(?:[\\w-]+ ){1,4}?${TERM_START}|${GENERIC_NOUN} (?=\\w))?`,
  // "…what Weber called X"
  `\\b(?:what|which|that) (?:[\\w.]+ ){1,3}(?:${CALL}|refer(?:s|red)? to as) `,
  // "We call the longest side the X"
  `${EXPERTS}call ([^.;]{1,150}) (?:its |their |${TERM_START})`,
  // "Freud called the hidden mind the X"
  `^[A-Z][a-z]*[a-rt-z] (?:called|termed) (the [^.;]{1,150}) ${TERM_START}`,
  // "…a process called X"
  `\\b(?<!also |sometimes |\\(\\w+ )${NAMING_PARTICIPLE} `,
  // "Known as X, this custom…"
  "^(?:Known as|Called|Termed) ",
  // "…define X as…"
  "\\b(?:define[sd]?|think of) (?=[^,.;]{1,50} as )",
  // "…use X to mean…"
  "\\b(?:takes?|took|use[sd]?) (?=[^,.;]{1,40} to (?:mean|describe|refer to) )",
].map((source) => new RegExp(source, "g"));

/** Follows the term in "use the term X to describe…" and "define X as…". */
const STATED_MEANING = new RegExp(
  `^ ${ADVERBS}(?:as(?! well| opposed)|to (?:describe|refer to|mean|denote|indicate)) (.+)`,
);
/** "It" in "When prices keep rising, it is called inflation." */
const RESUMPTIVE_SUBJECT =
  /(?:^|[,;.—] ?)(?:(?:and|so|then) )?(?:it|they|(?:this|that|these)(?: [a-z]+)?)$/i;
/** "The debris" in "Rock breaks down, and the debris is called sediment." */
const TRAILING_SUBJECT =
  /(?:, (?:and|but|so)|;|^(?:If|When) .*,) (?:an?|the|this|these|that) [^,]*$/;

const MIN_DESCRIPTION_WORD_COUNT = 3;

/** Finds a term that the main verb names, as in "A group of colluding firms is called a cartel." */
export function findPassiveNaming(text: string): Definition | null {
  for (const match of text.matchAll(PASSIVE_NAMING)) {
    const textBefore = text.slice(0, match.index).trim();
    const rest = text.slice(match.index + match[0].length);
    const term = readLeadingTerm(rest);
    if (term === null || RELATIVE_PRONOUN_OR_OPEN_PARENTHESIS.test(textBefore)) continue;
    const meaning = joinMeaning(textBefore, rest.slice(term.length)) ?? { meaning: text };
    return { term, verb: splitWords(match[0])[0], ...meaning };
  }
  return null;
}

/** Finds a term that is named in passing, as in "Plants make food by a process called…". */
export function findNamingPhrase(text: string): Definition | null {
  for (const pattern of NAMING_PHRASES) {
    const definition = findTermAfter(pattern, text);
    if (definition) return definition;
  }
  return null;
}

function findTermAfter(pattern: RegExp, text: string): Definition | null {
  for (const match of text.matchAll(pattern)) {
    const rest = text.slice(match.index + match[0].length);
    const isInSubject =
      !hasFiniteVerb(text.slice(0, match.index)) && /^(?:called|known|termed)/.test(match[0]);
    const term = isInSubject ? readTermBeforeVerb(rest) : readLeadingTerm(rest);
    if (term === null) continue;
    const textAfter = rest.slice(term.length);
    const meaning = STATED_MEANING.exec(textAfter)?.[1] ?? match[1];
    const explanation = meaning === undefined ? readApposition(textAfter) : { meaning };
    return { term, ...(explanation ?? { meaning: text }) };
  }
  return null;
}

function hasFiniteVerb(text: string): boolean {
  const words = splitWords(text);
  return words.some((_, index) => isFiniteVerb(words, index));
}

/**
 * Joins the description before a name with the explanation after it. Returns null when they do not
 * read as a phrase without the name.
 */
export function joinMeaning(textBefore: string, textAfter: string): Explanation | null {
  const description = textBefore.replace(RESUMPTIVE_SUBJECT, "").replace(/[,—]$/, "");
  const descriptionWords = splitWords(description);
  const explanation = readExplanation(textAfter);
  const isUninformative =
    isClassifyingPhrase(description) || descriptionWords.every(isFunctionWord);
  if (explanation && isUninformative) return explanation;

  const remainder = textAfter.replace(/^ \([^()]*\)/, "").replace(/^,? (?:and|but|or) .*/, "");
  const isIncomplete =
    descriptionWords.length < MIN_DESCRIPTION_WORD_COUNT || TRAILING_SUBJECT.test(description);
  return isIncomplete || /^ \w/.test(remainder) ? null : { meaning: description + remainder };
}

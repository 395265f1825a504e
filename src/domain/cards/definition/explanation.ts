import { isFunctionWord } from "../englishWords";
import { splitWords } from "./nounPhrase";
import type { Definition } from "./types";
import { isAdverb, isAuxiliary, isCommonVerb, isPastForm } from "./verbs";

export type Explanation = Pick<Definition, "meaning" | "verb" | "isPredicate">;

const PARENTHESIS = "(?: \\([^()]*\\))?";

/** Pattern source for what joins a term to a phrase that restates it: ", the…", ", which is…". */
export const APPOSITION_LINK =
  `${PARENTHESIS}(?:, | ?— ?| – )(?:which (?:is|are|was|were) (?!\\w+ed |why )` +
  "|which (?:means|refers to) |(?:or|that is,|meaning|defined as) |(?=an? |the ))";

/** Less sure than an apposition: a colon may open a list, and a clause may be a passing remark. */
export const LOOSE_LINK =
  `${PARENTHESIS}(?:: |—(?!and |but |such )|, (?:where|in which|whereby|wherein) ` +
  "|, (?=which |whose |(?:[a-z-]+ ){0,2}[a-z]+s (?:who|that|which|where|[a-z]+ed) ))";

const LEADING_APPOSITION_LINK = new RegExp(`^(?:${APPOSITION_LINK})`);
const LEADING_LOOSE_LINK = new RegExp(`^(?:${LOOSE_LINK})`);

/** Returns the apposition that `textAfterTerm` begins with, without its link, or null. */
export function readApposition(textAfterTerm: string): Explanation | null {
  const meaning = readLinkedText(LEADING_APPOSITION_LINK, textAfterTerm);
  return meaning === null ? null : { meaning };
}

/** Returns the apposition or clause that `textAfterTerm` begins with, or null. */
export function readExplanation(textAfterTerm: string): Explanation | null {
  const apposition = readApposition(textAfterTerm);
  if (apposition) return apposition;
  const meaning = readLinkedText(LEADING_LOOSE_LINK, textAfterTerm);
  if (meaning === null) return null;
  if (meaning.startsWith("which ")) return readPredicate(meaning.slice("which ".length));
  return { meaning: meaning.replace(/^whose /, "its ") };
}

function readLinkedText(linkPattern: RegExp, text: string): string | null {
  const link = linkPattern.exec(text)?.[0];
  if (link === undefined) return null;
  const linkedText = text.slice(link.length);
  // A second dash closes the aside that the first one opened.
  return link.includes("—") ? linkedText.replace(/—.*/, "") : linkedText;
}

/** Returns null for a `clause` with a subject of its own, as in "…, which members pay for". */
function readPredicate(clause: string): Explanation | null {
  const [verb = "", nextWord = ""] = splitWords(clause).filter((word) => !isAdverb(word));
  const isKnownVerb = isAuxiliary(verb) || isCommonVerb(verb) || isPastForm(verb);
  const isVerb = isKnownVerb || (verb.endsWith("s") && isFunctionWord(nextWord));
  return isVerb ? { meaning: clause, verb, isPredicate: true } : null;
}

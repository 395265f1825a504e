import { PREPOSITIONS } from "../englishWords";
import { type Clause, listClauses, listMainClauseCandidates } from "./clauses";
import { isClassifyingPhrase, isTerm, splitWords, stripQuotes } from "./nounPhrase";
import type { Definition } from "./types";
import { ADVERBS, agreesWithSubject, isAdverb, isParticiple } from "./verbs";

interface SubjectDefinition extends Definition {
  /** How surely the verb defines its subject: "is a", then "measures", then "is found in". */
  readonly verbKind: "equating" | "describing" | "other";
}

const DEFINING_VERB = new RegExp(
  `^${ADVERBS}(?:(?:is|are|was|were|(?:can|may|might|could) ${ADVERBS}be|ha(?:s|ve) been) ${ADVERBS}` +
    "(?:(?:defined|described|understood|thought of)(?: \\w+ly)? as|used to (?:describe|refer to))" +
    "|refer(?:s|red)? (?:\\w+ly )?to|mean[st]?(?! that)|denotes?|stands? for)[:,]? ",
);
const COPULA = /^(?:is|are|was|were)(?:, [^,]{1,40},|:)? /;
const DESCRIBING_VERB =
  /^(?:describe|measure|occur|happen|arise|exist|involve|consist|state|represent|include|mean|indicate|result)s?$/;
/** In "Economists refer to this as…" the subject does the naming. */
const NAMING_CLAUSE =
  /(?:ists|ians|[Ss]cholars|[Rr]esearchers|[Ee]xperts) (?:\w+ )?refer to .+ as |refer(?:s|red)? to (?:this|these|it|them)\b.* as /;
const TERM_LABEL = /^the (?:term|word|phrase|expression|(?:concept|idea|notion) of) (?=\S)/i;
const EXPERTS_NOUN =
  /(?:ogists|omists|entists|icists|emists|orists|orians|icians|[Ss]cholars|[Rr]esearchers|[Ee]xperts)$/;
const POSSESSED_TERM = /^(?:is|are) (?:its|their) [\w-]+(?: [\w-]+)?\.?$/;
const MAX_PLAIN_SUBJECT_WORD_COUNT = 5;
/** "Skeletal or striated muscle" is one term. */
const ALTERNATIVE_ADJECTIVES = /^\S+(?:al|ic|ive|ous|ary) or \S+ \S/;
const ABBREVIATION = /^[A-Z][\w-]{1,7}$/;

/** Finds a definition whose term is the subject, as in "In biology, a cell is the unit of life." */
export function findSubjectDefinition(text: string): SubjectDefinition | null {
  if (NAMING_CLAUSE.test(text)) return null;
  for (const clauseText of listMainClauseCandidates(text)) {
    const definition = listClauses(clauseText).map(toDefinition).find(Boolean);
    if (definition) return definition;
  }
  return null;
}

/** The last resort: takes the subject of a verb that only its agreement identifies. */
export function guessSubjectDefinition(text: string): Definition | null {
  const words = splitWords(text);
  const verbIndex = words.findIndex((_, index) => agreesWithSubject(words, index));
  if (verbIndex === -1) return null;
  const subject = words.slice(0, verbIndex).join(" ");
  return toDefinition({ subject, aside: "", predicate: words.slice(verbIndex).join(" ") });
}

function toDefinition({ subject, aside, predicate }: Clause): SubjectDefinition | null {
  // In "A third approach, behaviorism, studies…" and "The ends, the epiphyses, are…" the aside is the term.
  const isNameOfSubject = subject.startsWith("The ") && /^the [\w-]+$/.test(aside);
  if ((isClassifyingPhrase(subject) || isNameOfSubject) && isTerm(aside)) {
    return toDefinition({ subject: aside, aside: "", predicate });
  }
  const { term, qualifier } = splitQualifier(stripQuotes(subject.replace(TERM_LABEL, "")));
  if (!isTerm(term) || (isClassifyingPhrase(term) && !DEFINING_VERB.test(predicate))) return null;

  const verb = findFirstNonAdverb(predicate);
  const link = DEFINING_VERB.exec(predicate)?.[0] ?? COPULA.exec(predicate)?.[0];
  const complement = predicate.slice(link?.length ?? 0);
  const verbKind = classifyVerb(verb, link === undefined ? null : complement);
  if (verbKind !== "equating" && EXPERTS_NOUN.test(term)) return null;
  // In "The order of its amino acids is its primary structure" the complement is the term.
  if (splitWords(subject).length > MAX_PLAIN_SUBJECT_WORD_COUNT && POSSESSED_TERM.test(predicate)) {
    return null;
  }

  // An aside that opens like this explains the term; any other is a synonym or a connective.
  if (!/^(?:an?|the|which|\w+ing) /.test(aside)) {
    return {
      term,
      qualifier,
      verb,
      verbKind,
      meaning: complement,
      isPredicate: link === undefined,
    };
  }
  const meaning = `${aside.replace(/^which (?:is |are )?/, "")}; ${complement}`;
  return { term, qualifier, verb, verbKind, meaning };
}

/** `complement` is the text after a linking verb, or null when `verb` is not one. */
function classifyVerb(verb: string, complement: string | null): SubjectDefinition["verbKind"] {
  if (complement === null) return DESCRIBING_VERB.test(verb) ? "describing" : "other";
  const firstWord = findFirstNonAdverb(complement);
  const isPassive =
    isParticiple(firstWord) && !/^\S+ [a-z]+s (?:that|which|where|of)\b/.test(complement);
  return isPassive || PREPOSITIONS.has(firstWord) ? "other" : "equating";
}

function findFirstNonAdverb(text: string): string {
  return (
    splitWords(text)
      .find((word) => !isAdverb(word))
      ?.replace(/[,:.]$/, "") ?? ""
  );
}

/** Separates "the pH" from "of a solution", and a term from its abbreviation or synonym. */
function splitQualifier(subject: string): Pick<Definition, "term" | "qualifier"> {
  const [, head, abbreviation] = /^(.+?) \(([^()]*)\)$/.exec(subject) ?? [];
  if (head !== undefined && abbreviation !== undefined) {
    // Any other parenthesis may be an etymology or a gloss, which would reveal the meaning.
    return {
      term: head,
      qualifier: ABBREVIATION.test(abbreviation) ? abbreviation : undefined,
    };
  }
  const [, term, qualifier] =
    /^(.+?) ((?:of an?|(?:in|for) (?:an?|the)|or) .+)$/.exec(subject) ?? [];
  if (
    term === undefined ||
    !isTerm(subject) ||
    isClassifyingPhrase(subject) ||
    ALTERNATIVE_ADJECTIVES.test(subject)
  ) {
    return { term: subject };
  }
  return { term: term.replace(/ \([^()]*\)$/, ""), qualifier };
}

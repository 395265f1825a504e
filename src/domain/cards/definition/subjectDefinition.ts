import { COPULAS, isFunctionWord, PREPOSITIONS } from "../englishWords";
import { isEvaluation } from "./adjectives";
import { type Clause, listClauses, listMainClauseCandidates } from "./clauses";
import { isTermComplement } from "./embeddedDefinition";
import { readExplanation } from "./explanation";
import {
  isAbbreviation,
  isClassifyingPhrase,
  isDescription,
  isShortTerm,
  isTerm,
  splitWords,
} from "./nounPhrase";
import { readSubjectTerm } from "./subjectTerm";
import type { Definition } from "./types";
import {
  ADVERBS,
  agreesWithSubject,
  isAdverb,
  isAuxiliary,
  isCommonVerb,
  isParticiple,
} from "./verbs";

interface SubjectDefinition extends Definition {
  /** How surely the verb defines its subject: "is a", then "measures", then "is found in". */
  readonly verbKind: "equating" | "describing" | "other";
}

/** "is defined as", "can be thought of as", "refers to", "means". */
const DEFINING_VERB = new RegExp(
  `^${ADVERBS}(?:(?:is|are|was|were|(?:can|may|might|could) ${ADVERBS}be|ha(?:s|ve) been) ${ADVERBS}` +
    "(?:(?:defined|described|understood|conceptualized|thought of)(?: \\w+ly)? as|used to (?:describe|refer to))" +
    "|(?:can |may )?refer(?:s|red)? (?:\\w+ly )?to|mean[st]?(?! that)|denotes?|stands? for)[:,]? ",
);
/** "is ", "is, in short, " and the "was formed—" of "A league was formed—a union of…". */
const COPULA = new RegExp(`^${ADVERBS}(?:is|are|was|were)(?: \\w+ed—|(?:, [^,]{1,40},|:)? )`);
const DESCRIBING_VERB =
  /^(?:describe|measure|occur|happen|arise|exist|involve|entail|consist|state|represent|mean|indicate|result)s?$|^(?:described|involved|consisted)$/;
/** In "Sailors refer to this as…" the subject does the naming. */
const NAMING_CLAUSE = /refer(?:s|red)? to (?:this|these|it|them)\b.* as /;
const EXPERTS_NOUN =
  /(?:ogists|omists|omers|ophers|entists|icists|emists|orists|orians|icians|[Ss]cholars|[Rr]esearchers|[Ee]xperts)$/;
/** With a capitalized subject these verbs tell what a person did. */
const HUMAN_VERB =
  /^(?:believed|argued|proposed|suggested|described|developed|introduced|discovered|studied)$/;
/** In "methods like these are…" the word that seemed a verb is the last noun of the subject. */
const LATER_MAIN_VERB =
  /^\w+ (?:(?!(?:that|which|who|what|how|when|where|and|if) )[\w-]+ ){0,6}(?:is|are|was|were|has|have) /;
const PROPER_NAME = /^[A-Z]\S*(?: [A-Z]\S*)*$/;
/** An aside that opens like this explains the term; any other is a synonym or a connective. */
const EXPLANATORY_ASIDE = /^(?:an?|the|which|\w+ing) /;

/** Finds a definition whose term is the subject, as in "In biology, a cell is the unit of life." */
export function findSubjectDefinition(text: string): SubjectDefinition | null {
  if (NAMING_CLAUSE.test(text)) return null;
  for (const clauseText of listMainClauseCandidates(text)) {
    const definition = listClauses(clauseText).map(toDefinition).find(Boolean);
    if (definition) return definition;
  }
  return null;
}

/** Takes the subject of a verb that only its agreement identifies. */
export function guessSubjectDefinition(text: string): Definition | null {
  for (const words of listMainClauseCandidates(text).map(splitWords)) {
    const verbIndex = words.findIndex((_, index) => agreesWithSubject(words, index));
    if (verbIndex === -1) continue;
    const subject = words.slice(0, verbIndex).join(" ");
    const predicate = words.slice(verbIndex).join(" ");
    if (LATER_MAIN_VERB.test(predicate)) continue;
    const definition = toDefinition({ subject, aside: "", predicate });
    if (definition) return definition;
  }
  return null;
}

function toDefinition(clause: Clause): SubjectDefinition | null {
  return findTermInAside(clause) ?? findTermInSubject(clause);
}

function findTermInAside({ subject, aside, predicate }: Clause): SubjectDefinition | null {
  // "A third approach, behaviorism, studies…" and "The ends, the epiphyses, are…".
  const isNameOfSubject = subject.startsWith("The ") && /^the [\w-]+$/.test(aside);
  if ((isClassifyingPhrase(subject) || isNameOfSubject) && isTerm(aside)) {
    return findTermInSubject({ subject: aside, aside: "", predicate });
  }
  // "The loss of water through leaves, or transpiration, cools…".
  const synonym = /^or (.+)/.exec(aside)?.[1] ?? "";
  return isDescription(subject) && isShortTerm(synonym) && !isAbbreviation(synonym)
    ? { term: synonym, verbKind: "equating", meaning: subject }
    : null;
}

function findTermInSubject({ subject, aside, predicate }: Clause): SubjectDefinition | null {
  const qualifiedTerm = readSubjectTerm(subject);
  const verb = findFirstNonAdverb(predicate);
  if (qualifiedTerm === null || isPersonActing(qualifiedTerm.term, verb)) return null;
  if (isDescription(subject) && !DEFINING_VERB.test(predicate) && isTermComplement(predicate)) {
    return null;
  }

  const link = DEFINING_VERB.exec(predicate)?.[0] ?? COPULA.exec(predicate)?.[0];
  const complement = predicate.slice(link?.length ?? 0);
  if (COPULAS.has(verb) && isEvaluation(complement)) return null;
  const verbKind = classifyVerb(verb, link === undefined ? null : complement);
  if (verbKind !== "equating" && isClassifyingPhrase(qualifiedTerm.term)) return null;

  if (EXPLANATORY_ASIDE.test(aside)) {
    const explanation = readExplanation(`, ${aside}`) ?? { meaning: aside };
    const meaning = `${explanation.meaning}; ${complement}`;
    return { ...qualifiedTerm, verb, verbKind: "equating", ...explanation, meaning };
  }
  const isPredicate = verbKind !== "equating" || hasSecondVerb(complement);
  // A description may yet be given its name: "The basis of all heredity is a molecule called…".
  const isUncertain = verbKind === "equating" && isDescription(qualifiedTerm.term);
  return {
    ...qualifiedTerm,
    verb,
    verbKind: isUncertain ? "describing" : verbKind,
    meaning: isPredicate ? predicate : complement,
    isPredicate,
  };
}

function isPersonActing(subject: string, verb: string): boolean {
  if (EXPERTS_NOUN.test(subject)) return !COPULAS.has(verb);
  return PROPER_NAME.test(subject) && HUMAN_VERB.test(verb);
}

/** True for "the first stage and involves…", which needs its subject to read as a sentence. */
function hasSecondVerb(complement: string): boolean {
  const [, word = "", article] = /^[^,;]*?,? and ([a-z]+) (an? |the )?/.exec(complement) ?? [];
  const isVerb =
    isAuxiliary(word) || (word.endsWith("s") && (article !== undefined || isCommonVerb(word)));
  return isVerb && !/ (?:that|which|who) /.test(complement);
}

/** `complement` is the text after a linking verb, or null when `verb` is not one. */
function classifyVerb(verb: string, complement: string | null): SubjectDefinition["verbKind"] {
  if (complement === null) return DESCRIBING_VERB.test(verb) ? "describing" : "other";
  if (!COPULAS.has(verb)) return "equating";
  const [firstWord = "", nextWord = ""] = splitWords(complement.replace(/[,;.].*/, "")).filter(
    (word) => !isAdverb(word),
  );
  // A participle before a noun is an adjective, as in "specialized cells".
  const isPassive =
    isParticiple(firstWord) && (!firstWord.endsWith("ed") || !nextWord || isFunctionWord(nextWord));
  const isProgressive = verb !== "is" && /^\w+ing (?:the|an?|for|to|more) /.test(complement);
  // "Was gone" and "was home to" narrate; "was a tax" defines.
  if (verb === "was" && !/^(?:an?|the|one)$/.test(firstWord)) return "other";
  return isPassive || isProgressive || PREPOSITIONS.has(firstWord) ? "other" : "equating";
}

function findFirstNonAdverb(text: string): string {
  return (
    splitWords(text)
      .find((word) => !isAdverb(word))
      ?.replace(/[,:.]$/, "") ?? ""
  );
}

import {
  CONJUNCTIONS,
  COPULAS,
  FUNCTION_ADVERBS,
  isFunctionWord,
  PREPOSITIONS,
  SUBORDINATORS,
} from "../englishWords";
import { isClassifyingPhrase, isTerm, splitWords, stripQuotes } from "./nounPhrase";
import type { Definition } from "./types";
import { isAdverb, isFiniteVerb, isParticiple, isPastForm } from "./verbs";

export interface SubjectDefinition extends Definition {
  /** True when the verb equates the term with its meaning ("is a", "refers to", "means"). */
  readonly isEquation: boolean;
}

interface Clause {
  readonly subject: string;
  /** What stands between the subject and its verb, in commas, dashes or parentheses. */
  readonly aside: string;
  readonly predicate: string;
}

const ADVERBS = "(?:(?:\\w+ly|also|often|sometimes|best|then|thus|therefore|now) )*";
const DEFINING_VERB = new RegExp(
  `^${ADVERBS}(?:(?:is|are|was|were|(?:can|may|might|could) ${ADVERBS}be|ha(?:s|ve) been) ${ADVERBS}` +
    "(?:(?:defined|described|understood|thought of)(?: \\w+ly)? as|used to (?:describe|refer to))" +
    "|refer(?:s|red)? (?:\\w+ly )?to|mean[st]?(?! that)|denotes?|stands? for)[:,]? ",
);
const COPULA_PREFIX = /^(?:is|are|was|were)(?:, [^,]{1,40},|:)? /;
const TERM_LABEL = /^the (?:term|word|phrase|expression|(?:concept|idea|notion) of) (?=\S)/i;
const REPORTING_CLAUSE = /^(?:\S+ ){0,4}?(?:recall|remember|note|say|said|know|learned|saw) that /i;
const MAX_CLAUSE_START_COUNT = 6;
const MAX_SUBJECT_WORD_COUNT = 14;

/** Finds a definition whose term is the subject, as in "In biology, a cell is the unit of life." */
export function findSubjectDefinition(text: string): SubjectDefinition | null {
  for (const clauseText of listMainClauseCandidates(text)) {
    const definition = listClauses(clauseText).map(toDefinition).find(Boolean);
    if (definition) return definition;
  }
  return null;
}

/** Returns `text`, or its suffixes after each comma when it opens with an introductory phrase. */
function listMainClauseCandidates(text: string): string[] {
  const starts = [...text.matchAll(/[,:][”"]? /g)].map((match) => match.index + match[0].length);
  const laterStarts = hasIntroduction(text) ? starts.slice(0, MAX_CLAUSE_START_COUNT) : [];
  return [0, ...laterStarts].map((start) => stripConnective(text.slice(start)));
}

function hasIntroduction(text: string): boolean {
  const words = splitWords(text.slice(0, text.search(/[,:]|$/)).toLowerCase());
  const [firstWord = "", secondWord = ""] = words;
  if ([PREPOSITIONS, SUBORDINATORS, CONJUNCTIONS].some((set) => set.has(firstWord))) return true;
  if (isAdverb(firstWord) || isAdverb(words.at(-1) ?? "")) return true;
  if (
    /^(?:first|second|third|next|last|overall|here|put|recall|remember|note|definition)$/.test(
      firstWord,
    )
  ) {
    return true;
  }
  // "Developed by Freud", "Building on this", "Similar to a tax", "That is".
  return isParticiple(firstWord) || isFunctionWord(secondWord) || isParticiple(secondWord);
}

function stripConnective(text: string): string {
  const [firstWord = ""] = text.split(" ", 1);
  const isConnective = [CONJUNCTIONS, FUNCTION_ADVERBS].some((set) =>
    set.has(firstWord.toLowerCase()),
  );
  return (isConnective ? text.slice(firstWord.length + 1) : text).replace(REPORTING_CLAUSE, "");
}

/** Returns the possible divisions of `text` into subject, aside and predicate. */
function listClauses(text: string): Clause[] {
  const words = splitWords(text.replace(/\([^()]*\)/g, (aside) => aside.replace(/ /g, "\t")));
  const restoreSpaces = (part: readonly string[]): string => part.join(" ").replace(/\t/g, " ");
  const bareWords = words.slice(0, MAX_SUBJECT_WORD_COUNT).map((word) => word.replace(/[,:]$/, ""));
  const asideIndex = words.findIndex((word) => /,[”"]?$|—|^–$/.test(word) && !word.endsWith(")"));
  const verbIndex = bareWords.findIndex((_, index) => isFiniteVerb(bareWords, index));

  if (verbIndex > 0 && (asideIndex === -1 || verbIndex <= asideIndex)) {
    const subjectEnd = words.slice(0, verbIndex).findLastIndex((word) => !isAdverb(word)) + 1;
    const subject = restoreSpaces(words.slice(0, subjectEnd));
    return [{ subject, aside: "", predicate: restoreSpaces(words.slice(subjectEnd)) }];
  }
  return listClausesWithAside(text);
}

function listClausesWithAside(text: string): Clause[] {
  const [opening, subject] =
    /^((?:[^,—–(]|\([^()]*\)|–(?! ))+?)(?:,[”"]? | ?— ?| – )/.exec(text) ?? [];
  if (opening === undefined || subject === undefined) return [];
  const rest = text.slice(opening.length);
  return [...rest.matchAll(/,[”"]? | ?— ?| – /g)]
    .slice(0, MAX_CLAUSE_START_COUNT)
    .map((match) => ({
      subject,
      aside: rest.slice(0, match.index),
      predicate: rest.slice(match.index + match[0].length),
    }))
    .filter(({ predicate }) => startsWithVerb(subject, predicate));
}

function startsWithVerb(subject: string, predicate: string): boolean {
  const subjectWords = splitWords(subject);
  const predicateWords = splitWords(predicate).filter((word) => !isAdverb(word));
  return isFiniteVerb([...subjectWords, ...predicateWords.slice(0, 2)], subjectWords.length);
}

function toDefinition({ subject, aside, predicate }: Clause): SubjectDefinition | null {
  const { term, qualifier } = splitQualifier(stripQuotes(subject.replace(TERM_LABEL, "")));
  if (!isTerm(term) || (isClassifyingPhrase(term) && !DEFINING_VERB.test(predicate))) return null;

  const verb =
    splitWords(predicate)
      .find((word) => !isAdverb(word))
      ?.replace(/[,:]$/, "") ?? "";
  const copula = COPULAS.has(verb) ? verb : isPastForm(verb) ? "was" : undefined;
  const prefix = DEFINING_VERB.exec(predicate)?.[0] ?? COPULA_PREFIX.exec(predicate)?.[0];
  const complement = predicate.slice(prefix?.length ?? 0);
  const complementStart = splitWords(complement).find((word) => !isAdverb(word)) ?? "";
  const isEquation =
    prefix !== undefined && !isParticiple(complementStart) && !PREPOSITIONS.has(complementStart);

  const isAsideMeaning = !isEquation && /^(?:an?|the|which) /.test(aside);
  const meaning = isAsideMeaning
    ? `${aside.replace(/^which (?:is |are )?/, "")}; ${complement}`
    : complement;
  return { term, qualifier, meaning, copula, isEquation };
}

/** Separates "the pH" from "of a solution", and a term from its abbreviation or synonym. */
function splitQualifier(subject: string): Pick<Definition, "term" | "qualifier"> {
  const [, head, abbreviation] = /^(.+?) \(([^()]*)\)$/.exec(subject) ?? [];
  if (head !== undefined && abbreviation !== undefined) {
    // Any other parenthesis may be an etymology or a gloss, which would reveal the meaning.
    return {
      term: head,
      qualifier: /^[A-Z][\w-]{1,7}$/.test(abbreviation) ? abbreviation : undefined,
    };
  }
  const [, term, qualifier] =
    /^(.+?) ((?:of an?|(?:in|for) (?:an?|the)|or) .+)$/.exec(subject) ?? [];
  if (term === undefined || !isTerm(subject) || isClassifyingPhrase(subject))
    return { term: subject };
  return { term: term.replace(/ \([^()]*\)$/, ""), qualifier };
}

import {
  CONJUNCTIONS,
  createWordSet,
  FUNCTION_ADVERBS,
  isFunctionWord,
  isPluralNoun,
  PREPOSITIONS,
  SUBORDINATORS,
} from "../englishWords";
import { splitWords } from "./nounPhrase";
import { isAdverb, isFiniteVerb, isParticiple } from "./verbs";

export interface Clause {
  readonly subject: string;
  /** What stands between the subject and its verb, in commas or dashes. */
  readonly aside: string;
  readonly predicate: string;
}

const OPENING_WORDS = createWordSet(
  "first second third fourth next last overall here put recall remember note definition",
);
/** "Recall that", "Keynes argued that". */
const REPORTING_CLAUSE =
  /^(?:\S+ ){0,4}?(?:recall|remember|note|say|said|know|learned|saw|believed|argued|proposed|noted) that /i;
/** "In economics" in "In economics a good is…". */
const UNPUNCTUATED_INTRODUCTION =
  /^in (?!an? |the )(?:[\w-]+ ){1,2}(?<! (?:of|to|with) )(?=an? |the )/i;
/** A clause that opens like this may hold the definition when the main clause has none. */
const CONCESSION = /^(?:While|Whereas|Although) (?=.* (?:is|are|refers?) )/;
/** A colon after one or two words ends a label such as "Note:", not a clause. */
const CLAUSE_END = /; |—that is|(?<=\S \S+ \S+): /;
const ASIDE_DELIMITER = /, | ?— ?| – /g;
/** Captures the text before the first delimiter that is outside parentheses. */
const SUBJECT_BEFORE_ASIDE = new RegExp(
  `^((?:[^,—–(]|\\([^()]*\\)|–(?! ))+?)(?:${ASIDE_DELIMITER.source})`,
);
const MAX_CLAUSE_START_COUNT = 6;
const MAX_SUBJECT_WORD_COUNT = 14;

/** Returns `text`, or its suffixes after each comma when it opens with an introductory phrase. */
export function listMainClauseCandidates(text: string): string[] {
  const [firstClause = ""] = text.split(CLAUSE_END, 1);
  const starts = [...firstClause.matchAll(/[,:] /g)].map((match) => match.index + match[0].length);
  const laterStarts = hasIntroduction(text) ? starts.slice(0, MAX_CLAUSE_START_COUNT) : [];
  const concessionStart = CONCESSION.exec(text)?.[0].length ?? 0;
  return [...new Set([0, ...laterStarts, concessionStart])].map((start) =>
    stripConnective(text.slice(start)).replace(UNPUNCTUATED_INTRODUCTION, ""),
  );
}

function hasIntroduction(text: string): boolean {
  const words = splitWords(text.slice(0, text.search(/[,:]|$/)).toLowerCase());
  const [firstWord = "", secondWord = ""] = words;
  if ([PREPOSITIONS, SUBORDINATORS, CONJUNCTIONS].some((set) => set.has(firstWord))) return true;
  if (isAdverb(firstWord) || isAdverb(words.at(-1) ?? "")) return true;
  if (OPENING_WORDS.has(firstWord)) return true;
  // In "Changes in heat, light, and wind…" the commas are inside the subject.
  if (isPluralNoun(firstWord) && PREPOSITIONS.has(secondWord)) return false;
  // "Developed by Freud", "Building on this", "Similar to a tax".
  return isParticiple(firstWord) || isFunctionWord(secondWord) || isParticiple(secondWord);
}

function stripConnective(text: string): string {
  const [firstWord = "", secondWord = ""] = text.toLowerCase().split(" ", 2);
  // In "Formally trained staff" the adverb is part of the subject.
  const isConnective =
    CONJUNCTIONS.has(firstWord) || (FUNCTION_ADVERBS.has(firstWord) && !isParticiple(secondWord));
  return (isConnective ? text.slice(firstWord.length + 1) : text).replace(REPORTING_CLAUSE, "");
}

/** Returns the possible divisions of `text` into subject, aside and predicate. */
export function listClauses(text: string): Clause[] {
  // Tabs hold each parenthesis together as one word, so that no verb is found inside it.
  const words = splitWords(text.replace(/\([^()]*\)/g, (aside) => aside.replace(/ /g, "\t")));
  const restoreSpaces = (part: readonly string[]): string => part.join(" ").replace(/\t/g, " ");
  const bareWords = words
    .slice(0, MAX_SUBJECT_WORD_COUNT)
    .map((word) => stripVerbPunctuation(word));
  const asideIndex = words.findIndex((word) => /,$|—|^–$/.test(word.replace(/\(.*\)/, "")));
  const verbIndex = bareWords.findIndex((_, index) => isFiniteVerb(bareWords, index));

  if (verbIndex > 0 && (asideIndex === -1 || verbIndex <= asideIndex)) {
    const subjectEnd = words.slice(0, verbIndex).findLastIndex((word) => !isAdverb(word)) + 1;
    const subject = restoreSpaces(words.slice(0, subjectEnd));
    return [{ subject, aside: "", predicate: restoreSpaces(words.slice(subjectEnd)) }];
  }
  return listClausesWithAside(text);
}

/** A plural noun keeps its comma, so that "ends" in "The ends, the epiphyses" is not a verb. */
function stripVerbPunctuation(word: string): string {
  return /^(?!means|states|refers)[a-z]{3,}s,$/.test(word) ? word : word.replace(/[,:]$/, "");
}

function listClausesWithAside(text: string): Clause[] {
  const [opening, subject] = SUBJECT_BEFORE_ASIDE.exec(text) ?? [];
  if (opening === undefined || subject === undefined) return [];
  const rest = text.slice(opening.length);
  return [...rest.matchAll(ASIDE_DELIMITER)]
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
  const words = [...subjectWords, ...predicateWords.slice(0, 2)];
  return isFiniteVerb(words, subjectWords.length);
}

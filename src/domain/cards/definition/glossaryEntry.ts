import { isTerm, splitWords } from "./nounPhrase";
import type { Definition } from "./types";

/** Captures the text before and after the first separator that is outside parentheses. */
const ENTRY = /^((?:[^(]|\([^()]*\)){1,80}?)(?:: |:(?=[A-Z])| [-–—=] )(.+)$/;
const CAPTION_LABEL =
  /^(?:definition|note|example|remember|hint|tip|warning|figure|table)(?: [\d.]+)?$/i;
const MAX_HEADWORD_WORD_COUNT = 5;

/** Finds "term: meaning", or the same with a dash or an equals sign. */
export function findGlossaryEntry(text: string): Definition | null {
  const [, label, meaning] = ENTRY.exec(text) ?? [];
  if (label === undefined || meaning === undefined) return null;
  const term = label.replace(/ \([^()]*\)$/, "");
  if (CAPTION_LABEL.test(term)) return null;
  // Text that is not written as a sentence is an entry whatever the grammar of its label: "in vitro".
  const isSentence = /^[A-Z].*[.!?]$/.test(text);
  const isHeadword = !isSentence && splitWords(term).length <= MAX_HEADWORD_WORD_COUNT;
  return isHeadword || isTerm(term) ? { term, meaning } : null;
}

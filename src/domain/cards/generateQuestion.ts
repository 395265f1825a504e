import { createCloze, estimateWordCount, findLongestContentWord } from "./cloze";
import { createDefinitionQuestion } from "./definition/createDefinitionQuestion";
import { findDate } from "./findDate";
import { isEnglishText } from "./language";
import type { CardContent, CardTag } from "./types";

export interface QuestionContext {
  /** The whole sentences that contain the highlight. */
  readonly sentenceText: string | null;
  readonly languageCode: string | null;
}

const MAX_PHRASE_WORD_COUNT = 4;

/**
 * Turns a highlight into a card. A definition asks "What is ⟨term⟩?" and a date is blanked; when
 * neither is found, and for a key point, the longest content word is blanked.
 */
export function generateQuestion(
  tag: CardTag,
  text: string,
  context?: QuestionContext,
): CardContent {
  const highlightText = normalizeWhitespace(text);
  const contextText = normalizeWhitespace(context?.sentenceText ?? "");
  const sentenceText = contextText.includes(highlightText) ? contextText : highlightText;

  const date = tag === "date" ? findDate(highlightText) : null;
  if (date !== null) return createDateCloze(sentenceText, date);

  const phrase = trimPunctuation(highlightText);
  if (isShortPhrase(phrase, sentenceText)) return createCloze(sentenceText, phrase);

  if (tag === "definition" && isEnglishText(sentenceText, context?.languageCode ?? null)) {
    const content =
      createDefinitionQuestion(highlightText) ?? createDefinitionQuestion(sentenceText);
    if (content) return content;
  }
  return createCloze(sentenceText, findLongestContentWord(highlightText));
}

function createDateCloze(sentenceText: string, date: string): CardContent {
  const years = date.match(/\d{4}/g) ?? [];
  return createCloze(sentenceText, date, years);
}

function isShortPhrase(phrase: string, sentenceText: string): boolean {
  return (
    phrase !== "" &&
    phrase !== trimPunctuation(sentenceText) &&
    estimateWordCount(phrase) <= MAX_PHRASE_WORD_COUNT
  );
}

function normalizeWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Keeps signs that belong to a value, as in "-5", "40%" and "C++", and balanced parentheses. */
function trimPunctuation(text: string): string {
  const trimmed = text.replace(/^[\s"'“‘„«¿¡—「]+|[\s"'”’»—.,;:!?…。、，！？」]+$/g, "");
  if (!trimmed.includes("(")) return trimmed.replace(/\)$/, "");
  return trimmed.replace(/^\(([^()]*)\)?$/, "$1");
}

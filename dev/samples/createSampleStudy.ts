import { addCalendarDays, type CalendarDate, type Timestamp } from "@/domain/calendar/calendarDate";
import { createId } from "@/domain/createId";
import { getRangeText, getSentenceRange, type Page } from "@/domain/document";
import { addHighlight } from "@/domain/study";
import { EMPTY_STUDY, type HighlightTag, type Study } from "@/domain/study/types";

/** Tags for the sentences on the first page of `createSampleDocument`, by their first words. */
const TAG_BY_SENTENCE_START: Readonly<Record<string, HighlightTag>> = {
  "Osmosis is": "definition",
  "The model we": "date",
  "The membrane decides": "keypoint",
  "Proteins set into": "unclear",
  "Robert Hooke": "date",
  "Almost two centuries": "unclear",
  "Ribosomes are": "definition",
  "Mitochondria release": "keypoint",
};

interface SampleStudyOptions {
  readonly documentId: string;
  readonly now: Timestamp;
  readonly today: CalendarDate;
}

/** Six new cards, the first asking about osmosis, two unclear highlights and a recall sentence. */
export function createSampleStudy(page: Page, options: SampleStudyOptions): Study {
  const { documentId, now, today } = options;
  const sentences = listSentences(page);
  const session = {
    id: createId(),
    documentId,
    mode: "page",
    startedAt: now,
    endedAt: now,
    wordsRead: 0,
    wpm: null,
    breathingMin: 0,
    noiseOn: false,
    recallSentence: "Water crosses the membrane by itself; bigger things need a gate.",
  } as const;
  let study: Study = { ...EMPTY_STUDY, sessions: [session] };
  for (const [start, tag] of Object.entries(TAG_BY_SENTENCE_START)) {
    const sentence = sentences.find(({ text }) => text.startsWith(start));
    if (!sentence) throw new Error(`No sentence on page ${page.pageIndex} starts with "${start}".`);
    const highlight = {
      ...sentence,
      id: createId(),
      documentId,
      sentenceText: null,
      tag,
      createdAt: now,
    };
    study = addHighlight(study, highlight, { today, languageCode: "en" }).study;
  }
  return study;
}

function listSentences(page: Page): { startWord: number; endWord: number; text: string }[] {
  const sentences = [];
  for (let startWord = page.range.start; startWord < page.range.end;) {
    const range = getSentenceRange(page, startWord);
    sentences.push({ startWord, endWord: range.end, text: getRangeText(page, range) });
    startWord = range.end;
  }
  return sentences;
}

/** `cardCount` cards on one-word highlights, all reviewed yesterday and due today. */
export function createNumberedStudy(cardCount: number, options: SampleStudyOptions): Study {
  const { documentId, now, today } = options;
  const highlights = Array.from({ length: cardCount }, (_, index) => ({
    id: createId(),
    documentId,
    startWord: index,
    endWord: index + 1,
    text: `Term ${index + 1} is the name of one small part of the cell, and of the work that it does.`,
    sentenceText: null,
    tag: "definition" as const,
    createdAt: now,
  }));
  const cards = highlights.map((highlight, index) => ({
    id: createId(),
    highlightId: highlight.id,
    question: `What is term ${index + 1}?`,
    answer: "The name of one small part of the cell, and of the work that it does.",
    dueAt: today,
    intervalDays: 1,
    ease: 2.5,
    reps: 1,
    state: "review" as const,
    lastReviewedAt: addCalendarDays(today, -1),
    isEdited: false,
  }));
  return { ...EMPTY_STUDY, highlights, cards };
}

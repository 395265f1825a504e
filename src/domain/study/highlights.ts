import type { CalendarDate } from "../calendar/calendarDate";
import { generateQuestion } from "../cards/generateQuestion";
import type { CardContent } from "../cards/types";
import { createId } from "../createId";
import { type DocumentIndex, findChapterIndex, type WordRange } from "../document";
import { createSchedule } from "../scheduling";
import { restoreCard } from "./cards";
import type { Card, Highlight, HighlightTag, Study } from "./types";

export interface HighlightWithCard {
  readonly highlight: Highlight;
  /** Null for an `unclear` highlight, and when another highlight already has the same card. */
  readonly card: Card | null;
}

export interface TaggingContext {
  readonly today: CalendarDate;
  readonly languageCode: string | null;
}

export function getHighlightRange(highlight: Highlight): WordRange {
  return { start: highlight.startWord, end: highlight.endWord };
}

/**
 * Names a section after its chapter too, since titles such as "Summary" recur. Returns null when
 * `index` is unavailable or the document has a single chapter.
 */
export function findChapterTitle(index: DocumentIndex | null, highlight: Highlight): string | null {
  if (index === null || index.chapters.length === 1) return null;
  const chapterIndex = findChapterIndex(index, highlight.startWord);
  const chapter = index.chapters[chapterIndex];
  if (!chapter) return null;
  const parent = index.chapters
    .slice(0, chapterIndex)
    .findLast(({ level }) => level < chapter.level);
  return parent ? `${parent.title} › ${chapter.title}` : chapter.title;
}

export function findHighlight(study: Study, highlightId: string): HighlightWithCard | null {
  const highlight = study.highlights.find(({ id }) => id === highlightId);
  if (!highlight) return null;
  return { highlight, card: study.cards.find((card) => card.highlightId === highlightId) ?? null };
}

export function findHighlightAtRange(study: Study, range: WordRange): HighlightWithCard | null {
  const highlight = study.highlights.find(
    ({ startWord, endWord }) => startWord === range.start && endWord === range.end,
  );
  return highlight ? findHighlight(study, highlight.id) : null;
}

/** Returns every highlight with its card, in reading order. */
export function listHighlights(study: Study): HighlightWithCard[] {
  const cardByHighlightId = new Map(study.cards.map((card) => [card.highlightId, card]));
  return [...study.highlights]
    .sort((left, right) => left.startWord - right.startWord || left.endWord - right.endWord)
    .map((highlight) => ({ highlight, card: cardByHighlightId.get(highlight.id) ?? null }));
}

/**
 * Stores `highlight` and its card, and returns the id that it is stored under. Selecting more or
 * fewer words for the same tag and question corrects the earlier highlight, which keeps the wider
 * range and its card's schedule. Any other overlap is a highlight of its own.
 */
export function addHighlight(
  study: Study,
  highlight: Highlight,
  context: TaggingContext,
): { readonly study: Study; readonly highlightId: string } {
  const content = generateContent(highlight, context);
  const earlier = study.highlights.find(
    (other) =>
      other.tag === highlight.tag &&
      (containsHighlight(other, highlight) || containsHighlight(highlight, other)) &&
      generateContent(other, context)?.question === content?.question,
  );
  if (!earlier) {
    const card = content && createUniqueCard(study, highlight, content, context.today);
    return { study: putHighlight(study, { highlight, card }), highlightId: highlight.id };
  }
  if (containsHighlight(earlier, highlight)) return { study, highlightId: earlier.id };

  const card = findHighlight(study, earlier.id)?.card ?? null;
  const widened = {
    highlight: { ...highlight, id: earlier.id, createdAt: earlier.createdAt },
    card: card && !card.isEdited ? { ...card, ...content } : card,
  };
  return { study: putHighlight(study, widened), highlightId: earlier.id };
}

/**
 * Creates, regenerates or deletes the card. A new question starts a new schedule. With
 * `keepsEditedCard`, a card that the user edited survives the change to another card tag.
 */
export function retagHighlight(
  study: Study,
  highlightId: string,
  tag: HighlightTag,
  context: TaggingContext & { readonly keepsEditedCard: boolean },
): Study {
  const current = findHighlight(study, highlightId);
  if (!current || (current.highlight.tag === tag && current.card)) return study;
  const highlight = { ...current.highlight, tag };
  const content = generateContent(highlight, context);
  if (!content) return putHighlight(study, { highlight, card: null });

  const { card } = current;
  const keepsCard =
    card && ((card.isEdited && context.keepsEditedCard) || hasSameContent(card, content));
  return putHighlight(study, {
    highlight,
    card: keepsCard ? card : createUniqueCard(study, highlight, content, context.today),
  });
}

export function deleteHighlight(study: Study, highlightId: string): Study {
  return {
    ...study,
    highlights: study.highlights.filter(({ id }) => id !== highlightId),
    cards: study.cards.filter((card) => card.highlightId !== highlightId),
  };
}

/** Undoes a change or a deletion by putting back `previous`, with its card's review history. */
export function restoreHighlight(
  study: Study,
  previous: HighlightWithCard,
  today: CalendarDate,
): Study {
  const restored = putHighlight(study, previous);
  return previous.card ? restoreCard(restored, previous.card, today) : restored;
}

function putHighlight(study: Study, { highlight, card }: HighlightWithCard): Study {
  const { highlights, cards } = deleteHighlight(study, highlight.id);
  return {
    ...study,
    highlights: [...highlights, highlight],
    cards: card ? [...cards, card] : cards,
  };
}

function generateContent(
  { tag, text, sentenceText }: Highlight,
  { languageCode }: TaggingContext,
): CardContent | null {
  return tag === "unclear" ? null : generateQuestion(tag, text, { sentenceText, languageCode });
}

/** Returns null when another highlight already has a card with this `content`. */
function createUniqueCard(
  study: Study,
  highlight: Highlight,
  content: CardContent,
  today: CalendarDate,
): Card | null {
  const overlappingIds = new Set(
    study.highlights
      .filter((other) => other.startWord < highlight.endWord && highlight.startWord < other.endWord)
      .map(({ id }) => id),
  );
  const isDuplicate = study.cards.some(
    (card) =>
      card.highlightId !== highlight.id &&
      card.question === content.question &&
      (card.answer === content.answer || overlappingIds.has(card.highlightId)),
  );
  if (isDuplicate) return null;
  const schedule = createSchedule(today);
  return { id: createId(), highlightId: highlight.id, ...content, ...schedule, isEdited: false };
}

function containsHighlight(outer: Highlight, inner: Highlight): boolean {
  return outer.startWord <= inner.startWord && inner.endWord <= outer.endWord;
}

function hasSameContent(left: CardContent, right: CardContent): boolean {
  return left.question === right.question && left.answer === right.answer;
}

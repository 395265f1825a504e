import { toCalendarDate } from "../calendar/calendarDate";
import { findChapterTitle, type HighlightWithCard, type RecallSentence } from "../study";
import type { HighlightTag } from "../study/types";
import type { StudyNotes } from "./types";

type Labels = Readonly<Record<HighlightTag | "question" | "answer" | "recall", string>>;

/** Returns the highlights with their cards under chapter headings, then the recall sentences. */
export function formatMarkdownNotes(notes: StudyNotes, labels: Labels): string {
  const blocks = [`# ${escapeMarkdown(notes.title)}`];
  let currentChapterTitle: string | null = null;
  for (const entry of notes.entries) {
    const chapterTitle = findChapterTitle(notes.index, entry.highlight);
    if (chapterTitle !== null && chapterTitle !== currentChapterTitle) {
      blocks.push(`## ${escapeMarkdown(chapterTitle)}`);
    }
    currentChapterTitle = chapterTitle;
    blocks.push(...formatEntry(entry, labels));
  }
  if (notes.recallSentences.length > 0) {
    blocks.push(`## ${labels.recall}`, notes.recallSentences.map(formatRecallSentence).join("\n"));
  }
  return `${blocks.join("\n\n")}\n`;
}

function formatEntry({ highlight, card }: HighlightWithCard, labels: Labels): string[] {
  const blocks = [`**${labels[highlight.tag]}**`, `> ${escapeMarkdown(highlight.text)}`];
  if (!card) return blocks;
  const question = `- ${labels.question}: ${escapeMarkdown(card.question)}`;
  return [...blocks, `${question}\n- ${labels.answer}: ${escapeMarkdown(card.answer)}`];
}

function formatRecallSentence({ writtenAt, text }: RecallSentence): string {
  return `- ${toCalendarDate(writtenAt)}: ${escapeMarkdown(text)}`;
}

/** Returns `text` as one line in which no character is Markdown or HTML syntax. */
function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, " ")
    .trim()
    .replace(/[\\`*_[\]<>&#|~$=]|^[-+]/g, "\\$&")
    .replace(/^(\d+)([.)])/, "$1\\$2");
}

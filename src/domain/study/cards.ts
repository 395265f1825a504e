import type { CalendarDate } from "../calendar/calendarDate";
import type { CardContent } from "../cards/types";
import { type Grade, gradeCard, rescheduleCard } from "../scheduling";
import type { Card, Study } from "./types";

export function listBlankFields(content: CardContent): (keyof CardContent)[] {
  return (["question", "answer"] as const).filter((field) => content[field].trim() === "");
}

export function editCard(study: Study, cardId: string, content: CardContent): Study {
  const [blankField] = listBlankFields(content);
  if (blankField) throw new RangeError(`The ${blankField} of card "${cardId}" is blank.`);
  const question = content.question.trim();
  const answer = content.answer.trim();
  return updateCard(study, cardId, (card) =>
    card.question === question && card.answer === answer
      ? card
      : { ...card, question, answer, isEdited: true },
  );
}

export function recordGrade(
  study: Study,
  cardId: string,
  grade: Grade,
  today: CalendarDate,
): Study {
  const examDate = study.exam?.examDate ?? null;
  return updateCard(study, cardId, (card) => gradeCard(card, grade, { today, examDate }));
}

/** Puts back the schedule of `previous`. The card keeps any edit that was made since. */
export function restoreCard(study: Study, previous: Card, today: CalendarDate): Study {
  const examDate = study.exam?.examDate ?? null;
  return updateCard(study, previous.id, ({ question, answer, isEdited }) => {
    const card = { ...previous, question, answer, isEdited };
    // The exam date may have changed since `previous` was taken.
    const isStale = card.state === "done" || (examDate !== null && card.dueAt >= examDate);
    return isStale ? rescheduleCard(card, { today, examDate }) : card;
  });
}

function updateCard(study: Study, cardId: string, update: (card: Card) => Card): Study {
  return { ...study, cards: study.cards.map((card) => (card.id === cardId ? update(card) : card)) };
}

import {
  addHighlight,
  deleteHighlight,
  editCard,
  findChapterTitle,
  findHighlight,
  listHighlights,
  recordGrade,
  restoreHighlight,
  retagHighlight,
  setExamDate,
} from ".";
import { buildCard, buildHighlight, buildStudy, TODAY } from "./testing/builders";
import { EMPTY_STUDY } from "./types";

const CONTEXT = { today: TODAY, languageCode: "en" };
const SENTENCE = buildHighlight().text;
const PARTIAL = { endWord: 16, text: "Osmosis is the movement of water", sentenceText: SENTENCE };

const add = (study, changes) => addHighlight(study, buildHighlight(changes), CONTEXT).study;
const retag = (study, tag, keepsEditedCard = false) =>
  retagHighlight(study, "highlight", tag, { ...CONTEXT, keepsEditedCard });
const gradeFirstCard = (study) => recordGrade(study, study.cards[0].id, "good", TODAY);
const editFirstCard = (study) =>
  editCard(study, study.cards[0].id, { question: "Mine?", answer: "Yes." });

describe("addHighlight", () => {
  it("creates a card that is due today", () => {
    expect(add(EMPTY_STUDY).cards).toEqual([buildCard({ id: expect.any(String) })]);
  });

  it("creates no card for an unclear highlight", () => {
    expect(listHighlights(add(EMPTY_STUDY, { tag: "unclear" }))).toEqual([
      { highlight: buildHighlight({ tag: "unclear" }), card: null },
    ]);
  });

  it("changes nothing when the same words are tagged the same way again", () => {
    const study = add(EMPTY_STUDY);
    expect(add(study, { id: "repeat" })).toBe(study);
  });

  it("keeps the wider highlight when part of it gives the same question", () => {
    const study = add(EMPTY_STUDY);
    expect(add(study, { id: "part", ...PARTIAL })).toBe(study);
  });

  it("widens a highlight and its answer, keeping the card's schedule", () => {
    const study = add(gradeFirstCard(add(EMPTY_STUDY, PARTIAL)), { id: "whole" });
    expect(study.highlights).toEqual([buildHighlight()]);
    expect(study.cards).toMatchObject([{ answer: buildCard().answer, reps: 1 }]);
  });

  it("keeps the user's wording when a highlight is widened", () => {
    const study = add(editFirstCard(add(EMPTY_STUDY, PARTIAL)), { id: "whole" });
    expect(study.cards).toMatchObject([{ question: "Mine?" }]);
  });

  it("keeps both of two overlapping highlights that ask different questions", () => {
    const word = { id: "word", startWord: 15, endWord: 16, text: "water", sentenceText: SENTENCE };
    const study = add(add(EMPTY_STUDY), word);
    expect(study.cards.map(({ answer }) => answer)).toEqual([buildCard().answer, "water"]);
  });

  it.each([
    ["elsewhere in the text", { startWord: 500, endWord: 509 }],
    ["in a partial overlap", { startWord: 12, endWord: 25 }],
  ])("stores the highlight but no second card for the same question %s", (_, range) => {
    const study = add(add(EMPTY_STUDY), { id: "second", ...range });
    expect([study.highlights.length, study.cards.length]).toEqual([2, 1]);
  });

  it("makes a second card for another definition of the same term", () => {
    const other = {
      id: "other",
      startWord: 500,
      endWord: 505,
      text: "Osmosis is a passive process.",
    };
    expect(add(add(EMPTY_STUDY), other).cards).toHaveLength(2);
  });
});

describe("retagHighlight", () => {
  it("creates a card when an unclear highlight is understood", () => {
    expect(retag(add(EMPTY_STUDY, { tag: "unclear" }), "definition").cards).toHaveLength(1);
  });

  it("deletes the card when the highlight becomes unclear", () => {
    expect(retag(add(EMPTY_STUDY), "unclear").cards).toEqual([]);
  });

  it("starts a new schedule for a new question", () => {
    const study = retag(gradeFirstCard(add(EMPTY_STUDY)), "keypoint");
    expect(study.cards).toMatchObject([{ answer: "movement", state: "new", dueAt: TODAY }]);
  });

  it("keeps the schedule when the new tag gives the same card", () => {
    const study = gradeFirstCard(add(EMPTY_STUDY, { tag: "date" }));
    expect(retag(study, "keypoint").cards).toEqual(study.cards);
  });

  it.each([
    [true, "Yes."],
    [false, "movement"],
  ])("with keepsEditedCard %s, an edited card's answer is %s", (keepsEditedCard, answer) => {
    const study = retag(editFirstCard(add(EMPTY_STUDY)), "keypoint", keepsEditedCard);
    expect(study.cards).toMatchObject([{ answer }]);
  });

  it("gives a highlight its own card once the duplicate is gone", () => {
    const both = add(add(EMPTY_STUDY, { id: "first", startWord: 0, endWord: 9 }));
    expect(retag(deleteHighlight(both, "first"), "definition").cards).toHaveLength(1);
  });
});

describe("deleting and restoring", () => {
  const card = buildCard({ intervalDays: 15, lastReviewedAt: TODAY, dueAt: "2027-03-16" });
  const study = buildStudy([card]);
  const previous = findHighlight(study, "highlight");
  const deleted = deleteHighlight(study, "highlight");

  it("deletes the card with its highlight", () => {
    expect(deleted).toEqual(EMPTY_STUDY);
  });

  it("restores the highlight with its card's schedule", () => {
    expect(restoreHighlight(deleted, previous, TODAY)).toEqual(study);
  });

  it("reschedules a restored card for an exam that was set in between", () => {
    const restored = restoreHighlight(setExamDate(deleted, "2027-03-11", TODAY), previous, TODAY);
    expect(restored.cards[0].dueAt).toBe("2027-03-04");
  });
});

it("lists highlights in reading order", () => {
  const study = add(add(EMPTY_STUDY), { id: "earlier", startWord: 0, endWord: 2, tag: "unclear" });
  expect(listHighlights(study).map(({ highlight }) => highlight.id)).toEqual([
    "earlier",
    "highlight",
  ]);
});

it.each([
  [0, "Cells"],
  [20, "Cells › Summary"],
  [40, "Genes › Summary"],
])("locates the highlight at word %i in %j", (startWord, expectedTitle) => {
  const chapters = [
    { title: "Cells", level: 1, startWordIndex: 0 },
    { title: "Summary", level: 2, startWordIndex: 20 },
    { title: "Genes", level: 1, startWordIndex: 30 },
    { title: "Summary", level: 2, startWordIndex: 40 },
  ];
  expect(findChapterTitle({ chapters }, buildHighlight({ startWord }))).toBe(expectedTitle);
});

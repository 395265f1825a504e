import {
  clearExam,
  editCard,
  recordGrade,
  restoreCard,
  setExamDate,
  setExamRange,
  sortDocumentsByUrgency,
} from ".";
import { buildCard, buildStudy, TODAY } from "./testing/builders";

const STUDY = buildStudy([buildCard()]);

describe("editCard", () => {
  it("stores trimmed text and marks the card as edited", () => {
    expect(editCard(STUDY, "card", { question: " Why? ", answer: "Because.\n" }).cards).toEqual([
      buildCard({ question: "Why?", answer: "Because.", isEdited: true }),
    ]);
  });

  it("does not mark a card that is saved unchanged", () => {
    expect(editCard(STUDY, "card", buildCard()).cards[0].isEdited).toBe(false);
  });

  it("rejects a blank answer", () => {
    expect(() => editCard(STUDY, "card", { question: "Why?", answer: " " })).toThrow(/answer/);
  });
});

it("keeps an edit when the grade before it is undone", () => {
  const content = { question: "Why?", answer: "Because." };
  const edited = editCard(recordGrade(STUDY, "card", "good", TODAY), "card", content);
  expect(restoreCard(edited, buildCard(), TODAY).cards).toEqual([
    buildCard({ ...content, isEdited: true }),
  ]);
});

describe("the exam", () => {
  const range = { start: 100, end: 200 };
  const withExam = setExamRange(setExamDate(STUDY, "2027-03-31", TODAY), range);

  it("keeps its review-only days when the same date is saved later", () => {
    expect(setExamDate(withExam, "2027-03-31", "2027-03-20")).toBe(withExam);
  });

  it("keeps its chapters and gets new review-only days when it moves", () => {
    expect(setExamDate(withExam, "2027-03-11", TODAY).exam).toEqual({
      examDate: "2027-03-11",
      reviewStartDate: "2027-03-09",
      range,
    });
  });

  it("reopens done cards when it is cleared", () => {
    const done = recordGrade(withExam, "card", "good", "2027-03-30");
    expect(clearExam(done, "2027-04-02")).toMatchObject({
      exam: null,
      cards: [{ state: "review", dueAt: "2027-04-02" }],
    });
  });
});

it("sorts documents by their coming exam, then by recent use", () => {
  const documents = [
    { id: "passed", createdAt: 1, lastReadAt: null },
    { id: "far", createdAt: 2, lastReadAt: null },
    { id: "recent", createdAt: 0, lastReadAt: 9 },
    { id: "near", createdAt: 0, lastReadAt: null },
  ];
  const studies = {
    passed: setExamDate(STUDY, "2027-02-01", "2027-02-01"),
    far: setExamDate(STUDY, "2027-05-01", TODAY),
    near: setExamDate(STUDY, "2027-03-05", TODAY),
  };
  const ids = sortDocumentsByUrgency(documents, studies, TODAY).map(({ id }) => id);
  expect(ids).toEqual(["near", "far", "recent", "passed"]);
});

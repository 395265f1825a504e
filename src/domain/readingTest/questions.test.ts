import { countCorrectAnswers, TEST_QUESTIONS } from "./questions";
import { createStarterDocument } from "./starterDocument";
import { TEST_WPM } from "./suggestMode";

const passage = createStarterDocument()
  .blocks.map((block) => block.text)
  .join(" ");

it("has a passage that takes about a minute", () => {
  expect(passage.split(" ").length / TEST_WPM).toBeCloseTo(1, 1);
});

it("asks three questions", () => {
  expect(TEST_QUESTIONS).toHaveLength(3);
});

it("puts each answer at a different index", () => {
  const answerIndexes = TEST_QUESTIONS.map(({ options, answer }) => options.indexOf(answer));
  expect(new Set(answerIndexes).size).toBe(3);
});

it.each(TEST_QUESTIONS)("mentions only the answer to $question in the passage", (question) => {
  const mentionedOptions = question.options.filter((option) =>
    passage.toLowerCase().includes(option.toLowerCase()),
  );
  expect(mentionedOptions).toEqual([question.answer]);
});

it("counts neither a wrong option nor a skipped question as correct", () => {
  expect(countCorrectAnswers(["A glacier", "Nine minutes", null])).toBe(1);
});

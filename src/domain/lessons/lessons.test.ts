import { getLessonParagraphs, LESSONS } from "./lessons";

const countWords = (text: string) => text.split(/\s+/).length;

it("has nine lessons with distinct ids", () => {
  expect(LESSONS).toHaveLength(9);
  expect(new Set(LESSONS.map((lesson) => lesson.id)).size).toBe(9);
});

it("rates only self-testing and spacing as strong", () => {
  const strongLessons = LESSONS.filter((lesson) => lesson.evidence === "strong");
  expect(strongLessons.map((lesson) => lesson.id)).toEqual(["retrieval", "spacing"]);
});

describe.each(LESSONS)("lesson $id", (lesson) => {
  it("has a body of at least 150 words", () => {
    expect(countWords(lesson.body)).toBeGreaterThanOrEqual(150);
  });

  it("has at most 250 words, with its exercise and caveats", () => {
    const text = [lesson.body, lesson.tryNow, lesson.limits, lesson.adhd].join(" ");
    expect(countWords(text)).toBeLessThanOrEqual(250);
  });

  it("has no paragraph over 60 words", () => {
    expect(Math.max(...getLessonParagraphs(lesson).map(countWords))).toBeLessThanOrEqual(60);
  });

  it("says what is known for ADHD", () => {
    expect(lesson.adhd).toContain("ADHD");
  });
});

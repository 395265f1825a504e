import fc from "fast-check";

import { createPassage } from "./testing/createPassage";
import { createUtterance, findSpokenWordIndex, isPronounceable } from "./utterance";

const passage = createPassage("Cells divide often. Some never do.", 100);

it("ends an utterance at the sentence end", () => {
  expect(createUtterance(passage, 100)).toEqual({
    text: "Cells divide often.",
    range: { start: 100, end: 103 },
    wordOffsets: [0, 6, 13],
  });
});

it("starts an utterance in the middle of a sentence", () => {
  expect(createUtterance(passage, 104).text).toBe("never do.");
});

it("adds no space between words that have no separator", () => {
  const words = ["细胞", "分裂。"].map((text) => ({ text, separator: "", isSentenceEnd: false }));

  expect(createUtterance({ startWordIndex: 0, words }, 0).text).toBe("细胞分裂。");
});

it("splits a long sentence between words at 1,000 characters", () => {
  const utterance = createUtterance(createPassage(Array(300).fill("mitochond").join(" ")), 0);

  expect(utterance.range).toEqual({ start: 0, end: 100 });
  expect(utterance.text).toHaveLength(999);
});

it("truncates a single word that exceeds the limit", () => {
  const utterance = createUtterance(createPassage(`${"ACGT".repeat(2000)} follows.`), 0);

  expect(utterance.range).toEqual({ start: 0, end: 1 });
  expect(utterance.text).toHaveLength(1000);
});

it.each([
  ["* * *", false],
  ["…", false],
  ["1972.", true],
  ["Клетка.", true],
])("classifies %j as pronounceable: %s", (text, expected) => {
  expect(isPronounceable(createUtterance(createPassage(text), 0))).toBe(expected);
});

it.each([
  [-1, 100],
  [5, 100],
  [6, 101],
  [999, 102],
])("maps offset %i to word %i", (charIndex, expectedWordIndex) => {
  expect(findSpokenWordIndex(createUtterance(passage, 100), charIndex)).toBe(expectedWordIndex);
});

it("maps every UTF-16 offset inside a word to that word", () => {
  const wordText = fc.string({ unit: fc.constantFrom("a", "é", "𝛼"), minLength: 1 });
  fc.assert(
    fc.property(fc.array(wordText, { minLength: 1 }), (wordTexts) => {
      const utterance = createUtterance(createPassage(wordTexts.join(" "), 7), 7);
      const expectedIndexes = wordTexts.flatMap((text, index) =>
        Array(text.length + 1).fill(7 + index),
      );

      expect(expectedIndexes.map((_, offset) => findSpokenWordIndex(utterance, offset))).toEqual(
        expectedIndexes,
      );
    }),
    { seed: 5 },
  );
});

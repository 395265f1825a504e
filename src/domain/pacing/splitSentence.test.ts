import fc from "fast-check";

import { splitSentence } from "./splitSentence";
import { buildWords } from "./testing/buildPage";

/** Holds two rows of three two-letter words. */
const AREA = { rowWidthEm: 5.5, rowCount: 2 };

const getPartEnds = (text: string) => splitSentence(buildWords(text), AREA).map(({ end }) => end);

it("keeps a sentence that fits in one part", () => {
  expect(getPartEnds("aa aa aa, aa aa aa")).toEqual([6]);
});

it("fills each part when the sentence has no clause boundary", () => {
  expect(getPartEnds("aa aa aa aa aa aa aa aa")).toEqual([6, 8]);
});

it("ends a part at a clause boundary in its second half", () => {
  expect(getPartEnds("aa aa aa aa, aa aa aa aa")).toEqual([4, 8]);
});

it("ignores a clause boundary that would leave the part mostly empty", () => {
  expect(getPartEnds("aa, aa aa aa aa aa aa aa")).toEqual([6, 8]);
});

it("counts the rows that an overlong word breaks onto", () => {
  expect(getPartEnds("aaaaaaaaaaaa aa")).toEqual([1, 2]);
});

it("counts each line of verse as a row", () => {
  const words = buildWords("aa aa aa").map((word) => ({ ...word, separator: "\n" }));

  expect(splitSentence(words, AREA).map(({ end }) => end)).toEqual([2, 3]);
});

it("puts every word in exactly one non-empty part, in any area", () => {
  const arbitraryText = fc.array(fc.constantFrom("a", "cell,", "x".repeat(80)), { minLength: 1 });
  fc.assert(
    fc.property(arbitraryText, fc.nat(30), fc.nat(6), (tokens, rowWidthEm, rowCount) => {
      const parts = splitSentence(buildWords(tokens.join(" ")), { rowWidthEm, rowCount });

      expect([...parts.map(({ start }) => start), tokens.length]).toEqual([
        0,
        ...parts.map(({ end }) => end),
      ]);
      expect(parts.every(({ start, end }) => end > start)).toBe(true);
    }),
    { seed: 3 },
  );
});

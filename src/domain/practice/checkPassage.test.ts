import fc from "fast-check";

import { checkPassage } from "./checkPassage";
import { splitPassage } from "./passage";

const toWords = (passage: string) => splitPassage(passage).map((word) => word.text);
const getMissedWords = (passage: string, answer: string) => {
  const words = toWords(passage);
  const { recalledFlags } = checkPassage(words, answer);
  return words.filter((_, index) => !recalledFlags[index]);
};

it.each([
  ["Stop, look — and listen!", "stop look and listen"],
  ["It’s a well-known fact.", "its a well known fact"],
  ["It is well known.", "It is well-known"],
  ["the U.S. Senate", "the US senate"],
  ["学而时习之，不亦说乎", "学而时习之不亦说乎"],
])("accepts %j typed as %j", (passage, answer) => {
  expect(getMissedWords(passage, answer)).toEqual([]);
});

it("marks only the omitted word as missed", () => {
  expect(getMissedWords("to be or not to be", "to be not to be")).toEqual(["or"]);
});

it("marks every word as missed for an empty answer", () => {
  expect(getMissedWords("to be or", "")).toEqual(["to", "be", "or"]);
});

it("reports the words that the passage does not have", () => {
  expect(checkPassage(toWords("a net force"), "a big net force acts").extraTerms).toEqual([
    "big",
    "acts",
  ]);
});

it("recalls as many words as any subsequence of the passage has", () => {
  const entries = fc.array(fc.tuple(fc.constantFrom("cat", "dog", "owl"), fc.boolean()));
  fc.assert(
    fc.property(entries, (pairs) => {
      const keptWords = pairs.filter(([, isKept]) => isKept).map(([word]) => word);
      const result = checkPassage(
        pairs.map(([word]) => word),
        keptWords.join(" "),
      );
      expect(result.recalledFlags.filter(Boolean)).toHaveLength(keptWords.length);
      expect(result.extraTerms).toEqual([]);
    }),
    { seed: 1 },
  );
});

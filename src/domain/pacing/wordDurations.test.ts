import fc from "fast-check";

import { buildPage } from "./testing/buildPage";
import { getWordDurationsMs, MIN_WORD_DURATION_MS } from "./wordDurations";

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

const arbitraryWord = fc.constantFrom("cell", "cell,", "cell.", "mitochondria", "1972.", "a");
const arbitraryParagraph = fc.array(arbitraryWord, { minLength: 1, maxLength: 40 });
const arbitraryPage = fc
  .array(arbitraryParagraph, { minLength: 1, maxLength: 12 })
  .map((paragraphs) => buildPage(paragraphs.map((words) => words.join(" "))));
const arbitraryWpm = fc.integer({ min: 100, max: 600 });

it.each([
  ["a comma", "one two, three four", 1.5],
  ["a comma inside quotes", "one two,” three four", 1.5],
  ["a sentence end", "one two. three four", 2],
  ["a long word", "one mitochondria three four", 1.3],
  ["a number", "one 1972 three four", 1.3],
  ["a paragraph end", "one two", 2.5],
])("weights %s against a plain word", (_, text, expectedRatio) => {
  const [plainMs, weightedMs] = getWordDurationsMs(buildPage([text]), 250);

  expect(weightedMs! / plainMs!).toBeCloseTo(expectedRatio);
});

it("makes any page take wordCount / wpm minutes", () => {
  fc.assert(
    fc.property(arbitraryPage, arbitraryWpm, (page, wpm) => {
      expect(sum(getWordDurationsMs(page, wpm))).toBeCloseTo((page.range.end / wpm) * 60_000);
    }),
    { seed: 1 },
  );
});

it("never gives a word less than the minimum duration", () => {
  fc.assert(
    fc.property(arbitraryPage, arbitraryWpm, (page, wpm) => {
      expect(Math.min(...getWordDurationsMs(page, wpm))).toBeGreaterThan(
        MIN_WORD_DURATION_MS - 1e-6,
      );
    }),
    { seed: 2 },
  );
});

it("keeps pauses longer than plain words when it compresses the weights", () => {
  const durationsMs = getWordDurationsMs(buildPage(["Yes no.", "Yes.", "No."]), 600);

  expect(durationsMs[0]).toBeCloseTo(MIN_WORD_DURATION_MS);
  expect(durationsMs[1]).toBeGreaterThan(100);
});

it("leaves notes out of the average", () => {
  const page = buildPage(["one two three", { kind: "note", text: "a. b. c. d." }]);

  expect(sum(getWordDurationsMs(page, 200).slice(0, 3))).toBeCloseTo(900);
});

it("gives the words of a page of notes the mean duration", () => {
  expect(getWordDurationsMs(buildPage([{ kind: "note", text: "a b" }]), 200)).toEqual([300, 300]);
});

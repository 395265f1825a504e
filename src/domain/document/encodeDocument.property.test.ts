import fc from "fast-check";

import { parseIndex, serializeIndex } from "./indexFormat";
import { WORDS_PER_PAGE } from "./limits";
import { BLOCK_KINDS } from "./source";
import { createTestDocument } from "./testing/createTestDocument";

const PARAMETERS = { seed: 2027, numRuns: 60 };

const pieceArbitrary = fc.oneof(
  fc.constantFrom("word ", "Word ", "end. ", "Dr. ", "— ", "--", "« ", " ! ", '"', "\n", "\t"),
  fc.constantFrom("细胞", "。", "「", "です", "ภาษา", "שלום ", "😀", "e\u0301", "x".repeat(90)),
  fc.string({ unit: "binary", maxLength: 4 }),
);
const blockArbitrary = fc.record({
  kind: fc.constantFrom(...BLOCK_KINDS),
  text: fc
    .tuple(fc.array(pieceArbitrary, { maxLength: 30 }), fc.constantFrom(1, 1, 1, 20, 400))
    .map(([pieces, repeatCount]) => pieces.join("").repeat(repeatCount)),
});
const sourceArbitrary = fc
  .array(fc.tuple(blockArbitrary, fc.option(fc.integer({ min: 1, max: 3 }))), { maxLength: 20 })
  .map((entries) => ({
    blocks: [...entries.map(([block]) => block), { kind: "paragraph" as const, text: "End." }],
    chapters: entries.flatMap(([, level], startBlockIndex) =>
      level === null ? [] : [{ title: "Chapter", level, startBlockIndex }],
    ),
  }));

it("never loses or reorders a character", async () => {
  await fc.assert(
    fc.asyncProperty(sourceArbitrary, async ({ blocks, chapters }) => {
      const { pages } = await createTestDocument(blocks, { chapters });

      const actual = pages
        .flatMap((page) => page.blocks)
        .map((block) => block.figureText ?? block.words.map((word) => word.text).join(""));
      const expected = blocks.map((block) => block.text);
      expect(actual.join("").replace(/\s/g, "")).toBe(expected.join("").replace(/\s/g, ""));
    }),
    PARAMETERS,
  );
});

it("covers every word index once, with bounded pages of non-empty words", async () => {
  await fc.assert(
    fc.asyncProperty(sourceArbitrary, async ({ blocks, chapters }) => {
      const { text, pages } = await createTestDocument(blocks, { chapters });

      let wordIndex = 0;
      for (const page of pages) {
        const words = page.blocks.flatMap((block) => block.words);
        expect(page.range).toEqual({ start: wordIndex, end: wordIndex + words.length });
        expect(words.length).toBeGreaterThan(0);
        expect(words.length).toBeLessThanOrEqual(2 * WORDS_PER_PAGE);
        expect(words.filter((word) => word.text === "")).toEqual([]);
        wordIndex += words.length;
      }
      expect(text.index.wordCount).toBe(wordIndex);
    }),
    PARAMETERS,
  );
});

it("reads back the index that it wrote", async () => {
  await fc.assert(
    fc.asyncProperty(sourceArbitrary, async ({ blocks, chapters }) => {
      const { text } = await createTestDocument(blocks, { chapters });

      expect(parseIndex(serializeIndex(text.index))).toEqual(text.index);
    }),
    { ...PARAMETERS, numRuns: 20 },
  );
});

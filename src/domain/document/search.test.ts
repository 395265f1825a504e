import { AbortError } from "../createYieldPoint";
import { createDocumentText } from "./createDocumentText";
import { MAX_MATCH_COUNT } from "./search";
import { createProse, createTestDocument } from "./testing/createTestDocument";
import type { SearchMatch } from "./types";

async function findMatches(paragraphs: string[], query: string) {
  const { text } = await createTestDocument(paragraphs);
  const matches: SearchMatch[] = [];
  await text.search(query, { onMatches: (batch) => matches.push(...batch) });
  return matches;
}

it.each([
  ["case", "The Cell wall.", "CELL", "Cell"],
  ["accents in the text", "Un café noir.", "cafe", "café"],
  ["accents in the query", "A naive guess.", "naïve", "naive"],
  ["a sharp s", "Die Straße endet.", "strasse", "Straße"],
  ["a final sigma", "Ο λόγος μένει.", "ΛΟΓΟΣ", "λόγος"],
  ["Arabic vowel marks", "هذا كِتَاب جديد", "كتاب", "كِتَاب"],
  ["the style of an apostrophe", "I don’t know.", "don't", "don’t"],
  ["punctuation in a phrase", "A well-known, old tale.", " well known  old", "well-known, old"],
  ["the units of Chinese", "细胞是生命的基本单位。", "生命", "是生命的"],
  ["regular expression syntax", "Use c++ or a[0] here.", "c++ or a[0]", "c++ or a[0]"],
])("ignores %s", async (_, paragraph, query, expected) => {
  expect((await findMatches([paragraph], query)).map((match) => match.text)).toEqual([expected]);
});

it("returns the word range and the surrounding text of a match in a later chunk", async () => {
  expect(await findMatches([createProse(12_000)], "w11016 w11017")).toEqual([
    {
      range: { start: 11_016, end: 11_018 },
      before: "…w11011 w11012 w11013 w11014 w11015 ",
      text: "w11016 w11017",
      after: expect.stringMatching(/^ w11018 .* w11029\.$/),
    },
  ]);
});

it("takes the surrounding text from the block of the match only", async () => {
  expect(await findMatches(["Before.", "The cell wall", "After."], "cell")).toMatchObject([
    { before: "The ", text: "cell", after: " wall" },
  ]);
});

it("reports a word once when it contains the query twice", async () => {
  expect(await findMatches(["A banana."], "an")).toHaveLength(1);
});

it.each(["", "  ", "?!", "absent"])("finds nothing for %j", async (query) => {
  expect(await findMatches(["Some text?!"], query)).toEqual([]);
});

it("stops at MAX_MATCH_COUNT", async () => {
  expect(await findMatches([createProse(2_000)], "w")).toHaveLength(MAX_MATCH_COUNT);
});

it("reports nothing more once it is aborted", async () => {
  const { text } = await createTestDocument(Array(100).fill(createProse(150)));
  const controller = new AbortController();
  const onMatches = jest.fn(() => controller.abort());

  await expect(text.search("w149", { onMatches, signal: controller.signal })).rejects.toThrow(
    AbortError,
  );
  expect(onMatches).toHaveBeenCalledTimes(1);
});

it("leaves the page being read in the cache", async () => {
  const document = await createTestDocument([createProse(40_000)]);
  const text = createDocumentText(document.text.index, async (i) => document.chunks[i]!);
  const page = await text.loadPage(0);

  await text.search("absent", { onMatches: jest.fn() });

  expect(text.getCachedPage(0)).toBe(page);
});

import { AbortError } from "../createYieldPoint";
import { encodeDocument } from "./encodeDocument";
import { WORDS_PER_PAGE } from "./limits";
import { getRangeText, getWord } from "./lookups";
import { MAX_CHAPTER_COUNT } from "./normalizeChapters";
import type { SourceBlock } from "./source";
import { createProse, createTestDocument, createTestSource } from "./testing/createTestDocument";
import type { Page } from "./types";

const createHeading = (text: string): SourceBlock => ({ kind: "heading", text, level: 2 });
const createFigure = (text: string): SourceBlock => ({ kind: "figure", text });
const getWordCounts = (pages: Page[]) => pages.map(({ range }) => range.end - range.start);
const getKinds = (pages: Page[]) => pages.map((page) => page.blocks.map((block) => block.kind));
const createChapter = (startBlockIndex: number, level = 1) => ({
  title: `Chapter at ${startBlockIndex}`,
  level,
  startBlockIndex,
});

describe("pagination", () => {
  it("fills pages with whole paragraphs", async () => {
    const { pages } = await createTestDocument(Array(7).fill(createProse(100)));

    expect(getWordCounts(pages)).toEqual([300, 300, 100]);
  });

  it("breaks a long paragraph at a sentence end and marks the continuation", async () => {
    const { pages } = await createTestDocument([createProse(500)]);

    expect(getWord(pages[0]!, pages[0]!.range.end - 1).text).toMatch(/\.$/);
    expect(pages.map((page) => page.blocks.map((block) => block.isContinuation))).toEqual([
      [undefined],
      [true],
    ]);
  });

  it("moves a heading to the page of the text under it", async () => {
    const { pages } = await createTestDocument([
      createProse(280),
      createHeading("Next"),
      createProse(100),
    ]);

    expect(getKinds(pages)).toEqual([["paragraph"], ["heading", "paragraph"]]);
  });

  it("starts a page at each top-level chapter", async () => {
    const chapters = [createChapter(0), createChapter(1)];
    const { pages } = await createTestDocument(["One two.", "Three."], { chapters });

    expect(getWordCounts(pages)).toEqual([2, 1]);
  });

  it("puts a part title on the page of its first chapter", async () => {
    const blocks = ["Preface.", createHeading("Part"), createHeading("Chapter"), "Text."];
    const chapters = [createChapter(0), createChapter(1), createChapter(2)];
    const { pages } = await createTestDocument(blocks, { chapters });

    expect(getKinds(pages)).toEqual([["paragraph"], ["heading", "heading", "paragraph"]]);
  });

  it("puts tiny sub-chapters together on pages that are at least half full", async () => {
    const blocks = Array.from({ length: 40 }, () => [
      createHeading("Term"),
      createProse(19),
    ]).flat();
    const chapters = Array.from({ length: 40 }, (_, i) => createChapter(i * 2, i === 0 ? 1 : 2));
    const { pages } = await createTestDocument(blocks, { chapters });

    expect(getWordCounts(pages)).toEqual([120, 120, 120, 120, 120, 120, 80]);
  });

  it("keeps a figure that ends a chapter or the document on the last page of text", async () => {
    const blocks = [createProse(300), createFigure("A"), createProse(300), createFigure("B")];
    const chapters = [createChapter(0), createChapter(2)];
    const { pages } = await createTestDocument(blocks, { chapters });

    expect(getKinds(pages)).toEqual(Array(2).fill(["paragraph", "figure"]));
  });

  it("draws one marker for a run of figures without text", async () => {
    const { pages } = await createTestDocument([...Array(50).fill(createFigure("")), "Text."]);

    expect(getKinds(pages)).toEqual([["figure", "paragraph"]]);
  });

  it("paginates a document that has only headings", async () => {
    const { pages } = await createTestDocument(Array(500).fill(createHeading("Entry")));

    expect(Math.max(...pages.map((page) => page.blocks.length))).toBeLessThan(60);
  });

  it.each([
    ["no line break", createProse(150_000)],
    ["no sentence end", "word ".repeat(200_000).trim()],
    ["no space", "a".repeat(1_000_000)],
  ])("keeps all of a megabyte with %s, on pages of normal size", async (_, text) => {
    const { pages } = await createTestDocument([text]);

    const words = pages.flatMap((page) => page.blocks.flatMap((block) => block.words));
    expect(words.map((word) => word.text + word.separator).join("")).toBe(text);
    expect(Math.max(...getWordCounts(pages))).toBeLessThanOrEqual(WORDS_PER_PAGE * 1.25);
  });
});

describe("blocks", () => {
  it("keeps the indentation of code on both sides of a page break", async () => {
    const text = Array(200).fill("    total += 1").join("\n");
    const { pages } = await createTestDocument([{ kind: "preformatted", text }]);

    expect(pages.map((page) => page.blocks[0]!.indent)).toEqual(["    ", "    "]);
  });

  it("keeps the empty cells of a table row", async () => {
    const { pages } = await createTestDocument([{ kind: "tableRow", text: "\ta\t\tb" }]);

    expect(pages[0]!.blocks[0]).toMatchObject({
      indent: "\t",
      words: [{ separator: "\t\t" }, { separator: "" }],
    });
  });

  it("gives a figure its source page and no word index", async () => {
    const { pages } = await createTestDocument([
      { kind: "paragraph", text: "One two.", sourcePageStarts: [{ label: "iv", offset: 0 }] },
      createFigure("A cell"),
      "Three.",
    ]);

    expect(pages[0]!.blocks.slice(1)).toMatchObject([
      { figureText: "A cell", sourcePageLabel: "iv", startWordIndex: 2, words: [] },
      { startWordIndex: 2 },
    ]);
  });
});

describe("the index", () => {
  it("starts each source page at its first whole word", async () => {
    const text = createProse(5_000);
    const sourcePageStarts = [
      { label: "1", offset: 0 },
      { label: "2", offset: text.indexOf("w2345") },
      { label: "3", offset: text.indexOf("w4321") + 2 },
    ];
    const document = await createTestDocument([{ kind: "paragraph", text, sourcePageStarts }]);

    const startWordIndexes = document.text.index.sourcePages.map((page) => page.startWordIndex);
    expect(startWordIndexes).toEqual([0, 2345, 4322]);
  });

  it("names the text before the first chapter after the document", async () => {
    const { text } = await createTestDocument(["One two.", "Three."], {
      chapters: [createChapter(1)],
      bodyStartBlockIndex: 1,
    });

    expect(text.index.bodyStartWordIndex).toBe(2);
    expect(text.index.chapters).toEqual([
      { title: "Test document", level: 1, startWordIndex: 0 },
      { title: "Chapter at 1", level: 1, startWordIndex: 2 },
    ]);
  });

  it("drops chapters that have no words", async () => {
    const blocks = [createFigure("Cover"), "Text.", createFigure("Back")];
    const chapters = [createChapter(0), createChapter(1), createChapter(2)];
    const { text } = await createTestDocument(blocks, { chapters });

    expect(text.index.chapters.map((chapter) => chapter.title)).toEqual(["Chapter at 1"]);
  });

  it("drops the deepest level when there are too many chapters", async () => {
    const blocks = Array(MAX_CHAPTER_COUNT + 1).fill("Entry.");
    const chapters = blocks.map((_, index) => createChapter(index, index % 1_000 === 0 ? 1 : 2));
    const { text } = await createTestDocument(blocks, { chapters });

    expect(text.index.chapters.map((chapter) => chapter.startWordIndex)).toEqual([0, 1000, 2000]);
  });
});

it("encodes a one-word document", async () => {
  const { pages } = await createTestDocument(["Hello"]);

  expect(pages.map((page) => getRangeText(page, page.range))).toEqual(["Hello"]);
});

it("rejects a document with no words and writes nothing", async () => {
  const writeChunk = jest.fn();
  const source = createTestSource([" ", createFigure("A cell")]);

  await expect(encodeDocument(source, { writeChunk })).rejects.toThrow("no words");
  expect(writeChunk).not.toHaveBeenCalled();
});

it("stops writing once it is aborted", async () => {
  const controller = new AbortController();
  const writeChunk = jest.fn(async () => controller.abort());
  const source = createTestSource([createProse(20_000)]);

  await expect(encodeDocument(source, { writeChunk, signal: controller.signal })).rejects.toThrow(
    AbortError,
  );
  expect(writeChunk).toHaveBeenCalledTimes(1);
});

it("rejects with the error of a failed write", async () => {
  const writeChunk = () => Promise.reject(new Error("Disk full"));

  await expect(encodeDocument(createTestSource(["Text."]), { writeChunk })).rejects.toThrow(
    "Disk full",
  );
});

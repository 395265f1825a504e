import { findGapAround, findGapAt } from "./playbackGap";
import { buildPage } from "./testing/buildPage";

const CAPTIONED_FIGURE = { kind: "figure", isCaptioned: true } as const;
const ROW = { kind: "tableRow", text: "left right" } as const;
const NOTE = { kind: "note", text: "See above." } as const;

describe("findGapAt", () => {
  it.each([0, 1, 2])("finds none at word %i of two paragraphs", (wordIndex) => {
    expect(findGapAt(buildPage(["one two", "three"]), wordIndex)).toBeNull();
  });

  it.each([
    ["a captioned figure", [CAPTIONED_FIGURE], { start: 2, end: 2 }, ["figure"]],
    ["a whole table", [ROW, ROW], { start: 2, end: 6 }, ["tableRow", "tableRow"]],
    ["code", [{ kind: "preformatted", text: "x" }], { start: 2, end: 3 }, ["preformatted"]],
    ["nothing for an uncaptioned figure", [{ kind: "figure" }], { start: 2, end: 2 }, []],
    ["nothing for notes", [NOTE, NOTE], { start: 2, end: 6 }, []],
    ["a figure that follows a note", [NOTE, CAPTIONED_FIGURE], { start: 2, end: 4 }, ["figure"]],
  ] as const)("shows %s", (_, blocks, expectedRange, expectedKinds) => {
    const gap = findGapAt(buildPage(["one two", ...blocks, "three"]), 2);

    expect(gap?.range).toEqual(expectedRange);
    expect(gap?.shownBlocks.map((block) => block.kind)).toEqual(expectedKinds);
  });

  it("finds a figure at the end of the page", () => {
    expect(findGapAt(buildPage(["one two", CAPTIONED_FIGURE]), 2)?.shownBlocks).toHaveLength(1);
  });

  it("finds none at the end of a page that ends in prose", () => {
    expect(findGapAt(buildPage(["one two"]), 2)).toBeNull();
  });
});

describe("findGapAround", () => {
  const page = buildPage(["one two", ROW, ROW, NOTE, CAPTIONED_FIGURE, "three"]);

  it("starts at the first row for a word of a later row", () => {
    expect(findGapAround(page, 5)?.range).toEqual({ start: 2, end: 8 });
  });

  it.each([
    ["prose", 1],
    ["a note", 6],
    ["the word after a figure", 8],
  ])("finds none in %s", (_, wordIndex) => {
    expect(findGapAround(page, wordIndex)).toBeNull();
  });
});

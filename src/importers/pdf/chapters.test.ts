import { analyzeRuns, createFiller, describePages } from "./testing/analyzeRuns";

const createPage = (seed, text, style = { size: 18 }) => [
  { text, x: 72, y: 170, ...style },
  ...createFiller(seed),
];

describe("headings", () => {
  it("are ranked by size, with bold text of the body's size last", async () => {
    const blocks = await describePages(
      createPage(0, "Rivers"),
      createPage(1, "Sand", { font: "Bold" }),
      createPage(2, "Lakes"),
      createPage(3, "Reeds", { font: "Bold" }),
    );
    expect(blocks).toEqual([
      "heading1: Rivers",
      "heading2: Sand",
      "heading1: Lakes",
      "heading2: Reeds",
    ]);
  });

  it("include the chapter label above them", async () => {
    const page = [{ text: "Chapter 2", x: 72, y: 120, size: 14 }, ...createPage(0, "Lakes")];
    expect(await describePages(page)).toEqual(["heading1: Chapter 2 Lakes"]);
  });

  it("end before a paragraph that starts in lower case", async () => {
    const page = [
      ...createPage(0, "USAGE", { font: "Bold", y: 100 }),
      { text: "gauge read [name]", x: 90, y: 112 },
    ];
    expect(await describePages(page)).toEqual(["heading1: USAGE", "paragraph: gauge read [name]"]);
  });

  it("do not include a bold sentence", async () => {
    expect(await describePages(createPage(0, "Never wade in a flood.", { font: "Bold" }))).toEqual([
      "paragraph: Never wade in a flood.",
    ]);
  });
});

describe("chapters", () => {
  it("get the printed number that their bookmark omits", async () => {
    const pages = ["Chapter 3 Rivers", "3.1 Sand", "4 Lakes", "A Delta"].map((text, seed) =>
      createPage(seed, text),
    );
    const outline = ["Rivers", "Sand", "4 Lakes", "A Delta"].map((title, pageIndex) => ({
      title,
      level: 1,
      pageIndex,
      y: null,
    }));
    const { chapters } = await analyzeRuns(pages, { outline });
    expect(chapters.map(({ title }) => title)).toEqual([
      "Chapter 3 Rivers",
      "3.1 Sand",
      "4 Lakes",
      "A Delta",
    ]);
  });

  it("come from the headings when there is no outline, once for a repeated title", async () => {
    const { chapters } = await analyzeRuns([
      createPage(0, "Rivers"),
      createPage(1, "Rivers"),
      createPage(2, "Lakes"),
    ]);
    expect(chapters).toEqual([
      { title: "Rivers", level: 1, startBlockIndex: 0 },
      { title: "Lakes", level: 1, startBlockIndex: 4 },
    ]);
  });

  it("start at the text that spells a bookmark, which becomes a heading", async () => {
    const pages = [
      createPage(0, "Rivers"),
      [...createFiller(1, { y: 100 }), ...createPage(2, "1.1 Sand", {})],
    ];
    const outline = [
      { title: "Rivers", level: 1, pageIndex: 0, y: null },
      { title: "Sand", level: 2, pageIndex: 1, y: null },
    ];
    const { chapters, blocks } = await analyzeRuns(pages, { outline });
    expect(chapters[1]).toEqual({ title: "1.1 Sand", level: 2, startBlockIndex: 3 });
    expect(blocks[3]).toEqual({ kind: "heading", level: 2, text: "1.1 Sand" });
  });

  it("start at a bookmark's destination when no text spells it", async () => {
    const outline = [
      { title: "First", level: 1, pageIndex: 0, y: 792 },
      { title: "Second", level: 1, pageIndex: 0, y: 500 },
    ];
    const { chapters } = await analyzeRuns([[...createFiller(0), ...createFiller(1, { y: 400 })]], {
      outline,
    });
    expect(chapters.map(({ startBlockIndex }) => startBlockIndex)).toEqual([0, 1]);
  });

  it("ignore an outline that only lists the pages", async () => {
    const outline = [0, 1].map((pageIndex) => ({
      title: `Page ${pageIndex + 1}`,
      level: 1,
      pageIndex,
      y: null,
    }));
    const { chapters } = await analyzeRuns([createPage(0, "Rivers"), createPage(1, "Lakes")], {
      outline,
    });
    expect(chapters.map(({ title }) => title)).toEqual(["Rivers", "Lakes"]);
  });
});

import { analyzeRuns, createFiller, describePages, stackLines } from "../testing/analyzeRuns";

const createPages = (pageCount, getRuns) =>
  Array.from({ length: pageCount }, (_, index) => [...getRuns(index), ...createFiller(index)]);

const getLabels = ({ blocks }) =>
  blocks.flatMap((block) => block.sourcePageStarts ?? []).map(({ label }) => label);

describe("removes", () => {
  it.each([
    ["a constant header", () => [{ text: "The River", x: 72, y: 50 }]],
    [
      "headers that alternate",
      (index) => [{ text: index % 2 ? "A. Surveyor" : "The River", x: 72, y: 50 }],
    ],
    [
      "a footer that counts pages",
      (index) => [{ text: `Survey notes, page ${index + 1} of 4`, x: 72, y: 740 }],
    ],
    ["Roman page numbers", (index) => [{ text: ["i", "ii", "iii", "iv"][index], x: 300, y: 740 }]],
    [
      "a footer of two rows",
      (index) => stackLines(["Printed for the survey", `- ${index + 1} -`], { y: 730 }),
    ],
    [
      "a header that changes with each section",
      (index) => [
        { text: ["Sand", "Silt", "Clay", "Peat"][index], x: 72, y: 50 },
        { text: String(index + 7), x: 530, y: 50 },
      ],
    ],
    [
      "a header with the titles of the chapter and of a changing section",
      (index) => [
        { text: "Chapter 2. The River", x: 72, y: 50 },
        { text: ["Sand", "Silt", "Clay", "Peat"][index], x: 500, y: 50 },
      ],
    ],
  ])("%s", async (_, getRuns) => {
    expect(await describePages(...createPages(4, getRuns))).toEqual([]);
  });

  it("a large header with the page number on every second page", async () => {
    const createHeader = (index) => [
      { text: String(index + 1), x: 72, y: 50, size: 14 },
      { text: "A. Surveyor", x: 110, y: 50, size: 14 },
    ];
    expect(
      await describePages(...createPages(6, (index) => (index % 2 ? createHeader(index) : []))),
    ).toEqual([]);
  });

  it("the page number of a single page", async () => {
    expect(await describePages([...createFiller(0), { text: "1", x: 300, y: 700 }])).toEqual([]);
  });

  it("the address that a browser prints on a single page", async () => {
    expect(
      await describePages([
        ...createFiller(0),
        { text: "example.org/river", x: 30, y: 776, size: 8 },
      ]),
    ).toEqual([]);
  });

  it("a numbered header that is only on the second of two pages", async () => {
    const pages = createPages(2, (index) =>
      index === 0 ? [] : [{ text: "Miller 2", x: 480, y: 48 }],
    );
    expect(await describePages(...pages)).toEqual([]);
  });

  it("a header with no gap under it", async () => {
    const pages = [0, 1, 2].map((index) => [
      { text: `Miller ${index + 1}`, x: 72, y: 80 },
      ...createFiller(index, { y: 92 }),
    ]);
    expect(await describePages(...pages)).toEqual([]);
  });
});

describe("keeps", () => {
  it("numbered headings at the top of each page", async () => {
    const pages = createPages(3, (index) => [
      { text: `Question ${index + 1}`, x: 72, y: 90, font: "Bold" },
    ]);
    expect(await describePages(...pages)).toEqual([
      "heading1: Question 1",
      "heading1: Question 2",
      "heading1: Question 3",
    ]);
  });

  it("the text of pages that are identical", async () => {
    const page = stackLines(Array(10).fill("The river runs on."), { y: 80 });
    const blocks = await describePages(page, page, page);
    expect(blocks.join(" ").match(/river/g)).toHaveLength(30);
  });

  it("footnotes whose numbers count up like pages", async () => {
    const pages = createPages(3, (index) => [
      { text: "It floods.", x: 72, y: 100 + index * 20 },
      { text: String(index + 1), x: 122, y: 96 + index * 20, size: 7 },
      { text: `${index + 1} In ${["May", "June", "July"][index]}.`, x: 72, y: 720, size: 8 },
    ]);
    const notes = (await describePages(...pages)).filter((block) => block.startsWith("note"));
    expect(notes).toEqual(["note: 1. In May.", "note: 2. In June.", "note: 3. In July."]);
  });
});

describe("page labels", () => {
  it("count from 1 when no number is printed", async () => {
    expect(getLabels(await analyzeRuns(createPages(2, () => [])))).toEqual(["1", "2"]);
  });

  it("follow the printed numbers of a journal", async () => {
    const pages = createPages(3, (index) => [{ text: String(418 + index), x: 300, y: 740 }]);
    expect(getLabels(await analyzeRuns(pages, { declaredLabels: ["1", "2", "3"] }))).toEqual([
      "418",
      "419",
      "420",
    ]);
  });

  it("are Roman before the page that is numbered 1, where the body starts", async () => {
    const pages = createPages(4, (index) =>
      index === 0 ? [] : [{ text: String(index), x: 300, y: 740 }],
    );
    const document = await analyzeRuns(pages);
    expect(getLabels(document)).toEqual(["i", "1", "2", "3"]);
    expect(document.bodyStartBlockIndex).toBe(1);
  });
});

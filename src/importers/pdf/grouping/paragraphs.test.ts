import { analyzeRuns, createFiller, describePages, stackLines } from "../testing/analyzeRuns";

const OPENING = [
  "A river carries sand from the hills and then",
  "drops it where the current slows, which is in",
];
const UNFINISHED = `paragraph: ${OPENING.join(" ")}`;
const FINISHED = [
  "Over many years the sand builds a bank, and",
  "grass takes root on it as soon as it is dry.",
];

describe("on one page", () => {
  it.each([
    ["a gap", { text: "Floods move it.", x: 72, y: 232 }],
    ["an indent", { text: "Floods move it.", x: 87, y: 224 }],
  ])("starts a paragraph at %s", async (_, line) => {
    expect(await describePages([...stackLines(FINISHED), line])).toEqual([
      `paragraph: ${FINISHED.join(" ")}`,
      "paragraph: Floods move it.",
    ]);
  });

  it("starts a paragraph after a line that ends early", async () => {
    expect(await describePages(stackLines([...OPENING, "the plain.", "Floods move it."]))).toEqual([
      `${UNFINISHED} the plain.`,
      "paragraph: Floods move it.",
    ]);
  });

  it("keeps short, complete lines apart", async () => {
    expect(
      await describePages(stackLines(["Sand sinks.", "Silt drifts.", "Clay floats."])),
    ).toHaveLength(3);
  });

  it("joins double-spaced lines", async () => {
    expect(await describePages(stackLines([...OPENING, "Holland."], { pitch: 24 }))).toEqual([
      `${UNFINISHED} Holland.`,
    ]);
  });

  it("joins the hanging lines of a bibliography entry", async () => {
    const blocks = await describePages([
      { text: "Ann Miller and Ben Carter, editors. 1921.", x: 72, y: 200 },
      { text: "Gauges of the Plain. Leiden.", x: 84, y: 212 },
      { text: "Cy Dunn. 1930. Silt.", x: 72, y: 224 },
    ]);
    expect(blocks).toEqual([
      "paragraph: Ann Miller and Ben Carter, editors. 1921. Gauges of the Plain. Leiden.",
      "paragraph: Cy Dunn. 1930. Silt.",
    ]);
  });

  it("reads a term and the definition beside it as one paragraph", async () => {
    const blocks = await describePages([
      { text: "weir:", x: 72, y: 200 },
      ...stackLines(
        ["A low wall that is built across a river", "in order to raise the water behind it"],
        { x: 150 },
      ),
      { text: "ford:", x: 72, y: 224 },
      { text: "A shallow place.", x: 150, y: 224 },
    ]);
    expect(blocks).toEqual([
      "paragraph: weir: A low wall that is built across a river in order to raise the water behind it",
      "paragraph: ford: A shallow place.",
    ]);
  });

  it("joins lines that are flush right", async () => {
    const texts = [...OPENING, "Holland and in Flanders."];
    const page = stackLines(texts).map((line) => ({ ...line, x: 500 - line.text.length * 5 }));
    expect(await describePages(page)).toEqual([`paragraph: ${texts.join(" ")}`]);
  });

  it("starts a paragraph at each bold term of a glossary", async () => {
    const blocks = await describePages([
      { text: "weir", x: 72, y: 200, font: "Bold" },
      {
        text: "A low wall that is built across the bed of a river to raise the water.",
        x: 95,
        y: 200,
      },
      { text: "ford", x: 72, y: 212, font: "Bold" },
      { text: "A shallow place.", x: 95, y: 212 },
    ]);
    expect(blocks).toHaveLength(2);
  });

  it("ends a long bold title at the sentence under it", async () => {
    const blocks = await describePages([
      ...createFiller(0, { y: 100 }),
      { text: "Example 9 (a bank in the river)", x: 72, y: 200, font: "Bold" },
      { text: "Let the sand settle.", x: 72, y: 212 },
    ]);
    expect(blocks).toEqual([
      "heading1: Example 9 (a bank in the river)",
      "paragraph: Let the sand settle.",
    ]);
  });

  it("starts a bold title under a centred formula", async () => {
    const blocks = await describePages([
      ...createFiller(0, { y: 100 }),
      { text: "depth = volume / area of the bank", x: 220, y: 200 },
      { text: "Definition 4", x: 72, y: 213, font: "Bold" },
    ]);
    expect(blocks.at(-1)).toBe("heading1: Definition 4");
  });

  it("keeps a centred heading apart from the one under it in double-spaced text", async () => {
    const blocks = await describePages([
      ...createFiller(0, { y: 100, pitch: 24 }),
      { text: "Method", x: 280, y: 200, font: "Bold" },
      { text: "Gauges", x: 72, y: 224, font: "Bold" },
    ]);
    expect(blocks).toEqual(["heading1: Method", "heading1: Gauges"]);
  });

  it("keeps two long headings apart when no heading wraps", async () => {
    const headings = ["Part Four: Sand, Silt and Clay", "Where the River Drops Its Load"];
    const blocks = await describePages([
      ...stackLines(headings, { y: 60, size: 14, pitch: 29 }),
      ...[0, 1].flatMap((seed) => createFiller(seed, { y: 200 + seed * 40 })),
    ]);
    expect(blocks).toEqual(headings.map((text) => `heading1: ${text}`));
  });

  it("ignores the varying font sizes of an OCR layer", async () => {
    const lines = stackLines([...OPENING, "Holland."]).map((line, index) => ({
      ...line,
      size: [10, 10, 12][index],
    }));
    expect(await describePages([{ x: 0, y: 0, width: 612, height: 792 }, ...lines])).toEqual([
      `${UNFINISHED} Holland.`,
    ]);
  });

  it("splits an endless paragraph into blocks of bounded length", async () => {
    const page = stackLines(Array(50).fill("the river runs on and on and"), { y: 100 });
    const { blocks } = await analyzeRuns(Array(12).fill(page));
    expect(blocks.map(({ text }) => text.match(/river/g).length)).toEqual([300, 300]);
  });
});

describe("across pages", () => {
  it.each(["the plain.", "Holland."])("goes on with %s", async (text) => {
    expect(await describePages(stackLines(OPENING), stackLines([text]))).toEqual([
      `${UNFINISHED} ${text}`,
    ]);
  });

  it("joins a word that the page break splits, and records where the page starts", async () => {
    const { blocks } = await analyzeRuns([
      stackLines(["The river drops all of its sedi-"]),
      stackLines(["ment."]),
    ]);
    const sourcePageStarts = [
      { label: "1", offset: 0 },
      { label: "2", offset: 31 },
    ];
    expect(blocks).toEqual([
      { kind: "paragraph", text: "The river drops all of its sediment.", sourcePageStarts },
    ]);
  });

  it("ends at a full stop", async () => {
    expect(await describePages(stackLines(FINISHED), stackLines(OPENING))).toHaveLength(2);
  });

  it("moves a figure out of the sentence that it interrupts", async () => {
    const blocks = await describePages(stackLines(OPENING), [
      { text: "Figure 2: The bank in May.", x: 72, y: 300 },
      { text: "the plain.", x: 72, y: 340 },
    ]);
    expect(blocks).toEqual([`${UNFINISHED} the plain.`, "caption: Figure 2: The bank in May."]);
  });

  it("does not take the rest of a sentence into the caption close above it", async () => {
    const blocks = await describePages(stackLines(OPENING), [
      { text: "Figure 2: The bank in May", x: 72, y: 300 },
      { text: "the plain.", x: 72, y: 321 },
    ]);
    expect(blocks).toEqual([`${UNFINISHED} the plain.`, "caption: Figure 2: The bank in May"]);
  });

  it("moves small print out of the sentence that it interrupts", async () => {
    const smallPrint = { text: "Printed by the survey.", x: 72, y: 700, size: 7 };
    const blocks = await describePages(
      [...stackLines(OPENING), smallPrint],
      stackLines(["the plain."]),
    );
    expect(blocks).toEqual([`${UNFINISHED} the plain.`, "paragraph: Printed by the survey."]);
  });

  it("moves a header that never repeats out of the sentence that it interrupts", async () => {
    const blocks = await describePages(stackLines(OPENING), [
      { text: "Survey Notes", x: 72, y: 60 },
      { text: "the plain.", x: 72, y: 100 },
    ]);
    expect(blocks).toEqual([`${UNFINISHED} the plain.`, "paragraph: Survey Notes"]);
  });

  it("does not go on in the header of a table that interrupts it", async () => {
    const blocks = await describePages(stackLines(OPENING), [
      { text: "Soil", x: 72, y: 100 },
      { text: "Depth of the layer.", x: 200, y: 100 },
      { text: "Table 2: The bank in May.", x: 72, y: 200 },
      { text: "the plain.", x: 72, y: 240 },
    ]);
    expect(blocks[0]).toBe(`${UNFINISHED} the plain.`);
  });

  it("does not go on in the lower-case text of a heading", async () => {
    const blocks = await describePages(stackLines(OPENING), [
      { text: "Figure 2: The bank in May.", x: 72, y: 200 },
      { text: "Keywords", x: 72, y: 240, size: 14 },
      { text: "sand, silt, clay, peat", x: 72, y: 256 },
    ]);
    expect(blocks[0]).toBe(UNFINISHED);
  });

  it("does not go on from small print past the body text of a later page", async () => {
    const address = { text: "Survey Office, Canal Street, Leiden", x: 72, y: 700, size: 9 };
    const blocks = await describePages(
      [...createFiller(0), address],
      [
        ...createFiller(1),
        { text: "Figure 2: May.", x: 72, y: 300 },
        { text: "and so it ends.", x: 72, y: 340 },
      ],
    );
    expect(blocks[0]).toBe(`paragraph: ${address.text}`);
  });

  it("does not go on from the row of a table past its next row", async () => {
    const createRow = (y, ...texts) =>
      texts.map((text, index) => ({ text, x: 72 + index * 90, y }));
    const blocks = await describePages(
      createRow(700, "gauge 1", "the depth of the sand under the old weir"),
      [
        ...createRow(100, "gauge 2", "silt"),
        ...createRow(112, "gauge 3", "clay"),
        { text: "Floods move it.", x: 72, y: 140 },
      ],
    );
    expect(blocks.at(-1)).toBe("paragraph: Floods move it.");
  });

  it("does not go on past a heading", async () => {
    const blocks = await describePages(stackLines(OPENING), [
      { text: "Floods", x: 72, y: 100, size: 18 },
      ...createFiller(0),
    ]);
    expect(blocks).toEqual([UNFINISHED, "heading1: Floods"]);
  });

  it("shows only the last step of a slide that is revealed in steps", async () => {
    const bullets = stackLines(["• Sand", "• Silt", "• Clay"], { y: 300 });
    const { blocks } = await analyzeRuns([bullets.slice(0, 2), bullets], { pageWidth: 1000 });
    expect(blocks.map(({ text }) => text)).toEqual(["Sand", "Silt", "Clay"]);
  });
});

import { createFiller, describePages, stackLines } from "../testing/analyzeRuns";

const describePage = (...runs) => describePages([...createFiller(0, { y: 100 }), ...runs.flat()]);
const createRow = (y, ...texts) => texts.map((text, index) => ({ text, x: 72 + index * 150, y }));

describe("lists", () => {
  it("nest by indentation and keep their numbers", async () => {
    const blocks = await describePage(
      { text: "1. Read the gauge", x: 72, y: 200 },
      { text: "• at dawn", x: 90, y: 212 },
      { text: "2. Write it down", x: 72, y: 224 },
    );
    expect(blocks).toEqual([
      "listItem1: 1. Read the gauge",
      "listItem2: at dawn",
      "listItem1: 2. Write it down",
    ]);
  });

  it.each(["\uf0b7", "§"])("start at the symbol-font bullet %j", async (text) => {
    expect(await describePage({ text, x: 72, y: 200 }, { text: "Sand", x: 90, y: 200 })).toEqual([
      "listItem1: Sand",
    ]);
  });

  it("may have a term in a column between the bullet and its definition", async () => {
    const createItem = (y, term) => [
      { text: "•", x: 72, y },
      { text: term, x: 90, y },
      { text: "Read the gauge at the old weir.", x: 150, y },
    ];
    expect(await describePage(createItem(200, "May"), createItem(220, "June"))).toEqual([
      "listItem1: May Read the gauge at the old weir.",
      "listItem1: June Read the gauge at the old weir.",
    ]);
  });

  it("do not start at a number that ends a wrapped sentence", async () => {
    const blocks = await describePage(
      stackLines(["The bank is shown on the map as number", "12. It is still growing."]),
    );
    expect(blocks).toEqual([
      "paragraph: The bank is shown on the map as number 12. It is still growing.",
    ]);
  });
});

it.each([
  ["in the bold font of a journal", { text: "Method", font: "JournalBold" }],
  [
    "that is a long numbered sentence",
    { text: "A.2.4. I read the gauge and it still shows no depth.", size: 14 },
  ],
])("finds a heading %s", async (_, run) => {
  expect(await describePage({ ...run, x: 72, y: 200 })).toEqual([`heading1: ${run.text}`]);
});

describe("code", () => {
  it("keeps its indentation and blank lines", async () => {
    const blocks = await describePage(
      { text: "for day in year:", x: 72, y: 200, font: "Code" },
      { text: "read(day)", x: 92, y: 212, font: "Code" },
      { text: "rest()", x: 72, y: 236, font: "Code" },
    );
    expect(blocks).toEqual(["preformatted: for day in year:\n    read(day)\n\nrest()"]);
  });

  it.each([
    [
      "the rest of an address",
      "The depths of the sand at all of the gauges are published at http:",
      "//example.org.",
      72,
      "",
    ],
    ["a word on a hanging line", "gauge: reads the depth by calling", "sound", 87, " "],
  ])("does not start at %s", async (_, first, second, x, separator) => {
    const blocks = await describePage(stackLines([first]), {
      text: second,
      x,
      y: 212,
      font: "Code",
    });
    expect(blocks).toEqual([`paragraph: ${first}${separator}${second}`]);
  });

  it("is not assumed in a document that is typed throughout", async () => {
    const blocks = await describePages(
      stackLines(["The river carries sand from", "the hills."], { font: "Code" }),
    );
    expect(blocks).toEqual(["paragraph: The river carries sand from the hills."]);
  });
});

describe("tables", () => {
  it("come out row by row", async () => {
    const blocks = await describePage(
      createRow(200, "Month", "Depth"),
      createRow(214, "May", "2.5"),
    );
    expect(blocks).toEqual(["tableRow: Month\tDepth", "tableRow: May\t2.5"]);
  });

  it("keep the lines of a wrapped cell together", async () => {
    const blocks = await describePage(
      createRow(200, "Soil", "Where", "Depth"),
      stackLines(["Coarse river", "gravel"], { y: 220 }),
      stackLines(["Under the old", "bridge"], { x: 222, y: 220 }),
      { text: "Two feet", x: 372, y: 220 },
    );
    expect(blocks).toEqual([
      "tableRow: Soil\tWhere\tDepth",
      "tableRow: Coarse river gravel\tUnder the old bridge\tTwo feet",
    ]);
  });

  it("are not found in loosely justified prose", async () => {
    const spreadWords = (y, words) => words.map(([text, x]) => ({ text, x, y }));
    const blocks = await describePage(
      spreadWords(200, [
        ["Sand", 72],
        ["from", 107],
        ["every", 142],
        ["hill", 182],
      ]),
      spreadWords(212, [
        ["will", 72],
        ["settle", 107],
        ["in", 152],
        ["pools", 177],
      ]),
    );
    expect(blocks).toEqual(["paragraph: Sand from every hill will settle in pools"]);
  });

  it("go on after a row that is many lines deep", async () => {
    const blocks = await describePage(
      createRow(200, "Soil", "Where", "Notes"),
      createRow(220, "Sand", "Weir", "coarse"),
      stackLines(Array(6).fill("and wet"), { x: 372, y: 232 }),
      createRow(310, "Clay", "Ford", "fine"),
    );
    expect(blocks[2]).toBe("tableRow: Clay\tFord\tfine");
  });

  it("lose the dots that fill their cells", async () => {
    const blocks = await describePage(
      createRow(200, "May ......", "2.5"),
      createRow(214, "June ..", "1.5"),
    );
    expect(blocks).toEqual(["tableRow: May\t2.5", "tableRow: June\t1.5"]);
  });

  it("of contents lose their dot leaders", async () => {
    const blocks = await describePage(
      stackLines(["1 Sand . . . . . . . . . . . . . 3", "2 Silt . . . . . . . . . . . . . 9"]),
    );
    expect(blocks).toEqual(["tableRow: 1 Sand\t3", "tableRow: 2 Silt\t9"]);
  });
});

describe("figures", () => {
  const picture = { x: 72, y: 200, width: 200, height: 150 };

  it("leave one marker with their caption", async () => {
    expect(await describePage(picture, { text: "Fig. 3. The weir", x: 72, y: 365 })).toEqual([
      "caption: Fig. 3. The weir",
    ]);
  });

  it("leave an empty marker without a caption", async () => {
    expect(await describePage(picture, { text: "It floods.", x: 72, y: 380 })).toEqual([
      "figure: ",
      "paragraph: It floods.",
    ]);
  });

  it("leave no marker for a logo on every page", async () => {
    expect(
      await describePages(...[0, 1, 2].map((seed) => [picture, ...createFiller(seed, { y: 400 })])),
    ).toEqual([]);
  });

  it("are not found in a sentence about one", async () => {
    expect(await describePage({ text: "Figure 3 shows the weir.", x: 72, y: 200 })).toEqual([
      "paragraph: Figure 3 shows the weir.",
    ]);
  });

  it("have the bare labels of a chart without a caption in one note", async () => {
    expect(await describePage(stackLines(["y", "2", "0", "−2"], { pitch: 40 }))).toEqual([
      "note: y 2 0 −2",
    ]);
  });

  it("have the labels of a chart in one note", async () => {
    const labels = stackLines(["Depth", "Rain", "Month"], { size: 7, pitch: 40 });
    expect(await describePage(labels, { text: "Figure 1: Floods.", x: 72, y: 320 })).toEqual([
      "caption: Figure 1: Floods.",
      "note: Depth Rain Month",
    ]);
  });
});

it("joins the parts of a displayed formula", async () => {
  const blocks = await describePage(
    { text: "v =", x: 200, y: 200 },
    { text: "q + r", x: 220, y: 192 },
    { text: "a", x: 230, y: 208 },
  );
  expect(blocks).toEqual(["paragraph: v = q + r a"]);
});

it("finds a numbered heading whose code is not bold", async () => {
  const blocks = await describePage(
    { text: "2.1 Reading with", x: 72, y: 200, font: "Bold" },
    { text: "gauge()", x: 155, y: 200, font: "Code" },
  );
  expect(blocks).toEqual(["heading1: 2.1 Reading with gauge()"]);
});

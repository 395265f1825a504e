import { createFiller, describePages, stackLines } from "../testing/analyzeRuns";

const describeLine = async (...runs) =>
  (await describePages(runs.map((run) => ({ y: 100, ...run }))))[0];

describe("characters", () => {
  it.each([
    ["expands ligatures", "the ﬁrst ﬂood", "the first flood"],
    ["reads the ligature codes of old TeX fonts", "the \u001crst \u001dood", "the first flood"],
    ["drops glyphs without a Unicode value", "sand\ufffd and\ue000 silt", "sand and silt"],
    ["closes up letter-spaced capitals", "R I V E R S", "RIVERS"],
    ["replaces vertical punctuation", "︵川︑山︶", "（川、山）"],
    ["replaces radicals with ideographs", "\u2f2dと\u2f2e", "山と巛"],
  ])("%s", async (_, text, expected) => {
    expect(await describeLine({ text, x: 72 })).toBe(`paragraph: ${expected}`);
  });

  it.each([
    ["quotes and dashes", "the \x10old weir\x11\x16at 65\x1585 m", "the “old weir”—at 65–85 m"],
    ["letters", "eine gro\xffe Bank und das c\xf7ur", "eine große Bank und das cœur"],
    ["no dash in a formula", "x \x15 0", "x 0"],
  ])("reads %s in a bitmap font of TeX", async (_, text, expected) => {
    expect(await describeLine({ text, x: 72, font: "Bitmap" })).toBe(`paragraph: ${expected}`);
  });

  it("combines an accent with the letter that is drawn under it next", async () => {
    const line = await describeLine({ text: "die Br¨", x: 72 }, { text: "ucke", x: 102 });
    expect(line).toBe("paragraph: die Brücke");
  });

  it("combines a cedilla with the letter that was drawn over it before", async () => {
    const line = await describeLine({ text: "la fac", x: 72 }, { text: "¸ade", x: 97 });
    expect(line).toBe("paragraph: la façade");
  });

  it("keeps a raised number apart from the number before it", async () => {
    const line = await describeLine(
      { text: "about 10", x: 72 },
      { text: "6", x: 112, y: 96, size: 7 },
    );
    expect(line).toBe("paragraph: about 10⁶");
  });
});

describe("lines", () => {
  it("keeps a caption out of the line that is level with it in the next column", async () => {
    const blocks = await describePages([
      ...stackLines(["The river drops its sand at", "the weir."], { x: 320 }),
      { text: "Fig. 1. The bank.", x: 72, y: 212, size: 8 },
    ]);
    expect(blocks).toEqual([
      "paragraph: The river drops its sand at the weir.",
      "caption: Fig. 1. The bank.",
    ]);
  });

  it("separates spans at a word gap and joins those that touch", async () => {
    const line = await describeLine(
      { text: "sand", x: 72 },
      { text: "bank", x: 92, font: "Bold" },
      { text: "grows", x: 115 },
    );
    expect(line).toBe("paragraph: sandbank grows");
  });

  it("reads text once when it is drawn twice to look bold", async () => {
    expect(await describeLine({ text: "Silt", x: 72 }, { text: "Silt", x: 72.3 })).toBe(
      "paragraph: Silt",
    );
  });

  it("puts a word that is drawn last back into its line", async () => {
    const blocks = await describePages([
      { text: "The slow", x: 72, y: 100 },
      { text: "drops its sand on the", x: 143, y: 100 },
      { text: "bank.", x: 72, y: 112 },
      { text: "river", x: 115, y: 100 },
    ]);
    expect(blocks).toEqual(["paragraph: The slow river drops its sand on the bank."]);
  });

  it.each([
    ["left", 20],
    ["right", 270],
  ])("moves a note in the %s margin out of the sentence", async (_, x) => {
    const lines = stackLines([
      "Rivers carry sand from the hills and",
      "drop it where the current slows, in",
      "the plain.",
    ]);
    const note = stackLines(["Also silt", "and clay."], { x, y: 212, size: 8, pitch: 9 });
    const blocks = await describePages([...lines.slice(0, 2), ...note, ...lines.slice(2)]);
    expect(blocks.map((block) => block.replace(/^\w+: /, ""))).toEqual([
      "Rivers carry sand from the hills and drop it where the current slows, in the plain.",
      "Also silt and clay.",
    ]);
  });

  it("moves a numbered sidenote out of the sentence, under a header that spans the margin", async () => {
    const lines = stackLines([
      "Rivers carry sand from the hills and",
      "drop it where the current slows, in",
      "the plain.",
    ]);
    const header = { text: "Sediment", x: 320, y: 150 };
    const number = { text: "4", x: 300, y: 209, size: 6 };
    const note = stackLines(["Also silt", "and clay."], { x: 305, y: 212, size: 8, pitch: 9 });
    const blocks = await describePages([
      header,
      ...lines.slice(0, 2),
      number,
      ...note,
      ...lines.slice(2),
    ]);
    expect(blocks).toEqual(
      expect.arrayContaining([
        "paragraph: Rivers carry sand from the hills and drop it where the current slows, in the plain.",
        expect.stringContaining("Also silt and clay."),
      ]),
    );
  });

  it("joins a drop cap to its word", async () => {
    const blocks = await describePages([
      { text: "R", x: 72, y: 212, size: 30 },
      ...stackLines(
        ["ivers carry sand from the hills and", "drop it where the current slows, in"],
        { x: 88 },
      ),
      { text: "the plain.", x: 72, y: 224 },
    ]);
    expect(blocks).toEqual([
      "paragraph: Rivers carry sand from the hills and drop it where the current slows, in the plain.",
    ]);
  });

  it("drops the line numbers of a manuscript", async () => {
    const texts = Array(20).fill("the river runs on and");
    const numbers = stackLines(
      texts.map((_, index) => String(index + 1)),
      { x: 40 },
    );
    const page = stackLines(texts).flatMap((line, index) => [numbers[index], line]);
    expect(await describePages(page)).toEqual([`paragraph: ${texts.join(" ")}`]);
  });

  it.each([1, 5])(
    "drops a few line numbers that interrupt a sentence every %i lines",
    async (step) => {
      const texts = Array(step * 3).fill("the river runs on and on past the mill and the weir and");
      const page = stackLines(texts).flatMap((line, index) =>
        (index + 1) % step === 0 ? [{ text: String(index + 11), x: 40, y: line.y }, line] : [line],
      );
      expect(await describePages(page)).toEqual([`paragraph: ${texts.join(" ")}`]);
    },
  );

  it("drops a column of line numbers that is drawn apart from the text", async () => {
    const numbers = Array.from({ length: 15 }, (_, index) => String(index + 1));
    const texts = Array(30).fill("the river runs on and");
    const page = [...stackLines(numbers, { x: 40, pitch: 24 }), ...stackLines(texts)];
    expect(await describePages(page)).toEqual([`paragraph: ${texts.join(" ")}`]);
  });

  it("keeps the numbers of a short list", async () => {
    const page = stackLines(["sand sinks", "silt drifts", "clay floats"]).flatMap((line, index) => [
      { text: String(index + 1), x: 50, y: line.y },
      line,
    ]);
    expect((await describePages(page)).join()).toMatch(/1\ssand.*2\ssilt.*3\sclay/);
  });

  it("separates two words that are stacked in a table's header", async () => {
    const line = await describeLine(
      { text: "Month", x: 72 },
      { text: "Mean", x: 200, y: 95.5 },
      { text: "depth", x: 200, y: 104.5 },
    );
    expect(line).toBe("paragraph: Month Mean depth");
  });

  it("drops ruby", async () => {
    const blocks = await describePages([
      { text: "かわ", x: 72, y: 91, size: 5 },
      { text: "川は山から砂を運ぶ。", x: 72, y: 100 },
    ]);
    expect(blocks).toEqual(["paragraph: 川は山から砂を運ぶ。"]);
  });
});

describe("directions", () => {
  it.each([
    ["a rotated stamp", 90],
    ["a diagonal watermark", 45],
  ])("drops %s", async (_, angle) => {
    expect(
      await describePages([...createFiller(0), { text: "Draft copy", x: 30, y: 500, angle }]),
    ).toEqual([]);
  });

  it("reads a page that is set sideways", async () => {
    const blocks = await describePages([
      { text: "The gauge stands under the", x: 200, y: 700, angle: 90 },
      { text: "old bridge.", x: 212, y: 700, angle: 90 },
    ]);
    expect(blocks).toEqual(["paragraph: The gauge stands under the old bridge."]);
  });

  it("reads columns of upright glyphs from right to left", async () => {
    const drawColumn = (text, x) => stackLines([...text], { x, pitch: 10, width: 10 });
    const blocks = await describePages([
      ...drawColumn("川は山から砂を", 500),
      ...drawColumn("運ぶ。", 486),
    ]);
    expect(blocks).toEqual(["paragraph: 川は山から砂を運ぶ。"]);
  });

  it("orders right-to-left spans around left-to-right ones", async () => {
    const line = await describeLine(
      { text: "זורם אל הים", x: 300 },
      { text: "Blue", x: 358 },
      { text: "Nile", x: 381 },
      { text: "הנהר הגדול", x: 404 },
    );
    expect(line).toBe("paragraph: הנהר הגדול Blue Nile זורם אל הים");
  });

  it("restores brackets that are reported mirrored", async () => {
    expect(await describeLine({ text: "הנהר )הגדול( זורם", x: 300 })).toBe(
      "paragraph: הנהר (הגדול) זורם",
    );
  });
});

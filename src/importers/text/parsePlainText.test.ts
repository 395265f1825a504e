import { MAX_BLOCK_LENGTH } from "../blocks/splitLongText";
import { describeBlocks, importFixture } from "../testing/importFixture";

const WRAPPED_LINES = [
  "A river carries sand from the hills and drops it where the current",
  "slows. Over many years the sand builds a bank, as the surveyor from",
  "Leeds wrote, and grass takes root on it.",
];
const WRAPPED = WRAPPED_LINES.join("\n");
const PARAGRAPH = WRAPPED_LINES.join(" ");

const importText = (text: string) => importFixture(text, "notes.txt");
const readBlocks = async (text: string) => describeBlocks(await importText(text));
const readChapterTitles = async (text: string) =>
  (await importText(text)).chapters.map(({ title }) => title);

describe("paragraphs", () => {
  it.each(["\n", "\r\n", "\r", "\r\r\n"])(
    "joins hard-wrapped lines that end in %j",
    async (lineBreak) => {
      const text = `${WRAPPED}\n\n${WRAPPED}`.replaceAll("\n", lineBreak);
      expect(await readBlocks(text)).toEqual([
        `paragraph: ${PARAGRAPH}`,
        `paragraph: ${PARAGRAPH}`,
      ]);
    },
  );

  it("ends a wrapped paragraph at a short line when there are no blank lines", async () => {
    expect(await readBlocks(`${WRAPPED}\n${WRAPPED}`)).toHaveLength(2);
  });

  it("starts a paragraph at an indented line after a full one", async () => {
    const fullLines = `${WRAPPED_LINES[0]}\nslows, and over many years that sand builds a bank in the old bed.`;
    expect(await readBlocks(`  ${fullLines}\n  ${WRAPPED}`)).toHaveLength(2);
  });

  it("keeps one paragraph a line in text that is not wrapped", async () => {
    expect(await readBlocks(`${PARAGRAPH}\n“Why?”\n“Nobody knows.”\n${PARAGRAPH}`)).toEqual([
      `paragraph: ${PARAGRAPH}`,
      "paragraph: “Why?”",
      "paragraph: “Nobody knows.”",
      `paragraph: ${PARAGRAPH}`,
    ]);
  });

  it("joins wrapped Chinese lines without a space", async () => {
    const lines = [
      "河水从山上带来沙子，在水流变慢的地方把它们留下来，这样就有了一",
      "个新的沙洲。",
    ];
    expect(await readBlocks(lines.join("\n"))).toEqual([`paragraph: ${lines.join("")}`]);
  });

  it.each([
    ["rejoins a word that was hyphenated at", "cur-\nrent", "current"],
    ["keeps the hyphen of a compound at", "well-\nknown current", "well-known current"],
  ])("%s the end of a line", async (_, brokenText, expectedText) => {
    const start = "The current carries sand from the hills and drops it in the ";
    expect(await readBlocks(`${start}${brokenText} below the town.`)).toEqual([
      `paragraph: ${start}${expectedText} below the town.`,
    ]);
  });
});

describe("lines that stay lines", () => {
  it("keeps the lines of a stanza", async () => {
    const stanza = "The rain falls on the hill,\nThe river takes it down\nPast the mill.";
    expect(await readBlocks(`${WRAPPED}\n\n${stanza}`)).toContain(`verse: ${stanza}`);
  });

  it("keeps indented verse whose lines are nearly as long as the prose", async () => {
    const lines = [
      "The rain that fell all night upon the hill above the town",
      "Has filled the river to the brim and brought the willows down,",
      "And all the miller's sacks of wheat are floating out to sea.",
    ];
    const text = `${WRAPPED}\n\n  ${lines.join("\n  ")}`;
    expect(await readBlocks(text)).toContain(`verse: ${lines.join("\n")}`);
  });

  it("reads bullets, numbers and nesting", async () => {
    expect(await readBlocks("1. Gravel\n   - coarse\n   - fine\n2) Sand\n• Clay")).toEqual([
      "listItem1: 1. Gravel",
      "listItem2: coarse",
      "listItem2: fine",
      "listItem1: 2) Sand",
      "listItem1: Clay",
    ]);
  });

  it("joins the wrapped lines of a list item", async () => {
    expect(await readBlocks(`- ${WRAPPED_LINES.join("\n  ")}\n- Clay`)).toEqual([
      `listItem1: ${PARAGRAPH}`,
      "listItem1: Clay",
    ]);
  });

  it("keeps jotted lower-case notes on their own lines", async () => {
    const notes =
      "rivers carry sand from the hills to the sea\nbanks grow fastest after the spring floods";
    expect(await readBlocks(notes)).toEqual([`verse: ${notes}`]);
  });

  it("takes no bullets from dialogue that is typed with hyphens", async () => {
    const lines = ["- Wait, - said Ann.", "- Why? - he asked.", "- The water! - she cried."];
    expect(await readBlocks(lines.join("\n"))).toEqual(lines.map((line) => `paragraph: ${line}`));
  });

  it("takes no list item from a number that a wrap put first on its line", async () => {
    const lines = [
      WRAPPED_LINES[0],
      "slows. The surveyor from Leeds explains all of that in her chapter",
      "12. It is short.",
    ];
    expect(await readBlocks(lines.join("\n"))).toEqual([`paragraph: ${lines.join(" ")}`]);
  });

  it("reads tab-separated lines as table rows", async () => {
    expect(await readBlocks("Grain\tSize\nSand\t2 mm")).toEqual([
      "tableRow: Grain\tSize",
      "tableRow: Sand\t2 mm",
    ]);
  });
});

describe("headings", () => {
  it.each([
    ["Chapter 2", "Chapter 2"],
    ["CHAPTER IV.\nThe Flood", "CHAPTER IV. The Flood"],
    ["Part Two: Deltas", "Part Two: Deltas"],
    ["Глава первая", "Глава первая"],
    ["第三章 河口", "第三章 河口"],
    ["2.1 Sand and gravel", "2.1 Sand and gravel"],
    ["2.2. Why does sand settle?", "2.2. Why does sand settle?"],
    ["Chapter\u00a06.\u00a0Sand.", "Chapter 6. Sand."],
    ["THE FLOOD", "THE FLOOD"],
    ["Floods\n======", "Floods"],
    ["## Floods", "Floods"],
    ["XII", "XII"],
  ])("makes a chapter of %j", async (heading, title) => {
    expect(await readChapterTitles(`${WRAPPED}\n\n${heading}\n\n${WRAPPED}`)).toEqual([title]);
  });

  it.each([
    "Chapter 3 shows why.",
    "She said:",
    "It rained.",
    "* * *",
    "    # apt-get update",
    "$ ls -a",
    "------------\n$ git init\n------------",
    "------------\n$ git branch\n* master\n------------",
  ])("makes no chapter of %j", async (line) => {
    expect(await readChapterTitles(`${WRAPPED}\n\n${line}\n\n${WRAPPED}`)).toEqual([]);
  });

  it.each(["\n\n", "\n"])(
    "makes chapters of numbered sections between lines that end in %j",
    async (lineEnd) => {
      const text = [PARAGRAPH, "It rained.", "4.1. Sand", "4.1.1. Fine sand", PARAGRAPH].join(
        lineEnd,
      );
      expect(await readChapterTitles(text)).toEqual(["4.1. Sand", "4.1.1. Fine sand"]);
    },
  );

  it("makes no chapter of the name under a poem", async () => {
    const text = `The rain falls on the hill,\nThe river takes it down.\n\nAnn Lee\n\n\n${WRAPPED}`;
    expect(await readChapterTitles(text)).toEqual([]);
  });

  it("makes no chapters of a table of contents", async () => {
    const contents = "Chapter 1. Sand\nChapter 2. Clay";
    const text = `${contents}\n\n\nChapter 1\n\n${WRAPPED}\n\nChapter 2\n\n${WRAPPED}`;
    expect(await readChapterTitles(text)).toEqual(["Chapter 1", "Chapter 2"]);
  });
});

describe("a Project Gutenberg text", () => {
  const text = [
    "The Project Gutenberg eBook of River Notes",
    "Title: River Notes",
    "*** START OF THE PROJECT GUTENBERG EBOOK RIVER NOTES ***",
    "Produced by a volunteer.",
    "CHAPTER I.",
    `${PARAGRAPH} It is _very_ slow. ${PARAGRAPH}`,
    "[Illustration: The bank]",
    "*** END OF THE PROJECT GUTENBERG EBOOK RIVER NOTES ***",
    "Section 1. Terms",
    PARAGRAPH,
  ].join("\n\n");

  it("takes its title from the header", async () => {
    expect((await importText(text)).title).toBe("River Notes");
  });

  it("starts at the first chapter", async () => {
    const { blocks, bodyStartBlockIndex } = await importText(text);
    expect(blocks[bodyStartBlockIndex]?.text).toBe("CHAPTER I.");
  });

  it("has the closing licence as one chapter", async () => {
    expect(await readChapterTitles(text)).toEqual(["CHAPTER I.", "Project Gutenberg License"]);
  });

  it("loses the underscores of italics", async () => {
    expect((await readBlocks(text)).join()).toContain("It is very slow.");
  });

  it("has a figure for an illustration", async () => {
    expect(await readBlocks(text)).toContain("figure: The bank");
  });
});

it("keeps underscores in other text", async () => {
  expect(await readBlocks("Call _private_ first.")).toEqual(["paragraph: Call _private_ first."]);
});

it("drops the ruby of an Aozora Bunko text", async () => {
  expect(await readBlocks("｜川《かわ》は砂《すな》を運ぶ。")).toEqual([
    "paragraph: 川は砂を運ぶ。",
  ]);
});

describe("unusual sizes", () => {
  it("keeps a 5,000-character word whole", async () => {
    const word = "x".repeat(5000);
    expect(await readBlocks(word)).toEqual([`paragraph: ${word}`]);
  });

  it("splits a megabyte without a line break at sentence ends and loses nothing", async () => {
    const text = Array(6000).fill(PARAGRAPH).join(" ");
    const texts = (await importText(text)).blocks.map((block) => block.text);
    expect(texts.filter(({ length }) => length > MAX_BLOCK_LENGTH)).toEqual([]);
    expect(texts.filter((blockText) => !blockText.endsWith("."))).toEqual([]);
    expect(texts.join(" ") === text).toBe(true);
  });
});

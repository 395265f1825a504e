import { describeBlocks, importFixture } from "../testing/importFixture";

const importMarkdown = (text: string) => importFixture(text, "notes.md");
const readBlocks = async (text: string) => describeBlocks(await importMarkdown(text));
const LONG_TEXT = "The river drops its sand where the current slows.\n\n".repeat(100);

it.each([
  ["## Sand", ["heading2: Sand"]],
  [
    "**Sand** is *coarse*, see [this](https://example.org).",
    ["paragraph: Sand is coarse, see this."],
  ],
  ["2. Sand\n   - fine", ["listItem1: 2. Sand", "listItem2: fine"]],
  ["> Slow water.", ["quotation: Slow water."]],
  ["```\nif wet:\n  wait()\n```", ["preformatted: if wet:\n  wait()"]],
  ["| Grain | Size |\n|-|-|\n| Sand | 2 |", ["tableRow: Grain\tSize", "tableRow: Sand\t2"]],
  ["Sand.\n\n![A sand bank](bank.png)", ["paragraph: Sand.", "figure: A sand bank"]],
  ["Sand[^a] settles.\n\n[^a]: Quartz", ["paragraph: Sand settles.", "note: Quartz"]],
  [
    "A List<String> and a <script> tag <b>stay</b>.",
    ["paragraph: A List<String> and a <script> tag stay."],
  ],
  [
    "[^a]: Quartz\n\n    It is *hard*.\n\nSand.",
    ["note: Quartz", "note: It is hard.", "paragraph: Sand."],
  ],
  [
    "Silt\n\n:   Fine sand.\n\n    It *drifts*.",
    ["paragraph: Silt", "paragraph: Fine sand.", "paragraph: It drifts."],
  ],
  ["## Sand {#sec-sand .unnumbered}", ["heading2: Sand"]],
  ["## The set {x=1}", ["heading2: The set {x=1}"]],
  ["[Sand](#a){.internal}, `clay`{.r} and [*silt*]{.mark}", ["paragraph: Sand, clay and silt"]],
  ["See [[the map](#map){.ref}]{.small}.", ["paragraph: See the map."]],
  ["![A bank](bank.png){width=50%}\n\nSand.", ["figure: A bank", "paragraph: Sand."]],
  ["::: {.callout-note}\nSand.\n:::\nClay.", ["paragraph: Sand.", "paragraph: Clay."]],
  [":::tip Wet sand\n\nIt holds.\n\n:::", ["paragraph: Wet sand", "paragraph: It holds."]],
  ["The sets {.5} and [0, 1]{x}", ["paragraph: The sets {.5} and [0, 1]{x}"]],
  ["Sand. <!-- check this -->", ["paragraph: Sand."]],
])("reads %j", async (markdown, expectedBlocks) => {
  expect(await readBlocks(markdown)).toEqual(expectedBlocks);
});

it.each(["\n", "\r\n", "\r", "  \n"])(
  "takes the title from front matter with the line end %j",
  async (lineEnd) => {
    const lines = ["---", 'title: "Deltas"', "tags: rivers", "---", "Sand."];
    const document = await importMarkdown(lines.join(lineEnd));
    expect([document.title, ...describeBlocks(document)]).toEqual(["Deltas", "paragraph: Sand."]);
  },
);

it("takes the only top heading as the title", async () => {
  expect((await importMarkdown("# Deltas\n\n## Sand\n\nText.")).title).toBe("Deltas");
});

it("takes no title from a top heading after other headings", async () => {
  expect((await importMarkdown("## Sand\n\nText.\n\n# Appendix")).title).toBe("notes");
});

it("resolves a link whose definition is far away", async () => {
  const blocks = await readBlocks(`See [the map][Map].\n\n${LONG_TEXT}[map]: https://example.org`);
  expect(blocks[0]).toBe("paragraph: See the map.");
});

it("keeps a very long code block as code", async () => {
  const { blocks } = await importMarkdown(`\`\`\`\n${LONG_TEXT.repeat(5)}\`\`\`\n\nThe end.`);
  expect(blocks.filter(({ kind }) => kind !== "preformatted")).toEqual([
    { kind: "paragraph", text: "The end." },
  ]);
});

it("keeps a very long table as rows", async () => {
  const blocks = await readBlocks(`| Grain | Size |\n|---|---|\n${"| Sand | 2 |\n".repeat(2000)}`);
  expect(blocks.slice(1)).toEqual(Array(2000).fill("tableRow: Sand\t2"));
});

it("keeps a very long HTML block as HTML", async () => {
  const html = `<!-- grains -->\n<table>\n${"      <tr><td>Sand</td><td>2</td></tr>\n".repeat(1500)}</table>`;
  expect(await readBlocks(html)).toEqual(Array(1500).fill("tableRow: Sand\t2"));
});

it("keeps the levels of a very long list", async () => {
  const items = ["listItem1: Sand", ...Array(20).fill("listItem2: fine grains")];
  const blocks = await readBlocks(`- Sand\n${"    - fine grains\n".repeat(20)}`.repeat(100));
  expect(blocks).toEqual(Array(100).fill(items).flat());
});

it.each(["*p ", "[p]("])("keeps thousands of the unclosed mark %j as text", async (mark) => {
  const text = mark.repeat(3000).trim();
  expect(await readBlocks(text)).toEqual([`paragraph: ${text}`]);
});

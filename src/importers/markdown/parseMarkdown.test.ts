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
  ["Sand. <!-- check this -->", ["paragraph: Sand."]],
])("reads %j", async (markdown, expectedBlocks) => {
  expect(await readBlocks(markdown)).toEqual(expectedBlocks);
});

it("takes the title from the front matter and does not show that", async () => {
  const document = await importMarkdown('---\ntitle: "Deltas"\ntags: rivers\n---\nSand.');
  expect([document.title, ...describeBlocks(document)]).toEqual(["Deltas", "paragraph: Sand."]);
});

it("takes the only top heading as the title", async () => {
  expect((await importMarkdown("# Deltas\n\n## Sand\n\nText.")).title).toBe("Deltas");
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

it.each(["*p ", "[p]("])("keeps thousands of the unclosed mark %j as text", async (mark) => {
  const text = mark.repeat(3000).trim();
  expect(await readBlocks(text)).toEqual([`paragraph: ${text}`]);
});

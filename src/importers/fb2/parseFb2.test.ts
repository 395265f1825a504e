import { createParseContext } from "../parseContext";
import { createFb2 } from "../testing/createFb2";
import { describeBlocks, importFixture } from "../testing/importFixture";
import { parseFb2 } from "./parseFb2";

const importFb2 = (content: string) => importFixture(createFb2(content), "book.fb2");
const readBlocks = async (content: string) => describeBlocks(await importFb2(content));

it.each([
  [
    "inline markup",
    "<p>A <strong>wet</strong> ba<emphasis>nk</emphasis> 007</p>",
    ["paragraph: A wet bank 007"],
  ],
  [
    "raised and lowered numbers",
    "<p>2<sup>4</sup> is 20<sub>8</sub></p>",
    ["paragraph: 2⁴ is 20₈"],
  ],
  ["escaped tags", "<p>&lt;v&gt; &amp;lt;</p>", ["paragraph: <v> &lt;"]],
  ["HTML entities", "<p>caf&eacute;&nbsp;bar</p>", ["paragraph: café bar"]],
  [
    "an epigraph",
    "<epigraph><p>Wait.</p><text-author>Ann</text-author></epigraph>",
    ["quotation: Wait.", "quotation: Ann"],
  ],
  [
    "verse without whitespace between lines",
    "<poem><title><p>Rain</p></title><stanza><v>On the hill,</v><v>In the bay.</v></stanza></poem>",
    ["paragraph: Rain", "verse: On the hill,\nIn the bay."],
  ],
  ["a table", "<table><tr><th>Sand</th><td>2</td></tr></table>", ["tableRow: Sand\t2"]],
  [
    "an image",
    '<p>Sand.</p><image l:href="#a" title="The bank"/>',
    ["paragraph: Sand.", "figure: The bank"],
  ],
])("reads %s", async (_, content, expectedBlocks) => {
  expect(await readBlocks(`<body><section>${content}</section></body>`)).toEqual(expectedBlocks);
});

it("makes chapters of nested titled sections", async () => {
  const { chapters } = await importFb2(`<body><section><title><p>Part 1</p><p>Rivers</p></title>
    <section><title><p>Sand</p></title><p>It settles.</p></section></section></body>`);
  expect(chapters).toEqual([
    { title: "Part 1 Rivers", level: 1, startBlockIndex: 0 },
    { title: "Sand", level: 2, startBlockIndex: 1 },
  ]);
});

it.each([" ", "\u00a0 "])(
  "puts a note after its paragraph, with %j between attributes",
  async (space) => {
    const content = `<body><p>Sand<a${space}l:href="#n2"${space}type="note">[2]</a> settles.</p><p>Clay drifts.</p></body>
    <body name="notes"><section id="n1"><p>Unused.</p></section>
    <section id="n2"><title><p>2</p></title><p>Quartz.</p></section></body>`;
    expect(await readBlocks(content)).toEqual([
      "paragraph: Sand settles.",
      "note: 2 Quartz.",
      "paragraph: Clay drifts.",
      "note: Unused.",
    ]);
  },
);

it("reads every body and no binary", async () => {
  const content =
    '<body><p>Sand.</p></body><body name="appendix"><p>Clay.</p></body><binary id="a">QUJD</binary>';
  expect(await readBlocks(content)).toEqual(["paragraph: Sand.", "paragraph: Clay."]);
});

it("reads the same text wherever a slice ends", async () => {
  const xml = '<body><p>caf&eacute; &amp; bar</p></body><binary id="a">QUJD</binary>';
  for (let offset = 0; offset <= xml.length; offset += 1) {
    const slices = [xml.slice(0, offset), xml.slice(offset)];
    const { blocks } = await parseFb2(slices, createParseContext({}));
    expect({ offset, blocks }).toEqual({
      offset,
      blocks: [{ kind: "paragraph", text: "café & bar" }],
    });
  }
});

it("takes the title from the description", async () => {
  expect(await importFb2("<body><p>Sand.</p></body>")).toMatchObject({
    title: "River Notes",
    format: "fb2",
  });
});

it("refuses a file that is cut off inside its body", async () => {
  const xml = createFb2("<body><p>Sand.</p><p>Clay.</p></body>");
  await expect(importFixture(xml.slice(0, xml.indexOf("Clay")), "book.fb2")).rejects.toMatchObject({
    reason: "damaged",
  });
});

it("takes the bold first paragraph of an untitled section as its title", async () => {
  const sections = [
    "<p><strong>Sand</strong></p><p><strong>Wet</strong></p>",
    "<p><strong>Clay</strong> drifts.</p>",
  ];
  const body = `<body><section>${sections.join("</section><section>")}</section></body>`;
  expect(await readBlocks(body)).toEqual([
    "heading1: Sand",
    "paragraph: Wet",
    "paragraph: Clay drifts.",
  ]);
});

import { buildEpub } from "../testing/buildEpub";
import { describeBlocks, importFixture } from "../testing/importFixture";

const importHtml = (body: string) =>
  importFixture(buildEpub({ bodies: { "one.xhtml": body } }), "book.epub");
const readBlocks = async (body: string) => describeBlocks(await importHtml(body));
const LONG_SENTENCE =
  "The river drops its sand where the current slows, and over many years that sand builds a wide bank there.";

describe("inline content", () => {
  it.each([
    ["source line breaks", "Sand\n  settles <i>slow</i>ly", "Sand settles slowly"],
    ["HTML entities", "caf&eacute; &amp; &#8220;bar&#8221;", "café & “bar”"],
    ["invisible characters", "sedi&shy;ment\u2060—\ufb01ne", "sediment—fine"],
    ["ruby", "<ruby>川<rp>(</rp><rt>かわ</rt><rp>)</rp></ruby>は", "川は"],
    ["an exponent", "10<sup>3</sup> grains on the 2<sup>nd</sup>", "10³ grains on the 2nd"],
    ["a number base", "17<sub>8</sub> drops of H<sub>2</sub>O", "17₈ drops of H2O"],
    ["a quotation element", "He said <q>wait</q>", "He said “wait”"],
    ["hidden text", 'Sand<span hidden="">!</span><span style="display: none">?</span>', "Sand"],
    ["a navigation bar", '<span role="navigation">Next</span>Sand', "Sand"],
    ["text of the class landmarks", '<span class="landmarks">The weir</span>', "The weir"],
    ["a self-closed script", '<script src="a.js"/>Sand', "Sand"],
    ["a drop capital image", '<img src="s.png" alt="S"/>and', "Sand"],
    [
      "MathML",
      "<math><semantics><mfrac><mrow><mi>a</mi><mo>+</mo><mi>b</mi></mrow><mn>2</mn></mfrac><annotation>tex</annotation></semantics></math>",
      "(a+b)/2",
    ],
  ])("reads %s", async (_, content, expectedText) => {
    expect(await readBlocks(`<p>${content}</p>`)).toEqual([`paragraph: ${expectedText}`]);
  });

  it("separates the number of a heading from its title", async () => {
    expect(await readBlocks("<h2><span>12</span><span>Floods</span></h2>")).toEqual([
      "heading2: 12 Floods",
    ]);
  });
});

describe("blocks", () => {
  it("numbers and nests list items, and marks only an item's first paragraph", async () => {
    const html =
      '<ol type="a" start="2"><li><p>Sand</p><p>It is coarse.</p><ul><li>fine</li></ul></li><li>Clay</li></ol>';
    expect(await readBlocks(html)).toEqual([
      "listItem1: b. Sand",
      "paragraph: It is coarse.",
      "listItem2: fine",
      "listItem1: c. Clay",
    ]);
  });

  it.each([
    "<p>Rain on the hill,<br/>\nSand in the bay.</p>",
    '<div class="stanza"><div>Rain on the hill,</div><div>Sand in the bay.</div></div>',
    '<p class="poem"><span class="i0">Rain on the hill,</span><span class="i2">Sand in the bay.</span></p>',
  ])("reads %s as one stanza", async (html) => {
    expect(await readBlocks(html)).toEqual(["verse: Rain on the hill,\nSand in the bay."]);
  });

  it("splits long lines at a line break", async () => {
    expect(await readBlocks(`<p>${LONG_SENTENCE}<br/>${LONG_SENTENCE}</p>`)).toHaveLength(2);
  });

  it("joins a sentence that a converter broke with a line break", async () => {
    const html = `<p>${LONG_SENTENCE.replace(" years", "<br/>years")}</p>`;
    expect(await readBlocks(html)).toEqual([`paragraph: ${LONG_SENTENCE}`]);
  });

  it("reads a table row by row, with a nested table inside its cell", async () => {
    const html = `<table><tr><th/><th>Size</th></tr>
      <tr><td><p>Sand</p><p>wet</p></td><td><table><tr><td>1</td><td>2</td></tr></table></td></tr></table>`;
    expect(await readBlocks(html)).toEqual(["tableRow: \tSize", "tableRow: Sand wet\t1 2"]);
  });

  it("reads a table that only frames text as ordinary blocks", async () => {
    const html = "<table><tr><td><h2>Sand</h2><p>It settles.</p></td></tr></table>";
    expect(await readBlocks(html)).toEqual(["heading2: Sand", "paragraph: It settles."]);
  });

  it("reads a thousand unclosed paragraphs and font tags", async () => {
    expect(await readBlocks("<p><font size=2>Sand".repeat(1000))).toHaveLength(1000);
  });
});

describe("figures", () => {
  it.each([
    [
      '<figure><img alt="Bank"/><figcaption><p>The bank</p></figcaption></figure>',
      "caption: The bank",
    ],
    ["<figure><figcaption>The bank</figcaption><img/></figure>", "caption: The bank"],
    ['<div><img/></div><p class="caption">The bank</p>', "caption: The bank"],
    ['<img alt="A sand bank"/>', "figure: A sand bank"],
    ['<img alt="img_004.jpg"/><img alt="image"/><img alt="(missing alt)"/>', "figure: "],
  ])("reads %s", async (html, expectedBlock) => {
    expect(await readBlocks(`<p>Sand.</p>${html}`)).toEqual(["paragraph: Sand.", expectedBlock]);
  });

  it("moves an image out of its sentence", async () => {
    expect(await readBlocks('<p>Sand <img alt="A bank"/> settles.</p>')).toEqual([
      "paragraph: Sand settles.",
      "figure: A bank",
    ]);
  });
});

describe("notes", () => {
  it.each([
    '<a epub:type="noteref" href="#n">1</a>',
    '<sup><a href="notes.xhtml#n">12</a></sup>',
    '<a href="#n"><sup>a</sup></a>',
    '<a href="#n">[3]</a>',
  ])("drops the reference %s from the sentence", async (reference) => {
    expect(await readBlocks(`<p>Sand${reference} settles.</p>`)).toEqual([
      "paragraph: Sand settles.",
    ]);
  });

  it.each(["It settles.", "It <i>settle</i>s", "“Wait.”"])(
    "drops a reference after %s that only a style sheet raises",
    async (html) => {
      expect(await readBlocks(`<p>${html}<a class="c7" href="notes.xhtml#n">4</a></p>`)).toEqual(
        await readBlocks(`<p>${html}</p>`),
      );
    },
  );

  it.each(["See table ", "See Fig.", "Weirs, 1,", "第"])(
    "keeps a link after %j, which is part of the sentence",
    async (text) => {
      expect(await readBlocks(`<p>${text}<a href="#t">2</a></p>`)).toEqual([`paragraph: ${text}2`]);
    },
  );

  it("keeps a note with its number", async () => {
    const html =
      '<p>Sand.</p><aside epub:type="footnote"><p><a href="#r"><sup>1</sup></a>Quartz.</p></aside>';
    expect(await readBlocks(html)).toEqual(["paragraph: Sand.", "note: 1 Quartz."]);
  });

  it("moves an inline note after its paragraph", async () => {
    expect(
      await readBlocks('<p>Sand<span class="footnote">Mostly quartz.</span> settles.</p>'),
    ).toEqual(["paragraph: Sand settles.", "note: Mostly quartz."]);
  });
});

describe("print pages", () => {
  it.each([
    '<span epub:type="pagebreak" title="12"/>',
    '<span role="doc-pagebreak">12</span>',
    '<span class="pagenum">[Pg 12]</span>',
    '<small class="pageno">{12}</small>',
  ])("records %s at the next word and drops its text", async (marker) => {
    expect((await importHtml(`<p>  Sand\n ${marker}settles.</p>`)).blocks).toEqual([
      { kind: "paragraph", text: "Sand settles.", sourcePageStarts: [{ label: "12", offset: 5 }] },
    ]);
  });

  it("gives a marker at the end of a block to the next block", async () => {
    const { blocks } = await importHtml(
      '<p>Sand.<span epub:type="pagebreak" title="iv"/></p><p>Clay.</p>',
    );
    expect(blocks.map((block) => block.sourcePageStarts)).toEqual([
      undefined,
      [{ label: "iv", offset: 0 }],
    ]);
  });

  it("keeps content whose class only asks for a new page", async () => {
    expect(
      await readBlocks('<h2 class="pagebreak">II</h2><p class="pagebreak">Sand settles.</p>'),
    ).toEqual(["heading2: II", "paragraph: Sand settles."]);
  });
});

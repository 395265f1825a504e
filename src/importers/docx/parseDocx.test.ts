import { buildDocx, createParagraph, createRun } from "../testing/buildDocx";
import { describeBlocks, importFixture } from "../testing/importFixture";

type Parts = Omit<Parameters<typeof buildDocx>[0], "body">;

const SYMBOL_FONT = '<w:rFonts w:ascii="Symbol" w:hAnsi="Symbol"/>';

const importDocx = (body: string, parts: Parts = {}) =>
  importFixture(buildDocx({ body, ...parts }), "essay.docx");
const readBlocks = async (body: string, parts?: Parts) =>
  describeBlocks(await importDocx(body, parts));

const createStyledParagraph = (text: string, id: string) =>
  createParagraph(text, `<w:pStyle w:val="${id}"/>`);
const defineStyle = (id: string, name: string, content = "") =>
  `<w:style w:styleId="${id}"><w:name w:val="${name}"/>${content}</w:style>`;
const createFieldMark = (type: string) => `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;
const createRow = (cells: string[], properties = "") =>
  `<w:tr><w:trPr>${properties}</w:trPr>${cells.map((cell) => `<w:tc>${cell}</w:tc>`).join("")}</w:tr>`;
const createPicture = (description: string) =>
  createParagraph(`<w:r><w:drawing><wp:docPr descr="${description}"/><a:blip/></w:drawing></w:r>`);

describe("runs", () => {
  it.each([
    [
      "split words",
      createRun("Sa") + createRun("nd ") + `<w:hyperlink>${createRun("settles")}</w:hyperlink>`,
      "Sand settles",
    ],
    [
      "tracked changes",
      `<w:del><w:r><w:delText>Clay</w:delText></w:r></w:del><w:moveFrom>${createRun("Silt")}</w:moveFrom><w:ins>${createRun("Sand")}</w:ins>`,
      "Sand",
    ],
    [
      "a citation field",
      `${createFieldMark("begin")}<w:r><w:instrText>ADDIN {"id":1}</w:instrText></w:r>${createFieldMark("separate")}${createRun("(Lee, 2020)")}${createFieldMark("end")}`,
      "(Lee, 2020)",
    ],
    [
      "hidden text",
      createRun("Sand") + createRun("!", "<w:vanish/>") + createRun("?", '<w:vanish w:val="0"/>'),
      "Sand?",
    ],
    [
      "tabs and hyphens",
      "<w:r><w:t>a</w:t><w:tab/><w:t>b</w:t><w:noBreakHyphen/><w:t>c</w:t></w:r>",
      "a b-c",
    ],
    [
      "symbols",
      '<w:r><w:sym w:font="Symbol" w:char="F061"/><w:sym w:font="Wingdings" w:char="F0E0"/></w:r>',
      "α→",
    ],
    [
      "runs in the Symbol font",
      createRun("5 ") +
        createRun("m", SYMBOL_FONT) +
        createRun("m ") +
        createRun("\uf0ce \uf041\uf0f2", SYMBOL_FONT),
      "5 μm ∈ Α∫",
    ],
    ["a symbol of an ordinary font", '<w:r><w:sym w:font="Arial" w:char="2264"/></w:r>', "≤"],
    [
      "ruby",
      `<w:r><w:ruby><w:rt>${createRun("かわ")}</w:rt><w:rubyBase>${createRun("川")}</w:rubyBase></w:ruby></w:r>`,
      "川",
    ],
    [
      "an exponent",
      createRun("10") + createRun("-6", '<w:vertAlign w:val="superscript"/>'),
      "10⁻⁶",
    ],
    ["a number base", createRun("17") + createRun("8", '<w:vertAlign w:val="subscript"/>'), "17₈"],
    [
      "an equation",
      "<m:oMath><m:sSup><m:sSupPr/><m:e><m:r><m:t>x</m:t></m:r></m:e><m:sup><m:r><m:t>2</m:t></m:r></m:sup></m:sSup></m:oMath>",
      "x^2",
    ],
  ])("reads %s", async (_, content, expectedText) => {
    expect(await readBlocks(createParagraph(content))).toEqual([`paragraph: ${expectedText}`]);
  });

  it("goes on after a field that never ends", async () => {
    expect(
      await readBlocks(createParagraph(createFieldMark("begin")) + createParagraph("Sand.")),
    ).toEqual(["paragraph: Sand."]);
  });
});

describe("paragraphs", () => {
  it("finds headings by style name, inheritance and outline level", async () => {
    const styles =
      defineStyle("berschrift2", "heading 2") +
      defineStyle("Mine", "Mine", '<w:basedOn w:val="berschrift2"/>');
    const body =
      createStyledParagraph("Sand", "berschrift2") +
      createStyledParagraph("Clay", "Mine") +
      createParagraph("Silt", '<w:outlineLvl w:val="0"/>');
    expect(await readBlocks(body, { styles })).toEqual([
      "heading2: Sand",
      "heading2: Clay",
      "heading1: Silt",
    ]);
  });

  it("takes short bold paragraphs as the headings of a file without styles", async () => {
    const body =
      createParagraph(createRun("Sand", "<w:b/>")) +
      createParagraph(createRun("Silt:", "<w:b/>") + createRun(" fine"));
    expect(await readBlocks(body)).toEqual(["heading2: Sand", "paragraph: Silt: fine"]);
  });

  it.each([
    ["a deleted paragraph mark", "<w:rPr><w:del/></w:rPr>"],
    ["a drop capital", '<w:framePr w:dropCap="drop"/>'],
  ])("joins paragraphs at %s", async (_, properties) => {
    expect(await readBlocks(createParagraph("S", properties) + createParagraph("and."))).toEqual([
      "paragraph: Sand.",
    ]);
  });

  it("does not give the style of a moved heading to the next paragraph", async () => {
    const moved = createParagraph(
      `<w:moveFrom>${createRun("Clay")}</w:moveFrom>`,
      '<w:pStyle w:val="Heading1"/><w:rPr><w:moveFrom/></w:rPr>',
    );
    expect(await readBlocks(moved + createParagraph("Sand."))).toEqual(["paragraph: Sand."]);
  });

  it("joins the lines of a code listing", async () => {
    const body =
      createStyledParagraph("if wet:", "C") +
      createStyledParagraph("  wait()", "C") +
      createParagraph("Done.");
    expect(await readBlocks(body, { styles: defineStyle("C", "Source Code") })).toEqual([
      "preformatted: if wet:\n  wait()",
      "paragraph: Done.",
    ]);
  });

  it("starts the body after a table of contents, which loses its page numbers", async () => {
    const body =
      createStyledParagraph(`${createRun("Sand")}<w:r><w:tab/></w:r>${createRun("3")}`, "TOC1") +
      createStyledParagraph("Sand", "Heading1");
    const document = await importDocx(body);
    expect([document.bodyStartBlockIndex, document.blocks[0]?.text]).toEqual([1, "Sand"]);
  });
});

describe("numbering", () => {
  const numbering = `<w:abstractNum w:abstractNumId="0">
    <w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="upperRoman"/><w:lvlText w:val="%1."/></w:lvl>
    <w:lvl w:ilvl="1"><w:start w:val="1"/><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="%1.%2)"/></w:lvl>
    <w:lvl w:ilvl="2"><w:numFmt w:val="bullet"/><w:lvlText w:val="o"/></w:lvl></w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
    <w:num w:numId="2"><w:abstractNumId w:val="0"/><w:lvlOverride w:ilvl="0"><w:startOverride w:val="4"/></w:lvlOverride></w:num>`;
  const createItem = (listId: number, level: number, properties = "") =>
    createParagraph(
      "Sand",
      `${properties}<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>`,
    );

  it("counts each level and restarts the deeper ones", async () => {
    const body = [0, 1, 2, 0, 1].map((level) => createItem(1, level)).join("");
    expect(await readBlocks(body, { numbering })).toEqual([
      "listItem1: I. Sand",
      "listItem2: I.a) Sand",
      "listItem3: Sand",
      "listItem1: II. Sand",
      "listItem2: II.a) Sand",
    ]);
  });

  it("restarts a list at its override", async () => {
    const { blocks } = await importDocx(createItem(1, 0) + createItem(2, 0) + createItem(2, 0), {
      numbering,
    });
    expect(blocks.map(({ marker }) => marker)).toEqual(["I.", "IV.", "V."]);
  });

  it("puts the number of a heading into its text", async () => {
    expect(
      await readBlocks(createItem(1, 0, '<w:pStyle w:val="Heading1"/>'), { numbering }),
    ).toEqual(["heading1: I. Sand"]);
  });
});

describe("content outside the sentence", () => {
  const footnotes = `<w:footnote w:id="2">${createParagraph("Quartz.")}</w:footnote>`;
  const reference = '<w:r><w:footnoteReference w:id="2"/></w:r>';

  it("puts a note after its paragraph", async () => {
    expect(
      await readBlocks(createParagraph(createRun("Sand") + reference + createRun(" settles.")), {
        footnotes,
      }),
    ).toEqual(["paragraph: Sand settles.", "note: Quartz."]);
  });

  it("reads a table row by row, without deleted rows, and then its notes", async () => {
    const rows = [
      createRow([
        createParagraph(createRun("Sand") + reference),
        createParagraph("1") + createParagraph("2"),
      ]),
      createRow([createParagraph("Silt"), createParagraph("3")], "<w:del/>"),
      createRow([createParagraph("Clay"), createParagraph("4")]),
    ];
    expect(await readBlocks(`<w:tbl>${rows.join("")}</w:tbl>`, { footnotes })).toEqual([
      "tableRow: Sand\t1 2",
      "tableRow: Clay\t4",
      "note: Quartz.",
    ]);
  });

  it("reads a long text that nested tables only frame once and in order", async () => {
    const texts = Array.from({ length: 450 }, (_, index) => `The gauge read ${index} that day.`);
    const innerTable = `<w:tbl>${createRow([texts.map((text) => createParagraph(text)).join("")])}</w:tbl>`;
    const body = `<w:tbl>${createRow([createParagraph("Before."), innerTable + createParagraph("After.")])}</w:tbl>`;
    const { blocks } = await importDocx(body);
    expect(blocks.map(({ text }) => text).join(" ")).toBe(
      ["Before.", ...texts, "After."].join(" "),
    );
  });

  it("reads a text box once, after its paragraph", async () => {
    const content = `<w:txbxContent>${createParagraph("Boxed.")}</w:txbxContent>`;
    const textBox = `<w:r><mc:AlternateContent><mc:Choice Requires="wps"><w:drawing>${content}</w:drawing></mc:Choice>
      <mc:Fallback><w:pict>${content}</w:pict></mc:Fallback></mc:AlternateContent></w:r>`;
    expect(
      await readBlocks(createParagraph(createRun("Sand") + textBox + createRun(" settles."))),
    ).toEqual(["paragraph: Sand settles.", "paragraph: Boxed."]);
  });

  it("reads the text of a SmartArt diagram after its marker", async () => {
    const createPoint = (text: string) => `<dgm:pt><dgm:t><a:p>${text}</a:p></dgm:t></dgm:pt>`;
    const entries = {
      "word/_rels/document.xml.rels": `<Relationships><Relationship Id="r4" Type="x/diagramData" Target="diagrams/data1.xml"/></Relationships>`,
      "word/diagrams/data1.xml": `<dgm:dataModel><dgm:ptLst>${createPoint("<a:r><a:t>Erosion</a:t></a:r>")}${createPoint("")}
        ${createPoint("<a:r><a:t>Sand</a:t></a:r><a:br/><a:r><a:t>bank</a:t></a:r>")}</dgm:ptLst></dgm:dataModel>`,
    };
    const body = createParagraph('<w:r><w:drawing><dgm:relIds r:dm="r4"/></w:drawing></w:r>');
    expect(await readBlocks(body, { entries })).toEqual([
      "figure: ",
      "paragraph: Erosion",
      "verse: Sand\nbank",
    ]);
  });

  it("gives a picture its caption, or else its description", async () => {
    const body = `${createPicture("A bank Description automatically generated")}${createParagraph("Sand.")}${createPicture("A bay")}${createStyledParagraph("Figure 2", "Caption")}`;
    expect(await readBlocks(body)).toEqual([
      "figure: A bank",
      "paragraph: Sand.",
      "caption: Figure 2",
    ]);
  });
});

it("finds a main part that is not called document.xml", async () => {
  expect(await readBlocks(createParagraph("Sand."), { documentName: "document2.xml" })).toEqual([
    "paragraph: Sand.",
  ]);
});

import { buildEpub } from "../testing/buildEpub";
import { describeBlocks, importFixture } from "../testing/importFixture";

const LINK = '<link rel="stylesheet" href="../css/book.css"/>';

function importBook(css: string, body: string, head = LINK, nav?: string) {
  const entries = {
    "OPS/css/book.css": css,
    "OPS/text/one.xhtml": `<html><head>${head}</head><body>${body}</body></html>`,
  };
  return importFixture(buildEpub({ bodies: { "text/one.xhtml": "" }, nav, entries }), "book.epub");
}

const readText = async (...parameters: Parameters<typeof importBook>) =>
  (await importBook(...parameters)).blocks.map(({ text }) => text).join("|");

describe("hidden text", () => {
  const body = '<div class="page"><p>Sand.</p><p id="end" class="footer small">Next</p></div>';

  it.each([
    ".footer { display: none }",
    "h1, p.small.footer{color:red;DISPLAY:none!important}",
    "#end { display: none }",
    "body .page .footer { display: none }",
    '@charset "utf-8"; /* } */ .footer { display: none }',
    "@media print { p { color: red } } .footer { display: none }",
    ".footer { display: inline } @media all { .footer { display: none } }",
    ".footer { display: none } p { display: block }",
    ".footer { display: none } .footer::after { display: block }",
  ])("is dropped by %j", async (css) => {
    expect(await readText(css, body)).toBe("Sand.");
  });

  it.each([
    "div.footer, .sidebar .footer, .foot { display: none }",
    "/* .footer { display: none } */",
    "@media amzn-mobi { h1 { color: red } .footer { display: none } }",
    ".footer:empty, p[lang], h1 + p { display: none }",
    ".footer { display: none } .page > .footer { display: block }",
    ".footer { display: none } @media (min-width: 20em) { .footer { display: block } }",
    ".footer { display: none } .footer { display: block }",
  ])("is kept by %j", async (css) => {
    expect(await readText(css, body)).toBe("Sand.|Next");
  });

  it("is dropped by a style element", async () => {
    expect(await readText("", body, "<style>.footer { display: none }</style>")).toBe("Sand.");
  });

  it.each([
    ["for print", LINK.replace("<link", '<link media="print"')],
    ["missing", LINK.replace("book", "other")],
    ["beside a script", `${LINK}<script src="quiz.js"></script>`],
  ])("is kept when the style sheet is %s", async (_, head) => {
    expect(await readText(".footer { display: none }", body, head)).toBe("Sand.|Next");
  });

  it("is kept when it is a pop-up note", async () => {
    const html = '<div class="x"><aside epub:type="footnote">Quartz</aside></div>';
    expect(describeBlocks(await importBook(".x { display: none }", html))).toEqual([
      "note: Quartz",
    ]);
  });

  it("is kept when it is long", async () => {
    const text = "The sand settles. ".repeat(40).trim();
    expect(await readText("p { display: none }", `<p>${text}</p>`)).toBe(text);
  });

  it("still starts a chapter", async () => {
    const html = '<p>Sand.</p><div class="x"><h1 id="two">II</h1></div><p>Clay.</p>';
    const nav = '<nav epub:type="toc"><ol><li><a href="text/one.xhtml#two">Two</a></li></ol></nav>';
    const { chapters } = await importBook(".x { display: none }", html, LINK, nav);
    expect(chapters).toEqual([{ title: "Two", level: 1, startBlockIndex: 1 }]);
  });
});

describe("a span that is set as a block", () => {
  const css = ".row { display: block }";

  it("ends a word", async () => {
    const html = '<p><span class="row">fine sand</span><span class="row">wet clay</span></p>';
    expect(await readText(css, html)).toBe("fine sand wet clay");
  });

  it("stays in its word as a drop capital", async () => {
    expect(await readText(css, '<p><span class="row">“S</span>and”</p>')).toBe("“Sand”");
  });
});

import { buildEpub, createEpubEntries } from "../testing/buildEpub";
import { buildZip } from "../testing/buildZip";
import { describeBlocks, importFixture } from "../testing/importFixture";

const bodies = {
  "text/cover page.xhtml": "<p>River Notes</p>",
  "text/één.xhtml":
    '<h1>Sand</h1><p>It settles.<a id="clay"/></p><h2>Clay</h2><p id="p7">It drifts.</p>',
};
const CHAPTER_HREF = "text/%C3%A9%C3%A9n.xhtml";
const expectedChapters = [
  { title: "On sand", level: 1, startBlockIndex: 1 },
  { title: "On clay — fine", level: 2, startBlockIndex: 3 },
];

const importEpub = (options: Partial<Parameters<typeof buildEpub>[0]>) =>
  importFixture(buildEpub({ bodies, ...options }), "book.epub");

const createEncryptionXml = (algorithm: string, path: string) => ({
  "META-INF/encryption.xml": `<encryption><enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/>
    <enc:CipherData><enc:CipherReference URI="${path}"/></enc:CipherData></enc:EncryptedData></encryption>`,
});

describe("chapters", () => {
  it("come from the navigation document", async () => {
    const nav = `<nav epub:type="toc"><ol><li><a href="${CHAPTER_HREF}">On sand</a>
      <ol><li><a href="${CHAPTER_HREF}#clay">On clay &mdash; fine</a></li></ol></li></ol></nav>`;
    expect((await importEpub({ nav })).chapters).toEqual(expectedChapters);
  });

  it("come from the NCX of an EPUB 2", async () => {
    const ncx = `<navMap><navPoint><navLabel><text>On sand</text></navLabel><content src="${CHAPTER_HREF}#gone"/>
      <navPoint><navLabel><text>On clay &mdash; fine</text></navLabel><content src="${CHAPTER_HREF}#clay"/></navPoint>
      </navPoint></navMap>`;
    expect((await importEpub({ ncx })).chapters).toEqual(expectedChapters);
  });

  it("come from the headings when the table of contents is a placeholder", async () => {
    const nav = '<nav epub:type="toc"><ol><li><a href="one.xhtml">Start</a></li></ol></nav>';
    const html = "<h2>Sand</h2><h2>Clay</h2><h2>Silt</h2>";
    const { chapters } = await importEpub({ bodies: { "one.xhtml": html }, nav });
    expect(chapters.map(({ title }) => title)).toEqual(["Sand", "Clay", "Silt"]);
  });

  it("turn a title that is set as a paragraph into a heading", async () => {
    const nav =
      '<nav epub:type="toc"><ol><li><a href="one.xhtml">Chapter 1: Sand</a></li></ol></nav>';
    const html = "<p><b>CHAPTER 1</b></p><p>Sand</p><p>It settles.</p>";
    expect(describeBlocks(await importEpub({ bodies: { "one.xhtml": html }, nav }))).toEqual([
      "heading1: CHAPTER 1",
      "heading1: Sand",
      "paragraph: It settles.",
    ]);
  });
});

it.each([
  [
    "a landmark",
    {
      nav: `<nav epub:type="landmarks"><a epub:type="bodymatter" href="${CHAPTER_HREF}">Start</a></nav>`,
    },
  ],
  ["the guide", { guide: `<reference type="text" href="${CHAPTER_HREF}"/>` }],
  [
    "a section",
    { bodies: { "a.xhtml": '<p>Title</p><section epub:type="bodymatter"><p>Sand.</p></section>' } },
  ],
])("starts the body where %s says", async (_, options) => {
  expect((await importEpub(options)).bodyStartBlockIndex).toBe(1);
});

it("takes print pages from the page list", async () => {
  const nav = `<nav epub:type="page-list"><ol><li><a href="${CHAPTER_HREF}#p7">7</a></li></ol></nav>`;
  expect((await importEpub({ nav })).blocks.at(-1)?.sourcePageStarts).toEqual([
    { label: "7", offset: 0 },
  ]);
});

it("takes the main title and the language from the metadata", async () => {
  const metadata = `<dc:title>A Series</dc:title><dc:title id="t">Sand &amp; caf&eacute;s</dc:title>
    <meta refines="#t" property="title-type">main</meta><dc:language>da-DK</dc:language>`;
  expect(await importEpub({ metadata })).toMatchObject({
    title: "Sand & cafés",
    languageCode: "da",
  });
});

describe("a carelessly packed book", () => {
  const entries = Object.entries(createEpubEntries({ bodies }));
  const importEntries = (changedEntries: typeof entries) =>
    importFixture(buildZip(Object.fromEntries(changedEntries)), "book.epub");

  it("opens when it was zipped with its directory", async () => {
    const { blocks } = await importEntries(
      entries.map(([path, content]) => [`Book/${path}`, content]),
    );
    expect(blocks).toHaveLength(5);
  });

  it("opens when entry names differ in case and Unicode form", async () => {
    const { blocks } = await importEntries(
      entries.map(([path, content]) => [path.toUpperCase().normalize("NFD"), content]),
    );
    expect(blocks).toHaveLength(5);
  });

  it("reads a file once when the spine lists each of its sections", async () => {
    const sections = { "one.xhtml": "<p>Sand.</p>", "one.xhtml#a": "", "one.xhtml#b": "" };
    const sectionEntries = Object.entries(createEpubEntries({ bodies: sections }));
    const document = await importEntries(sectionEntries.filter(([path]) => !path.includes("#")));
    expect(describeBlocks(document)).toEqual(["paragraph: Sand."]);
  });

  it("opens without its cover page", async () => {
    const { blocks } = await importEntries(entries.filter(([path]) => !path.includes("cover")));
    expect(blocks).toHaveLength(4);
  });

  it("counts the spine items that are missing", async () => {
    const document = await importEntries(entries.filter(([path]) => !path.includes("cover")));
    expect(document.missingPartCount).toBe(1);
  });

  it("is damaged when most of the spine is missing", async () => {
    await expect(
      importEntries(entries.filter(([path]) => !path.includes("text/"))),
    ).rejects.toMatchObject({ reason: "damaged" });
  });
});

describe("encryption", () => {
  it("opens a book whose fonts are obfuscated", async () => {
    const entries = createEncryptionXml("http://www.idpf.org/2008/embedding", "OPS/font.otf");
    expect((await importEpub({ entries })).blocks).toHaveLength(5);
  });

  it("refuses a book whose text is encrypted", async () => {
    const entries = createEncryptionXml(
      "http://www.w3.org/2001/04/xmlenc#aes128-cbc",
      `OPS/${CHAPTER_HREF}`,
    );
    await expect(importEpub({ entries })).rejects.toMatchObject({ reason: "drm" });
  });

  it("refuses encrypted text that only a rights file reveals", async () => {
    const ciphertext = Uint8Array.from({ length: 512 }, (_, index) => index * 37);
    const entries = { "rights.xml": "<kdrm/>", "OPS/text/één.xhtml": ciphertext };
    await expect(importEpub({ entries })).rejects.toMatchObject({ reason: "drm" });
  });
});

it("finds no text in a book of pictures", async () => {
  await expect(importEpub({ bodies: { "1.xhtml": '<img alt="Page 1"/>' } })).rejects.toMatchObject({
    code: "no-text",
  });
});

it.each([
  ["a DOCTYPE with entity declarations", '<!DOCTYPE html [<!ENTITY nbsp "&#160;">]><html>'],
  ["a charset that XML overrides", '<?xml version="1.0"?><html><meta charset="iso-8859-1"/>'],
  ["a false declaration of UTF-16", '<?xml version="1.0" encoding="utf-16"?><html>'],
])("reads a chapter with %s", async (_, opening) => {
  const entries = { "OPS/one.xhtml": `${opening}<body><p>The café.</p></body></html>` };
  expect(describeBlocks(await importEpub({ bodies: { "one.xhtml": "" }, entries }))).toEqual([
    "paragraph: The café.",
  ]);
});

import {
  ALT_CHUNK,
  buildAltChunkDocx,
  buildDocx,
  createParagraph,
  createWebArchive,
} from "../testing/buildDocx";
import { describeBlocks, importFixture } from "../testing/importFixture";

const DOCX_TYPE =
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml";

const importChunk = (...parameters: Parameters<typeof buildAltChunkDocx>) =>
  importFixture(buildAltChunkDocx(...parameters), "export.docx");
const readBlocks = async (...parameters: Parameters<typeof buildAltChunkDocx>) =>
  describeBlocks(await importChunk(...parameters));
const toBase64Lines = (text: string) =>
  Buffer.from(text).toString("base64").replace(/.{76}/g, "$&\r\n");

it("inserts HTML between the paragraphs around it", async () => {
  const body = createParagraph("Before.") + ALT_CHUNK + createParagraph("After.");
  expect(await readBlocks("text/html", "<h2>Sand</h2><ol><li>Café</li></ol>", body)).toEqual([
    "paragraph: Before.",
    "heading2: Sand",
    "listItem1: 1. Café",
    "paragraph: After.",
  ]);
});

it("takes chapters from the headings of the HTML", async () => {
  const { chapters } = await importChunk("text/html", "<h1>Sand</h1><p>a</p><h1>Clay</h1>");
  expect(chapters.map(({ title }) => title)).toEqual(["Sand", "Clay"]);
});

it("inserts HTML into a table cell", async () => {
  const body = `<w:tbl><w:tr><w:tc>${createParagraph("Sand")}</w:tc><w:tc>${ALT_CHUNK}</w:tc></w:tr></w:tbl>`;
  expect(await readBlocks("text/html", "<p>Wet.</p><p>Fine.</p>", body)).toEqual([
    "tableRow: Sand\tWet. Fine.",
  ]);
});

it("inserts plain text", async () => {
  expect(await readBlocks("text/plain", "Sand <b> clay.")).toEqual(["paragraph: Sand <b> clay."]);
});

it("inserts another DOCX", async () => {
  const content = await buildDocx({ body: createParagraph("Sand.") });
  expect(await readBlocks(DOCX_TYPE, content)).toEqual(["paragraph: Sand."]);
});

it.each([
  ["quoted-printable", "utf-8", '<p class=3D"a">Caf=C3=\r\n=A9 x = 2</p>'],
  ["quoted-printable", "utf-8", "<p>Café x =3D 2</p>"],
  ["quoted-printable", "windows-1252", "<p>Caf=E9 x =3D 2</p>"],
  ["base64", "utf-8", toBase64Lines("<p>Café x = 2</p>")],
  ["8bit", "utf-8", "<p>Café x = 2</p>"],
])("inserts the page of an MHT file in %s and %s", async (transferEncoding, charset, body) => {
  const content = createWebArchive(transferEncoding, charset, body);
  expect(await readBlocks("message/rfc822", content)).toEqual(["paragraph: Café x = 2"]);
});

it.each([
  ["quoted-printable", "<p>Caf=C3=A9</p>".repeat(3000)],
  ["base64", toBase64Lines("<p>Café</p>".repeat(3000))],
])("decodes a long %s page across its steps", async (transferEncoding, body) => {
  const content = createWebArchive(transferEncoding, "utf-8", body);
  expect(await readBlocks("message/rfc822", content)).toEqual(Array(3000).fill("paragraph: Café"));
});

it.each([
  ["application/rtf", "{\\rtf1 Clay}"],
  ["message/rfc822", "MIME-Version: 1.0"],
  [DOCX_TYPE, "PK"],
])("counts unreadable %s content as missing", async (contentType, content) => {
  const document = await importChunk(contentType, content, createParagraph("Sand.") + ALT_CHUNK);
  expect([document.missingPartCount, ...describeBlocks(document)]).toEqual([1, "paragraph: Sand."]);
});

it("refuses a file whose only content is unreadable as unsupported, not as empty", async () => {
  await expect(importChunk("application/rtf", "{\\rtf1 Clay}")).rejects.toMatchObject({
    reason: "unsupportedFormat",
  });
});

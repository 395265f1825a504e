import {
  buildMobi,
  buildPalmDatabase,
  createBookRecords,
  createKf8Options,
} from "../testing/buildMobi";
import { createStruct, toBytes, toUint16, toUint32 } from "../testing/bytes";
import { describeBlocks, importFixture } from "../testing/importFixture";

const KF8_BOOK = createKf8Options([
  { title: "On sand", html: "<p>Песок оседает.</p>" },
  { title: "On clay", html: "<p>Clay drifts.</p>" },
]);
const KF8_BLOCKS = ["paragraph: Песок оседает.", "paragraph: Clay drifts."];

const importMobi = (bytes: Uint8Array) => importFixture(bytes, "book.mobi");
const readBlocks = async (bytes: Uint8Array) => describeBlocks(await importMobi(bytes));

it.each(["none", "palmDoc", "huffman"] as const)(
  "joins characters across records with compression %s",
  async (compression) => {
    const text = "Песок and the 砂 settle. ".repeat(400).trim();
    expect(await readBlocks(buildMobi({ text: `<p>${text}</p>`, compression }))).toEqual([
      `paragraph: ${text}`,
    ]);
  },
);

it("decodes code page 1252", async () => {
  const text = toBytes("<p>caf", [0xe9, 0x92], "s</p>");
  expect(await readBlocks(buildMobi({ text, codePage: 1252 }))).toEqual(["paragraph: café’s"]);
});

it("prefers the updated title and decodes its entities", async () => {
  const bytes = buildMobi({ text: "<p>Sand.</p>", exth: { 503: [...toBytes("Sand &amp; Clay")] } });
  expect((await importMobi(bytes)).title).toBe("Sand & Clay");
});

it("takes chapters and the body start from the guide when there is no index", async () => {
  const template = `<html><head><guide><reference type="toc" filepos=@toc@ /><reference type="text" filepos=@one@ /></guide></head>
    <body><p id=toc><a filepos=@one@>Über Sand</a> <a filepos=@two@>Clay</a></p><mbp:pagebreak/>
    <p id=one>It settles.</p><mbp:pagebreak/><p id=two>It drifts.</p></body></html>`;
  const text = template.replace(/@(\w+)@/g, (_, id) =>
    String(toBytes(template.slice(0, template.indexOf(`<p id=${id}`))).length).padStart(5, "0"),
  );
  expect(await importMobi(buildMobi({ text }))).toMatchObject({
    bodyStartBlockIndex: 1,
    chapters: [
      { title: "Über Sand", startBlockIndex: 1 },
      { title: "Clay", startBlockIndex: 2 },
    ],
  });
});

describe("KF8", () => {
  it("assembles the documents and leaves out the style sheets", async () => {
    expect(await readBlocks(buildMobi(KF8_BOOK))).toEqual(KF8_BLOCKS);
  });

  it("takes chapters from the index", async () => {
    expect((await importMobi(buildMobi(KF8_BOOK))).chapters).toEqual([
      { title: "On sand", level: 1, startBlockIndex: 0 },
      { title: "On clay", level: 1, startBlockIndex: 1 },
    ]);
  });

  it("keeps the text when the contents index is damaged", async () => {
    const indexes = { ...KF8_BOOK.indexes, 244: [toBytes("INDX")] };
    expect(await readBlocks(buildMobi({ ...KF8_BOOK, indexes }))).toEqual(KF8_BLOCKS);
  });

  it("reads a hybrid file once", async () => {
    const oldRecords = createBookRecords({ text: "<p>Old copy.</p>", exth: { 121: toUint32(3) } });
    const records = [
      ...oldRecords,
      toBytes("BOUNDARY"),
      ...createBookRecords({ ...KF8_BOOK, compression: "huffman" }),
    ];
    expect(await readBlocks(buildPalmDatabase("BOOKMOBI", records))).toEqual(KF8_BLOCKS);
  });
});

it("reads a PalmDOC book without a MOBI header as plain text", async () => {
  const header = createStruct(16, { 0: toUint16(1), 8: toUint16(1) });
  const document = await importMobi(
    buildPalmDatabase("TEXtREAd", [header, toBytes("Sand.\n\nClay.")]),
  );
  expect(describeBlocks(document)).toEqual(["paragraph: Sand.", "paragraph: Clay."]);
});

it.each([
  ["drm", { text: "<p>Sand.</p>", encryption: 2 }],
  ["unsupportedFormat", { text: "%MOP and a PDF" }],
])("refuses a book for the reason %s", async (reason, options) => {
  await expect(importMobi(buildMobi(options))).rejects.toMatchObject({ reason });
});

it("drops text that the style sheet of a KF8 book hides", async () => {
  const chapter = { title: "On sand", html: '<p>Sand.</p><p class="x">Next</p>' };
  const bytes = buildMobi(createKf8Options([chapter], ".x { display: none }"));
  expect(describeBlocks(await importFixture(bytes, "book.azw3"))).toEqual(["paragraph: Sand."]);
});

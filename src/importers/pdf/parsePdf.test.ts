import fc from "fast-check";

import { loadCMap } from "../../../scripts/loadCMap";
import { ImportError } from "../ImportError";
import { createSampleChapters } from "../testing/sampleText";
import { parsePdf } from "./parsePdf";
import { buildPdf, drawImage, drawText, toUtf16Hex } from "./testing/buildPdf";
import { buildSamplePdf, buildVerticalPdf, VERTICAL_SAMPLE_TEXT } from "./testing/buildSamplePdf";
import { createAes256Encryption, createRc4Encryption } from "./testing/encryption";

const SENTENCE = "The river carries sand.";
const TEXT_PAGE = drawText({ text: SENTENCE, x: 72, y: 200 });
const SCANNED_PAGE = drawImage(0, 0, 612, 792);

const parseBytes = (bytes, options = {}) => parsePdf(bytes, { loadCMap, ...options });
const parseTexts = async (bytes) => (await parseBytes(bytes)).blocks.map(({ text }) => text);

describe("text", () => {
  it("is rebuilt exactly from a book with headers, page numbers and hyphenation", async () => {
    const chapters = createSampleChapters(6000);
    const document = await parseBytes(buildSamplePdf(6000));
    expect(document.blocks.map(({ text }) => text)).toEqual(
      chapters.flatMap(({ title, paragraphs }) => [title, ...paragraphs]),
    );
    expect(document.chapters.map(({ title }) => title)).toEqual(chapters.map(({ title }) => title));
  });

  it("is read through the CMaps when its font is not embedded", async () => {
    expect(await parseTexts(buildVerticalPdf())).toEqual([VERTICAL_SAMPLE_TEXT]);
  });

  it("keeps the letter order of an Arabic ligature", async () => {
    const unicodeMap = { 61: toUtf16Hex("م"), 62: toUtf16Hex("لا"), 63: toUtf16Hex("س") };
    const pages = [drawText({ text: "abc", x: 400, y: 200 })];
    expect(await parseTexts(buildPdf({ pages, unicodeMap }))).toEqual(["سلام"]);
  });

  it("keeps a drawn hyphen that is mapped to U+00AD, and joins the word that it splits", async () => {
    const page = ["The sea-level is read from the sedi-", "ment."].map((text, index) =>
      drawText({ text, x: 72, y: 200 + index * 12 }),
    );
    const bytes = buildPdf({ pages: [page.join("")], unicodeMap: { "2d": "00ad" } });
    expect(await parseTexts(bytes)).toEqual(["The sea-level is read from the sediment."]);
  });

  it("has no spaces where a listing pads its tokens", async () => {
    const page = "BT /Code 10 Tf 72 600 Td [(read)-150(\\(day,)-600(hour\\))] TJ ET";
    expect(await parseTexts(buildPdf({ pages: [page] }))).toEqual(["read(day, hour)"]);
  });

  it("is classified by the names of its fonts", async () => {
    const page =
      drawText({ text: "Sand", x: 72, y: 170, font: "Bold" }) +
      TEXT_PAGE +
      drawText({ text: "read()", x: 72, y: 230, font: "Code" });
    const { blocks } = await parseBytes(buildPdf({ pages: [page] }));
    expect(blocks.map(({ kind }) => kind)).toEqual(["heading", "paragraph", "preformatted"]);
  });
});

describe("metadata", () => {
  it("gives a UTF-16 title", async () => {
    expect((await parseBytes(buildPdf({ pages: [TEXT_PAGE], title: "Река" }))).title).toBe("Река");
  });

  it("gives the declared page labels and the start of the body", async () => {
    const pages = ["Preface.", "Sand.", "Silt."].map((text) => drawText({ text, x: 72, y: 300 }));
    const { blocks, bodyStartBlockIndex } = await parseBytes(
      buildPdf({ pages, frontPageCount: 1 }),
    );
    expect(blocks.map((block) => block.sourcePageStarts[0].label)).toEqual(["i", "1", "2"]);
    expect(bodyStartBlockIndex).toBe(1);
  });
});

describe("scans", () => {
  it("are counted when other pages have text, and blank pages are not", async () => {
    const document = await parseBytes(
      buildPdf({ pages: [TEXT_PAGE, SCANNED_PAGE, "", SCANNED_PAGE] }),
    );
    expect(document.textlessPageCount).toBe(2);
  });

  it("are refused when only a scanner's stamp is text", async () => {
    const page = SCANNED_PAGE + drawText({ text: "Scanned with a phone", x: 400, y: 780 });
    await expect(parseBytes(buildPdf({ pages: [page, page] }))).rejects.toMatchObject({
      reason: "scanned",
    });
  });
});

describe("refusals", () => {
  it.each([
    ["scanned", () => ({ pages: [SCANNED_PAGE] })],
    ["empty", () => ({ pages: [""] })],
    ["password", () => ({ pages: [TEXT_PAGE], encryption: createRc4Encryption("sand") })],
    ["password", () => ({ pages: [TEXT_PAGE], encryption: createAes256Encryption("sand") })],
    ["wordCount", () => ({ pages: Array(25_001).fill("") })],
    ["unpackedSize", () => ({ pages: [new Uint8Array(65 * 2 ** 20).fill(0x20)] })],
  ])("name the reason %s", async (reason, getOptions) => {
    await expect(parseBytes(buildPdf(getOptions()))).rejects.toMatchObject({ reason });
  });

  it.each([
    ["RC4", createRc4Encryption("")],
    ["AES-256", createAes256Encryption("")],
  ])("spare an %s file with only an owner password", async (_, encryption) => {
    expect(await parseTexts(buildPdf({ pages: [TEXT_PAGE], encryption }))).toEqual([SENTENCE]);
  });

  it.each([
    ["beside other text", TEXT_PAGE],
    ["alone", ""],
  ])("name a CMap that fails to load for text that stands %s", async (_, otherText) => {
    const page = otherText + drawText({ text: "川", x: 500, y: 100, font: "Vertical" });
    await expect(
      parseBytes(buildPdf({ pages: [page] }), {
        loadCMap: () => Promise.reject(new Error("ENOSPC")),
      }),
    ).rejects.toMatchObject({ reason: "characterMap" });
  });
});

describe("while it runs", () => {
  const bytes = buildPdf({ pages: [TEXT_PAGE, "", ""] });

  it("reports each page", async () => {
    const onProgress = jest.fn();
    await parseBytes(bytes, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual(
      [1, 2, 3].map((completedCount) => ({ unit: "page", completedCount, totalCount: 3 })),
    );
  });

  it("stops at the page on which it is cancelled", async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await expect(
      parseBytes(bytes, { onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({
      name: "AbortError",
    });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it("stops in the middle of a dense page", async () => {
    const page = Array.from({ length: 2000 }, (_, index) =>
      drawText({
        text: "sand",
        x: 72,
        y: 20 + (index % 60) * 12,
        font: index % 2 ? "Bold" : "Regular",
      }),
    ).join("");
    const onProgress = jest.fn();
    await expect(
      parseBytes(buildPdf({ pages: [page] }), { onProgress, signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ name: "AbortError" });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it("stops at the last piece of a page", async () => {
    const controller = new AbortController();
    const loadAndCancel = (name) => loadCMap(name).finally(() => controller.abort());
    await expect(
      parseBytes(buildVerticalPdf(), { loadCMap: loadAndCancel, signal: controller.signal }),
    ).rejects.toMatchObject({ name: "AbortError" });
  });

  it("leaves the bytes intact, because they are stored as the original", async () => {
    const copy = bytes.slice();
    await parseBytes(bytes);
    expect(bytes).toEqual(copy);
  });
});

it.each([
  ["a book", buildSamplePdf(700)],
  ["a file that needs CMaps", buildVerticalPdf()],
  [
    "an encrypted file",
    buildPdf({
      pages: [TEXT_PAGE, SCANNED_PAGE],
      encryption: createRc4Encryption(""),
      frontPageCount: 1,
    }),
  ],
])("returns a document or an ImportError when %s is truncated or corrupted", async (_, bytes) => {
  const index = fc.nat(bytes.length - 1);
  const edits = fc.array(fc.tuple(index, fc.nat(255)), { maxLength: 12 });
  const property = fc.asyncProperty(
    fc.option(index, { freq: 2 }),
    edits,
    async (length, changes) => {
      const damagedBytes = bytes.slice();
      for (const [offset, value] of changes) damagedBytes[offset] = value;
      const outcome = await parseBytes(damagedBytes.slice(0, length ?? bytes.length)).catch(
        (error) => error,
      );
      return outcome instanceof ImportError || outcome.blocks.length > 0;
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

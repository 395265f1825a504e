import { AbortError } from "@/domain/createYieldPoint";

import { MAX_FILE_BYTES } from "./limits";
import { buildDocx, createParagraph } from "./testing/buildDocx";
import { buildEpub } from "./testing/buildEpub";
import { buildMobi } from "./testing/buildMobi";
import { buildSampleFile, SAMPLE_FORMATS } from "./testing/buildSampleFile";
import { buildZip } from "./testing/buildZip";
import { createStruct, toBytes, toUint32 } from "./testing/bytes";
import { importFixture } from "./testing/importFixture";
import { createSampleChapters } from "./testing/sampleText";
import type { ImportProgress } from "./types";

const WORD_COUNT = 9000;
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const RANDOM_BYTES = Uint8Array.from(
  { length: 4096 },
  (_, index) => (index * index * 31 + index) >> 2,
);

describe.each(SAMPLE_FORMATS)("a sample in %s", (format) => {
  const sample = buildSampleFile(format, WORD_COUNT);

  it("yields its headings, paragraphs and chapters", async () => {
    const chapters = createSampleChapters(WORD_COUNT);
    const { bytes, fileName } = await sample;
    const document = await importFixture(bytes, fileName);
    expect(document.blocks.map(({ text }) => text)).toEqual(
      chapters.flatMap(({ title, paragraphs }) => [title, ...paragraphs]),
    );
    expect(document.chapters.map(({ title }) => title)).toEqual(chapters.map(({ title }) => title));
  });

  it("reports progress that only rises", async () => {
    const { bytes, fileName } = await sample;
    const counts: number[] = [];
    const onProgress = ({ completedCount }: ImportProgress) => counts.push(completedCount);
    await importFixture(bytes, fileName, { onProgress });
    expect(counts.length).toBeGreaterThan(1);
    expect(counts).toEqual([...new Set(counts)].sort((a, b) => a - b));
  });

  it("rejects with AbortError when it is cancelled midway", async () => {
    const { bytes, fileName } = await sample;
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(importFixture(bytes, fileName, options)).rejects.toBeInstanceOf(AbortError);
  });
});

it.each([
  ["epub", "epub"],
  ["docx", "docx"],
  ["fb2", "fb2"],
  ["azw3", "mobi"],
] as const)(
  "detects %s by its bytes, whatever the file is called",
  async (sampleFormat, format) => {
    const { bytes } = await buildSampleFile(sampleFormat, 100);
    expect((await importFixture(bytes, "download.txt")).format).toBe(format);
  },
);

it.each([
  ["empty", "an empty file", "notes.txt", ""],
  ["empty", "only whitespace", "notes.txt", " \n\t\u00a0\u200b\r\n"],
  ["unsupportedFormat", "a binary file", "notes.txt", RANDOM_BYTES],
  ["unsupportedFormat", "an image", "page.png", toBytes([0x89], "PNG\r\n", [0, 0, 0, 13], "IHDR")],
  ["unsupportedFormat", "RTF", "essay.rtf", "{\\rtf1\\ansi Sand}"],
  ["unsupportedFormat", "LaTeX", "essay.tex", "% draft\n\\documentclass{article}"],
  ["unsupportedFormat", "other XML", "data.xml", '<?xml version="1.0"?><data>Sand</data>'],
  [
    "unsupportedFormat",
    "a binary Word file",
    "essay.doc",
    createStruct(1024, { 0: COMPOUND_FILE_SIGNATURE }),
  ],
  ["unsupportedFormat", "ODT", "essay.odt", buildZip({ mimetype: "", "content.xml": "<a/>" })],
  ["unsupportedFormat", "PPTX", "talk.pptx", buildZip({ "ppt/presentation.xml": "<a/>" })],
  [
    "password",
    "an encrypted Word file",
    "essay.docx",
    createStruct(1024, { 0: COMPOUND_FILE_SIGNATURE, 640: [..."EncryptedPackage"].join("\0") }),
  ],
  ["damaged", "an error page saved as a PDF", "paper.pdf", "<html><body>Sign in</body></html>"],
  ["damaged", "a cut-off archive", "book.epub", "PK\x03\x04 and nothing more"],
])("gives the reason %s for %s", async (reason, _, fileName, content) => {
  await expect(importFixture(content, fileName)).rejects.toMatchObject({
    name: "ImportError",
    reason,
  });
});

describe("limits", () => {
  it("refuses a file over MAX_FILE_BYTES", async () => {
    await expect(
      importFixture(new Uint8Array(MAX_FILE_BYTES + 1), "notes.txt"),
    ).rejects.toMatchObject({ code: "too-large", reason: "fileSize" });
  });

  it("refuses elements that nest too deeply", async () => {
    const bytes = buildEpub({ bodies: { "one.xhtml": "<div>".repeat(300) } });
    await expect(importFixture(bytes, "book.epub")).rejects.toMatchObject({
      reason: "nestingDepth",
    });
  });

  it("reads elements that nest within the limit", async () => {
    const body = `${"<w:sdt>".repeat(240)}${createParagraph("Sand.")}${"</w:sdt>".repeat(240)}`;
    expect((await importFixture(buildDocx({ body }), "essay.docx")).blocks).toHaveLength(1);
  });

  it("refuses a MOBI book by the text length that it declares", async () => {
    const bytes = buildMobi({ text: "<p>Sand.</p>" });
    const firstRecordOffset = new DataView(bytes.buffer).getUint32(78);
    bytes.set(toUint32(2 ** 30), firstRecordOffset + 4);
    await expect(importFixture(bytes, "book.mobi")).rejects.toMatchObject({
      reason: "unpackedSize",
    });
  });
});

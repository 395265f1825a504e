import { buildSampleFile, SAMPLE_FORMATS } from "./testing/buildSampleFile";
import { importFixture } from "./testing/importFixture";
import { createSampleChapters } from "./testing/sampleText";

describe.each(SAMPLE_FORMATS)("a sample in %s", (format) => {
  it("yields its headings and paragraphs", async () => {
    const chapters = createSampleChapters(9000);
    const { bytes, fileName } = await buildSampleFile(format, 9000);
    const document = await importFixture(bytes, fileName);
    expect(document.blocks.map(({ text }) => text)).toEqual(
      chapters.flatMap(({ title, paragraphs }) => [title, ...paragraphs]),
    );
    expect(document.chapters.map(({ title }) => title)).toEqual(chapters.map(({ title }) => title));
    expect(document.languageCode).toBe("en");
  });
});

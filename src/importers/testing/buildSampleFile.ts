import { buildDocx, createParagraph, createRun } from "./buildDocx";
import { buildEpub } from "./buildEpub";
import { buildMobi, createKf8Options } from "./buildMobi";
import { toBytes } from "./bytes";
import { createFb2 } from "./createFb2";
import { createSampleChapters, type SampleChapter } from "./sampleText";

type FileBuilder = (chapters: SampleChapter[]) => Uint8Array | Promise<Uint8Array>;

const BUILDERS = {
  txt: (chapters) =>
    toBytes(
      joinChapters(
        chapters,
        (title) => `${title}\n\n`,
        (text) => `${wrapText(text)}\n\n`,
      ),
    ),
  md: (chapters) =>
    toBytes(
      joinChapters(
        chapters,
        (title) => `## ${title}\n\n`,
        (text) => `${text.replace("sand", "*sand*")}\n\n`,
      ),
    ),
  epub: (chapters) =>
    buildEpub({
      bodies: Object.fromEntries(
        chapters.map((chapter, index) => [`${index}.xhtml`, toHtml([chapter])]),
      ),
      nav: `<nav epub:type="toc"><ol>${chapters.map(({ title }, index) => `<li><a href="${index}.xhtml">${title}</a></li>`).join("")}</ol></nav>`,
    }),
  fb2: (chapters) => {
    const sections = chapters.map((chapter) =>
      joinChapters(
        [chapter],
        (title) => `<title><p>${title}</p></title>`,
        (text) => `<p>${text}</p>\n`,
      ),
    );
    return toBytes(
      createFb2(`<body><section>${sections.join("</section><section>")}</section></body>`),
    );
  },
  mobi: (chapters) => buildMobi({ text: `<html><body>${toHtml(chapters)}</body></html>` }),
  azw3: (chapters) =>
    buildMobi({
      ...createKf8Options(
        chapters.map((chapter) => ({ title: chapter.title, html: toHtml([chapter]) })),
      ),
      compression: "huffman",
    }),
  docx: (chapters) =>
    buildDocx({
      body: joinChapters(
        chapters,
        (title) => createParagraph(title, `<w:pStyle w:val="Heading1"/>`),
        // Word splits a paragraph into runs wherever it was edited.
        (text) =>
          createParagraph(
            text
              .split(/(?<=\. )/)
              .map((run) => createRun(run, `<w:lang w:val="en-GB"/>`))
              .join(""),
          ),
      ),
    }),
} satisfies Record<string, FileBuilder>;

type SampleFormat = keyof typeof BUILDERS;

/** File extensions. "mobi" is MOBI 6 with PalmDOC compression, and "azw3" is KF8 with HUFF/CDIC. */
export const SAMPLE_FORMATS = Object.keys(BUILDERS) as SampleFormat[];

/** Builds a file of about `wordCount` words. Every format holds the same headings and paragraphs. */
export async function buildSampleFile(
  format: SampleFormat,
  wordCount: number,
): Promise<{ fileName: string; bytes: Uint8Array }> {
  const bytes = await BUILDERS[format](createSampleChapters(wordCount));
  return { fileName: `sample.${format}`, bytes };
}

function joinChapters(
  chapters: SampleChapter[],
  formatTitle: (title: string) => string,
  formatParagraph: (text: string) => string,
): string {
  return chapters
    .map(({ title, paragraphs }) => formatTitle(title) + paragraphs.map(formatParagraph).join(""))
    .join("");
}

function toHtml(chapters: SampleChapter[]): string {
  return joinChapters(
    chapters,
    (title) => `<h2>${title}</h2>\n`,
    (text) => `<p class="body">${text.replace("sand", "<i>sand</i>")}</p>\n`,
  );
}

function wrapText(text: string): string {
  return text.replace(/(.{1,72})(?: |$)/g, "$1\n").trimEnd();
}

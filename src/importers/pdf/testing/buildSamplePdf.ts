import { createSampleChapters, type SampleChapter } from "../../testing/sampleText";
import { buildPdf, drawText } from "./buildPdf";

const LINE_LENGTH = 95;
const LINES_PER_PAGE = 48;
const LINE_PITCH = 13;
const MARGIN = 84;

/** Wraps at spaces, and hyphenates a long word where its first three letters still fit. */
function wrapParagraph(paragraph: string): string[] {
  const lines: string[] = [];
  let line = "";
  for (const word of paragraph.split(" ")) {
    if (line.length + word.length < LINE_LENGTH) {
      line = line === "" ? word : `${line} ${word}`;
    } else if (word.length >= 7 && line.length + 4 < LINE_LENGTH) {
      lines.push(`${line} ${word.slice(0, 3)}-`);
      line = word.slice(3);
    } else {
      lines.push(line);
      line = word;
    }
  }
  return [...lines, line];
}

function drawChapter({ title, paragraphs }: SampleChapter, firstPageNumber: number): string[] {
  const lines = paragraphs.flatMap((paragraph) =>
    wrapParagraph(paragraph).map((text, index) => ({ text, x: MARGIN + (index === 0 ? 15 : 0) })),
  );
  return Array.from({ length: Math.ceil(lines.length / LINES_PER_PAGE) }, (_, pageIndex) => {
    const pageLines = lines.slice(pageIndex * LINES_PER_PAGE, (pageIndex + 1) * LINES_PER_PAGE);
    return [
      pageIndex === 0
        ? drawText({ text: title, x: MARGIN, y: 70, size: 20, font: "Bold" })
        : drawText({ text: `The River, ${title}`, x: MARGIN, y: 50, size: 9 }),
      ...pageLines.map((line, index) => drawText({ ...line, y: 100 + index * LINE_PITCH })),
      drawText({ text: String(firstPageNumber + pageIndex), x: 300, y: 750 }),
    ].join("");
  });
}

/** Sets the text of `buildSampleFile` as a book, with running headers, hyphenation and bookmarks. */
export function buildSamplePdf(wordCount: number): Uint8Array {
  const pages: string[] = [];
  const bookmarks = createSampleChapters(wordCount).map((chapter) => {
    const pageIndex = pages.length;
    pages.push(...drawChapter(chapter, pageIndex + 1));
    return { title: chapter.title, pageIndex };
  });
  return buildPdf({ pages, bookmarks, title: "The River — Notes of a Surveyor" });
}

export const VERTICAL_SAMPLE_TEXT =
  "川は山から砂を運び、流れがゆるやかになるところに残していきます。";

/** Two columns of Japanese, read from right to left, in a font that needs the CMaps. */
export function buildVerticalPdf(): Uint8Array {
  const columns = [VERTICAL_SAMPLE_TEXT.slice(0, 20), VERTICAL_SAMPLE_TEXT.slice(20)];
  const runs = columns.map((text, index) =>
    drawText({ text, x: 500 - index * 16, y: 100, font: "Vertical" }),
  );
  return buildPdf({ pages: [runs.join("")] });
}

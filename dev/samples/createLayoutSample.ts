import type { SourceBlock, SourceDocument } from "@/domain/document";

import { BIOLOGY_PARAGRAPHS } from "./biologyParagraphs";

const [MEMBRANE, OSMOSIS] = BIOLOGY_PARAGRAPHS;

/** Each chapter is one page that shows a few kinds of block. */
const BLOCKS_BY_CHAPTER: Readonly<Record<string, readonly SourceBlock[]>> = {
  "Lists and quotations": [
    { kind: "heading", level: 3, text: "What a cell needs" },
    {
      kind: "listItem",
      level: 1,
      text: "A boundary that lets some things in and keeps others out",
    },
    { kind: "listItem", level: 2, text: "Water passes freely" },
    { kind: "listItem", level: 1, marker: "1.", text: "Fix the sample" },
    { kind: "listItem", level: 1, marker: "2.", text: "Stain it and look again" },
    { kind: "quotation", text: "Draw what you see—not what the book says that you should see." },
    {
      kind: "verse",
      text: "The leaf leans out to meet the light,\nand keeps a little for the night that follows.",
    },
    { kind: "note", text: "1 A light microscope cannot show the membrane itself." },
  ],
  "Tables, code and figures": [
    { kind: "figure", text: "Figure 2. A cell in cross-section.", isCaptioned: true },
    { kind: "tableRow", text: "Part\tJob\tCount" },
    { kind: "tableRow", text: "Nucleus\tKeeps the instructions safe\t1" },
    { kind: "tableRow", text: "Ribosome\t\tMillions" },
    {
      kind: "preformatted",
      text: "def divide(cell):\n    copy(cell.dna)\n\n    return split(cell, halves=2, carefully=True)",
    },
    { kind: "tableRow", text: "Interphase\tProphase\tMetaphase\tAnaphase\tTelophase" },
    { kind: "tableRow", text: "20 hours\t30 minutes\t10 minutes\t5 minutes\t15 minutes" },
  ],
  "Other scripts": [
    {
      kind: "paragraph",
      text: "الخلية هي أصغر وحدة للحياة. وصفها Robert Hooke عام 1665، ثم درسها كثيرون بعده.",
    },
    { kind: "listItem", level: 1, text: "התא הוא היחידה הקטנה ביותר של החיים." },
    { kind: "paragraph", text: "The Hebrew for a living cell is תא חי in most textbooks." },
    { kind: "paragraph", text: "细胞是生命的基本单位，DNA分子保存着它的全部信息。" },
    { kind: "paragraph", text: "細胞は生命の基本単位で、ミトコンドリアがエネルギーを作る。" },
    { kind: "paragraph", text: `A very long word: ${"supercali".repeat(12)}.` },
  ],
  "Plain prose": [
    { kind: "paragraph", text: MEMBRANE },
    { kind: "paragraph", text: OSMOSIS },
  ],
};

const FIRST_SOURCE_PAGE_NUMBER = 11;

export function createLayoutSample(): SourceDocument {
  const blocks: SourceBlock[] = [];
  const chapters = Object.entries(BLOCKS_BY_CHAPTER).map(([title, chapterBlocks], index) => {
    const startBlockIndex = blocks.length;
    const sourcePageStarts = [{ label: String(FIRST_SOURCE_PAGE_NUMBER + index), offset: 0 }];
    blocks.push({ kind: "heading", level: 1, text: title, sourcePageStarts }, ...chapterBlocks);
    return { title, level: 1, startBlockIndex };
  });
  return {
    title: "Lab handbook",
    format: "pdf",
    languageCode: "en",
    blocks,
    chapters,
    bodyStartBlockIndex: 0,
    textlessPageCount: 0,
  };
}

import { BlockList, type BlockStyle } from "../blocks/BlockList";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { createPercentReporter, forEachInBatches, type ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import { detectConventions, parseIllustration } from "./conventions";
import { findHeading, isRuleLine } from "./headings";
import { endsSentence, splitLines, type Line } from "./lines";
import { unwrapLines } from "./unwrapLines";

const MAX_VERSE_LINE_WIDTH = 72;
const MAX_VERSE_LINE_COUNT = 200;
const MAX_LIST_LEVEL = 4;

/** A block and the number of lines that it was made from. A null `style` drops the lines. */
interface LineBlock {
  readonly style: BlockStyle | null;
  readonly text: string;
  readonly lineCount: number;
}

export async function parsePlainText(
  slices: readonly string[],
  context: ParseContext,
): Promise<ParsedDocument> {
  const { title, removeMarkup } = detectConventions(slices);
  const lines = await unwrapLines(await splitLines(slices, context), context);
  const reportFraction = createPercentReporter(context);
  const blockList = new BlockList();
  let nextIndex = 0;
  await forEachInBatches(lines, context, (line, index) => {
    if (index < nextIndex) return;
    const { style, text: blockText, lineCount } = readBlock(line, lines, index);
    if (style) blockList.add(style, removeMarkup(blockText));
    nextIndex = index + lineCount;
    reportFraction(nextIndex / lines.length);
  });
  return createParsedDocument({ blocks: blockList.blocks, title });
}

function readBlock(line: Line, lines: readonly Line[], index: number): LineBlock {
  const { text } = line;
  if (isRuleLine(text)) return { style: null, text, lineCount: 1 };

  const heading = findHeading(lines, index);
  if (heading) return { ...heading, style: { kind: "heading", level: heading.level } };

  const illustrationCaption = parseIllustration(text);
  if (illustrationCaption !== null) {
    return { style: { kind: "figure" }, text: illustrationCaption, lineCount: 1 };
  }
  const { listItem } = line;
  if (listItem) {
    const style: BlockStyle = { kind: "listItem", level: getListLevel(lines, index) };
    const { marker } = listItem;
    return {
      style: marker ? { ...style, marker } : style,
      text: text.slice(listItem.prefixLength),
      lineCount: 1,
    };
  }
  if (isTableRow(lines, index)) return { style: { kind: "tableRow" }, text, lineCount: 1 };

  const verseLines = readVerseLines(lines, index);
  if (verseLines.length < 2) return { style: { kind: "paragraph" }, text, lineCount: 1 };
  return { style: { kind: "verse" }, text: verseLines.join("\n"), lineCount: verseLines.length };
}

/** Counts the less indented items above, since lists are indented by any number of spaces. */
function getListLevel(lines: readonly Line[], index: number): number {
  let level = 1;
  let indentWidth = lines[index]?.indentWidth ?? 0;
  for (const line of lines.slice(Math.max(0, index - 30), index).reverse()) {
    if (indentWidth === 0 || !line.listItem) break;
    if (line.indentWidth < indentWidth - 1) {
      indentWidth = line.indentWidth;
      level += 1;
    }
  }
  return Math.min(level, MAX_LIST_LEVEL);
}

/** Spreadsheets and word processors paste a table as lines with the same number of tabs. */
function isTableRow(lines: readonly Line[], index: number): boolean {
  const countCells = (line: Line | undefined): number => line?.text.split("\t").length ?? 0;
  const cellCount = countCells(lines[index]);
  return cellCount > 1 && [lines[index - 1], lines[index + 1]].map(countCells).includes(cellCount);
}

/** Returns the run of short lines from `start`, unless it starts with whole sentences. */
function readVerseLines(lines: readonly Line[], start: number): string[] {
  const texts: string[] = [];
  for (let index = start; index < start + MAX_VERSE_LINE_COUNT; index += 1) {
    const line = lines[index];
    if (!line || line.width - line.indentWidth > MAX_VERSE_LINE_WIDTH) break;
    const isInterrupted =
      index > start &&
      (line.precedingBlankCount > 0 ||
        isRuleLine(line.text) ||
        line.listItem ||
        findHeading(lines, index));
    if (isInterrupted) break;
    texts.push(line.text);
    if (texts.length === 4 && texts.every(endsSentence)) break;
  }
  return texts.every(endsSentence) ? [] : texts;
}

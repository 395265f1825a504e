import { MAX_BLOCK_LENGTH } from "../blocks/splitLongText";
import type { SliceReader } from "../text/SliceReader";

const MIN_PART_LENGTH = 2000;
const CODE_FENCE = /^ {0,3}(?:```|~~~)/gm;
const TABLE_DELIMITER_ROW = /^\|[ :|-]{3,500}\n/gm;
/** A blank line before a line that continues no list, quotation or indented code. */
const BLOCK_BOUNDARY = /\n\n(?=[^\s>*+\d-])/g;
const TOP_LEVEL_LIST_ITEM = /\n(?=(?:[*+-]|\d+[.)]) )/g;
const HTML_BLOCK_START = /^ {0,3}<\/?(?:div|table|details|p|[dou]l|t[rd])[\s>]/im;

/** Splits the text between top-level blocks, because marked cannot yield while it parses. */
export function* splitMarkdown(reader: SliceReader): Generator<string> {
  /** The lines that reopen a code block, a table or an HTML block that was too long for one part. */
  let reopening = "";
  for (let text = reader.peekText(); text !== "";) {
    const candidate = reopening + text;
    const part = candidate.slice(0, findBoundary(candidate));
    yield part;
    reader.skipText(part.length - reopening.length);
    text = reader.peekText();
    reopening =
      findOpenFence(part) ||
      (text.startsWith("|") ? findTableOpening(part) : findHtmlOpening(part));
  }
}

function findBoundary(text: string): number {
  for (const { index } of text.matchAll(BLOCK_BOUNDARY)) {
    const isUsable = index >= MIN_PART_LENGTH && findOpenFence(text.slice(0, index)) === "";
    if (isUsable) return index + 1;
  }
  if (text.length < MAX_BLOCK_LENGTH / 2) return text.length;
  // A part that started with a nested item of a long list would be read as indented code.
  const itemOffset = [...text.matchAll(TOP_LEVEL_LIST_ITEM)].at(-1)?.index ?? 0;
  const isUsable = itemOffset >= MIN_PART_LENGTH && findOpenFence(text.slice(0, itemOffset)) === "";
  return isUsable ? itemOffset + 1 : text.length;
}

/** Returns the line that reopens the code block in which `text` ends, or "" outside of one. */
function findOpenFence(text: string): string {
  const fences = (text.match(CODE_FENCE) ?? []).map((fence) => `${fence.trim()}\n`);
  return fences.reduce((open, fence) => (open === fence ? "" : open || fence), "");
}

/** Returns an empty header for the table in which `text` ends, or "" outside of one. */
function findTableOpening(text: string): string {
  if (!text.endsWith("|\n")) return "";
  const delimiterRow = text.match(TABLE_DELIMITER_ROW)?.at(-1) ?? "";
  return delimiterRow.replace(/[:-]/g, " ") + delimiterRow;
}

/** Returns a line that reopens the HTML block in which `text` ends, or "" outside of one. */
function findHtmlOpening(text: string): string {
  return HTML_BLOCK_START.test(text.split(/\n\n/).at(-1) ?? "") ? "<div>\n" : "";
}

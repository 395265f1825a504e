import type { SliceReader } from "../text/SliceReader";

const MIN_PART_LENGTH = 2000;
const CODE_FENCE = /^ {0,3}(?:```|~~~)/gm;
const TABLE_DELIMITER_ROW = /^\|[ :|-]{3,500}\r?\n/gm;
/** A blank line before a line that continues no list, quotation or indented code. */
const BLOCK_BOUNDARY = /\n\r?\n(?=[^\s>*+\d-])/g;

/** Splits the text between top-level blocks, because marked cannot yield while it parses. */
export function* splitMarkdown(reader: SliceReader): Generator<string> {
  /** The lines that reopen a code block or a table that was too long for one part. */
  let reopening = "";
  for (let text = reader.peekText(); text !== "";) {
    const candidate = reopening + text;
    const part = candidate.slice(0, findBoundary(candidate));
    yield part;
    reader.skipText(part.length - reopening.length);
    text = reader.peekText();
    reopening = findOpenFence(part) || (text.startsWith("|") ? findTableOpening(part) : "");
  }
}

function findBoundary(text: string): number {
  for (const { index } of text.matchAll(BLOCK_BOUNDARY)) {
    const isUsable = index >= MIN_PART_LENGTH && findOpenFence(text.slice(0, index)) === "";
    if (isUsable) return index + 1;
  }
  return text.length;
}

/** Returns the line that reopens the code block in which `text` ends, or "" outside of one. */
function findOpenFence(text: string): string {
  const fences = (text.match(CODE_FENCE) ?? []).map((fence) => `${fence.trim()}\n`);
  return fences.reduce((open, fence) => (open === fence ? "" : open || fence), "");
}

/** Returns an empty header for the table in which `text` ends, or "" outside of one. */
function findTableOpening(text: string): string {
  if (!/\|\r?\n$/.test(text.slice(-3))) return "";
  const delimiterRow = text.match(TABLE_DELIMITER_ROW)?.at(-1) ?? "";
  return delimiterRow.replace(/[:-]/g, " ") + delimiterRow;
}

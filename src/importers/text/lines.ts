import { checkLimit } from "../limits";
import type { ParseContext } from "../parseContext";
import { createListItemParser, type ListItem } from "./listItems";
import { SliceReader } from "./SliceReader";

/** "\r\r\n" is what a Windows program makes of "\r\n" when it writes in text mode. */
const LINE_BREAK = /\r{0,2}\n|[\r\v\f\x85\u2028\u2029]/;
const WIDE_CHARACTERS = /[\u2e80-\ud7a3\uff00-\uff60]/g;
const SENTENCE_END = /[.!?…。！？؟।]["'”’»)\]」』_]*$/;
const OPENING_PUNCTUATION = /^["'“‘„«([_¿¡]*/;

export interface Line {
  /** Trimmed, and never empty. */
  readonly text: string;
  readonly indentWidth: number;
  /** Width in columns, including the indentation. */
  readonly width: number;
  readonly precedingBlankCount: number;
  readonly listItem: ListItem | null;
}

/** Returns the lines of the text that are not blank. A line is never longer than a block. */
export async function splitLines(
  slices: readonly string[],
  context: ParseContext,
): Promise<Line[]> {
  const parseListItem = createListItemParser(slices);
  const reader = new SliceReader(slices);
  const lines: Line[] = [];
  let precedingBlankCount = 0;
  for (let text = reader.peekText(); text !== ""; text = reader.peekText()) {
    const rawLines = text.replace(/\xa0/g, " ").split(LINE_BREAK);
    if (rawLines.at(-1) === "") rawLines.pop();
    for (const rawLine of rawLines) {
      const lineText = rawLine.trim();
      if (lineText === "") {
        precedingBlankCount += 1;
        continue;
      }
      const indentWidth = measureIndent(rawLine);
      const width = indentWidth + lineText.length + (lineText.match(WIDE_CHARACTERS)?.length ?? 0);
      const listItem = parseListItem(lineText);
      lines.push({ text: lineText, indentWidth, width, precedingBlankCount, listItem });
      precedingBlankCount = 0;
    }
    checkLimit("itemCount", lines.length);
    reader.skipText(text.length);
    await context.yieldPoint();
  }
  return lines;
}

function measureIndent(rawLine: string): number {
  const length = rawLine.length - rawLine.trimStart().length;
  return length === 0 ? 0 : rawLine.slice(0, length).replace(/\t/g, "    ").length;
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-6));
}

/** Returns the case of the first letter, or null for a digit or a script without case. */
export function getInitialCase(text: string): "upper" | "lower" | null {
  const initial = text.slice(0, 4).replace(OPENING_PUNCTUATION, "").charAt(0);
  if (initial !== initial.toUpperCase()) return "lower";
  return initial === initial.toLowerCase() ? null : "upper";
}

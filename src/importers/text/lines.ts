import { findSplitOffset } from "../blocks/splitLongText";
import { checkLimit } from "../limits";
import type { ParseContext } from "../parseContext";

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
}

/** Returns the lines of `text` that are not blank. A line is never longer than a block. */
export async function splitLines(text: string, context: ParseContext): Promise<Line[]> {
  const lines: Line[] = [];
  let precedingBlankCount = 0;
  for (let start = 0; start < text.length;) {
    const end = findSplitOffset(text, start);
    const rawLines = text.slice(start, end).split(LINE_BREAK);
    if (rawLines.at(-1) === "") rawLines.pop();
    for (const rawLine of rawLines) {
      const line = createLine(rawLine.trimEnd(), precedingBlankCount);
      if (line.text !== "") lines.push(line);
      precedingBlankCount = line.text === "" ? precedingBlankCount + 1 : 0;
    }
    checkLimit("itemCount", lines.length);
    start = end;
    await context.yieldPoint();
  }
  return lines;
}

function createLine(rawLine: string, precedingBlankCount: number): Line {
  const text = rawLine.trimStart();
  const indentation = rawLine.slice(0, rawLine.length - text.length);
  const indentWidth = indentation === "" ? 0 : indentation.replace(/\t/g, "    ").length;
  const width = indentWidth + text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
  return { text, indentWidth, width, precedingBlankCount };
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

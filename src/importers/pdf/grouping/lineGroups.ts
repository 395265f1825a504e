import { endsSentence } from "../characters";
import type { Line, LineGroup } from "../types";

/** Longer blocks are split, which bounds the time of every later step on one block. */
const MAX_LINE_COUNT = 150;

export function getLastLine({ lines }: LineGroup): Line {
  return lines[lines.length - 1] ?? lines[0];
}

export function getGroupText({ lines }: LineGroup): string {
  return lines.map(({ text }) => text).join(" ");
}

/** True when `group` takes no more lines: at a sentence end if there is one, else later. */
export function isOverlong(group: LineGroup): boolean {
  const lineCount = group.lines.length;
  return (
    lineCount >= MAX_LINE_COUNT * 2 ||
    (lineCount >= MAX_LINE_COUNT && endsSentence(getLastLine(group).text))
  );
}

import { startsLowercase } from "../../lines/characters";
import { getWidth, isNextLine, isSameSize } from "../geometry";
import type { BodyStyle, Line } from "../types";

const MIN_STANZA_LINE_COUNT = 4;

/** In multiples of the font size. */
const MAX_LINE_WIDTH = 32;

/** Prose seldom wraps at a comma or a semicolon, and verse often ends a line with one. */
const MIN_CLAUSE_END_SHARE = 0.25;

/** A list of names or an address has capitals and commas too, but few words in lower case. */
const MIN_LOWERCASE_WORD_SHARE = 0.5;

/** Starts with a capitalised word and has no digits, unlike a list item or a formula. */
const VERSE_LINE = /^["'“‘„«]{0,2}\p{Lu}[^\d=]*$/u;

function canBeVerse(line: Line): boolean {
  return (
    getWidth(line) <= line.fontSize * MAX_LINE_WIDTH &&
    line.cells.length === 1 &&
    !line.isBold &&
    !line.isMonospace &&
    VERSE_LINE.test(line.text)
  );
}

function isStanza(lines: readonly Line[]): boolean {
  if (lines.length < MIN_STANZA_LINE_COUNT || !lines.every(canBeVerse)) return false;
  const clauseEndCount = lines.filter(({ text }) => /[,;]$/.test(text)).length;
  const words = lines.flatMap(({ text }) => text.split(" "));
  return (
    clauseEndCount >= (lines.length - 1) * MIN_CLAUSE_END_SHARE &&
    words.filter(startsLowercase).length >= words.length * MIN_LOWERCASE_WORD_SHARE
  );
}

/** Returns the lines of stanzas: runs of lines between two gaps that all start with a capital. */
export function findVerseLines(lines: readonly Line[], body: BodyStyle): ReadonlySet<Line> {
  const runs: Line[][] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const continuesRun =
      previous && isNextLine(previous, line, body) && isSameSize(previous.fontSize, line.fontSize);
    if (continuesRun) runs[runs.length - 1]?.push(line);
    else runs.push([line]);
  });
  return new Set(runs.filter(isStanza).flat());
}

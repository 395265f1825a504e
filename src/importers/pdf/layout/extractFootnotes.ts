import { fromSuperscript, toSuperscript } from "../../scriptCharacters";
import { endsMidSentence } from "../characters";
import { isSameSize, sharesColumn } from "../geometry";
import type { BodyStyle, Line, LineGroup } from "../types";

const MAX_NOTE_SIZE_RATIO = 0.94;

/** A page with more lines is a chart or a map, on which the search would only be slow. */
const MAX_TEXT_LINE_COUNT = 1000;

const RAISED_MARKER = /^(?:[⁰¹²³⁴-⁹]+|[*∗†‡§¶]{1,3})(?=.*\S)/;
const PLAIN_MARKER = /^\d{1,3}(?=\.? ?[^\d\s.])/;

/** Raised numbers after a word or punctuation. After one letter or a digit one may be a power. */
const REFERENCE =
  /(?<=\p{L}{2}|[\u3040-\u9fff]|[.,;:!?"'’”»)\]。，]|\d{3}) ?([⁰¹²³⁴-⁹]+(?:, ?[⁰¹²³⁴-⁹]+)*)/gu;
const SUPERSCRIPT = /[⁰¹²³⁴-⁹]/;

interface Footnote {
  readonly group: LineGroup;
  /** The body line that refers to the note; null when none was found. */
  readonly anchor: Line | null;
}

interface PageText {
  readonly bodyLines: readonly Line[];
  readonly footnotes: readonly Footnote[];
  /** The rest of a note that began on the previous page. */
  readonly continuationLines: readonly Line[];
}

function findReferences(lines: readonly Line[]): Set<string> {
  const texts = lines.map(({ text }) => text).filter((text) => SUPERSCRIPT.test(text));
  return new Set(texts.flatMap((text) => text.slice(1).match(/(?<![⁰¹²³⁴-⁹])[⁰¹²³⁴-⁹]+/g) ?? []));
}

/** Returns the marker of the note that `line` would start, with digits in their raised form. */
function findMarker(line: Line, references: ReadonlySet<string>, body: BodyStyle): string | null {
  const isSmall = line.fontSize <= body.fontSize * MAX_NOTE_SIZE_RATIO;
  const raisedMarker = RAISED_MARKER.exec(line.text)?.[0];
  if (raisedMarker) {
    const isNote = references.has(raisedMarker) || (isSmall && !line.isMonospace);
    return isNote ? raisedMarker : null;
  }
  if (!isSmall || references.size === 0) return null;
  const plainMarker = toSuperscript(PLAIN_MARKER.exec(line.text)?.[0] ?? "");
  return references.has(plainMarker) ? plainMarker : null;
}

/** Returns the lines from `start` to the foot of its column, or none if larger text follows. */
function findNoteArea(start: Line, lines: readonly Line[]): Line[] {
  const column = lines.filter((line) => sharesColumn(line, start));
  const area = column.filter(({ baseline }) => baseline >= start.baseline);
  const isLarger = ({ fontSize }: Line): boolean =>
    fontSize > start.fontSize && !isSameSize(fontSize, start.fontSize);
  const isAtFoot = area.length < column.length && !area.some(isLarger);
  return isAtFoot ? area : [];
}

/** Returns the last line of a column's notes, on this page or the last, that ends mid-sentence. */
function findUnfinishedLine(
  noteLines: readonly Line[],
  previousNoteLine: Line | null,
  body: BodyStyle,
): Line | undefined {
  const lastLines = noteLines.filter(
    (line, index) => line.baseline > (noteLines[index + 1]?.baseline ?? 0),
  );
  return [...(previousNoteLine ? [previousNoteLine] : []), ...lastLines].find(
    ({ text, fontSize }) =>
      fontSize <= body.fontSize * MAX_NOTE_SIZE_RATIO && endsMidSentence(text),
  );
}

/** Returns the small lines that end a column of body text, above any notes that start there. */
function findContinuation(
  lines: readonly Line[],
  noteLines: ReadonlySet<Line>,
  noteSize: number,
): Line[] {
  const otherLines = lines.filter((line) => !noteLines.has(line));
  const start = otherLines.find(
    (line) => isSameSize(line.fontSize, noteSize) && findNoteArea(line, otherLines).length > 0,
  );
  return start ? findNoteArea(start, otherLines) : [];
}

function removeReferences(line: Line, markers: ReadonlySet<string>): Line {
  if (!SUPERSCRIPT.test(line.text)) return line;
  const stripMarker = (text: string): string =>
    text.replace(REFERENCE, (reference, list: string) =>
      list.split(/, ?/).every((marker) => markers.has(marker)) ? "" : reference,
    );
  const cells = line.cells.map((cell) => ({ ...cell, text: stripMarker(cell.text) }));
  return { ...line, text: stripMarker(line.text), cells };
}

function formatFirstLine(line: Line): Line {
  const text = line.text.replace(
    /^([⁰¹²³⁴-⁹]+|\d+)\.? ?/,
    (_, number: string) => `${fromSuperscript(number)}. `,
  );
  return { ...line, text };
}

/**
 * Separates a page's footnotes from its body and takes their reference marks out of the sentences.
 * `previousNoteLine` is the last line of the previous page's notes.
 */
export function extractFootnotes(
  lines: readonly Line[],
  body: BodyStyle,
  previousNoteLine: Line | null,
): PageText {
  const bodyOnly = { bodyLines: lines, footnotes: [], continuationLines: [] };
  if (lines.length > MAX_TEXT_LINE_COUNT) return bodyOnly;
  const references = findReferences(lines);
  const markersByLine = new Map<Line, string>();
  const noteLines = new Set<Line>();
  for (const line of lines) {
    const marker = findMarker(line, references, body);
    if (marker === null || [...markersByLine.values()].includes(marker)) continue;
    if (!noteLines.has(line)) findNoteArea(line, lines).forEach((member) => noteLines.add(member));
    if (noteLines.has(line)) markersByLine.set(line, marker);
  }
  const unfinishedLine = findUnfinishedLine([...noteLines], previousNoteLine, body);
  if (unfinishedLine) {
    findContinuation(lines, noteLines, unfinishedLine.fontSize).forEach((line) =>
      noteLines.add(line),
    );
  }
  if (noteLines.size === 0) return bodyOnly;

  const markers = new Set(markersByLine.values());
  const markedLines = lines.filter((line) => !noteLines.has(line));
  const bodyLines = markedLines.map((line) => removeReferences(line, markers));
  const footnotes: Footnote[] = [];
  const continuationLines: Line[] = [];
  for (const line of lines.filter((candidate) => noteLines.has(candidate))) {
    const marker = markersByLine.get(line);
    if (marker === undefined) {
      (footnotes[footnotes.length - 1]?.group.lines ?? continuationLines).push(line);
      continue;
    }
    const anchorIndex = markedLines.findIndex((candidate) =>
      findReferences([candidate]).has(marker),
    );
    footnotes.push({
      group: { kind: "note", lines: [formatFirstLine(line)], isLastLineFull: false },
      anchor: bodyLines[anchorIndex] ?? null,
    });
  }
  return { bodyLines, footnotes, continuationLines };
}

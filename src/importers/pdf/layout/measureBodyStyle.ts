import { endsSentence } from "../characters";
import { addToTally, findMode } from "../tally";
import type { BodyStyle, Line, PageLayout } from "../types";

const MAX_SAMPLE_PAGE_COUNT = 60;
const DEFAULT_FONT_SIZE = 10;
const MIN_HEADING_SIZE_RATIO = 1.14;

// Pitches are in multiples of the font size.
const DEFAULT_PITCH = 1.25;
const MIN_PITCH = 0.8;
const MAX_PITCH = 2.6;
const MAX_HEADING_PITCH = 1.6;

/** A line of this length that ends mid-sentence is almost always followed by its own paragraph. */
const MIN_WRAPPED_LINE_LENGTH = 20;

const roundToHalf = (value: number): number => Math.round(value * 2) / 2;

function sampleLines(pages: readonly PageLayout[]): Line[] {
  const step = Math.ceil(pages.length / MAX_SAMPLE_PAGE_COUNT);
  return pages.filter((_, index) => index % step === 0).flatMap(({ lines }) => lines);
}

function measurePitches(lines: readonly Line[]): Map<number, number | undefined> {
  const talliesBySize = new Map<number, Map<number, number>>();
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    if (!next || line.text.length < MIN_WRAPPED_LINE_LENGTH || endsSentence(line.text)) return;
    const size = roundToHalf(line.fontSize);
    const pitch = next.baseline - line.baseline;
    if (roundToHalf(next.fontSize) !== size) return;
    if (pitch < size * MIN_PITCH || pitch > size * MAX_PITCH) return;
    const tally = talliesBySize.get(size) ?? new Map<number, number>();
    talliesBySize.set(size, tally);
    addToTally(tally, roundToHalf(pitch), line.text.length);
  });
  return new Map([...talliesBySize].map(([size, tally]) => [size, findMode(tally)]));
}

function getTextShare(lines: readonly Line[], predicate: (line: Line) => boolean): number {
  const countCharacters = (subset: readonly Line[]): number =>
    subset.reduce((count, { text }) => count + text.length, 0);
  return countCharacters(lines.filter(predicate)) / countCharacters(lines);
}

/** Prefers the larger of two common sizes, since notes and tables can outweigh the body. */
function findBodySize(lines: readonly Line[]): number {
  const tally = new Map<number, number>();
  for (const { fontSize, text } of lines) addToTally(tally, roundToHalf(fontSize), text.length);
  const commonestSize = findMode(tally) ?? DEFAULT_FONT_SIZE;
  const minTotal = (tally.get(commonestSize) ?? 0) * 0.6;
  const commonSizes = [...tally].filter(
    ([size, total]) => total >= minTotal && size < commonestSize * 1.4,
  );
  return Math.max(commonestSize, ...commonSizes.map(([size]) => size));
}

/** Measures the running text on a sample of `pages`, so its cost does not grow with the book. */
export function measureBodyStyle(pages: readonly PageLayout[]): BodyStyle {
  const lines = sampleLines(pages);
  const isMonospace = getTextShare(lines, (line) => line.isMonospace) > 0.8;
  const proseLines = isMonospace ? lines : lines.filter((line) => !line.isMonospace);
  const pitchesBySize = measurePitches(proseLines);
  const fontSize = findBodySize(proseLines);
  const minHeadingSize = fontSize * MIN_HEADING_SIZE_RATIO;
  // Headings seldom wrap, so what is measured in their sizes can be the step between two of them.
  const maxHeadingPitch = Math.max(
    MAX_HEADING_PITCH,
    (pitchesBySize.get(fontSize) ?? 0) / fontSize,
  );
  for (const [size, pitch = 0] of pitchesBySize) {
    if (size >= minHeadingSize) pitchesBySize.set(size, Math.min(pitch, size * maxHeadingPitch));
  }
  return {
    fontSize,
    minHeadingSize,
    isBold: getTextShare(proseLines, (line) => line.isBold) > 0.5,
    isMonospace,
    getLinePitch: (size) => pitchesBySize.get(roundToHalf(size)) ?? size * DEFAULT_PITCH,
  };
}

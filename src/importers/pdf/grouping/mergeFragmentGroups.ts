import { countWords, endsSentence } from "../characters";
import { isSameSize, sharesColumn } from "../geometry";
import type { BodyStyle, Box, Line, LineGroup } from "../types";
import { getGroupText, getLastLine } from "./lineGroups";
import { isCaption } from "./linePatterns";

/** The rows of a displayed formula are at most this many times the body size apart. */
const MAX_FORMULA_STEP = 2.6;
const MAX_LABEL_WORD_COUNT = 8;
const MIN_LABEL_COUNT = 3;

/** Two ordinary words in a row, which a formula does not have. */
const PROSE = /[A-Za-zÀ-ɏЀ-ԯ]{3,},? [A-Za-zÀ-ɏЀ-ԯ]{3}|[\u0590-\u1fff\u3040-\ud7a3]{2}/;
const MATH_SYMBOL = /[=+<>^|±×·\u0391-\u03c9\u2190-\u23ff]|\ud835|^[^A-Za-zÀ-ɏЀ-ԯ]+$/;

function isFormulaPart(group: LineGroup): boolean {
  const isLoose = group.kind === "paragraph" || group.kind === "listItem";
  return isLoose && group.lines.every(({ text }) => !PROSE.test(text));
}

function continuesFormula(previous: LineGroup, group: LineGroup, body: BodyStyle): boolean {
  const [line] = group.lines;
  const step = Math.abs(line.baseline - getLastLine(previous).baseline) / body.fontSize;
  const isAligned = Math.abs(line.left - previous.lines[0].left) < 1;
  if (
    step > MAX_FORMULA_STEP ||
    isAligned ||
    (group.kind === "listItem" && previous.kind === "listItem")
  )
    return false;
  if (!isFormulaPart(group) || !isFormulaPart(previous)) return false;
  return MATH_SYMBOL.test(line.text) || MATH_SYMBOL.test(getLastLine(previous).text);
}

/** Joins the numerators, limits and brackets of each displayed formula into one paragraph. */
export function mergeFormulaParts(groups: readonly LineGroup[], body: BodyStyle): LineGroup[] {
  const merged: LineGroup[] = [];
  for (const group of groups) {
    const previous = merged[merged.length - 1];
    if (previous && continuesFormula(previous, group, body)) previous.lines.push(...group.lines);
    else merged.push(group);
  }
  return merged;
}

function isDiagramLabel(group: LineGroup, body: BodyStyle): boolean {
  const text = getGroupText(group);
  if (group.kind === "figure" || group.kind === "preformatted" || isCaption(text)) return false;
  const isBodySize = isSameSize(group.lines[0].fontSize, body.fontSize);
  const isTitle = /^\d+[. ]/.test(text) || group.lines[0].fontSize >= body.minHeadingSize;
  if (group.kind === "heading" && isTitle) return false;
  const hasShortLines = group.lines.every(
    (line) => countWords(line.text) <= MAX_LABEL_WORD_COUNT * (isBodySize ? 0.5 : 2),
  );
  return hasShortLines && !endsSentence(text);
}

function isUnderImage(line: Line, images: readonly Box[]): boolean {
  return images.some(
    (image) =>
      sharesColumn(image, line) && Math.abs(line.baseline - image.bottom) < line.fontSize * 3,
  );
}

/**
 * Turns the labels of a chart, which come before its caption, into one note after it. They stay
 * searchable, and playback passes over them.
 */
export function foldDiagramLabels(
  groups: readonly LineGroup[],
  images: readonly Box[],
  body: BodyStyle,
): LineGroup[] {
  const folded: LineGroup[] = [];
  for (const group of groups) {
    const labelStartIndex =
      group.kind === "figure" && !isUnderImage(group.lines[0], images)
        ? folded.findLastIndex((other) => other.kind === "note" || !isDiagramLabel(other, body)) + 1
        : folded.length;
    const labelCount = folded.length - labelStartIndex;
    const [firstLine, ...otherLines] =
      labelCount >= MIN_LABEL_COUNT
        ? folded.splice(labelStartIndex).flatMap(({ lines }) => lines)
        : [];
    folded.push(group);
    if (firstLine)
      folded.push({ kind: "note", lines: [firstLine, ...otherLines], isLastLineFull: false });
  }
  return folded;
}

import { countWords } from "../../countWords";
import { endsSentence } from "../characters";
import { isSameSize, sharesColumn } from "../geometry";
import type { BodyStyle, Box, Line, LineGroup } from "../types";
import { getGroupText, getLastLine, isOverlong } from "./lineGroups";
import { isCaption } from "./linePatterns";

/** The rows of a displayed formula are at most this many times the body size apart. */
const MAX_FORMULA_STEP = 2.6;

const MAX_LABEL_WORD_COUNT = 16;
const MAX_BODY_SIZE_LABEL_WORD_COUNT = 4;
const MIN_LABEL_COUNT = 3;

/** Two ordinary words in a row, which a formula does not have. */
const PROSE = /[A-Za-zÀ-ɏЀ-ԯ]{3,},? [A-Za-zÀ-ɏЀ-ԯ]{3}|[\u0590-\u1fff\u3040-\ud7a3]{2}/;
const MATH_SYMBOL = /[=+<>^|±×·\u0391-\u03c9\u2190-\u23ff]|\ud835|^[^A-Za-zÀ-ɏЀ-ԯ]+$/;

/** Numbers and single letters, without any operator. */
const BARE_LABELS = /^(?:(?:[−-]?\d[\d.,]*%?|[A-Za-z\u0391-\u03c9]\d?)(?: |$))+$/;

function isFormulaPart(group: LineGroup): boolean {
  const isLoose = group.kind === "paragraph" || group.kind === "listItem";
  return isLoose && group.lines.every(({ text }) => !PROSE.test(text));
}

function continuesFormula(previous: LineGroup, group: LineGroup, body: BodyStyle): boolean {
  const [line] = group.lines;
  const step = Math.abs(line.baseline - getLastLine(previous).baseline) / body.fontSize;
  const isAligned = Math.abs(line.left - previous.lines[0].left) < 1;
  const areListItems = group.kind === "listItem" && previous.kind === "listItem";
  if (step > MAX_FORMULA_STEP || isAligned || areListItems || isOverlong(previous)) return false;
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
  const maxWordCount = isBodySize ? MAX_BODY_SIZE_LABEL_WORD_COUNT : MAX_LABEL_WORD_COUNT;
  const hasShortLines = group.lines.every((line) => countWords(line.text) <= maxWordCount);
  return hasShortLines && !endsSentence(text);
}

function isUnderImage(line: Line, images: readonly Box[]): boolean {
  return images.some(
    (image) =>
      sharesColumn(image, line) && Math.abs(line.baseline - image.bottom) < line.fontSize * 3,
  );
}

/** Removes the labels at the end of `groups`, if there are enough, and returns their lines. */
function takeTrailingLabels(groups: LineGroup[], body: BodyStyle): Line[] {
  const startIndex =
    groups.findLastIndex((group) => group.kind === "note" || !isDiagramLabel(group, body)) + 1;
  if (groups.length - startIndex < MIN_LABEL_COUNT) return [];
  return groups.splice(startIndex).flatMap(({ lines }) => lines);
}

/** Turns each run of bare numbers and letters, which label a chart without a caption, into one note. */
export function foldBareLabels(groups: readonly LineGroup[]): LineGroup[] {
  const runs: [LineGroup, ...LineGroup[]][] = [];
  let isInRun = false;
  for (const group of groups) {
    const isBare =
      (group.kind === "paragraph" || group.kind === "preformatted") &&
      group.lines.every(({ text }) => BARE_LABELS.test(text));
    if (isBare && isInRun) runs[runs.length - 1]?.push(group);
    else runs.push([group]);
    isInRun = isBare;
  }
  return runs.flatMap((run): LineGroup[] => {
    if (run.length < MIN_LABEL_COUNT) return run;
    const [first, ...others] = run;
    return [
      { ...first, kind: "note", lines: [...first.lines, ...others.flatMap(({ lines }) => lines)] },
    ];
  });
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
    const isChart = group.kind === "figure" && !isUnderImage(group.lines[0], images);
    const [firstLine, ...otherLines] = isChart ? takeTrailingLabels(folded, body) : [];
    folded.push(group);
    if (!firstLine) continue;
    folded.push({ kind: "note", lines: [firstLine, ...otherLines], isLastLineFull: false });
  }
  return folded;
}

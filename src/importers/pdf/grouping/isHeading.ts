import { startsLowercase } from "../../lines/characters";
import { countWords } from "../../countWords";
import { isSameSize } from "../geometry";
import type { BodyStyle, LineGroup } from "../types";
import { hasGutter } from "./isTableRow";
import { getGroupText } from "./lineGroups";
import { findListMarker, isCaption } from "./linePatterns";

const MAX_LINE_COUNT = 3;
const MAX_WORD_COUNT = 20;

/** A heading that ends in a full stop has at most this many words; a longer one is a lead-in. */
const MAX_SENTENCE_WORD_COUNT = 8;

/** Journals set numbered headings a little smaller than the body. */
const MIN_SMALL_SIZE_RATIO = 0.85;

const SECTION_NUMBER = /^(?:[\d.]+|[IVX]+\.|[A-Z]\.) /;
const SUBSECTION_NUMBER = /^(?:\d+|[A-Z])(?:\.\d+)+\.? /;
const SUBSECTION_TITLE = /^\d+(?:\.\d+)+\.? \p{Lu}[^.:?]*$/u;
const WORD = /\p{L}{3}|[\u3040-\u9fff\uac00-\ud7a3]/u;
const CHAPTER_NUMBER = /^(?:\d+|[IVX]+)\.?$/;
const NUMBERED_TITLE = /^\p{L}+ \d+[:.] /u;

function endsInPageNumber({ lines }: LineGroup): boolean {
  return lines.some(
    ({ cells }) => cells.length > 1 && /^\d+$/.test(cells[cells.length - 1]?.text ?? ""),
  );
}

/** Code and formulas in a numbered heading are often not bold, unlike the rest of it. */
function isPartlyBoldTitle({ lines }: LineGroup): boolean {
  const [{ startsBold, text }] = lines;
  return lines.length === 1 && startsBold && SUBSECTION_TITLE.test(text);
}

/** True when the prose in `group` is short and set larger or bolder than the body. */
export function isHeading(group: LineGroup, body: BodyStyle): boolean {
  const { lines } = group;
  const [{ fontSize }] = lines;
  if (lines.length > MAX_LINE_COUNT) return false;
  const isLarge = lines.every((line) => line.fontSize >= body.minHeadingSize);
  const isBold = !body.isBold && (lines.every((line) => line.isBold) || isPartlyBoldTitle(group));
  if (!isLarge && !isBold) return false;
  if (lines.some((line) => line.cells.length > 2 && hasGutter(line))) return false;

  const text = getGroupText(group);
  const isSmall = fontSize < body.fontSize && !isSameSize(fontSize, body.fontSize);
  if (isSmall && !(fontSize >= body.fontSize * MIN_SMALL_SIZE_RATIO && SECTION_NUMBER.test(text)))
    return false;
  if (!WORD.test(text)) return fontSize >= body.fontSize * 1.5 && CHAPTER_NUMBER.test(text);
  if (countWords(text) > MAX_WORD_COUNT || /[,;]$/.test(text)) return false;
  if (isCaption(text) || findListMarker(text)?.ordinal === null || endsInPageNumber(group))
    return false;
  if (!text.endsWith(".")) return isLarge || !startsLowercase(text);
  if (isLarge && SUBSECTION_NUMBER.test(text)) return true;
  return countWords(text) <= MAX_SENTENCE_WORD_COUNT && (isLarge || NUMBERED_TITLE.test(text));
}

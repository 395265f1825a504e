import { UNSPACED_CHARACTER } from "../../lines/characters";
import { RTL_LETTER } from "../characters";

// Distances are in multiples of the font size.
const MIN_WORD_GAP = 0.15;
const MIN_ACCENT_OVERLAP = 0.15;
const MAX_ITALIC_CORRECTION = 0.26;

/** Punctuation or an exponent. */
const MARK = /^[(),.\]”^¹²³⁰-ⁿ]/;
const CLOSING_MARK = /^(?:[),\]”]|\.(?![\w/.)]| \.))/;
const SUPERSCRIPT_START = /^[⁰¹²³⁴-⁹⁻]/;
const VARIABLE = /^[^A-Za-z]?[A-Zb-z]$/;

/** The combining mark for each accent that TeX prints as a separate glyph over a letter. */
const COMBINING_MARKS = new Map([
  ["`", "\u0300"],
  ["´", "\u0301"],
  ["ˆ", "\u0302"],
  ["˜", "\u0303"],
  ["¯", "\u0304"],
  ["˘", "\u0306"],
  ["˙", "\u0307"],
  ["¨", "\u0308"],
  ["˚", "\u030a"],
  ["˝", "\u030b"],
  ["ˇ", "\u030c"],
  ["¸", "\u0327"],
  ["˛", "\u0328"],
]);

/** Symbols that TeX draws as two overlapping glyphs. */
const OVERSTRUCK_SYMBOLS = new Map([
  ["/∈", "∉"],
  ["∈/", "∉"],
  ["∼=", "≅"],
  ["c©", "©"],
  ["©c", "©"],
  ["=⇒", "⇒"],
  ["−→", "→"],
  ["↪→", "↪"],
]);

/** Joins two overlapping texts, combining an accent at the joint with the letter under it. */
function joinOverlapping(before: string, after: string): string {
  const trimmed = before.trimEnd();
  const symbol = OVERSTRUCK_SYMBOLS.get(trimmed.slice(-1) + after.charAt(0));
  if (symbol) return trimmed.slice(0, -1) + symbol + after.slice(1);
  const leadingMark = COMBINING_MARKS.get(trimmed.slice(-1));
  if (leadingMark) {
    const [letter = ""] = after;
    // TeX puts an accent on a dotless i.
    return (
      trimmed.slice(0, -1) + letter.replace("ı", "i") + leadingMark + after.slice(letter.length)
    );
  }
  const trailingMark = COMBINING_MARKS.get(after.charAt(0));
  return trailingMark ? trimmed + trailingMark + after.slice(1) : before + after;
}

/** True when the gap before the mark that starts `after` only clears a slanted letter. */
function isItalicCorrection(before: string, after: string, gap: number): boolean {
  if (gap >= MAX_ITALIC_CORRECTION || !MARK.test(after)) return false;
  const ending = before.trimEnd().slice(-2);
  if (CLOSING_MARK.test(after)) return /[A-Za-z]$/.test(ending);
  if (after.startsWith(".") || (after.startsWith("(") && gap >= MIN_WORD_GAP)) return false;
  return VARIABLE.test(ending);
}

/** True on either side of the sign in 10⁻⁸, which some typesetters space like an operator. */
function isExponentJoint(before: string, after: string): boolean {
  if (!SUPERSCRIPT_START.test(after)) return false;
  return (after.startsWith("⁻") ? /\d ?$/ : /\d⁻ ?$/).test(before.slice(-3));
}

/** Joins the texts of two neighbouring spans that are `gap` times their font size apart. */
export function joinSpanTexts(before: string, after: string, gap: number): string {
  if (gap < -MIN_ACCENT_OVERLAP) return joinOverlapping(before, after);
  if (isItalicCorrection(before, after, gap) || isExponentJoint(before, after))
    return before.trimEnd() + after;
  const firstCharacter = after.charAt(0);
  if (
    UNSPACED_CHARACTER.test(firstCharacter) &&
    UNSPACED_CHARACTER.test(before.trimEnd().slice(-1))
  ) {
    return before.trimEnd() + after;
  }
  // The space after a Latin word can be part of the right-to-left span's width.
  const changesScript = RTL_LETTER.test(firstCharacter) && /[A-Za-z]/.test(before.slice(-1));
  return gap >= MIN_WORD_GAP || changesScript ? `${before} ${after}` : before + after;
}

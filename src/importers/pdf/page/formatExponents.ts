import { isSuperscriptText, toSubscript, toSuperscript } from "../../scriptCharacters";
import type { Span } from "../types";

// In multiples of the font size of the line.
const MIN_RISE = 0.18;
const MIN_DROP = 0.06;
const MAX_SIZE = 0.86;
const MAX_SUBSCRIPT_GAP = 0.15;

const NOTE_NUMBERS = /^[\d, ]+$/;

/** The power of a unit or the charge of an ion, as in cm⁻² or Ca²⁺. */
const SIGNED_NUMBER = /^[−-]\d+$|^\d?[+−-]$/;

/** A variable, a number or a bracket, as opposed to a word that takes a note mark. */
const BASE_ENDING = /(?:^|[^\p{L}.,])[A-Za-z] ?$|[\d)\]] ?$/u;
const EXPONENT = /^[a-z\d+−/-]{1,8}$/;
const ORDINAL_SUFFIX = /^(?:st|[nr]d|th|[aeo]|er|re|nde?)s?$/;

function isRaised(span: Span | undefined, main: Span): boolean {
  return (
    span !== undefined &&
    span.fontSize <= main.fontSize * MAX_SIZE &&
    main.baseline - span.baseline >= main.fontSize * MIN_RISE
  );
}

/** True for lowered digits after a digit, which would otherwise read as part of the number. */
function isNumberSubscript(span: Span, previousText: string, previous: Span | undefined): boolean {
  return (
    previous !== undefined &&
    span.fontSize <= previous.fontSize * MAX_SIZE &&
    span.baseline - previous.baseline >= previous.fontSize * MIN_DROP &&
    span.left - previous.right < previous.fontSize * MAX_SUBSCRIPT_GAP &&
    /\d ?$/.test(previousText) &&
    /^\d+ ?$/.test(span.text)
  );
}

/** Puts `opening` before the first of `texts` and `closing` after the last. */
function encloseTexts(texts: readonly string[], opening: string, closing: string): string[] {
  return texts.map((text, index) => {
    const opened = index === 0 ? opening + text : text;
    return index === texts.length - 1 ? opened.replace(/ ?$/, `${closing}$&`) : opened;
  });
}

function formatRun(texts: readonly string[], baseText: string, nextText: string): string[] {
  const runText = texts.join("").trimEnd();
  if (runText === "◦" && /\d$/.test(baseText)) return texts.map((text) => text.replace("◦", "°"));
  const hasBase = BASE_ENDING.test(baseText);
  if (hasBase ? isSuperscriptText(runText) : SIGNED_NUMBER.test(runText))
    return texts.map(toSuperscript);
  if (hasBase && EXPONENT.test(runText) && !ORDINAL_SUFFIX.test(runText)) {
    const isAmbiguous = runText.length > 1 || /^\w/.test(texts[0]?.endsWith(" ") ? "" : nextText);
    return isAmbiguous ? encloseTexts(texts, "^(", ")") : encloseTexts(texts, "^", "");
  }
  return texts.map((text) => (NOTE_NUMBERS.test(text) ? toSuperscript(text) : text));
}

/** Returns the text of each of a line's `spans`, with scripts written as in 10⁻⁵, 2^k or 17₈. */
export function formatExponents(spans: readonly Span[], main: Span): string[] {
  const texts: string[] = [];
  let runTexts: string[] = [];
  spans.forEach((span, index) => {
    if (!isRaised(span, main)) {
      const isSubscript = isNumberSubscript(span, texts[index - 1] ?? "", spans[index - 1]);
      texts.push(isSubscript ? toSubscript(span.text) : span.text);
      return;
    }
    runTexts.push(span.text);
    if (isRaised(spans[index + 1], main)) return;
    const baseText = texts[texts.length - 1]?.slice(-3) ?? "";
    texts.push(...formatRun(runTexts, baseText, spans[index + 1]?.text ?? ""));
    runTexts = [];
  });
  return texts;
}

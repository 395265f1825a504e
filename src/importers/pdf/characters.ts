export const RTL_LETTER = /[\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\ufb1d-\ufdff\ufe70-\ufefc]/;

const PLAIN_CHARACTERS = "0123456789+−-ni";
const SUPERSCRIPT_CHARACTERS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻ⁿⁱ";
const SUBSCRIPT_DIGITS = "₀₁₂₃₄₅₆₇₈₉";
const MAX_WORD_LENGTH = 30;
const SENTENCE_END = /[.!?:…。！？：؟।∎□][)\]"'’”»」』）⁰¹²³⁴-⁹*†]*$/;

/** True when `toSuperscript` can raise all of `text`. */
export function isSuperscriptText(text: string): boolean {
  return /^[\d+−ni -]+$/.test(text);
}

export function toSuperscript(text: string): string {
  return text.replace(/[\d+−ni-]/g, (character) =>
    SUPERSCRIPT_CHARACTERS.charAt(PLAIN_CHARACTERS.indexOf(character)),
  );
}

export function toSubscript(text: string): string {
  return text.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS.charAt(Number(digit)));
}

export function fromSuperscript(text: string): string {
  return text.replace(/[⁰¹²³⁴-⁹]/g, (digit) => String(SUPERSCRIPT_CHARACTERS.indexOf(digit)));
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-6));
}

/** True after a word in lower case, as opposed to a full stop, a name, a number or an address. */
export function endsMidSentence(text: string): boolean {
  return /[ —-]\p{Ll}[\p{Ll}'’]*[-,;]?$|\p{L}-$/u.test(text.slice(-MAX_WORD_LENGTH));
}

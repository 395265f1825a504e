export const RTL_LETTER = /[\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\ufb1d-\ufdff\ufe70-\ufefc]/;

const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const SENTENCE_END = /[.!?:…。！？：؟।][)\]"'’”»」』）⁰¹²³⁴-⁹*†]*$/;

export function toSuperscript(text: string): string {
  return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

export function fromSuperscript(text: string): string {
  return text.replace(/[⁰¹²³⁴-⁹]/g, (digit) => String(SUPERSCRIPT_DIGITS.indexOf(digit)));
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-6));
}

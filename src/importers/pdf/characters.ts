export const RTL_LETTER = /[\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\ufb1d-\ufdff\ufe70-\ufefc]/;

const MAX_WORD_LENGTH = 30;
const SENTENCE_END = /[.!?:…。！？：؟।∎□][)\]"'’”»」』）⁰¹²³⁴-⁹*†]*$/;

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-6));
}

/** True after a word in lower case, as opposed to a full stop, a name, a number or an address. */
export function endsMidSentence(text: string): boolean {
  return /[ —-]\p{Ll}[\p{Ll}'’]*[-,;]?$|\p{L}-$/u.test(text.slice(-MAX_WORD_LENGTH));
}

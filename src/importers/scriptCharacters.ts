const PLAIN_CHARACTERS = "0123456789+−-ni";
const SUPERSCRIPT_CHARACTERS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻ⁿⁱ";
const SUBSCRIPT_DIGITS = "₀₁₂₃₄₅₆₇₈₉";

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

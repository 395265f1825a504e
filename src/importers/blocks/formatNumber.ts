export type NumberFormat = "decimal" | "lowerLetter" | "upperLetter" | "lowerRoman" | "upperRoman";

const ALPHABET = "abcdefghijklmnopqrstuvwxyz";
const MAX_SYMBOLIC_NUMBER = 3999;
// prettier-ignore
const ROMAN_NUMERALS = [
  [1000, "m"], [900, "cm"], [500, "d"], [400, "cd"], [100, "c"], [90, "xc"],
  [50, "l"], [40, "xl"], [10, "x"], [9, "ix"], [5, "v"], [4, "iv"], [1, "i"],
] as const;

/** Formats the number of a list item. An unknown `format` is decimal. */
export function formatNumber(value: number, format: string | undefined): string {
  if (!(value >= 1 && value <= MAX_SYMBOLIC_NUMBER)) return String(value);
  switch (format) {
    case "lowerLetter":
      return formatLetters(value);
    case "upperLetter":
      return formatLetters(value).toUpperCase();
    case "lowerRoman":
      return formatRoman(value);
    case "upperRoman":
      return formatRoman(value).toUpperCase();
    default:
      return String(value);
  }
}

function formatLetters(value: number): string {
  return ALPHABET.charAt((value - 1) % ALPHABET.length).repeat(Math.ceil(value / ALPHABET.length));
}

function formatRoman(value: number): string {
  const numeral = ROMAN_NUMERALS.find(([numeralValue]) => numeralValue <= value);
  return numeral ? numeral[1] + formatRoman(value - numeral[0]) : "";
}

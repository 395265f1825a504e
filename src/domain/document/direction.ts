export type TextDirection = "ltr" | "rtl";

const LETTER = /\p{L}/u;
/** Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter of `text`, or null when it has no letter. */
export function findStrongDirection(text: string): TextDirection | null {
  const letter = LETTER.exec(text)?.[0];
  if (letter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? "rtl" : "ltr";
}

export function getTextDirection(text: string): TextDirection {
  return findStrongDirection(text) ?? "ltr";
}

export function hasRightToLeftLetter(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/** The first matching pattern gives a character's width. Values are upper bounds for Literata. */
const WIDTHS_EM: readonly (readonly [pattern: RegExp, widthEm: number])[] = [
  [/[ijl.,:;'’‘!|]/, 0.36],
  [/[frstI()[\]-]/, 0.5],
  [/[mwMW@%—жмфшщыюЖМФШЩЫЮ]/, 1.1],
  [/\p{Lu}/u, 0.82],
  // Accents, Hebrew points, Arabic vowel marks and joiners.
  [/[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200d\ufe0f]/, 0],
  // The narrow Arabic letters, which are also the most frequent.
  [/[اأإآلبتثنيرز]/, 0.45],
  [/[^\0-\u08ff\u1e00-\u206f]/u, 1.05],
];
const DEFAULT_WIDTH_EM = 0.66;

/**
 * Estimates the width of `text` on the high side. Measuring is asynchronous on a phone, so a word
 * that waited for its measurement would first be drawn at the wrong size.
 */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
  }
  return widthEm;
}

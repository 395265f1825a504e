/** Chinese and Japanese characters and punctuation, which are set without word spaces. */
export const UNSPACED_CHARACTER =
  /[\u2e80-\u30ff\u3400-\u9fff\uf900-\ufaff\ufe10-\ufe4f\uff00-\uffef]/;

export function startsLowercase(text: string): boolean {
  const firstCharacter = text.charAt(0);
  return firstCharacter !== firstCharacter.toUpperCase();
}

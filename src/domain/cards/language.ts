import { createWordSet, isFunctionWord } from "./englishWords";

/** The commonest function words of other languages in Latin script. None is common in English. */
const FOREIGN_FUNCTION_WORDS = createWordSet(`
  der die das und ist sind von ein eine einer durch mit im zu het een van zijn en de la le les des
  est sont une du et un qui que el los las es una del por con y il di che è é um uma os são się jest
  przez och är av ett og er af ve bir`);

/** English function words that are also common in Dutch, German or the Romance languages. */
const SHARED_FUNCTION_WORDS = createWordSet("a an in is of was as no on also over");

/** A document's language does not settle it: textbooks quote other languages. */
export function isEnglishText(text: string, languageCode: string | null): boolean {
  if (languageCode !== null && languageCode !== "en") return false;
  const words = text.toLowerCase().match(/[\p{L}\p{M}]+/gu) ?? [];
  const foreignWordCount = words.filter(
    (word) => FOREIGN_FUNCTION_WORDS.has(word) || (word.length > 1 && !/[a-z]/.test(word)),
  ).length;
  const englishWordCount = words.filter(
    (word) => isFunctionWord(word) && !SHARED_FUNCTION_WORDS.has(word),
  ).length;
  return foreignWordCount <= englishWordCount;
}

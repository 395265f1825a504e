export { createDocumentText } from "./createDocumentText";
export {
  findStrongDirection,
  getTextDirection,
  hasRightToLeftLetter,
  type TextDirection,
} from "./direction";
export { encodeDocument } from "./encodeDocument";
export { findLastIndexAtOrBefore } from "./findLastIndexAtOrBefore";
export { getMainChapterRange } from "./getMainChapterRange";
export { parseIndex, serializeIndex } from "./indexFormat";
export { MAX_WORD_COUNT, WordLimitError, WORDS_PER_PAGE } from "./limits";
export {
  findBlock,
  findChapterIndex,
  findPageIndex,
  findSourcePage,
  getChapterRange,
  getPageRange,
  getRangeText,
  getSectionRange,
  getSentenceRange,
  getWord,
  joinWords,
} from "./lookups";
export { findWordIndexOfPageLabel, getPageLabelBounds } from "./pageLabels";
export { foldText, MAX_MATCH_COUNT } from "./search";
export type * from "./source";
export type * from "./types";

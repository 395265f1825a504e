import { normalizeAnswer, splitIntoTerms } from "./normalizeAnswer";

/** Thai, Japanese and Chinese have no spaces, so each of their characters is a term. */
const UNSPACED_CHARACTER_PATTERN = /([\u0e01-\u0e5b\u3041-\u9fff])/;

export interface PassageResult {
  /** For each word of the passage, whether the answer has it in the right order. */
  readonly recalledFlags: readonly boolean[];
  /** Terms of the answer that match no word of the passage. */
  readonly extraTerms: readonly string[];
}

/**
 * Aligns `answer` with `words` by their longest common subsequence, so that one omitted word does
 * not make the later ones wrong.
 */
export function checkPassage(words: readonly string[], answer: string): PassageResult {
  const expectedWords = words.map(normalizeAnswer);
  const terms = splitIntoTerms(answer)
    .flatMap((term) => term.split(UNSPACED_CHARACTER_PATTERN))
    .filter(Boolean);

  // scores[w][t] is the most words from index w on that the terms from index t on can match.
  const scores = expectedWords.map(() => new Array<number>(terms.length).fill(0));
  const getScore = (wordIndex: number, termIndex: number): number =>
    scores[wordIndex]?.[termIndex] ?? 0;
  const getMatchEnd = (wordIndex: number, termIndex: number): number | null =>
    findMatchEnd(expectedWords[wordIndex] ?? "", terms, termIndex);

  for (const [wordIndex, row] of [...scores.entries()].reverse()) {
    for (let termIndex = terms.length - 1; termIndex >= 0; termIndex--) {
      const matchEnd = getMatchEnd(wordIndex, termIndex);
      row[termIndex] = Math.max(
        matchEnd === null ? 0 : 1 + getScore(wordIndex + 1, matchEnd),
        getScore(wordIndex + 1, termIndex),
        getScore(wordIndex, termIndex + 1),
      );
    }
  }

  const recalledFlags: boolean[] = [];
  const extraTerms: string[] = [];
  let termIndex = 0;
  while (recalledFlags.length < words.length) {
    const wordIndex = recalledFlags.length;
    const score = getScore(wordIndex, termIndex);
    const matchEnd = getMatchEnd(wordIndex, termIndex);
    if (matchEnd !== null && score === 1 + getScore(wordIndex + 1, matchEnd)) {
      recalledFlags.push(true);
      termIndex = matchEnd;
    } else if (score === getScore(wordIndex + 1, termIndex)) {
      recalledFlags.push(false);
    } else {
      extraTerms.push(terms[termIndex++] ?? "");
    }
  }
  return { recalledFlags, extraTerms: [...extraTerms, ...terms.slice(termIndex)] };
}

/**
 * Returns the end of the run of `terms` from `startIndex` that spells `word`, or null. A run can
 * have several terms because "well known" is an answer for "well-known".
 */
function findMatchEnd(word: string, terms: readonly string[], startIndex: number): number | null {
  let spelling = "";
  for (let index = startIndex; index < terms.length && word.startsWith(spelling); index++) {
    spelling += terms[index];
    if (spelling === word) return index + 1;
  }
  return null;
}

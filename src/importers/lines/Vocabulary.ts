import { startsLowercase } from "./characters";

/** Anything but the letters, digits and hyphens of a word. `\p{L}` is three times slower. */
const WORD_BOUNDARY = /[\s!-,./:-@[-`{-¬®-¿\u2012-\u206f]+/;
const HYPHENS = "-\u2010\u2011";
const MAX_WORD_LENGTH = 40;

/** A text whose typesetter hyphenates spells at least this share of its split words whole too. */
const MIN_CONFIRMED_SHARE = 0.15;

/** Such a text also ends at least one line in this many with a hyphen. */
const MAX_LINES_PER_BREAK = 40;

/** A hyphen at the end of a line, with the elements on either side of it in lower case. */
export interface WordBreak {
  readonly head: string;
  readonly tail: string;
  /** True when either side has a further hyphen, as in "state-of-the-art". */
  readonly isInCompound: boolean;
  readonly isCapitalized: boolean;
}

/** Whether a text splits words at line ends. A short text may not show it. */
export type HyphenationUse = "used" | "unused" | "unknown";

export function findWordBreak(before: string, after: string): WordBreak | null {
  if (!HYPHENS.includes(before.slice(-1))) return null;
  const lastWord = before.slice(-MAX_WORD_LENGTH, -1).split(WORD_BOUNDARY).pop() ?? "";
  const [firstWord] = after.slice(0, MAX_WORD_LENGTH).toLowerCase().split(WORD_BOUNDARY);
  const heads = lastWord.toLowerCase().split("-");
  const tails = (firstWord ?? "").split("-");
  const head = heads[heads.length - 1];
  const [tail] = tails;
  if (!head || !tail) return null;
  const isInCompound = heads.length + tails.length > 2;
  return { head, tail, isInCompound, isCapitalized: !startsLowercase(lastWord) };
}

/** The words of one text in lower case, as evidence of how it spells them. */
export class Vocabulary {
  readonly words = new Set<string>();
  /** Neighbouring elements of hyphenated words, such as "state-of", and each side alone. */
  readonly compoundPairs = new Set<string>();
  readonly compoundHeads = new Set<string>();
  readonly compoundTails = new Set<string>();
  private readonly wordBreaks: WordBreak[] = [];
  private lineCount = 0;
  private hyphenationUse: HyphenationUse | undefined;

  /** Adds consecutive lines. */
  addLines(texts: readonly string[]): void {
    this.lineCount += texts.length;
    this.hyphenationUse = undefined;
    texts.forEach((text, index) => {
      const wordBreak = findWordBreak(text, texts[index + 1] ?? "");
      if (wordBreak) this.wordBreaks.push(wordBreak);
    });
    // The two halves of a split word stay one token, so that neither counts as a word.
    const text = texts
      .join("\n")
      .toLowerCase()
      .replace(/[-\u2010]\n/g, "\u00ad");
    for (const word of text.split(WORD_BOUNDARY)) {
      if (this.words.has(word)) continue;
      this.words.add(word);
      if (word.includes("-")) this.addCompound(word);
    }
  }

  getHyphenationUse(): HyphenationUse {
    this.hyphenationUse ??= this.measureHyphenationUse();
    return this.hyphenationUse;
  }

  private measureHyphenationUse(): HyphenationUse {
    const { wordBreaks, words } = this;
    const confirmedCount = wordBreaks.filter(({ head, tail }) => words.has(head + tail)).length;
    if (confirmedCount >= wordBreaks.length * MIN_CONFIRMED_SHARE) return "used";
    const isRare = this.lineCount > Math.max(3, wordBreaks.length) * MAX_LINES_PER_BREAK;
    return isRare ? "unused" : "unknown";
  }

  private addCompound(compound: string): void {
    const elements = compound.split("-");
    elements.forEach((tail, index) => {
      const head = elements[index - 1];
      if (!head || !tail) return;
      this.compoundPairs.add(`${head}-${tail}`);
      this.compoundHeads.add(head);
      this.compoundTails.add(tail);
    });
  }
}

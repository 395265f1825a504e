import { startsLowercase, UNSPACED_CHARACTER } from "./characters";
import type { Line } from "./types";

/** Anything but the letters, digits and hyphens of a word. `\p{L}` is three times slower. */
const WORD_BOUNDARY = /[\s!-,./:-@[-`{-¬®-¿\u2012-\u206f]+/;
const HYPHENS = "-\u2010\u2011";

/** Marks that only ever split a word: the soft hyphen and what OCR makes of a hyphen. */
const SOFT_HYPHENS = "\u00ad¬⸗";

/** What OCR makes of the double hyphen of blackletter type. */
const MISREAD_HYPHEN = /\p{Ll}{2}=-?$/u;

const createWordSet = (words: string): Set<string> => new Set(words.split(" "));

/** After a suspended hyphen, as in "pre- and postwar". */
const CONJUNCTIONS = createWordSet("and or und oder bzw sowie och og и или");

// English elements that take a hyphen. The weak prefixes also begin words such as "highlight".
const STRONG_PREFIXES = createWordSet("self well one two three third twenty thirty forty fifty");
const WEAK_PREFIXES = createWordSet("half cross non so all high low long short");
const SUFFIXES = createWordSet(
  "based specific related dependent oriented driven level scale free known defined shaped sized",
);

/** A file whose typesetter hyphenates spells at least this share of its split words whole too. */
const MIN_CONFIRMED_SHARE = 0.15;

interface WordBreak {
  /** The last element before the hyphen and the first after it, in lower case. */
  readonly head: string;
  readonly tail: string;
  /** True when either side has a further hyphen, as in "state-of-the-art". */
  readonly isInCompound: boolean;
}

export interface LineJoiner {
  /** Adds the words of consecutive `lines` to the evidence for `getJoint`. */
  addLines(lines: readonly Line[]): void;
  getJoint(before: string, after: string): Joint;
}

/** How two lines are joined: `trimCount` characters leave the first, and `separator` follows. */
export interface Joint {
  readonly trimCount: number;
  readonly separator: string;
}

const SPACE: Joint = { trimCount: 0, separator: " " };
const DIRECT: Joint = { trimCount: 0, separator: "" };
const WITHOUT_HYPHEN: Joint = { trimCount: 1, separator: "" };

function findWordBreak(before: string, after: string): WordBreak | null {
  if (!HYPHENS.includes(before.slice(-1))) return null;
  const heads = (before.slice(-40, -1).toLowerCase().split(WORD_BOUNDARY).pop() ?? "").split("-");
  const tails = (after.slice(0, 40).toLowerCase().split(WORD_BOUNDARY)[0] ?? "").split("-");
  const head = heads[heads.length - 1];
  const tail = tails[0];
  return head && tail ? { head, tail, isInCompound: heads.length + tails.length > 2 } : null;
}

function isSplitAddress(before: string, after: string): boolean {
  if (before.endsWith("@")) return true;
  if (!"/._=:".includes(before.slice(-1))) return false;
  const lastWord = before.slice(before.lastIndexOf(" ") + 1);
  return /https?:|www\./.test(lastWord) && /^[a-z0-9/][^ ]*[/.][^ ]/.test(after);
}

function getUnhyphenatedJoint(before: string, after: string): Joint {
  const lastCharacter = before.slice(-1);
  if (SOFT_HYPHENS.includes(lastCharacter))
    return before.slice(-2, -1) === " " ? SPACE : WITHOUT_HYPHEN;
  if (UNSPACED_CHARACTER.test(lastCharacter) && UNSPACED_CHARACTER.test(after.charAt(0)))
    return DIRECT;
  const isClosedDash =
    "-–—".includes(lastCharacter) && before.length > 1 && before.slice(-2, -1) !== " ";
  return isClosedDash || isSplitAddress(before, after) ? DIRECT : SPACE;
}

/** Decides how lines join, using the document's own spelling to tell compounds from split words. */
export function createLineJoiner(): LineJoiner {
  const words = new Set<string>();
  const compoundPairs = new Set<string>();
  const compoundHeads = new Set<string>();
  const compoundTails = new Set<string>();
  const wordBreaks: WordBreak[] = [];
  let usesHyphenation: boolean | undefined;

  function addCompound(compound: string): void {
    const elements = compound.split("-");
    elements.forEach((tail, index) => {
      const head = elements[index - 1];
      if (!head || !tail) return;
      compoundPairs.add(`${head}-${tail}`);
      compoundHeads.add(head);
      compoundTails.add(tail);
    });
  }

  function addLines(lines: readonly Line[]): void {
    lines.forEach(({ text }, index) => {
      const wordBreak = findWordBreak(text, lines[index + 1]?.text ?? "");
      if (wordBreak) wordBreaks.push(wordBreak);
    });
    // The two halves of a split word stay one token, so that neither counts as a word.
    const text = lines
      .map((line) => line.text)
      .join("\n")
      .toLowerCase()
      .replace(/[-\u2010]\n/g, "\u00ad");
    for (const word of text.split(WORD_BOUNDARY)) {
      if (words.has(word)) continue;
      words.add(word);
      if (word.includes("-")) addCompound(word);
    }
  }

  function isCompound({ head, tail, isInCompound }: WordBreak): boolean {
    if (words.has(head + tail)) return false;
    if (
      compoundPairs.has(`${head}-${tail}`) ||
      /\d$/.test(head) ||
      /^\d/.test(tail) ||
      head.length === 1
    )
      return true;
    const isHeadWord = words.has(head) || compoundHeads.has(head);
    const isTailWord = tail.length > 2 && (words.has(tail) || compoundTails.has(tail));
    if (SUFFIXES.has(tail) && head.length > 3) return true;
    if (STRONG_PREFIXES.has(head) && (isTailWord || tail.length > 4)) return true;
    if (WEAK_PREFIXES.has(head) && isTailWord) return true;
    usesHyphenation ??=
      wordBreaks.filter((other) => words.has(other.head + other.tail)).length >=
      wordBreaks.length * MIN_CONFIRMED_SHARE;
    if (!usesHyphenation)
      return (isHeadWord && head.length > 3) || (isTailWord && tail.length > 3) || isInCompound;
    if (isInCompound) return isHeadWord && (isTailWord || words.has(tail));
    return (
      isHeadWord &&
      isTailWord &&
      head.length > 3 &&
      tail.length > 3 &&
      (compoundHeads.has(head) || compoundTails.has(tail))
    );
  }

  function getJoint(before: string, after: string): Joint {
    const misreadHyphen =
      before.slice(-3).includes("=") &&
      startsLowercase(after) &&
      MISREAD_HYPHEN.exec(before.slice(-4));
    if (misreadHyphen) return { trimCount: misreadHyphen[0].length - 2, separator: "" };
    const wordBreak = findWordBreak(before, after);
    if (!wordBreak) return getUnhyphenatedJoint(before, after);
    const { head, tail } = wordBreak;
    if (CONJUNCTIONS.has(tail) && !words.has(head + tail) && !wordBreak.isInCompound) return SPACE;
    const isAllCapitals = /\p{Lu}{2}.$/u.test(before.slice(-3)) && /^\p{Lu}{2}/u.test(after);
    const isCapitalized =
      !startsLowercase(after) && after.charAt(0) !== after.charAt(0).toLowerCase();
    if (isCapitalized && !isAllCapitals && !words.has(head + tail)) return DIRECT;
    return isCompound(wordBreak) ? DIRECT : WITHOUT_HYPHEN;
  }

  return { addLines, getJoint };
}

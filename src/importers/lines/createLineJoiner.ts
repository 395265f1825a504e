import { startsLowercase, UNSPACED_CHARACTER } from "./characters";
import { isCommonEnglishWord } from "./isCommonEnglishWord";
import { resemblesCompound } from "./resemblesCompound";
import { findWordBreak, Vocabulary } from "./Vocabulary";

/** Marks that only ever split a word: the soft hyphen and what OCR makes of a hyphen. */
const SOFT_HYPHENS = "\u00ad¬⸗";

/** What OCR makes of the double hyphen of blackletter type. */
const MISREAD_HYPHEN = /(?<=\p{Ll}{2})=-?$/u;

const ADDRESS = /https?:|www\.|\w\/\w.*\/|\.\w+\/\w/;

const WEB_ADDRESS_ENDING = /(?:https?:|www\.)[^ ]*\/$/;

/** A token with the punctuation of an address, a digit after a letter or an inner capital. */
const ADDRESS_SEGMENT = /^[\w~#?%-]*(?:[=#?%]\w|[a-z][A-Z\d])|^~\w|^[\w-]+\/(?: |$)/;
const CLAUSE_FINAL_TOKEN = /^[\w-]+(?=[.,;)\]>]|$)/;

const OPEN_PAIR = /[ (]\p{L}+\/$/u;
const MAX_PAIR_LENGTH = 24;

/** After a suspended hyphen, as in "pre- and postwar". */
const CONJUNCTIONS = new Set("and or und oder bzw sowie och og и или".split(" "));

/** How two lines are joined: `trimCount` characters leave the first, and `separator` follows. */
interface Joint {
  readonly trimCount: number;
  readonly separator: string;
}

export interface LineJoiner {
  /** Adds the words of consecutive `lines` to the evidence. Add all lines before joining any. */
  addLines(lines: readonly { readonly text: string }[]): void;
  getJoint(before: string, after: string): Joint;
}

const SPACE: Joint = { trimCount: 0, separator: " " };
const DIRECT: Joint = { trimCount: 0, separator: "" };
const WITHOUT_HYPHEN: Joint = { trimCount: 1, separator: "" };

function endsInAddress(text: string): boolean {
  return ADDRESS.test(text.slice(text.lastIndexOf(" ") + 1));
}

/** True when `after`, which follows the slash of a web address, starts with the rest of it. */
function startsWithAddressSegment(after: string): boolean {
  const token = CLAUSE_FINAL_TOKEN.exec(after)?.[0];
  return ADDRESS_SEGMENT.test(after) || (!!token && !isCommonEnglishWord(token.toLowerCase()));
}

function isSplitAddress(before: string, after: string): boolean {
  if (before.endsWith("@")) return true;
  if (!endsInAddress(before) || /[,;]$/.test(before)) return false;
  // After the full stop of a sentence, the next word would be capitalised.
  if (before.endsWith(".")) return /^[a-z0-9]/.test(after);
  if (/[_=&]$/.test(before)) return /^\w/.test(after);
  if (WEB_ADDRESS_ENDING.test(before) && startsWithAddressSegment(after)) return true;
  return /^[./][a-z/]/.test(after) || (before.endsWith("/") && /^[^ ]*[/._][^ ]/.test(after));
}

function getUnhyphenatedJoint(before: string, after: string): Joint {
  const lastCharacter = before.slice(-1);
  const isAttached = before.length > 1 && before.slice(-2, -1) !== " ";
  if (SOFT_HYPHENS.includes(lastCharacter) && isAttached) return WITHOUT_HYPHEN;
  if (before.endsWith("/-") && endsInAddress(before)) return WITHOUT_HYPHEN;
  if (UNSPACED_CHARACTER.test(lastCharacter) && UNSPACED_CHARACTER.test(after.charAt(0)))
    return DIRECT;
  const isClosedDash =
    ("-–—".includes(lastCharacter) && isAttached) ||
    (after.startsWith("—") && after.charAt(1) !== " ");
  // "and/" goes on with "or", whereas a path such as "/usr/" may be complete.
  const isOpenPair = lastCharacter === "/" && OPEN_PAIR.test(before.slice(-MAX_PAIR_LENGTH));
  return isClosedDash || isOpenPair || isSplitAddress(before, after) ? DIRECT : SPACE;
}

/** True for the second part of a name, but not inside a word that is set in capitals. */
function startsCapitalizedWord(before: string, after: string): boolean {
  const isInCapitals = /\p{Lu}{2}.$/u.test(before.slice(-3)) && /^\p{Lu}{2}/u.test(after);
  return /^\p{Lu}/u.test(after) && !isInCapitals;
}

function followsAcronym(before: string, after: string): boolean {
  return /[A-Z]{2}.$/.test(before.slice(-3)) && startsLowercase(after);
}

/** Decides how lines join, using the text's own spelling to tell compounds from split words. */
export function createLineJoiner(): LineJoiner {
  const vocabulary = new Vocabulary();

  function getJoint(before: string, after: string): Joint {
    const ending = before.slice(-4);
    const misreadHyphen =
      ending.includes("=") && startsLowercase(after) && MISREAD_HYPHEN.exec(ending);
    if (misreadHyphen) return { trimCount: misreadHyphen[0].length, separator: "" };
    const wordBreak = findWordBreak(before, after);
    if (!wordBreak) return getUnhyphenatedJoint(before, after);

    const { head, tail, isInCompound } = wordBreak;
    if (vocabulary.words.has(head + tail)) return WITHOUT_HYPHEN;
    if (endsInAddress(before)) return DIRECT;
    if (vocabulary.compoundPairs.has(`${head}-${tail}`)) return DIRECT;
    if (CONJUNCTIONS.has(tail) && !isInCompound) return SPACE;
    const isUnsplittable = head.length === 1 || /\d$/.test(head) || /^\d/.test(tail);
    const keepsHyphen =
      isUnsplittable ||
      startsCapitalizedWord(before, after) ||
      followsAcronym(before, after) ||
      resemblesCompound(wordBreak, vocabulary);
    return keepsHyphen ? DIRECT : WITHOUT_HYPHEN;
  }

  return { addLines: (lines) => vocabulary.addLines(lines.map(({ text }) => text)), getJoint };
}

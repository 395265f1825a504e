/** A word of a block, with its UTF-16 offset in the block's text. */
export interface Token {
  readonly text: string;
  readonly offset: number;
}

/** Longer runs of characters are split, so that every word fits on a screen. */
const MAX_RUN_LENGTH = 40;
/** Punctuation is not joined to a word beyond this length. */
const MAX_JOINED_LENGTH = 48;

const HAN = "\\u3005-\\u3007\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}";
const HIRAGANA = "\\u3041-\\u309f";
const KATAKANA = "\\u30a1-\\u30fa\\u30fc-\\u30ff\\uff66-\\uff9f";
/** Thai, Lao, Myanmar and Khmer. */
const SOUTHEAST_ASIAN = "\\u0e01-\\u0edf\\u1000-\\u109f\\u1780-\\u17ff";
/** Combining marks, as ranges because Babel cannot lower `\p{M}` in a constructed pattern. */
const MARKS =
  "\\u0300-\\u036f\\u0e31\\u0e34-\\u0e3a\\u0e47-\\u0e4e\\u0eb1\\u0eb4-\\u0ebc\\u0ec8-\\u0ece" +
  "\\u102b-\\u103e\\u1056-\\u1059\\u17b4-\\u17d3\\u17dd\\u3099\\u309a\\ufe00-\\ufe0f";
const OPENERS = "「『（〈《【〔［｛“‘";
/** Dashes, an ellipsis, a zero-width space, Tibetan marks and full-width punctuation. */
const BREAK_AFTER = "—―…\\u200b\\u0f0b\\u0f0d、。，．！？：；・」』）〉》】〕］｝";
/** Characters that must not start a line in Japanese. */
const SMALL_KANA = "ぁぃぅぇぉっゃゅょー";

const SYLLABLE =
  `[เ-ไເ-ໄ]?[${SOUTHEAST_ASIAN}]` +
  `(?:[\\u1039\\u17d2][${SOUTHEAST_ASIAN}]|[${MARKS}ะาำๅๆະາຳ]){0,6}`;
const UNSPACED = `${HAN}${HIRAGANA}${KATAKANA}${SOUTHEAST_ASIAN}`;
const UNIT_BODIES = [
  // A Japanese stem keeps its inflection or particle; Chinese is read in pairs of characters.
  `[${HAN}]{1,3}(?![${HAN}])[${HIRAGANA}]{0,3}`,
  `[${HAN}]{2}`,
  `[${KATAKANA}]{1,10}[${HIRAGANA}]{0,2}`,
  `[${HIRAGANA}]{1,4}`,
  `(?:${SYLLABLE}){1,4}`,
  `(?:(?!--)[^${UNSPACED}${OPENERS}${BREAK_AFTER}]){1,${MAX_RUN_LENGTH}}`,
  "[^]",
];
const UNIT = new RegExp(
  `[${OPENERS}]{0,3}(?:${UNIT_BODIES.join("|")})` +
    `(?:[${MARKS}${SMALL_KANA}${BREAK_AFTER}”’]|--){0,8}`,
  "gu",
);

/** A superset of the runs that `UNIT` splits. It has no `u` flag, which is slow on Hermes. */
const MAY_NEED_SPLITTING =
  /[—―…\u200b\u0e01-\u109f\u1780-\u17ff\u3001-\u9fff\ud840-\ud888\uf900-\uffef]|--/;

const OPENING_PUNCTUATION = /^[«‹„“‘([¿¡]+$/;
const CLOSING_PUNCTUATION = /^[.,;:!?…»›”’)\]%]+$/;
const STRAIGHT_QUOTES = /^["']+[.,;:!?]*$/;
const DASH = /^[-–—―]+$/;
const ENDS_WITH_TERMINATOR = /[.!?…]["'”’»]?$/;
const MAX_PUNCTUATION_LENGTH = 4;

/** Splits source code at whitespace only, apart from runs that are too long or have no spaces. */
export function splitCodeWords(text: string): Token[] {
  const tokens: Token[] = [];
  const runPattern = /\S+/g;
  for (let match = runPattern.exec(text); match; match = runPattern.exec(text)) {
    const run = match[0];
    if (run.length <= MAX_RUN_LENGTH && !MAY_NEED_SPLITTING.test(run)) {
      tokens.push({ text: run, offset: match.index });
      continue;
    }
    let offset = match.index;
    for (const unit of run.match(UNIT) ?? []) {
      tokens.push({ text: unit, offset });
      offset += unit.length;
    }
  }
  return tokens;
}

/** Splits prose into words. Free-standing punctuation joins the word that it belongs to. */
export function splitWords(text: string): Token[] {
  const words: Token[] = [];
  let isPrefixPending = false;
  for (const token of splitCodeWords(text)) {
    const previous = words[words.length - 1];
    const side = getAttachmentSide(token, previous);
    if (previous && (isPrefixPending || side === "previous") && canJoin(text, previous, token)) {
      const joinedText = text.slice(previous.offset, token.offset + token.text.length);
      words[words.length - 1] = { text: joinedText, offset: previous.offset };
    } else {
      words.push(token);
    }
    isPrefixPending = side === "next";
  }
  return words;
}

function getAttachmentSide(token: Token, previous: Token | undefined): "previous" | "next" | null {
  const { text } = token;
  if (text.length > MAX_PUNCTUATION_LENGTH || (text >= "a" && text < "{")) return null;
  if (CLOSING_PUNCTUATION.test(text)) return "previous";
  if (OPENING_PUNCTUATION.test(text)) return "next";
  if (STRAIGHT_QUOTES.test(text)) {
    const isAdjacent = previous && previous.offset + previous.text.length === token.offset;
    return isAdjacent ? "previous" : null;
  }
  if (!DASH.test(text)) return null;
  // A dash that starts a block or a sentence introduces speech.
  return previous && !ENDS_WITH_TERMINATOR.test(previous.text) ? "previous" : "next";
}

function canJoin(text: string, previous: Token, token: Token): boolean {
  const gap = text.slice(previous.offset + previous.text.length, token.offset);
  const joinedLength = previous.text.length + gap.length + token.text.length;
  return joinedLength <= MAX_JOINED_LENGTH && !/[\t\n]/.test(gap);
}

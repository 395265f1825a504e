/** Control characters, soft hyphens, zero-width spaces, word joiners and direction marks. */
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]/g;
const TERMINAL_COLOR_CODES = /\x1b\[[\d;]*m/g;
const LATIN_LIGATURES = /[\ufb00-\ufb06]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
/** Text without any of these is already normal, which saves four passes over most blocks. */
const IRREGULAR_CHARACTER = /[^ -~\xa1-\xac\xae-\u02ff\u0400-\u0482\u2010-\u2027]| {2}/;

/** Removes invisible characters, expands ligatures and composes to NFC. Whitespace is kept. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(TERMINAL_COLOR_CODES, "")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(LATIN_LIGATURES, (ligature) => ligature.normalize("NFKC"))
    .normalize("NFC");
}

/** Returns `text` as one trimmed line with single spaces, as `SourceBlock.text` requires. */
export function normalizeText(text: string): string {
  if (!IRREGULAR_CHARACTER.test(text)) return text.trim();
  return normalizeCharacters(text).replace(IRREGULAR_WHITESPACE, " ").trim();
}

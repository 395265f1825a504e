/** Text without any of these needs no cleaning, which is true of nearly every span. */
const SPECIAL_CHARACTER = /[^ -~\u00c0-\u024f\u0370-\u052f\u2010-\u2027]/;

/** Ligatures, radicals that stand in for ideographs, and Arabic and vertical glyph variants. */
const PRESENTATION_FORMS =
  /[\u2e80-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]+|[\ufe10-\ufe19\ufe30-\ufe48]/g;

/** Old TeX output has no Unicode map, and its T1 encoding puts the ligatures at these codes. */
const TEX_LIGATURES: Readonly<Record<string, string>> = {
  "\u001b": "ff",
  "\u001c": "fi",
  "\u001d": "fl",
  "\u001e": "ffi",
  "\u001f": "ffl",
};

/** Symbol and Wingdings bullets, which word processors map into the private use area. */
const PRIVATE_BULLET = /^[\uf020-\uf0ff](?= |$)/;

/** pdf.js reports only soft hyphens that are drawn, so one inside a line is a real hyphen. */
const INNER_SOFT_HYPHEN = /\u00ad(?=.)/g;

/** Control codes, private use characters and U+FFFD: glyphs that have no Unicode value. */
const UNMAPPED_GLYPHS =
  /[\u0000-\u001f\u007f-\u009f\ue000-\uf8ff\ufffd-\uffff]|[\udb80-\udbff][\udc00-\udfff]/g;

/** The hooks and extensions from which a tall bracket is drawn, each on its own baseline. */
const BRACKET_PIECES = /[\u239b-\u23ad]/g;

/** A letter-spaced word in capitals, which pdf.js reports with a space after each letter. */
const SPACED_CAPITALS = /^(?:[A-ZÀ-ÞА-Я] ){3,}[A-ZÀ-ÞА-Я]$/;

function expandPresentationForms(forms: string): string {
  // NFKC would turn vertical punctuation into ASCII, and Chinese and Japanese use full-width forms.
  const isVertical = forms >= "\ufe10" && forms <= "\ufe48";
  const expanded = forms.normalize("NFKC");
  if (!isVertical) return expanded;
  return expanded.replace(/[!(),:;?]/, (mark) => String.fromCharCode(mark.charCodeAt(0) + 0xfee0));
}

/** Turns the glyph values of one text item into ordinary characters. */
export function cleanGlyphText(text: string): string {
  if (text.charAt(1) === " " && SPACED_CAPITALS.test(text)) return text.replaceAll(" ", "");
  if (!SPECIAL_CHARACTER.test(text)) return text;
  return text
    .replace(PRESENTATION_FORMS, expandPresentationForms)
    .replace(/[\u001b-\u001f](?=[a-z])|(?<=[a-z])\u001b/g, (code) => TEX_LIGATURES[code] ?? "")
    .replace(PRIVATE_BULLET, "•")
    .replace(INNER_SOFT_HYPHEN, "-")
    .replace(UNMAPPED_GLYPHS, "")
    .replace(BRACKET_PIECES, "")
    .replace(/\s+/g, " ")
    .replace(/ (?=[\u0300-\u036f\u064b-\u0652])/g, "");
}

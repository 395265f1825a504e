import type { PageContent, TextItem } from "../pdfjs/readPageContent";

/** What pdf.js calls a font that is drawn as bitmaps. TeX gives such a font no Unicode map. */
const BITMAP_FONT_NAME = "Type3";

/** Characters of TeX's T1 encoding. `cleanGlyphText` restores its ligatures, in any font. */
const T1_CHARACTERS: Readonly<Record<string, string>> = {
  "\x10": "“",
  "\x11": "”",
  "\x12": "„",
  "\x13": "«",
  "\x14": "»",
  "\x15": "–",
  "\x16": "—",
  "\x9f": "§",
  "\xf7": "œ",
  "\xff": "ß",
};
/** "÷" and "ÿ" count only after a letter, since a font may have a Unicode map after all. */
const T1_CODE = /[\x10-\x16\x9f]|(?<=[A-Za-zäöü])[\xf7\xff]/g;
const TS1_BULLET = "\x88";

/** Mathematics fonts have other symbols at the same codes, and never set words. */
const PROSE = /[a-z]{3} [a-z]{2}/;

/** Returns the items of a page with the quotes, dashes and letters of TeX's bitmap fonts restored. */
export function decodeTexGlyphs({ items, styles }: PageContent): readonly TextItem[] {
  const isBitmap = ({ fontName }: TextItem): boolean => styles[fontName]?.name === BITMAP_FONT_NAME;
  if (!items.some(isBitmap)) return items;
  const proseFontNames = new Set(
    items.filter((item) => isBitmap(item) && PROSE.test(item.str)).map(({ fontName }) => fontName),
  );
  return items.map((item) => {
    if (item.str === TS1_BULLET && isBitmap(item)) return { ...item, str: "•" };
    if (!proseFontNames.has(item.fontName)) return item;
    return { ...item, str: item.str.replace(T1_CODE, (code) => T1_CHARACTERS[code] ?? code) };
  });
}

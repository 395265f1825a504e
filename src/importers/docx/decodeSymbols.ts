/** Word stores a character of a symbol font either as its byte or at this offset from it. */
const PRIVATE_USE_OFFSET = 0xf000;
const SYMBOL_CODE = /[!-\xff\uf020-\uf0ff]/g;

/** What the Symbol font draws for the codes from 0x20 and from 0xa0, 32 codes a line. */
const SYMBOL_LOW_CHARACTERS =
  " !∀#∃%&∋()∗+,−./0123456789:;<=>?" +
  "≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_" +
  "‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼";
const SYMBOL_HIGH_CHARACTERS =
  " ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…|—↵" +
  "ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓" +
  "◊⟨®©™∑⎛⎜⎝⎡⎢⎣⎧⎨⎩⎪ ⟩∫⌠⎮⌡⎞⎟⎠⎤⎥⎦⎫⎬⎭";

/** The Wingdings that carry meaning: AutoCorrect's arrows and faces, ticks and check boxes. */
const WINGDINGS_CODES = " \xdf\xe0\xe1\xe2\xe7\xe8\xf3\xfc\xfbJLo\xa8\xfd\xfe";
const WINGDINGS_CHARACTERS = " ←→↑↓⇐⇒⇔✓✗☺☹☐☐☒☑";

/** Returns the Unicode characters that the font called `fontName` draws for `text`. */
export function decodeSymbols(fontName: string | undefined, text: string): string {
  if (fontName === undefined || !/^symbol$|dings/i.test(fontName)) return text;
  return text.replace(SYMBOL_CODE, (character) =>
    findCharacter(fontName.toLowerCase(), character.charCodeAt(0) % PRIVATE_USE_OFFSET),
  );
}

function findCharacter(fontName: string, code: number): string {
  switch (fontName) {
    case "symbol":
      return (
        SYMBOL_LOW_CHARACTERS.charAt(code - 0x20) || SYMBOL_HIGH_CHARACTERS.charAt(code - 0xa0)
      );
    case "wingdings":
      return WINGDINGS_CHARACTERS.charAt(WINGDINGS_CODES.indexOf(String.fromCharCode(code)));
    default:
      return "";
  }
}

/** Returns the character of `<w:sym>`, whose `hexCode` is a position in the font `fontName`. */
export function decodeSymbolCode(
  fontName: string | undefined,
  hexCode: string | undefined,
): string {
  const code = Number.parseInt(hexCode ?? "", 16);
  const byte = code >> 8 === PRIVATE_USE_OFFSET >> 8 ? code - PRIVATE_USE_OFFSET : code;
  return decodeSymbols(fontName, String.fromCharCode(byte));
}

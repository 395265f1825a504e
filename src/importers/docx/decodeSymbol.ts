const SYMBOL_FONT_OFFSET = 0xf000;

/** The characters of the Symbol font that notes on science use, by the code that it draws them for. */
const SYMBOL_CODES =
  "abcdefghiklmnopqrstuwxyzDFGLPQSWXY\xa3\xa5\xab\xac\xad\xae\xaf\xb0\xb1\xb3\xb4\xb6\xb7\xb8\xb9\xbb\xd6\xde\xe5+-=<>";
const SYMBOL_CHARACTERS = "αβχδεφγηικλμνοπθρστυωξψζΔΦΓΛΠΘΣΩΞΨ≤∞↔←↑→↓°±≥×∂•÷≠≈√⇒∑+−=<>";

/** Word's AutoCorrect replaces typed arrows and faces with these Wingdings characters. */
const WINGDINGS_CODES = "\xdf\xe0\xe7\xe8\xf3\xfc\xfbJL";
const WINGDINGS_CHARACTERS = "←→⇐⇒⇔✓✗☺☹";

/** Returns the Unicode character for `<w:sym>`, whose `hexCode` is a position in `fontName`. */
export function decodeSymbol(fontName: string | undefined, hexCode: string | undefined): string {
  const code = String.fromCharCode(Number.parseInt(hexCode ?? "", 16) % SYMBOL_FONT_OFFSET);
  if (fontName === "Symbol") return SYMBOL_CHARACTERS.charAt(SYMBOL_CODES.indexOf(code));
  if (/dings/i.test(fontName ?? ""))
    return WINGDINGS_CHARACTERS.charAt(WINGDINGS_CODES.indexOf(code));
  return code;
}

import type { PageContent, TextItem } from "../pdfjs/readPageContent";

const NEGATION_SLASH = "\u0338";
const MAPS_TO_BAR = "\u22a6";

const JOURNAL_OPERATOR_FONT = /AdvMacMthSy|AdvP4C4E74/;
const CONTROL_CODE = /^[\u0001-\u001f]$/;
const MAX_SCRIPT_SIZE_RATIO = 0.86;

const createTable = (codes: string, symbols: string): ReadonlyMap<string, string> =>
  new Map([...codes].map((code, index) => [code, symbols.charAt(index)]));

/**
 * For a glyph without a Unicode value, pdf.js reports its code in the font. These are the codes in
 * TeX's mathematics fonts that are no character of the same font, with the symbols at them.
 */
const SYMBOL_TABLES = [
  {
    fontName: /CMB?SY\d|LMMathSymbols|[tp]xb?sy/,
    symbols: createTable(
      "\0\x01\x02\x06\x11\x12\x14\x15\x18\x19\x1a\x1c\x1d!'0123456789<=>?`afgjkprtuvw",
      `−·×±≡⊆≤≥∼≈⊂≪≫→≃′∞∈∋△▽${NEGATION_SLASH}${MAPS_TO_BAR}∀∃ℜℑ⊤⊥⊢⊣{}|‖√∇⊔⊓⊑⊒`,
    ),
  },
  {
    fontName: /CMEX\d|LMMathExtension|[tp]xex/,
    symbols: createTable(
      "\0\x01\x02\x03\x10\x11\x12\x13\x14\x15PQRSTXYZhinopqrs",
      "()[]()()[]∑∏∫⋃⋂∑∏∫[]{}√√√√",
    ),
  },
  { fontName: /CMMIB?\d|LMMathItalic|[tp]xb?mi(?!a)/, symbols: createTable("\x0f%?@`", "ϵϱ⋆∂ℓ") },
  { fontName: /MSAM\d/, symbols: createTable("\x03\x04&.6>]", "□∎≳≲⩽⩾∡") },
  { fontName: /MSBM\d/, symbols: createTable("(?@", "⊊∅∄") },
  // The symbol fonts of many journals, which declare their glyphs as letters and digits.
  { fontName: JOURNAL_OPERATOR_FONT, symbols: createTable("¼þðÞ½01j", "=+()[′∞|") },
  { fontName: /AdvP4C4E51/, symbols: createTable(":;=", ".,/") },
  { fontName: /AdvPi1$/, symbols: createTable("m845", "μ°><") },
  { fontName: /AdvEls-ent4$/, symbols: createTable("o", "<") },
  { fontName: /AdvEls-ent5$/, symbols: createTable("1Z", "°≥") },
];

/** TeX draws "≠" as a slash and then "=", and "↦" as a bar and then "→". */
const TRAILING_PREFIX = /[\u0338\u22a6]$/;

function combinePrefixes(text: string): string {
  return text.replace(/\u0338 ?(\S)/g, `$1${NEGATION_SLASH}`).replace(/\u22a6 ?[−→]/g, "↦");
}

/**
 * A journal's operator font has "−", "×" and "±" at control codes that differ from file to file.
 * The one that opens a numeric exponent is the minus sign, since "+" has a code of its own.
 */
function isExponentSign(items: readonly TextItem[], index: number, fontName = ""): boolean {
  const sign = items[index];
  if (!sign || !JOURNAL_OPERATOR_FONT.test(fontName) || !CONTROL_CODE.test(sign.str)) return false;
  const isVisible = ({ str }: TextItem): boolean => str.trim() !== "";
  const base = items
    .slice(Math.max(0, index - 2), index)
    .filter(isVisible)
    .pop();
  const exponent = items.slice(index + 1, index + 3).find(isVisible);
  if (!base || !exponent || !/^\d/.test(exponent.str)) return false;
  return Math.max(sign.height, exponent.height) <= base.height * MAX_SCRIPT_SIZE_RATIO;
}

/** Returns the items of a page with the symbols of mathematics fonts restored. */
export function decodeMathGlyphs({
  items,
  styles,
}: Pick<PageContent, "items" | "styles">): readonly TextItem[] {
  const symbolsByFont = new Map<string, ReadonlyMap<string, string>>();
  for (const [fontId, { name = "" }] of Object.entries(styles)) {
    const table = SYMBOL_TABLES.find(({ fontName }) => fontName.test(name));
    if (table) symbolsByFont.set(fontId, table.symbols);
  }
  if (symbolsByFont.size === 0) return items;

  let prefix = "";
  return items.map((item, index) => {
    const symbols = symbolsByFont.get(item.fontName);
    if (item.str.trim() === "" || (!symbols && prefix === "")) return item;
    if (isExponentSign(items, index, styles[item.fontName]?.name)) return { ...item, str: "−" };
    const decoded = [...item.str].map((code) => symbols?.get(code) ?? code).join("");
    const text = prefix + decoded;
    prefix = TRAILING_PREFIX.exec(decoded)?.[0] ?? "";
    return { ...item, str: combinePrefixes(text.slice(0, text.length - prefix.length)) };
  });
}

import { deflateSync } from "node:zlib";

import type { Encryption } from "./encryption";

export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;

const FONTS = {
  Regular: "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
  Bold: "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold /Encoding /WinAnsiEncoding >>",
  Code: "<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>",
  // Not embedded and without a Unicode map, so its text can be read only through the CMaps.
  Vertical: `<< /Type /Font /Subtype /Type0 /BaseFont /Mincho /Encoding /UniJIS-UCS2-V
    /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /Mincho
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
    /FontDescriptor << /Type /FontDescriptor /FontName /Mincho /Flags 6 >> >>] >>`,
};

const WIN_ANSI_CODES: Record<string, string> = {
  "“": "\x93",
  "”": "\x94",
  "’": "\x92",
  "•": "\x95",
};

/** `x` and `y` are the start of the baseline, in points from the top left corner. */
export interface TextRun {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly size?: number;
  readonly font?: keyof typeof FONTS;
}

export interface PdfOptions {
  /** The content stream of each page, from `drawText` and `drawImage`. */
  readonly pages: readonly (string | Uint8Array)[];
  readonly title?: string;
  readonly bookmarks?: readonly { title: string; pageIndex: number }[];
  /** Number of pages that are labelled i, ii and so on. */
  readonly frontPageCount?: number;
  readonly encryption?: Encryption;
  /** A Unicode map for the font called "Regular", as pairs of hex strings. */
  readonly unicodeMap?: Readonly<Record<string, string>>;
}

export const toUtf16Hex = (text: string) => Buffer.from(text, "utf16le").swap16().toString("hex");

/** Draws word by word with a gap for each space, as TeX does. */
export function drawText({ text, x, y, size = 10, font = "Regular" }: TextRun): string {
  const escapeWord = (word: string) =>
    word.replace(/[()\\]/g, "\\$&").replace(/[“”’•]/g, (character) => WIN_ANSI_CODES[character]!);
  const operand =
    font === "Vertical"
      ? `<${toUtf16Hex(text)}>`
      : text
          .split(" ")
          .map((word) => `(${escapeWord(word)})`)
          .join("-300");
  return `BT /${font} ${size} Tf ${x} ${PAGE_HEIGHT - y} Td [${operand}] TJ ET\n`;
}

export function drawImage(x: number, y: number, width: number, height: number): string {
  return `q ${width} 0 0 ${height} ${x} ${PAGE_HEIGHT - y - height} cm /Picture Do Q\n`;
}

function serializeObjects(objects: readonly string[], trailer: string): Uint8Array {
  let file = "%PDF-1.4\n";
  const entries = objects.map((object, index) => {
    const entry = `${String(file.length).padStart(10, "0")} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return entry;
  });
  const size = objects.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${entries.join("")}`;
  const end = `trailer\n<< /Size ${size} ${trailer} >>\nstartxref\n${file.length}\n%%EOF\n`;
  return new Uint8Array(Buffer.from(file + table + end, "latin1"));
}

export function buildPdf(options: PdfOptions): Uint8Array {
  const { pages, title, bookmarks = [], frontPageCount, encryption, unicodeMap } = options;
  const objects = ["page tree"];
  const addObject = (object: string) => `${objects.push(object)} 0 R`;
  const addStream = (content: string | Uint8Array, entries = "") => {
    const packed = deflateSync(
      typeof content === "string" ? Buffer.from(content, "latin1") : content,
    );
    const data = (encryption?.encrypt(packed, objects.length + 1) ?? packed).toString("latin1");
    return addObject(
      `<< ${entries} /Filter /FlateDecode /Length ${data.length} >>\nstream\n${data}\nendstream`,
    );
  };

  const mappings = Object.entries(unicodeMap ?? {}).map(([code, value]) => `<${code}> <${value}>`);
  const toUnicode =
    unicodeMap &&
    addStream(
      `1 begincodespacerange <00> <ff> endcodespacerange ${mappings.length} beginbfchar ${mappings.join(" ")} endbfchar`,
    );
  const fonts = Object.entries(FONTS).map(([name, font]) => {
    const hasMap = toUnicode && name === "Regular";
    return `/${name} ${addObject(hasMap ? font.replace(">>", `/ToUnicode ${toUnicode} >>`) : font)}`;
  });
  const picture = addStream(
    "\0",
    "/Subtype /Image /Width 1 /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 8",
  );
  const resources = addObject(
    `<< /Font << ${fonts.join(" ")} >> /XObject << /Picture ${picture} >> >>`,
  );
  const pageReferences = pages.map((content) =>
    addObject(
      `<< /Type /Page /Parent 1 0 R /Resources ${resources} /Contents ${addStream(content)} >>`,
    ),
  );
  objects[0] = `<< /Type /Pages /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}]
    /Count ${pages.length} /Kids [${pageReferences.join(" ")}] >>`;

  const firstBookmark = bookmarks.reduceRight((next, bookmark) => {
    const destination = `[${pageReferences[bookmark.pageIndex]} /Fit]`;
    return addObject(
      `<< /Title <feff${toUtf16Hex(bookmark.title)}> /Dest ${destination} ${next && `/Next ${next}`} >>`,
    );
  }, "");
  const outline = firstBookmark && `/Outlines << /First ${firstBookmark} >>`;
  const labels = frontPageCount
    ? `/PageLabels << /Nums [0 << /S /r >> ${frontPageCount} << /S /D >>] >>`
    : "";
  const catalog = addObject(`<< /Type /Catalog /Pages 1 0 R ${outline} ${labels} >>`);
  const info = title ? `/Info ${addObject(`<< /Title <feff${toUtf16Hex(title)}> >>`)}` : "";
  return serializeObjects(objects, `/Root ${catalog} ${info} ${encryption?.trailer ?? ""}`);
}

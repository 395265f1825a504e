/*
 * Parsers and their libraries are evaluated on first use. `require` does that inside the one
 * bundle, whereas Metro turns `import()` into a separate download, which fails offline.
 */
/* eslint-disable @typescript-eslint/no-require-imports */

export const loadTextFileParser = (): typeof import("./text/parseTextFile") =>
  require("./text/parseTextFile");

export const loadPastedTextParser = (): typeof import("./text/parsePastedText") =>
  require("./text/parsePastedText");

export const loadLanguageChooser = (): typeof import("./chooseLanguageCode") =>
  require("./chooseLanguageCode");

export const loadArchiveParser = (): typeof import("./zip/parseArchive") =>
  require("./zip/parseArchive");

export const loadEpubParser = (): typeof import("./epub/parseEpub") => require("./epub/parseEpub");

export const loadDocxParser = (): typeof import("./docx/parseDocx") => require("./docx/parseDocx");

export const loadAltChunkParser = (): typeof import("./docx/parseAltChunks") =>
  require("./docx/parseAltChunks");

export const loadMobiParser = (): typeof import("./mobi/parseMobi") => require("./mobi/parseMobi");

export const loadFb2Parser = (): typeof import("./fb2/parseFb2") => require("./fb2/parseFb2");

export const loadHtmlParser = (): typeof import("./html/parseHtmlPage") =>
  require("./html/parseHtmlPage");

export const loadMarkdownParser = (): typeof import("./markdown/parseMarkdown") =>
  require("./markdown/parseMarkdown");

export const loadPdfParser = (): typeof import("./pdf") => require("./pdf");

/*
 * Parsers and their libraries are evaluated on first use. `require` does that inside the one
 * bundle, whereas Metro turns `import()` into a separate download, which fails offline.
 */
/* eslint-disable @typescript-eslint/no-require-imports */

export const loadTextFileParser = (): typeof import("./text/parseTextFile") =>
  require("./text/parseTextFile");

export const loadPlainTextParser = (): typeof import("./text/parsePlainText") =>
  require("./text/parsePlainText");

export const loadLanguageChooser = (): typeof import("./chooseLanguageCode") =>
  require("./chooseLanguageCode");

import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { utf16fromString } from "@exodus/bytes/utf16.js";

import { buildZip } from "./buildZip";
import { toBytes } from "./bytes";
import { createFb2 } from "./createFb2";

const RUSSIAN =
  "Река несёт песок с холмов и оставляет его там, где течение становится медленным. " +
  "За много лет из него вырастает отмель, и на ней появляется трава.";
const FRENCH =
  "La rivière dépose son sable là où le courant s’arrête, et l’herbe y pousse après " +
  "quelques années, au cœur de la vallée.";
const JAPANESE = "川は山から砂を運び、流れがゆるやかになるところにそれを残していきます。";
const CHINESE = "河水从山上带来沙子，在水流变慢的地方把它们留下来，这样就有了一个新的沙洲。";

interface EncodedSample {
  readonly fileName: string;
  readonly bytes: Uint8Array;
  readonly expectedText: string;
}

/** Builds one-paragraph files in the encodings that phones' own `TextDecoder` lacks. */
export async function buildEncodedSamples(): Promise<EncodedSample[]> {
  const encodeCyrillic = createSinglebyteEncoder("windows-1251");
  const fb2 = encodeCyrillic(createFb2(`<body><p>${RUSSIAN}</p></body>`, "windows-1251"));
  const samples: [string, string, Uint8Array][] = [
    ["utf-8-bom.txt", FRENCH, toBytes(`\ufeff${FRENCH}`)],
    ["utf-16le.txt", RUSSIAN, utf16fromString(`\ufeff${RUSSIAN}`, "uint8-le")],
    ["utf-16be.txt", FRENCH, utf16fromString(`\ufeff${FRENCH}`, "uint8-be")],
    ["windows-1251.txt", RUSSIAN, encodeCyrillic(RUSSIAN)],
    ["koi8-r.txt", RUSSIAN, createSinglebyteEncoder("koi8-r")(RUSSIAN)],
    ["windows-1252.txt", FRENCH, createSinglebyteEncoder("windows-1252")(FRENCH)],
    ["shift_jis.txt", JAPANESE, createMultibyteEncoder("shift_jis")(JAPANESE)],
    ["gb18030.txt", CHINESE, createMultibyteEncoder("gb18030")(CHINESE)],
    ["windows-1251.fb2", RUSSIAN, fb2],
    ["windows-1251.fb2.zip", RUSSIAN, await buildZip({ "book.fb2": fb2 })],
  ];
  return samples.map(([fileName, expectedText, bytes]) => ({ fileName, bytes, expectedText }));
}

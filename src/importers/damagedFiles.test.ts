import fc from "fast-check";
import JSZip from "jszip";

import { ImportError } from "./ImportError";
import { buildSampleFile, SAMPLE_FORMATS } from "./testing/buildSampleFile";
import { buildZip } from "./testing/buildZip";
import { importFixture } from "./testing/importFixture";

const PARAMETERS = { seed: 7, numRuns: 60 };
const WORD_COUNT = 300;
const MARKUP_BYTES = Array.from('<>&"/\n\t ', (character) => character.charCodeAt(0));

const position = fc.noBias(fc.nat(9999)).map((value) => value / 10_000);
const byteChanges = fc.array(
  fc.tuple(position, fc.oneof(fc.nat(255), fc.constantFrom(...MARKUP_BYTES))),
  { minLength: 1, maxLength: 12 },
);

function corruptBytes(bytes: Uint8Array, changes: [number, number][]) {
  const corruptedBytes = bytes.slice();
  for (const [fraction, value] of changes)
    corruptedBytes[Math.floor(fraction * bytes.length)] = value;
  return corruptedBytes;
}

async function expectDocumentOrImportError(bytes: Uint8Array, fileName: string) {
  const result = await importFixture(bytes, fileName).catch((error: unknown) => {
    expect(error).toBeInstanceOf(ImportError);
    expect((error as ImportError).cause).not.toBeInstanceOf(TypeError);
  });
  if (!result) return;
  const { blocks, chapters, bodyStartBlockIndex } = result;
  const isMalformed = ({ kind, text }: (typeof blocks)[number]) =>
    (text === "" && kind !== "figure") ||
    text !== text.normalize("NFC") ||
    (kind !== "preformatted" && /^ | $| {2}|[\0\r]/.test(text));
  expect(blocks.filter(isMalformed)).toEqual([]);
  const startIndexes = chapters.map(({ startBlockIndex }) => startBlockIndex);
  expect(startIndexes).toEqual([...startIndexes].sort((a, b) => a - b));
  expect(Math.max(bodyStartBlockIndex, ...startIndexes)).toBeLessThan(blocks.length);
}

describe.each(SAMPLE_FORMATS)("%s gives a well-formed document or an ImportError", (format) => {
  it("when it is truncated", async () => {
    const { bytes, fileName } = await buildSampleFile(format, WORD_COUNT);
    const property = fc.asyncProperty(position, (fraction) =>
      expectDocumentOrImportError(bytes.subarray(0, Math.floor(fraction * bytes.length)), fileName),
    );
    await fc.assert(property, PARAMETERS);
  });

  it("when bytes are overwritten", async () => {
    const { bytes, fileName } = await buildSampleFile(format, WORD_COUNT);
    const property = fc.asyncProperty(byteChanges, (changes) =>
      expectDocumentOrImportError(corruptBytes(bytes, changes), fileName),
    );
    await fc.assert(property, PARAMETERS);
  });
});

it.each(["epub", "docx"] as const)(
  "%s never gives changed text when bytes of its archive are overwritten",
  async (format) => {
    const { bytes, fileName } = await buildSampleFile(format, WORD_COUNT);
    const { blocks } = await importFixture(bytes, fileName);
    const property = fc.asyncProperty(position, fc.nat(255), async (fraction, value) => {
      const corruptedBytes = corruptBytes(bytes, [[fraction, value]]);
      await importFixture(corruptedBytes, fileName).then(
        (document) => expect(document.blocks).toEqual(blocks),
        (error: unknown) => expect(error).toBeInstanceOf(ImportError),
      );
    });
    await fc.assert(property, { ...PARAMETERS, numRuns: 200 });
  },
);

it.each(["epub", "docx"] as const)(
  "%s gives a well-formed document or an ImportError when an entry is corrupt",
  async (format) => {
    const { bytes, fileName } = await buildSampleFile(format, WORD_COUNT);
    const files = Object.values((await JSZip.loadAsync(bytes)).files);
    const entries: Record<string, Uint8Array> = {};
    for (const file of files) entries[file.name] = await file.async("uint8array");
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(entries)),
      byteChanges,
      async (path, changes) => {
        const corruptedZip = await buildZip({
          ...entries,
          [path]: corruptBytes(entries[path]!, changes),
        });
        await expectDocumentOrImportError(corruptedZip, fileName);
      },
    );
    await fc.assert(property, PARAMETERS);
  },
);

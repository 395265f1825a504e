import fc from "fast-check";

import { loadCMap } from "../../../../scripts/loadCMap";
import { buildPdf } from "../testing/buildPdf";
import { createAes256Encryption } from "../testing/encryption";
import { openPdf } from "./openPdf";

// A Hebrew letter, an Arabic ligature, a combining accent, a soft hyphen and a Latin ligature.
const UNICODE_MAP = { 65: "05d0", 66: "06440627", 67: "0301", 68: "00ad", 69: "00660069" };

async function readItems(bytes, mergeGlyphs, yieldPoint = async () => {}) {
  const loadingTask = openPdf(bytes, loadCMap, { mergeGlyphs, yieldPoint });
  const page = await (await loadingTask.promise).getPage(1);
  const { items } = await page.getTextContent();
  await loadingTask.destroy();
  return items.map(({ str, width, transform }) => ({ str, width, x: transform[4] }));
}

it("reports the same items with and without mergeGlyphs", async () => {
  const string = fc.stringMatching(/^[a-i ,]{1,8}$/).map((text) => `(${text})`);
  const gap = fc.constantFrom(30, -20, -280, -900);
  const operator = fc.oneof(
    fc.constantFrom("0 Tc", "0.2 Tc", "-0.2 Tc", "2 Tc", "3 Tw", "80 Tz", "0 -12 Td"),
    fc.constantFrom("0 1 -1 0 300 400 Tm", "-1 0 0 -1 400 400 Tm", ".8 .6 -.6 .8 200 300 Tm"),
    fc.constantFrom("/Regular 10 Tf", "/Bold 10 Tf", "/Vertical 10 Tf", "4 Ts"),
    fc
      .array(fc.oneof(string, gap), { maxLength: 5 })
      .map((operands) => `[${operands.join(" ")}] TJ`),
  );
  const property = fc.asyncProperty(fc.array(operator, { maxLength: 6 }), async (operators) => {
    const page = `BT /Regular 10 Tf 20 700 Td ${operators.join(" ")} ET`;
    const bytes = buildPdf({ pages: [page], unicodeMap: UNICODE_MAP });
    expect(await readItems(bytes, true)).toEqual(
      (await readItems(bytes, false)).map(({ str, width, x }) => ({
        str,
        width: expect.closeTo(width),
        x: expect.closeTo(x),
      })),
    );
  });
  await fc.assert(property, { seed: 3, numRuns: 300 });
});

it.each([
  ["left", "10 0 0 10 -9 700"],
  ["bottom", "0 10 -10 0 300 -9"],
])("keeps the visible letters of a word that starts beyond the %s edge", async (_, matrix) => {
  const bytes = buildPdf({ pages: [`BT /Regular 1 Tf ${matrix} Tm (sandbank) Tj ET`] });
  expect(await readItems(bytes, true)).toMatchObject([{ str: "ndbank" }]);
});

it("keeps a word whole that runs off the page", async () => {
  const bytes = buildPdf({ pages: ["BT /Regular 10 Tf 600 700 Td (sandbank) Tj ET"] });
  expect(await readItems(bytes, true)).toMatchObject([{ str: "sandbank" }]);
});

it("awaits yieldPoint before it loads each font", async () => {
  const yieldPoint = jest.fn(async () => {});
  await readItems(buildPdf({ pages: ["BT /Regular 10 Tf /Bold 10 Tf ET"] }), true, yieldPoint);
  expect(yieldPoint).toHaveBeenCalledTimes(2);
});

it("awaits yieldPoint during a drawing without text that outlasts a time slot", async () => {
  let nowMs = 0;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 100));
  const yieldPoint = jest.fn(async () => {});
  await readItems(buildPdf({ pages: ["0 0 m 9 9 l S\n".repeat(100)] }), true, yieldPoint);
  clock.mockRestore();
  expect(yieldPoint).toHaveBeenCalled();
});

it("awaits yieldPoint in each of the 64 or more rounds of the two hashes of an AES-256 key", async () => {
  const yieldPoint = jest.fn(async () => {});
  const bytes = buildPdf({ pages: [""], encryption: createAes256Encryption("") });
  const loadingTask = openPdf(bytes, loadCMap, { mergeGlyphs: true, yieldPoint });
  await loadingTask.promise;
  await loadingTask.destroy();
  expect(yieldPoint.mock.calls.length).toBeGreaterThanOrEqual(128);
});

it("stops deriving an AES-256 key when yieldPoint rejects", async () => {
  const yieldPoint = jest.fn(() => Promise.reject(new Error("Cancelled.")));
  const bytes = buildPdf({ pages: [""], encryption: createAes256Encryption("sand") });
  const loadingTask = openPdf(bytes, loadCMap, { mergeGlyphs: true, yieldPoint });
  await expect(loadingTask.promise).rejects.toThrow("Cancelled.");
  await loadingTask.destroy();
  expect(yieldPoint).toHaveBeenCalledTimes(1);
});

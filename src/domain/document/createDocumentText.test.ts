import { createDocumentText, MAX_CACHED_CHUNK_COUNT } from "./createDocumentText";
import { parseIndex, serializeIndex } from "./indexFormat";
import { findPageIndex } from "./lookups";
import { createProse, createTestDocument } from "./testing/createTestDocument";

async function openDocument(wordCount = 30_000) {
  const { text, chunks } = await createTestDocument(Array(wordCount / 100).fill(createProse(100)));
  const readChunk = jest.fn(async (chunkIndex: number) => chunks[chunkIndex]!);
  return { text: createDocumentText(text.index, readChunk), chunks, readChunk };
}

it("reads one chunk for concurrent loads of its pages", async () => {
  const { text, readChunk } = await openDocument();

  await Promise.all([text.loadPage(0), text.loadPage(1)]);

  expect(readChunk.mock.calls).toEqual([[0]]);
});

it("returns the same page object while its chunk is cached", async () => {
  const { text } = await openDocument();
  expect(text.getCachedPage(3)).toBeUndefined();

  const page = await text.loadPage(3);

  expect(text.getCachedPage(3)).toBe(page);
});

it("evicts the least recently used chunk", async () => {
  const { text } = await openDocument();
  const pageIndexes = text.index.chunkStartPageIndexes.slice(0, MAX_CACHED_CHUNK_COUNT + 1);

  for (const pageIndex of pageIndexes) {
    await text.loadPage(pageIndex);
    text.getCachedPage(0);
  }

  expect(pageIndexes.filter((index) => !text.getCachedPage(index))).toEqual([pageIndexes[1]]);
});

it("reads a chunk again after a failed read", async () => {
  const { text, readChunk } = await openDocument();
  readChunk.mockRejectedValueOnce(new Error("Missing file"));

  await expect(text.loadPage(0)).rejects.toThrow("Missing file");
  await expect(text.loadPage(0)).resolves.toMatchObject({ pageIndex: 0 });
});

it.each([
  ["is truncated", (chunks: string[]) => chunks[0]!.slice(0, 500)],
  ["has another version", (chunks: string[]) => chunks[0]!.replace('"version":1', '"version":2')],
  ["belongs elsewhere", (chunks: string[]) => chunks.at(-1)!],
])("rejects a chunk that %s", async (_, getDamagedChunk) => {
  const { text, chunks, readChunk } = await openDocument();
  readChunk.mockResolvedValue(getDamagedChunk(chunks));

  await expect(text.loadPage(0)).rejects.toThrow();
});

it.each([-1, 100])("rejects pageIndex %i of 100 pages", async (pageIndex) => {
  const { text } = await openDocument();

  await expect(text.loadPage(pageIndex)).rejects.toThrow(RangeError);
});

it.each(["", "{}", "[1]"])("rejects %j as an index", (json) => {
  expect(() => parseIndex(json)).toThrow();
});

it("reads under 100 KB to open the middle of 1,000,000 words", async () => {
  const { text, chunks, readChunk } = await openDocument(1_000_000);

  await text.loadPage(findPageIndex(text.index, 500_000));

  const files = [serializeIndex(text.index), ...readChunk.mock.calls.map(([i]) => chunks[i])];
  expect(Buffer.byteLength(files.join(""))).toBeLessThan(100_000);
}, 60_000);

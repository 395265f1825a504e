import fc from "fast-check";

import { MAX_CHUNK_LENGTH, serializeChunks } from "./serializeChunks";

const createItems = (count: number) => Array.from({ length: count }, (_, id) => ({ id }));

it("concatenates to the JSON of the value", () => {
  const fieldArbitrary = fc.oneof(fc.jsonValue(), fc.nat(700).map(createItems));
  const property = fc.property(fc.dictionary(fc.string(), fieldArbitrary), (value) => {
    expect([...serializeChunks(value)].join("")).toBe(JSON.stringify(value));
  });
  fc.assert(property, { seed: 1 });
});

it("keeps a small value in one chunk", () => {
  expect([...serializeChunks({ items: createItems(200), name: "a" })]).toHaveLength(1);
});

it("keeps each chunk of three-byte characters under 512 KB", () => {
  const chunks = [...serializeChunks({ text: "語".repeat(3 * MAX_CHUNK_LENGTH) })];

  expect(Math.max(...chunks.map((chunk) => Buffer.byteLength(chunk)))).toBeLessThan(512 * 1024);
});

it.each(["", "x"])("never splits a surrogate pair after the prefix %j", (prefix) => {
  const chunks = [...serializeChunks({ text: prefix + "𝛑".repeat(MAX_CHUNK_LENGTH) })];

  expect(chunks.map((chunk) => Buffer.from(chunk).toString())).toEqual(chunks);
});

it("changes one chunk when one item of a long array is replaced", () => {
  const items = createItems(1000);
  const chunksBefore = [...serializeChunks({ items })];

  const chunksAfter = [...serializeChunks({ items: items.with(450, { id: -1 }) })];

  expect(chunksAfter.filter((chunk, index) => chunk !== chunksBefore[index])).toHaveLength(1);
});

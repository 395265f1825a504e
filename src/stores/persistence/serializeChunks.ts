/** A UTF-16 unit takes at most 3 bytes of UTF-8, so a chunk stays under 512 KB. */
export const MAX_CHUNK_LENGTH = 160_000;

const SEGMENT_ITEM_COUNT = 200;

/** The JSON of each array segment, keyed by the segment's first item. */
const segmentCache = new WeakMap<object, { items: readonly unknown[]; json: string }>();

/**
 * Yields strings that concatenate to `JSON.stringify(value)`. A long top-level array is cut at
 * fixed item indexes, so replacing one item serialises and changes only that item's chunk.
 * `value` must be immutable and have no undefined property.
 */
export function* serializeChunks(value: object): Generator<string> {
  let pendingJson = "{";
  for (const [index, [key, field]] of Object.entries(value).entries()) {
    pendingJson += `${index > 0 ? "," : ""}${JSON.stringify(key)}:`;
    if (!Array.isArray(field) || field.length <= SEGMENT_ITEM_COUNT) {
      pendingJson += JSON.stringify(field);
      continue;
    }
    yield* splitText(`${pendingJson}[`);
    for (let start = 0; start < field.length; start += SEGMENT_ITEM_COUNT) {
      const segmentJson = serializeSegment(field.slice(start, start + SEGMENT_ITEM_COUNT));
      yield* splitText(start > 0 ? `,${segmentJson}` : segmentJson);
    }
    pendingJson = "]";
  }
  yield* splitText(`${pendingJson}}`);
}

function serializeSegment(items: readonly unknown[]): string {
  const cacheKey: object = Object(items[0]);
  const cached = segmentCache.get(cacheKey);
  if (cached?.items.length === items.length && cached.items.every((item, i) => item === items[i])) {
    return cached.json;
  }
  const json = JSON.stringify(items).slice(1, -1);
  segmentCache.set(cacheKey, { items, json });
  return json;
}

function* splitText(text: string): Generator<string> {
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    yield text.slice(start, end);
    start = end;
  }
}

/** People hold about three to five units in mind at once. */
export const MAX_CHUNK_SIZE = 5;

export interface Chunk {
  readonly name: string;
  readonly itemIndexes: readonly number[];
}

export type ChunkError = "tooFewItems" | "tooManyItems" | "missingName";

export function getUngroupedIndexes(itemCount: number, chunks: readonly Chunk[]): number[] {
  const groupedIndexes = new Set(chunks.flatMap((chunk) => chunk.itemIndexes));
  return Array.from({ length: itemCount }, (_, index) => index).filter(
    (index) => !groupedIndexes.has(index),
  );
}

/** A chunk has at least two items, unless only one item is left to group. */
export function validateChunk(chunk: Chunk, ungroupedCount: number): ChunkError | null {
  if (chunk.itemIndexes.length < Math.min(2, ungroupedCount)) return "tooFewItems";
  if (chunk.itemIndexes.length > MAX_CHUNK_SIZE) return "tooManyItems";
  return chunk.name.trim() === "" ? "missingName" : null;
}

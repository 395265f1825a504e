import { z } from "zod";

import type { DocumentIndex } from "./types";

const INDEX_VERSION = 1;

// One predicate for a whole column is several times faster than a schema for each element.
const countsSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every((count) => Number.isInteger(count) && count >= 0),
);
const labelsSchema = z.custom<string[]>(
  (value) => Array.isArray(value) && value.every((label) => typeof label === "string"),
);

/** Lists are stored as columns, and ascending indexes as deltas, which keeps the file small. */
const storedIndexSchema = z
  .object({
    version: z.literal(INDEX_VERSION),
    wordCount: z.int().positive(),
    languageCode: z.string().nullable(),
    bodyStartWordIndex: z.int().nonnegative(),
    pageDeltas: countsSchema,
    chunkDeltas: countsSchema,
    chapterTitles: labelsSchema,
    chapterLevels: countsSchema,
    chapterDeltas: countsSchema,
    sourcePageLabels: labelsSchema,
    sourcePageDeltas: countsSchema,
  })
  .refine(
    (stored) => [stored.pageDeltas, stored.chunkDeltas, stored.chapterDeltas].every(startsAtZero),
    "pageDeltas, chunkDeltas and chapterDeltas must start with 0.",
  );

export function serializeIndex(index: DocumentIndex): string {
  const stored: z.infer<typeof storedIndexSchema> = {
    version: INDEX_VERSION,
    wordCount: index.wordCount,
    languageCode: index.languageCode,
    bodyStartWordIndex: index.bodyStartWordIndex,
    pageDeltas: encodeDeltas(index.pageStartWordIndexes),
    chunkDeltas: encodeDeltas(index.chunkStartPageIndexes),
    chapterTitles: index.chapters.map((chapter) => chapter.title),
    chapterLevels: index.chapters.map((chapter) => chapter.level),
    chapterDeltas: encodeDeltas(index.chapters.map((chapter) => chapter.startWordIndex)),
    sourcePageLabels: index.sourcePages.map((page) => page.label),
    sourcePageDeltas: encodeDeltas(index.sourcePages.map((page) => page.startWordIndex)),
  };
  return JSON.stringify(stored);
}

/** Throws when `json` is not an index file. */
export function parseIndex(json: string): DocumentIndex {
  const stored = storedIndexSchema.parse(JSON.parse(json));
  return {
    wordCount: stored.wordCount,
    languageCode: stored.languageCode,
    bodyStartWordIndex: stored.bodyStartWordIndex,
    chapters: decodeDeltas(stored.chapterDeltas).map((startWordIndex, index) => ({
      title: stored.chapterTitles[index] ?? "",
      level: stored.chapterLevels[index] ?? 1,
      startWordIndex,
    })),
    pageStartWordIndexes: decodeDeltas(stored.pageDeltas),
    chunkStartPageIndexes: decodeDeltas(stored.chunkDeltas),
    sourcePages: decodeDeltas(stored.sourcePageDeltas).map((startWordIndex, index) => ({
      label: stored.sourcePageLabels[index] ?? "",
      startWordIndex,
    })),
  };
}

function startsAtZero(deltas: readonly number[]): boolean {
  return deltas[0] === 0;
}

function encodeDeltas(values: readonly number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function decodeDeltas(deltas: readonly number[]): number[] {
  let value = 0;
  return deltas.map((delta) => (value += delta));
}

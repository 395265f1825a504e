import { MAX_WORD_COUNT } from "@/domain/document/limits";

import { ImportError } from "./ImportError";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;

const LIMITS = {
  /** Text and markup that are unpacked from one file. Images and fonts are never unpacked. */
  unpackedBytes: { max: 200 * BYTES_PER_MEGABYTE, reason: "unpackedSize" },
  /** Characters of one metadata file, which is parsed without yielding. */
  metadataLength: { max: 8 * BYTES_PER_MEGABYTE, reason: "unpackedSize" },
  /** Markup nodes, lines or blocks that are in memory at once. */
  itemCount: { max: 2_000_000, reason: "unpackedSize" },
  nestingDepth: { max: 256, reason: "nestingDepth" },
  wordCount: { max: MAX_WORD_COUNT, reason: "wordCount" },
} as const;

/** Throws an `ImportError` when `value` is above the limit called `name`. */
export function checkLimit(name: keyof typeof LIMITS, value: number): void {
  const { max, reason } = LIMITS[name];
  if (value > max) throw new ImportError(reason, `${name} ${value} exceeds the limit of ${max}.`);
}

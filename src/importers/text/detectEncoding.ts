import { detect } from "chardet";

import type { ParseContext } from "../parseContext";

const SAMPLE_BYTES = 16 * 1024;
const SEARCH_STEP_BYTES = 128 * 1024;

/** Returns chardet's name for the encoding of `bytes`. */
export async function detectEncoding(bytes: Uint8Array, context: ParseContext): Promise<string> {
  // chardet is slow and learns nothing from ASCII, so it gets a sample with the first other byte.
  const nonAsciiOffset = await findNonAsciiOffset(bytes, context);
  const start = Math.max(0, Math.min(nonAsciiOffset, bytes.length - SAMPLE_BYTES));
  return detect(bytes.subarray(start, start + SAMPLE_BYTES)) ?? "utf-8";
}

async function findNonAsciiOffset(bytes: Uint8Array, context: ParseContext): Promise<number> {
  for (let start = 0; start < bytes.length; start += SEARCH_STEP_BYTES) {
    const offset = bytes.subarray(start, start + SEARCH_STEP_BYTES).findIndex((byte) => byte > 127);
    if (offset >= 0) return start + offset;
    await context.yieldPoint();
  }
  return 0;
}

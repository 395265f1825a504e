import { analyse } from "chardet";

import type { ParseContext } from "../parseContext";

/** chardet cannot yield, and takes about 10 ms a kilobyte on Hermes. */
const SAMPLE_BYTES = 4 * 1024;
/** chardet's score for valid UTF-8 with few multi-byte characters, which English text outscores. */
const VALID_UTF8_CONFIDENCE = 80;
const SEARCH_STEP_BYTES = 128 * 1024;

/** Returns chardet's name for the encoding of `bytes`. */
export async function detectEncoding(bytes: Uint8Array, context: ParseContext): Promise<string> {
  // chardet is slow and learns nothing from ASCII, so it gets a sample with the first other byte.
  const nonAsciiOffset = await findNonAsciiOffset(bytes, context);
  const start = Math.max(0, Math.min(nonAsciiOffset, bytes.length - SAMPLE_BYTES));
  await context.yieldPoint();
  const matches = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  const utf8Match = matches.find(
    ({ name, confidence }) => name === "UTF-8" && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return (utf8Match ?? matches[0])?.name ?? "UTF-8";
}

async function findNonAsciiOffset(bytes: Uint8Array, context: ParseContext): Promise<number> {
  for (let start = 0; start < bytes.length; start += SEARCH_STEP_BYTES) {
    const offset = bytes.subarray(start, start + SEARCH_STEP_BYTES).findIndex((byte) => byte > 127);
    if (offset >= 0) return start + offset;
    await context.yieldPoint();
  }
  return 0;
}

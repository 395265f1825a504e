import { TextDecoder } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";

import type { ParseContext } from "../parseContext";

/** chardet cannot yield, and takes about 10 ms a kilobyte on Hermes. */
const SAMPLE_BYTES = 4 * 1024;
const SEARCH_STEP_BYTES = 128 * 1024;

/** Returns chardet's name for the encoding of `bytes`. */
export async function detectEncoding(bytes: Uint8Array, context: ParseContext): Promise<string> {
  // chardet is slow and learns nothing from ASCII, so it gets a sample with the first other byte.
  const nonAsciiOffset = await findNonAsciiOffset(bytes, context);
  const start = Math.max(0, Math.min(nonAsciiOffset, bytes.length - SAMPLE_BYTES));
  await context.yieldPoint();
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  return isMultiByteUtf8(sample) ? "UTF-8" : (detect(sample) ?? "UTF-8");
}

/** chardet ranks a code page above valid UTF-8 when the text is English with few other characters. */
function isMultiByteUtf8(sample: Uint8Array): boolean {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(sample, { stream: true });
    return /[^\0-\x7f]/.test(text);
  } catch {
    return false;
  }
}

async function findNonAsciiOffset(bytes: Uint8Array, context: ParseContext): Promise<number> {
  for (let start = 0; start < bytes.length; start += SEARCH_STEP_BYTES) {
    const offset = bytes.subarray(start, start + SEARCH_STEP_BYTES).findIndex((byte) => byte > 127);
    if (offset >= 0) return start + offset;
    await context.yieldPoint();
  }
  return 0;
}

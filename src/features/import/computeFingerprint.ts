import { buf as computeCrc32 } from "crc-32";

import { createYieldPoint } from "@/domain/createYieldPoint";

const SLICE_BYTE_COUNT = 128 * 1024;

/** Identifies a file by its content, whatever its name. */
export async function computeFingerprint(bytes: Uint8Array, signal: AbortSignal): Promise<string> {
  const yieldPoint = createYieldPoint(signal);
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    checksum = computeCrc32(bytes.subarray(offset, offset + SLICE_BYTE_COUNT), checksum);
    await yieldPoint();
  }
  return `${bytes.length}:${checksum}`;
}

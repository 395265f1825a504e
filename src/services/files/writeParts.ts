import { type File, FileMode } from "expo-file-system";

import { createYieldPoint } from "@/domain/createYieldPoint";

/** A write blocks JavaScript, so it is limited to this size. */
const WRITE_BYTE_COUNT = 256 * 1024;

type Part = string | Uint8Array;

/**
 * Writes `parts` to the empty, existing `file`; text as UTF-8. It uses a handle because, on a full
 * disk, `File.write` with `append` raises an Objective-C exception on iOS and ignores a partial
 * write on Android.
 */
export async function writeParts(
  file: File,
  parts: Iterable<Part> | AsyncIterable<Part>,
): Promise<void> {
  const yieldIfBusy = createYieldPoint();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const part of parts) {
      const bytes = typeof part === "string" ? new TextEncoder().encode(part) : part;
      for (let offset = 0; offset < bytes.length; offset += WRITE_BYTE_COUNT) {
        handle.writeBytes(bytes.slice(offset, offset + WRITE_BYTE_COUNT));
        await yieldIfBusy();
      }
    }
  } finally {
    handle.close();
  }
}

import { ImportError } from "./ImportError";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;

/** Total size of the markup that is unpacked from one file. Images and fonts are never unpacked. */
export const MAX_UNPACKED_BYTES = 200 * BYTES_PER_MEGABYTE;

/** Depth of nested elements in XML and HTML. */
export const MAX_NESTING_DEPTH = 256;

/** Number of XML or HTML elements that are in memory at once. */
export const MAX_ELEMENT_COUNT = 2_000_000;

export function checkUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new ImportError("unpackedSize", `The content exceeds ${MAX_UNPACKED_BYTES} bytes.`);
  }
}

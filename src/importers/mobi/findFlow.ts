import { readAscii } from "../readAscii";
import { createView, type PalmDatabase } from "./palmDatabase";
import type { BookHeader } from "./readBookHeader";

const TABLE_OFFSET = 12;
const ENTRY_LENGTH = 8;

/** Returns one part of a KF8 book's `text`. Flow 0 is the HTML, and the others are CSS or SVG. */
export function findFlow(
  text: Uint8Array,
  flowIndex: number,
  database: PalmDatabase,
  header: BookHeader,
): Uint8Array | undefined {
  if (header.flowTableRecord === undefined) return undefined;
  const record = database.getRecord(header.flowTableRecord);
  const entryOffset = TABLE_OFFSET + flowIndex * ENTRY_LENGTH;
  const hasEntry =
    readAscii(record, 0, 4) === "FDST" && entryOffset + ENTRY_LENGTH <= record.length;
  if (!hasEntry) return undefined;
  const view = createView(record);
  return text.subarray(view.getUint32(entryOffset), view.getUint32(entryOffset + 4));
}

import { ImportError } from "../ImportError";
import { readAscii } from "../readAscii";

const RECORD_COUNT_OFFSET = 76;
const RECORD_LIST_OFFSET = 78;
const RECORD_ENTRY_LENGTH = 8;
const NAME_LENGTH = 32;

export interface PalmDatabase {
  readonly name: string;
  readonly recordCount: number;
  /** Throws when the record lies outside the file. */
  getRecord(index: number): Uint8Array;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function openPalmDatabase(bytes: Uint8Array): PalmDatabase {
  const view = createView(bytes);
  const recordCount = view.getUint16(RECORD_COUNT_OFFSET);
  const getOffset = (index: number): number =>
    index < recordCount
      ? view.getUint32(RECORD_LIST_OFFSET + index * RECORD_ENTRY_LENGTH)
      : bytes.length;

  return {
    name: readAscii(bytes, 0, NAME_LENGTH).replace(/\0[^]*/, ""),
    recordCount,
    getRecord(index) {
      const start = getOffset(index);
      const end = getOffset(index + 1);
      if (index >= recordCount || start > end || end > bytes.length) {
        throw new ImportError("damaged", `Record ${index} of ${recordCount} is outside the file.`);
      }
      return bytes.subarray(start, end);
    },
  };
}

import { concatBytes } from "../concatBytes";
import { ImportError } from "../ImportError";
import { checkLimit } from "../limits";
import type { ParseContext } from "../parseContext";
import { createHuffmanDecoder } from "./createHuffmanDecoder";
import { decompressPalmDoc } from "./decompressPalmDoc";
import type { PalmDatabase } from "./palmDatabase";
import type { BookHeader } from "./readBookHeader";

const COMPRESSION = { none: 1, palmDoc: 2, huffman: 17480 };
const MULTIBYTE_FLAG = 1;

/** Returns the book's markup. It stays undecoded, since characters cross record boundaries. */
export async function readTextRecords(
  database: PalmDatabase,
  header: BookHeader,
  onFractionRead: (fraction: number) => void,
  context: ParseContext,
): Promise<Uint8Array> {
  checkLimit("unpackedBytes", header.textLength);
  const decompress = createDecompressor(database, header);
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for (let index = 0; index < header.textRecordCount; index += 1) {
    const record = database.getRecord(header.firstTextRecord + index);
    const part = decompress(removeTrailingEntries(record, header.trailingEntryFlags));
    parts.push(part);
    byteCount += part.length;
    checkLimit("unpackedBytes", byteCount);
    onFractionRead((index + 1) / header.textRecordCount);
    await context.yieldPoint();
  }
  return concatBytes(parts);
}

function createDecompressor(
  database: PalmDatabase,
  { compression, huffmanRecord = 0, huffmanRecordCount }: BookHeader,
): (record: Uint8Array) => Uint8Array {
  switch (compression) {
    case COMPRESSION.none:
      return (record) => record;
    case COMPRESSION.palmDoc:
      return decompressPalmDoc;
    case COMPRESSION.huffman: {
      const cdicRecords = Array.from(
        { length: Math.min(huffmanRecordCount, database.recordCount) - 1 },
        (_, index) => database.getRecord(huffmanRecord + 1 + index),
      );
      return createHuffmanDecoder(database.getRecord(huffmanRecord), cdicRecords);
    }
    default:
      throw new ImportError("damaged", `Compression type ${compression} is unknown.`);
  }
}

/** Each bit of `flags` above the first stands for one entry, whose last bytes give its length. */
function removeTrailingEntries(record: Uint8Array, flags: number): Uint8Array {
  let end = record.length;
  for (let entryFlags = flags >> 1; entryFlags > 0; entryFlags >>= 1) {
    if (!(entryFlags & 1)) continue;
    const lengthBytes = record.subarray(Math.max(0, end - 4), end);
    // The length is written in 7-bit groups, and the high bit marks the first of them.
    const length = lengthBytes.reduce(
      (value, byte) => ((byte & 0x80 ? 0 : value) << 7) | (byte & 0x7f),
      0,
    );
    end = Math.max(0, end - length);
  }
  if (flags & MULTIBYTE_FLAG) end -= ((record[end - 1] ?? 0) & 3) + 1;
  return record.subarray(0, Math.max(0, end));
}

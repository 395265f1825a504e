import { AbortError } from "@/domain/createYieldPoint";

import { ImportError } from "../ImportError";
import type { ParseContext } from "../parseContext";
import { readAscii } from "../readAscii";
import { createView, type PalmDatabase } from "./palmDatabase";

/** Offsets of 32-bit fields in an INDX record. `count` counts records in the first, else entries. */
const INDEX_FIELDS = { headerLength: 4, entryTableOffset: 20, count: 24, stringRecordCount: 52 };
const STRING_RECORD_SIZE = 0x10000;
const ENTRIES_PER_BATCH = 256;

export interface IndexEntry {
  readonly name: string;
  readonly valuesByTag: ReadonlyMap<number, readonly number[]>;
}

interface Index {
  readonly entries: readonly IndexEntry[];
  /** Returns a string that an entry refers to by `offset`. */
  getString(offset: number): Uint8Array;
}

interface TagDefinition {
  readonly tag: number;
  readonly valuesPerItem: number;
  readonly mask: number;
  readonly controlByteIndex: number;
}

interface TagTable {
  readonly controlByteCount: number;
  readonly definitions: readonly TagDefinition[];
}

const EMPTY_INDEX: Index = { entries: [], getString: () => new Uint8Array() };

/** Reads the index at `firstRecord`. A damaged one counts as empty, since the text needs none. */
export async function readIndex(
  database: PalmDatabase,
  firstRecord: number | undefined,
  context: ParseContext,
): Promise<Index> {
  if (firstRecord === undefined) return EMPTY_INDEX;
  try {
    return await readIndexRecords(database, firstRecord, context);
  } catch (error) {
    if (error instanceof AbortError) throw error;
    return EMPTY_INDEX;
  }
}

async function readIndexRecords(
  database: PalmDatabase,
  firstRecord: number,
  context: ParseContext,
): Promise<Index> {
  const headerRecord = database.getRecord(firstRecord);
  if (readAscii(headerRecord, 0, 4) !== "INDX") return EMPTY_INDEX;
  const headerView = createView(headerRecord);
  const tagTable = readTagTable(
    headerRecord.subarray(headerView.getUint32(INDEX_FIELDS.headerLength)),
  );
  const entryRecordCount = headerView.getUint32(INDEX_FIELDS.count);
  const entries: IndexEntry[] = [];
  for (let recordIndex = 1; recordIndex <= entryRecordCount; recordIndex += 1) {
    const record = database.getRecord(firstRecord + recordIndex);
    const view = createView(record);
    const offsetsStart = view.getUint32(INDEX_FIELDS.entryTableOffset) + "IDXT".length;
    for (let index = 0; index < view.getUint32(INDEX_FIELDS.count); index += 1) {
      entries.push(readEntry(record.subarray(view.getUint16(offsetsStart + index * 2)), tagTable));
      if (index % ENTRIES_PER_BATCH === 0) await context.yieldPoint();
    }
  }

  const stringRecords = Array.from(
    {
      length: Math.min(headerView.getUint32(INDEX_FIELDS.stringRecordCount), database.recordCount),
    },
    (_, index) => database.getRecord(firstRecord + entryRecordCount + 1 + index),
  );
  return { entries, getString: (offset) => readString(stringRecords, offset) };
}

function readString(stringRecords: readonly Uint8Array[], offset: number): Uint8Array {
  const record = stringRecords[Math.floor(offset / STRING_RECORD_SIZE)] ?? new Uint8Array();
  const bytes = record.subarray(offset % STRING_RECORD_SIZE);
  if (!bytes.subarray(0, 3).some((byte) => byte & 0x80)) return new Uint8Array();
  const reader = new IntegerReader(bytes, 0);
  const length = reader.readInteger();
  return bytes.subarray(reader.offset, reader.offset + length);
}

/** Reads a TAGX section: 12 bytes of header, then 4 bytes for each tag or end of a control byte. */
function readTagTable(bytes: Uint8Array): TagTable {
  const view = createView(bytes);
  const definitions: TagDefinition[] = [];
  let controlByteIndex = 0;
  for (let offset = 12; offset < Math.min(view.getUint32(4), bytes.length); offset += 4) {
    const [tag = 0, valuesPerItem = 0, mask = 0, isEnd = 0] = bytes.subarray(offset, offset + 4);
    if (isEnd) controlByteIndex += 1;
    else definitions.push({ tag, valuesPerItem, mask, controlByteIndex });
  }
  return { controlByteCount: view.getUint32(8), definitions };
}

/** An entry is a name, control bytes that give the number of items of each tag, and the values. */
function readEntry(bytes: Uint8Array, { controlByteCount, definitions }: TagTable): IndexEntry {
  const controlOffset = 1 + (bytes[0] ?? 0);
  const reader = new IntegerReader(bytes, controlOffset + controlByteCount);
  const sizes = definitions.map(({ tag, valuesPerItem, mask, controlByteIndex }) => {
    const bits = (bytes[controlOffset + controlByteIndex] ?? 0) & mask;
    const lowestBit = mask & -mask;
    // When all bits of a wider mask are set, the size in bytes follows instead of a count.
    const hasByteCount = bits === mask && mask !== lowestBit;
    return hasByteCount
      ? { tag, valueCount: 0, byteCount: reader.readInteger() }
      : { tag, valueCount: (bits / lowestBit) * valuesPerItem, byteCount: 0 };
  });

  const valuesByTag = new Map<number, number[]>();
  for (const { tag, valueCount, byteCount } of sizes) {
    const values: number[] = [];
    const end = reader.offset + byteCount;
    while (values.length < valueCount || reader.offset < end) values.push(reader.readInteger());
    valuesByTag.set(tag, values);
  }
  return { name: readAscii(bytes, 1, controlOffset - 1), valuesByTag };
}

/** Reads integers that are written in 7-bit groups, where the high bit marks the last group. */
class IntegerReader {
  offset: number;
  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array, offset: number) {
    this.bytes = bytes;
    this.offset = offset;
  }

  readInteger(): number {
    for (let value = 0; ;) {
      const byte = this.bytes[this.offset++];
      if (byte === undefined) throw new ImportError("damaged", "An index ends inside an integer.");
      value = value * 128 + (byte & 0x7f);
      if (byte & 0x80) return value;
    }
  }
}

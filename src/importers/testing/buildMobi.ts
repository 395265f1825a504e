import { concatBytes } from "../concatBytes";
import { createStruct, toBytes, toUint16, toUint32 } from "./bytes";
import { compressHuffman, compressPalmDoc, createHuffmanRecords } from "./compressMobi";

const RECORD_SIZE = 4096;
const HEADER_END = 280;
const COMPRESSIONS = {
  none: { type: 1, compress: (record: Uint8Array) => record },
  palmDoc: { type: 2, compress: compressPalmDoc },
  huffman: { type: 17480, compress: compressHuffman },
};
/** One multibyte-overlap byte and one three-byte entry, as the flags 0b11 announce. */
const TRAILING_ENTRIES = [0, 0x41, 0x42, 0x83];

interface IndexEntry {
  readonly name: string;
  readonly valuesByTag: Record<number, number[]>;
}

interface BookOptions {
  readonly text: string | Uint8Array;
  readonly compression?: keyof typeof COMPRESSIONS;
  readonly title?: string;
  readonly codePage?: number;
  readonly version?: number;
  readonly encryption?: number;
  readonly exth?: Record<number, number[]>;
  /** Records to append, by the offset of the header field that points to the first of them. */
  readonly indexes?: Record<number, Uint8Array[]>;
}

export function buildMobi(options: BookOptions): Uint8Array {
  return buildPalmDatabase("BOOKMOBI", createBookRecords(options));
}

export function buildPalmDatabase(type: string, records: Uint8Array[]): Uint8Array {
  const header = createStruct(78, { 0: "River_Notes", 60: type, 76: toUint16(records.length) });
  let offset = header.length + records.length * 8;
  const entries = records.flatMap(({ length }) => {
    offset += length;
    return [...toUint32(offset - length), 0, 0, 0, 0];
  });
  return concatBytes([header, toBytes(entries), ...records]);
}

export function createBookRecords(options: BookOptions): Uint8Array[] {
  const { compression = "palmDoc", title = "River Notes", exth = {}, indexes = {} } = options;
  const { type, compress } = COMPRESSIONS[compression];
  const text = toBytes(options.text);
  const records = Array.from({ length: Math.ceil(text.length / RECORD_SIZE) }, (_, index) =>
    toBytes(
      compress(text.subarray(index * RECORD_SIZE, (index + 1) * RECORD_SIZE)),
      TRAILING_ENTRIES,
    ),
  );
  const exthEntries = Object.entries(exth).map(([exthType, value]) => [
    ...toUint32(Number(exthType)),
    ...toUint32(value.length + 8),
    ...value,
  ]);
  const exthBytes = toBytes("EXTH", toUint32(0), toUint32(exthEntries.length), exthEntries.flat());
  const header = createStruct(HEADER_END, {
    0: toUint16(type),
    4: toUint32(text.length),
    8: toUint16(records.length),
    12: toUint16(options.encryption ?? 0),
    16: "MOBI",
    20: toUint32(HEADER_END - 16),
    28: toUint32(options.codePage ?? 65001),
    36: toUint32(options.version ?? 6),
    84: toUint32(HEADER_END + exthBytes.length),
    88: toUint32(toBytes(title).length),
    116: toUint32(2),
    128: toUint32(0x40),
    240: toUint32(0b11),
  });
  const appendedRecords =
    compression === "huffman" ? { ...indexes, 112: createHuffmanRecords() } : indexes;
  for (const [fieldOffset, indexRecords] of Object.entries(appendedRecords)) {
    header.set(toUint32(records.length + 1), Number(fieldOffset));
    records.push(...indexRecords);
  }
  return [toBytes(header, exthBytes, title), ...records];
}

/** Describes a KF8 book with one document and one table of contents entry for each chapter. */
export function createKf8Options(
  chapters: { title: string; html: string }[],
  css = "p { margin-top: 0 }",
): BookOptions {
  const link = '<link rel="stylesheet" href="kindle:flow:0001?mime=text/css"/>';
  const opening = `<html><head><title>Part</title>${link}</head><body>`;
  const closing = "</body></html>";
  const skeletons: IndexEntry[] = [];
  const fragments: IndexEntry[] = [];
  const contents: IndexEntry[] = [];
  const labels: number[] = [];
  let offset = 0;
  chapters.forEach(({ title, html }, index) => {
    const skeletonLength = opening.length + closing.length;
    const { length } = toBytes(html);
    skeletons.push({ name: `SKEL${index}`, valuesByTag: { 1: [1], 6: [offset, skeletonLength] } });
    fragments.push({ name: String(offset + opening.length), valuesByTag: { 6: [0, length] } });
    contents.push({ name: String(index), valuesByTag: { 3: [labels.length], 6: [index, 0] } });
    labels.push(...toVariableInteger(toBytes(title).length), ...toBytes(title));
    offset += skeletonLength + length;
  });
  const flows = [...chapters.map(({ html }) => opening + closing + html), css];
  const flowTable = [12, 2, 0, offset, offset, offset + toBytes(css).length].flatMap(toUint32);
  return {
    version: 8,
    text: flows.join(""),
    indexes: {
      192: [toBytes("FDST", flowTable)],
      244: createIndexRecords(contents, [toBytes(labels)]),
      248: createIndexRecords(fragments),
      252: createIndexRecords(skeletons),
    },
  };
}

function createIndexRecords(entries: IndexEntry[], stringRecords: Uint8Array[] = []): Uint8Array[] {
  const tags = Object.entries(entries[0]!.valuesByTag);
  const definitions = tags.flatMap(([tag, values], index) => [
    Number(tag),
    values.length,
    1 << index,
    0,
  ]);
  const tagTable = toBytes(
    "TAGX",
    toUint32(16 + definitions.length),
    toUint32(1),
    definitions,
    [0, 0, 0, 1],
  );
  const entryBytes: number[] = [];
  const entryOffsets = entries.flatMap(({ name, valuesByTag }) => {
    const entryOffset = 28 + entryBytes.length;
    const values = Object.values(valuesByTag).flat().flatMap(toVariableInteger);
    entryBytes.push(name.length, ...toBytes(name), (1 << tags.length) - 1, ...values);
    return toUint16(entryOffset);
  });
  const header = createStruct(56, {
    0: "INDX",
    4: toUint32(56),
    24: toUint32(1),
    52: toUint32(stringRecords.length),
  });
  const entryHeader = createStruct(28, {
    0: "INDX",
    20: toUint32(28 + entryBytes.length),
    24: toUint32(entries.length),
  });
  return [
    toBytes(header, tagTable),
    toBytes(entryHeader, entryBytes, "IDXT", entryOffsets),
    ...stringRecords,
  ];
}

function toVariableInteger(value: number): number[] {
  const groups = [(value & 0x7f) | 0x80];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) groups.unshift(rest & 0x7f);
  return groups;
}

import { decodeText } from "../decodeText";
import { readAscii } from "../readAscii";
import { createView, type PalmDatabase } from "./palmDatabase";

const MOBI_HEADER_OFFSET = 16;
const ABSENT = 0xffffffff;
const UTF8_CODE_PAGE = 65001;
const KF8_VERSION = 8;
const HAS_EXTH_FLAG = 0x40;

/** Offsets of 16-bit fields in the first record. */
const PALM_DOC_FIELDS = { compression: 0, textRecordCount: 8, encryption: 12 };

/** Offsets of 32-bit fields in the first record. */
const MOBI_FIELDS = {
  textLength: 4,
  headerLength: 20,
  codePage: 28,
  version: 36,
  titleOffset: 84,
  titleLength: 88,
  huffmanRecord: 112,
  huffmanRecordCount: 116,
  exthFlags: 128,
  flowTableRecord: 192,
  trailingEntryFlags: 240,
  contentsRecord: 244,
  fragmentRecord: 248,
  skeletonRecord: 252,
};

const EXTH_TYPES = { startOffset: 116, kf8Record: 121, title: 503, language: 524 };

/** Every `…Record` is an index into the database, or undefined when the book has no such record. */
export interface BookHeader {
  readonly firstTextRecord: number;
  readonly textRecordCount: number;
  readonly textLength: number;
  readonly compression: number;
  readonly isEncrypted: boolean;
  /** Undefined for a PalmDOC book, which has no MOBI header. */
  readonly encoding: string | undefined;
  readonly title: string;
  readonly languageTag: string;
  readonly trailingEntryFlags: number;
  readonly huffmanRecord: number | undefined;
  readonly huffmanRecordCount: number;
  readonly contentsRecord: number | undefined;
  readonly flowTableRecord: number | undefined;
  readonly skeletonRecord: number | undefined;
  readonly fragmentRecord: number | undefined;
  /** The header of the second copy of the book in a hybrid file. */
  readonly kf8Record: number | undefined;
  readonly startOffset: number | undefined;
}

export function readBookHeader(database: PalmDatabase, headerRecord: number): BookHeader {
  const record = database.getRecord(headerRecord);
  const view = createView(record);
  const hasMobiHeader = readAscii(record, MOBI_HEADER_OFFSET, 4) === "MOBI";
  const headerEnd =
    MOBI_HEADER_OFFSET + (hasMobiHeader ? view.getUint32(MOBI_FIELDS.headerLength) : 0);

  const readField = (name: keyof typeof MOBI_FIELDS): number | undefined =>
    MOBI_FIELDS[name] + 4 <= headerEnd ? readOptionalUint32(record, MOBI_FIELDS[name]) : undefined;
  const readRecordField = (name: keyof typeof MOBI_FIELDS): number | undefined => {
    const relativeIndex = readField(name);
    return relativeIndex ? headerRecord + relativeIndex : undefined;
  };

  const isKf8 = (readField("version") ?? 0) >= KF8_VERSION;
  const encoding = readField("codePage") === UTF8_CODE_PAGE ? "utf-8" : "windows-1252";
  const hasExth = ((readField("exthFlags") ?? 0) & HAS_EXTH_FLAG) !== 0;
  const exth = readExth(hasExth ? record.subarray(headerEnd) : new Uint8Array());
  const titleOffset = readField("titleOffset") ?? 0;
  const fullName = record.subarray(titleOffset, titleOffset + (readField("titleLength") ?? 0));

  return {
    firstTextRecord: headerRecord + 1,
    textRecordCount: view.getUint16(PALM_DOC_FIELDS.textRecordCount),
    textLength: view.getUint32(MOBI_FIELDS.textLength),
    compression: view.getUint16(PALM_DOC_FIELDS.compression),
    // A PalmDOC book keeps the reading position in these bytes.
    isEncrypted: [1, 2].includes(view.getUint16(PALM_DOC_FIELDS.encryption)),
    encoding: hasMobiHeader ? encoding : undefined,
    title: decodeText(exth.get(EXTH_TYPES.title) ?? fullName, encoding) || database.name,
    languageTag: decodeText(exth.get(EXTH_TYPES.language) ?? new Uint8Array(), encoding),
    trailingEntryFlags: (readField("trailingEntryFlags") ?? 0) & 0xffff,
    huffmanRecord: readRecordField("huffmanRecord"),
    huffmanRecordCount: readField("huffmanRecordCount") ?? 0,
    contentsRecord: readRecordField("contentsRecord"),
    flowTableRecord: isKf8 ? readRecordField("flowTableRecord") : undefined,
    skeletonRecord: isKf8 ? readRecordField("skeletonRecord") : undefined,
    fragmentRecord: isKf8 ? readRecordField("fragmentRecord") : undefined,
    kf8Record: isKf8 ? undefined : readOptionalUint32(exth.get(EXTH_TYPES.kf8Record), 0),
    startOffset: readOptionalUint32(exth.get(EXTH_TYPES.startOffset), 0),
  };
}

function readOptionalUint32(bytes: Uint8Array | undefined, offset: number): number | undefined {
  if (!bytes || offset + 4 > bytes.length) return undefined;
  const value = createView(bytes).getUint32(offset);
  return value === ABSENT ? undefined : value;
}

/** Reads the metadata list: after a 12-byte header, entries of a type, a length and a value. */
function readExth(bytes: Uint8Array): Map<number, Uint8Array> {
  const values = new Map<number, Uint8Array>();
  if (readAscii(bytes, 0, 4) !== "EXTH") return values;
  const view = createView(bytes);
  let offset = 12;
  for (let count = view.getUint32(8); count > 0 && offset + 8 <= bytes.length; count -= 1) {
    const length = Math.max(8, view.getUint32(offset + 4));
    values.set(view.getUint32(offset), bytes.subarray(offset + 8, offset + length));
    offset += length;
  }
  return values;
}

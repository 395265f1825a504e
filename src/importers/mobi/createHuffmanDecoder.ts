import { ImportError } from "../ImportError";
import { readAscii } from "../readAscii";
import { createView } from "./palmDatabase";

const MAX_CODE_LENGTH = 32;
const MAX_PHRASE_DEPTH = 32;
/** Text records hold 4,096 bytes, so only a damaged dictionary expands one beyond this. */
const MAX_OUTPUT_LENGTH = 32 * 1024;
const CDIC_HEADER_LENGTH = 16;
const IS_TERMINAL_FLAG = 0x80;
const IS_LITERAL_FLAG = 0x8000;

/**
 * Returns a decoder for HUFF/CDIC text records. Each Huffman code selects a phrase of the
 * dictionary, and a phrase is either literal or compressed in the same way.
 */
export function createHuffmanDecoder(
  huffRecord: Uint8Array,
  cdicRecords: readonly Uint8Array[],
): (input: Uint8Array) => Uint8Array {
  const [firstCdicRecord] = cdicRecords;
  if (readAscii(huffRecord, 0, 4) !== "HUFF" || !firstCdicRecord) {
    throw new ImportError("damaged", "The HUFF or CDIC record is missing.");
  }
  const huffView = createView(huffRecord);
  const prefixTableOffset = huffView.getUint32(8);
  const rangeTableOffset = huffView.getUint32(12);
  const phrasesPerRecord = 2 ** createView(firstCdicRecord).getUint32(12);
  const prefixEntries = Uint32Array.from({ length: 256 }, (_, byte) =>
    huffView.getUint32(prefixTableOffset + byte * 4),
  );
  const phrases = new Map<number, Uint8Array>();
  /** Shared by all records. A compressed phrase is expanded after the end of its caller's output. */
  const output = new Uint8Array(MAX_OUTPUT_LENGTH);

  /** For each code length, the range table holds the lowest and the highest code. */
  const getCodeBound = (codeLength: number, boundIndex: 0 | 1): number =>
    huffView.getUint32(rangeTableOffset + (codeLength - 1) * 8 + boundIndex * 4);

  function readPhrase(index: number, outputStart: number, depth: number): Uint8Array {
    const record = cdicRecords[Math.floor(index / phrasesPerRecord)];
    if (!record || depth > MAX_PHRASE_DEPTH) {
      throw new ImportError("damaged", `Phrase ${index} is missing or contains itself.`);
    }
    const view = createView(record);
    const offset =
      CDIC_HEADER_LENGTH + view.getUint16(CDIC_HEADER_LENGTH + (index % phrasesPerRecord) * 2);
    const header = view.getUint16(offset);
    const bytes = record.subarray(offset + 2, offset + 2 + (header & ~IS_LITERAL_FLAG));
    const phrase = header & IS_LITERAL_FLAG ? bytes : decodeBytes(bytes, outputStart, depth + 1);
    phrases.set(index, phrase);
    return phrase;
  }

  function decodeBytes(input: Uint8Array, outputStart: number, depth: number): Uint8Array {
    const bitCount = input.length * 8;
    let outputEnd = outputStart;
    for (let bitOffset = 0; bitOffset < bitCount;) {
      const bits = read32Bits(input, bitOffset);
      // The first byte gives the code's length, or a lower bound to search the range table from.
      const prefixEntry = prefixEntries[bits >>> 24] ?? 0;
      let codeLength = prefixEntry & 0x1f || 1;
      let maxCode = prefixEntry >>> 8;
      if (!(prefixEntry & IS_TERMINAL_FLAG)) {
        while (
          codeLength < MAX_CODE_LENGTH &&
          bits >>> (32 - codeLength) < getCodeBound(codeLength, 0)
        ) {
          codeLength += 1;
        }
        maxCode = getCodeBound(codeLength, 1);
      }
      bitOffset += codeLength;
      if (bitOffset > bitCount) break;
      const phraseIndex = maxCode - (bits >>> (32 - codeLength));
      const phrase = phrases.get(phraseIndex) ?? readPhrase(phraseIndex, outputEnd, depth);
      const { length } = phrase;
      if (outputEnd + length > MAX_OUTPUT_LENGTH) {
        throw new ImportError("damaged", `A record expands beyond ${MAX_OUTPUT_LENGTH} bytes.`);
      }
      for (let index = 0; index < length; index += 1) output[outputEnd++] = phrase[index] ?? 0;
    }
    return output.slice(outputStart, outputEnd);
  }

  return (input) => decodeBytes(input, 0, 0);
}

function read32Bits(bytes: Uint8Array, bitOffset: number): number {
  const offset = bitOffset >> 3;
  const shift = bitOffset & 7;
  const word =
    ((bytes[offset] ?? 0) << 24) |
    ((bytes[offset + 1] ?? 0) << 16) |
    ((bytes[offset + 2] ?? 0) << 8) |
    (bytes[offset + 3] ?? 0);
  return ((word << shift) | ((bytes[offset + 4] ?? 0) >> (8 - shift))) >>> 0;
}

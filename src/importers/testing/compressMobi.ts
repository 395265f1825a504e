import { createStruct, toBytes, toUint16, toUint32 } from "./bytes";

/** Compresses one record with all four kinds of PalmDOC code. */
export function compressPalmDoc(input: Uint8Array): Uint8Array {
  const output: number[] = [];
  const lastOffsets = new Map<number, number>();
  for (let offset = 0; offset < input.length;) {
    const [byte = 0, nextByte = 0, thirdByte = 0] = input.subarray(offset, offset + 3);
    const key = (byte << 16) | (nextByte << 8) | thirdByte;
    const distance = offset - (lastOffsets.get(key) ?? -Infinity);
    lastOffsets.set(key, offset);
    let length = 0;
    while (
      length < 10 &&
      distance < 2048 &&
      input[offset + length] === input[offset + length - distance]
    ) {
      length += 1;
    }
    if (length >= 3) {
      output.push(...toUint16(0x8000 | (distance << 3) | (length - 3)));
      offset += length;
    } else if (byte === 0x20 && nextByte >= 0x40 && nextByte < 0x80) {
      output.push(nextByte ^ 0x80);
      offset += 2;
    } else {
      output.push(...(byte >= 0x80 || (byte >= 1 && byte <= 8) ? [1, byte] : [byte]));
      offset += 1;
    }
  }
  return Uint8Array.from(output);
}

/*
 * The Huffman code has 9 bits for each byte value: code `511 - n` selects phrase `n`. Phrase 256
 * is "the", which is compressed itself.
 */
const CODE_LENGTH = 9;
const MAX_CODE = 511;
const COMPOUND_PHRASE = toBytes("the");
const COMPOUND_PHRASE_INDEX = 256;

export function compressHuffman(input: Uint8Array): Uint8Array {
  const phraseIndexes: number[] = [];
  for (let offset = 0; offset < input.length;) {
    const isCompound = COMPOUND_PHRASE.every((byte, index) => input[offset + index] === byte);
    phraseIndexes.push(isCompound ? COMPOUND_PHRASE_INDEX : input[offset]!);
    offset += isCompound ? COMPOUND_PHRASE.length : 1;
  }
  return encodePhraseIndexes(phraseIndexes);
}

/** Returns the HUFF record and the CDIC record for `compressHuffman`. */
export function createHuffmanRecords(): Uint8Array[] {
  const prefixTable = Array.from({ length: 256 }, () => toUint32(CODE_LENGTH)).flat();
  const rangeTable = createStruct(256, { [(CODE_LENGTH - 1) * 8 + 4]: toUint32(MAX_CODE) });
  const huffHeader = createStruct(24, { 0: "HUFF", 4: [24, 24, 24 + 1024].flatMap(toUint32) });

  const compoundBytes = encodePhraseIndexes([...COMPOUND_PHRASE]);
  const phrases = Array.from({ length: 256 }, (_, byte) => [...toUint16(0x8001), byte]);
  phrases.push([...toUint16(compoundBytes.length), ...compoundBytes]);
  const offsets = phrases.flatMap((_, index) => toUint16(phrases.length * 2 + index * 3));
  const cdicHeader = toBytes("CDIC", [16, phrases.length, CODE_LENGTH].flatMap(toUint32));
  return [
    toBytes(huffHeader, prefixTable, rangeTable),
    toBytes(cdicHeader, offsets, phrases.flat()),
  ];
}

function encodePhraseIndexes(phraseIndexes: number[]): Uint8Array {
  const bits = phraseIndexes.map((index) =>
    (MAX_CODE - index).toString(2).padStart(CODE_LENGTH, "0"),
  );
  const octets = bits.join("").match(/.{1,8}/g) ?? [];
  return Uint8Array.from(octets, (octet) => Number.parseInt(octet.padEnd(8, "0"), 2));
}

import { ImportError } from "../ImportError";

/** A two-byte reference copies at most ten bytes. */
const MAX_EXPANSION = 5;
const SPACE = 0x20;

/** Decompresses one record of PalmDOC's LZ77 variant. */
export function decompressPalmDoc(input: Uint8Array): Uint8Array {
  const output = new Uint8Array(input.length * MAX_EXPANSION);
  const inputLength = input.length;
  let length = 0;
  for (let offset = 0; offset < inputLength;) {
    const byte = input[offset++] ?? 0;
    if (byte >= 0xc0) {
      output[length++] = SPACE;
      output[length++] = byte ^ 0x80;
    } else if (byte >= 0x80) {
      // 11 bits of distance and 3 bits of length. The copy may overlap its own output.
      const reference = (byte << 8) | (input[offset++] ?? 0);
      const distance = (reference >> 3) & 0x7ff;
      if (distance > length) {
        throw new ImportError("damaged", `Distance ${distance} exceeds output length ${length}.`);
      }
      for (const end = length + (reference & 7) + 3; length < end; length += 1) {
        output[length] = output[length - distance] ?? 0;
      }
    } else if (byte >= 1 && byte <= 8) {
      const end = Math.min(offset + byte, inputLength);
      while (offset < end) output[length++] = input[offset++] ?? 0;
    } else {
      output[length++] = byte;
    }
  }
  return output.slice(0, length);
}

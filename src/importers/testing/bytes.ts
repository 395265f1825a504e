import { concatBytes } from "../concatBytes";

type BytePart = string | Uint8Array | readonly number[];

/** Joins strings (as UTF-8) and byte values. */
export function toBytes(...parts: BytePart[]): Uint8Array {
  return concatBytes(
    parts.map((part) =>
      typeof part === "string" ? new TextEncoder().encode(part) : Uint8Array.from(part),
    ),
  );
}

export function toUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

export function toUint32(value: number): number[] {
  return [...toUint16(value >>> 16), ...toUint16(value)];
}

/** Returns `length` zero bytes with each of `fields` written at its offset. */
export function createStruct(length: number, fields: Record<number, BytePart>): Uint8Array {
  const bytes = new Uint8Array(length);
  for (const [offset, value] of Object.entries(fields)) bytes.set(toBytes(value), Number(offset));
  return bytes;
}

const LINE_FEED = 0x0a;

export interface LineReader {
  /** Resolves with null at the end, and when the line is longer than `maxByteCount`. */
  readLine(maxByteCount: number): Promise<Uint8Array | null>;
  /** True when nothing follows the last line that was read. */
  isAtEnd(): Promise<boolean>;
  close(): Promise<void>;
}

/** Splits a byte stream at line feeds, holding one line in memory. */
export function createLineReader(parts: AsyncIterable<Uint8Array>): LineReader {
  const iterator = parts[Symbol.asyncIterator]();
  let unreadBytes: Uint8Array = new Uint8Array(0);

  async function isAtEnd(): Promise<boolean> {
    while (unreadBytes.length === 0) {
      const result = await iterator.next();
      if (result.done) return true;
      unreadBytes = result.value;
    }
    return false;
  }

  async function readLine(maxByteCount: number): Promise<Uint8Array | null> {
    const pieces: Uint8Array[] = [];
    let byteCount = 0;
    while (!(await isAtEnd())) {
      const lineEnd = unreadBytes.indexOf(LINE_FEED);
      const piece = lineEnd === -1 ? unreadBytes : unreadBytes.subarray(0, lineEnd);
      unreadBytes = unreadBytes.subarray(piece.length + 1);
      pieces.push(piece);
      byteCount += piece.length;
      if (byteCount > maxByteCount) return null;
      if (lineEnd !== -1) break;
    }
    return pieces.length > 0 ? concatenateBytes(pieces, byteCount) : null;
  }

  return { readLine, isAtEnd, close: async () => void (await iterator.return?.()) };
}

function concatenateBytes(pieces: readonly Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
}

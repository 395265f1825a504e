import { str as computeChecksum } from "crc-32";

import { FORMAT_VERSION, parseStoredValue, type StoredFormat } from "@/domain/storage/storedFormat";
import type { KeyValueStorage } from "@/services/types";

import { MAX_CHUNK_LENGTH, serializeChunks } from "./serializeChunks";
import { parseSlotHeader, type SlotHeader } from "./slotHeader";

/** One stored value. Writes must not overlap, and are refused until a read has succeeded. */
export interface SlotStorage<Value> {
  /** Resolves with the newest intact copy, or null when no write was ever completed. */
  read(): Promise<Value | null>;
  /** Replaces the older copy, so an interrupted write leaves the newer one intact. */
  write(value: Value): Promise<void>;
  /** Replaces both copies, for a change that a fallback to the older copy must not undo. */
  writeMirrored(value: Value): Promise<void>;
}

interface Chunk {
  readonly text: string;
  readonly checksum: number;
}

interface Slot {
  readonly keyPrefix: string;
  chunkCount: number;
  /** What this process last wrote to the slot; an equal chunk is not written again. */
  writtenChunks: readonly Chunk[];
}

const getHeaderKey = (slot: Slot): string => `${slot.keyPrefix}/header`;
const getChunkKey = (slot: Slot, chunkIndex: number): string => `${slot.keyPrefix}/${chunkIndex}`;

/** Keeps the value called `name` in two alternating slots. See docs/storage-formats.md. */
export function createSlotStorage<Value extends object>(
  storage: KeyValueStorage,
  name: string,
  format: StoredFormat<Value>,
): SlotStorage<Value> {
  const slotA: Slot = { keyPrefix: `${name}/a`, chunkCount: 0, writtenChunks: [] };
  const slotB: Slot = { keyPrefix: `${name}/b`, chunkCount: 0, writtenChunks: [] };
  let newestCopy: { slot: Slot; sequence: number } | null = null;

  async function read(): Promise<Value | null> {
    const headerJsons = await storage.getMany([getHeaderKey(slotA), getHeaderKey(slotB)]);
    const copies = [slotA, slotB]
      .flatMap((slot, slotIndex) => {
        const header = parseSlotHeader(headerJsons[slotIndex]);
        slot.chunkCount = header?.checksums.length ?? 0;
        return header ? [{ slot, header }] : [];
      })
      .sort((first, second) => second.header.sequence - first.header.sequence);

    for (const { slot, header } of copies) {
      const json = await readSlot(storage, slot, header);
      if (json === null) continue;
      const value = parseStoredValue(format, JSON.parse(json), header.version);
      newestCopy = { slot, sequence: header.sequence };
      return value;
    }
    // The first write fills slot A and then slot B, so a header in B proves that data was stored.
    if (copies.length > 0 || headerJsons[1] !== null) {
      throw new Error(`Both slots of the stored value "${name}" are damaged.`);
    }
    newestCopy = { slot: slotB, sequence: 0 };
    return null;
  }

  async function writeOlderSlot(value: Value): Promise<void> {
    if (!newestCopy) throw new Error(`Cannot write "${name}" before a successful read.`);
    const slot = newestCopy.slot === slotA ? slotB : slotA;
    const sequence = newestCopy.sequence + 1;
    await writeSlot(storage, slot, sequence, value);
    newestCopy = { slot, sequence };
  }

  async function writeMirrored(value: Value): Promise<void> {
    await writeOlderSlot(value);
    // The value is committed at this point; if the second copy fails, the next write repairs it.
    await writeOlderSlot(value).catch(() => undefined);
  }

  return {
    read,
    write: (value) => (newestCopy?.sequence === 0 ? writeMirrored(value) : writeOlderSlot(value)),
    writeMirrored,
  };
}

/** Returns null when a chunk is missing or does not match its checksum. */
async function readSlot(
  storage: KeyValueStorage,
  slot: Slot,
  { checksums }: SlotHeader,
): Promise<string | null> {
  const texts = await storage.getMany(checksums.map((_, index) => getChunkKey(slot, index)));
  const isIntact = texts.every(
    (text, index) => text !== null && computeChecksum(text) === checksums[index],
  );
  return isIntact ? texts.join("") : null;
}

async function writeSlot(
  storage: KeyValueStorage,
  slot: Slot,
  sequence: number,
  value: object,
): Promise<void> {
  // Awaiting native storage first also lets the tap that changed `value` paint before serialising.
  await storage.removeMany([getHeaderKey(slot)]);
  const chunks = await writeChunks(storage, slot, value);
  const checksums = chunks.map(({ checksum }) => checksum);
  const header: SlotHeader = { version: FORMAT_VERSION, sequence, checksums };
  try {
    await storage.setMany([[getHeaderKey(slot), JSON.stringify(header)]]);
  } catch (error) {
    // iOS keeps a rejected value in memory and would store it with the next write of any key.
    await storage.removeMany([getHeaderKey(slot)]);
    throw error;
  }
  slot.writtenChunks = chunks;
}

async function writeChunks(storage: KeyValueStorage, slot: Slot, value: object): Promise<Chunk[]> {
  const previousChunks = slot.writtenChunks;
  slot.writtenChunks = [];
  const chunks: Chunk[] = [];
  let batch: [key: string, text: string][] = [];
  let batchLength = 0;

  for (const text of serializeChunks(value)) {
    const previousChunk = previousChunks[chunks.length];
    if (previousChunk?.text === text) {
      chunks.push(previousChunk);
      continue;
    }
    // Bounded batches let input events through while a value of megabytes is written.
    if (batchLength > MAX_CHUNK_LENGTH) {
      await storage.setMany(batch);
      batch = [];
      batchLength = 0;
    }
    batch.push([getChunkKey(slot, chunks.length), text]);
    batchLength += text.length;
    chunks.push({ text, checksum: computeChecksum(text) });
  }
  if (batch.length > 0) await storage.setMany(batch);

  const surplusKeys = Array.from({ length: Math.max(0, slot.chunkCount - chunks.length) }, (_, i) =>
    getChunkKey(slot, chunks.length + i),
  );
  if (surplusKeys.length > 0) await storage.removeMany(surplusKeys);
  slot.chunkCount = chunks.length;
  return chunks;
}

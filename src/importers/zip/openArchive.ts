import { buf as computeCrc32 } from "crc-32";
import JSZip from "jszip";

import { concatBytes } from "../concatBytes";
import { decodeSlices, findDeclaredEncoding } from "../decodeText";
import { ImportError } from "../ImportError";
import { checkLimit } from "../limits";
import { forEachInBatches, type ParseContext } from "../parseContext";

/** After this many bytes of an entry, its compression ratio predicts its full size. */
const MIN_BYTES_FOR_ESTIMATE = 8 * 1024 * 1024;
const MAC_METADATA_PATH = /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

export interface Archive {
  readonly paths: readonly string[];
  /** Resolves to undefined when there is no entry at `path`. */
  readBytes(path: string): Promise<Uint8Array | undefined>;
  /** Reads an XML or HTML entry in the encoding that it declares, as slices of its text. */
  readMarkup(path: string): Promise<string[] | undefined>;
  /** Opens an archive that was read from this one. It counts towards the same limits. */
  openNestedArchive(bytes: Uint8Array): Promise<Archive>;
}

/** Shared by an archive and those inside it. */
interface Usage {
  unpackedByteCount: number;
}

/** Opens a ZIP archive whose entries are unpacked on demand, up to a limit on their total. */
export async function openArchive(
  bytes: Uint8Array,
  context: ParseContext,
  usage: Usage = { unpackedByteCount: 0 },
  depth = 1,
): Promise<Archive> {
  checkLimit("nestingDepth", depth);
  const zip = await loadZip(bytes);
  const entries = Object.values(zip.files).filter(
    ({ dir, name }) => !dir && !MAC_METADATA_PATH.test(name),
  );
  const entriesByKey = new Map(entries.map((entry) => [toPathKey(entry.name), entry]));

  async function readChunks(path: string): Promise<Uint8Array[] | undefined> {
    const entry = zip.file(path) ?? entriesByKey.get(toPathKey(path));
    if (!entry) return undefined;
    const chunks = await unpackEntry(entry, usage.unpackedByteCount, context);
    usage.unpackedByteCount += chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
    await verifyChecksum(entry, chunks, context);
    return chunks;
  }

  async function readBytes(path: string): Promise<Uint8Array | undefined> {
    const chunks = await readChunks(path);
    return chunks && concatBytes(chunks);
  }

  async function readMarkup(path: string): Promise<string[] | undefined> {
    const chunks = await readChunks(path);
    if (!chunks) return undefined;
    const label = findDeclaredEncoding(chunks[0] ?? new Uint8Array()) ?? "utf-8";
    return decodeSlices(chunks, label, context);
  }

  return {
    paths: entries.map(({ name }) => name),
    readBytes,
    readMarkup,
    openNestedArchive: (nestedBytes) => openArchive(nestedBytes, context, usage, depth + 1),
  };
}

async function loadZip(bytes: Uint8Array): Promise<JSZip> {
  try {
    return await JSZip.loadAsync(bytes);
  } catch (error) {
    const reason = /encrypted/i.test(String(error)) ? "password" : "damaged";
    throw new ImportError(reason, `Cannot open the archive: ${String(error)}`, { cause: error });
  }
}

/** Books made on Windows and macOS refer to entries in another case or Unicode form. */
function toPathKey(path: string): string {
  return path.replace(/\\/g, "/").normalize("NFC").toLowerCase();
}

/** jszip's `checkCRC32` option would unpack every entry, images included, with no limit. */
async function verifyChecksum(
  entry: JSZip.JSZipObject,
  chunks: readonly Uint8Array[],
  context: ParseContext,
): Promise<void> {
  let checksum = 0;
  await forEachInBatches(chunks, context, (chunk) => {
    checksum = computeCrc32(chunk, checksum);
  });
  if (checksum !== (entry._data.crc32 ?? 0)) {
    throw new ImportError("damaged", `"${entry.name}" fails its CRC-32 check.`);
  }
}

/** Streams the entry, since jszip by itself neither yields nor limits what it unpacks. */
function unpackEntry(
  entry: JSZip.JSZipObject,
  earlierByteCount: number,
  context: ParseContext,
): Promise<Uint8Array[]> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream("uint8array");
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    let percentRead = 0;
    let isPaused = false;

    async function resumeAfterChecks(): Promise<void> {
      await context.yieldPoint();
      const isEstimated = byteCount >= MIN_BYTES_FOR_ESTIMATE && percentRead > 0;
      checkLimit(
        "unpackedBytes",
        earlierByteCount + (isEstimated ? Math.round((byteCount * 100) / percentRead) : byteCount),
      );
      isPaused = false;
      stream.resume();
    }

    stream.on("data", (chunk, { percent }) => {
      chunks.push(chunk);
      byteCount += chunk.length;
      percentRead = percent;
      if (isPaused) return;
      isPaused = true;
      stream.pause();
      resumeAfterChecks().catch(reject);
    });
    stream.on("error", reject);
    stream.on("end", () => resolve(chunks));
    stream.resume();
  });
}

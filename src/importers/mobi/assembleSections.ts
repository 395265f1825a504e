import { concatBytes } from "../concatBytes";
import { checkLimit } from "../limits";
import type { ParseContext } from "../parseContext";
import { findFlow } from "./findFlow";
import type { PalmDatabase } from "./palmDatabase";
import type { BookHeader } from "./readBookHeader";
import { readIndex, type IndexEntry } from "./readIndex";

const FRAGMENT_COUNT_TAG = 1;
const RANGE_TAG = 6;

/** One HTML document of the book, and its offset in the text of all of them. */
export interface Section {
  readonly startOffset: number;
  readonly bytes: Uint8Array;
}

interface AssembledText {
  readonly sections: readonly Section[];
  /** The offset of each KF8 fragment, which links and the table of contents count from. */
  readonly fragmentOffsets: readonly number[];
}

/**
 * KF8 stores each HTML document as a skeleton followed by the fragments to insert into it, and
 * style sheets after them all. An older book is one section as it is.
 */
export async function assembleSections(
  text: Uint8Array,
  database: PalmDatabase,
  header: BookHeader,
  context: ParseContext,
): Promise<AssembledText> {
  const { entries: skeletons } = await readIndex(database, header.skeletonRecord, context);
  const { entries: fragments } = await readIndex(database, header.fragmentRecord, context);
  const fragmentOffsets = fragments.map(({ name }) => Number(name));
  if (skeletons.length === 0 || fragments.length === 0) {
    const bytes = findFlow(text, 0, database, header) ?? text;
    return { sections: [{ startOffset: 0, bytes }], fragmentOffsets };
  }

  const sections: Section[] = [];
  let fragmentIndex = 0;
  let byteCount = 0;
  for (const skeleton of skeletons) {
    const [fragmentCount = 0] = skeleton.valuesByTag.get(FRAGMENT_COUNT_TAG) ?? [];
    const section = assembleSection(
      text,
      skeleton,
      fragments.slice(fragmentIndex, fragmentIndex + fragmentCount),
    );
    sections.push(section);
    fragmentIndex += fragmentCount;
    byteCount += section.bytes.length;
    checkLimit("unpackedBytes", byteCount);
    await context.yieldPoint();
  }
  return { sections, fragmentOffsets };
}

/** A fragment's name is its offset in the finished text, and fragments come in that order. */
function assembleSection(
  text: Uint8Array,
  skeleton: IndexEntry,
  fragments: readonly IndexEntry[],
): Section {
  const [startOffset = 0, skeletonLength = 0] = skeleton.valuesByTag.get(RANGE_TAG) ?? [];
  let readOffset = startOffset + skeletonLength;
  let remainder = text.subarray(startOffset, readOffset);
  let writeOffset = startOffset;
  const parts: Uint8Array[] = [];
  for (const fragment of fragments) {
    const [, length = 0] = fragment.valuesByTag.get(RANGE_TAG) ?? [];
    const skeletonPart = remainder.subarray(0, Math.max(0, Number(fragment.name) - writeOffset));
    parts.push(skeletonPart, text.subarray(readOffset, readOffset + length));
    remainder = remainder.subarray(skeletonPart.length);
    readOffset += length;
    writeOffset += skeletonPart.length + length;
  }
  return { startOffset, bytes: concatBytes([...parts, remainder]) };
}

import { decodeText } from "../decodeText";
import { parseMarkup } from "../markup/parseMarkup";
import { findDescendants, getText } from "../markup/tree";
import { normalizeText } from "../normalizeText";
import type { ParseContext } from "../parseContext";
import { readAscii } from "../readAscii";
import type { PalmDatabase } from "./palmDatabase";
import type { BookHeader } from "./readBookHeader";
import { readIndex } from "./readIndex";

const TAGS = { offset: 1, label: 3, depth: 4, fragmentPosition: 6 };
const GUIDE_SEARCH_LENGTH = 2048;
const MAX_CONTENTS_PAGE_LENGTH = 128 * 1024;

interface ContentsEntry {
  readonly title: string;
  readonly level: number;
  /** Byte offset into the assembled text. */
  readonly offset: number;
}

/** Reads the table of contents that the book has as an index. */
export async function readContentsIndex(
  database: PalmDatabase,
  { contentsRecord, encoding = "utf-8" }: BookHeader,
  fragmentOffsets: readonly number[],
  context: ParseContext,
): Promise<ContentsEntry[]> {
  const { entries, getString } = await readIndex(database, contentsRecord, context);
  return entries.flatMap(({ valuesByTag }) => {
    const [labelOffset] = valuesByTag.get(TAGS.label) ?? [];
    const [depth = 0] = valuesByTag.get(TAGS.depth) ?? [];
    const [fragmentIndex = -1, offsetInFragment = 0] = valuesByTag.get(TAGS.fragmentPosition) ?? [];
    const fragmentOffset = fragmentOffsets[fragmentIndex];
    const offset =
      fragmentOffset === undefined
        ? valuesByTag.get(TAGS.offset)?.[0]
        : fragmentOffset + offsetInFragment;
    if (labelOffset === undefined || offset === undefined) return [];
    return {
      title: normalizeText(decodeText(getString(labelOffset), encoding)),
      level: depth + 1,
      offset,
    };
  });
}

/** Reads the links of the contents page, which is all that a book without an index has. */
export async function readContentsPage(
  text: Uint8Array,
  encoding: string,
  context: ParseContext,
): Promise<ContentsEntry[]> {
  const start = findGuideOffset(text, /^toc$/i);
  if (start === undefined) return [];
  const html = decodeText(text.subarray(start, start + MAX_CONTENTS_PAGE_LENGTH), encoding);
  const page = html.split(/<mbp:pagebreak[^>]*>/i, 2).find((part) => /filepos/i.test(part)) ?? "";
  return findDescendants(await parseMarkup([page], { syntax: "html" }, context), "a")
    .map((link) => ({
      title: normalizeText(getText(link)),
      level: 1,
      offset: Number(link.attributes.filepos),
    }))
    .filter(({ offset }) => offset >= 0);
}

/** Returns the offset that the guide in the book's `head` gives for a reference of `type`. */
export function findGuideOffset(text: Uint8Array, type: RegExp): number | undefined {
  const references = readAscii(text, 0, GUIDE_SEARCH_LENGTH).match(/<reference[^>]*>/gi) ?? [];
  const reference = references.find((tag) => type.test(/type=["']?([\w-]+)/i.exec(tag)?.[1] ?? ""));
  const digits = /filepos=["']?(\d+)/i.exec(reference ?? "")?.[1];
  return digits === undefined ? undefined : Number(digits);
}

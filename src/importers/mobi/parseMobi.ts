import { BlockWriter } from "../blocks/BlockWriter";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { decodeSlices } from "../decodeText";
import { StyleSheets } from "../html/StyleSheets";
import { writeHtml } from "../html/writeHtml";
import { ImportError } from "../ImportError";
import { loadTextFileParser } from "../lazyModules";
import { decodeEntities } from "../markup/decodeEntities";
import { parseMarkup } from "../markup/parseMarkup";
import { createPercentReporter, type ParseContext } from "../parseContext";
import { readAscii } from "../readAscii";
import type { ParsedDocument } from "../types";
import { assembleSections, type Section } from "./assembleSections";
import { findFlow } from "./findFlow";
import { openPalmDatabase, type PalmDatabase } from "./palmDatabase";
import { readBookHeader, type BookHeader } from "./readBookHeader";
import { findGuideOffset, readContentsIndex, readContentsPage } from "./readContents";
import { readTextRecords } from "./readTextRecords";

/** The share of the progress that decompression takes; parsing takes the rest. */
const DECOMPRESSION_SHARE = 0.4;
const PRINT_REPLICA_SIGNATURE = "%MOP";
/** A link to a style sheet holds the index of its flow in base 32. */
const FLOW_HREF = /^kindle:flow:([\da-v]+)/i;
const TAG_START = 0x3c;
const TAG_END = 0x3e;

export async function parseMobi(bytes: Uint8Array, context: ParseContext): Promise<ParsedDocument> {
  const database = openPalmDatabase(bytes);
  const header = chooseHeader(database);
  const reportFraction = createPercentReporter(context);
  const reportDecompression = (fraction: number): void =>
    reportFraction(fraction * DECOMPRESSION_SHARE);
  const text = await readTextRecords(database, header, reportDecompression, context);
  if (readAscii(text, 0, 4) === PRINT_REPLICA_SIGNATURE) {
    throw new ImportError("unsupportedFormat", "Kindle Print Replica books are not supported.");
  }
  const { encoding } = header;
  if (encoding === undefined) {
    const quietContext = { ...context, reportProgress: () => undefined };
    const { parsed } = await loadTextFileParser().parseTextFile(text, "", quietContext);
    return { ...parsed, title: parsed.title || header.title };
  }

  const { sections, fragmentOffsets } = await assembleSections(text, database, header, context);
  const indexedContents = await readContentsIndex(database, header, fragmentOffsets, context);
  const contents =
    indexedContents.length > 0 ? indexedContents : await readContentsPage(text, encoding, context);
  const bodyOffset = header.startOffset ?? findGuideOffset(text, /^(text|start)$/i) ?? 0;
  const anchorOffsets = [bodyOffset, ...contents.map(({ offset }) => offset)].sort((a, b) => a - b);

  const styleSheets = new StyleSheets(async (href) => {
    const flowIndex = parseInt(FLOW_HREF.exec(href)?.[1] ?? "", 32);
    const flow = flowIndex > 0 ? findFlow(text, flowIndex, database, header) : undefined;
    return flow && decodeSlices([flow], encoding, context);
  }, context);

  const writer = new BlockWriter();
  for (const section of sections) {
    const onFractionParsed = (fraction: number): void => {
      const textFraction = (section.startOffset + fraction * section.bytes.length) / text.length;
      reportFraction(DECOMPRESSION_SHARE + textFraction * (1 - DECOMPRESSION_SHARE));
    };
    const html = await decodeWithAnchors(section, anchorOffsets, encoding, context);
    const root = await parseMarkup(html, { syntax: "html", onFractionParsed }, context);
    await writeHtml(root, writer, context, { displays: await styleSheets.findDisplays(root) });
  }

  const findBlockIndex = (offset: number): number | undefined =>
    writer.anchorBlockIndexes.get(`#offset-${offset}`);
  return createParsedDocument({
    blocks: writer.blocks,
    title: decodeEntities(header.title),
    languageTag: header.languageTag,
    chapters: contents.flatMap(({ title, level, offset }) => {
      const startBlockIndex = findBlockIndex(offset);
      return startBlockIndex === undefined ? [] : { title, level, startBlockIndex };
    }),
    bodyStartBlockIndex: findBlockIndex(bodyOffset),
  });
}

/** A hybrid file holds the book twice, and its KF8 copy has the richer markup. */
function chooseHeader(database: PalmDatabase): BookHeader {
  const header = readBookHeader(database, 0);
  if (header.isEncrypted) throw new ImportError("drm", "The text records are encrypted.");
  const { kf8Record = 0 } = header;
  const isHybrid =
    kf8Record > 0 &&
    kf8Record < database.recordCount &&
    readAscii(database.getRecord(kf8Record - 1), 0, 8) === "BOUNDARY";
  return isHybrid ? readBookHeader(database, kf8Record) : header;
}

/** Links give byte offsets, so an element with an id is inserted at each before decoding loses them. */
async function decodeWithAnchors(
  { startOffset, bytes }: Section,
  sortedOffsets: readonly number[],
  encoding: string,
  context: ParseContext,
): Promise<string[]> {
  const parts: string[][] = [];
  let start = 0;
  for (const offset of sortedOffsets) {
    if (offset < startOffset) continue;
    if (offset >= startOffset + bytes.length) break;
    const end = findTagBoundary(bytes, start, offset - startOffset);
    parts.push(await decodeSlices([bytes.subarray(start, end)], encoding, context));
    parts.push([`<span id="offset-${offset}"></span>`]);
    start = end;
  }
  parts.push(await decodeSlices([bytes.subarray(start)], encoding, context));
  return parts.flat();
}

/** Moves `offset` back to the edge of a tag, so that it splits neither a tag nor a character. */
function findTagBoundary(bytes: Uint8Array, minOffset: number, offset: number): number {
  let boundary = offset;
  while (boundary > minOffset && bytes[boundary] !== TAG_START && bytes[boundary - 1] !== TAG_END)
    boundary -= 1;
  return boundary;
}

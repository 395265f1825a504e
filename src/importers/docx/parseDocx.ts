import type { SourceBlock } from "@/domain/document/source";

import { createParsedDocument } from "../blocks/createParsedDocument";
import { ImportError } from "../ImportError";
import { loadAltChunkParser } from "../lazyModules";
import { parseMarkup } from "../markup/parseMarkup";
import { parseMetadataXml } from "../markup/parseMetadataXml";
import {
  findDescendant,
  findDescendants,
  getAttribute,
  getText,
  type MarkupElement,
} from "../markup/tree";
import type { ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import type { Archive } from "../zip/openArchive";
import { resolveHref } from "../zip/resolveHref";
import { ContentReader } from "./ContentReader";
import { Numbering } from "./Numbering";
import { ParagraphStyles } from "./ParagraphStyles";
import type { AltChunk } from "./parseAltChunks";
import { getValue } from "./properties";
import { readBody } from "./readBody";

/** A table of contents that starts after this many blocks is not front matter. */
const MAX_FRONT_MATTER_BLOCK_COUNT = 40;

interface Relationship {
  readonly id: string;
  /** The last segment of the type's URI, such as "styles". */
  readonly type: string;
  readonly path: string;
}

export async function parseDocx(archive: Archive, context: ParseContext): Promise<ParsedDocument> {
  const packageParts = await readRelationships(archive, "");
  const documentPath = findPath(packageParts, "officeDocument") ?? "word/document.xml";
  const documentParts = await readRelationships(archive, documentPath);
  const readTree = async (path: string): Promise<MarkupElement> =>
    parseMarkup((await archive.readMarkup(path)) ?? [], { syntax: "xml" }, context);
  const readPart = (type: string): Promise<MarkupElement> =>
    readTree(findPath(documentParts, type) ?? `word/${type}.xml`);

  const diagrams = new Map<string, MarkupElement>();
  for (const { id, type, path } of documentParts) {
    if (type === "diagramData") diagrams.set(id, await readTree(path));
  }

  const chunkParts = documentParts.filter(({ type }) => type === "aFChunk");
  const altChunks: Map<string, AltChunk> =
    chunkParts.length > 0
      ? await loadAltChunkParser().parseAltChunks(archive, chunkParts, context)
      : new Map();

  const stylesRoot = await readPart("styles");
  const reader = new ContentReader({
    styles: new ParagraphStyles(stylesRoot),
    numbering: new Numbering(await readPart("numbering")),
    notes: new Map([
      ...listNotes(await readPart("footnotes"), "footnote"),
      ...listNotes(await readPart("endnotes"), "endnote"),
    ]),
    diagrams,
    altChunks,
  });
  await readBody(await archive.readMarkup(documentPath), reader, context);

  const coreXml = await archive.readMarkup(
    findPath(packageParts, "core-properties") ?? "docProps/core.xml",
  );
  const { start = Infinity, end = 0 } = reader.contentsRange ?? {};
  const parsed = createParsedDocument({
    blocks: promoteBoldHeadings(reader.writer.blocks, reader.boldBlockIndexes),
    title: getText(findDescendant(parseMetadataXml(coreXml), "title") ?? ""),
    languageTag: getValue(findDescendant(findDescendant(stylesRoot, "rPrDefault"), "rPr"), "lang"),
    bodyStartBlockIndex: start <= MAX_FRONT_MATTER_BLOCK_COUNT ? end : 0,
  });
  const missingPartCount = [...altChunks.values()].reduce(
    (count, chunk) => count + (chunk.missingPartCount ?? 0),
    0,
  );
  if (missingPartCount > 0 && parsed.blocks.length === 0) {
    throw new ImportError("unsupportedFormat", "The only content is an unreadable altChunk.");
  }
  return { ...parsed, missingPartCount };
}

/** Returns the parts that the part at `partPath` refers to. */
async function readRelationships(archive: Archive, partPath: string): Promise<Relationship[]> {
  const xml = await archive.readMarkup(partPath.replace(/[^/]*$/, "_rels/$&.rels"));
  return findDescendants(parseMetadataXml(xml), "Relationship").map(({ attributes }) => ({
    id: attributes.Id ?? "",
    type: attributes.Type?.replace(/.*\//, "") ?? "",
    path: resolveHref(attributes.Target ?? "", partPath),
  }));
}

function findPath(relationships: readonly Relationship[], type: string): string | undefined {
  return relationships.find((relationship) => relationship.type === type)?.path;
}

function listNotes(root: MarkupElement, name: string): [string, MarkupElement][] {
  return findDescendants(root, name).map((note) => [
    `${name}Reference:${getAttribute(note, "id")}`,
    note,
  ]);
}

function promoteBoldHeadings(
  blocks: readonly SourceBlock[],
  boldBlockIndexes: ReadonlySet<number>,
): readonly SourceBlock[] {
  const hasStyledHeadings = blocks.filter(({ kind }) => kind === "heading").length > 1;
  if (hasStyledHeadings || boldBlockIndexes.size * 2 > blocks.length) return blocks;
  return blocks.map((block, index) =>
    boldBlockIndexes.has(index) ? { ...block, kind: "heading", level: 2 } : block,
  );
}

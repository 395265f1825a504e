import type { SourceBlock } from "@/domain/document/source";

import { createParsedDocument } from "../blocks/createParsedDocument";
import { ImportError } from "../ImportError";
import { parseMarkup } from "../markup/parseMarkup";
import { parseMetadataXml } from "../markup/parseMetadataXml";
import {
  findDescendant,
  findDescendants,
  getAttribute,
  getText,
  type MarkupElement,
} from "../markup/tree";
import { createPercentReporter, type ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import type { Archive } from "../zip/openArchive";
import { resolveHref } from "../zip/resolveHref";
import { ContentReader } from "./ContentReader";
import { Numbering } from "./Numbering";
import { ParagraphStyles } from "./ParagraphStyles";
import { getValue } from "./properties";

/** A table of contents that starts after this many blocks is not front matter. */
const MAX_FRONT_MATTER_BLOCK_COUNT = 40;
const STREAMED_ELEMENTS = new Set(["p", "tr", "tbl", "AlternateContent"]);
const ENCLOSING_ELEMENTS = new Set(["p", "tr", "AlternateContent"]);

export async function parseDocx(archive: Archive, context: ParseContext): Promise<ParsedDocument> {
  const packageParts = await readRelationships(archive, "");
  const documentPath = packageParts.get("officeDocument") ?? "word/document.xml";
  const documentParts = await readRelationships(archive, documentPath);
  const readPart = async (type: string): Promise<MarkupElement> => {
    const xml = await archive.readMarkup(documentParts.get(type) ?? `word/${type}.xml`);
    return parseMarkup(xml ?? "", { syntax: "xml" }, context);
  };

  const stylesRoot = await readPart("styles");
  const reader = new ContentReader({
    styles: new ParagraphStyles(stylesRoot),
    numbering: new Numbering(await readPart("numbering")),
    notes: new Map([
      ...listNotes(await readPart("footnotes"), "footnote"),
      ...listNotes(await readPart("endnotes"), "endnote"),
    ]),
  });
  await readBody(await archive.readMarkup(documentPath), reader, context);

  const coreXml = await archive.readMarkup(
    packageParts.get("core-properties") ?? "docProps/core.xml",
  );
  const { start = Infinity, end = 0 } = reader.contentsRange ?? {};
  return createParsedDocument({
    blocks: promoteBoldHeadings(reader.writer.blocks, reader.boldBlockIndexes),
    title: getText(findDescendant(parseMetadataXml(coreXml ?? ""), "title") ?? ""),
    languageTag: getValue(findDescendant(findDescendant(stylesRoot, "rPrDefault"), "rPr"), "lang"),
    bodyStartBlockIndex: start <= MAX_FRONT_MATTER_BLOCK_COUNT ? end : 0,
  });
}

/** Returns the paths that the part at `partPath` refers to, by the last segment of their type. */
async function readRelationships(archive: Archive, partPath: string): Promise<Map<string, string>> {
  const xml = await archive.readMarkup(partPath.replace(/[^/]*$/, "_rels/$&.rels"));
  return new Map(
    findDescendants(parseMetadataXml(xml ?? ""), "Relationship").map(({ attributes }) => [
      attributes.Type?.replace(/.*\//, "") ?? "",
      resolveHref(attributes.Target ?? "", partPath),
    ]),
  );
}

function listNotes(root: MarkupElement, name: string): [string, MarkupElement][] {
  return findDescendants(root, name).map((note) => [
    `${name}Reference:${getAttribute(note, "id")}`,
    note,
  ]);
}

/** Reads each paragraph and row as soon as it is parsed, so that no tree of the whole is built. */
async function readBody(
  xml: string | undefined,
  reader: ContentReader,
  context: ParseContext,
): Promise<void> {
  if (xml === undefined) throw new ImportError("damaged", "The main document part is missing.");
  const consumeElement = (element: MarkupElement, ancestors: readonly MarkupElement[]): boolean => {
    const isOutermostBlock =
      STREAMED_ELEMENTS.has(element.name) &&
      !ancestors.some(({ name }) => ENCLOSING_ELEMENTS.has(name));
    if (isOutermostBlock) reader.read(element);
    return isOutermostBlock;
  };
  await parseMarkup(
    xml,
    { syntax: "xml", consumeElement, onFractionParsed: createPercentReporter(context) },
    context,
  );
  reader.finishBlock();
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

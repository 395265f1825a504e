import type { SourceDocument } from "@/domain/document/source";

import { BlockWriter } from "../blocks/BlockWriter";
import { writeHtml } from "../html/writeHtml";
import { ImportError } from "../ImportError";
import { loadDocxParser } from "../lazyModules";
import { parseMarkup } from "../markup/parseMarkup";
import { parseMetadataXml } from "../markup/parseMetadataXml";
import { findDescendants, type MarkupElement } from "../markup/tree";
import type { ParseContext } from "../parseContext";
import { decodeTextFile } from "../text/decodeTextFile";
import { parsePlainText } from "../text/parsePlainText";
import type { Archive } from "../zip/openArchive";
import { decodeWebArchive } from "./decodeWebArchive";

export type AltChunk = Pick<SourceDocument, "blocks" | "missingPartCount">;

const MISSING_CHUNK: AltChunk = { blocks: [], missingPartCount: 1 };

/**
 * Parses the parts that `altChunk` elements insert: HTML, MHT, plain text or another DOCX, which
 * generators embed for Word to convert. Returns them by relationship id.
 */
export async function parseAltChunks(
  archive: Archive,
  parts: readonly { readonly id: string; readonly path: string }[],
  context: ParseContext,
): Promise<Map<string, AltChunk>> {
  const contentTypes = parseMetadataXml(await archive.readMarkup("[Content_Types].xml"));
  const quietContext = { ...context, reportProgress: () => undefined };
  const chunks = new Map<string, AltChunk>();
  for (const { id, path } of parts) {
    try {
      const contentType = findContentType(contentTypes, path);
      chunks.set(id, await parseAltChunk(archive, path, contentType, quietContext));
    } catch (error) {
      // The rest of the document is readable without it.
      if (!(error instanceof ImportError) || error.code !== "unreadable") throw error;
      chunks.set(id, MISSING_CHUNK);
    }
  }
  return chunks;
}

function findContentType(contentTypes: MarkupElement, path: string): string {
  const lowerCasePath = `/${path.toLowerCase()}`;
  const entry =
    findDescendants(contentTypes, "Override").find(
      ({ attributes }) => attributes.PartName?.toLowerCase() === lowerCasePath,
    ) ??
    findDescendants(contentTypes, "Default").find(({ attributes }) =>
      lowerCasePath.endsWith(`.${attributes.Extension?.toLowerCase()}`),
    );
  return entry?.attributes.ContentType ?? "";
}

async function parseAltChunk(
  archive: Archive,
  path: string,
  contentType: string,
  context: ParseContext,
): Promise<AltChunk> {
  const bytes = await archive.readBytes(path);
  if (!bytes) return MISSING_CHUNK;
  if (/wordprocessingml|ms-word/.test(contentType)) {
    return loadDocxParser().parseDocx(await archive.openNestedArchive(bytes), context);
  }
  if (/rfc822|multipart\/related/.test(contentType)) {
    return parseHtml(await decodeWebArchive(bytes, context), context);
  }
  if (/html/.test(contentType)) {
    return parseHtml(await decodeTextFile(bytes, path, context), context);
  }
  if (contentType === "text/plain") {
    return parsePlainText(await decodeTextFile(bytes, path, context), context);
  }
  return MISSING_CHUNK;
}

async function parseHtml(slices: readonly string[], context: ParseContext): Promise<AltChunk> {
  const writer = new BlockWriter();
  await writeHtml(await parseMarkup(slices, { syntax: "html" }, context), writer, context);
  return { blocks: writer.blocks };
}

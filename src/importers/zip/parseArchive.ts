import { ImportError } from "../ImportError";
import { loadDocxParser, loadEpubParser, loadTextFileParser } from "../lazyModules";
import type { ParseContext } from "../parseContext";
import type { ParsedFile } from "../types";
import { openArchive } from "./openArchive";

/** Parses an EPUB, a DOCX or a zipped FB2 or text file, which all have the signature of a ZIP. */
export async function parseArchive(bytes: Uint8Array, context: ParseContext): Promise<ParsedFile> {
  const archive = await openArchive(bytes, context);
  const findPaths = (pattern: RegExp): string[] =>
    archive.paths.filter((path) => pattern.test(path));

  if (findPaths(/(^|\/)META-INF\/container\.xml$|\.opf$/i).length > 0) {
    return { format: "epub", parsed: await loadEpubParser().parseEpub(archive, context) };
  }
  if (findPaths(/^word[/\\]/i).length > 0) {
    return { format: "docx", parsed: await loadDocxParser().parseDocx(archive, context) };
  }
  const [textPath, otherTextPath] = findPaths(
    archive.paths.length === 1 ? /\.(fb2|txt|md)$/i : /\.fb2$/i,
  );
  const textBytes = textPath && !otherTextPath ? await archive.readBytes(textPath) : undefined;
  if (!textPath || !textBytes) {
    throw new ImportError("unsupportedFormat", "The archive is no EPUB, DOCX or single text.");
  }
  return loadTextFileParser().parseTextFile(textBytes, textPath, context);
}

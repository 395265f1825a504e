import { BlockWriter } from "../blocks/BlockWriter";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { BODY_MATTER_ANCHOR } from "../html/HtmlVisitor";
import { StyleSheets } from "../html/StyleSheets";
import { writeHtml } from "../html/writeHtml";
import { ImportError } from "../ImportError";
import { isBinaryText } from "../isBinaryText";
import { parseMarkup } from "../markup/parseMarkup";
import { parseMetadataXml } from "../markup/parseMetadataXml";
import { findDescendant, findDescendants } from "../markup/tree";
import type { ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import type { Archive } from "../zip/openArchive";
import { resolveHref } from "../zip/resolveHref";
import { readNavigation } from "./readNavigation";
import { readPackage, type EpubPackage } from "./readPackage";

const FONT_OBFUSCATION_ALGORITHMS = [
  "http://www.idpf.org/2008/embedding",
  "http://ns.adobe.com/pdf/enc#RC",
];
const RIGHTS_PATH = /(^|\/)(rights\.xml|sinf\.xml|license\.lcpl)$/i;

export async function parseEpub(archive: Archive, context: ParseContext): Promise<ParsedDocument> {
  const epubPackage = await readPackage(archive);
  await checkEncryption(archive, epubPackage);
  const navigation = await readNavigation(archive, epubPackage, context);
  const writer = new BlockWriter();
  const missingPartCount = await writeSpine(
    archive,
    epubPackage,
    navigation.pageLabels,
    writer,
    context,
  );

  // A link to an id that does not exist still leads to the start of its file.
  const findBlockIndex = (href: string): number | undefined =>
    writer.anchorBlockIndexes.get(href) ?? writer.anchorBlockIndexes.get(href.replace(/#.*/, ""));
  const parsed = createParsedDocument({
    blocks: writer.blocks,
    title: epubPackage.title,
    languageTag: epubPackage.languageTag,
    chapters: navigation.contents.flatMap(({ label, level, href }) => {
      const startBlockIndex = findBlockIndex(href);
      return startBlockIndex === undefined ? [] : { title: label, level, startBlockIndex };
    }),
    bodyStartBlockIndex: findBlockIndex(navigation.bodyStartHref ?? BODY_MATTER_ANCHOR),
  });
  return { ...parsed, missingPartCount };
}

/** Throws when the text is encrypted. The same file also lists fonts that are only obfuscated. */
async function checkEncryption(archive: Archive, { rootPath, spine }: EpubPackage): Promise<void> {
  const xml = await archive.readMarkup(`${rootPath}META-INF/encryption.xml`);
  const spinePaths = new Set(spine.map(({ path }) => path));
  for (const resource of findDescendants(parseMetadataXml(xml), "EncryptedData")) {
    const algorithm = findDescendant(resource, "EncryptionMethod")?.attributes.Algorithm ?? "";
    const path = resolveHref(
      findDescendant(resource, "CipherReference")?.attributes.URI ?? "",
      rootPath,
    );
    if (spinePaths.has(path) && !FONT_OBFUSCATION_ALGORITHMS.includes(algorithm)) {
      throw new ImportError("drm", `"${path}" is encrypted with "${algorithm}".`);
    }
  }
}

/** Returns the number of spine items that the archive lacks. */
async function writeSpine(
  archive: Archive,
  { spine }: EpubPackage,
  pageLabels: ReadonlyMap<string, string>,
  writer: BlockWriter,
  context: ParseContext,
): Promise<number> {
  const items = [...new Map(spine.map((item) => [item.path, item])).values()];
  const styleSheets = new StyleSheets(archive.readMarkup, context);
  let missingCount = 0;
  for (const [index, { path, mediaType }] of items.entries()) {
    writer.addAnchor(path);
    const pageLabel = pageLabels.get(path);
    if (pageLabel) writer.addPageStart(pageLabel);

    if (/^image\/(?!svg)/.test(mediaType)) {
      writer.addFigure("");
    } else {
      const html = await readContentDocument(archive, path);
      if (html === undefined) missingCount += 1;
      const root = await parseMarkup(html ?? [], { syntax: "html" }, context);
      const displays = await styleSheets.findDisplays(root, (href) => resolveHref(href, path));
      await writeHtml(root, writer, context, { path, pageLabels, displays });
    }
    context.reportProgress({
      unit: "chapter",
      completedCount: index + 1,
      totalCount: items.length,
    });
  }
  // Editors leave a removed cover or advertisement in the spine, so a few may be missing.
  if (missingCount * 2 > items.length || items.length === 0) {
    throw new ImportError("damaged", `${missingCount} of ${items.length} spine items are missing.`);
  }
  return missingCount;
}

async function readContentDocument(archive: Archive, path: string): Promise<string[] | undefined> {
  const html = await archive.readMarkup(path);
  if (html === undefined || !isBinaryText(html)) return html;
  // Some shops encrypt the text without listing it in encryption.xml.
  const hasRights = archive.paths.some((entryPath) => RIGHTS_PATH.test(entryPath));
  throw new ImportError(hasRights ? "drm" : "damaged", `"${path}" is not text.`);
}

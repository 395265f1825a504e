import { ImportError } from "../ImportError";
import { parseMetadataXml } from "../markup/parseMetadataXml";
import {
  findChildren,
  findDescendant,
  findDescendants,
  getText,
  type MarkupElement,
} from "../markup/tree";
import type { Archive } from "../zip/openArchive";
import { resolveHref } from "../zip/resolveHref";

const CONTAINER_PATH = /(^|\/)META-INF\/container\.xml$/i;
const NCX_MEDIA_TYPE = "application/x-dtbncx+xml";

interface ManifestItem {
  readonly path: string;
  readonly mediaType: string;
}

export interface EpubPackage {
  /** "" unless the book was zipped together with its directory; otherwise it ends with "/". */
  readonly rootPath: string;
  readonly title: string;
  readonly languageTag: string;
  readonly spine: readonly ManifestItem[];
  readonly navPath: string | undefined;
  readonly ncxPath: string | undefined;
  /** Where the EPUB 2 guide says that the text starts. */
  readonly guideStartHref: string | undefined;
}

export async function readPackage(archive: Archive): Promise<EpubPackage> {
  const containerPath = archive.paths.find((path) => CONTAINER_PATH.test(path)) ?? "";
  const rootPath = containerPath.replace(CONTAINER_PATH, "$1");
  const container = parseMetadataXml(await archive.readMarkup(containerPath));
  const declaredPath = findDescendant(container, "rootfile")?.attributes["full-path"];
  const packagePath = declaredPath
    ? resolveHref(declaredPath, rootPath)
    : (archive.paths.find((path) => /\.opf$/i.test(path)) ?? "");
  const xml = await archive.readMarkup(packagePath);
  if (xml === undefined) throw new ImportError("damaged", `"${packagePath}" is missing.`);

  const root = parseMetadataXml(xml);
  const items = findDescendants(findDescendant(root, "manifest"), "item");
  const itemsById = new Map(items.map((item) => [item.attributes.id, item]));
  const spine = findDescendant(root, "spine");
  const getPath = (element: MarkupElement | undefined): string | undefined =>
    element?.attributes.href && resolveHref(element.attributes.href, packagePath);
  const metadata = findDescendant(root, "metadata");

  return {
    rootPath,
    title: getText(findMainTitle(metadata) ?? ""),
    languageTag: getText(findDescendant(metadata, "language") ?? ""),
    spine: findChildren(spine, "itemref").flatMap(({ attributes }) => {
      const item = itemsById.get(attributes.idref);
      const readableItem = isMarkup(item)
        ? item
        : (itemsById.get(item?.attributes.fallback ?? "") ?? item);
      // Some converters list a file once for each of its sections, with a fragment.
      const path = getPath(readableItem)?.replace(/#.*/, "");
      return path ? { path, mediaType: readableItem?.attributes["media-type"] ?? "" } : [];
    }),
    navPath: getPath(
      items.find(({ attributes }) => /(^| )nav( |$)/.test(attributes.properties ?? "")),
    ),
    ncxPath: getPath(
      itemsById.get(spine?.attributes.toc ?? "") ??
        items.find(({ attributes }) => attributes["media-type"] === NCX_MEDIA_TYPE),
    ),
    guideStartHref: getPath(
      findDescendants(root, "reference").find(({ attributes }) =>
        /^(text|start|bodymatter)$/.test(attributes.type ?? ""),
      ),
    ),
  };
}

function isMarkup(item: MarkupElement | undefined): boolean {
  return /html/.test(item?.attributes["media-type"] ?? "");
}

/** EPUB 3 may list a series or a subtitle first, and then marks the main title. */
function findMainTitle(metadata: MarkupElement | undefined): MarkupElement | undefined {
  const titles = findDescendants(metadata, "title");
  const mainTitleHref = findDescendants(metadata, "meta").find(
    (meta) => meta.attributes.property === "title-type" && getText(meta).trim() === "main",
  )?.attributes.refines;
  return (
    titles.find(({ attributes }) => `#${attributes.id}` === mainTitleHref) ??
    titles[0] ??
    findDescendant(metadata, "Title")
  );
}

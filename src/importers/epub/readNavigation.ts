import { cleanPageLabel } from "../html/semantics";
import { parseMarkup } from "../markup/parseMarkup";
import {
  findChild,
  findChildren,
  findDescendant,
  findDescendants,
  getAttribute,
  getText,
  isElement,
  type MarkupElement,
} from "../markup/tree";
import { normalizeText } from "../normalizeText";
import type { ParseContext } from "../parseContext";
import type { Archive } from "../zip/openArchive";
import { resolveHref } from "../zip/resolveHref";
import type { EpubPackage } from "./readPackage";

interface NavigationEntry {
  readonly label: string;
  readonly level: number;
  readonly href: string;
}

interface Navigation {
  readonly contents: readonly NavigationEntry[];
  /** Print page labels by resolved href. */
  readonly pageLabels: ReadonlyMap<string, string>;
  readonly bodyStartHref: string | undefined;
}

/** Reads the EPUB 3 navigation document, and the EPUB 2 NCX for what that lacks. */
export async function readNavigation(
  archive: Archive,
  { navPath = "", ncxPath = "", guideStartHref }: EpubPackage,
  context: ParseContext,
): Promise<Navigation> {
  const navRoot = await parseMarkup(
    (await archive.readMarkup(navPath)) ?? [],
    { syntax: "html" },
    context,
  );
  const findNav = (type: string): MarkupElement | undefined =>
    findDescendants(navRoot, "nav").find((nav) => hasType(nav, type));
  let contents = readNavList(findNav("toc"), navPath, 1);
  let pages = readNavList(findNav("page-list"), navPath, 1);

  if (contents.length <= 1 || pages.length === 0) {
    const ncxRoot = await parseMarkup(
      (await archive.readMarkup(ncxPath)) ?? [],
      { syntax: "xml" },
      context,
    );
    const ncxContents = readNcxEntries(findDescendant(ncxRoot, "navMap"), "navPoint", ncxPath, 1);
    if (contents.length <= 1 && ncxContents.length > contents.length) contents = ncxContents;
    if (pages.length === 0)
      pages = readNcxEntries(findDescendant(ncxRoot, "pageList"), "pageTarget", ncxPath, 1);
  }

  const landmarkHref = findDescendants(findNav("landmarks"), "a").find((link) =>
    hasType(link, "bodymatter"),
  )?.attributes.href;
  return {
    contents,
    pageLabels: new Map(pages.map(({ href, label }) => [href, cleanPageLabel(label)])),
    bodyStartHref: landmarkHref ? resolveHref(landmarkHref, navPath) : guideStartHref,
  };
}

function hasType(element: MarkupElement, type: string): boolean {
  return getAttribute(element, "type")?.split(" ").includes(type) ?? false;
}

function readNavList(
  parent: MarkupElement | undefined,
  basePath: string,
  level: number,
): NavigationEntry[] {
  return findDescendants(parent, "li").flatMap((item) => {
    const sublists = item.children.filter((node) => isElement(node) && /^[ou]l$/.test(node.name));
    const label = { ...item, children: item.children.filter((node) => !sublists.includes(node)) };
    const descendants = readNavList(item, basePath, level + 1);
    const linkHref = findDescendant(label, "a")?.attributes.href;
    // A group without a link starts where its first entry does.
    const href = linkHref ? resolveHref(linkHref, basePath) : descendants[0]?.href;
    return href ? [{ label: normalizeText(getText(label)), level, href }, ...descendants] : [];
  });
}

function readNcxEntries(
  parent: MarkupElement | undefined,
  entryName: string,
  basePath: string,
  level: number,
): NavigationEntry[] {
  return findChildren(parent, entryName).flatMap((entry) => [
    {
      label: normalizeText(getText(findChild(entry, "navLabel") ?? "")),
      level,
      href: resolveHref(findChild(entry, "content")?.attributes.src ?? "", basePath),
    },
    ...readNcxEntries(entry, entryName, basePath, level + 1),
  ]);
}

import { buildZip, type ZipEntries } from "./buildZip";

interface EpubOptions {
  /** The `body` content of each spine item, by its path below the package document. */
  readonly bodies: Record<string, string>;
  readonly metadata?: string;
  /** The `body` content of an EPUB 3 navigation document. */
  readonly nav?: string;
  /** The content of an EPUB 2 `ncx` element. */
  readonly ncx?: string;
  readonly guide?: string;
  /** Further entries, which replace generated ones at the same path. */
  readonly entries?: ZipEntries;
}

export function createEpubEntries(options: EpubOptions): ZipEntries {
  const { bodies, metadata = "<dc:title>River Notes</dc:title>", nav, ncx, guide = "" } = options;
  const paths = Object.keys(bodies);
  const items = [
    ...paths.map(
      (path, index) =>
        `<item id="i${index}" href="${encodeURI(path)}" media-type="application/xhtml+xml"/>`,
    ),
    nav
      ? `<item id="nav" href="nav.xhtml" properties="nav" media-type="application/xhtml+xml"/>`
      : "",
    ncx ? `<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>` : "",
  ];
  return {
    mimetype: "application/epub+zip",
    "META-INF/container.xml": `<container><rootfiles><rootfile full-path="OPS/book.opf"/></rootfiles></container>`,
    "OPS/book.opf": `<?xml version="1.0"?><package xmlns:dc="http://purl.org/dc/elements/1.1/">
      <metadata>${metadata}</metadata><manifest>${items.join("")}</manifest>
      <spine>${paths.map((_, index) => `<itemref idref="i${index}"/>`).join("")}</spine>
      <guide>${guide}</guide></package>`,
    ...(nav && { "OPS/nav.xhtml": createXhtml(nav) }),
    ...(ncx && { "OPS/toc.ncx": `<?xml version="1.0"?><ncx>${ncx}</ncx>` }),
    ...Object.fromEntries(paths.map((path) => [`OPS/${path}`, createXhtml(bodies[path]!)])),
    ...options.entries,
  };
}

export function buildEpub(options: EpubOptions): Promise<Uint8Array> {
  return buildZip(createEpubEntries(options));
}

function createXhtml(body: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml"><head><title/></head><body>${body}</body></html>`;
}

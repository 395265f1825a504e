import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import type { ParseContext } from "../../parseContext";
import { cleanGlyphText } from "../page/cleanGlyphText";
import type { OutlineEntry } from "../types";

const MAX_OUTLINE_LEVEL = 3;

type OutlineNode = Pick<
  Awaited<ReturnType<PDFDocumentProxy["getOutline"]>>[number],
  "title" | "dest" | "items"
>;

/** Position of the y coordinate in each kind of explicit destination that has one. */
const Y_INDEX_BY_FIT: Readonly<Record<string, number>> = { XYZ: 3, FitH: 2, FitBH: 2, FitR: 5 };

async function resolveDestination(
  pdf: PDFDocumentProxy,
  { dest }: OutlineNode,
): Promise<Pick<OutlineEntry, "pageIndex" | "y"> | null> {
  const destination = typeof dest === "string" ? await pdf.getDestination(dest) : dest;
  if (!destination) return null;
  const [page, fit] = destination;
  // Every page has been loaded by now, so a reference that is not cached names no page.
  const pageNumber = Number.isInteger(page) ? page + 1 : pdf.cachedPageNumber(page);
  if (pageNumber === null) return null;
  const y: unknown = destination[Y_INDEX_BY_FIT[fit?.name] ?? -1];
  return { pageIndex: pageNumber - 1, y: typeof y === "number" ? y : null };
}

/** Returns the bookmarks that lead to a page, depth first. */
export async function readOutline(
  pdf: PDFDocumentProxy,
  context: ParseContext,
): Promise<OutlineEntry[]> {
  const entries: OutlineEntry[] = [];

  async function addNodes(nodes: readonly OutlineNode[], level: number): Promise<void> {
    for (const node of nodes) {
      // A broken bookmark is no reason to refuse the text.
      const target = await resolveDestination(pdf, node).catch(() => null);
      const title = cleanGlyphText(node.title.replace(/\s+/g, " ")).trim().normalize("NFC");
      if (target && title !== "") entries.push({ title, level, ...target });
      await context.yieldPoint();
      if (level < MAX_OUTLINE_LEVEL) await addNodes(node.items, level + 1);
    }
  }

  const roots: readonly OutlineNode[] = (await pdf.getOutline()) ?? [];
  // A single root is the document's title, and its children are the chapters.
  const [onlyRoot] = roots.length === 1 ? roots : [];
  await addNodes(onlyRoot?.items ?? roots, 1);
  return entries;
}

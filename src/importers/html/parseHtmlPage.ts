import { BlockWriter } from "../blocks/BlockWriter";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { parseMarkup } from "../markup/parseMarkup";
import { findDescendant, findDescendants, getText } from "../markup/tree";
import { createPercentReporter, type ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import { writeHtml } from "./writeHtml";

/** Parses a saved web page. Where it marks its main content, the menus around it are left out. */
export async function parseHtmlPage(
  slices: readonly string[],
  context: ParseContext,
): Promise<ParsedDocument> {
  const onFractionParsed = createPercentReporter(context);
  const root = await parseMarkup(slices, { syntax: "html", onFractionParsed }, context);
  const articles = findDescendants(root, "article");
  const content = findDescendant(root, "main") ?? (articles.length === 1 ? articles[0] : undefined);
  const writer = new BlockWriter();
  await writeHtml(content ?? root, writer, context);
  return createParsedDocument({
    blocks: writer.blocks,
    title: getText(findDescendant(findDescendant(root, "head"), "title") ?? ""),
    languageTag: findDescendant(root, "html")?.attributes.lang,
  });
}

import type { BlockWriter } from "../blocks/BlockWriter";
import { isElement, type MarkupElement } from "../markup/tree";
import { walkTree } from "../markup/walkTree";
import type { ParseContext } from "../parseContext";
import { HtmlVisitor, type HtmlOptions } from "./HtmlVisitor";

/** Appends the blocks of one HTML document, or of a part of one, to `writer`. */
export async function writeHtml(
  root: MarkupElement,
  writer: BlockWriter,
  context: ParseContext,
  options: HtmlOptions = {},
): Promise<void> {
  // HTML parsing leaves the end of a DOCTYPE with entity declarations as text before `html`.
  const start = root.children.findIndex((node) => isElement(node) && node.name === "html");
  const content = { ...root, children: root.children.slice(Math.max(0, start)) };
  await walkTree(content, new HtmlVisitor(writer, options), context);
  writer.breakBlock();
  writer.writeDeferredBlocks();
}

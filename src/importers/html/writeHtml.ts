import type { BlockWriter } from "../blocks/BlockWriter";
import type { MarkupElement } from "../markup/tree";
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
  await walkTree(root, new HtmlVisitor(writer, options), context);
  writer.breakBlock();
  writer.writeDeferredBlocks();
}

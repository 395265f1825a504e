import { ImportError } from "../ImportError";
import { parseMarkup } from "../markup/parseMarkup";
import type { MarkupElement } from "../markup/tree";
import { createPercentReporter, type ParseContext } from "../parseContext";
import type { ContentReader } from "./ContentReader";
import { removeUnreadMarkup } from "./removeUnreadMarkup";

const STREAMED_ELEMENTS = new Set(["p", "tr", "tbl", "altChunk", "AlternateContent"]);
/** These are read only when they are complete. */
const ENCLOSING_ELEMENTS = new Set(["p", "AlternateContent"]);
/** A cell with more blocks frames running text, and reading it in one step would block the app. */
const MAX_CELL_BLOCK_COUNT = 200;

/** Reads each paragraph and row as soon as it is parsed, so that no tree of the whole is built. */
export async function readBody(
  slices: readonly string[] | undefined,
  reader: ContentReader,
  context: ParseContext,
): Promise<void> {
  if (!slices) throw new ImportError("damaged", "The main document part is missing.");

  function consumeElement(element: MarkupElement, ancestors: readonly MarkupElement[]): boolean {
    if (!STREAMED_ELEMENTS.has(element.name)) return false;
    if (ancestors.some(({ name }) => ENCLOSING_ELEMENTS.has(name))) return false;
    const openRow = ancestors.find(({ name }) => name === "tr");
    if (openRow && (ancestors.at(-1)?.children.length ?? 0) <= MAX_CELL_BLOCK_COUNT) return false;
    reader.read(openRow ?? element);
    if (openRow) removeClosedChildren(ancestors.slice(ancestors.indexOf(openRow)));
    return true;
  }

  const reducedSlices: string[] = [];
  for (const slice of slices) {
    reducedSlices.push(removeUnreadMarkup(slice));
    await context.yieldPoint();
  }
  const onFractionParsed = createPercentReporter(context);
  await parseMarkup(reducedSlices, { syntax: "xml", consumeElement, onFractionParsed }, context);
  reader.finishBlock();
}

/** The last child of each element is the next one of `openElements`, or the one being consumed. */
function removeClosedChildren(openElements: readonly MarkupElement[]): void {
  for (const { children } of openElements) children.splice(0, children.length - 1);
}

import { Parser, type Handler, type ParserOptions } from "htmlparser2";

import { checkLimit } from "../limits";
import type { ParseContext } from "../parseContext";
import { decodeEntities } from "./decodeEntities";
import type { MarkupElement } from "./tree";

const CHUNK_LENGTH = 16 * 1024;
const UNFINISHED_ENTITY = /&[#a-z\d]{0,31}$/i;

const PARSER_OPTIONS: Record<Syntax, ParserOptions> = {
  // HTML mode knows the named entities, and these options add the XML syntax that XHTML uses.
  html: { recognizeSelfClosing: true, recognizeCDATA: true },
  xml: { xmlMode: true },
};

/** Old books leave these open by the thousand, and they mean nothing for the text. */
const PRESENTATIONAL_TAGS = new Set(["font", "b", "i", "u", "big", "small", "basefont"]);

type Syntax = "html" | "xml";

interface MarkupOptions {
  readonly syntax: Syntax;
  readonly onFractionParsed?: (fraction: number) => void;
  /** Called when an element closes. Returning true removes it from the tree, to save memory. */
  readonly consumeElement?: (
    element: MarkupElement,
    ancestors: readonly MarkupElement[],
  ) => boolean;
}

/** Parses the text that `slices` form, yielding often. Returns a nameless root around its elements. */
export async function parseMarkup(
  slices: readonly string[],
  options: MarkupOptions,
  context: ParseContext,
): Promise<MarkupElement> {
  const root: MarkupElement = { name: "", attributes: {}, children: [] };
  const parser = new Parser(createTreeHandler(root, options), PARSER_OPTIONS[options.syntax]);
  const totalLength = slices.reduce((length, slice) => length + slice.length, 0);
  let parsedLength = 0;
  let unfinishedEntity = "";
  for (const chunk of splitChunks(slices)) {
    // Typography tools also put no-break spaces between attributes, where they are no separator.
    const text = unfinishedEntity + chunk.replace(/\xa0/g, " ");
    // `decodeEntities` needs each entity in one piece.
    unfinishedEntity = UNFINISHED_ENTITY.exec(text.slice(-32))?.[0] ?? "";
    parser.write(text.slice(0, text.length - unfinishedEntity.length));
    parsedLength += chunk.length;
    options.onFractionParsed?.(parsedLength / totalLength);
    await context.yieldPoint();
  }
  parser.end(unfinishedEntity);
  return root;
}

function* splitChunks(slices: readonly string[]): Generator<string> {
  for (const slice of slices) {
    for (let start = 0; start < slice.length; start += CHUNK_LENGTH) {
      yield slice.slice(start, start + CHUNK_LENGTH);
    }
  }
}

function createTreeHandler(root: MarkupElement, options: MarkupOptions): Partial<Handler> {
  const ancestors: MarkupElement[] = [];
  /** For each open tag, `nodeCount` when it opened, or null if it has no element of its own. */
  const openTags: (number | null)[] = [];
  let current = root;
  let nodeCount = 0;

  return {
    onopentag(qualifiedName, attributes) {
      const name = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
      const element: MarkupElement = { name, attributes, children: [] };
      const isLeaf = options.syntax === "html" && isHtmlLeaf(element, current);
      openTags.push(isLeaf ? null : nodeCount);
      nodeCount += 1;
      checkLimit("itemCount", nodeCount);
      checkLimit("nestingDepth", ancestors.length + 1);
      current.children.push(element);
      if (isLeaf) return;
      ancestors.push(current);
      current = element;
    },
    ontext(text) {
      nodeCount += 1;
      checkLimit("itemCount", nodeCount);
      // XML defines five named entities, but books use those of HTML in it too.
      current.children.push(options.syntax === "xml" ? decodeEntities(text) : text);
    },
    onclosetag() {
      const nodeCountAtOpen = openTags.pop();
      if (typeof nodeCountAtOpen !== "number") return;
      const isConsumed = options.consumeElement?.(current, ancestors);
      current = ancestors.pop() ?? root;
      if (!isConsumed) return;
      current.children.pop();
      nodeCount = nodeCountAtOpen;
    },
  };
}

/** Tags that are often unclosed become empty elements before their content, and add no depth. */
function isHtmlLeaf({ name, attributes }: MarkupElement, parent: MarkupElement): boolean {
  return (
    (PRESENTATIONAL_TAGS.has(name) && attributes.class === undefined) ||
    name === "pagebreak" ||
    (name === "p" && parent.name === "p")
  );
}

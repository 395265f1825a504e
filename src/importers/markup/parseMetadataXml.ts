import { XMLParser } from "fast-xml-parser";

import type { MarkupElement, MarkupNode } from "./tree";

const TEXT_KEY = "#text";
const ATTRIBUTES_KEY = ":@";

/** With `preserveOrder`, a node has one key for its name or its text, and one for its attributes. */
type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  trimValues: false,
  parseTagValue: false,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  htmlEntities: true,
});

/** Parses a small XML file, such as a package document, in one step. See `parseMarkup` for text. */
export function parseMetadataXml(xml: string): MarkupElement {
  const nodes: OrderedNode[] = parser.parse(xml);
  return { name: "", attributes: {}, children: nodes.map(convertNode) };
}

function convertNode(node: OrderedNode): MarkupNode {
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? TEXT_KEY;
  if (name === TEXT_KEY) return String(node[TEXT_KEY] ?? "");
  return {
    name,
    attributes: (node[ATTRIBUTES_KEY] ?? {}) as Record<string, string>,
    children: (node[name] as OrderedNode[]).map(convertNode),
  };
}

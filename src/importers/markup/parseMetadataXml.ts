import { XMLParser } from "fast-xml-parser";

import { checkLimit } from "../limits";
import { decodeEntities } from "./decodeEntities";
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
  // The library knows few named entities, and limits how many a file may have.
  processEntities: false,
});

/** Parses a small XML file, such as a package document, in one step. See `parseMarkup` for text. */
export function parseMetadataXml(slices: readonly string[] = []): MarkupElement {
  const xml = slices.join("");
  checkLimit("metadataLength", xml.length);
  const nodes: OrderedNode[] = parser.parse(xml);
  return { name: "", attributes: {}, children: nodes.map(convertNode) };
}

function convertNode(node: OrderedNode): MarkupNode {
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? TEXT_KEY;
  if (name === TEXT_KEY) return decodeEntities(String(node[TEXT_KEY] ?? ""));
  const attributes = Object.entries(node[ATTRIBUTES_KEY] ?? {});
  return {
    name,
    attributes: Object.fromEntries(
      attributes.map(([key, value]) => [key, decodeEntities(String(value))]),
    ),
    children: (node[name] as OrderedNode[]).map(convertNode),
  };
}

export interface MarkupElement {
  /** Without a namespace prefix. */
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  readonly children: MarkupNode[];
}

export type MarkupNode = MarkupElement | string;

/** Elements of HTML and FictionBook whose text ends a word. */
const LINE_ELEMENTS = new Set(["p", "div", "li", "td", "th", "v", "subtitle", "text-author"]);

export function isElement(node: MarkupNode | undefined): node is MarkupElement {
  return typeof node === "object";
}

/** Finds an attribute by its local name, whatever prefix the file binds its namespace to. */
export function getAttribute(
  element: MarkupElement | undefined,
  localName: string,
): string | undefined {
  if (!element) return undefined;
  const suffix = `:${localName}`;
  for (const name in element.attributes) {
    if (name === localName || name.endsWith(suffix)) return element.attributes[name];
  }
  return undefined;
}

export function findChild(
  parent: MarkupElement | undefined,
  name: string,
): MarkupElement | undefined {
  return parent?.children.find((node): node is MarkupElement => isNamed(node, name));
}

export function findChildren(parent: MarkupElement | undefined, name: string): MarkupElement[] {
  return parent?.children.filter((node): node is MarkupElement => isNamed(node, name)) ?? [];
}

export function findDescendant(
  parent: MarkupElement | undefined,
  name: string,
): MarkupElement | undefined {
  for (const node of parent?.children ?? []) {
    if (!isElement(node)) continue;
    const match = node.name === name ? node : findDescendant(node, name);
    if (match) return match;
  }
  return undefined;
}

/** Returns the outermost descendants called `name`, in document order. */
export function findDescendants(parent: MarkupElement | undefined, name: string): MarkupElement[] {
  const children = parent?.children.filter(isElement) ?? [];
  return children.flatMap((child) => (child.name === name ? child : findDescendants(child, name)));
}

/** Returns the text below `node` without ruby annotations. It stops soon after `maxLength`. */
export function getText(node: MarkupNode, maxLength = Infinity): string {
  if (!isElement(node)) return node;
  if (node.name === "rt" || node.name === "rp") return "";
  if (node.name === "br") return " ";
  let text = "";
  for (const child of node.children) {
    text += getText(child, maxLength - text.length);
    if (text.length > maxLength) break;
  }
  return LINE_ELEMENTS.has(node.name) ? `${text} ` : text;
}

function isNamed(node: MarkupNode, name: string): boolean {
  return isElement(node) && node.name === name;
}

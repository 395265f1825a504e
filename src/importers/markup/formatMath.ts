import { findChild, getAttribute, isElement, type MarkupElement, type MarkupNode } from "./tree";

/** Alternative encodings in MathML, and the property elements of Office Math. */
const IGNORED_ELEMENT = /^annotation|Pr$|^del$/;

/** Writes a MathML or Office Math formula on one line, such as "(a+b)/2" or "x^2". */
export function formatMath(node: MarkupNode): string {
  if (!isElement(node)) return node.trim() === "" ? "" : node;
  const operands = node.children
    .filter((child) => !isElement(child) || !IGNORED_ELEMENT.test(child.name))
    .filter((child) => isElement(child) || child.trim() !== "")
    .map(formatMath);
  const [first = "", second = "", third = ""] = operands;
  switch (node.name) {
    case "mfrac":
    case "f":
      return `${groupOperand(first)}/${groupOperand(second)}`;
    case "msup":
    case "sSup":
      return first + formatScript("^", second);
    case "msub":
    case "sSub":
      return first + formatScript("_", second);
    case "msubsup":
    case "munderover":
    case "sSubSup":
      return first + formatScript("_", second) + formatScript("^", third);
    case "msqrt":
      return `√${groupOperand(operands.join(""))}`;
    case "mroot":
      return `${second}√${groupOperand(first)}`;
    case "rad":
      return `${first}√${groupOperand(second)}`;
    case "nary":
      return `${getProperty(node, "chr") ?? "∫"}${formatScript("_", first)}${formatScript("^", second)} ${third}`;
    case "mfenced":
    case "d":
      return `${getProperty(node, "begChr") ?? "("}${operands.join(", ")}${getProperty(node, "endChr") ?? ")"}`;
    case "mtable":
    case "mtr":
    case "m":
    case "mr":
    case "eqArr":
    case "func":
      return operands.join(" ");
    default:
      return operands.join("");
  }
}

function getProperty(element: MarkupElement, name: string): string | undefined {
  return getAttribute(findChild(findChild(element, `${element.name}Pr`), name), "val");
}

function formatScript(operator: string, script: string): string {
  return script === "" ? "" : operator + groupOperand(script);
}

function groupOperand(operand: string): string {
  return /^(.|[\d.]+|\([^()]*\))$/.test(operand) ? operand : `(${operand})`;
}

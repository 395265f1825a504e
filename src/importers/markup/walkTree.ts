import type { ParseContext } from "../parseContext";
import { isElement, type MarkupElement, type MarkupNode } from "./tree";

const NODES_PER_BATCH = 64;
/** A text node counts as one further node for each this many characters. */
const CHARACTERS_PER_NODE = 256;

/** How to go on from an element: the nodes to visit below it, and what to do after them. */
export interface Visit {
  readonly children: readonly MarkupNode[];
  readonly onExit?: () => void;
}

export const SKIP: Visit = { children: [] };

export interface TreeVisitor {
  visitText(text: string): void;
  visitElement(element: MarkupElement): Visit;
}

/** Walks the tree in document order. It keeps its own stack so that it can yield at any depth. */
export async function walkTree(
  root: MarkupElement,
  visitor: TreeVisitor,
  context: ParseContext,
): Promise<void> {
  const stack = [{ visit: visitor.visitElement(root), nextIndex: 0 }];
  let batchSize = 0;

  function visitNextNode(): void {
    batchSize += 1;
    const frame = stack[stack.length - 1];
    if (!frame) return;
    const node = frame.visit.children[frame.nextIndex];
    frame.nextIndex += 1;
    if (node === undefined) {
      stack.pop();
      frame.visit.onExit?.();
    } else if (isElement(node)) {
      stack.push({ visit: visitor.visitElement(node), nextIndex: 0 });
    } else {
      visitor.visitText(node);
      batchSize += node.length / CHARACTERS_PER_NODE;
    }
  }

  while (stack.length > 0) {
    batchSize = 0;
    while (batchSize < NODES_PER_BATCH) visitNextNode();
    await context.yieldPoint();
  }
}

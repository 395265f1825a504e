import type { ParseContext } from "../parseContext";
import { isElement, type MarkupElement, type MarkupNode } from "./tree";

const NODES_PER_BATCH = 64;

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

  function step(): void {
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
    }
  }

  while (stack.length > 0) {
    for (let count = 0; count < NODES_PER_BATCH; count += 1) step();
    await context.yieldPoint();
  }
}

import type { Page } from "@playwright/test";

export interface Commit {
  timeMs: number;
  /** The index of the Spot word or the Line pointer after the commit. */
  wordIndex: number | null;
  /** Components that rendered by their own state, and not because their parent did. */
  sourceCount: number;
  /** Host elements in the subtrees of those components. */
  elementCount: number;
}

declare global {
  var commitLog: Commit[];
}

/** Logs every React commit of the pages that `page` loads afterwards, also in a production build. */
export async function installRenderLog(page: Page) {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;

    function listChildren(fiber) {
      const children = [];
      for (let child = fiber.child; child; child = child.sibling) children.push(child);
      return children;
    }
    function findSources(fiber) {
      const isComponent = typeof fiber.type === "function" || typeof fiber.type === "object";
      if (fiber.type && isComponent && fiber.flags & PERFORMED_WORK_FLAG) return [fiber];
      return fiber.child === fiber.alternate?.child ? [] : listChildren(fiber).flatMap(findSources);
    }
    function countElements(fibers) {
      return fibers.reduce(
        (count, fiber) =>
          count + Number(typeof fiber.type === "string") + countElements(listChildren(fiber)),
        0,
      );
    }

    globalThis.commitLog = [];
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot(_rendererId, root) {
        const marker = document.querySelector(
          "[data-testid^=spot-word-], [data-testid^=line-pointer-]",
        );
        const sources = findSources(root.current);
        commitLog.push({
          timeMs: performance.now(),
          wordIndex: marker && Number(marker.getAttribute("data-testid")!.split("-").at(-1)),
          sourceCount: sources.length,
          elementCount: countElements(sources),
        });
      },
    };
  });
}

/** Returns the commits that changed the word since `clearRenderLog`. */
export async function listWordCommits(page: Page) {
  const commits = await page.evaluate(() => commitLog);
  return commits.filter(
    ({ wordIndex }, offset) => offset > 0 && wordIndex !== commits[offset - 1]!.wordIndex,
  );
}

export async function clearRenderLog(page: Page) {
  await page.evaluate(() => commitLog.splice(0, commitLog.length - 1));
}

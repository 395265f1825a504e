import { createYieldPoint } from "@/domain/createYieldPoint";

import type { ImportOptions, ImportProgress } from "./types";

const ITEMS_PER_BATCH = 16;

/** Shared by all steps of one import, so that they count towards the same time between yields. */
export interface ParseContext {
  readonly yieldPoint: () => Promise<void>;
  readonly reportProgress: (progress: ImportProgress) => void;
}

export function createParseContext(options: Omit<ImportOptions, "loadCMap">): ParseContext {
  return {
    yieldPoint: createYieldPoint(options.signal),
    reportProgress: (progress) => options.onProgress?.(progress),
  };
}

/** Returns a function that reports a fraction from 0 to 1, once for each whole percent gained. */
export function createPercentReporter(context: ParseContext): (fraction: number) => void {
  let reportedPercent = -1;
  return (fraction) => {
    const percent = Math.min(100, Math.floor(fraction * 100));
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    context.reportProgress({ unit: "percent", completedCount: percent, totalCount: 100 });
  };
}

/** Visits `items` in batches, because an `await` for each item is slow on Hermes. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  context: ParseContext,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_BATCH) {
    items
      .slice(start, start + ITEMS_PER_BATCH)
      .forEach((item, offset) => visitItem(item, start + offset));
    await context.yieldPoint();
  }
}

import { LOCUS_IDS } from "./loci";
import { normalizeAnswer } from "./normalizeAnswer";
import { splitPassage } from "./passage";
import { PEG_IDS } from "./pegwords";
import type { TechniqueId } from "./techniques";

export const MAX_ITEM_LENGTH = 40;
/** Longer text is refused before it is split, so that a pasted book does not block the screen. */
const MAX_TEXT_LENGTH = 10_000;
const LIST_MARKER_PATTERN = /^(?:[-–•*]|\d+[.)])\s+/;

export interface MaterialRules {
  readonly kind: "list" | "passage";
  /** Counts are of items for a list and of words for a passage. */
  readonly minCount: number;
  readonly maxCount: number;
}

export const MATERIAL_RULES: Readonly<Record<TechniqueId, MaterialRules>> = {
  loci: { kind: "list", minCount: 2, maxCount: LOCUS_IDS.length },
  acronym: { kind: "list", minCount: 2, maxCount: 12 },
  chunking: { kind: "list", minCount: 4, maxCount: 20 },
  story: { kind: "list", minCount: 2, maxCount: 12 },
  pegwords: { kind: "list", minCount: 2, maxCount: PEG_IDS.length },
  fading: { kind: "passage", minCount: 4, maxCount: 80 },
};

export type MaterialError =
  | { readonly code: "empty" | "tooLong" }
  | { readonly code: "tooFew" | "tooMany"; readonly count: number }
  | { readonly code: "itemTooLong"; readonly itemIndex: number };

/** Splits `text` into lines, or a single line at commas and semicolons, and drops list markers. */
export function splitList(text: string): string[] {
  const lines = text.trim().split("\n");
  const entries = lines.length > 1 ? lines : text.split(/[,;、，]/);
  return entries
    .map((entry) => entry.trim().replace(LIST_MARKER_PATTERN, ""))
    .filter((item) => normalizeAnswer(item) !== "");
}

export function validateMaterial(text: string, rules: MaterialRules): MaterialError | null {
  if (text.length > MAX_TEXT_LENGTH) return { code: "tooLong" };
  const units =
    rules.kind === "list" ? splitList(text) : splitPassage(text).map((word) => word.text);
  const count = units.length;
  if (count === 0) return { code: "empty" };
  if (count > rules.maxCount) return { code: "tooMany", count };

  const itemIndex = units.findIndex((unit) => unit.length > MAX_ITEM_LENGTH);
  if (itemIndex !== -1) return { code: "itemTooLong", itemIndex };
  return count < rules.minCount ? { code: "tooFew", count } : null;
}

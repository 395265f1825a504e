import { forEachInBatches, type ParseContext } from "../parseContext";

/** A longer style sheet is ignored, because splitting it would block the app. */
const MAX_STYLE_SHEET_LENGTH = 512 * 1024;
const COMMENT = /\/\*[^]*?(?:\*\/|$)/g;
const DISPLAY_DECLARATION = /(?:^|[;\s])display\s*:\s*([\w-]+)/i;
/** Tags, classes and ids, joined by the descendant combinator. */
const SUPPORTED_SELECTOR = /^[\w\s.#-]+$/;
const SCREEN_MEDIA_RULE = /^@media\s+(all|screen)$/i;
const PSEUDO_ELEMENT = /::|:(before|after|first-l)/;
/** Attribute selectors, pseudo-classes, siblings and the child combinator. */
const UNSUPPORTED_CONDITION = /\[[^\]]*\]|:[\w-]+(\([^)]*\))?|[^\s>]+\s*[+~]|>/g;

/** A tag, classes and an id that one element must all have, as in `p.note`: ["p", ".note"]. */
export type CompoundSelector = readonly string[];

export interface DisplayRule {
  /** The selectors of the element's ancestors, outermost first, and then its own. */
  readonly selector: readonly CompoundSelector[];
  /** False when conditions were left out of `selector`, which then matches too many elements. */
  readonly isExact: boolean;
  readonly display: string;
}

/** Returns the rules that set `display`. Those in a conditional at-rule are never exact. */
export async function parseStyleSheet(css: string, context: ParseContext): Promise<DisplayRule[]> {
  if (css.length > MAX_STYLE_SHEET_LENGTH) return [];
  const rules: DisplayRule[] = [];
  /** The text before the brace of each open block: at-rules, and last a list of selectors. */
  const preludes: string[] = [];
  await forEachInBatches(css.replace(COMMENT, "").split("}"), context, (text) => {
    const pieces = text.split("{");
    const display = DISPLAY_DECLARATION.exec(pieces.pop() ?? "")?.[1]?.toLowerCase();
    // Statements such as `@charset "utf-8";` may precede a prelude.
    for (const piece of pieces) preludes.push(piece.slice(piece.lastIndexOf(";") + 1).trim());
    const selectorList = preludes.pop() ?? "";
    if (!display) return;
    const isUnconditional = preludes.every((prelude) => SCREEN_MEDIA_RULE.test(prelude));
    for (const selector of selectorList.split(",")) {
      if (PSEUDO_ELEMENT.test(selector)) continue;
      const isExact = isUnconditional && SUPPORTED_SELECTOR.test(selector);
      rules.push({ selector: parseSelector(selector), isExact, display });
    }
  });
  return rules.filter(({ selector }) => selector.length > 0);
}

function parseSelector(selector: string): CompoundSelector[] {
  const compounds = selector
    .replace(UNSUPPORTED_CONDITION, (condition) => (/^[[:]/.test(condition) ? "*" : " "))
    .match(/\S+/g);
  return (compounds ?? []).map((compound) => compound.match(/[.#]?[\w-]+/g) ?? []);
}

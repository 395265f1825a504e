import { getText, isElement, type MarkupElement } from "../markup/tree";
import { walkTree, type Visit } from "../markup/walkTree";
import type { ParseContext } from "../parseContext";
import type { CompoundSelector, DisplayRule } from "./parseStyleSheet";
import { getRoles, isBlockElement, isNote } from "./semantics";

/** Longer hidden text is content, such as the text layer of a scanned page. */
const MAX_HIDDEN_TEXT_LENGTH = 500;
/** A floated drop capital is a block too, but belongs to the word after it. */
const DROP_CAPITAL = /^\s*["“‘«„¿¡]?\p{L}['’]?\s*$/u;
const BLOCK_DISPLAY = /^(block|list-item|table.*|flex|grid)$/;

export type Display = "none" | "block";

/** Finds the elements that `rules` hide, and the inline elements that they set as blocks. */
export async function findDisplays(
  root: MarkupElement,
  rules: readonly DisplayRule[],
  context: ParseContext,
): Promise<Map<MarkupElement, Display>> {
  const displays = new Map<MarkupElement, Display>();
  if (rules.length === 0) return displays;
  const rulesByName = groupBySubjectName(removeOverriddenRules(rules));
  /** The names of each open element, outermost first. */
  const path: string[][] = [];
  let hasScript = false;

  function visitElement(element: MarkupElement): Visit {
    const names = listNames(element);
    path.push(names);
    hasScript ||= element.name === "script";
    const matchingRules = ["", ...names]
      .flatMap((name) => rulesByName.get(name) ?? [])
      .filter(({ selector }) => matchesPath(selector, path));
    const display = matchingRules.length > 0 ? chooseDisplay(element, matchingRules) : undefined;
    if (display) displays.set(element, display);
    return { children: element.children.filter(isElement), onExit: () => path.pop() };
  }

  await walkTree(root, { visitElement, visitText: () => undefined }, context);
  // A script may reveal what is hidden, such as the answers of a quiz.
  return hasScript ? new Map([...displays].filter(([, display]) => display !== "none")) : displays;
}

/** Of the exact rules with one selector, the last applies. */
function removeOverriddenRules(rules: readonly DisplayRule[]): DisplayRule[] {
  const exactRules = rules.filter(({ isExact }) => isExact);
  const rulesBySelector = new Map(exactRules.map((rule) => [rule.selector.join(" "), rule]));
  return [...rulesBySelector.values(), ...rules.filter(({ isExact }) => !isExact)];
}

function groupBySubjectName(rules: readonly DisplayRule[]): Map<string, DisplayRule[]> {
  const rulesByName = new Map<string, DisplayRule[]>();
  for (const rule of rules) {
    const name = rule.selector.at(-1)?.at(-1) ?? "";
    const group = rulesByName.get(name);
    if (group) group.push(rule);
    else rulesByName.set(name, [rule]);
  }
  return rulesByName;
}

/** Returns the simple selectors that match `element`, such as "p", "#intro" and ".note". */
function listNames({ name, attributes }: MarkupElement): string[] {
  const classNames = attributes.class?.match(/\S+/g) ?? [];
  return [name, `#${attributes.id ?? ""}`, ...classNames.map((className) => `.${className}`)];
}

function matchesPath(selector: readonly CompoundSelector[], path: readonly string[][]): boolean {
  let selectorIndex = selector.length - 1;
  for (let depth = path.length - 1; depth >= 0 && selectorIndex >= 0; depth -= 1) {
    if (selector[selectorIndex]?.every((name) => path[depth]?.includes(name))) selectorIndex -= 1;
    else if (depth === path.length - 1) return false;
  }
  return selectorIndex < 0;
}

/** Specificity is not computed: where rules may disagree, the element keeps its default. */
function chooseDisplay(element: MarkupElement, rules: readonly DisplayRule[]): Display | undefined {
  // A hidden line break stands between blocks, whose rule may be one that is not exact.
  if (element.name === "br" || /display/i.test(element.attributes.style ?? "")) return undefined;
  // A rule for a bare tag, such as `div`, loses to any other.
  const specificRules = rules.filter(({ selector }) => !/^\w+$/.test(selector.join(" ")));
  const candidates = specificRules.some(({ isExact }) => isExact) ? specificRules : rules;
  if (!candidates.some(({ isExact }) => isExact)) return undefined;
  if (candidates.every(({ display }) => display === "none")) {
    return isContent(element) ? undefined : "none";
  }
  if (isBlockElement(element) || !candidates.every(({ display }) => BLOCK_DISPLAY.test(display))) {
    return undefined;
  }
  return DROP_CAPITAL.test(getText(element, 8)) ? undefined : "block";
}

function isContent(element: MarkupElement): boolean {
  return (
    getText(element, MAX_HIDDEN_TEXT_LENGTH).length > MAX_HIDDEN_TEXT_LENGTH || hasNote(element)
  );
}

/** Reading systems show a hidden note as a pop-up. */
function hasNote(element: MarkupElement): boolean {
  return isNote(getRoles(element)) || element.children.filter(isElement).some(hasNote);
}

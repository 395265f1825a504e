import { formatNumber } from "../blocks/formatNumber";
import {
  findChild,
  findChildren,
  findDescendant,
  getAttribute,
  type MarkupElement,
} from "../markup/tree";
import { getValue } from "./properties";

interface List {
  readonly levels: readonly (MarkupElement | undefined)[];
  /** The last number of each level. Lists with the same abstract definition share them. */
  readonly counters: (number | undefined)[];
  /** Numbers that levels restart from when this list first uses them. */
  readonly startOverrides: Map<number, number>;
}

const LEVEL_COUNT = 9;

/** Computes the numbers of lists and headings, which a DOCX file does not store as text. */
export class Numbering {
  private readonly listsById = new Map<string | undefined, List>();

  constructor(numberingRoot: MarkupElement) {
    const numbering = findDescendant(numberingRoot, "numbering");
    const abstractLists = new Map(
      findChildren(numbering, "abstractNum").map((definition) => [
        getAttribute(definition, "abstractNumId"),
        { definition, counters: [] },
      ]),
    );
    for (const list of findChildren(numbering, "num")) {
      const { definition, counters = [] } =
        abstractLists.get(getValue(list, "abstractNumId")) ?? {};
      const overrides = indexByLevel(findChildren(list, "lvlOverride"));
      const levels = indexByLevel(findChildren(definition, "lvl")).map(
        (level, index) => findChild(overrides[index], "lvl") ?? level,
      );
      const startOverrides = new Map<number, number>();
      overrides.forEach((override, index) => {
        const start = getValue(override, "startOverride");
        if (start !== undefined) startOverrides.set(index, Number(start));
      });
      this.listsById.set(getAttribute(list, "numId"), { levels, counters, startOverrides });
    }
  }

  /** Counts one item. Returns its label, "" for a bullet, or undefined when it is in no list. */
  takeLabel(listId: string | undefined, levelIndex: number): string | undefined {
    const list = listId === undefined ? undefined : this.listsById.get(listId);
    if (!list || !(levelIndex in list.levels)) return undefined;
    const { levels, counters, startOverrides } = list;
    const getStart = (index: number): number => Number(getValue(levels[index], "start") ?? 1);

    const lastNumber = counters[levelIndex];
    counters[levelIndex] =
      startOverrides.get(levelIndex) ??
      (lastNumber === undefined ? getStart(levelIndex) : lastNumber + 1);
    startOverrides.delete(levelIndex);
    counters.length = levelIndex + 1;

    const format = getValue(levels[levelIndex], "numFmt");
    const template = getValue(levels[levelIndex], "lvlText") ?? "";
    if (format === "bullet") return template.trim() === "" ? undefined : "";
    if (format === "none") return undefined;
    return template.replace(/%([1-9])/g, (_, digit: string) => {
      const index = Number(digit) - 1;
      return formatNumber(counters[index] ?? getStart(index), getValue(levels[index], "numFmt"));
    });
  }
}

function indexByLevel(elements: readonly MarkupElement[]): (MarkupElement | undefined)[] {
  return Array.from({ length: LEVEL_COUNT }, (_, index) =>
    elements.find((element) => getAttribute(element, "ilvl") === String(index)),
  );
}

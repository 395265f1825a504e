import type { BlockStyle } from "../blocks/BlockList";
import { findChild, findDescendants, getAttribute, type MarkupElement } from "../markup/tree";
import { getValue } from "./properties";

const MAX_INHERITANCE_DEPTH = 16;
const MAX_OUTLINE_LEVEL = 9;

/** Built-in styles have these English names in every language, unlike their ids. */
const BLOCK_STYLES_BY_NAME: readonly (readonly [RegExp, BlockStyle])[] = [
  [/^title$/, { kind: "heading", level: 1 }],
  [/^(toc|contents) heading$/, { kind: "paragraph" }],
  [/^(image |figure )?caption$/, { kind: "figure", isCaptioned: true }],
  [/quot(e|ation)|^block text$/, { kind: "quotation" }],
  [/\bcode\b|preformatted/, { kind: "preformatted" }],
];

export interface ParagraphStyle {
  readonly blockStyle: BlockStyle | undefined;
  readonly isContentsEntry: boolean;
  readonly numberingId: string | undefined;
  readonly numberingLevel: number;
}

/** Resolves a paragraph's properties against the styles that it inherits from. */
export class ParagraphStyles {
  private readonly definitionsById: ReadonlyMap<string | undefined, MarkupElement>;
  private readonly stylesById = new Map<string, ParagraphStyle>();

  constructor(stylesRoot: MarkupElement) {
    const definitions = findDescendants(stylesRoot, "style");
    this.definitionsById = new Map(
      definitions.map((style) => [getAttribute(style, "styleId"), style]),
    );
  }

  resolve(properties: MarkupElement | undefined): ParagraphStyle {
    return applyProperties(this.getStyle(getValue(properties, "pStyle"), 0), properties);
  }

  private getStyle(id: string | undefined, depth: number): ParagraphStyle {
    if (id === undefined || depth > MAX_INHERITANCE_DEPTH) return DEFAULT_STYLE;
    const cachedStyle = this.stylesById.get(id);
    if (cachedStyle) return cachedStyle;

    const definition = this.definitionsById.get(id);
    const name = (getValue(definition, "name") ?? id).toLowerCase();
    const baseStyle = this.getStyle(getValue(definition, "basedOn"), depth + 1);
    const inheritedStyle = applyProperties(baseStyle, findChild(definition, "pPr"));
    const style = {
      ...inheritedStyle,
      blockStyle: findBlockStyle(name) ?? inheritedStyle.blockStyle,
      isContentsEntry: /^(toc|contents) ?\d$|^table of figures$/.test(name),
    };
    this.stylesById.set(id, style);
    return style;
  }
}

const DEFAULT_STYLE: ParagraphStyle = {
  blockStyle: undefined,
  isContentsEntry: false,
  numberingId: undefined,
  numberingLevel: 0,
};

function findBlockStyle(name: string): BlockStyle | undefined {
  const headingLevel = /^heading ?([1-9])$/.exec(name)?.[1];
  if (headingLevel) return { kind: "heading", level: Number(headingLevel) };
  if (name === "subtitle") return { kind: "paragraph" };
  return BLOCK_STYLES_BY_NAME.find(([pattern]) => pattern.test(name))?.[1];
}

function applyProperties(
  style: ParagraphStyle,
  properties: MarkupElement | undefined,
): ParagraphStyle {
  const numbering = findChild(properties, "numPr");
  const outlineLevel = getValue(properties, "outlineLvl");
  if (!numbering && outlineLevel === undefined) return style;
  return {
    ...style,
    blockStyle:
      outlineLevel === undefined ? style.blockStyle : getOutlineStyle(Number(outlineLevel)),
    numberingId: getValue(numbering, "numId") ?? style.numberingId,
    numberingLevel: Number(getValue(numbering, "ilvl") ?? style.numberingLevel),
  };
}

/** Outline levels count from 0, and the one after the last stands for body text. */
function getOutlineStyle(outlineLevel: number): BlockStyle | undefined {
  const isHeading = outlineLevel >= 0 && outlineLevel < MAX_OUTLINE_LEVEL;
  return isHeading ? { kind: "heading", level: outlineLevel + 1 } : undefined;
}

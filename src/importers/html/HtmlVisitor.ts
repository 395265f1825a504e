import type { BlockStyle } from "../blocks/BlockList";
import type { BlockWriter } from "../blocks/BlockWriter";
import { cleanAltText } from "../blocks/cleanAltText";
import { formatNumber, type NumberFormat } from "../blocks/formatNumber";
import { formatMath } from "../markup/formatMath";
import { isLayoutRow } from "../markup/tables";
import { getText, isElement, type MarkupElement } from "../markup/tree";
import { SKIP, type TreeVisitor, type Visit } from "../markup/walkTree";
import type { Display } from "./findDisplays";
import { listAnchors, moveCaptionLast, separateSpans, stripPageMarker } from "./rewrites";
import {
  findPageLabel,
  getBlockStyle,
  getRoles,
  isBlockElement,
  isNote,
  isNoteLink,
  isUnread,
  isVerseLine,
} from "./semantics";

/** The anchor that marks where an element declares the start of the body matter. */
export const BODY_MATTER_ANCHOR = "bodymatter";

const MAX_SUB_OR_SUPERSCRIPT_LENGTH = 8;
const NUMBER_FORMATS = new Map<string | undefined, NumberFormat>([
  ["a", "lowerLetter"],
  ["A", "upperLetter"],
  ["i", "lowerRoman"],
  ["I", "upperRoman"],
]);

interface OpenList {
  readonly format: NumberFormat | null;
  nextNumber: number;
}

export interface HtmlOptions {
  /** Anchors are recorded as `${path}#${id}`. */
  readonly path?: string;
  /** Print page labels by anchor, from a book's page list. */
  readonly pageLabels?: ReadonlyMap<string, string>;
  /** The elements whose display a style sheet changes. */
  readonly displays?: ReadonlyMap<MarkupElement, Display>;
}

/** Writes the readable content of an HTML tree to `writer`. */
export class HtmlVisitor implements TreeVisitor {
  private readonly writer: BlockWriter;
  private readonly options: HtmlOptions;
  private readonly openLists: OpenList[] = [];
  /** The cells of the current data row that start a new column. */
  private laterCells = new Set<MarkupElement>();

  constructor(writer: BlockWriter, options: HtmlOptions) {
    this.writer = writer;
    this.options = options;
  }

  visitText(text: string): void {
    this.writer.appendText(text);
  }

  visitElement(element: MarkupElement): Visit {
    const roles = getRoles(element);
    const pageLabel = findPageLabel(element, roles);
    if (pageLabel) this.writer.addPageStart(pageLabel);
    this.addAnchors(element, roles);
    if (pageLabel !== null) return { children: stripPageMarker(element) };
    if (isUnread(element, roles)) return SKIP;
    if (this.options.displays?.get(element) === "none") return { children: listAnchors(element) };
    if (isNoteLink(element, roles, this.writer.textEnd)) {
      // At the start of a block, such a link is the number of the note itself.
      return this.writer.hasText ? SKIP : { children: [getText(element), " "] };
    }

    switch (element.name) {
      case "br":
        this.writer.breakLine();
        return SKIP;
      case "img":
      case "image":
        return this.visitImage(element);
      case "math":
        this.writer.appendText(formatMath(element));
        return SKIP;
      case "sup":
      case "sub":
        return this.visitSubOrSuperscript(element, element.name);
      case "q":
        return /^\s*["“„«‘']/.test(getText(element, 1))
          ? element
          : { children: ["“", ...element.children, "”"] };
      case "ol":
      case "ul":
        return this.visitList(element, roles);
      case "li":
        return this.visitListItem(element, roles);
      case "table":
        return this.visitTable(element);
      case "tr":
        return this.visitRow(element);
      case "figure":
        return this.visitBlock(moveCaptionLast(element), undefined);
      default:
        return this.visitOtherElement(element, roles);
    }
  }

  private addAnchors({ name, attributes }: MarkupElement, roles: string): void {
    if (roles.includes(BODY_MATTER_ANCHOR)) this.writer.addAnchor(BODY_MATTER_ANCHOR);
    for (const id of [attributes.id, name === "a" ? attributes.name : undefined]) {
      if (id === undefined) continue;
      const anchor = `${this.options.path ?? ""}#${id}`;
      this.writer.addAnchor(anchor);
      const pageLabel = this.options.pageLabels?.get(anchor);
      if (pageLabel) this.writer.addPageStart(pageLabel);
    }
  }

  private visitOtherElement(element: MarkupElement, roles: string): Visit {
    const { writer } = this;
    if (this.laterCells.has(element)) writer.breakCell();
    if (!isBlockElement(element)) {
      if (writer.kind === "verse" && isVerseLine(roles)) writer.endLine();
      if (roles !== "" && writer.hasText && isInlineNote(element, roles)) {
        writer.addNote(getText(element));
        return SKIP;
      }
      const isSetAsBlock =
        writer.kind !== "preformatted" && this.options.displays?.get(element) === "block";
      return isSetAsBlock ? { children: [" ", ...element.children, " "] } : element;
    }
    const style = getBlockStyle(element, roles);
    const isInLines = writer.kind === "verse" || writer.kind === "preformatted";
    const inheritsStyle = !style || style.kind === writer.kind || style.kind === "quotation";
    if (isInLines && inheritsStyle) return this.visitLines(element, roles);
    return this.visitBlock(style?.kind === "heading" ? separateSpans(element) : element, style);
  }

  private visitBlock(element: MarkupElement, style: BlockStyle | undefined): Visit {
    this.writer.openBlock(style);
    return { children: element.children, onExit: () => this.writer.closeBlock() };
  }

  /** In verse, a block element is a stanza if it holds several lines, and otherwise one line. */
  private visitLines(element: MarkupElement, roles: string): Visit {
    const isStanza =
      !isVerseLine(roles) &&
      element.children.some(
        (child) => isElement(child) && (child.name === "br" || isBlockElement(child)),
      );
    if (isStanza || roles.includes("stanza")) return this.visitBlock(element, undefined);
    this.writer.endLine();
    return { children: element.children, onExit: () => this.writer.endLine() };
  }

  private visitImage({ attributes }: MarkupElement): Visit {
    const altText = cleanAltText(attributes.alt);
    // A drop capital or a rare character is set as an image with that letter as its alt text.
    const isLetter = /^["“‘]?\p{L}$/u.test(altText);
    if (isLetter) this.writer.appendText(altText);
    else if (attributes.role !== "presentation") this.writer.addFigure(altText);
    return SKIP;
  }

  private visitSubOrSuperscript(element: MarkupElement, position: "sup" | "sub"): Visit {
    const text = getText(element, MAX_SUB_OR_SUPERSCRIPT_LENGTH);
    if (text === "" || text.length > MAX_SUB_OR_SUPERSCRIPT_LENGTH) return element;
    this.writer.appendSubOrSuperscript(text, position);
    return SKIP;
  }

  private visitList(element: MarkupElement, roles: string): Visit {
    const { type, start } = element.attributes;
    const format = element.name === "ol" ? (NUMBER_FORMATS.get(type) ?? "decimal") : null;
    this.openLists.push({ format, nextNumber: parseInteger(start) ?? 1 });
    this.writer.openBlock(getBlockStyle(element, roles));
    const onExit = (): void => {
      this.writer.closeBlock();
      this.openLists.pop();
    };
    return { children: element.children, onExit };
  }

  private visitListItem(element: MarkupElement, roles: string): Visit {
    if (isNote(roles)) return this.visitBlock(element, { kind: "note" });
    const style: BlockStyle = { kind: "listItem", level: Math.max(1, this.openLists.length) };
    const list = this.openLists.at(-1);
    if (!list?.format) return this.visitBlock(element, style);
    const number = parseInteger(element.attributes.value) ?? list.nextNumber;
    list.nextNumber = number + 1;
    return this.visitBlock(element, { ...style, marker: `${formatNumber(number, list.format)}.` });
  }

  private visitTable(element: MarkupElement): Visit {
    this.writer.openBlock();
    const onExit = (): void => {
      this.writer.closeBlock();
      this.writer.writeDeferredBlocks();
    };
    return { children: element.children, onExit };
  }

  private visitRow(element: MarkupElement): Visit {
    const cells = element.children.filter(isElement).filter(({ name }) => /^t[dh]$/.test(name));
    const isNested = this.writer.kind === "tableRow";
    if (isNested || isLayoutRow(cells)) {
      return this.visitBlock(element, undefined);
    }
    this.laterCells = new Set(cells.slice(1));
    return this.visitBlock(element, { kind: "tableRow" });
  }
}

function parseInteger(text: string | undefined): number | undefined {
  return text !== undefined && /^-?\d{1,9}$/.test(text) ? Number(text) : undefined;
}

function isInlineNote(element: MarkupElement, roles: string): boolean {
  return element.name === "span" && isNote(roles) && /\S\s+\S/.test(getText(element, 100));
}

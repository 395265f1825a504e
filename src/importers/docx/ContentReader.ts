import type { BlockStyle } from "../blocks/BlockList";
import { BlockWriter } from "../blocks/BlockWriter";
import { cleanAltText } from "../blocks/cleanAltText";
import { formatMath } from "../markup/formatMath";
import { isLayoutRow } from "../markup/tables";
import {
  findChild,
  findDescendant,
  findDescendants,
  getAttribute,
  getText,
  isElement,
  type MarkupElement,
} from "../markup/tree";
import { decodeSymbol } from "./decodeSymbol";
import type { Numbering } from "./Numbering";
import type { ParagraphStyle, ParagraphStyles } from "./ParagraphStyles";
import { getValue, isOn } from "./properties";

const MAX_BOLD_HEADING_LENGTH = 80;
/** Requirement of a choice that holds an emoji as a code, where the fallback has it as text. */
const SYMBOL_EXTENSION = "w16se";

/** The parts of the file that the content refers to. */
export interface DocxResources {
  readonly styles: ParagraphStyles;
  readonly numbering: Numbering;
  /** Keyed by the name of the referring element and the id, as in "footnoteReference:2". */
  readonly notes: Map<string, MarkupElement>;
}

/** Writes WordprocessingML content to `writer`, with tracked changes accepted. */
export class ContentReader {
  readonly writer = new BlockWriter();
  /** Short paragraphs that are all bold, which are the headings of a file that uses no styles. */
  readonly boldBlockIndexes = new Set<number>();
  /** The blocks of the first table of contents. */
  contentsRange: { start: number; end: number } | undefined;

  private readonly resources: DocxResources;
  /** For each open field, whether its instruction has ended and its visible result begun. */
  private readonly openFields: boolean[] = [];
  private readonly textBoxes: MarkupElement[] = [];
  private isParagraphOpen = false;
  private isCodeBlockOpen = false;
  private isInContentsEntry = false;
  private hasRegularText = false;

  constructor(resources: DocxResources) {
    this.resources = resources;
  }

  read(element: MarkupElement): void {
    const { writer } = this;
    switch (element.name) {
      case "p":
        return this.readParagraph(element);
      case "r":
        return this.readRun(element);
      case "tr":
        return this.readRow(element);
      case "tbl":
        this.readChildren(element);
        return this.finishBlock();
      case "oMath":
        return writer.appendText(formatMath(element));
      case "AlternateContent":
        return this.readChildren(chooseAlternative(element));
      case "del":
      case "moveFrom":
      case "rt":
      case "pPr":
      case "sdtPr":
        return undefined;
      default:
        return this.readChildren(element);
    }
  }

  /** Ends the block that a merged paragraph or a run of code has left open. */
  finishBlock(): void {
    if (this.isParagraphOpen || this.isCodeBlockOpen) this.writer.closeBlock();
    this.isParagraphOpen = false;
    this.isCodeBlockOpen = false;
    this.writer.writeDeferredBlocks();
  }

  private readChildren(element: MarkupElement | undefined): void {
    for (const child of element?.children ?? []) if (isElement(child)) this.read(child);
  }

  private readParagraph(paragraph: MarkupElement): void {
    const { writer } = this;
    const properties = findChild(paragraph, "pPr");
    const style = this.resources.styles.resolve(properties);
    const isCode = style.blockStyle?.kind === "preformatted" && writer.kind !== "tableRow";
    const isMerged = isMergedWithNext(properties);
    if (isMerged && !findChild(paragraph, "r") && !findChild(paragraph, "ins")) return;

    if (isCode && this.isCodeBlockOpen) writer.breakLine();
    else if (!this.isParagraphOpen) this.openParagraph(style);
    this.isInContentsEntry = style.isContentsEntry;
    this.readChildren(paragraph);
    this.isParagraphOpen = isMerged;
    this.isCodeBlockOpen = isCode;
    if (isMerged || isCode) return;

    const blockIndex = writer.blocks.length;
    writer.closeBlock();
    this.recordParagraph(blockIndex, style);
    for (const textBox of this.textBoxes.splice(0)) this.readChildren(textBox);
  }

  private openParagraph({ blockStyle, numberingId, numberingLevel }: ParagraphStyle): void {
    const { writer } = this;
    this.finishBlock();
    this.hasRegularText = false;
    const label = this.resources.numbering.takeLabel(numberingId, numberingLevel);
    if (label === undefined) return writer.openBlock(blockStyle);

    if (blockStyle?.kind === "heading" || writer.kind === "tableRow") {
      writer.openBlock(blockStyle);
      return writer.appendText(`${label} `);
    }
    const itemStyle: BlockStyle = { kind: "listItem", level: numberingLevel + 1 };
    return writer.openBlock(label === "" ? itemStyle : { ...itemStyle, marker: label });
  }

  private recordParagraph(blockIndex: number, style: ParagraphStyle): void {
    const block = this.writer.blocks[blockIndex];
    if (!block) return;
    if (style.isContentsEntry) {
      this.contentsRange ??= { start: blockIndex, end: blockIndex };
      if (this.contentsRange.end === blockIndex) this.contentsRange.end = blockIndex + 1;
    } else if (block.kind === "paragraph" && !this.hasRegularText) {
      const isTitleLike =
        block.text.length <= MAX_BOLD_HEADING_LENGTH && !/[.,;!]$/.test(block.text);
      if (isTitleLike) this.boldBlockIndexes.add(blockIndex);
    }
  }

  private readRow(row: MarkupElement): void {
    if (findChild(findChild(row, "trPr"), "del")) return;
    const { writer } = this;
    const cells = findDescendants(row, "tc");
    if (writer.kind === "tableRow" || isLayoutRow(cells)) {
      cells.forEach((cell) => this.readChildren(cell));
      return;
    }
    if (this.isParagraphOpen || this.isCodeBlockOpen) this.finishBlock();
    writer.openBlock({ kind: "tableRow" });
    for (const cell of cells) {
      this.readChildren(cell);
      this.finishBlock();
      writer.breakCell();
    }
    writer.closeBlock();
  }

  private readRun(run: MarkupElement): void {
    const properties = findChild(run, "rPr");
    // Word marks the page numbers of a table of contents as hidden on the web.
    const isHidden =
      isOn(properties, "vanish") || (this.isInContentsEntry && isOn(properties, "webHidden"));
    for (const child of run.children) {
      if (!isElement(child)) continue;
      if (child.name === "fldChar") this.readFieldMark(child);
      else if (!isHidden && !this.openFields.includes(false))
        this.readRunContent(child, properties);
    }
  }

  private readFieldMark(mark: MarkupElement): void {
    const type = getAttribute(mark, "fldCharType");
    if (type !== "begin") this.openFields.pop();
    if (type !== "end") this.openFields.push(type === "separate");
  }

  private readRunContent(content: MarkupElement, properties: MarkupElement | undefined): void {
    const { writer } = this;
    switch (content.name) {
      case "t":
        return this.readText(getText(content), properties);
      case "tab":
      case "ptab":
        return writer.appendText("\t");
      case "br":
      case "cr":
        return /^(page|column)$/.test(getAttribute(content, "type") ?? "")
          ? writer.appendText(" ")
          : writer.breakLine();
      case "noBreakHyphen":
        return writer.appendText("-");
      case "sym":
        return writer.appendText(
          decodeSymbol(getAttribute(content, "font"), getAttribute(content, "char")),
        );
      case "footnoteReference":
      case "endnoteReference":
        return this.readNote(`${content.name}:${getAttribute(content, "id")}`);
      case "drawing":
      case "pict":
      case "object":
        return this.readGraphic(content);
      case "AlternateContent":
        for (const child of chooseAlternative(content)?.children.filter(isElement) ?? []) {
          this.readRunContent(child, properties);
        }
        return undefined;
      case "ruby":
        return this.readChildren(content);
      default:
        return undefined;
    }
  }

  private readText(text: string, properties: MarkupElement | undefined): void {
    this.hasRegularText ||= !isOn(properties, "b") && text.trim() !== "";
    if (getValue(properties, "vertAlign") === "superscript") this.writer.appendSuperscript(text);
    else this.writer.appendText(text);
  }

  private readNote(key: string): void {
    const note = this.resources.notes.get(key);
    if (!note) return;
    // Removing it first ends the recursion of a note that refers to itself.
    this.resources.notes.delete(key);
    const noteReader = new ContentReader(this.resources);
    noteReader.read(note);
    noteReader.finishBlock();
    this.writer.addNote(noteReader.writer.blocks.map(({ text }) => text).join(" "));
  }

  private readGraphic(graphic: MarkupElement): void {
    this.textBoxes.push(...findDescendants(graphic, "txbxContent"));
    const isPicture = ["blip", "imagedata", "chart", "relIds"].some((name) =>
      findDescendant(graphic, name),
    );
    if (!isPicture || findDescendant(graphic, "txbxContent")) return;
    const { descr, title, alt } =
      (findDescendant(graphic, "docPr") ?? findDescendant(graphic, "shape"))?.attributes ?? {};
    this.writer.addFigure(cleanAltText(descr || title || alt));
  }
}

/** A drop capital is its own paragraph, and a deleted paragraph mark joins two paragraphs. */
function isMergedWithNext(properties: MarkupElement | undefined): boolean {
  const markProperties = findChild(properties, "rPr");
  const dropCap = getAttribute(findChild(properties, "framePr"), "dropCap") ?? "none";
  return (
    dropCap !== "none" ||
    Boolean(findChild(markProperties, "del") ?? findChild(markProperties, "moveFrom"))
  );
}

/** Text boxes and shapes are stored twice, for new and for old versions of Word. */
function chooseAlternative(alternateContent: MarkupElement): MarkupElement | undefined {
  const choice = findChild(alternateContent, "Choice");
  const isReadable = choice !== undefined && choice.attributes.Requires !== SYMBOL_EXTENSION;
  return isReadable ? choice : findChild(alternateContent, "Fallback");
}

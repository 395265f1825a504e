import type { BlockStyle } from "../blocks/BlockList";
import { BlockWriter } from "../blocks/BlockWriter";
import { formatMath } from "../markup/formatMath";
import { isLayoutRow } from "../markup/tables";
import {
  findChild,
  findDescendant,
  findDescendants,
  getAttribute,
  isElement,
  type MarkupElement,
} from "../markup/tree";
import type { Numbering } from "./Numbering";
import type { ParagraphStyle, ParagraphStyles } from "./ParagraphStyles";
import type { AltChunk } from "./parseAltChunks";
import { chooseAlternative, RunReader } from "./RunReader";

const MAX_BOLD_HEADING_LENGTH = 80;

/** The parts of the file that the content refers to. */
interface DocxResources {
  readonly styles: ParagraphStyles;
  readonly numbering: Numbering;
  /** Keyed by the name of the referring element and the id, as in "footnoteReference:2". */
  readonly notes: Map<string, MarkupElement>;
  /** The data part of each SmartArt diagram, by relationship id. */
  readonly diagrams: ReadonlyMap<string, MarkupElement>;
  /** Content that was embedded in another format, by relationship id. */
  readonly altChunks: ReadonlyMap<string, AltChunk>;
}

/** Writes WordprocessingML content to `writer`, with tracked changes accepted. */
export class ContentReader {
  readonly writer = new BlockWriter();
  /** Short paragraphs that are all bold, which are the headings of a file that uses no styles. */
  readonly boldBlockIndexes = new Set<number>();
  /** The blocks of the first table of contents. */
  contentsRange: { start: number; end: number } | undefined;

  private readonly resources: DocxResources;
  private readonly runReader: RunReader;
  private isParagraphOpen = false;
  private isCodeBlockOpen = false;

  constructor(resources: DocxResources) {
    this.resources = resources;
    this.runReader = new RunReader(this.writer, resources.diagrams, (key) => this.readNote(key));
  }

  read(element: MarkupElement): void {
    const { writer } = this;
    switch (element.name) {
      case "p":
        return this.readParagraph(element);
      case "r":
        return this.runReader.readRun(element);
      case "tr":
        return this.readRow(element);
      case "tbl":
        this.readChildren(element);
        return this.finishBlock();
      case "oMath":
        return writer.appendText(formatMath(element));
      case "br":
        return writer.breakLine();
      case "altChunk":
        return this.readAltChunk(getAttribute(element, "id") ?? "");
      case "AlternateContent":
        return this.readChildren(chooseAlternative(element));
      case "del":
      case "moveFrom":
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
    if (isMerged && !hasAcceptedText(paragraph)) return;

    if (isCode && this.isCodeBlockOpen) writer.breakLine();
    else if (!this.isParagraphOpen) this.openParagraph(style);
    this.runReader.startParagraph(style.isContentsEntry);
    this.readChildren(paragraph);
    const textBoxes = this.runReader.takeTextBoxes();
    this.isParagraphOpen = isMerged && textBoxes.length === 0;
    this.isCodeBlockOpen = isCode && textBoxes.length === 0;
    if (this.isParagraphOpen || this.isCodeBlockOpen) return;

    const blockIndex = writer.blocks.length;
    writer.closeBlock();
    this.recordParagraph(blockIndex, style);
    for (const textBox of textBoxes) this.readChildren(textBox);
  }

  private openParagraph({ blockStyle, numberingId, numberingLevel }: ParagraphStyle): void {
    const { writer } = this;
    this.finishBlock();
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
    } else if (block.kind === "paragraph" && this.runReader.isAllBold) {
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

  private readAltChunk(id: string): void {
    this.finishBlock();
    this.writer.addFinishedBlocks(this.resources.altChunks.get(id)?.blocks ?? []);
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
}

function hasAcceptedText(paragraph: MarkupElement): boolean {
  return paragraph.children.some(
    (child) => isElement(child) && child.name !== "moveFrom" && findDescendant(child, "t"),
  );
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

import type { SourceBlock, SourcePageStart } from "@/domain/document/source";

import { toSubscript, toSuperscript } from "../scriptCharacters";
import { BlockList, type BlockStyle } from "./BlockList";
import { findBlockRanges } from "./findBlockRanges";
import { MAX_BLOCK_LENGTH } from "./splitLongText";

const PARAGRAPH: BlockStyle = { kind: "paragraph" };
const TEXT_END_LENGTH = 5;
const SOURCE_WHITESPACE = /[\t\n\r\f]/g;

/** Turns a stream of nested blocks and inline text, as markup has them, into a flat block list. */
export class BlockWriter {
  /** The index of the block in which each anchor lies. */
  readonly anchorBlockIndexes = new Map<string, number>();

  private readonly blockList = new BlockList();
  private readonly outerStyles: BlockStyle[] = [];
  private readonly writtenItemStyles = new WeakSet<BlockStyle>();
  private style = PARAGRAPH;
  private text = "";
  private lastCharacters = "";
  private isBlockEmpty = true;
  private isLineEmpty = true;
  private pageStarts: SourcePageStart[] = [];
  private pendingAnchors: string[] = [];
  /** Notes and figures that wait for the end of the current block or table. */
  private deferredBlocks: { style: BlockStyle; text: string }[] = [];

  get blocks(): readonly SourceBlock[] {
    return this.blockList.blocks;
  }

  get kind(): BlockStyle["kind"] {
    return this.style.kind;
  }

  /** Whether the current block has visible text so far. */
  get hasText(): boolean {
    return !this.isBlockEmpty;
  }

  /** The last few characters of the current line or cell. */
  get textEnd(): string {
    return this.lastCharacters;
  }

  /** Opens a block. Without `style` it continues the enclosing style, as a `p` in a quotation does. */
  openBlock(style: BlockStyle = this.style): void {
    const isNoteContent = this.kind === "note" && !["tableRow", "heading"].includes(style.kind);
    const keepsStyle = this.isInSingleBlock() || isNoteContent;
    this.breakBlock();
    this.outerStyles.push(this.style);
    if (!keepsStyle) this.style = style;
  }

  closeBlock(): void {
    const outerStyle = this.outerStyles.pop() ?? PARAGRAPH;
    if (outerStyle === this.style) this.breakBlock();
    else this.flush();
    this.style = outerStyle;
  }

  /** Ends the current block. Inside a table row or a caption it only separates words. */
  breakBlock(): void {
    if (this.isInSingleBlock()) this.appendText(" ");
    else this.flush();
  }

  /** Two line breaks in a row end the block. */
  breakLine(): void {
    const endsBlock = this.isLineEmpty && this.kind !== "preformatted" && this.kind !== "heading";
    if (endsBlock) this.breakBlock();
    else this.text += "\n";
    this.isLineEmpty = true;
    this.lastCharacters = "";
  }

  /** Ends the current line unless it is empty. */
  endLine(): void {
    if (!this.isLineEmpty) this.breakLine();
  }

  breakCell(): void {
    this.text += "\t";
    this.lastCharacters = "";
  }

  appendText(text: string): void {
    if (this.isLineEmpty || this.isBlockEmpty || this.pendingAnchors.length > 0) {
      if (/\S/.test(text)) this.markVisibleText();
    }
    this.text += this.kind === "preformatted" ? text : text.replace(SOURCE_WHITESPACE, " ");
    this.lastCharacters = (this.lastCharacters + text.slice(-TEXT_END_LENGTH)).slice(
      -TEXT_END_LENGTH,
    );
    if (this.text.length > 2 * MAX_BLOCK_LENGTH) this.emitRanges(true);
  }

  /** A number after a digit keeps its position, so that 10³ and 17₈ do not read as 103 and 178. */
  appendSubOrSuperscript(text: string, position: "sup" | "sub"): void {
    const isNumberAfterDigit = /\d$/.test(this.textEnd) && /^[-−–]?\d+$/.test(text);
    const formatNumber = position === "sup" ? toSuperscript : toSubscript;
    this.appendText(isNumberAfterDigit ? formatNumber(text.replace("–", "−")) : text);
  }

  addPageStart(label: string): void {
    this.pageStarts.push({ label, offset: this.text.length });
  }

  /** The anchor belongs to the next visible text, which may be in a later block. */
  addAnchor(id: string): void {
    this.pendingAnchors.push(id);
  }

  addFigure(altText: string): void {
    this.deferredBlocks.push({ style: { kind: "figure" }, text: altText });
    if (this.hasText || this.kind === "tableRow") return;
    this.resolveAnchors();
    this.writeDeferredBlocks();
  }

  addNote(text: string): void {
    this.deferredBlocks.push({ style: { kind: "note" }, text });
  }

  /** Inserts the blocks of an embedded document. In a table row they are the text of the cell. */
  addFinishedBlocks(blocks: readonly SourceBlock[]): void {
    if (this.isInSingleBlock()) {
      for (const { marker = "", text } of blocks) this.appendText(` ${marker} ${text} `);
    } else {
      this.breakBlock();
      this.blockList.addFinishedBlocks(blocks);
    }
  }

  /** Writes the waiting notes and figures, which table rows hold back until their table ends. */
  writeDeferredBlocks(): void {
    if (this.kind === "tableRow") return;
    for (const { style, text } of this.deferredBlocks.splice(0)) {
      for (const { start, end } of findBlockRanges(style, text)) {
        this.blockList.add(
          style,
          text.slice(start, end),
          this.hasText ? [] : this.takePageStarts(),
        );
      }
    }
  }

  private takePageStarts(): SourcePageStart[] {
    return this.pageStarts
      .splice(0)
      .slice(-1)
      .map(({ label }) => ({ label, offset: 0 }));
  }

  private isInSingleBlock(): boolean {
    return this.kind === "tableRow" || this.kind === "figure";
  }

  private markVisibleText(): void {
    this.isLineEmpty = false;
    this.isBlockEmpty = false;
    this.resolveAnchors();
  }

  private resolveAnchors(): void {
    for (const id of this.pendingAnchors.splice(0)) {
      if (!this.anchorBlockIndexes.has(id)) this.anchorBlockIndexes.set(id, this.blocks.length);
    }
  }

  private flush(): void {
    const { hasText } = this;
    if (hasText) this.emitRanges(false);
    else this.pageStarts = this.takePageStarts();
    this.text = "";
    this.lastCharacters = "";
    this.isBlockEmpty = true;
    this.isLineEmpty = true;
    if (hasText) this.writeDeferredBlocks();
  }

  /** Writes the text so far. With `keepsLastRange`, its end stays, since the block is still open. */
  private emitRanges(keepsLastRange: boolean): void {
    const { text, pageStarts } = this;
    const ranges = findBlockRanges(this.style, text);
    const keptStart = keepsLastRange ? (ranges.pop()?.start ?? 0) : text.length;
    const slicePageStarts = (start: number, end: number): SourcePageStart[] =>
      pageStarts
        .filter(({ offset }) => offset >= start && offset < end)
        .map(({ label, offset }) => ({ label, offset: offset - start }));

    for (const { start, end, style } of ranges) {
      // Only the first block of a list item has its bullet or number.
      const isItemContinuation = this.writtenItemStyles.has(style);
      const blockStyle = isItemContinuation ? PARAGRAPH : style;
      this.blockList.add(blockStyle, text.slice(start, end), slicePageStarts(start, end));
      if (style.kind === "listItem") this.writtenItemStyles.add(style);
    }
    this.text = text.slice(keptStart);
    this.pageStarts = slicePageStarts(keptStart, Infinity);
  }
}

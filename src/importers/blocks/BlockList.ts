import type { SourceBlock, SourcePageStart } from "@/domain/document/source";

import { countWords } from "../countWords";
import { checkLimit } from "../limits";
import { normalizeBlockText } from "./normalizeBlockText";

const MAX_HEADING_LENGTH = 250;

export type BlockStyle = Pick<SourceBlock, "kind" | "level" | "marker" | "isCaptioned">;

/** The finished blocks of a document. It normalises their text and drops the empty ones. */
export class BlockList {
  readonly blocks: SourceBlock[] = [];
  /** The page that started after the last text, and so belongs to the next block. */
  private carriedPageLabel: string | undefined;
  private wordCount = 0;

  /** The offsets of `rawPageStarts` are into `rawText`. */
  add(style: BlockStyle, rawText: string, rawPageStarts: readonly SourcePageStart[] = []): void {
    const text = normalizeBlockText(style.kind, rawText);
    if (text === "" && (style.kind !== "figure" || style.isCaptioned)) {
      this.carriedPageLabel = rawPageStarts.at(-1)?.label ?? this.carriedPageLabel;
      return;
    }
    this.checkSize(text);
    const block: SourceBlock = { ...this.resolveStyle(style, text), text };
    const sourcePageStarts = this.resolvePageStarts(block, rawText, rawPageStarts);
    this.push(sourcePageStarts.length > 0 ? { ...block, sourcePageStarts } : block);
  }

  /** Appends the blocks of another list, which are already normalised. */
  addFinishedBlocks(blocks: readonly SourceBlock[]): void {
    for (const block of blocks) {
      this.checkSize(block.text);
      this.blocks.push(block);
    }
  }

  /** Stops an oversized import early. The tokeniser makes the exact count later. */
  private checkSize(text: string): void {
    this.wordCount += countWords(text);
    checkLimit("wordCount", this.wordCount);
    checkLimit("itemCount", this.blocks.length);
  }

  private resolveStyle(style: BlockStyle, text: string): BlockStyle {
    const isOverlongHeading = style.kind === "heading" && text.length > MAX_HEADING_LENGTH;
    const isCaptionWithoutFigure = style.isCaptioned && !isUncaptionedFigure(this.blocks.at(-1));
    return isOverlongHeading || isCaptionWithoutFigure ? { kind: "paragraph" } : style;
  }

  private resolvePageStarts(
    { kind, text }: SourceBlock,
    rawText: string,
    rawPageStarts: readonly SourcePageStart[],
  ): SourcePageStart[] {
    const pageStarts = this.carriedPageLabel ? [{ label: this.carriedPageLabel, offset: 0 }] : [];
    this.carriedPageLabel = undefined;
    for (const { label, offset: rawOffset } of rawPageStarts) {
      const prefixLength = normalizeBlockText(kind, rawText.slice(0, rawOffset)).length;
      const offset = /\s/.test(text.charAt(prefixLength)) ? prefixLength + 1 : prefixLength;
      if (pageStarts.at(-1)?.offset === offset) pageStarts.pop();
      if (offset < text.length) pageStarts.push({ label, offset });
      else this.carriedPageLabel = label;
    }
    return pageStarts;
  }

  /** A caption replaces its figure's alt text, and a run of images without text is one figure. */
  private push(block: SourceBlock): void {
    const previousBlock = this.blocks.at(-1);
    const isSameFigure =
      block.kind === "figure" &&
      isUncaptionedFigure(previousBlock) &&
      (block.isCaptioned || (previousBlock?.text === "" && !block.sourcePageStarts));
    if (isSameFigure) this.blocks[this.blocks.length - 1] = { ...previousBlock, ...block };
    else this.blocks.push(block);
  }
}

function isUncaptionedFigure(block: SourceBlock | undefined): boolean {
  return block?.kind === "figure" && !block.isCaptioned;
}

import { findSplitOffset, MAX_BLOCK_LENGTH } from "../blocks/splitLongText";

/** Reads the text that `slices` form without joining them, which would block for a large file. */
export class SliceReader {
  private readonly slices: readonly string[];
  private nextSliceIndex = 0;
  private buffer = "";
  private offset = 0;

  constructor(slices: readonly string[]) {
    this.slices = slices;
  }

  /** Returns the next text, up to a block's length and to a line end if possible; "" at the end. */
  peekText(): string {
    while (this.buffer.length - this.offset <= MAX_BLOCK_LENGTH) {
      const slice = this.slices[this.nextSliceIndex];
      if (slice === undefined) break;
      this.buffer = this.buffer.slice(this.offset) + slice;
      this.offset = 0;
      this.nextSliceIndex += 1;
    }
    return this.buffer.slice(this.offset, findSplitOffset(this.buffer, this.offset));
  }

  skipText(length: number): void {
    this.offset += length;
  }
}

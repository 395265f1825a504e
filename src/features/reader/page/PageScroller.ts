import type { ScrollView } from "react-native";

import { findLastIndexAtOrBefore, type WordRange } from "@/domain/document";

import type { WordSurface } from "../text";

/** Space kept between a revealed range and the edge of the visible area. */
const REVEAL_MARGIN = 16;
/** Speech scrolls the page when the spoken word is within this many lines of the bottom. */
const LOOKAHEAD_LINE_COUNT = 1;
const OFFSET_TOLERANCE = 1;

/** Scrolls one page by word index, and tells the user's scrolling from its own. */
export class PageScroller {
  private scrollView: ScrollView | null = null;
  private offset = 0;
  private viewportHeight = 0;
  /** The word that keeps its position when the text is laid out again. */
  private pinned: { readonly wordIndex: number; readonly contextLineCount: number };
  /** The target of a scroll that the app started, and the distance that remained to it. */
  private command: { readonly offset: number; readonly distance: number } | null = null;
  private readonly wordIndexes: readonly number[];

  constructor(
    private readonly surface: WordSurface,
    private readonly range: WordRange,
  ) {
    this.pinned = { wordIndex: range.start, contextLineCount: 0 };
    this.wordIndexes = Array.from({ length: range.end - range.start }, (_, i) => range.start + i);
  }

  readonly setScrollView = (scrollView: ScrollView | null): void => {
    this.scrollView = scrollView;
  };

  getOffset(): number {
    return this.offset;
  }

  getViewportHeight(): number {
    return this.viewportHeight;
  }

  setViewportHeight(height: number): void {
    const isFirstLayout = this.viewportHeight === 0;
    this.viewportHeight = height;
    if (isFirstLayout) this.restorePinnedWord();
  }

  /** Returns the top visible word when the user has scrolled to another one, and otherwise null. */
  handleScroll(offset: number): number | null {
    // A throttled event can arrive after unmounting, when no word can be measured.
    if (!this.scrollView) return null;
    this.offset = offset;
    if (this.command) {
      const distance = Math.abs(offset - this.command.offset);
      const isApproaching = distance <= Math.max(this.command.distance, OFFSET_TOLERANCE);
      this.command = isApproaching ? { offset: this.command.offset, distance } : null;
      if (isApproaching) return null;
    }
    const wordIndex = this.findTopWordIndex(offset);
    if (wordIndex === this.pinned.wordIndex) return null;
    this.pinned = { wordIndex, contextLineCount: 0 };
    return wordIndex;
  }

  /** Puts the line of `wordIndex` at the top, below `contextLineCount` earlier lines. */
  pinWord(wordIndex: number, contextLineCount = 0): void {
    this.pinned = { wordIndex, contextLineCount };
    this.restorePinnedWord();
  }

  restorePinnedWord(isAnimated = false): void {
    const { wordIndex, contextLineCount } = this.pinned;
    if (wordIndex === this.range.start) {
      // The top shows any figure above the first word, and a page turn needs no measurement.
      if (this.offset !== 0 || this.command?.offset) this.scrollTo(0, isAnimated);
      return;
    }
    const { y, height } = this.surface.measureWord(wordIndex);
    const top = contextLineCount === 0 ? y : this.snapToLine(y - contextLineCount * height);
    this.scrollTo(this.clampOffset(top), isAnimated);
  }

  /** Scrolls only when `wordIndex` is out of view or about to be. */
  followWord(wordIndex: number, isAnimated: boolean): void {
    this.pinned = { wordIndex, contextLineCount: 1 };
    const { y, height } = this.surface.measureWord(wordIndex);
    const top = this.command?.offset ?? this.offset;
    const bottom = top + this.viewportHeight - LOOKAHEAD_LINE_COUNT * height;
    if (y < top || y + height > bottom) this.restorePinnedWord(isAnimated);
  }

  /** Scrolls `range` clear of the bottom `coveredHeight` points, or its start if it is too long. */
  revealRange(range: WordRange, coveredHeight: number, isAnimated: boolean): void {
    const visibleHeight = this.viewportHeight - coveredHeight;
    const top = this.surface.measureWord(range.start).y - REVEAL_MARGIN;
    const last = this.surface.measureWord(range.end - 1);
    const minOffset = last.y + last.height + REVEAL_MARGIN - visibleHeight;
    const offset = Math.max(0, Math.min(top, Math.max(minOffset, this.offset)));
    if (offset !== this.offset) this.scrollTo(offset, isAnimated);
  }

  /** Scrolls on the user's behalf, and returns the offset that was reached. */
  dragTo(offset: number): number {
    const clampedOffset = this.clampOffset(offset);
    this.command = null;
    this.scrollView?.scrollTo({ y: clampedOffset, animated: false });
    return clampedOffset;
  }

  private scrollTo(offset: number, isAnimated: boolean): void {
    this.command = { offset, distance: Math.abs(this.offset - offset) };
    this.scrollView?.scrollTo({ y: offset, animated: isAnimated });
  }

  /** Moves `offset` to the top of a line that is within one line of it, so that none is cut. */
  private snapToLine(offset: number): number {
    const { y, height } = this.surface.measureWord(this.findTopWordIndex(offset));
    return y - offset < height ? y : offset;
  }

  private clampOffset(offset: number): number {
    return Math.max(0, Math.min(offset, this.surface.measureHeight() - this.viewportHeight));
  }

  /** Returns the first word whose line is at least half below `offset`, measuring about nine. */
  private findTopWordIndex(offset: number): number {
    const lastHiddenOffset = findLastIndexAtOrBefore(this.wordIndexes, offset, (wordIndex) => {
      const { y, height } = this.surface.measureWord(wordIndex);
      return y + height / 2;
    });
    return Math.min(this.range.start + lastHiddenOffset + 1, this.range.end - 1);
  }
}

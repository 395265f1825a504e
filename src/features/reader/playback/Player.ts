import { createStore, type StoreApi } from "zustand/vanilla";

import {
  type DocumentText,
  findPageIndex,
  getSentenceRange,
  type Page,
  type WordRange,
} from "@/domain/document";
import { findGapAt } from "@/domain/pacing";
import type { Clock } from "@/services/types";

import { findStopAround, getPassage, type PlayerState, type PlayerStop } from "./playerState";

export interface PlayerOptions {
  readonly text: DocumentText;
  /** The page that holds `wordIndex`. */
  readonly page: Page;
  readonly wordIndex: number;
  readonly clock: Pick<Clock, "now">;
  /** Reports words that were played, spoken, passed over or left with Next. */
  readonly onRead?: (range: WordRange) => void;
  /** Reports a move that the user asked for, other than Next, before it is made. */
  readonly onSeek?: (wordIndex: number) => void;
  /** Asked when reading reaches the sentence at `wordIndex`; true pauses there. */
  readonly shouldPauseAt?: (wordIndex: number) => boolean;
}

const MAX_RESUME_DELAY_MS = 5000;
/** While playing, a step back from this early in a sentence goes to the previous sentence. */
const STEP_BACK_GRACE_WORD_COUNT = 2;

/**
 * The position in an open text and how it moves. It keeps no time itself: the word clock or speech
 * reports each word, and the player decides what comes next.
 */
export class Player {
  readonly store: StoreApi<PlayerState>;
  readonly text: DocumentText;
  private readonly options: PlayerOptions;
  /** Null when the user chose the word, which is then never replaced by its sentence's start. */
  private pausedAt: number | null = -Infinity;
  private latestRequestId = 0;

  constructor(options: PlayerOptions) {
    const { text, page, wordIndex } = options;
    this.options = options;
    this.text = text;
    this.store = createStore<PlayerState>(() => ({
      page,
      wordIndex,
      stepId: 0,
      anchor: { wordIndex },
      passage: getPassage(page, wordIndex),
      isPlaying: false,
      isLeadIn: false,
      stop: findStopAround(page, wordIndex),
    }));
    this.prefetchAround(page);
  }

  /** Has no effect at a stop, which waits for the user. */
  startLeadIn(): void {
    this.store.setState(({ stop }) => ({ isLeadIn: stop === null }));
  }

  readonly play = (): void => {
    const { page, wordIndex, isPlaying, stop } = this.store.getState();
    if (isPlaying || stop?.kind === "textEnd" || stop?.kind === "loadError") return;

    if (stop?.kind === "gap") {
      this.store.setState({ isPlaying: true });
      this.passGap(page, stop.gap.range);
      return;
    }
    const isLongPause =
      this.pausedAt !== null && this.options.clock.now() - this.pausedAt > MAX_RESUME_DELAY_MS;
    const startWordIndex = isLongPause ? getSentenceRange(page, wordIndex).start : wordIndex;
    const nextStop = findStopAround(page, startWordIndex);
    this.moveTo(page, startWordIndex, { isPlaying: nextStop === null, stop: nextStop });
  };

  readonly pause = (): void => {
    const { isPlaying, isLeadIn } = this.store.getState();
    if (isLeadIn) this.store.setState({ isLeadIn: false });
    if (!isPlaying) return;
    this.pausedAt = this.options.clock.now();
    this.store.setState({ isPlaying: false });
  };

  /** Moves without counting anything as read. Page mode marks the words up to `endWordIndex`. */
  readonly seek = (wordIndex: number, endWordIndex?: number): void => {
    const clampedIndex = Math.max(0, Math.min(wordIndex, this.text.index.wordCount - 1));
    this.options.onSeek?.(clampedIndex);
    this.requestPageOf(clampedIndex, (page) => this.seekInPage(page, clampedIndex, endWordIndex));
  };

  /** Follows the user's scrolling in Page mode, unless speech is driving the position. */
  readonly followScroll = (wordIndex: number): void => {
    const { page, isPlaying, stop } = this.store.getState();
    const isOnPage = wordIndex >= page.range.start && wordIndex < page.range.end;
    if (isPlaying || !isOnPage || (stop !== null && stop.kind !== "gap")) return;
    this.pausedAt = -Infinity;
    this.store.setState({ wordIndex, isLeadIn: false, stop: findStopAround(page, wordIndex) });
  };

  readonly anchorAtPosition = (): void => {
    this.store.setState(({ wordIndex }) => ({ anchor: { wordIndex } }));
  };

  readonly seekPreviousSentence = (): void => {
    const { wordIndex, isPlaying, stop } = this.store.getState();
    const { start } = this.getStepRange();
    const graceWordCount = isPlaying ? STEP_BACK_GRACE_WORD_COUNT : 0;
    const isInsideSentence = stop?.kind !== "gap" && wordIndex - start > graceWordCount;
    const sentenceWordIndex = isInsideSentence ? start : Math.max(0, start - 1);
    this.requestPageOf(sentenceWordIndex, (page) =>
      this.seek(getSentenceRange(page, sentenceWordIndex).start),
    );
  };

  readonly seekNextSentence = (): void => {
    const { end } = this.getStepRange();
    if (end < this.text.index.wordCount) this.seek(end);
    else this.stopAtTextEnd();
  };

  readonly seekPreviousPage = (): void => {
    const { pageIndex } = this.store.getState().page;
    this.seek(this.text.index.pageStartWordIndexes[pageIndex - 1] ?? 0);
  };

  /** Counts the page as read and moves to the next one. */
  readonly finishPage = (): void => {
    const { range } = this.store.getState().page;
    this.options.onRead?.(range);
    this.requestNextPage(range.end, (page) => {
      this.seekInPage(page, range.end);
      if (this.options.shouldPauseAt?.(range.end)) this.stopWith({ kind: "target" });
    });
  };

  /** The word clock's report that the word of `stepId` has had its time. */
  readonly finishStep = (stepId: number): void => {
    const state = this.store.getState();
    if (stepId === state.stepId) this.advanceTo(state.wordIndex + 1);
  };

  /** Counts the words up to `nextWordIndex`, which is at most the sentence's end, as read. */
  readonly advanceTo = (nextWordIndex: number): void => {
    const { page, wordIndex, stepId, passage, isPlaying } = this.store.getState();
    if (!isPlaying || nextWordIndex <= wordIndex) return;
    this.options.onRead?.({ start: wordIndex, end: nextWordIndex });
    if (nextWordIndex < passage.startWordIndex + passage.words.length) {
      this.store.setState({ wordIndex: nextWordIndex, stepId: stepId + 1 });
    } else {
      this.reachSentenceEnd(page, nextWordIndex);
    }
  };

  readonly stopAtTextEnd = (): void => {
    this.stopWith({ kind: "textEnd" });
  };

  readonly dismissStop = (): void => {
    const { page, wordIndex } = this.store.getState();
    this.store.setState({ anchor: { wordIndex }, stop: findStopAround(page, wordIndex) });
  };

  private reachSentenceEnd(page: Page, wordIndex: number): void {
    const gap = findGapAt(page, wordIndex);
    // A gap that began earlier is a note that the user chose to start in, so it is played on.
    if (gap === null || gap.range.start < wordIndex) {
      this.enterSentence(page, wordIndex);
    } else if (gap.shownBlocks.length === 0) {
      this.passGap(page, gap.range);
    } else {
      const indexOnPage = Math.min(wordIndex, page.range.end - 1);
      const anchor = { wordIndex: indexOnPage };
      this.moveTo(page, indexOnPage, { anchor, isPlaying: false, stop: { kind: "gap", gap } });
    }
  }

  private passGap(page: Page, range: WordRange): void {
    this.options.onRead?.(range);
    this.enterSentence(page, range.end);
  }

  private enterSentence(page: Page, wordIndex: number): void {
    if (wordIndex === page.range.end) {
      this.requestNextPage(wordIndex, (nextPage) => this.reachSentenceEnd(nextPage, wordIndex));
    } else if (this.options.shouldPauseAt?.(wordIndex)) {
      this.moveTo(page, wordIndex, { isPlaying: false, stop: { kind: "target" } });
    } else {
      this.moveTo(page, wordIndex, { stop: null });
    }
  }

  private seekInPage(page: Page, wordIndex: number, endWordIndex?: number): void {
    const stop = findStopAround(page, wordIndex);
    const isPlaying = this.store.getState().isPlaying && stop === null;
    this.pausedAt = null;
    this.moveTo(page, wordIndex, { anchor: { wordIndex, endWordIndex }, isPlaying, stop });
  }

  private moveTo(page: Page, wordIndex: number, changes: Partial<PlayerState>): void {
    const state = this.store.getState();
    const isNewPage = page !== state.page;
    this.store.setState({
      page,
      wordIndex,
      stepId: state.stepId + 1,
      anchor: isNewPage ? { wordIndex } : state.anchor,
      passage: getPassage(page, wordIndex),
      isLeadIn: false,
      ...changes,
    });
    if (isNewPage) this.prefetchAround(page);
  }

  private stopWith(stop: PlayerStop): void {
    this.store.setState({ isPlaying: false, isLeadIn: false, stop });
  }

  /** The words that one step back or forward treats as a unit. */
  private getStepRange(): WordRange {
    const { page, wordIndex, stop } = this.store.getState();
    return stop?.kind === "gap" ? stop.gap.range : getSentenceRange(page, wordIndex);
  }

  private requestNextPage(startWordIndex: number, onLoad: (page: Page) => void): void {
    if (startWordIndex < this.text.index.wordCount) this.requestPageOf(startWordIndex, onLoad);
    else this.stopAtTextEnd();
  }

  /** Calls `onLoad` at once for a cached page. A later request cancels an earlier one. */
  private requestPageOf(wordIndex: number, onLoad: (page: Page) => void): void {
    const requestId = ++this.latestRequestId;
    const pageIndex = findPageIndex(this.text.index, wordIndex);
    const cachedPage = this.text.getCachedPage(pageIndex);
    if (cachedPage) {
      onLoad(cachedPage);
      return;
    }
    const retry = (): void => this.requestPageOf(wordIndex, onLoad);
    this.text.loadPage(pageIndex).then(
      (page) => requestId === this.latestRequestId && onLoad(page),
      () => requestId === this.latestRequestId && this.stopWith({ kind: "loadError", retry }),
    );
  }

  private prefetchAround({ pageIndex }: Page): void {
    const pageCount = this.text.index.pageStartWordIndexes.length;
    const neighbors = [pageIndex + 1, pageIndex - 1].filter((i) => i >= 0 && i < pageCount);
    // A failure is reported when the page is requested.
    void Promise.allSettled(neighbors.map((neighbor) => this.text.loadPage(neighbor)));
  }
}

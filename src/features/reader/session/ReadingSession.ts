import { createStore, type StoreApi } from "zustand/vanilla";

import { WORDS_PER_PAGE, type WordRange } from "@/domain/document";
import type { ReadingMode } from "@/domain/library/types";
import { type DailyPlan, getDailyPlan } from "@/domain/plan";
import { countWordsInRanges } from "@/domain/progress";
import { getSessionTarget, type SessionSettings, type SessionTarget } from "@/domain/session";
import type { Session } from "@/domain/study/types";
import type { Unsubscribe } from "@/services/types";
import type { Stores } from "@/stores";

import type { TextPosition } from "../loading/useTextPosition";
import { Player } from "../playback/Player";
import type { PlayerState } from "../playback/playerState";
import { SessionRecorder } from "./SessionRecorder";

interface ReadingSessionState {
  readonly target: SessionTarget;
  /** The session's first target once it is reached. Later targets are shown but do not pause. */
  readonly reachedTarget: SessionTarget | null;
  /** Where "Back to where I was" leads; null when it is not offered. */
  readonly returnWordIndex: number | null;
}

/** One sitting with a text: its player, its target, its jumps and when its progress is saved. */
export class ReadingSession {
  readonly documentId: string;
  readonly player: Player;
  readonly store: StoreApi<ReadingSessionState>;
  private readonly stores: Stores;
  private readonly recorder: SessionRecorder;
  private settings: SessionSettings = { mode: "spot", wpm: null, noiseOn: false };
  private wordCountSinceJump = 0;
  private subscriptions: Unsubscribe[] = [];

  /** The document's study and progress must be loaded in `stores`. */
  constructor(stores: Stores, documentId: string, position: TextPosition) {
    this.stores = stores;
    this.documentId = documentId;
    this.player = new Player({
      ...position,
      clock: stores.services.clock,
      onRead: (range) => this.recordRead(range),
      onSeek: (wordIndex) => this.updateTargetAfterSeek(wordIndex),
      shouldPauseAt: (wordIndex) => this.checkTarget(wordIndex),
    });
    this.recorder = new SessionRecorder(stores, documentId, () => this.getWordIndex());
    this.store = createStore<ReadingSessionState>(() => ({
      target: this.findTarget(position.wordIndex),
      reachedTarget: null,
      returnWordIndex: null,
    }));
    if (this.isAtFinishedEnd()) this.player.stopAtTextEnd();
  }

  get id(): string {
    return this.recorder.sessionId;
  }

  /** The stored Session keeps the latest mode and speed, and whether noise was ever on. */
  updateSettings(settings: SessionSettings): void {
    this.settings = { ...settings, noiseOn: settings.noiseOn || this.settings.noiseOn };
  }

  start(breathingMin: Session["breathingMin"]): void {
    this.recorder.start(this.settings, breathingMin);
    this.subscriptions = [
      this.player.store.subscribe((state, previous) => {
        if (isSavePoint(state, previous, this.settings.mode)) this.recorder.save();
      }),
      this.stores.services.appLifecycle.subscribe((isForeground) => {
        if (isForeground) return;
        this.player.pause();
        this.recorder.save();
      }),
    ];
  }

  /** Safe to call again. */
  end(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.player.pause();
    this.recorder.end(this.settings);
  }

  /** Seeks and offers the way back. Jumps with no reading between them share one origin. */
  readonly jumpTo = (wordIndex: number, endWordIndex?: number): void => {
    const currentWordIndex = this.getWordIndex();
    const { returnWordIndex } = this.store.getState();
    const originWordIndex =
      this.wordCountSinceJump === 0 ? (returnWordIndex ?? currentWordIndex) : currentWordIndex;
    this.wordCountSinceJump = 0;
    this.store.setState({
      returnWordIndex: originWordIndex === wordIndex ? null : originWordIndex,
    });
    this.seek(wordIndex, endWordIndex);
  };

  readonly jumpBack = (): void => {
    const { returnWordIndex } = this.store.getState();
    if (returnWordIndex !== null) this.jumpTo(returnWordIndex);
    this.dismissReturn();
  };

  readonly dismissReturn = (): void => {
    this.store.setState({ returnWordIndex: null });
  };

  readonly restartText = (): void => {
    this.dismissReturn();
    this.seek(this.player.text.index.bodyStartWordIndex);
  };

  private seek(wordIndex: number, endWordIndex?: number): void {
    const isNearby = Math.abs(wordIndex - this.getWordIndex()) < WORDS_PER_PAGE;
    if (!isNearby) this.store.setState({ target: this.findTarget(wordIndex) });
    this.player.seek(wordIndex, endWordIndex);
  }

  /** A target that the user has stepped out of was not reached by reading, so it is replaced. */
  private updateTargetAfterSeek(wordIndex: number): void {
    const { range } = this.store.getState().target;
    const isInTarget = wordIndex >= range.start && wordIndex < range.end;
    if (!isInTarget) this.store.setState({ target: this.findTarget(wordIndex) });
  }

  private recordRead(range: WordRange): void {
    this.recorder.addReadRange(range);
    this.wordCountSinceJump += range.end - range.start;
    const isOffered = this.store.getState().returnWordIndex !== null;
    if (isOffered && this.wordCountSinceJump > WORDS_PER_PAGE) this.dismissReturn();
  }

  /** Sets the next target when `wordIndex` reaches this one, and returns whether to pause there. */
  private checkTarget(wordIndex: number): boolean {
    const { target, reachedTarget } = this.store.getState();
    const isPassed = wordIndex >= target.range.end;
    // Skipped sentences do not count towards the quota, so its position alone does not reach it.
    const isReached =
      target.kind === "quota" ? this.getPlan().remainingTodayWordCount === 0 : isPassed;
    const shouldPause = isReached && reachedTarget === null;
    if (shouldPause) this.store.setState({ reachedTarget: target });
    if (isPassed || isReached) this.store.setState({ target: this.findTarget(wordIndex) });
    return shouldPause;
  }

  private findTarget(wordIndex: number): SessionTarget {
    return getSessionTarget({
      index: this.player.text.index,
      wordIndex,
      wpm: this.stores.getLibrary().preferences.wpm,
      plan: this.getPlan(),
      readRanges: this.recorder.getProgress().readRanges,
    });
  }

  private getPlan(): DailyPlan {
    return getDailyPlan({
      exam: this.stores.getStudy(this.documentId)?.exam ?? null,
      wordCount: this.player.text.index.wordCount,
      progress: this.recorder.getProgress(),
      today: this.recorder.getToday(),
    });
  }

  private getWordIndex(): number {
    return this.player.store.getState().wordIndex;
  }

  private isAtFinishedEnd(): boolean {
    const lastWord = { start: this.getWordIndex(), end: this.player.text.index.wordCount };
    const { readRanges } = this.recorder.getProgress();
    return lastWord.end - lastWord.start === 1 && countWordsInRanges(readRanges, lastWord) === 1;
  }
}

/** A pause, a stop, a seek or a page turn. In Spot and Line a new page is only a word change. */
function isSavePoint(state: PlayerState, previous: PlayerState, mode: ReadingMode): boolean {
  const hasMoved = state.anchor !== previous.anchor;
  if (state.isPlaying) return hasMoved && mode === "page";
  // Scrolling through a table replaces its stop continuously.
  const hasStopped =
    state.stop !== previous.stop && state.stop !== null && state.stop.kind !== "gap";
  return previous.isPlaying || hasStopped || hasMoved;
}

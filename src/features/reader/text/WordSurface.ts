import { createContext } from "react";
import type { HostInstance } from "react-native";
import { createStore } from "zustand";

import type { WordRange } from "@/domain/document";
import type { WordBox } from "@/domain/pacing";

/** A background colour behind a range of words. */
export interface WordMark {
  readonly range: WordRange;
  readonly color: string;
  /** Also colours the space after the last word, so that moving the end needs no new layout. */
  readonly coversTrailingSpace?: boolean;
}

interface MarkState {
  /** A later mark covers an earlier one. */
  readonly marks: readonly WordMark[];
  /** The selection under the finger, which covers all `marks`. */
  readonly dragMark: WordMark | null;
}

/**
 * The views and marks of all the words of one page. Rows subscribe to the marks themselves, so a
 * change renders only the words that it affects.
 */
export class WordSurface {
  readonly markStore = createStore<MarkState>(() => ({ marks: [], dragMark: null }));
  private readonly wordViews = new Map<number, HostInstance>();
  private originView: HostInstance | null = null;

  /** Ref callback for the view that boxes are relative to. */
  readonly setOriginView = (view: HostInstance | null): void => {
    this.originView = view;
  };

  setWordView(wordIndex: number, view: HostInstance | null): void {
    if (view) this.wordViews.set(wordIndex, view);
    else this.wordViews.delete(wordIndex);
  }

  measureHeight(): number {
    return this.originView?.getBoundingClientRect().height ?? 0;
  }

  /** Measures synchronously. A word that is not mounted has an empty box. */
  measureWord(wordIndex: number): WordBox {
    return this.measureRelativeTo(this.originView?.getBoundingClientRect(), wordIndex);
  }

  measureRange({ start, end }: WordRange): WordBox[] {
    const origin = this.originView?.getBoundingClientRect();
    return Array.from({ length: end - start }, (_, i) => this.measureRelativeTo(origin, start + i));
  }

  private measureRelativeTo(origin: WordBox | undefined, wordIndex: number): WordBox {
    const box = this.wordViews.get(wordIndex)?.getBoundingClientRect();
    if (!box || !origin) return { x: 0, y: 0, width: 0, height: 0 };
    return { x: box.x - origin.x, y: box.y - origin.y, width: box.width, height: box.height };
  }
}

export const WordSurfaceContext = createContext<WordSurface | null>(null);

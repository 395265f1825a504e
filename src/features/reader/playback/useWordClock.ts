import { useCallback, useEffect, useLayoutEffect, useMemo } from "react";
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";

import { getWord } from "@/domain/document";
import {
  type CommittedWord,
  getWordDurationsMs,
  INITIAL_WORD_CLOCK,
  stepWordClock,
  type WordClock,
} from "@/domain/pacing";

import type { Player } from "./Player";

interface DisplayedWord extends CommittedWord {
  readonly wordIndex: number;
}

export interface WordTiming {
  readonly clock: SharedValue<WordClock>;
  readonly word: SharedValue<DisplayedWord>;
}

/**
 * Runs the word clock on the UI thread while `player` plays at `wpm`; a null `wpm` leaves the timing
 * to speech. The caller renders on every word and must be the leaf that displays it, because the
 * clock times a word only once that render is committed.
 */
export function useWordClock(player: Player, wpm: number | null): WordTiming {
  "use no memo"; // The React Compiler would remove the `useCallback` around the frame callback.
  const { page, wordIndex, stepId, isPlaying } = useStore(player.store);
  const durationsMs = useMemo(
    () => (wpm === null ? [] : getWordDurationsMs(page, wpm)),
    [page, wpm],
  );
  const durationMs = durationsMs[wordIndex - page.range.start] ?? Infinity;
  const isRepeat =
    wordIndex > page.range.start &&
    getWord(page, wordIndex - 1).text === getWord(page, wordIndex).text;
  const clock = useSharedValue(INITIAL_WORD_CLOCK);
  const word = useSharedValue<DisplayedWord>({ stepId, wordIndex, durationMs });

  useLayoutEffect(() => {
    word.set({ stepId, wordIndex, durationMs, isRepeat });
  }, [word, stepId, wordIndex, durationMs, isRepeat]);

  const { finishStep } = player;
  // A frame callback whose identity changes is registered anew and loses a frame.
  const handleFrame = useCallback(
    (frame: FrameInfo) => {
      "worklet";
      const previous = clock.get();
      const committedWord = word.get();
      const next = stepWordClock(previous, committedWord, frame.timeSincePreviousFrame ?? 0);
      clock.set(next);
      const wasFinished = previous.isFinished && previous.stepId === next.stepId;
      if (next.isFinished && !wasFinished) scheduleOnRN(finishStep, committedWord.stepId);
    },
    [clock, word, finishStep],
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  const isRunning = isPlaying && wpm !== null;
  useEffect(() => {
    if (!isRunning) return;
    frameCallback.setActive(true);
    return () => {
      frameCallback.setActive(false);
      clock.set(INITIAL_WORD_CLOCK);
    };
  }, [frameCallback, clock, isRunning]);

  return { clock, word };
}

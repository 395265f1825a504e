import { useCallback, useEffect, useState } from "react";
import {
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type BreathingPhase, getBreathingState } from "@/domain/breathing/getBreathingState";

interface BreathingClock {
  readonly elapsedMs: SharedValue<number>;
  readonly phase: BreathingPhase;
  readonly remainingSeconds: number;
}

/**
 * Counts frame time on the UI thread. Everything is derived from that count and nothing from an
 * animation, because the system's reduced-motion setting makes animations finish at once.
 */
export function useBreathingClock(durationMs: number, isRunning: boolean): BreathingClock {
  "use no memo"; // The React Compiler would remove the `useCallback` around the frame callback.
  const elapsedMs = useSharedValue(0);
  const [phase, setPhase] = useState<BreathingPhase>("inhale");
  const [remainingSeconds, setRemainingSeconds] = useState(durationMs / 1000);

  // Memoised: a new callback would restart the frame timing and lose a frame on each render.
  const advanceClock = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      elapsedMs.set(Math.min(durationMs, elapsedMs.get() + (timeSincePreviousFrame ?? 0)));
    },
    [durationMs, elapsedMs],
  );
  const frameCallback = useFrameCallback(advanceClock, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  useAnimatedReaction(
    // The last phase stays on screen while the Reader opens.
    () => getBreathingState(Math.min(elapsedMs.get(), durationMs - 1), durationMs).phase,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setPhase, current);
    },
  );
  useAnimatedReaction(
    () => Math.ceil((durationMs - elapsedMs.get()) / 1000),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setRemainingSeconds, current);
    },
  );

  return { elapsedMs, phase, remainingSeconds };
}

import { useFocusEffect } from "@react-navigation/native";
import { startTransition, useCallback, useState } from "react";

const IDLE_DELAY_MS = 500;

/**
 * True from `IDLE_DELAY_MS` after the screen gains the focus until it loses it. Both changes are
 * transitions, so neither delays the first frame of the screen that is opening.
 */
export function useIsIdleInFocus(): boolean {
  const [isIdle, setIsIdle] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => startTransition(() => setIsIdle(true)), IDLE_DELAY_MS);
      return () => {
        clearTimeout(timer);
        startTransition(() => setIsIdle(false));
      };
    }, []),
  );
  return isIdle;
}

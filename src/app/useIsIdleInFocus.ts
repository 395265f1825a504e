import { useIsFocused } from "@react-navigation/native";
import { startTransition, useEffect, useState } from "react";

const IDLE_DELAY_MS = 500;

/** True from `IDLE_DELAY_MS` after the screen gains the focus until it loses it. */
export function useIsIdleInFocus(): boolean {
  const isFocused = useIsFocused();
  const [hasDelayPassed, setHasDelayPassed] = useState(false);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => startTransition(() => setHasDelayPassed(true)), IDLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayPassed(false);
    };
  }, [isFocused]);
  return hasDelayPassed;
}

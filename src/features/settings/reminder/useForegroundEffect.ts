import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/stores";

/** Runs `effect` on mount and on each return to the foreground, which also retries a failure. */
export function useForegroundEffect(effect: () => Promise<void>): void {
  const { appLifecycle } = useServices();
  const runEffect = useEffectEvent(() => void effect().catch(() => undefined));

  useEffect(() => {
    runEffect();
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) runEffect();
    });
  }, [appLifecycle]);
}

import { millisecondsInMinute } from "date-fns/constants";

import type { Clock } from "./types";

/** Notifies at the start of each minute, so that a new date is seen at midnight. */
export function createDeviceClock(): Clock {
  return {
    now: () => Date.now(),
    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
        timer = setTimeout(() => {
          scheduleTick();
          listener();
        }, delayMs);
      }
      scheduleTick();
      return () => clearTimeout(timer);
    },
  };
}

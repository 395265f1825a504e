import { millisecondsInDay } from "date-fns/constants";

import type { Timestamp } from "@/domain/calendar/calendarDate";
import type { Clock } from "@/services/types";

import { createEmitter } from "./createEmitter";

export interface FakeClock extends Clock {
  set(time: Timestamp | Date): void;
  advance(durationMs: number): void;
  advanceDays(dayCount: number): void;
  /** Returns to the time of the base clock. */
  reset(): void;
}

/** Monday 1 March 2027, 09:00 local time. */
const START_TIME = new Date(2027, 2, 1, 9).getTime();

const STOPPED_CLOCK: Clock = { now: () => START_TIME, subscribe: () => () => undefined };

/** Runs at a settable offset from `baseClock`, which by default stands still. */
export function createFakeClock(baseClock: Clock = STOPPED_CLOCK): FakeClock {
  const changes = createEmitter();
  let offsetMs = 0;

  function setOffset(nextOffsetMs: number): void {
    offsetMs = nextOffsetMs;
    changes.emit();
  }

  return {
    now: () => baseClock.now() + offsetMs,
    subscribe(listener) {
      const unsubscribeBase = baseClock.subscribe(listener);
      const unsubscribeChanges = changes.subscribe(listener);
      return () => {
        unsubscribeBase();
        unsubscribeChanges();
      };
    },
    set: (time) => setOffset(Number(time) - baseClock.now()),
    advance: (durationMs) => setOffset(offsetMs + durationMs),
    advanceDays: (dayCount) => setOffset(offsetMs + dayCount * millisecondsInDay),
    reset: () => setOffset(0),
  };
}

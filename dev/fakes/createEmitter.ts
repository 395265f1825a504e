import type { Unsubscribe } from "@/services/types";

interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}

/** Holds an event that has no listener for the first subscriber, as when it launches the app. */
export function createLaunchEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  const heldEvents: Event[] = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      for (const event of heldEvents.splice(0)) listener(event);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      if (listeners.size === 0) heldEvents.push(event);
      for (const listener of [...listeners]) listener(event);
    },
  };
}

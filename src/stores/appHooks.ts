import { useStore } from "zustand";

import { type CalendarDate, type Timestamp, toCalendarDate } from "@/domain/calendar/calendarDate";
import type { Entitlement } from "@/domain/entitlement/types";
import { findDocument } from "@/domain/library/library";
import type { DocumentMetadata, Library, Preferences } from "@/domain/library/types";

import type { LoadStatus } from "./createStores";
import { useStores } from "./StoresProvider";

export function useLoadStatus(): LoadStatus {
  return useStore(useStores().state.loadStatus);
}

/** True while a change is only in memory because its write failed. `Stores.flush` retries. */
export function useHasFailedWrite(): boolean {
  return useStore(useStores().state.writeQueue.hasFailedWrite);
}

/** `selector` must return a stored object or a primitive, never a newly built object. */
export function useLibrary<Selection>(selector: (library: Library) => Selection): Selection {
  return useStore(useStores().state.library.state, selector);
}

/** Subscribes to one preference, so that a change of another renders nothing. */
export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useLibrary((library) => library.preferences[key]);
}

/** Undefined once the document is deleted. */
export function useDocument(documentId: string): DocumentMetadata | undefined {
  return useLibrary((library) => findDocument(library, documentId));
}

export function useEntitlement(): Entitlement {
  return useStore(useStores().state.entitlement.state);
}

/** Refreshed each minute and on foreground. To stamp an event, call `clock.now()` instead. */
export function useNow(): Timestamp {
  return useStore(useStores().state.now);
}

export function useToday(): CalendarDate {
  return useStore(useStores().state.now, toCalendarDate);
}

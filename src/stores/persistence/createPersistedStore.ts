import { createStore, type StoreApi } from "zustand/vanilla";

import { assertStorable, type StoredFormat } from "@/domain/storage/storedFormat";
import type { KeyValueStorage } from "@/services/types";

import { createSlotStorage } from "./createSlotStorage";
import type { WriteQueue } from "./createWriteQueue";

/**
 * Must be pure. Returning `state` itself skips the write. A result that violates the stored format
 * makes the update throw, because storing it would make the whole value unreadable.
 */
export type Updater<State> = (state: State) => State;

export interface PersistedStoreOptions<State> {
  readonly storage: KeyValueStorage;
  readonly writeQueue: WriteQueue;
  readonly name: string;
  readonly format: StoredFormat<State>;
  readonly initialState: State;
}

export interface PersistedStore<State> {
  readonly state: StoreApi<State>;
  /** Resolves with whether a stored value existed. */
  load(): Promise<boolean>;
  /** Changes the state now and saves it in the background. Throws before `load` has succeeded. */
  update(updater: Updater<State>): void;
  /** Saves first and changes the state afterwards, so a rejection leaves both unchanged. */
  commit(updater: Updater<State>): Promise<void>;
}

export function createPersistedStore<State extends object>({
  storage,
  writeQueue,
  name,
  format,
  initialState,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const slots = createSlotStorage(storage, name, format);
  const state = createStore(() => initialState);
  let isLoaded = false;

  function computeNextState(updater: Updater<State>): State {
    const nextState = updater(state.getState());
    assertStorable(format, nextState, state.getState());
    return nextState;
  }

  return {
    state,
    async load() {
      const storedState = await slots.read();
      state.setState(storedState ?? initialState, true);
      isLoaded = true;
      return storedState !== null;
    },
    update(updater) {
      if (!isLoaded) throw new Error(`Cannot update "${name}" before load() has succeeded.`);
      const nextState = computeNextState(updater);
      if (nextState === state.getState()) return;
      state.setState(nextState, true);
      writeQueue.schedule(name, () => slots.write(state.getState()));
    },
    commit(updater) {
      return writeQueue.run(async () => {
        await slots.writeMirrored(computeNextState(updater));
        // Applied again, so that an update made during the write is kept.
        state.setState(updater(state.getState()), true);
      });
    },
  };
}

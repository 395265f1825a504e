import { createStore, type StoreApi } from "zustand/vanilla";

import { assertStorable } from "@/domain/storage/storedFormat";

import type { PersistedStoreOptions, Updater } from "./createPersistedStore";
import { createSlotStorage, type SlotStorage } from "./createSlotStorage";
import { getDocumentValueName } from "./storageKeys";

export type ByDocumentId<Value> = Readonly<Partial<Record<string, Value>>>;

interface DocumentStoreState<Value> {
  readonly values: ByDocumentId<Value>;
  readonly loadErrors: ByDocumentId<Error>;
}

interface DocumentStoreOptions<Value> extends PersistedStoreOptions<Value> {
  readonly hasDocument: (documentId: string) => boolean;
  /** Adjusts a value that was read from storage before it enters the store. */
  readonly prepareValue?: (documentId: string, value: Value) => Promise<Value>;
}

/** One lazily loaded, separately saved value per document. */
export interface DocumentStore<Value> {
  readonly state: StoreApi<DocumentStoreState<Value>>;
  /** The loads requested in one tick change `state` once. A failed load is attempted again. */
  load(documentId: string): Promise<Value>;
  /** Resolves when the loads in flight have succeeded or failed. */
  waitForLoads(): Promise<void>;
  /** Applies `updater` now when loaded, and otherwise after the load. Ignores an unknown id. */
  update(documentId: string, updater: Updater<Value>): void;
  /** Stores the first value of a document that is not in the library yet. */
  create(documentId: string, value: Value): Promise<void>;
  /** Drops the in-memory state of the documents that have left the library. */
  evictRemovedDocuments(): void;
}

interface Entry<Value> {
  readonly slots: SlotStorage<Value>;
  readonly deferredUpdaters: Updater<Value>[];
  pendingLoad: Promise<void> | null;
}

export function createDocumentStore<Value extends object>(
  options: DocumentStoreOptions<Value>,
): DocumentStore<Value> {
  const { storage, writeQueue, name, format, initialState, hasDocument, prepareValue } = options;
  const state = createStore<DocumentStoreState<Value>>(() => ({ values: {}, loadErrors: {} }));
  const entries = new Map<string, Entry<Value>>();
  let nextBatch: { documentIds: string[]; completion: Promise<void> } | null = null;

  function createSlots(documentId: string): SlotStorage<Value> {
    return createSlotStorage(storage, getDocumentValueName(documentId, name), format);
  }

  function getEntry(documentId: string): Entry<Value> {
    const entry = entries.get(documentId) ?? {
      slots: createSlots(documentId),
      deferredUpdaters: [],
      pendingLoad: null,
    };
    entries.set(documentId, entry);
    return entry;
  }

  async function readValue(documentId: string): Promise<Value> {
    const value = (await getEntry(documentId).slots.read()) ?? initialState;
    return prepareValue ? prepareValue(documentId, value) : value;
  }

  async function loadBatch(documentIds: readonly string[]): Promise<void> {
    const values: Record<string, Value> = {};
    const newErrors: Record<string, Error> = {};
    await Promise.all(
      documentIds.map(async (documentId) => {
        try {
          values[documentId] = await readValue(documentId);
        } catch (cause) {
          const message = `Cannot load the ${name} of document "${documentId}".`;
          newErrors[documentId] = new Error(message, { cause });
        }
      }),
    );
    state.setState((previous) => ({
      values: { ...previous.values, ...values },
      loadErrors: { ...filterByKey(previous.loadErrors, (id) => !values[id]), ...newErrors },
    }));
    for (const documentId of documentIds) {
      const entry = getEntry(documentId);
      entry.pendingLoad = null;
      if (!values[documentId]) continue;
      for (const updater of entry.deferredUpdaters.splice(0)) update(documentId, updater);
    }
  }

  function addToBatch(documentId: string): Promise<void> {
    if (!nextBatch) {
      const documentIds: string[] = [];
      const completion = Promise.resolve().then(() => {
        nextBatch = null;
        return loadBatch(documentIds);
      });
      nextBatch = { documentIds, completion };
    }
    nextBatch.documentIds.push(documentId);
    return nextBatch.completion;
  }

  async function load(documentId: string): Promise<Value> {
    if (!state.getState().values[documentId]) {
      await (getEntry(documentId).pendingLoad ??= addToBatch(documentId));
    }
    const { values, loadErrors } = state.getState();
    const value = values[documentId];
    if (!value) throw loadErrors[documentId] ?? new Error(`Document "${documentId}" was deleted.`);
    return value;
  }

  async function waitForLoads(): Promise<void> {
    await Promise.all([...entries.values()].map(({ pendingLoad }) => pendingLoad));
  }

  function update(documentId: string, updater: Updater<Value>): void {
    if (!hasDocument(documentId)) return;
    const entry = getEntry(documentId);
    const { values } = state.getState();
    const value = values[documentId];
    if (!value) {
      entry.deferredUpdaters.push(updater);
      entry.pendingLoad ??= addToBatch(documentId);
      return;
    }
    const nextValue = updater(value);
    if (nextValue === value) return;
    assertStorable(format, nextValue, value);
    state.setState({ values: { ...values, [documentId]: nextValue } });
    writeQueue.schedule(getDocumentValueName(documentId, name), async () => {
      const latestValue = state.getState().values[documentId];
      if (latestValue && hasDocument(documentId)) await entry.slots.write(latestValue);
    });
  }

  async function create(documentId: string, value: Value): Promise<void> {
    const slots = createSlots(documentId);
    await slots.read();
    await writeQueue.run(() => slots.write(value));
  }

  function evictRemovedDocuments(): void {
    for (const documentId of [...entries.keys()]) {
      if (!hasDocument(documentId)) entries.delete(documentId);
    }
    state.setState(({ values, loadErrors }) => ({
      values: filterByKey(values, hasDocument),
      loadErrors: filterByKey(loadErrors, hasDocument),
    }));
  }

  return { state, load, waitForLoads, update, create, evictRemovedDocuments };
}

function filterByKey<Value>(
  record: ByDocumentId<Value>,
  isKept: (key: string) => boolean,
): ByDocumentId<Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => isKept(key)));
}

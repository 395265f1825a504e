import { createStore, type StoreApi } from "zustand/vanilla";

import type { Timestamp } from "@/domain/calendar/calendarDate";
import type { DocumentText } from "@/domain/document/types";
import { recordTrialExpiry } from "@/domain/entitlement";
import type { Entitlement } from "@/domain/entitlement/types";
import type { Library, Preferences } from "@/domain/library/types";
import type { Progress } from "@/domain/progress/types";
import { NewerFormatError } from "@/domain/storage/storedFormat";
import type { Study } from "@/domain/study/types";
import type { Services, Unsubscribe } from "@/services/types";

import { type BackupActions, createBackupActions } from "./createBackupActions";
import { createDocumentActions, type DocumentActions } from "./createDocumentActions";
import { createDocumentStaging } from "./createDocumentStaging";
import { createDocumentTextCache } from "./createDocumentTextCache";
import { createStateStores, type StateStores } from "./createStateStores";
import type { Updater } from "./persistence/createPersistedStore";

export type LoadStatus = "loading" | "ready" | "failed" | "newerVersion";

export interface Stores extends DocumentActions, BackupActions {
  readonly services: Services;
  /** For the hooks of this directory. Features use the hooks and the methods below. */
  readonly state: StateStores & {
    readonly loadStatus: StoreApi<LoadStatus>;
    readonly now: StoreApi<Timestamp>;
  };
  /** Reads the library and the entitlement. Never rejects; call it again to retry a failure. */
  load(): Promise<LoadStatus>;
  /** Removes what an interrupted import, delete or restore left behind. Never rejects. */
  removeOrphans(): Promise<void>;
  /** Keeps the time current and retries failed writes, until the result is called. */
  startMonitoring(): Unsubscribe;
  /** Finishes waiting writes and retries failed ones; resolves with whether all succeeded. */
  flush(): Promise<boolean>;

  getLibrary(): Library;
  getEntitlement(): Entitlement;
  /** Undefined until loaded. */
  getStudy(documentId: string): Study | undefined;
  /** Undefined until loaded. */
  getProgress(documentId: string): Progress | undefined;
  loadStudy(documentId: string): Promise<Study>;
  loadProgress(documentId: string): Promise<Progress>;
  openDocumentText(documentId: string): Promise<DocumentText>;
  getOpenDocumentText(documentId: string): DocumentText | undefined;

  updateLibrary(updater: Updater<Library>): void;
  updatePreferences(patch: Partial<Preferences>): void;
  updateEntitlement(updater: Updater<Entitlement>): void;
  updateStudy(documentId: string, updater: Updater<Study>): void;
  updateProgress(documentId: string, updater: Updater<Progress>): void;
}

export function createStores(services: Services): Stores {
  const stateStores = createStateStores(services.keyValueStorage);
  const { library, entitlement, study, progress, writeQueue } = stateStores;
  const staging = createDocumentStaging(services, stateStores);
  const textCache = createDocumentTextCache(services.documentFiles);
  const loadStatus = createStore<LoadStatus>(() => "loading");
  const now = createStore(() => services.clock.now());
  let currentLoad: Promise<LoadStatus> | null = null;
  let hasFoundStoredLibrary = false;

  function refreshTime(): void {
    now.setState(services.clock.now());
    if (loadStatus.getState() !== "ready") return;
    entitlement.update((state) => recordTrialExpiry(state, now.getState()));
  }

  async function readStoredState(): Promise<LoadStatus> {
    try {
      [hasFoundStoredLibrary] = await Promise.all([
        library.load(),
        entitlement.load(),
        // Runs before the first import can start. Leftover cache files must not block the launch.
        services.documentFiles.clearCache().catch(() => undefined),
      ]);
      loadStatus.setState("ready");
      refreshTime();
    } catch (error) {
      currentLoad = null;
      loadStatus.setState(error instanceof NewerFormatError ? "newerVersion" : "failed");
    }
    return loadStatus.getState();
  }

  async function removeOrphans(): Promise<void> {
    // Android drops a database that it cannot open, so a missing library proves nothing.
    if (!hasFoundStoredLibrary) return;
    await staging.removeOrphans().catch(() => undefined);
  }

  function startMonitoring(): Unsubscribe {
    function refresh(): void {
      refreshTime();
      void writeQueue.flush();
    }
    const unsubscribeClock = services.clock.subscribe(refresh);
    const unsubscribeLifecycle = services.appLifecycle.subscribe(refresh);
    refreshTime();
    return () => {
      unsubscribeClock();
      unsubscribeLifecycle();
    };
  }

  return {
    ...createDocumentActions(services, stateStores, staging),
    ...createBackupActions(services, stateStores, staging),
    services,
    state: { ...stateStores, loadStatus, now },
    load: () => (currentLoad ??= readStoredState()),
    removeOrphans,
    startMonitoring,
    async flush() {
      // An update that waits for its value to load is not in the write queue yet.
      await Promise.all([study.waitForLoads(), progress.waitForLoads()]);
      return writeQueue.flush();
    },

    getLibrary: library.state.getState,
    getEntitlement: entitlement.state.getState,
    getStudy: (documentId) => study.state.getState().values[documentId],
    getProgress: (documentId) => progress.state.getState().values[documentId],
    loadStudy: study.load,
    loadProgress: progress.load,
    openDocumentText: textCache.open,
    getOpenDocumentText: textCache.getOpenText,

    updateLibrary: library.update,
    updatePreferences(patch) {
      library.update((state) => ({ ...state, preferences: { ...state.preferences, ...patch } }));
    },
    updateEntitlement(updater) {
      entitlement.update(updater);
      refreshTime();
    },
    updateStudy: study.update,
    updateProgress: progress.update,
  };
}

import { type Entitlement, INITIAL_ENTITLEMENT } from "@/domain/entitlement/types";
import { findDocument, INITIAL_LIBRARY } from "@/domain/library/library";
import type { Library } from "@/domain/library/types";
import { closeInterruptedSessions } from "@/domain/progress/closeInterruptedSessions";
import { EMPTY_PROGRESS, type Progress } from "@/domain/progress/types";
import {
  ENTITLEMENT_FORMAT,
  LIBRARY_FORMAT,
  PROGRESS_FORMAT,
  STUDY_FORMAT,
} from "@/domain/storage/formats";
import { EMPTY_STUDY, type Study } from "@/domain/study/types";
import type { KeyValueStorage } from "@/services/types";

import { createDocumentStore, type DocumentStore } from "./persistence/createDocumentStore";
import { createPersistedStore, type PersistedStore } from "./persistence/createPersistedStore";
import { createWriteQueue, type WriteQueue } from "./persistence/createWriteQueue";

export interface StateStores {
  readonly writeQueue: WriteQueue;
  readonly library: PersistedStore<Library>;
  readonly entitlement: PersistedStore<Entitlement>;
  readonly study: DocumentStore<Study>;
  readonly progress: DocumentStore<Progress>;
}

export function createStateStores(storage: KeyValueStorage): StateStores {
  const writeQueue = createWriteQueue();
  const library = createPersistedStore({
    storage,
    writeQueue,
    name: "library",
    format: LIBRARY_FORMAT,
    initialState: INITIAL_LIBRARY,
  });
  const entitlement = createPersistedStore({
    storage,
    writeQueue,
    name: "entitlement",
    format: ENTITLEMENT_FORMAT,
    initialState: INITIAL_ENTITLEMENT,
  });

  function hasDocument(documentId: string): boolean {
    return findDocument(library.state.getState(), documentId) !== undefined;
  }

  const progress = createDocumentStore({
    storage,
    writeQueue,
    name: "progress",
    format: PROGRESS_FORMAT,
    initialState: EMPTY_PROGRESS,
    hasDocument,
  });
  const study = createDocumentStore({
    storage,
    writeQueue,
    name: "study",
    format: STUDY_FORMAT,
    initialState: EMPTY_STUDY,
    hasDocument,
    // A study is read once per launch, so an open session in it belongs to an earlier launch.
    async prepareValue(documentId, storedStudy) {
      if (storedStudy.sessions.every(({ endedAt }) => endedAt !== null)) return storedStudy;
      // Unreadable progress reports its own error and must not also block the reviews.
      const { sessionCheckpoint } = await progress.load(documentId).catch(() => EMPTY_PROGRESS);
      return closeInterruptedSessions(storedStudy, sessionCheckpoint);
    },
  });

  return { writeQueue, library, entitlement, study, progress };
}

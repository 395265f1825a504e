import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import type { DocumentText } from "@/domain/document/types";
import type { Progress } from "@/domain/progress/types";
import type { Study } from "@/domain/study/types";

import { useLibrary } from "./appHooks";
import type { ByDocumentId, DocumentStore } from "./persistence/createDocumentStore";
import { runAfterPaint } from "./runAfterPaint";
import { useStores } from "./StoresProvider";

/** Failures are published in the store's `loadErrors`, so the rejections are not needed here. */
function requestValues<Value>(store: DocumentStore<Value>, documentIds: readonly string[]): void {
  void Promise.allSettled(documentIds.map(store.load));
}

function useDocumentValue<Value>(
  store: DocumentStore<Value>,
  documentId: string,
): Value | undefined {
  useEffect(() => requestValues(store, [documentId]), [store, documentId]);
  return useStore(store.state, ({ values }) => values[documentId]);
}

/** Undefined until loaded; `useDocumentLoadError` reports a failure. */
export function useStudy(documentId: string): Study | undefined {
  return useDocumentValue(useStores().state.study, documentId);
}

/** Undefined until loaded; `useDocumentLoadError` reports a failure. */
export function useProgress(documentId: string): Progress | undefined {
  return useDocumentValue(useStores().state.progress, documentId);
}

/** Loads every study in one batch. An entry is undefined until then, or when its load failed. */
export function useAllStudies(): ByDocumentId<Study> {
  const { study } = useStores().state;
  const documents = useLibrary((library) => library.documents);
  useEffect(() => {
    const documentIds = documents.map(({ id }) => id);
    return runAfterPaint(() => requestValues(study, documentIds));
  }, [study, documents]);
  return useStore(study.state, ({ values }) => values);
}

/** Non-null while the study or the progress of the document cannot be read. */
export function useDocumentLoadError(documentId: string): { retry: () => void } | null {
  const { study, progress } = useStores().state;
  const hasStudyError = useStore(study.state, ({ loadErrors }) => documentId in loadErrors);
  const hasProgressError = useStore(progress.state, ({ loadErrors }) => documentId in loadErrors);
  const hasError = hasStudyError || hasProgressError;

  return useMemo(() => {
    if (!hasError) return null;
    return {
      retry() {
        requestValues(study, [documentId]);
        requestValues(progress, [documentId]);
      },
    };
  }, [hasError, study, progress, documentId]);
}

export type DocumentTextState =
  | { readonly status: "loading" }
  | { readonly status: "error"; readonly retry: () => void }
  | { readonly status: "ready"; readonly text: DocumentText };

const LOADING_TEXT: DocumentTextState = { status: "loading" };

export function useDocumentText(documentId: string): DocumentTextState {
  const stores = useStores();
  const [result, setResult] = useState<{ documentId: string; state: DocumentTextState } | null>(
    () => {
      const text = stores.getOpenDocumentText(documentId);
      return text ? { documentId, state: { status: "ready", text } } : null;
    },
  );
  const hasResult = result?.documentId === documentId;

  useEffect(() => {
    if (hasResult) return;
    let isCurrent = true;
    function publishState(state: DocumentTextState): void {
      if (isCurrent) setResult({ documentId, state });
    }
    stores.openDocumentText(documentId).then(
      (text) => publishState({ status: "ready", text }),
      () => publishState({ status: "error", retry: () => setResult(null) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [stores, documentId, hasResult]);

  return hasResult ? result.state : LOADING_TEXT;
}

import { useEffect, useState } from "react";

import type { DocumentText, SearchMatch } from "@/domain/document";

const DEBOUNCE_MS = 250;

export interface TextSearch {
  readonly status: "idle" | "searching" | "done" | "error";
  readonly matches: readonly SearchMatch[];
  readonly retry: () => void;
}

interface SearchResult {
  readonly query: string;
  readonly status: "searching" | "done" | "error";
  readonly matches: readonly SearchMatch[];
}

/** Searches `text` once `query` has stopped changing. Matches arrive while the search runs. */
export function useTextSearch(text: DocumentText, query: string, isEnabled: boolean): TextSearch {
  const [result, setResult] = useState<SearchResult | null>(null);
  const isSettled = result?.query === query && result.status !== "searching";

  useEffect(() => {
    if (!isEnabled || query === "" || isSettled) return;
    const controller = new AbortController();
    let matches: readonly SearchMatch[] = [];

    function publish(status: SearchResult["status"]): void {
      if (!controller.signal.aborted) setResult({ query, status, matches });
    }
    function onMatches(batch: readonly SearchMatch[]): void {
      matches = [...matches, ...batch];
      publish("searching");
    }
    const timer = setTimeout(() => {
      text.search(query, { onMatches, signal: controller.signal }).then(
        () => publish("done"),
        () => publish("error"),
      );
    }, DEBOUNCE_MS);

    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isEnabled, isSettled, query, text]);

  const retry = (): void => setResult(null);
  if (query === "") return { status: "idle", matches: [], retry };
  if (result?.query !== query) return { status: "searching", matches: [], retry };
  return { status: result.status, matches: result.matches, retry };
}

import { useEffect, useState } from "react";

import { type DocumentText, findPageIndex, type Page } from "@/domain/document";
import { type Stores, useStores } from "@/stores";

export interface TextPosition {
  readonly text: DocumentText;
  /** The page that holds `wordIndex`. */
  readonly page: Page;
  readonly wordIndex: number;
}

type TextPositionState =
  | { readonly status: "loading" }
  | { readonly status: "error"; readonly retry: () => void }
  | { readonly status: "ready"; readonly position: TextPosition };

/**
 * Loads a document's study, progress and the page of `wordIndex`, by default the resume position.
 * When `wordIndex` changes, the previous result stays until the new page has loaded.
 */
export function useTextPosition(documentId: string, wordIndex?: number): TextPositionState {
  const stores = useStores();
  const [state, setState] = useState<TextPositionState>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function retry(): void {
      setState({ status: "loading" });
      setAttemptCount(attemptCount + 1);
    }
    loadTextPosition(stores, documentId, wordIndex).then(
      (position) => isCurrent && setState({ status: "ready", position }),
      () => isCurrent && setState({ status: "error", retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [stores, documentId, wordIndex, attemptCount]);

  return state;
}

async function loadTextPosition(
  stores: Stores,
  documentId: string,
  requestedWordIndex: number | undefined,
): Promise<TextPosition> {
  const [text, progress] = await Promise.all([
    stores.openDocumentText(documentId),
    stores.loadProgress(documentId),
    stores.loadStudy(documentId),
  ]);
  const wordIndex = Math.min(requestedWordIndex ?? progress.progressWord, text.index.wordCount - 1);
  return { text, wordIndex, page: await text.loadPage(findPageIndex(text.index, wordIndex)) };
}

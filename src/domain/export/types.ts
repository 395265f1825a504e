import type { DocumentIndex } from "../document";
import type { HighlightWithCard, RecallSentence } from "../study";

export interface StudyNotes {
  readonly title: string;
  /** In reading order. */
  readonly entries: readonly HighlightWithCard[];
  readonly recallSentences: readonly RecallSentence[];
  /** Null when the document's text cannot be read; the export then has no chapters. */
  readonly index: DocumentIndex | null;
}

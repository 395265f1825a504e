import { createYieldPoint } from "../createYieldPoint";
import { createDocumentText, parseIndex } from "../document";
import type { Library } from "../library/types";
import type { BackupDocument, BackupText } from "./types";

export function assertConsistentLibrary({ documents }: Library): void {
  if (new Set(documents.map(({ id }) => id)).size < documents.length) {
    throw new Error("Two documents have the same id.");
  }
  if (documents.filter(({ isStarter }) => isStarter).length > 1) {
    throw new Error("More than one document has isStarter set.");
  }
}

/** Checks the references between stored values, which their schemas cannot see. */
export function assertConsistentDocument({ metadata, study, progress }: BackupDocument): void {
  const wordIndexes = [
    progress.progressWord,
    study.exam?.range?.end ?? 0,
    ...progress.readRanges.map(({ end }) => end),
    ...study.highlights.map(({ endWord }) => endWord),
  ];
  if (wordIndexes.some((wordIndex) => wordIndex > metadata.wordCount)) {
    throw new Error(`A word index of "${metadata.id}" exceeds wordCount ${metadata.wordCount}.`);
  }
  const highlightIds = new Set(study.highlights.map(({ id }) => id));
  if (study.cards.some(({ highlightId }) => !highlightIds.has(highlightId))) {
    throw new Error(`A card of "${metadata.id}" refers to a missing highlight.`);
  }
}

/** Rejects unless the index has `wordCount` words and every chunk matches it. */
export async function validateText(text: BackupText, wordCount: number): Promise<void> {
  const index = parseIndex(text.indexJson);
  if (index.wordCount !== wordCount) {
    throw new Error(`The index has ${index.wordCount} words; expected ${wordCount}.`);
  }
  const documentText = createDocumentText(index, async (i) => text.chunkJsons[i] ?? "");
  const yieldIfBusy = createYieldPoint();
  for (const pageIndex of index.chunkStartPageIndexes) {
    await documentText.loadPage(pageIndex);
    await yieldIfBusy();
  }
}

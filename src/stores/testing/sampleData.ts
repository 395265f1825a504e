import { createProse, createTestSource } from "@/domain/document/testing/createTestDocument";
import { markRangeRead } from "@/domain/progress";
import { buildCard, buildHighlight, TODAY } from "@/domain/study/testing/builders";
import { EMPTY_STUDY, type Study } from "@/domain/study/types";

import type { Stores } from "../createStores";
import { launchStores } from "./launchStores";

/** Returns a study with `cardCount` highlights of a typical length, each with a new card. */
function createSampleStudy(documentId: string, cardCount: number): Study {
  const highlights = Array.from({ length: cardCount }, (_, index) =>
    buildHighlight({ id: `highlight-${index}`, documentId, startWord: index % 10, endWord: 10 }),
  );
  const cards = highlights.map(({ id }, index) =>
    buildCard({ id: `card-${index}`, highlightId: id }),
  );
  return { ...EMPTY_STUDY, highlights, cards };
}

/** Adds and saves a partly read document with cards, and returns its id. */
export async function addStudiedDocument(
  stores: Stores,
  { title = "Biology", wordCount = 20, cardCount = 2 } = {},
) {
  const { id } = await stores.addDocument(createTestSource([createProse(wordCount)], { title }));
  stores.updateStudy(id, () => createSampleStudy(id, cardCount));
  stores.updateProgress(id, (progress) => ({
    ...markRangeRead(progress, { start: 0, end: 10 }, TODAY),
    progressWord: 10,
  }));
  await stores.flush();
  return id;
}

/** Returns the text of a backup of the documents called `titles`. */
export async function createSampleBackup(titles: string[]) {
  const { stores, services } = await launchStores();
  for (const title of titles) await addStudiedDocument(stores, { title });
  stores.updatePreferences({ wpm: 320 });
  stores.updateLibrary((library) => ({
    ...library,
    hasCompletedOnboarding: true,
    hasAddedStarter: true,
  }));
  await stores.saveBackup();
  return services.sharing.textFiles[0]!.text;
}

/** Reads everything that the user can see, with each document id replaced by its position. */
export async function readUserData(stores: Stores): Promise<unknown> {
  const library = stores.getLibrary();
  const documents = await Promise.all(
    library.documents.map(async ({ id }) => {
      const text = await stores.openDocumentText(id);
      return {
        study: await stores.loadStudy(id),
        progress: await stores.loadProgress(id),
        pages: await Promise.all(text.index.chunkStartPageIndexes.map((i) => text.loadPage(i))),
      };
    }),
  );
  const positions = new Map(library.documents.map(({ id }, index) => [id, `document-${index}`]));
  return JSON.parse(
    JSON.stringify({ library, documents }, (_, value) => positions.get(value) ?? value),
  );
}

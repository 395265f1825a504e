import { createId } from "@/domain/createId";
import { getRangeText, type SourceDocument, type WordRange } from "@/domain/document";
import { createTestSource } from "@/domain/document/testing/createTestDocument";
import { addHighlight } from "@/domain/study";
import type { HighlightTag } from "@/domain/study/types";

import { createLayoutSample } from "../samples/createLayoutSample";
import { createSampleDocument, type SampleOptions } from "../samples/createSampleDocument";
import { WIDE_TABLE_BLOCKS } from "../samples/readerSamples";
import { createReaderScenario } from "./reader";
import type { Scenario, ScenarioContext, ScenarioRoute, Scenarios } from "./types";

const BOOK = { wordCount: 4_000 };

/** Sentences and phrases on the first page of the sample document. */
const HIGHLIGHT_RANGES = {
  keypoint: { start: 12, end: 23 },
  date: { start: 29, end: 36 },
  definition: { start: 36, end: 51 },
  unclear: { start: 76, end: 94 },
} as const satisfies Record<HighlightTag, WordRange>;

function createPageRoute(documentId: string): ScenarioRoute {
  return { name: "Reader", params: { documentId, mode: "page", breathingMin: 0 } };
}

function createPageScenario(sample: SampleOptions, wordIndex = 0): Scenario {
  const createSource = (): SourceDocument => createSampleDocument(sample);
  return createReaderScenario({ mode: "page", tier: "free", createSource, wordIndex });
}

async function addHighlightedDocument(context: ScenarioContext): Promise<string> {
  const { stores, services, today } = context;
  const { id: documentId } = await stores.addDocument(createSampleDocument(BOOK));
  const page = await (await stores.openDocumentText(documentId)).loadPage(0);
  for (const [tag, range] of Object.entries(HIGHLIGHT_RANGES) as [HighlightTag, WordRange][]) {
    const highlight = {
      id: createId(),
      documentId,
      startWord: range.start,
      endWord: range.end,
      text: getRangeText(page, range),
      sentenceText: null,
      tag,
      createdAt: services.clock.now(),
    };
    stores.updateStudy(
      documentId,
      (study) => addHighlight(study, highlight, { today, languageCode: "en" }).study,
    );
  }
  return documentId;
}

function createRereadRoute(documentId: string): ScenarioRoute {
  return { name: "Reread", params: { documentId, range: HIGHLIGHT_RANGES.unclear } };
}

export const PAGE_SCENARIOS: Scenarios = {
  "page-start": createPageScenario(BOOK),
  "page-resume": createPageScenario(BOOK, 1_200),
  "page-many-chapters": createPageScenario({ wordCount: 30_000, chapterCount: 300 }, 15_050),
  "page-thousand-words": createPageScenario({ wordCount: 1_000, chapterCount: 1 }, 500),
  "page-million-words": createPageScenario({ wordCount: 1_000_000, chapterCount: 200 }, 500_500),
  "page-speech": createReaderScenario({
    mode: "page",
    createSource: () => createSampleDocument(BOOK),
    preferences: { wpm: 350, fontSize: 32 },
  }),
  "page-layouts": createReaderScenario({
    mode: "page",
    createSource: createLayoutSample,
    hasOriginal: true,
  }),
  "page-wide-table": createReaderScenario({
    mode: "page",
    createSource: () => createTestSource(WIDE_TABLE_BLOCKS, { title: "Lab handbook" }),
    hasOriginal: true,
  }),
  "page-highlights": {
    tier: "free",
    seed: async (context) => [createPageRoute(await addHighlightedDocument(context))],
  },
  "page-reread": {
    tier: "free",
    seed: async (context) => [createRereadRoute(await addHighlightedDocument(context))],
  },
  "page-reread-locked": {
    tier: "trialEnded",
    async seed(context) {
      const { id: freeDocumentId } = await context.stores.addDocument(createLayoutSample());
      context.stores.updateEntitlement((entitlement) => ({ ...entitlement, freeDocumentId }));
      return [createRereadRoute(await addHighlightedDocument(context))];
    },
  },
};

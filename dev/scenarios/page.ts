import { createId } from "@/domain/createId";
import { getRangeText, type SourceDocument, type WordRange } from "@/domain/document";
import { markRangeRead } from "@/domain/progress";
import { addHighlight } from "@/domain/study";
import type { HighlightTag } from "@/domain/study/types";

import { createLayoutSample } from "../samples/createLayoutSample";
import { createSampleDocument } from "../samples/createSampleDocument";
import type { Scenario, ScenarioContext, ScenarioRoute, Scenarios } from "./types";

/** Sentences and phrases on the first page of the sample document. */
const HIGHLIGHT_RANGES = {
  keypoint: { start: 12, end: 23 },
  date: { start: 29, end: 36 },
  definition: { start: 36, end: 51 },
  unclear: { start: 77, end: 95 },
} as const satisfies Record<HighlightTag, WordRange>;

function createPageRoute(documentId: string): ScenarioRoute {
  return { name: "Reader", params: { documentId, mode: "page", breathingMin: 0 } };
}

function createPageScenario(createSource: () => SourceDocument, progressWord = 0): Scenario {
  return {
    tier: "free",
    async seed({ stores, today }) {
      const { id } = await stores.addDocument(createSource());
      await stores.updateProgress(id, (progress) => ({
        ...(progressWord > 0
          ? markRangeRead(progress, { start: 0, end: progressWord }, today)
          : progress),
        progressWord,
      }));
      return [createPageRoute(id)];
    },
  };
}

async function addHighlightedDocument(context: ScenarioContext): Promise<string> {
  const { stores, services, today } = context;
  const { id: documentId } = await stores.addDocument(createSampleDocument({ wordCount: 4_000 }));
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
    await stores.updateStudy(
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
  "page-start": createPageScenario(() => createSampleDocument({ wordCount: 4_000 })),
  "page-resume": createPageScenario(() => createSampleDocument({ wordCount: 4_000 }), 1_200),
  "page-many-chapters": createPageScenario(
    () => createSampleDocument({ wordCount: 30_000, chapterCount: 300 }),
    15_050,
  ),
  "page-thousand-words": createPageScenario(
    () => createSampleDocument({ wordCount: 1_000, chapterCount: 1 }),
    500,
  ),
  "page-million-words": createPageScenario(
    () => createSampleDocument({ wordCount: 1_000_000, chapterCount: 200 }),
    500_500,
  ),
  "page-layouts": {
    tier: "free",
    async seed({ stores }) {
      const original = { fileName: "handbook.pdf", bytes: new Uint8Array(1) };
      const { id } = await stores.addDocument(createLayoutSample(), { original });
      return [createPageRoute(id)];
    },
  },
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

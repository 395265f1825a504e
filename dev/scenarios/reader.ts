import { addCalendarDays } from "@/domain/calendar/calendarDate";
import type { SourceDocument } from "@/domain/document";
import { createTestSource } from "@/domain/document/testing/createTestDocument";
import type { Tier } from "@/domain/entitlement";
import type { Preferences, ReadingMode } from "@/domain/library/types";
import { createExam } from "@/domain/plan";
import { markRangeRead } from "@/domain/progress";

import { createSampleDocument } from "../samples/createSampleDocument";
import {
  LONG_SENTENCE,
  MEMBRANE_WORD_INDEX,
  MIXED_BLOCKS,
  OSMOSIS_BLOCKS,
} from "../samples/readerSamples";
import type { Scenario, Scenarios } from "./types";

interface ReaderScenarioOptions {
  readonly mode?: ReadingMode;
  readonly tier?: Tier;
  readonly createSource?: () => SourceDocument;
  /** The resume position. The words before it were read today. */
  readonly wordIndex?: number;
  readonly daysUntilExam?: number;
  readonly preferences?: Partial<Preferences>;
  readonly hasOriginal?: boolean;
  readonly areFilesMissing?: boolean;
  readonly shouldAutoPlay?: boolean;
}

function createOsmosisSource(): SourceDocument {
  return createTestSource(OSMOSIS_BLOCKS, { title: "Cell structure" });
}

export function createReaderScenario({
  mode = "spot",
  tier = "trial",
  createSource = createOsmosisSource,
  wordIndex = 0,
  daysUntilExam,
  preferences,
  hasOriginal = false,
  areFilesMissing = false,
  shouldAutoPlay = false,
}: ReaderScenarioOptions = {}): Scenario {
  return {
    tier,
    async seed({ stores, services, today }) {
      const original = hasOriginal
        ? { fileName: "cells.pdf", bytes: new Uint8Array(1) }
        : undefined;
      const { id: documentId } = await stores.addDocument(createSource(), { original });
      stores.updatePreferences({ defaultMode: mode, isBreathingOn: false, ...preferences });
      stores.updateProgress(documentId, (progress) => ({
        ...markRangeRead(progress, { start: 0, end: wordIndex }, today),
        progressWord: wordIndex,
      }));
      if (daysUntilExam !== undefined) {
        const exam = createExam(addCalendarDays(today, daysUntilExam), today);
        stores.updateStudy(documentId, (study) => ({ ...study, exam }));
      }
      services.storageFaults.areFilesMissing = areFilesMissing;
      return [{ name: "Reader", params: { documentId, mode, breathingMin: 0, shouldAutoPlay } }];
    },
  };
}

function createTextScenario(text: string, options?: ReaderScenarioOptions): Scenario {
  return createReaderScenario({ createSource: () => createTestSource([text]), ...options });
}

const BOOK = { createSource: createSampleDocument, daysUntilExam: 10, hasOriginal: true };
const AT_MEMBRANE = { wordIndex: MEMBRANE_WORD_INDEX };
const VERSE = "Roots drink,\nstems lift,\nleaves let go.";
const ARABIC_SENTENCE =
  "يتحرك الماء عبر الغشاء نحو الجانب الذي يحتوي على مذاب أكثر. ولا يكلف ذلك الخلية أي طاقة.";

export const READER_SCENARIOS: Scenarios = {
  "reader-spot": createReaderScenario(AT_MEMBRANE),
  "reader-line": createReaderScenario({ ...AT_MEMBRANE, mode: "line" }),
  "reader-lead-in": createReaderScenario({ ...AT_MEMBRANE, shouldAutoPlay: true }),
  "reader-free": createReaderScenario({ ...AT_MEMBRANE, tier: "free" }),
  "reader-book": createReaderScenario({ ...BOOK, wordIndex: 780 }),
  "reader-book-page": createReaderScenario({ ...BOOK, wordIndex: 780, mode: "page" }),
  "reader-near-quota": createReaderScenario({
    ...BOOK,
    wordIndex: 1248,
    preferences: { wpm: 600 },
  }),
  "reader-figures": createReaderScenario({
    createSource: () => createTestSource(MIXED_BLOCKS, { title: "Kinds of cell" }),
    preferences: { wpm: 600 },
    hasOriginal: true,
  }),
  "reader-long-sentence": createTextScenario(LONG_SENTENCE, { mode: "line", wordIndex: 50 }),
  "reader-long-word": createTextScenario("Electroencephalographically."),
  "reader-right-to-left": createTextScenario(ARABIC_SENTENCE, { mode: "line", wordIndex: 13 }),
  "reader-verse": createReaderScenario({
    mode: "line",
    createSource: () => createTestSource([{ kind: "verse", text: VERSE }]),
  }),
  "reader-repeated-word": createTextScenario("She had had enough.", { preferences: { wpm: 100 } }),
  "reader-one-word": createTextScenario("Breathe."),
  "reader-empty-shelf": { tier: "trial" },
  "reader-missing-text": createReaderScenario({ areFilesMissing: true }),
};

import { addCalendarDays } from "@/domain/calendar/calendarDate";
import { patchDocument } from "@/domain/library/library";
import { markRangeRead } from "@/domain/progress";
import { editCard, recordGrade, setExamDate } from "@/domain/study";
import type { Study } from "@/domain/study/types";

import { createSampleDocument, type SampleOptions } from "../samples/createSampleDocument";
import { createNumberedStudy, createSampleStudy } from "../samples/createSampleStudy";
import type { Scenario, ScenarioContext, ScenarioRoute, Scenarios } from "./types";

const LONG_TITLE =
  "An Introduction to the Molecular Biology of the Cell, with Problems and Solutions";
const LONG_TEXT =
  "A membrane that lets some molecules through and holds others back, so that the inside of the cell can differ from its surroundings. ";

interface StudyOptions {
  readonly screen?: "Study" | "Highlights" | "Review" | "Practice";
  readonly document?: SampleOptions;
  /** The sample highlights, or this many numbered cards. */
  readonly cards?: "sample" | number;
  /** Negative for an exam that has passed. */
  readonly daysUntilExam?: number;
  readonly readTodayWordCount?: number;
  readonly updateStudy?: (study: Study, context: ScenarioContext) => Study;
}

async function addStudyDocument(context: ScenarioContext, options: StudyOptions): Promise<string> {
  const { stores, services, today } = context;
  const { cards = "sample", daysUntilExam, readTodayWordCount = 0, updateStudy } = options;
  const { id: documentId } = await stores.addDocument(createSampleDocument(options.document));
  const sampleOptions = { documentId, now: services.clock.now(), today };
  const firstPage = await (await stores.openDocumentText(documentId)).loadPage(0);
  let study =
    cards === "sample"
      ? createSampleStudy(firstPage, sampleOptions)
      : createNumberedStudy(cards, sampleOptions);
  if (daysUntilExam !== undefined) {
    const examDate = addCalendarDays(today, daysUntilExam);
    study = setExamDate(study, examDate, daysUntilExam < 0 ? examDate : today);
  }
  stores.updateStudy(documentId, () => updateStudy?.(study, context) ?? study);
  stores.updateProgress(documentId, (progress) =>
    markRangeRead(progress, { start: 0, end: readTodayWordCount }, today),
  );
  if (readTodayWordCount > 0) {
    const lastReadAt = services.clock.now();
    stores.updateLibrary((library) => patchDocument(library, documentId, { lastReadAt }));
  }
  return documentId;
}

function createRoutes(documentId: string, screen: StudyOptions["screen"]): ScenarioRoute[] {
  const tab: ScenarioRoute = { name: "Tabs", params: { screen: "Study", params: { documentId } } };
  if (screen === "Highlights") return [tab, { name: screen, params: { documentId } }];
  if (screen === "Review" || screen === "Practice") {
    return [tab, { name: "Review", params: { documentId, isPractice: screen === "Practice" } }];
  }
  return [tab];
}

/** Opens the first of `documents`, each a 10,000-word sample unless it says otherwise. */
export function createStudyScenario(...documents: [StudyOptions, ...StudyOptions[]]): Scenario {
  return {
    tier: documents.length > 1 ? "purchased" : "free",
    async seed(context) {
      const [first, ...others] = documents;
      const documentId = await addStudyDocument(context, first);
      for (const options of others) await addStudyDocument(context, options);
      return createRoutes(documentId, first.screen);
    },
  };
}

function createShortDocuments(documentCount: number, cards: number): StudyOptions[] {
  return Array.from({ length: documentCount }, (_, index) => ({
    document: { title: `Lecture ${index + 1}`, wordCount: 200 },
    cards,
  }));
}

function gradeAllCards(study: Study, { today }: ScenarioContext): Study {
  return study.cards.reduce((state, card) => recordGrade(state, card.id, "good", today), study);
}

function lengthenAllCards(study: Study): Study {
  const content = { question: `${LONG_TEXT.repeat(2)}It is ____.`, answer: LONG_TEXT.repeat(3) };
  return study.cards.reduce((state, card) => editCard(state, card.id, content), study);
}

const BENCHMARK_DOCUMENT: StudyOptions = { cards: 100, daysUntilExam: 30 };

export const STUDY_SCENARIOS: Scenarios = {
  study: createStudyScenario(
    { daysUntilExam: 10 },
    { document: { title: "The French Revolution", wordCount: 200 }, cards: 3 },
    { document: { title: "Lecture notes", wordCount: 200 }, cards: 0 },
  ),
  "study-empty": {
    tier: "free",
    seed: async () => [{ name: "Tabs", params: { screen: "Study" } }],
  },
  "study-no-exam": createStudyScenario({}),
  "study-in-progress": createStudyScenario({ daysUntilExam: 28, readTodayWordCount: 280 }),
  "study-today-done": createStudyScenario({ daysUntilExam: 10, readTodayWordCount: 1_300 }),
  "study-all-read": createStudyScenario({
    daysUntilExam: 10,
    readTodayWordCount: 10_000,
    updateStudy: gradeAllCards,
  }),
  "study-review-only": createStudyScenario({ daysUntilExam: 2, readTodayWordCount: 6_000 }),
  "study-exam-today": createStudyScenario({ daysUntilExam: 0 }),
  "study-exam-passed": createStudyScenario({ daysUntilExam: -3 }),
  "study-long": createStudyScenario(
    { document: { title: LONG_TITLE, wordCount: 120_000, chapterCount: 40 }, daysUntilExam: 400 },
    ...createShortDocuments(11, 2),
  ),
  "study-one-word": createStudyScenario({
    document: { title: "Note", wordCount: 1, chapterCount: 1 },
    cards: 0,
    daysUntilExam: 10,
  }),
  "study-sections": {
    tier: "free",
    async seed({ stores, today }) {
      const source = createSampleDocument({ chapterCount: 4 });
      const chapters = source.chapters.map((chapter, index) => ({
        ...chapter,
        level: 1 + (index % 2),
      }));
      const { id } = await stores.addDocument({ ...source, chapters });
      stores.updateStudy(id, (study) => setExamDate(study, addCalendarDays(today, 10), today));
      return createRoutes(id, "Study");
    },
  },
  "study-locked": {
    tier: "trialEnded",
    async seed(context) {
      const freeDocumentId = await addStudyDocument(context, { document: { title: "Notes" } });
      context.stores.updateEntitlement((entitlement) => ({ ...entitlement, freeDocumentId }));
      return createRoutes(await addStudyDocument(context, { daysUntilExam: 10 }), "Study");
    },
  },
  "study-load-error": {
    tier: "free",
    async seed(context) {
      const documentId = await addStudyDocument(context, {});
      await context.stores.flush();
      context.services.storageFaults.failingReadKey = "study";
      return createRoutes(documentId, "Study");
    },
  },
  "study-three-cards": createStudyScenario({ cards: 3 }),
  "study-hundred-cards": createStudyScenario(BENCHMARK_DOCUMENT),
  "study-ten-thousand-cards": createStudyScenario(
    BENCHMARK_DOCUMENT,
    ...createShortDocuments(99, 100),
  ),
  highlights: createStudyScenario({ screen: "Highlights" }),
  "highlights-empty": createStudyScenario({ screen: "Highlights", cards: 0 }),
  "highlights-one-tag": createStudyScenario({ screen: "Highlights", cards: 3 }),
  "highlights-edited": createStudyScenario({ screen: "Highlights", updateStudy: lengthenAllCards }),
  review: createStudyScenario({ screen: "Review", daysUntilExam: 10 }),
  "review-one-card": createStudyScenario({ screen: "Review", cards: 1 }),
  "review-two-rounds": createStudyScenario({ screen: "Review", cards: 23 }),
  "review-long-card": createStudyScenario({ screen: "Review", updateStudy: lengthenAllCards }),
  "review-last-day": createStudyScenario({ screen: "Review", daysUntilExam: 1 }),
  "review-practice": createStudyScenario({ screen: "Practice" }),
  "review-nothing-due": createStudyScenario({ screen: "Review", updateStudy: gradeAllCards }),
  "review-no-cards": createStudyScenario({ screen: "Review", cards: 0 }),
};

import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { addCalendarDays } from "@/domain/calendar/calendarDate";
import { patchDocument } from "@/domain/library/library";
import { createExam } from "@/domain/plan";
import { createStarterDocument } from "@/domain/readingTest/starterDocument";
import type { Session } from "@/domain/study/types";

import { createSampleDocument, type SampleOptions } from "../samples/createSampleDocument";
import type { Scenario, ScenarioContext, ScenarioRoute, Scenarios } from "./types";

const LONG_TITLE =
  "Foundations of Molecular, Cellular and Developmental Biology for the Health Sciences, Second Revised Edition";

/** Adds a document that was last read `daysAgo`, up to `readFraction` of its words. */
async function addReadDocument(
  { stores, services }: ScenarioContext,
  options: SampleOptions,
  readFraction: number,
  daysAgo = 1,
): Promise<string> {
  const { id, wordCount } = await stores.addDocument(createSampleDocument(options));
  const end = Math.round(wordCount * readFraction);
  const lastReadAt = services.clock.now() - daysAgo * millisecondsInDay;
  stores.updateProgress(id, (progress) => ({
    ...progress,
    progressWord: Math.min(end, wordCount - 1),
    readRanges: [{ start: 0, end }],
  }));
  stores.updateLibrary((library) => patchDocument(library, id, { lastReadAt }));
  return id;
}

function addClosedSession(
  { stores, services }: ScenarioContext,
  documentId: string,
  recallSentence: string | null,
): string {
  const endedAt = services.clock.now();
  const session: Session = {
    id: "sample-session",
    documentId,
    mode: "spot",
    startedAt: endedAt - 6 * millisecondsInMinute,
    endedAt,
    wordsRead: 1310,
    wpm: 250,
    breathingMin: 0,
    noiseOn: false,
    recallSentence,
  };
  stores.updateStudy(documentId, (study) => ({ ...study, sessions: [session] }));
  return session.id;
}

async function seedThreeDocuments(context: ScenarioContext): Promise<ScenarioRoute[]> {
  const biologyId = await addReadDocument(context, {}, 0.38);
  await addReadDocument(
    context,
    { title: "The French Revolution", format: "epub", wordCount: 54_000 },
    0.12,
    2,
  );
  await addReadDocument(
    context,
    { title: "Lecture 6: Memory", format: "docx", wordCount: 5000 },
    0.71,
    3,
  );
  const exam = createExam(addCalendarDays(context.today, 10), context.today);
  context.stores.updateStudy(biologyId, (study) => ({ ...study, exam }));
  return [];
}

async function seedManyDocuments(context: ScenarioContext): Promise<ScenarioRoute[]> {
  await addReadDocument(context, { title: LONG_TITLE, wordCount: 900 }, 1);
  await addReadDocument(
    context,
    { title: "Ö", format: "paste", wordCount: 1, chapterCount: 1 },
    1,
    2,
  );
  for (let week = 1; week <= 10; week += 1) {
    await addReadDocument(
      context,
      { title: `Week ${week} notes`, format: "txt", wordCount: 900 },
      week / 12,
      week + 2,
    );
  }
  return [];
}

function createSetupScenario(
  tier: Scenario["tier"],
  title: string | undefined,
  recallSentence: string | null,
): Scenario {
  return {
    tier,
    async seed(context) {
      const documentId = await addReadDocument(context, { title }, 0.38);
      addClosedSession(context, documentId, recallSentence);
      return [{ name: "SessionSetup", params: { documentId } }];
    },
  };
}

export const SHELF_SCENARIOS: Scenarios = {
  "first-launch": { tier: "free", isFirstLaunch: true },
  "shelf-empty": { tier: "free" },
  "shelf-empty-trial": { tier: "trial" },
  "shelf-starter": {
    tier: "free",
    async seed({ stores }) {
      await stores.addDocument(createStarterDocument(), { isStarter: true });
      return [];
    },
  },
  "shelf-one-text": {
    tier: "free",
    async seed(context) {
      await addReadDocument(context, {}, 0.38);
      return [];
    },
  },
  shelf: { tier: "trial", seed: seedThreeDocuments },
  "shelf-locked": { tier: "trialEnded", seed: seedThreeDocuments },
  "shelf-long": { tier: "purchased", seed: seedManyDocuments },
  "shelf-body-finished": {
    tier: "free",
    async seed({ stores, services }) {
      const source = createSampleDocument({ title: "Cell Biology", wordCount: 1000 });
      const bodyStartBlockIndex = source.chapters[1]?.startBlockIndex ?? 0;
      const { id, wordCount } = await stores.addDocument({ ...source, bodyStartBlockIndex });
      stores.updateProgress(id, (progress) => ({
        ...progress,
        progressWord: wordCount - 1,
        readRanges: [{ start: progress.progressWord, end: wordCount }],
      }));
      stores.updateLibrary((library) =>
        patchDocument(library, id, { lastReadAt: services.clock.now() }),
      );
      return [];
    },
  },
  "shelf-many-on-trial": { tier: "trial", seed: seedManyDocuments },
  "shelf-load-error": {
    tier: "trial",
    async seed(context) {
      await seedThreeDocuments(context);
      await context.stores.flush();
      context.services.storageFaults.failingReadKey = "library";
      return [];
    },
  },
  "session-setup": createSetupScenario("trial", undefined, null),
  "session-setup-free": createSetupScenario(
    "free",
    LONG_TITLE,
    "Water crosses the membrane by itself, but big molecules need a protein gate.",
  ),
  "session-recall": {
    tier: "free",
    async seed(context) {
      const documentId = await addReadDocument(context, {}, 0.38);
      return [
        {
          name: "Recall",
          params: { documentId, sessionId: addClosedSession(context, documentId, null) },
        },
      ];
    },
  },
};

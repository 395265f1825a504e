import { markLessonRead } from "@/domain/lessons/lessons";
import { TECHNIQUES } from "@/domain/practice/techniques";

import type { Scenario, ScenarioRoute, Scenarios } from "./types";

const LEARN_TAB: ScenarioRoute = { name: "Tabs", params: { screen: "Learn" } };

function createLearnScenario(...routes: ScenarioRoute[]): Scenario {
  return { tier: "free", seed: async () => [LEARN_TAB, ...routes] };
}

export const LEARN_SCENARIOS: Scenarios = {
  learn: createLearnScenario(),
  "learn-started": {
    tier: "free",
    async seed({ stores, services }) {
      const readingTests = [{ id: "sample", takenAt: services.clock.now(), wpm: 250, correct: 2 }];
      stores.updateLibrary((library) =>
        ["retrieval", "spacing"].reduce(markLessonRead, { ...library, readingTests }),
      );
      return [LEARN_TAB];
    },
  },
  "learn-lesson": createLearnScenario({ name: "Lesson", params: { lessonId: "retrieval" } }),
  "learn-reading-test": createLearnScenario({ name: "ReadingTest" }),
  ...Object.fromEntries(
    TECHNIQUES.map(({ id }) => [
      `learn-${id}`,
      createLearnScenario({ name: "Technique", params: { techniqueId: id } }),
    ]),
  ),
};

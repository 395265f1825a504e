import type { SourceDocument } from "@/domain/document";

import { createSampleDocument } from "../samples/createSampleDocument";
import { createReaderScenario } from "./reader";
import type { Scenario, ScenarioRoute, Scenarios } from "./types";

function createSource(): SourceDocument {
  return createSampleDocument({ wordCount: 900, chapterCount: 1 });
}

function createRouteScenario(getRoute: (documentId: string) => ScenarioRoute): Scenario {
  return {
    tier: "purchased",
    seed: async ({ stores }) => [getRoute((await stores.addDocument(createSource())).id)],
  };
}

const WITH_SPEECH = { createSource, preferences: { isSpeechOn: true } };

export const AUDIO_SCENARIOS = {
  "audio-setup": createRouteScenario((documentId) => ({
    name: "SessionSetup",
    params: { documentId },
  })),
  "audio-breathing": createRouteScenario((documentId) => ({
    name: "Breathing",
    params: { documentId, mode: "page", breathingMin: 1 },
  })),
  "audio-noise": createReaderScenario({ mode: "page", preferences: { isNoiseOn: true } }),
  "audio-speech-spot": createReaderScenario({ ...WITH_SPEECH, mode: "spot" }),
  "audio-speech-line": createReaderScenario({ ...WITH_SPEECH, mode: "line" }),
  "audio-speech-page": createReaderScenario({ ...WITH_SPEECH, mode: "page" }),
  "audio-speech-no-voice": createReaderScenario({
    ...WITH_SPEECH,
    createSource: () => ({ ...createSource(), languageCode: "cy" }),
  }),
} satisfies Scenarios;

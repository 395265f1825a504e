import { AUDIO_SCENARIOS } from "./audio";
import { LEARN_SCENARIOS } from "./learn";
import { PAGE_SCENARIOS } from "./page";
import { READER_SCENARIOS } from "./reader";
import { SETTINGS_SCENARIOS } from "./settings";
import { SHELF_SCENARIOS } from "./shelf";
import { STUDY_SCENARIOS } from "./study";
import type { Scenario, Scenarios } from "./types";

export const SCENARIOS: Scenarios = {
  ...SHELF_SCENARIOS,
  ...READER_SCENARIOS,
  ...PAGE_SCENARIOS,
  ...STUDY_SCENARIOS,
  ...AUDIO_SCENARIOS,
  ...LEARN_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`Scenario "${name}" is not one of ${Object.keys(SCENARIOS).join(", ")}.`);
  return scenario;
}

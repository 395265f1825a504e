import { createSampleDocument } from "../samples/createSampleDocument";
import { createStudyScenario } from "./study";
import type { ScenarioContext, ScenarioRoute, Scenarios } from "./types";

async function seedSettings({ stores }: ScenarioContext): Promise<readonly ScenarioRoute[]> {
  await stores.addDocument(createSampleDocument({ title: "Cell Biology", wordCount: 600 }));
  return [{ name: "Settings" }];
}

function seedReminder(context: ScenarioContext): Promise<readonly ScenarioRoute[]> {
  context.stores.updatePreferences({ reminderTime: "18:30" });
  return seedSettings(context);
}

const LECTURE = { document: { title: "Lecture", wordCount: 200 }, cards: 50 };

export const SETTINGS_SCENARIOS: Scenarios = {
  "settings-free": { tier: "free", seed: seedSettings },
  "settings-reminder": { tier: "trial", seed: seedReminder },
  "settings-purchased": { tier: "purchased", seed: seedSettings },
  "storage-200-documents": createStudyScenario(
    LECTURE,
    ...Array.from({ length: 199 }, () => LECTURE),
  ),
  "settings-about": { tier: "free", seed: async () => [{ name: "Settings" }, { name: "About" }] },
};

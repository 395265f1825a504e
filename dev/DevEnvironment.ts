import type { ControllableServices } from "./fakes/types";
import type { ScenarioServices } from "./scenarios/types";

export interface DevEnvironment {
  readonly services: ScenarioServices;
  /** The fakes that only the browser preview has. */
  readonly previewControls?: Pick<ControllableServices, "reminders" | "systemFont">;
  /** Name of a scenario to apply before the first launch. */
  readonly scenarioName: string | null;
  /** Runs once that scenario is stored, before the app starts. */
  readonly onScenarioApplied?: () => Promise<void>;
  readonly hasMenu: boolean;
}

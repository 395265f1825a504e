import type { Scenarios } from "./types";

export const SETTINGS_SCENARIOS: Scenarios = {};

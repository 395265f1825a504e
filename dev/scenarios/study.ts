import type { Scenarios } from "./types";

export const STUDY_SCENARIOS: Scenarios = {};

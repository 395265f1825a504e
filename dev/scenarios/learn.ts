import type { Scenarios } from "./types";

export const LEARN_SCENARIOS: Scenarios = {};

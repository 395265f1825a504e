import type { Scenarios } from "./types";

export const PAGE_SCENARIOS: Scenarios = {};

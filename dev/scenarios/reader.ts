import type { Scenarios } from "./types";

export const READER_SCENARIOS: Scenarios = {};

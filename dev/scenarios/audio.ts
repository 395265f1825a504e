import type { Scenarios } from "./types";

export const AUDIO_SCENARIOS: Scenarios = {};

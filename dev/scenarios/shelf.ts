import type { Scenarios } from "./types";

export const SHELF_SCENARIOS: Scenarios = {
  "first-launch": { tier: "free", isFirstLaunch: true },
  "shelf-empty": { tier: "free" },
};

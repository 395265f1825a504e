import { countTrialDaysLeft, getTier, recordPurchase, recordTrialExpiry, startTrial } from "./tier";
import { INITIAL_ENTITLEMENT } from "./types";

const HOUR_MS = 3_600_000;
const START = Date.UTC(2027, 2, 10, 12);
const END = START + 7 * 24 * HOUR_MS;
const trial = startTrial(INITIAL_ENTITLEMENT, START);

it("is free before the trial", () => {
  expect(getTier(INITIAL_ENTITLEMENT, START)).toBe("free");
});

it.each([
  { now: START - 48 * HOUR_MS, tier: "trial", dayCount: 7 },
  { now: START, tier: "trial", dayCount: 7 },
  { now: START + 24 * HOUR_MS, tier: "trial", dayCount: 6 },
  { now: END - 1, tier: "trial", dayCount: 1 },
  { now: END, tier: "trialEnded", dayCount: 0 },
])("is $tier with $dayCount days left at $now", ({ now, tier, dayCount }) => {
  expect(getTier(trial, now)).toBe(tier);
  expect(countTrialDaysLeft(trial, now)).toBe(dayCount);
});

it("starts the trial only once", () => {
  expect(startTrial(trial, END + 1)).toBe(trial);
});

it("records no expiry during the trial", () => {
  expect(recordTrialExpiry(trial, END - 1)).toBe(trial);
});

it("does not revive a recorded expiry when the clock is set back", () => {
  expect(getTier(recordTrialExpiry(trial, END), START)).toBe("trialEnded");
});

it("is purchased after the trial has ended", () => {
  expect(getTier(recordPurchase(recordTrialExpiry(trial, END), "token"), END)).toBe("purchased");
});

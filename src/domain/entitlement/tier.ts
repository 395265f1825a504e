import { millisecondsInDay } from "date-fns/constants";

import type { Timestamp } from "../calendar/calendarDate";
import type { Entitlement } from "./types";

export const TRIAL_DAY_COUNT = 7;

export type Tier = "free" | "trial" | "trialEnded" | "purchased";

/** Null until the trial starts. Counted in milliseconds, so daylight saving does not change it. */
function getTrialEndAt(entitlement: Entitlement): Timestamp | null {
  if (entitlement.trialStartedAt === null) return null;
  return entitlement.trialStartedAt + TRIAL_DAY_COUNT * millisecondsInDay;
}

export function getTier(entitlement: Entitlement, now: Timestamp): Tier {
  if (entitlement.purchased) return "purchased";
  const trialEndAt = getTrialEndAt(entitlement);
  if (trialEndAt === null) return "free";
  return entitlement.hasTrialExpired || now >= trialEndAt ? "trialEnded" : "trial";
}

export function hasFullAccess(entitlement: Entitlement, now: Timestamp): boolean {
  const tier = getTier(entitlement, now);
  return tier === "trial" || tier === "purchased";
}

/** Rounded up, so the last 24 hours count as 1. Returns 0 outside the trial. */
export function countTrialDaysLeft(entitlement: Entitlement, now: Timestamp): number {
  const trialEndAt = getTrialEndAt(entitlement);
  if (trialEndAt === null || getTier(entitlement, now) !== "trial") return 0;
  return Math.min(TRIAL_DAY_COUNT, Math.ceil((trialEndAt - now) / millisecondsInDay));
}

/** Returns `entitlement` unchanged when the trial was started before. */
export function startTrial(entitlement: Entitlement, now: Timestamp): Entitlement {
  return entitlement.trialStartedAt === null
    ? { ...entitlement, trialStartedAt: now }
    : entitlement;
}

/** Returns `entitlement` unchanged unless the trial has ended and that is not yet recorded. */
export function recordTrialExpiry(entitlement: Entitlement, now: Timestamp): Entitlement {
  if (entitlement.hasTrialExpired || getTier(entitlement, now) !== "trialEnded") return entitlement;
  return { ...entitlement, hasTrialExpired: true };
}

export function recordPurchase(entitlement: Entitlement, purchaseToken: string): Entitlement {
  return { ...entitlement, purchased: true, purchaseToken };
}

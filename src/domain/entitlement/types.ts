import type { Timestamp } from "../calendar/calendarDate";

export interface Entitlement {
  readonly trialStartedAt: Timestamp | null;
  readonly purchased: boolean;
  readonly purchaseToken: string | null;
  /** Set once the app has seen the trial end, so that setting the clock back does not revive it. */
  readonly hasTrialExpired: boolean;
  readonly hasExplainedTrialEnd: boolean;
  /** The document that stays readable in the free tier when the user has several. */
  readonly freeDocumentId: string | null;
}

export const INITIAL_ENTITLEMENT: Entitlement = {
  trialStartedAt: null,
  purchased: false,
  purchaseToken: null,
  hasTrialExpired: false,
  hasExplainedTrialEnd: false,
  freeDocumentId: null,
};

import type { RootStackParamList } from "@/app/routes";
import type { CalendarDate } from "@/domain/calendar/calendarDate";
import type { Tier } from "@/domain/entitlement";
import type { Services } from "@/services/types";
import type { Stores } from "@/stores";

import type { ControllableServices } from "../fakes/types";

/** The controls that exist on a phone, in the preview and in Jest. */
export type ScenarioServices = Services &
  Pick<ControllableServices, "clock" | "billingStore" | "storageFaults">;

export type ScenarioRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

export interface ScenarioContext {
  readonly stores: Stores;
  readonly services: ScenarioServices;
  readonly today: CalendarDate;
}

export interface Scenario {
  readonly tier: Tier;
  /** Leaves onboarding and the starter passage to the app. Otherwise the Shelf starts empty. */
  readonly isFirstLaunch?: boolean;
  /** Stores the data, and returns the screens to open above the Shelf or in its place ("Tabs"). */
  readonly seed?: (context: ScenarioContext) => Promise<readonly ScenarioRoute[]>;
}

export type Scenarios = Readonly<Record<string, Scenario>>;

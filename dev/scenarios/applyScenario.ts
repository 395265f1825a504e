import type { InitialState } from "@react-navigation/native";
import { millisecondsInDay } from "date-fns/constants";

import { type Timestamp, toCalendarDate } from "@/domain/calendar/calendarDate";
import type { Tier } from "@/domain/entitlement";
import { type Entitlement, INITIAL_ENTITLEMENT } from "@/domain/entitlement/types";
import { createStores } from "@/stores";

import { NO_STORAGE_FAULTS } from "../fakes/addStorageFaults";
import type { Scenario, ScenarioServices } from "./types";

function createEntitlement(tier: Tier, now: Timestamp): Entitlement {
  const changesByTier: Record<Tier, Partial<Entitlement>> = {
    free: {},
    trial: { trialStartedAt: now - 2 * millisecondsInDay },
    trialEnded: {
      trialStartedAt: now - 10 * millisecondsInDay,
      hasTrialExpired: true,
      hasExplainedTrialEnd: true,
    },
    purchased: { purchased: true, purchaseToken: "scenario-token" },
  };
  return { ...INITIAL_ENTITLEMENT, ...changesByTier[tier] };
}

async function eraseStorage({
  keyValueStorage,
  documentFiles,
  storageFaults,
}: ScenarioServices): Promise<void> {
  Object.assign(storageFaults, NO_STORAGE_FAULTS);
  await keyValueStorage.removeMany(await keyValueStorage.getAllKeys());
  for (const id of await documentFiles.listDocumentIds()) await documentFiles.deleteDocument(id);
}

/** Replaces all stored data with that of `scenario`, and returns the screens to start on. */
export async function applyScenario(
  { tier, isFirstLaunch, seed }: Scenario,
  services: ScenarioServices,
): Promise<InitialState | undefined> {
  await eraseStorage(services);
  const stores = createStores(services);
  await stores.load();
  const now = services.clock.now();
  stores.updateEntitlement(() => createEntitlement(tier, now));
  if (!isFirstLaunch) {
    stores.updateLibrary((library) => ({
      ...library,
      hasCompletedOnboarding: true,
      hasAddedStarter: true,
    }));
  }
  const routes = (await seed?.({ stores, services, today: toCalendarDate(now) })) ?? [];
  await stores.flush();
  if (routes.length === 0) return undefined;
  return {
    routes:
      isFirstLaunch || routes[0]?.name === "Tabs" ? [...routes] : [{ name: "Tabs" }, ...routes],
  };
}

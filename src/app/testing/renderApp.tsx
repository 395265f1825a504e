import { act, cleanupAsync, render, screen, userEvent } from "@testing-library/react-native";

import { createFakeServices, type FakeServices } from "../../../dev/fakes/createFakeServices";
import { applyScenario } from "../../../dev/scenarios/applyScenario";
import type { Scenario } from "../../../dev/scenarios/types";
import { createStores } from "../../stores";
import { App } from "../App";

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  // Reanimated stops its frame loop on a timer, which must run before the fake timers are dropped.
  await cleanupAsync();
  await advanceTime();
  jest.useRealTimers();
});

/** Runs timers and promises for `durationMs` of fake time. */
export async function advanceTime(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Awaits `promise` while the fake timers that it may depend on run. */
async function resolveWithTimers<Value>(promise: Promise<Value>) {
  let isSettled = false;
  const result = promise.finally(() => (isSettled = true));
  while (!isSettled) await advanceTime(1);
  return result;
}

/** Starts the whole app on fake timers, after applying `scenario` to `services` when it is given. */
export async function renderApp(
  scenario?: Scenario,
  services: FakeServices = createFakeServices(),
) {
  const initialNavigationState =
    scenario && (await resolveWithTimers(applyScenario(scenario, services)));
  render(<App services={services} initialNavigationState={initialNavigationState} />);
  await advanceTime();
  await advanceTime();
  return { services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/** Presses the control with the accessible `name`, and lets its effects finish. */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(control);
  await advanceTime();
}

/** Returns the stores that a relaunch would load, leaving the running app's disk untouched. */
export async function loadStoredState({ disk }: FakeServices) {
  await advanceTime();
  const stores = createStores(
    createFakeServices({ values: new Map(disk.values), files: new Map(disk.files) }),
  );
  await resolveWithTimers(stores.load());
  const loads = stores
    .getLibrary()
    .documents.flatMap(({ id }) => [stores.loadStudy(id), stores.loadProgress(id)]);
  await resolveWithTimers(Promise.all(loads));
  return stores;
}

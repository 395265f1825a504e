import { act, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { AUDIO_SCENARIOS } from "../../../dev/scenarios/audio";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
}));

/** Opens the Breathing screen, and returns 500 ms into the exercise. */
async function startBreathing(duration = "1 min") {
  const { services } = await renderApp(AUDIO_SCENARIOS["audio-setup"]);
  await pressControl(duration, "radio");
  jest.clearAllMocks();
  await pressControl("Start");
  return services;
}

async function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second++) await advanceTime(1000);
}

it("plays a haptic and announces the phase at each change", async () => {
  await startBreathing();

  await advanceSeconds(9);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
    "Breathe in",
    "A little more",
    "Long breath out",
    "Breathe in",
  ]);
  expect(impactAsync).toHaveBeenCalledTimes(4);
});

it("opens the Reader after 60 s and not before", async () => {
  await startBreathing();

  await advanceSeconds(59);
  expect(screen.getByText("0:01 left")).toBeOnTheScreen();
  expect(screen.getByText("Breathe normally")).toBeOnTheScreen();
  await advanceSeconds(2);

  expect(screen.getByRole("button", { name: "End the session" })).toBeOnTheScreen();
});

it("stays paused after the background until the user resumes", async () => {
  const { appLifecycle } = await startBreathing("3 min");
  await advanceSeconds(4);

  act(() => appLifecycle.setForeground(false));
  await advanceSeconds(5);
  act(() => appLifecycle.setForeground(true));
  await advanceSeconds(5);
  expect(screen.getByText("Paused")).toBeOnTheScreen();
  expect(screen.getByText("2:56 left")).toBeOnTheScreen();
  await pressControl("Keep breathing");
  await advanceTime(500);

  expect(screen.getByText("Long breath out")).toBeOnTheScreen();
  expect(screen.getByText("2:55 left")).toBeOnTheScreen();
});

it("opens the Reader on Skip and stores the chosen duration on the session", async () => {
  const services = await startBreathing("5 min");

  await pressControl("Skip breathing");

  expect(await screen.findByRole("button", { name: "End the session" })).toBeOnTheScreen();
  const stores = await loadStoredState(services);
  const { sessions } = stores.getStudy(stores.getLibrary().documents[0]!.id)!;
  expect(sessions).toMatchObject([{ breathingMin: 5 }]);
});

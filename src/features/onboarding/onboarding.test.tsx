import { act, screen } from "@testing-library/react-native";

import { loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";
import type { Tier } from "@/domain/entitlement";
import { getWordIndex, playFor } from "@/features/reader/testing/readerScreen";

const PASSAGE_DURATION_MS = 75_000;
const NO_ANSWER = "I don’t remember";

const openReadingTest = (tier: Tier = "free") =>
  renderApp({ tier, seed: async () => [{ name: "ReadingTest" }] });

async function takeTest(options: string[]) {
  await pressControl("Start");
  await playFor(PASSAGE_DURATION_MS);
  for (const option of options) {
    await pressControl(option, "radio");
    await pressControl(/Next question|See my suggestion/);
  }
}

describe("first launch", () => {
  it("states what the app does not promise", async () => {
    await renderApp();
    expect(screen.getByText("It won’t make you read faster")).toBeOnTheScreen();
    expect(screen.getByText(/Research doesn’t support that idea/)).toBeOnTheScreen();
  });

  it("goes to the Shelf and stores that onboarding is complete", async () => {
    const { services } = await renderApp();
    await pressControl("Go to my shelf");
    expect(screen.getByRole("heading", { name: "Shelf" })).toBeOnTheScreen();
    expect((await loadStoredState(services)).getLibrary().hasCompletedOnboarding).toBe(true);
  });

  it("leads to the Shelf with no result when the test is left early", async () => {
    const { services } = await renderApp();
    await pressControl("Take the 1-minute reading test");
    await pressControl("Start");
    await pressControl("Close");
    expect(screen.getByRole("heading", { name: "Shelf" })).toBeOnTheScreen();
    expect((await loadStoredState(services)).getLibrary().readingTests).toEqual([]);
  });
});

describe("the reading test, with no document on the Shelf", () => {
  it("counts in before it plays", async () => {
    await openReadingTest();
    await pressControl("Start");
    await playFor(2000);
    expect(screen.getByText("Starting in 1")).toBeOnTheScreen();
    expect(getWordIndex()).toBe(0);
    await playFor(2000);
    expect(getWordIndex()).toBeGreaterThan(0);
  });

  it("pauses in the background and stays paused on return", async () => {
    const { services } = await openReadingTest();
    await pressControl("Start");
    await playFor(5000);
    const wordIndex = getWordIndex();
    expect(wordIndex).toBeGreaterThan(0);
    act(() => services.appLifecycle.setForeground(false));
    act(() => services.appLifecycle.setForeground(true));
    await playFor(2000);
    expect(getWordIndex()).toBe(wordIndex);
    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });

  it("stores the result and leaves the preferences until asked", async () => {
    const { services } = await openReadingTest();
    await takeTest(["A lake", "Five minutes", NO_ANSWER]);
    expect(screen.getByRole("heading", { name: "Try Page" })).toBeOnTheScreen();

    await pressControl("Go to my shelf");
    expect((await loadStoredState(services)).getLibrary()).toMatchObject({
      readingTests: [{ wpm: 250, correct: 1, takenAt: services.clock.now() }],
      preferences: { defaultMode: "spot" },
    });
  });

  it("makes the suggested mode the default with one tap", async () => {
    const { services } = await openReadingTest("purchased");
    await takeTest(["A glacier", "Five minutes", "Quebec"]);
    await pressControl("Make Line my default");
    expect(screen.getByRole("heading", { name: "Shelf" })).toBeOnTheScreen();
    expect((await loadStoredState(services)).getLibrary().preferences.defaultMode).toBe("line");
  });
});

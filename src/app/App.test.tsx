import { act, screen } from "@testing-library/react-native";

import { SCENARIOS } from "../../dev/scenarios";
import { advanceTime, loadStoredState, pressControl, renderApp } from "./testing/renderApp";

describe("a failed load", () => {
  it("overwrites nothing", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-load-error"]);
    const { writeCount } = services.storageFaults;
    await pressControl("Try again");
    expect(screen.getByText("Couldn’t open your shelf")).toBeOnTheScreen();
    expect(services.storageFaults.writeCount).toBe(writeCount);
  });

  it("opens the Shelf once a retry succeeds", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-load-error"]);
    services.storageFaults.failingReadKey = null;
    await pressControl("Try again");
    expect(await screen.findByText("The French Revolution")).toBeOnTheScreen();
  });
});

describe("a failed write", () => {
  async function changeSettingOnFullDisk() {
    const { services } = await renderApp(SCENARIOS["session-setup"]);
    services.storageFaults.isDiskFull = true;
    await pressControl("3 min", "radio");
    return services;
  }

  it("is shown", async () => {
    await changeSettingOnFullDisk();
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  it("is stored by a retry", async () => {
    const services = await changeSettingOnFullDisk();
    services.storageFaults.isDiskFull = false;
    await pressControl(/Try again/);
    expect((await loadStoredState(services)).getLibrary().preferences.breathingMinutes).toBe(3);
  });
});

describe("a crash", () => {
  const UNRENDERABLE_SCENARIO = { tier: "free", seed: async () => [{ name: "Recall" }] } as const;

  it("offers a way back to the Shelf", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
    await renderApp(UNRENDERABLE_SCENARIO);
    consoleError.mockRestore();
    await pressControl("Back to my shelf");
    expect(screen.getByRole("heading", { name: "Shelf" })).toBeOnTheScreen();
  });
});

it("follows a change of the phone's text size", async () => {
  const { services } = await renderApp(SCENARIOS["shelf-empty"]);
  act(() => services.systemFont.setScale(1.5));
  await advanceTime();
  expect(screen.getByText("Import a file")).toHaveStyle({ fontSize: 24 });
});

import { act, screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { createFakeServices, type FakeServices } from "../../../dev/fakes/createFakeServices";
import { SETTINGS_SCENARIOS } from "../../../dev/scenarios/settings";
import { version } from "../../../package.json";

const DENIED_BANNER = /Notifications are off/;

async function getStoredPreferences(services: FakeServices) {
  return (await loadStoredState(services)).getLibrary().preferences;
}

async function returnToForeground(services: FakeServices) {
  act(() => services.appLifecycle.setForeground(true));
  await advanceTime();
}

describe("reading defaults", () => {
  it.each([
    { row: "Default mode, Spot", option: "Page", expected: { defaultMode: "page" } },
    { row: "Default font, Book", option: "Dyslexia", expected: { font: "dyslexic" } },
    { row: "Theme, Auto", option: "Sepia", expected: { theme: "sepia" } },
  ])("stores $expected in the free tier", async ({ row, option, expected }) => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-free"]);

    await pressControl(row);
    await pressControl(option, "radio");

    expect(await getStoredPreferences(services)).toMatchObject(expected);
  });

  it("makes Line the default only after an unlock", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-free"]);
    await pressControl("Default mode, Spot");

    await pressControl("Line, in the full version", "radio");
    expect((await getStoredPreferences(services)).defaultMode).toBe("spot");

    await pressControl(/^Try everything free/);
    expect((await getStoredPreferences(services)).defaultMode).toBe("line");
  });

  it("shows Spot in place of Line once the trial has ended", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-reminder"]);
    await pressControl("Default mode, Spot");
    await pressControl("Line", "radio");
    await pressControl("Done");

    act(() => services.clock.advanceDays(8));

    expect(screen.getByRole("button", { name: "Default mode, Spot" })).toBeOnTheScreen();
  });
});

describe("the reminder", () => {
  it("asks for permission only when it is switched on", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-free"]);
    expect(services.reminders.calls).not.toContain("requestPermission");

    await pressControl("Daily reminder", "switch");

    expect(services.reminders.calls).toContain("requestPermission");
    expect(services.reminders.scheduledTime).toBe("18:00");
  });

  it("moves to the saved time", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-reminder"]);

    await pressControl(/^Time/);
    await pressControl("Increase Hour");
    await pressControl("Decrease Minute");
    await pressControl("Save");

    expect(services.reminders.scheduledTime).toBe("19:25");
    expect((await getStoredPreferences(services)).reminderTime).toBe("19:25");
  });

  it("is cancelled when it is switched off", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-reminder"]);

    await pressControl("Daily reminder", "switch");

    expect(services.reminders.scheduledTime).toBeNull();
  });

  it("is scheduled at launch and again on each foreground", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-reminder"]);

    await returnToForeground(services);

    expect(services.reminders.calls).toEqual(["schedule", "schedule"]);
  });

  it("shows the banner only after a denied attempt, with a link to the phone's settings", async () => {
    const services = createFakeServices();
    services.reminders.permission = "denied";
    await renderApp(SETTINGS_SCENARIOS["settings-free"], services);
    expect(screen.queryByText(DENIED_BANNER)).toBeNull();

    await pressControl("Daily reminder", "switch");
    await pressControl(DENIED_BANNER);

    expect(screen.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
    expect(services.reminders.scheduledTime).toBeNull();
    expect(services.reminders.calls).toContain("openSystemSettings");
  });

  it("stops when the permission is revoked and resumes when it returns", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-reminder"]);

    services.reminders.permission = "denied";
    await returnToForeground(services);
    expect(screen.getByText(DENIED_BANNER)).toBeOnTheScreen();
    expect(services.reminders.scheduledTime).toBeNull();

    services.reminders.permission = "granted";
    await returnToForeground(services);
    expect(screen.queryByText(DENIED_BANNER)).toBeNull();
    expect(services.reminders.scheduledTime).toBe("18:30");
  });

  it("stays off and says so when scheduling fails", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-free"]);
    jest.spyOn(services.reminders, "schedule").mockRejectedValue(new Error("Scheduling failed."));

    await pressControl("Daily reminder", "switch");

    expect(screen.getByText(/Couldn’t update the reminder/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Daily reminder" })).not.toBeChecked();
  });

  it("opens Study on a tap while another screen is open", async () => {
    const { services } = await renderApp(SETTINGS_SCENARIOS["settings-reminder"]);

    act(() => services.reminders.simulateTap());
    await advanceTime();

    expect(screen.getByRole("heading", { name: "Study" })).toBeOnTheScreen();
  });

  it("opens Study on the tap that launched the app", async () => {
    const services = createFakeServices();
    services.reminders.simulateTap();

    await renderApp({ tier: "free" }, services);

    expect(screen.getByRole("heading", { name: "Study" })).toBeOnTheScreen();
  });
});

it("shows the version, the promises and the font licence in About", async () => {
  await renderApp(SETTINGS_SCENARIOS["settings-free"]);

  await pressControl("About Stillpage");
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText("It won’t silence your inner voice")).toBeOnTheScreen();

  await pressControl("SIL Open Font License 1.1");
  expect(screen.getByText("PERMISSION & CONDITIONS")).toBeOnTheScreen();
});

it("opens the permission notice of the word lists from About", async () => {
  await renderApp(SETTINGS_SCENARIOS["settings-about"]);
  await pressControl(/^SCOWL word lists/);
  expect(screen.getByText(/^Permission to use, copy, modify/)).toBeOnTheScreen();
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";

import { advanceTime, pressControl, renderApp } from "@/app/testing/renderApp";

import { SCENARIOS } from "../../../dev/scenarios";

async function listFocusedLabels(buttonNames) {
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
  const labels = [];
  await renderApp(SCENARIOS.shelf);
  sendEvent.mockImplementation(({ props }) =>
    labels.push(props["aria-label"] ?? props.accessibilityLabel),
  );
  for (const name of buttonNames) await pressControl(name);
  return labels;
}

describe("a sheet", () => {
  it("hides the screen behind it from screen readers", async () => {
    await renderApp(SCENARIOS["shelf-empty"]);
    await pressControl("Add a text");
    expect(screen.queryByRole("heading", { name: "Shelf" })).toBeNull();
  });

  it("takes the screen reader's focus and returns it to its opener", async () => {
    const labels = await listFocusedLabels(["More for Biology of the Cell", "Dismiss"]);
    expect(labels).toEqual(["Biology of the Cell", "More for Biology of the Cell"]);
  });

  it("that replaces a menu returns the focus to the menu's opener", async () => {
    const labels = await listFocusedLabels(["More for Biology of the Cell", "Rename", "Cancel"]);
    expect(labels).toEqual(["Biology of the Cell", "Rename", "More for Biology of the Cell"]);
  });

  it("has a native view to receive VoiceOver's escape gesture", async () => {
    await renderApp(SCENARIOS.shelf);
    await pressControl("Add a text");
    expect(screen.UNSAFE_getByProps({ role: "dialog" }).props.collapsable).toBe(false);
  });

  it("closes on the platform's back action", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp(SCENARIOS.shelf);
    await pressControl("Add a text");
    if (Platform.OS === "android") act(() => void addListener.mock.calls.at(-1)[1]());
    else fireEvent(screen.getByText("Import a file"), "accessibilityEscape");
    await advanceTime();
    expect(screen.queryByText("Import a file")).toBeNull();
  });
});

it("announces a field's error", async () => {
  await renderApp(SCENARIOS["session-recall"]);
  await pressControl("Save");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Write a few words, or skip this time.",
  );
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";

import { advanceTime, pressControl, renderApp } from "@/app/testing/renderApp";

import { SCENARIOS } from "../../../dev/scenarios";

afterEach(() => jest.restoreAllMocks());

describe("a sheet", () => {
  it("hides the screen behind it from screen readers", async () => {
    await renderApp(SCENARIOS["shelf-empty"]);
    await pressControl("Add a text");
    expect(screen.queryByRole("heading", { name: "Shelf" })).toBeNull();
  });

  it("takes the screen reader's focus and returns it to its opener", async () => {
    const sendEvent = jest.spyOn(AccessibilityInfo, "sendAccessibilityEvent");
    await renderApp(SCENARIOS.shelf);
    sendEvent.mockClear();
    await pressControl("More for Biology of the Cell");
    await pressControl("Dismiss");
    const labels = sendEvent.mock.calls.map(
      ([{ props }]) => props["aria-label"] ?? props.accessibilityLabel,
    );
    expect(labels).toEqual(["Biology of the Cell", "More for Biology of the Cell"]);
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

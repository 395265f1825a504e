import { act, render, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import "@/i18n";

import { Button } from "../primitives";
import { ToastProvider, useShowToast } from "./ToastProvider";

const MESSAGE = "Highlight deleted.";

function ToastButton() {
  const showToast = useShowToast();
  const toast = { message: MESSAGE, actions: [{ label: "Undo", onPress: jest.fn() }] };
  return <Button label="Delete" onPress={() => showToast(toast)} />;
}

async function showToast({ isScreenReaderEnabled = false } = {}) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  render(<ToastButton />, { wrapper: ToastProvider });
  await advanceTime(0);
  await userEvent.press(screen.getByText("Delete"));
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("closes after 7 s", async () => {
  await showToast();
  await advanceTime(7000);
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it("closes on a tap", async () => {
  await showToast();
  await userEvent.press(screen.getByText(MESSAGE));
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it("keeps its actions for longer with a screen reader", async () => {
  await showToast({ isScreenReaderEnabled: true });
  await advanceTime(20_000);
  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});

it("announces its message and where its actions are", async () => {
  await showToast();
  await advanceTime(1000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Highlight deleted. At the top of the screen: Undo.",
  );
});

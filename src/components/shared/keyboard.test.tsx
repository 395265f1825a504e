import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
} from "react-native";

import { advanceTime, pressControl, renderApp } from "@/app/testing/renderApp";

import { SCENARIOS } from "../../../dev/scenarios";

const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 300;
const INITIAL_WINDOW = Dimensions.get("window");

function emitKeyboardEvents(...eventNames) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  act(() => eventNames.forEach((name) => DeviceEventEmitter.emit(name, { endCoordinates })));
}

function getTopKeyboardView() {
  return screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children[0];
}

function emitLayout(element, height) {
  fireEvent(element, "layout", { nativeEvent: { layout: { y: 0, height } }, persist() {} });
}

async function openKeyboard(routeHeight = WINDOW_HEIGHT) {
  emitLayout(getTopKeyboardView(), routeHeight);
  emitKeyboardEvents("keyboardWillShow", "keyboardDidShow");
  await advanceTime();
}

function getKeyboardPadding() {
  return StyleSheet.flatten(getTopKeyboardView().props.style).paddingBottom;
}

afterEach(() => {
  emitKeyboardEvents("keyboardWillHide", "keyboardDidHide");
  act(() => Dimensions.set({ window: INITIAL_WINDOW }));
  jest.restoreAllMocks();
});

describe("a route", () => {
  it("stays above an open keyboard when it changes its stage", async () => {
    await renderApp(SCENARIOS["learn-acronym"]);
    await pressControl("Try it on a sample");
    await openKeyboard();
    fireEvent.changeText(screen.getByLabelText("Your sentence or word"), "KPCOFGS");
    await pressControl("Hide it and recall");
    expect(getKeyboardPadding()).toBe(KEYBOARD_HEIGHT);
  });

  it("stays above the keyboard under the write failure banner", async () => {
    const bannerHeight = 80;
    const { services } = await renderApp(SCENARIOS["session-setup"]);
    services.storageFaults.isDiskFull = true;
    await pressControl("3 min", "radio");
    emitLayout(screen.getByText(/aren’t saved yet/), bannerHeight);
    await openKeyboard(WINDOW_HEIGHT - bannerHeight);
    expect(getKeyboardPadding()).toBe(KEYBOARD_HEIGHT);
  });

  it("keeps its layout while a sheet uses the keyboard", async () => {
    await renderApp(SCENARIOS["shelf-one-text"]);
    await pressControl("More for Biology of the Cell");
    await pressControl("Rename");
    await openKeyboard();
    expect(getKeyboardPadding()).toBe(0);
  });
});

describe("a screen with the keyboard open", () => {
  it("hides its header in landscape", async () => {
    Dimensions.set({ window: { ...INITIAL_WINDOW, width: 844, height: 390 } });
    await renderApp(SCENARIOS["learn-acronym"]);
    await pressControl("Try it on a sample");
    await openKeyboard();
    expect(screen.queryByRole("button", { name: "Close" })).toBeNull();
  });

  it.each([
    ["a short field up to its bottom", { top: 240, bottom: 290 }, 98],
    ["a tall field up to its top", { top: 150, bottom: 400 }, 130],
  ])("scrolls %s", async (_, inputRect, expectedOffset) => {
    await renderApp(SCENARIOS["session-recall"]);
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1).instance;
    const viewport = {
      contains: () => true,
      getBoundingClientRect: () => ({ top: 20, bottom: 200 }),
    };
    scrollView.getNativeScrollRef = () => viewport;
    scrollView.scrollTo = jest.fn();
    jest
      .spyOn(TextInput.State, "currentlyFocusedInput")
      .mockReturnValue({ getBoundingClientRect: () => inputRect });
    await openKeyboard();
    expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
  });
});

it("hides the Continue card while the Shelf's filter is being typed in", async () => {
  await renderApp(SCENARIOS["shelf-long"]);
  fireEvent(screen.getByLabelText("Filter by title"), "focus");
  await openKeyboard();
  expect(screen.queryByRole("button", { name: "Read it again" })).toBeNull();
});

import { AccessibilityInfo, TextInput } from "react-native";

const HOLD_DURATION_MS = 300;

/** Supplies the React Native methods that react-native-web lacks. */
function addMissingMethods(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.assign(AccessibilityInfo, {
    sendAccessibilityEvent(element: HTMLElement) {
      // A phone keeps the keyboard's focus apart from the screen reader's; a browser has only one.
      if (document.activeElement?.matches("input, textarea")) return;
      if (element.tabIndex < 0) element.tabIndex = -1;
      element.focus({ preventScroll: true });
    },
  });
}

/** On a phone, a drag that follows a hold never scrolls. The browser has to be told so. */
function preventScrollAfterHold(): void {
  let touchStartedAt = 0;
  let isHold: boolean | null = null;
  document.addEventListener("touchstart", ({ timeStamp }) => {
    touchStartedAt = timeStamp;
    isHold = null;
  });
  document.addEventListener(
    "touchmove",
    (event) => {
      isHold ??= event.timeStamp - touchStartedAt >= HOLD_DURATION_MS;
      if (isHold && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}

/** Makes the browser preview behave like a phone where the two differ. */
export function adaptBrowser(): void {
  addMissingMethods();
  preventScrollAfterHold();
  // Without it the preview ignores the safe-area insets of an emulated phone.
  const viewport = document.querySelector<HTMLMetaElement>("meta[name=viewport]");
  if (viewport) viewport.content += ", viewport-fit=cover";
  // The browser logs an error for vibration that does not follow a tap.
  navigator.vibrate = () => true;
}

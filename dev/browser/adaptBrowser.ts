import { AccessibilityInfo, TextInput } from "react-native";

const HOLD_DURATION_MS = 300;

/** Supplies the React Native methods that react-native-web lacks. */
function addMissingMethods(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // The bottom sheet asks its text inputs for a node handle, and falls back to this method.
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode(this: HTMLElement) {
        return this;
      },
    });
  }
  Object.assign(AccessibilityInfo, {
    // react-native-web always answers true.
    isScreenReaderEnabled: () => Promise.resolve(false),
    sendAccessibilityEvent(element: HTMLElement) {
      // A phone keeps the keyboard's focus apart from the screen reader's; a browser has only one.
      if (document.activeElement?.matches("input, textarea")) return;
      if (element.tabIndex < 0) element.tabIndex = -1;
      // A phone draws this focus only while a screen reader runs.
      if (element.role === "heading") element.style.outline = "none";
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

/** The browser scrolls a clipped view to reveal a focused child, such as one in an opening sheet. */
function preventClippedViewScroll(): void {
  document.addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof HTMLElement && getComputedStyle(target).overflow === "hidden")
        target.scrollTo(0, 0);
    },
    { capture: true },
  );
}

/** A phone keeps the layout of a covered screen. Without it, a list there mounts all of its rows. */
function keepCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}

/** Makes the browser preview behave like a phone where the two differ. */
export function adaptBrowser(): void {
  addMissingMethods();
  preventScrollAfterHold();
  preventClippedViewScroll();
  keepCoveredScreenLayout();
  // Without it the preview ignores the safe-area insets of an emulated phone.
  const viewport = document.querySelector<HTMLMetaElement>("meta[name=viewport]");
  if (viewport) viewport.content += ", viewport-fit=cover";
  // The browser logs an error for vibration that does not follow a tap.
  navigator.vibrate = () => true;
}

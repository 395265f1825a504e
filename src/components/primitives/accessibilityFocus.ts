import type { RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";

type ViewRef = RefObject<View | null>;

let lastPressedRef: ViewRef | null = null;

export function recordPressedView(viewRef: ViewRef): void {
  lastPressedRef = viewRef;
}

/** The control that opened an overlay, which takes the focus back when the overlay closes. */
export function getLastPressedView(): ViewRef | null {
  return lastPressedRef;
}

/** Moves the screen reader's focus to `viewRef`, if it is still mounted. */
export function focusView(viewRef: ViewRef | null): void {
  if (viewRef?.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
}

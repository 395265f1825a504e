import type { RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";

import { MOTION_DURATION_MS } from "@/theme";

type ViewRef = RefObject<View | null>;

let lastPressedRef: ViewRef | null = null;
let focusTimer: ReturnType<typeof setTimeout> | undefined;

export function recordPressedView(viewRef: ViewRef | null): void {
  lastPressedRef = viewRef;
}

/** The control that opened an overlay, which takes the focus back when the overlay closes. */
export function getLastPressedView(): ViewRef | null {
  return lastPressedRef;
}

/**
 * Moves the screen reader's focus to `viewRef` after a sheet's animation, because a hidden or
 * off-screen view cannot take it. A later request replaces a pending one.
 */
export function scheduleFocus(viewRef: ViewRef | null): void {
  clearTimeout(focusTimer);
  focusTimer = setTimeout(() => {
    if (viewRef?.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
  }, MOTION_DURATION_MS);
}

import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has a screen reader speak `message` whenever it changes. `role="alert"` announces nothing on a
 * phone, and `aria-live` nothing on iOS or on a `Text`.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

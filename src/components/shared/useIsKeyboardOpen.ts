import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Only iOS reports the start of the keyboard's animation.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === "ios"
    ? (["keyboardWillShow", "keyboardWillHide"] as const)
    : (["keyboardDidShow", "keyboardDidHide"] as const);

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsOpen(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsOpen(false)),
      // `isVisible` is still true for a component that mounts between the two hide events.
      Keyboard.addListener("keyboardDidHide", () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

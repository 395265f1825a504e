import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playHaptic(): void {
  // A device without a vibration motor rejects, and the feedback is optional.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

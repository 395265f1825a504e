import { AppState, Platform } from "react-native";

import type { AppLifecycle } from "./types";

export function createDeviceAppLifecycle(): AppLifecycle {
  return {
    subscribe(listener) {
      const subscriptions = [
        AppState.addEventListener("change", (state) => listener(state === "active")),
      ];
      // Android stays "active" under the notification shade, where iOS reports "inactive".
      if (Platform.OS === "android") {
        subscriptions.push(
          AppState.addEventListener("blur", () => listener(false)),
          AppState.addEventListener("focus", () => listener(true)),
        );
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

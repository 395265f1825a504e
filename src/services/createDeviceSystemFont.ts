import { Dimensions } from "react-native";

import type { SystemFont } from "./types";

export function createDeviceSystemFont(): SystemFont {
  return {
    getScale: () => Dimensions.get("window").fontScale,
    subscribe(listener) {
      const subscription = Dimensions.addEventListener("change", () => listener());
      return () => subscription.remove();
    },
  };
}

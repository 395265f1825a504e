import { useWindowDimensions } from "react-native";

import { useTheme } from "@/theme";

const MIN_REGULAR_HEIGHT = 700;

/** True when few lines of text fit: on a small phone, in landscape or with large text. */
export function useIsCompactWindow(): boolean {
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

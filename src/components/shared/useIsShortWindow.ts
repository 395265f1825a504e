import { useWindowDimensions } from "react-native";

const MIN_TALL_WINDOW_HEIGHT = 500;

/** True on a phone in landscape, and in one half of a split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

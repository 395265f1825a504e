import { useIsShortWindow } from "@/components/shared";
import { useTheme } from "@/theme";

/** The number of columns in a grid of labelled pictures. */
export function useColumnCount(): number {
  const { isLargeText } = useTheme();
  const portraitColumnCount = isLargeText ? 2 : 3;
  return useIsShortWindow() ? 2 * portraitColumnCount : portraitColumnCount;
}

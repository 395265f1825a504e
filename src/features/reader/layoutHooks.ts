import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions, type ViewStyle } from "react-native";

import type { ReadingFont } from "@/domain/library/types";
import { usePreference } from "@/stores";
import { sizes, spacing } from "@/theme";

import { isReversed } from "./text/wordStyles";

const MAX_COMPACT_HEIGHT = 600;

/** Each font's width against the Book font, for which `estimateWidthEm` is calibrated. */
const FONT_WIDTH_SCALES: Record<ReadingFont, number> = { book: 1, system: 1, dyslexic: 1.3 };

/** For views that position their children from the left, also on a right-to-left system. */
export const LEFT_TO_RIGHT_STYLE: ViewStyle = isReversed("ltr") ? { direction: "ltr" } : {};

interface Size {
  readonly width: number;
  readonly height: number;
}

/** True on the smallest phones and in landscape, where the Reader's spacing tightens. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
}

/** True for a phone in landscape, where controls sit side by side. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height <= MAX_COMPACT_HEIGHT && width > height;
}

export function useFontWidthScale(): number {
  return FONT_WIDTH_SCALES[usePreference("font")];
}

/** Returns a view's size and its `onLayout`. Until then the size is estimated from the window. */
export function useMeasuredSize(): readonly [Size, (event: LayoutChangeEvent) => void] {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({
    width: Math.min(width, sizes.maxColumnWidth) - 2 * spacing.xl,
    height: height / 2,
  });
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}

import { useEffect, useMemo } from "react";
import { type ComposedGesture, Gesture, type PanGesture } from "react-native-gesture-handler";

import { playHaptic } from "@/components/primitives";
import type { Page, WordRange } from "@/domain/document";
import { useTheme } from "@/theme";

import type { DragSelection } from "./DragSelection";

const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 300;

/**
 * A sideways drag or a hold selects words, and a vertical drag is left to the `ScrollView`. It
 * takes two pans, because one with `activateAfterLongPress` fails on any early movement.
 */
export function useSelectionGesture(
  selection: DragSelection,
  page: Page,
  onSelect: (page: Page, range: WordRange) => void,
): ComposedGesture {
  const selectionColor = useTheme().colors.selection;

  useEffect(() => () => void selection.stop(), [selection]);

  return useMemo(() => {
    function createPan(name: string): PanGesture {
      return Gesture.Pan()
        .withTestId(`${name}-on-page-${page.pageIndex}`)
        .runOnJS(true)
        .maxPointers(1)
        .onBegin((event) => selection.recordTouchDown(event))
        .onStart((event) => {
          playHaptic();
          selection.start(event, selectionColor);
        })
        .onUpdate((event) => selection.move(event))
        .onEnd((_, isSuccess) => {
          const range = selection.stop();
          if (isSuccess && range) onSelect(page, range);
        });
    }
    return Gesture.Race(
      createPan("drag")
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
      createPan("hold").activateAfterLongPress(HOLD_DURATION_MS),
    );
  }, [onSelect, page, selection, selectionColor]);
}

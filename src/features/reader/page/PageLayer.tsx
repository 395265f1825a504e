import { memo, type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import { Divider } from "@/components/primitives";
import type { DocumentText, Page, PageBlock, WordRange } from "@/domain/document";
import { spacing } from "@/theme";

import { BlockList, useReadingTextStyle, WordSurface, WordSurfaceContext } from "../text";
import { DragSelection } from "./DragSelection";
import { HighlightOverlay } from "./HighlightOverlay";
import { PageScroller } from "./PageScroller";
import type { PageAnchor, PageHighlight } from "./types";
import { usePageHighlights } from "./usePageHighlights";
import { usePageMarks } from "./usePageMarks";
import { useSelectionGesture } from "./useSelectionGesture";
import { useStagedBlocks } from "./useStagedBlocks";

/** Lines shown above a search match or a highlight that is opened in the text. */
const MATCH_CONTEXT_LINE_COUNT = 2;

interface PageLayerProps {
  readonly documentId: string;
  readonly text: DocumentText;
  readonly page: Page;
  /** Null for a neighbouring page, which is mounted but hidden. */
  readonly anchor: PageAnchor | null;
  readonly spokenWordIndex: number | null;
  readonly selectedRange: WordRange | null;
  /** The words that an open sheet acts on. */
  readonly revealedRange: WordRange | null;
  /** Height of the part of the page that the sheet covers. */
  readonly coveredHeight: number;
  readonly onTopWordChange: ((wordIndex: number) => void) | undefined;
  readonly onSelect: (page: Page, range: WordRange) => void;
  readonly onHighlightPress: (highlight: PageHighlight) => void;
  readonly onHighlightAction: (block: PageBlock) => void;
  readonly onOpenOriginal: (() => void) | undefined;
}

/** One scrollable page. */
export const PageLayer = memo(function PageLayer(props: PageLayerProps): ReactNode {
  const { documentId, page, anchor, spokenWordIndex, selectedRange } = props;
  const { revealedRange, coveredHeight } = props;
  const [{ surface, scroller, selection }] = useState(() => createControllers(page.range));
  const { setOriginView } = surface;
  const { setScrollView } = scroller;
  const textStyle = useReadingTextStyle();
  const isAnimated = !useReducedMotion();
  const blocks = useStagedBlocks(page, anchor);
  const [isScrolled, setIsScrolled] = useState(false);
  const highlights = usePageHighlights(documentId, page);
  const gesture = useSelectionGesture(selection, page, props.onSelect);
  usePageMarks(surface, { page, highlights, anchor, spokenWordIndex, selectedRange });

  // The space stays after the sheet closes, so that the text does not jump.
  const [bottomSpace, setBottomSpace] = useState(0);
  if (coveredHeight > bottomSpace) setBottomSpace(coveredHeight);

  useLayoutEffect(() => {
    if (!anchor) return;
    const hasRange = anchor.endWordIndex !== undefined;
    scroller.pinWord(anchor.wordIndex, hasRange ? MATCH_CONTEXT_LINE_COUNT : 0);
  }, [anchor, scroller]);

  useLayoutEffect(() => scroller.restorePinnedWord(), [scroller, textStyle]);

  useEffect(() => {
    if (spokenWordIndex === null || selection.isActive()) return;
    scroller.followWord(spokenWordIndex, isAnimated);
  }, [isAnimated, scroller, selection, spokenWordIndex]);

  function revealAboveSheet(): void {
    if (revealedRange) scroller.revealRange(revealedRange, coveredHeight, isAnimated);
  }
  useEffect(revealAboveSheet, [coveredHeight, isAnimated, revealedRange, scroller]);

  return (
    <View
      testID={anchor ? "current-page" : undefined}
      aria-hidden={!anchor}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !anchor && styles.hidden]}
    >
      <ScrollView
        ref={setScrollView}
        testID="page-scroll-view"
        tabIndex={anchor ? 0 : -1}
        persistentScrollbar
        scrollsToTop={anchor !== null}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => scroller.setViewportHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => {
          setIsScrolled(nativeEvent.contentOffset.y > 0);
          const topWordIndex = scroller.handleScroll(nativeEvent.contentOffset.y);
          if (topWordIndex !== null) props.onTopWordChange?.(topWordIndex);
        }}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            ref={setOriginView}
            collapsable={false}
            onLayout={() => scroller.restorePinnedWord()}
            style={styles.content}
          >
            <WordSurfaceContext value={surface}>
              <BlockList
                text={props.text}
                blocks={blocks}
                onOpenOriginal={props.onOpenOriginal}
                onHighlightAction={props.onHighlightAction}
              />
            </WordSurfaceContext>
            {highlights.length > 0 && (
              <HighlightOverlay
                surface={surface}
                blocks={blocks}
                highlights={highlights}
                onPress={props.onHighlightPress}
              />
            )}
          </View>
        </GestureDetector>
        {bottomSpace > 0 && <View onLayout={revealAboveSheet} style={{ height: bottomSpace }} />}
      </ScrollView>
      {isScrolled && (
        <View style={styles.topEdge}>
          <Divider />
        </View>
      )}
    </View>
  );
});

function createControllers(pageRange: WordRange): {
  surface: WordSurface;
  scroller: PageScroller;
  selection: DragSelection;
} {
  const surface = new WordSurface();
  const scroller = new PageScroller(surface, pageRange);
  return { surface, scroller, selection: new DragSelection(surface, scroller, pageRange) };
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
  topEdge: { position: "absolute", top: 0, width: "100%" },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});

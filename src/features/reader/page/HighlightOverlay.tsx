import { memo, type ReactNode, useCallback, useLayoutEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { PageBlock } from "@/domain/document";
import type { WordBox } from "@/domain/pacing";
import { sizes } from "@/theme";

import { isReversed, useReadingTextStyle, type WordSurface } from "../text";
import { mergeLineBoxes } from "./geometry";
import { TagUnderline } from "./TagUnderline";
import type { PageHighlight } from "./types";

interface HighlightOverlayProps {
  readonly surface: WordSurface;
  /** The mounted text, which is measured again when it grows. */
  readonly blocks: readonly PageBlock[];
  readonly highlights: readonly PageHighlight[];
  readonly onPress: (highlight: PageHighlight) => void;
}

interface HighlightLine {
  readonly key: string;
  readonly highlight: PageHighlight;
  readonly box: WordBox;
}

/**
 * Underlines each line of each highlight and makes it tappable. It fills the page's content view
 * and must follow the text in it. Screen readers reach highlights through `SentenceSheet`.
 */
export const HighlightOverlay = memo(function HighlightOverlay({
  surface,
  blocks,
  highlights,
  onPress,
}: HighlightOverlayProps): ReactNode {
  const textStyle = useReadingTextStyle();
  const [lines, setLines] = useState<readonly HighlightLine[]>([]);

  const measureLines = useCallback(() => {
    setLines(
      highlights.flatMap((highlight) =>
        mergeLineBoxes(surface.measureRange(highlight.range)).map((box, lineIndex) => ({
          key: `${highlight.id}-${lineIndex}`,
          highlight,
          box,
        })),
      ),
    );
  }, [highlights, surface]);
  // A new font can move words without resizing the content, and `onLayout` then stays silent.
  useLayoutEffect(measureLines, [measureLines, blocks, textStyle]);

  return (
    <View aria-hidden onLayout={measureLines} style={styles.overlay}>
      {lines.map(({ key, highlight, box }) => (
        <Pressable
          key={key}
          testID={`highlight-${highlight.tag}`}
          tabIndex={-1}
          hitSlop={Math.max(0, (sizes.touchTarget - Math.min(box.width, box.height)) / 2)}
          onPress={() => onPress(highlight)}
          style={[styles.line, getLineFrame(box)]}
        >
          <TagUnderline tag={highlight.tag} width={box.width} />
        </Pressable>
      ))}
    </View>
  );
});

/** `x` counts from the left edge, which is the end side when the system lays out right to left. */
function getLineFrame({ x, y, width, height }: WordBox): Record<string, number> {
  return { [isReversed("ltr") ? "end" : "start"]: x, top: y, width, height };
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  line: { position: "absolute", justifyContent: "flex-end" },
});

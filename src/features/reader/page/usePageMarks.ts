import { useEffect, useLayoutEffect, useMemo, useState } from "react";

import type { Page, WordRange } from "@/domain/document";
import { useTheme } from "@/theme";

import type { WordMark, WordSurface } from "../text";
import type { PageAnchor, PageHighlight } from "./types";

const ANCHOR_MARK_DURATION_MS = 2500;

interface MarkSources {
  readonly page: Page;
  readonly highlights: readonly PageHighlight[];
  readonly anchor: PageAnchor | null;
  readonly spokenWordIndex: number | null;
  readonly selectedRange: WordRange | null;
}

/** Publishes the backgrounds of highlights, the anchor, the spoken word and the selection. */
export function usePageMarks(
  surface: WordSurface,
  { page, highlights, anchor, spokenWordIndex, selectedRange }: MarkSources,
): void {
  const { colors, tones } = useTheme();
  const anchorRange = useAnchorRange(anchor, page);
  const highlightMarks = useMemo(
    () => highlights.map(({ range, tag }): WordMark => ({ range, color: tones[tag].fill })),
    [highlights, tones],
  );

  useLayoutEffect(() => {
    // Once the selection is stored, it shows the colour of its tag.
    const isSelectionStored = highlights.some(
      ({ range }) => range.start === selectedRange?.start && range.end === selectedRange.end,
    );
    const ranges = [
      spokenWordIndex === null ? anchorRange : { start: spokenWordIndex, end: spokenWordIndex + 1 },
      isSelectionStored ? null : selectedRange,
    ];
    const marks = ranges.flatMap((range) => (range ? [{ range, color: colors.selection }] : []));
    surface.markStore.setState({ marks: [...highlightMarks, ...marks] });
  }, [anchorRange, colors, highlightMarks, highlights, selectedRange, spokenWordIndex, surface]);
}

/** Returns the words of `anchor` for a short time. The start of a page needs no mark. */
function useAnchorRange(anchor: PageAnchor | null, page: Page): WordRange | null {
  const [expiredAnchor, setExpiredAnchor] = useState<PageAnchor | null>(null);
  const range = useMemo(() => {
    if (!anchor || anchor === expiredAnchor) return null;
    const { wordIndex, endWordIndex } = anchor;
    if (wordIndex === page.range.start && endWordIndex === undefined) return null;
    return { start: wordIndex, end: endWordIndex ?? wordIndex + 1 };
  }, [anchor, expiredAnchor, page]);

  useEffect(() => {
    if (!range) return;
    const timer = setTimeout(() => setExpiredAnchor(anchor), ANCHOR_MARK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [anchor, range]);

  return range;
}

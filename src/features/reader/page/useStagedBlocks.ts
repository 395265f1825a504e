import { useDeferredValue, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import type { Page, PageBlock } from "@/domain/document";
import { sizes } from "@/theme";

import { useReadingTextStyle } from "../text";
import type { PageAnchor } from "./types";

/** The width of an average word with its space. */
const WORD_WIDTH_EM = 3;
/** The toolbar, the page buttons and the margins take the rest of the window. */
const TEXT_AREA_FRACTION = 0.65;

/**
 * Returns the blocks of `page`. A hidden page, and a visible one in its first frame, stops after
 * one screen of words, since each word is a native view. The rest follows in a background render.
 */
export function useStagedBlocks(page: Page, anchor: PageAnchor | null): readonly PageBlock[] {
  const { width, height } = useWindowDimensions();
  const { fontSize, lineHeight } = useReadingTextStyle();
  const isComplete = useDeferredValue(anchor !== null, false);

  const wordsPerLine = Math.min(width, sizes.maxColumnWidth) / (fontSize * WORD_WIDTH_EM);
  const screenWordCount = Math.ceil((height / lineHeight) * wordsPerLine * TEXT_AREA_FRACTION);
  const firstScreenEnd = (anchor?.wordIndex ?? page.range.start) + screenWordCount;
  const endWordIndex = isComplete ? Infinity : firstScreenEnd;
  return useMemo(() => truncateBlocks(page.blocks, endWordIndex), [page, endWordIndex]);
}

function truncateBlocks(blocks: readonly PageBlock[], endWordIndex: number): PageBlock[] {
  return blocks
    .filter((block) => block.startWordIndex < endWordIndex)
    .map((block) => {
      const wordCount = endWordIndex - block.startWordIndex;
      const isWhole = wordCount >= block.words.length || block.kind === "tableRow";
      return isWhole ? block : { ...block, words: block.words.slice(0, wordCount) };
    });
}

import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";

import type { Page, PageBlock } from "@/domain/document";
import { sizes } from "@/theme";

import { useReadingTextStyle } from "../text";
import type { PageAnchor } from "./types";

/** The width of an average word with its space. */
const WORD_WIDTH_EM = 3;
/** The toolbar, the page buttons and the margins take the rest of the window. */
const TEXT_AREA_FRACTION = 0.7;

/**
 * Returns the blocks of `page`. The first render stops at those that can be on screen at `anchor`,
 * and the rest follow in a background render.
 */
export function useStagedBlocks(page: Page, anchor: PageAnchor | null): readonly PageBlock[] {
  const { width, height } = useWindowDimensions();
  const { fontSize, lineHeight } = useReadingTextStyle();
  const isComplete = useDeferredValue(true, anchor === null);
  if (isComplete || !anchor) return page.blocks;

  const wordsPerLine = Math.min(width, sizes.maxColumnWidth) / (fontSize * WORD_WIDTH_EM);
  const endWordIndex = anchor.wordIndex + (height / lineHeight) * wordsPerLine * TEXT_AREA_FRACTION;
  return page.blocks.filter((block) => block.startWordIndex < endWordIndex);
}

import { I18nManager, StyleSheet, type TextStyle, type ViewStyle } from "react-native";

import { getTextDirection, type TextDirection } from "@/domain/document";
import { fontFamilies } from "@/theme";

import { MONOSPACE_FONT_FAMILY, type ReadingTextStyle } from "./readingTypography";

export interface WordStyles {
  readonly row: ViewStyle;
  /** A nested row for words that run against the direction of this one. */
  readonly oppositeRun: ViewStyle;
  /** A word with no space after it. */
  readonly joined: TextStyle;
  /** The space is padding, so a background continues to the next word. */
  readonly spaced: TextStyle;
  /** The space is a margin, so a background ends with the word. */
  readonly spacedOutside: TextStyle;
}

const DEFAULT_GAP_EM = 0.26;
const GAP_EM_BY_FONT_FAMILY: Readonly<Record<string, number>> = {
  [fontFamilies.dyslexic]: 0.6,
  [fontFamilies.dyslexicBold]: 0.6,
  [MONOSPACE_FONT_FAMILY]: 0.6,
};

const stylesByTextStyle = new WeakMap<ReadingTextStyle, Record<TextDirection, WordStyles>>();

/** Returns the width of a space, which is drawn as padding. */
export function getWordGap({ fontFamily = "", fontSize }: ReadingTextStyle): number {
  return Math.round(fontSize * (GAP_EM_BY_FONT_FAMILY[fontFamily] ?? DEFAULT_GAP_EM));
}

/** True when `direction` is opposite to the layout direction that the system gives to rows. */
export function isReversed(direction: TextDirection): boolean {
  return (direction === "rtl") !== I18nManager.getConstants().isRTL;
}

/** For a paragraph in one `Text`. Android aligns it by the system's direction unless told otherwise. */
export function getDirectionStyle(text: string): TextStyle {
  const writingDirection = getTextDirection(text);
  return { writingDirection, textAlign: isReversed(writingDirection) ? "right" : "left" };
}

/** All the words of one `textStyle` share these objects, which keeps their props comparable. */
export function getWordStyles(textStyle: ReadingTextStyle, direction: TextDirection): WordStyles {
  const styles = stylesByTextStyle.get(textStyle) ?? {
    ltr: createWordStyles(textStyle, "ltr"),
    rtl: createWordStyles(textStyle, "rtl"),
  };
  stylesByTextStyle.set(textStyle, styles);
  return styles[direction];
}

function createWordStyles(textStyle: ReadingTextStyle, direction: TextDirection): WordStyles {
  const gap = getWordGap(textStyle);
  const isRowReversed = isReversed(direction);
  const trailingMargin = isRowReversed ? "marginStart" : "marginEnd";
  const trailingPadding = isRowReversed ? "paddingStart" : "paddingEnd";
  const joined: TextStyle = { ...textStyle, maxWidth: "100%", writingDirection: direction };
  return StyleSheet.create({
    row: {
      flexDirection: isRowReversed ? "row-reverse" : "row",
      flexWrap: "wrap",
      // The space after the last word of a line may hang over the edge.
      [trailingMargin]: -gap,
    },
    oppositeRun: {
      flexDirection: isRowReversed ? "row" : "row-reverse",
      flexWrap: "wrap",
      maxWidth: "100%",
      [trailingPadding]: gap,
    },
    joined,
    spaced: { ...joined, [trailingPadding]: gap },
    spacedOutside: { ...joined, [trailingMargin]: gap },
  });
}

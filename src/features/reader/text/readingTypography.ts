import { useMemo } from "react";
import { Platform, type TextStyle } from "react-native";

import { usePreference } from "@/stores";
import { readingFontFaces, useTheme } from "@/theme";

export type ReadingTextStyle = TextStyle & {
  readonly fontSize: number;
  readonly lineHeight: number;
};

/** The text styles of a page, which all follow the Look settings. */
export interface ReadingTypography {
  readonly body: ReadingTextStyle;
  readonly heading: ReadingTextStyle;
  readonly subheading: ReadingTextStyle;
  readonly small: ReadingTextStyle;
  readonly note: ReadingTextStyle;
  /** A column's header, repeated above a cell. */
  readonly label: ReadingTextStyle;
  readonly code: ReadingTextStyle;
}

export const MONOSPACE_FONT_FAMILY = Platform.OS === "ios" ? "Menlo" : "monospace";

/** The system's scale is applied up to this size, at which a long word still fits a small phone. */
const MAX_SCALED_FONT_SIZE = 40;
const MAX_HEADING_LINE_SPACING = 1.4;
const MAX_COMPACT_LINE_SPACING = 1.55;

export function useReadingTextStyle(scale = 1): ReadingTextStyle {
  const font = usePreference("font");
  const fontSize = usePreference("fontSize");
  const lineSpacing = usePreference("lineSpacing");
  const { colors, fontScale } = useTheme();
  return useMemo(() => {
    const size = Math.min(fontSize * fontScale, MAX_SCALED_FONT_SIZE) * scale;
    return {
      ...readingFontFaces[font].regular,
      fontSize: size,
      // Whole points, so that no seam shows between the backgrounds of two lines.
      lineHeight: Math.round(size * lineSpacing),
      color: colors.text,
    };
  }, [colors.text, font, fontScale, fontSize, lineSpacing, scale]);
}

export function useReadingTypography(): ReadingTypography {
  const body = useReadingTextStyle();
  const font = usePreference("font");
  const { colors } = useTheme();
  return useMemo(() => {
    const { bold } = readingFontFaces[font];
    const small = scaleStyle(body, 0.85, MAX_COMPACT_LINE_SPACING);
    const code = scaleStyle(body, 0.78, MAX_COMPACT_LINE_SPACING);
    return {
      body,
      heading: { ...scaleStyle(body, 1.22, MAX_HEADING_LINE_SPACING), ...bold },
      subheading: { ...scaleStyle(body, 1.06, MAX_HEADING_LINE_SPACING), ...bold },
      small,
      note: { ...small, color: colors.textSecondary },
      label: {
        ...scaleStyle(body, 0.7, MAX_HEADING_LINE_SPACING),
        ...bold,
        color: colors.textSecondary,
      },
      code: font === "dyslexic" ? code : { ...code, fontFamily: MONOSPACE_FONT_FAMILY },
    };
  }, [body, colors.textSecondary, font]);
}

function scaleStyle(
  style: ReadingTextStyle,
  scale: number,
  maxLineSpacing: number,
): ReadingTextStyle {
  const fontSize = style.fontSize * scale;
  const lineHeight = Math.round(Math.min(style.lineHeight * scale, fontSize * maxLineSpacing));
  return { ...style, fontSize, lineHeight };
}

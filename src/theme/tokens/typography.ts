import type { TextStyle } from "react-native";

/**
 * One family per font file: Android ignores `fontWeight` and `fontStyle` for fonts that are loaded
 * at run time, and falls back to the system font.
 */
export const fontFamilies = {
  sans: "Inter-Regular",
  sansMedium: "Inter-Medium",
  sansSemibold: "Inter-SemiBold",
  serif: "Literata-Regular",
  serifSemibold: "Literata-SemiBold",
  serifBold: "Literata-Bold",
  dyslexic: "OpenDyslexic-Regular",
  dyslexicBold: "OpenDyslexic-Bold",
} as const;

type FontFace = Pick<TextStyle, "fontFamily" | "fontWeight">;

export const readingFontFaces: Record<
  "book" | "system" | "dyslexic",
  { regular: FontFace; bold: FontFace }
> = {
  book: {
    regular: { fontFamily: fontFamilies.serif },
    bold: { fontFamily: fontFamilies.serifSemibold },
  },
  system: { regular: { fontFamily: "System" }, bold: { fontFamily: "System", fontWeight: "600" } },
  dyslexic: {
    regular: { fontFamily: fontFamilies.dyslexic },
    bold: { fontFamily: fontFamilies.dyslexicBold },
  },
};

export const MAX_FONT_SCALE = 2;

/** Titles grow less, so that a word still fits the narrowest phone. */
const MAX_TITLE_FONT_SCALE = 1.3;
const TITLE_VARIANTS = ["title", "heading", "headerTitle"];

const TEXT_VARIANTS = {
  title: { fontFamily: fontFamilies.serifBold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.serifSemibold, fontSize: 22, lineHeight: 29 },
  headerTitle: { fontFamily: fontFamilies.sansSemibold, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 30 },
  excerpt: { fontFamily: fontFamilies.serif, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: fontFamilies.sansSemibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.sansMedium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 24 },
  smallLabel: { fontFamily: fontFamilies.sansSemibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.sans, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.sansMedium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fontFamilies.sansSemibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.sansSemibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

export function createTypography(fontScale: number): Typography {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, style]) => {
    const isTitle = TITLE_VARIANTS.includes(variant);
    const scale = isTitle ? Math.min(fontScale, MAX_TITLE_FONT_SCALE) : fontScale;
    return [
      variant,
      { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale },
    ];
  });
  return Object.fromEntries(entries) as Typography;
}

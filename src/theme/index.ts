export { createStylesHook } from "./createStylesHook";
export { type Theme, ThemeProvider, useTheme } from "./ThemeProvider";
export {
  COLORS,
  type Colors,
  COVER_COLORS,
  ON_COVER_COLOR,
  type ThemeName,
  type Tone,
} from "./tokens/colors";
export { shadows } from "./tokens/shadows";
export { MOTION_DURATION_MS, radii, sizes, spacing } from "./tokens/spacing";
export { fontFamilies, readingFontFaces, type TextVariant } from "./tokens/typography";
export { useAppFonts } from "./useAppFonts";

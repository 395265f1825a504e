import { createContext, type ReactNode, useContext, useMemo } from "react";
import { useColorScheme } from "react-native";

import {
  type ColorPair,
  COLORS,
  type Colors,
  getTones,
  type ThemeName,
  type Tone,
} from "./tokens/colors";
import { createTypography, MAX_FONT_SCALE, type Typography } from "./tokens/typography";

const MIN_LARGE_FONT_SCALE = 1.3;

export interface Theme {
  readonly name: ThemeName;
  readonly isDark: boolean;
  readonly colors: Colors;
  readonly tones: Record<Tone, ColorPair>;
  /** The system's text scale, capped. `typography` already includes it. */
  readonly fontScale: number;
  /** True when side-by-side layouts should stack. */
  readonly isLargeText: boolean;
  readonly typography: Typography;
}

function createTheme(name: ThemeName, systemFontScale: number): Theme {
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    name,
    isDark: name === "dark",
    colors: COLORS[name],
    tones: getTones(name),
    fontScale,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    typography: createTypography(fontScale),
  };
}

const ThemeContext = createContext<Theme>(createTheme("light", 1));

interface ThemeProviderProps {
  readonly preference: ThemeName | "auto";
  readonly systemFontScale: number;
  readonly children: ReactNode;
}

export function ThemeProvider({
  preference,
  systemFontScale,
  children,
}: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const name = preference === "auto" ? systemThemeName : preference;
  const theme = useMemo(() => createTheme(name, systemFontScale), [name, systemFontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useSyncExternalStore } from "react";

import { usePreference, useServices } from "@/stores";
import { ThemeProvider, useTheme } from "@/theme";

/** Applies the stored theme and the phone's text size to the app and to the system bars. */
export function AppTheme({ children }: { readonly children: ReactNode }): ReactNode {
  const { systemFont } = useServices();
  const preference = usePreference("theme");
  const systemFontScale = useSyncExternalStore(systemFont.subscribe, systemFont.getScale);
  return (
    <ThemeProvider preference={preference} systemFontScale={systemFontScale}>
      <SystemBars />
      {children}
    </ThemeProvider>
  );
}

function SystemBars(): ReactNode {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    // The root view shows during rotation and behind screen transitions.
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={isDark ? "light" : "dark"} />;
}

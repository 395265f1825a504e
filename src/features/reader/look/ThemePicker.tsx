import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { playHaptic, Text, Touchable } from "@/components/primitives";
import { THEME_PREFERENCES, type ThemePreference } from "@/domain/library/types";
import { usePreference, useStores } from "@/stores";
import {
  COLORS,
  createStylesHook,
  fontFamilies,
  radii,
  spacing,
  type ThemeName,
  useTheme,
} from "@/theme";

import { useIsCompactHeight } from "../layoutHooks";

/** Auto's swatch is half light and half dark. */
const SWATCH_THEMES: Record<ThemePreference, readonly ThemeName[]> = {
  auto: ["light", "dark"],
  light: ["light"],
  sepia: ["sepia"],
  dark: ["dark"],
};

/** Shows and changes the theme in the preferences. */
export const ThemePicker = memo(function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const stores = useStores();
  const selectedTheme = usePreference("theme");
  return (
    <View role="radiogroup" aria-label={t("reader.look.theme")} style={styles.group}>
      {THEME_PREFERENCES.map((theme) => {
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-label={t(`common.themes.${theme}`)}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic();
              stores.updatePreferences({ theme });
            }}
            style={[styles.option, isLargeText && styles.wideOption]}
          >
            <View
              style={[
                styles.swatch,
                isCompactHeight && styles.compactSwatch,
                isSelected && styles.selectedSwatch,
              ]}
            >
              {SWATCH_THEMES[theme].map((name) => (
                <View
                  key={name}
                  style={[styles.swatchPart, { backgroundColor: COLORS[name].background }]}
                >
                  <Text style={[styles.sample, { color: COLORS[name].text }]}>
                    {t("reader.toolbar.lookSample")}
                  </Text>
                </View>
              ))}
            </View>
            <Text
              variant={isSelected ? "badge" : "caption"}
              color={isSelected ? "primary" : "textSecondary"}
              isCentered
            >
              {t(`common.themes.${theme}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: 0, gap: spacing.xs },
  wideOption: { flexBasis: "40%" },
  swatch: {
    flexDirection: "row",
    height: 48,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
  },
  compactSwatch: { height: 36 },
  selectedSwatch: { borderWidth: 2, borderColor: colors.primary },
  swatchPart: { flex: 1, alignItems: "center", justifyContent: "center" },
  sample: { fontFamily: fontFamilies.serifSemibold, fontSize: 16, lineHeight: 22 },
}));

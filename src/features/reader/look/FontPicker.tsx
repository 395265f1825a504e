import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text as NativeText, View } from "react-native";

import { OptionTile, Text } from "@/components/primitives";
import { READING_FONTS } from "@/domain/library/types";
import { usePreference, useStores } from "@/stores";
import { readingFontFaces, spacing, useTheme } from "@/theme";

import { useIsCompactHeight } from "../layoutHooks";

/** Shows and changes the reading font in the preferences. */
export const FontPicker = memo(function FontPicker(): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const isCompactHeight = useIsCompactHeight();
  const stores = useStores();
  const selectedFont = usePreference("font");
  return (
    <View
      role="radiogroup"
      aria-label={t("reader.look.font")}
      style={[styles.group, !isLargeText && styles.row]}
    >
      {READING_FONTS.map((font) => (
        <OptionTile
          key={font}
          label={t(`common.fonts.${font}`)}
          isSelected={font === selectedFont}
          onPress={() => stores.updatePreferences({ font })}
          style={isLargeText ? styles.wideTile : styles.tile}
        >
          <NativeText
            allowFontScaling={false}
            style={[
              isCompactHeight ? styles.compactSample : styles.sample,
              isLargeText && styles.alignedSample,
              readingFontFaces[font].regular,
              { color: colors.text },
            ]}
          >
            {t("reader.look.fontSample")}
          </NativeText>
          <Text variant="caption" color="textSecondary">
            {t(`common.fonts.${font}`)}
          </Text>
        </OptionTile>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: "row" },
  tile: { flex: 1, alignItems: "center" },
  wideTile: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  sample: { fontSize: 26, lineHeight: 38 },
  alignedSample: { minWidth: 52, textAlign: "center" },
  compactSample: { fontSize: 20, lineHeight: 28 },
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SegmentedControl, Sheet, Stepper, Text } from "@/components/primitives";
import { FONT_SIZE_RANGE, LINE_SPACING_RANGE } from "@/domain/library/preferences";
import { READING_MODES, type ReadingMode } from "@/domain/library/types";
import { usePreferences, useStores } from "@/stores";
import { spacing } from "@/theme";

import { FontPicker } from "./FontPicker";
import { ThemePicker } from "./ThemePicker";

interface LookSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly mode: ReadingMode;
  readonly isLineLocked: boolean;
  readonly onModeChange: (mode: ReadingMode) => void;
}

export function LookSheet({
  isOpen,
  onClose,
  mode,
  isLineLocked,
  onModeChange,
}: LookSheetProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const preferences = usePreferences();
  const modeOptions = READING_MODES.map((value) => ({
    value,
    label: t(`common.modes.${value}`),
    isLocked: value === "line" && isLineLocked,
  }));

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t("reader.toolbar.look")} isDimmed={false}>
      <SegmentedControl
        label={t("reader.look.mode")}
        options={modeOptions}
        value={mode}
        onChange={onModeChange}
      />
      <FontPicker />
      <View style={styles.row}>
        <Text variant="rowTitle">{t("reader.look.fontSize")}</Text>
        <Stepper
          label={t("reader.look.fontSizeName")}
          value={preferences.fontSize}
          range={FONT_SIZE_RANGE}
          onChange={(fontSize) => stores.updatePreferences({ fontSize })}
        />
      </View>
      <View style={styles.row}>
        <Text variant="rowTitle">{t("reader.look.lineSpacing")}</Text>
        <Stepper
          label={t("reader.look.lineSpacingName")}
          value={preferences.lineSpacing}
          range={LINE_SPACING_RANGE}
          formatValue={(value) => value.toFixed(1)}
          onChange={(lineSpacing) => stores.updatePreferences({ lineSpacing })}
        />
      </View>
      <ThemePicker />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});

import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SegmentedControl, Sheet } from "@/components/primitives";
import { StepperRow } from "@/components/shared";
import { FONT_SIZE_RANGE, LINE_SPACING_RANGE } from "@/domain/library/preferences";
import { READING_MODES, type ReadingMode } from "@/domain/library/types";
import { usePreference, useStores } from "@/stores";
import { spacing, useTheme } from "@/theme";

import { useIsLandscapePhone, useIsCompactHeight } from "../layoutHooks";
import { FontPicker } from "./FontPicker";
import { ThemePicker } from "./ThemePicker";

/** With large text the controls would fill the window, so they scroll in this part of it. */
const LARGE_TEXT_HEIGHT_FRACTION = 0.55;

interface LookSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly mode: ReadingMode;
  readonly isLineLocked: boolean;
  readonly onModeChange: (mode: ReadingMode) => void;
}

/** Its changes apply at once, so every layout leaves the text above it in view. */
export function LookSheet({
  isOpen,
  onClose,
  mode,
  isLineLocked,
  onModeChange,
}: LookSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const isCompactHeight = useIsCompactHeight();
  const isLandscapePhone = useIsLandscapePhone();
  const modeOptions = READING_MODES.map((value) => ({
    value,
    label: t(`common.modes.${value}`),
    isLocked: value === "line" && isLineLocked,
  }));

  const modeControl = (
    <SegmentedControl
      label={t("reader.look.mode")}
      options={modeOptions}
      value={mode}
      onChange={onModeChange}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={t("reader.toolbar.look")}
      isDimmed={false}
      maxHeight={isLargeText ? height * LARGE_TEXT_HEIGHT_FRACTION : undefined}
    >
      {isLandscapePhone && !isLargeText ? (
        <View style={styles.columns}>
          <View style={[styles.column, styles.compactStack]}>
            {modeControl}
            <SizeSteppers />
          </View>
          <View style={[styles.column, styles.compactStack]}>
            <FontPicker />
            <ThemePicker />
          </View>
        </View>
      ) : (
        <View style={isCompactHeight ? styles.compactStack : styles.stack}>
          {modeControl}
          <FontPicker />
          <SizeSteppers />
          <ThemePicker />
        </View>
      )}
    </Sheet>
  );
}

const SizeSteppers = memo(function SizeSteppers(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const fontSize = usePreference("fontSize");
  const lineSpacing = usePreference("lineSpacing");
  return (
    <>
      <StepperRow
        title={t("reader.look.fontSize")}
        label={t("reader.look.fontSizeName")}
        value={fontSize}
        range={FONT_SIZE_RANGE}
        onChange={(value) => stores.updatePreferences({ fontSize: value })}
      />
      <StepperRow
        title={t("reader.look.lineSpacing")}
        label={t("reader.look.lineSpacingName")}
        value={lineSpacing}
        range={LINE_SPACING_RANGE}
        formatValue={(value) => value.toFixed(1)}
        onChange={(value) => stores.updatePreferences({ lineSpacing: value })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  compactStack: { gap: spacing.sm },
  columns: { flexDirection: "row", gap: spacing.xl },
  column: { flex: 1, justifyContent: "space-between" },
});

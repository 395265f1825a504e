import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl, Text } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { READING_MODES, type ReadingMode } from "@/domain/library/types";
import { useFeatureAccess } from "@/features/entitlement";
import { FontPicker, ThemePicker } from "@/features/reader";
import { usePreferences, useStores } from "@/stores";
import { readingFontFaces } from "@/theme";

import { SettingSheet } from "./SettingSheet";

export function ReadingSection(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { defaultMode, font, theme } = usePreferences();
  const { canUse, requireFeature } = useFeatureAccess();
  const [openSetting, setOpenSetting] = useState<"mode" | "font" | "theme" | null>(null);
  const isLineLocked = !canUse({ feature: "lineMode" });
  const mode = defaultMode === "line" && isLineLocked ? "spot" : defaultMode;

  function selectMode(nextMode: ReadingMode): void {
    const storeMode = (): void => stores.updatePreferences({ defaultMode: nextMode });
    if (nextMode === "line") requireFeature({ feature: "lineMode" }, storeMode);
    else storeMode();
  }

  function closeSheet(): void {
    setOpenSetting(null);
  }

  return (
    <>
      <ListGroup title={t("settings.reading.title")}>
        <ListRow
          icon="eye-outline"
          title={t("settings.reading.mode")}
          value={t(`common.modes.${mode}`)}
          onPress={() => setOpenSetting("mode")}
        />
        <ListRow
          icon="text-outline"
          title={t("settings.reading.font")}
          value={t(`common.fonts.${font}`)}
          onPress={() => setOpenSetting("font")}
        />
        <ListRow
          icon="contrast-outline"
          title={t("settings.reading.theme")}
          value={t(`common.themes.${theme}`)}
          onPress={() => setOpenSetting("theme")}
        />
      </ListGroup>
      <SettingSheet
        title={t("settings.reading.mode")}
        isOpen={openSetting === "mode"}
        onClose={closeSheet}
      >
        <SegmentedControl
          label={t("settings.reading.mode")}
          options={READING_MODES.map((value) => ({
            value,
            label: t(`common.modes.${value}`),
            isLocked: value === "line" && isLineLocked,
          }))}
          value={mode}
          onChange={selectMode}
        />
        <Text color="textSecondary" isCentered>
          {t(`settings.reading.modeDetails.${mode}`)}
        </Text>
      </SettingSheet>
      <SettingSheet
        title={t("settings.reading.font")}
        isOpen={openSetting === "font"}
        onClose={closeSheet}
      >
        <Text variant="reading" style={readingFontFaces[font].regular}>
          {t("settings.reading.fontSample")}
        </Text>
        <FontPicker />
      </SettingSheet>
      <SettingSheet
        title={t("settings.reading.theme")}
        isOpen={openSetting === "theme"}
        onClose={closeSheet}
      >
        <ThemePicker />
      </SettingSheet>
    </>
  );
}

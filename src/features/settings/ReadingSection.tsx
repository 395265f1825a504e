import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { FontPicker, ThemePicker } from "@/features/reader";
import { ModePicker, useDefaultMode } from "@/features/session";
import { usePreference } from "@/stores";
import { readingFontFaces } from "@/theme";

import { SettingSheet } from "./SettingSheet";

export function ReadingSection(): ReactNode {
  const { t } = useTranslation();
  const font = usePreference("font");
  const theme = usePreference("theme");
  const mode = useDefaultMode();
  const [openSetting, setOpenSetting] = useState<"mode" | "font" | "theme" | null>(null);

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
        <ModePicker selectedMode={mode} />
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

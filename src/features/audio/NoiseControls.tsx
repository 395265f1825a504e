import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Stepper, Switch } from "@/components/primitives";
import { ListRow } from "@/components/shared";
import { usePreference, useStores } from "@/stores";
import { spacing, useTheme } from "@/theme";

const VOLUME_RANGE = { min: 0.1, max: 1, step: 0.1 };

/** The noise switch and, while it is on, the volume. Both change the stored preferences. */
export function NoiseControls({ onOpenNote }: { readonly onOpenNote: () => void }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const isNoiseOn = usePreference("isNoiseOn");
  const noiseVolume = usePreference("noiseVolume");
  const { isLargeText } = useTheme();

  const volumeStepper = (
    <Stepper
      label={t("audio.noise.volumeLabel")}
      value={noiseVolume}
      range={VOLUME_RANGE}
      formatValue={(volume) => t("audio.noise.volumeValue", { percent: Math.round(volume * 100) })}
      onChange={(volume) => stores.updatePreferences({ noiseVolume: volume })}
    />
  );

  return (
    <View>
      <ListRow
        icon="rainy-outline"
        title={t("audio.noise.title")}
        subtitle={t("audio.noise.caveat")}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="information-circle-outline"
              color="primary"
              label={t("audio.noise.whyLabel")}
              onPress={onOpenNote}
            />
            <Switch
              label={t("audio.noise.title")}
              isOn={isNoiseOn}
              onChange={(isOn) => stores.updatePreferences({ isNoiseOn: isOn })}
            />
          </View>
        }
      />
      {isNoiseOn && (
        <ListRow
          icon="volume-low-outline"
          title={t("audio.noise.volume")}
          trailing={isLargeText ? null : volumeStepper}
        />
      )}
      {isNoiseOn && isLargeText && <View style={styles.stackedStepper}>{volumeStepper}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  stackedStepper: { alignItems: "center" },
});

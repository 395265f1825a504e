import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SegmentedControl, Switch } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { BREATHING_MINUTES } from "@/domain/library/types";
import { NoiseControls, NoiseNoteSheet } from "@/features/audio";
import { useFeatureAccess } from "@/features/entitlement";
import { formatMinutes } from "@/i18n/format";
import { usePreference, useStores } from "@/stores";
import { spacing } from "@/theme";

/** Breathing, noise and speech. Each choice is remembered for the next session. */
export function SessionOptions(): ReactNode {
  const { t } = useTranslation();
  const { updatePreferences } = useStores();
  const isBreathingOn = usePreference("isBreathingOn");
  const breathingMinutes = usePreference("breathingMinutes");
  const isSpeechOn = usePreference("isSpeechOn");
  const { canUse, requireFeature } = useFeatureAccess();
  const [isNoiseNoteOpen, setIsNoiseNoteOpen] = useState(false);
  const isSpeechLocked = !canUse({ feature: "speech" });
  const speechLabel = t("session.setup.speech");

  return (
    <>
      <ListGroup>
        <View>
          <ListRow
            icon="leaf-outline"
            title={t("session.setup.breathing")}
            subtitle={t("session.setup.breathingHint")}
            trailing={
              <Switch
                label={t("session.setup.breathing")}
                isOn={isBreathingOn}
                onChange={(isOn) => updatePreferences({ isBreathingOn: isOn })}
              />
            }
          />
          {isBreathingOn && (
            <View style={styles.breathingLength}>
              <SegmentedControl
                label={t("session.setup.breathingLength")}
                options={BREATHING_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
                value={breathingMinutes}
                onChange={(minutes) => updatePreferences({ breathingMinutes: minutes })}
              />
            </View>
          )}
        </View>
        <NoiseControls onOpenNote={() => setIsNoiseNoteOpen(true)} />
        <ListRow
          icon={isSpeechLocked ? "lock-closed-outline" : "headset-outline"}
          title={speechLabel}
          subtitle={t(
            isSpeechLocked ? "session.setup.speechLockedHint" : "session.setup.speechHint",
          )}
          trailing={
            <Switch
              label={isSpeechLocked ? t("common.lockedLabel", { label: speechLabel }) : speechLabel}
              isOn={isSpeechOn && !isSpeechLocked}
              onChange={(isOn) =>
                requireFeature({ feature: "speech" }, () => updatePreferences({ isSpeechOn: isOn }))
              }
            />
          }
        />
      </ListGroup>
      <NoiseNoteSheet isOpen={isNoiseNoteOpen} onClose={() => setIsNoiseNoteOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ breathingLength: { paddingBottom: spacing.md } });

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, OptionTile, Text } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { READING_MODES, type ReadingMode } from "@/domain/library/types";
import { useFeatureAccess } from "@/features/entitlement";
import { useStores } from "@/stores";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

export function ModePicker({ selectedMode }: { readonly selectedMode: ReadingMode }): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const stores = useStores();
  const { canUse, requireFeature } = useFeatureAccess();

  function selectMode(mode: ReadingMode): void {
    const storeMode = (): void => stores.updatePreferences({ defaultMode: mode });
    if (mode === "line") requireFeature({ feature: "lineMode" }, storeMode);
    else storeMode();
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{t("session.setup.modeQuestion")}</SectionLabel>
      <View role="radiogroup" aria-label={t("session.setup.modeQuestion")} style={styles.tiles}>
        {READING_MODES.map((mode) => {
          const label = t(`common.modes.${mode}`);
          const hint = t(`session.setup.modeHints.${mode}`);
          const isLocked = mode === "line" && !canUse({ feature: "lineMode" });
          return (
            <OptionTile
              key={mode}
              label={isLocked ? t("common.lockedLabel", { label }) : label}
              hint={hint}
              isSelected={mode === selectedMode}
              onPress={() => selectMode(mode)}
              style={styles.tile}
            >
              <ModePicture mode={mode} />
              <View style={styles.text}>
                <View style={styles.name}>
                  {isLocked && <Icon name="lock-closed" size={13} color={colors.textSecondary} />}
                  <Text variant="label">{label}</Text>
                </View>
                <Text variant="caption" color="textSecondary" isCentered={!isLargeText}>
                  {hint}
                </Text>
              </View>
            </OptionTile>
          );
        })}
      </View>
    </View>
  );
}

function ModePicture({ mode }: { readonly mode: ReadingMode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.picture}>
      {mode === "spot" && (
        <Text variant="heading" style={styles.sampleWord}>
          {t("session.setup.spotSample.before")}
          <Text variant="heading" color="pivot" style={styles.sampleWord}>
            {t("session.setup.spotSample.pivot")}
          </Text>
          {t("session.setup.spotSample.after")}
        </Text>
      )}
      {mode === "line" && (
        <>
          <View style={[styles.bar, styles.longBar]} />
          <View style={[styles.bar, styles.pointerBar, styles.activeBar]} />
        </>
      )}
      {mode === "page" &&
        [0, 1, 2, 3, 4].map((index) => (
          <View key={index} style={[styles.bar, index === 2 && styles.activeBar]} />
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  section: { gap: spacing.sm },
  tiles: { flexDirection: isLargeText ? "column" : "row", gap: spacing.sm },
  tile: isLargeText
    ? { flexDirection: "row", alignItems: "center", gap: spacing.md }
    : { flex: 1, alignItems: "center", paddingBottom: 14 },
  picture: { width: 72, height: 60, alignItems: "center", justifyContent: "center", gap: 5 },
  text: { flexShrink: 1, alignItems: isLargeText ? "flex-start" : "center" },
  name: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  sampleWord: { fontSize: 22, lineHeight: 29 },
  bar: {
    width: 56,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
    opacity: 0.45,
  },
  longBar: { width: 62 },
  pointerBar: { width: 26 },
  activeBar: { backgroundColor: colors.primary, opacity: 1 },
}));

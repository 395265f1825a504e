import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Button, playHaptic, Text, useAnnouncement } from "@/components/primitives";
import { Screen } from "@/components/shared";
import { useServices } from "@/stores";
import { createStylesHook, sizes, spacing, useTheme } from "@/theme";

import { BreathingCircle } from "./BreathingCircle";
import { PhaseBar } from "./PhaseBar";
import { useBreathingClock } from "./useBreathingClock";

const MAX_CIRCLE_SIZE = 304;
/** The largest share of the window's height that the circle takes. */
const CIRCLE_HEIGHT_SHARE = { portrait: 0.4, landscape: 0.62 };

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

export function BreathingScreen({ navigation, route }: ScreenProps<"Breathing">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, typography } = useTheme();
  const { width, height } = useWindowDimensions();
  const { appLifecycle } = useServices();
  const [status, setStatus] = useState<"running" | "paused" | "skipped">("running");
  const durationMs = route.params.breathingMin * 60_000;
  const isRunning = status === "running";
  const { elapsedMs, phase, remainingSeconds } = useBreathingClock(durationMs, isRunning);

  useKeepAwake("breathing", { suppressDeactivateWarnings: true });

  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (!isForeground) setStatus("paused");
      }),
    [appLifecycle],
  );

  useEffect(() => {
    if (isRunning) playHaptic();
  }, [isRunning, phase]);
  useAnnouncement(isRunning ? t(`breathing.phases.${phase}.title`) : null);

  const isFinished = remainingSeconds === 0 || status === "skipped";
  useEffect(() => {
    if (isFinished) navigation.replace("Reader", route.params);
  }, [isFinished, navigation, route.params]);

  const isLandscape = width > height;
  const circleSize = Math.min(
    MAX_CIRCLE_SIZE,
    height * CIRCLE_HEIGHT_SHARE[isLandscape ? "landscape" : "portrait"],
  );
  const instruction = status === "paused" ? "paused" : phase;

  return (
    <Screen
      contentStyle={[styles.content, isLandscape && styles.landscapeContent]}
      header={
        <View style={styles.header}>
          <Text role="timer" variant="secondary" color="textSecondary" style={styles.countdown}>
            {t("breathing.timeLeft", { time: formatCountdown(remainingSeconds) })}
          </Text>
          <Button
            label={t("common.skip")}
            accessibilityLabel={t("breathing.skipLabel")}
            variant="plain"
            size="compact"
            onPress={() => setStatus("skipped")}
          />
        </View>
      }
    >
      <BreathingCircle size={circleSize} elapsedMs={elapsedMs} durationMs={durationMs} />
      <View style={[styles.guide, isLandscape && styles.landscapeGuide]}>
        <Text role="heading" variant={width < 360 && isLargeText ? "heading" : "title"} isCentered>
          {t(`breathing.phases.${instruction}.title`)}
        </Text>
        <Text
          color="textSecondary"
          isCentered
          // Large text wraps some hints; reserving both lines keeps the circle from jumping.
          style={isLargeText && { minHeight: 2 * typography.body.lineHeight }}
        >
          {t(`breathing.phases.${instruction}.hint`)}
        </Text>
        <View style={styles.footer}>
          {status === "paused" ? (
            <Button
              label={t("breathing.resume")}
              icon="play"
              onPress={() => setStatus("running")}
            />
          ) : (
            <PhaseBar phase={phase} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(() => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: sizes.header,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  countdown: { fontVariant: ["tabular-nums"] },
  content: { alignItems: "center", justifyContent: "center", gap: spacing.xxl + spacing.lg },
  landscapeContent: { flexDirection: "row", gap: spacing.xl },
  guide: { alignSelf: "stretch", alignItems: "center", gap: spacing.xs },
  landscapeGuide: { flex: 1, alignSelf: "center" },
  footer: { justifyContent: "center", minHeight: sizes.button, marginTop: spacing.md },
}));

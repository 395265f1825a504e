import { useKeepAwake } from "expo-keep-awake";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Text, useAnnouncement } from "@/components/primitives";
import { Screen, ScreenHeader } from "@/components/shared";
import type { DocumentText } from "@/domain/document";
import { TEST_WPM } from "@/domain/readingTest/suggestMode";
import { SpotPassage } from "@/features/reader";
import { useServices } from "@/stores";
import { createStylesHook, spacing } from "@/theme";

const COUNT_IN_SECONDS = 3;

interface PassageStageProps {
  readonly text: DocumentText;
  readonly onFinish: () => void;
}

export function PassageStage({ text, onFinish }: PassageStageProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "onboarding.test" });
  const styles = useStyles();
  const { appLifecycle } = useServices();
  const [secondsLeft, setSecondsLeft] = useState(COUNT_IN_SECONDS);
  const [isPaused, setIsPaused] = useState(false);
  const isCountingIn = secondsLeft > 0;
  const countIn = isCountingIn ? t("countIn", { seconds: secondsLeft }) : null;
  const status = isPaused ? t("paused") : countIn;

  useAnnouncement(status);
  useKeepAwake("readingTest", { suppressDeactivateWarnings: true });

  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (!isForeground) setIsPaused(true);
      }),
    [appLifecycle],
  );

  useEffect(() => {
    if (isPaused || !isCountingIn) return;
    const timer = setInterval(() => setSecondsLeft((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isPaused, isCountingIn]);

  function togglePause(): void {
    // The eyes need time to get from the button back to the word.
    if (isPaused) setSecondsLeft(COUNT_IN_SECONDS);
    setIsPaused(!isPaused);
  }

  const footer = (
    <Button
      label={t(isPaused ? "resume" : "pause")}
      icon={isPaused ? "play" : "pause"}
      variant={isPaused ? "primary" : "neutral"}
      onPress={togglePause}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t("title")} leading="close" />}
      footer={footer}
      isScrollable={false}
      contentStyle={styles.content}
    >
      <View style={styles.status}>
        {status !== null && (
          <Text variant="heading" color={isPaused ? "textSecondary" : "primary"} isCentered>
            {status}
          </Text>
        )}
      </View>
      <SpotPassage
        text={text}
        wpm={TEST_WPM}
        isPlaying={!isPaused && !isCountingIn}
        onFinish={onFinish}
      />
      <View style={styles.spacer} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ typography }) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  status: { flex: 1, justifyContent: "flex-end", minHeight: typography.heading.lineHeight },
  spacer: { flex: 1 },
}));

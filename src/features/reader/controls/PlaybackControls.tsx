import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button, IconButton } from "@/components/primitives";
import { sizes, spacing } from "@/theme";

import { useIsLandscapePhone, useIsCompactHeight } from "../layoutHooks";
import type { Player } from "../playback/Player";
import { LeadInButton } from "./LeadInButton";
import { SpeedStepper } from "./SpeedStepper";

const PLAY_BUTTON_SIZE = 68;

interface PlaybackControlsProps {
  readonly player: Player;
  readonly isSpeechOn: boolean;
  /** Only Play and the speed, in one row, for speech in Page mode. */
  readonly isMinimal: boolean;
}

export function PlaybackControls({
  player,
  isSpeechOn,
  isMinimal,
}: PlaybackControlsProps): ReactNode {
  const { t } = useTranslation();
  const isLandscapePhone = useIsLandscapePhone();
  const isCompactHeight = useIsCompactHeight();
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const isLeadIn = useStore(player.store, (state) => state.isLeadIn);
  const isAtGap = useStore(player.store, (state) => state.stop?.kind === "gap");
  const isOneRow = isMinimal || isLandscapePhone;
  const buttonSize = isMinimal || isCompactHeight ? sizes.button : PLAY_BUTTON_SIZE;

  const playButton = isAtGap ? (
    <Button label={t("reader.gap.goOn")} icon="play" onPress={player.play} />
  ) : (
    <IconButton
      icon={isPlaying ? "pause" : "play"}
      iconSize={buttonSize * 0.44}
      label={t(isPlaying ? "reader.playback.pause" : "reader.playback.play")}
      color="onPrimary"
      fillColor="primary"
      onPress={isPlaying ? player.pause : player.play}
      style={[{ width: buttonSize, height: buttonSize }, !isPlaying && styles.playIcon]}
    />
  );
  const mainButton = isLeadIn ? <LeadInButton player={player} /> : playButton;

  return (
    <View style={[styles.controls, isCompactHeight && styles.tight, isOneRow && styles.oneRow]}>
      {isMinimal ? (
        mainButton
      ) : (
        <View
          style={[styles.transport, { minHeight: buttonSize }, isOneRow && styles.inlineTransport]}
        >
          <IconButton
            icon="play-skip-back-outline"
            label={t("reader.playback.previousSentence")}
            onPress={player.seekPreviousSentence}
          />
          {mainButton}
          <IconButton
            icon="play-skip-forward-outline"
            label={t("reader.playback.nextSentence")}
            onPress={player.seekNextSentence}
          />
        </View>
      )}
      <View style={styles.speed}>
        <SpeedStepper isSpeechOn={isSpeechOn} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: "center",
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  tight: { gap: spacing.sm, paddingTop: spacing.xs },
  oneRow: { flexDirection: "row", justifyContent: "center", gap: spacing.lg },
  transport: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    width: "100%",
    maxWidth: 320,
  },
  inlineTransport: { width: "auto", minWidth: 272 },
  // The triangle looks centred only when it sits slightly to the right.
  playIcon: { paddingLeft: 3 },
  speed: { flexShrink: 1, maxWidth: "100%" },
});
